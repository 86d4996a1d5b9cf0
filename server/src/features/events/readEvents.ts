import {
  bounds,
  fillPath,
  sharedPages,
  type FullEvent,
  type ListedEvent,
  type OwnEvent,
  type Paged,
} from "@meetup/contract";
import { openCursor, sealCursor } from "../../infrastructure/cursors";
import { empty, sql, type Sql } from "../../infrastructure/database";
import type { Point } from "../../infrastructure/geo";
import type { Viewer } from "../../infrastructure/http/endpoint";
import type { Services } from "../../infrastructure/services";
import { eventMeantBy, hasMoved, isOpen, noSuchEvent, pastCutoff, type Plan } from "../eventRules";
import { keepsHiding, marksOf } from "../interests";
import { anchorOf } from "../location";
import { calendarUrl } from "./calendar";
import { describeEvent, EVENT_COLUMNS, joinMark, type EventRow } from "./eventRows";
import { bandToMeet, newPeople } from "./peopleToMeet";

type FullRow = EventRow & Pick<FullEvent, "withdrawn" | "toMeet" | "startsHidden"> & { knownPlan: Plan | null };

/** What held when the member marked the event, unless it has since moved back. */
function movedFrom({ knownPlan, ...event }: FullRow): FullEvent["movedFrom"] {
  if (!knownPlan || !hasMoved(knownPlan, { ...event, startsAt: Date.parse(event.startsAt) })) return null;
  return { ...knownPlan, startsAt: new Date(knownPlan.startsAt).toISOString() };
}

function fullColumns(viewerId: string, now: Date): Sql {
  return sql`${EVENT_COLUMNS}, mark.known_plan AS "knownPlan", e.withdrawn, ${keepsHiding(viewerId, sql`e.id`)} AS "startsHidden",
    CASE WHEN ${isOpen(sql`e`, now)} THEN ${bandToMeet(viewerId, sql`e.id`, now)} ELSE 0 END AS "toMeet"`;
}

function describeInFull<Row extends FullRow>(
  { keyedHash, settings, clock }: Services,
  row: Row,
  from: Point | null,
): Row & FullEvent {
  return {
    ...describeEvent(row, from, clock()),
    movedFrom: movedFrom(row),
    shareUrl: settings.publicUrl + fillPath(sharedPages.event, row),
    calendarUrl: calendarUrl(keyedHash, row.id),
  };
}

export async function readEvent(
  services: Services,
  { id: viewerId, location }: Viewer,
  eventId: string,
): Promise<FullEvent> {
  const { db, clock } = services;
  const row = await db.maybe<FullRow>(sql`
    SELECT ${fullColumns(viewerId, clock())} FROM events e ${joinMark(viewerId)}
    WHERE e.id = ${eventMeantBy(eventId)} AND (NOT e.withdrawn OR mark.kind IS NOT NULL)`);
  const anchor = anchorOf(location);
  if (!row) throw noSuchEvent();
  return describeInFull(services, row, anchor);
}

/** An event as anyone may see it. Undefined for one that is held or taken down. */
export async function readPublicEvent({ db, clock }: Services, eventId: string): Promise<ListedEvent | undefined> {
  const row = await db.maybe<EventRow>(sql`
    SELECT ${EVENT_COLUMNS} FROM events e ${joinMark(null)} WHERE e.id = ${eventMeantBy(eventId)} AND NOT e.withdrawn`);
  return row && describeEvent(row, null, clock());
}

type OwnCursor = { cutoff: string; rank: string; id: string };

/** Everything that the member marked: what is still to come or under way, soonest first, then the past, latest first. */
export async function listOwnEvents(
  services: Services,
  { id: viewerId, location }: Viewer,
  cursor?: string,
): Promise<Paged<OwnEvent>> {
  const { db, keyedHash, clock } = services;
  const now = clock();
  const after = openCursor<OwnCursor>(keyedHash, "own events", cursor);
  const cutoff = after?.cutoff ?? pastCutoff(now).toISOString();
  const rows = await db.many<FullRow & { rank: string; newPeople: number }>(sql`
    SELECT ${fullColumns(viewerId, now)}, rank, (SELECT count(*) FROM ${newPeople(viewerId, now)} fresh) AS "newPeople"
    FROM ${marksOf(viewerId)} mark JOIN events e ON e.id = mark.event_id,
      LATERAL extract(epoch FROM e.starts_at) seconds,
      LATERAL (SELECT CASE WHEN e.starts_at > ${cutoff} THEN seconds ELSE 1e12 - seconds END AS rank) ranked
    ${after ? sql`WHERE (rank, e.id) > (${after.rank}, ${after.id})` : empty}
    ORDER BY rank, e.id LIMIT ${bounds.eventsPerPage + 1}`);
  const anchor = anchorOf(location);
  const page = rows.slice(0, bounds.eventsPerPage);
  const last = rows.length > page.length ? page.at(-1) : undefined;
  return {
    items: page.map((row) => describeInFull(services, row, anchor)),
    nextCursor: last ? sealCursor(keyedHash, "own events", { cutoff, rank: last.rank, id: last.id }) : null,
  };
}
