import { bounds, type EventFilters, type EventSummary, type Paged } from "@meetup/contract";
import { openCursor, sealCursor } from "../../infrastructure/cursors";
import { sql, type Sql } from "../../infrastructure/database";
import type { Viewer } from "../../infrastructure/http/endpoint";
import type { Services } from "../../infrastructure/services";
import { describeEvent, eventColumns, joinMark, type SummaryRow } from "./eventRows";
import { answers, firstAnswers, searchFor, type Search } from "./search";

/** The last event of a page, and the database snapshot that the first page was read in. */
export type ListCursor = { startsAt: string; id: string; snapshot: string };

// One more than a page tells whether another follows.
const FETCHED = bounds.eventsPerPage + 1;

/**
 * Later pages keep the order that the first one saw: an event that has moved since then is sorted by the time it
 * had. Otherwise one that crossed the cursor would be shown twice, or never.
 */
function answersAfter(search: Search, { startsAt, id, snapshot }: ListCursor): Sql {
  return sql`
    WITH moved AS (
      SELECT DISTINCT ON (event_id) event_id, starts_at FROM event_moves
      WHERE moved_in >= pg_snapshot_xmin(${snapshot}) AND moved_in < pg_snapshot_xmax(pg_current_snapshot())
        AND NOT pg_visible_in_snapshot(moved_in, ${snapshot})
      ORDER BY event_id, ordinal)
    (${firstAnswers(
      search,
      FETCHED,
      sql`AND (e.starts_at, e.id) > (${startsAt}, ${id}) AND e.id NOT IN (SELECT event_id FROM moved)`,
    )})
    UNION ALL
    SELECT moved.event_id, moved.starts_at FROM moved,
      LATERAL (SELECT FROM events e WHERE e.id = moved.event_id AND ${answers(search)} LIMIT 1) still_answers
    WHERE (moved.starts_at, moved.event_id) > (${startsAt}, ${id})
    ORDER BY starts_at, id LIMIT ${FETCHED}`;
}

/** A page around the `id` and `starts_at` that `chosen` gives. */
export async function readPage(
  { db, keyedHash }: Services,
  viewerId: string,
  { anchor, now }: Search,
  chosen: Sql,
  { after, brief }: { after?: ListCursor; brief?: boolean },
): Promise<Paged<EventSummary>> {
  const rows = await db.many<SummaryRow & { sortedAt: string; snapshot: string }>(sql`
    SELECT ${eventColumns({ brief })}, chosen.starts_at::text AS "sortedAt", (SELECT pg_current_snapshot()::text) AS snapshot
    FROM (${chosen}) chosen
    JOIN events e ON e.id = chosen.id
    ${joinMark(viewerId)}
    ORDER BY chosen.starts_at, chosen.id`);
  const page = rows.slice(0, bounds.eventsPerPage);
  const last = rows.length > page.length ? page.at(-1) : undefined;
  const next = last && { startsAt: last.sortedAt, id: last.id, snapshot: (after ?? last).snapshot };
  return {
    items: page.map((row) => describeEvent(row, anchor, now)),
    nextCursor: next ? sealCursor(keyedHash, "events", next) : null,
  };
}

export async function listEvents(
  services: Services,
  viewer: Viewer,
  { cursor, brief, ...filters }: EventFilters & { cursor?: string; brief?: boolean },
): Promise<Paged<EventSummary>> {
  const after = openCursor<ListCursor>(services.keyedHash, "events", cursor);
  const search = await searchFor(services.db, viewer, filters, services.clock());
  const chosen = after ? answersAfter(search, after) : firstAnswers(search, FETCHED);
  return readPage(services, viewer.id, search, chosen, { after, brief });
}
