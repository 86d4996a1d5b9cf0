import { empty, sql, type Queries, type Sql } from "../../infrastructure/database";
import { Refusal } from "../../infrastructure/refusal";
import { pastCutoff } from "../events";

const CLOSED = {
  not_found: "There is no such event.",
  event_cancelled: "This event has been cancelled.",
  event_past: "This event is over.",
};

/** Why an `events` row takes no marks or swipes, or null. It does not wait for the job that marks events past. */
export function closedReason(event: Sql, now: Date): Sql {
  return sql`CASE
    WHEN ${event}.taken_down THEN 'not_found'
    WHEN ${event}.status = 'cancelled' THEN 'event_cancelled'
    WHEN ${event}.status = 'past' OR ${event}.starts_at <= ${pastCutoff(now)} THEN 'event_past' END`;
}

export function noSuchEvent(): Refusal {
  return new Refusal("not_found", CLOSED.not_found);
}

/** With `hold`, the event cannot be merged into another until the caller's transaction ends. */
export async function requireOpenEvent(db: Queries, eventId: string, now: Date, { hold = false } = {}): Promise<void> {
  const event = await db.maybe<{ closed: keyof typeof CLOSED | null }>(sql`
    SELECT ${closedReason(sql`events`, now)} AS closed FROM events WHERE id = ${eventId}
    ${hold ? sql`FOR KEY SHARE` : empty}`);
  if (!event) throw noSuchEvent();
  if (event.closed) throw new Refusal(event.closed, CLOSED[event.closed]);
}
