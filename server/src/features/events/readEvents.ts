import { bounds, type FormerPlan, type FullEvent, type Paged } from "@meetup/contract";
import { openCursor, sealCursor } from "../../infrastructure/cursors";
import { empty, sql } from "../../infrastructure/database";
import type { Point } from "../../infrastructure/geo";
import type { Services } from "../../infrastructure/services";
import { isoInstant } from "../../infrastructure/sqlJson";
import { eventMeantBy, noSuchEvent, pastCutoff } from "../eventRules";
import { anchorOf, readLocation } from "../location";
import { calendarUrl } from "./calendar";
import { describeEvent, EVENT_COLUMNS, type EventRow } from "./eventRows";

type FullRow = EventRow & { movedFrom: FormerPlan | null };

// What held when the member marked the event, unless it has since moved back. Filling in a blank is no move.
const MOVED_FROM = sql`(
  SELECT json_build_object(
    'startsAt', ${isoInstant(sql`known.starts_at`)}, 'utcOffsetMinutes', known.utc_offset_minutes,
    'hasTime', known.has_time, 'venueName', known.venue_name, 'addressText', known.address_text)
  FROM (SELECT * FROM event_moves WHERE event_id = e.id AND moved_at >= mark.created_at ORDER BY ordinal LIMIT 1) known
  WHERE (known.starts_at, known.has_time) <> (e.starts_at, e.has_time)
     OR known.venue_name NOT IN ('', e.venue_name) OR known.address_text NOT IN ('', e.address_text)) AS "movedFrom"`;

function describeInFull({ keyedHash, settings, clock }: Services, row: FullRow, from: Point | null): FullEvent {
  return {
    ...describeEvent(row, from, clock()),
    shareUrl: `${settings.publicUrl}/app/events/${row.id}`,
    calendarUrl: calendarUrl(keyedHash, row.id),
  };
}

export async function readEvent(services: Services, viewerId: string, eventId: string): Promise<FullEvent> {
  const { db } = services;
  const [row, setting] = await Promise.all([
    db.maybe<FullRow>(sql`
      SELECT ${EVENT_COLUMNS}, ${MOVED_FROM}
      FROM events e LEFT JOIN event_interests mark ON mark.event_id = e.id AND mark.user_id = ${viewerId}
      WHERE e.id = ${eventMeantBy(eventId)} AND (NOT e.withdrawn OR mark.kind IS NOT NULL)`),
    readLocation(db, viewerId),
  ]);
  if (!row) throw noSuchEvent();
  return describeInFull(services, row, anchorOf(setting));
}

type OwnPlace = { cutoff: string; rank: string; id: string };

/** Everything that the member marked: what is still to come or under way, soonest first, then the past, latest first. */
export async function listOwnEvents(services: Services, viewerId: string, cursor?: string): Promise<Paged<FullEvent>> {
  const { db, keyedHash, clock } = services;
  const place = openCursor<OwnPlace>(keyedHash, "own events", cursor);
  const cutoff = place?.cutoff ?? pastCutoff(clock()).toISOString();
  const [rows, setting] = await Promise.all([
    db.many<FullRow & { rank: string }>(sql`
      SELECT ${EVENT_COLUMNS}, ${MOVED_FROM}, rank
      FROM event_interests mark JOIN events e ON e.id = mark.event_id,
        LATERAL extract(epoch FROM e.starts_at) seconds,
        LATERAL (SELECT CASE WHEN e.starts_at > ${cutoff} THEN seconds ELSE 1e12 - seconds END AS rank) ranked
      WHERE mark.user_id = ${viewerId} ${place ? sql`AND (rank, e.id) > (${place.rank}, ${place.id})` : empty}
      ORDER BY rank, e.id LIMIT ${bounds.eventsPerPage + 1}`),
    readLocation(db, viewerId),
  ]);
  const page = rows.slice(0, bounds.eventsPerPage);
  const last = rows.length > page.length ? page.at(-1) : undefined;
  const anchor = anchorOf(setting);
  return {
    items: page.map((row) => describeInFull(services, row, anchor)),
    nextCursor: last ? sealCursor(keyedHash, "own events", { cutoff, rank: last.rank, id: last.id }) : null,
  };
}
