import { sql, type Queries, type Sql } from "../../infrastructure/database";
import { Refusal } from "../../infrastructure/refusal";
import { DAY, shifted } from "../../infrastructure/time";
import { eventMeantBy } from "./eventIds";

const CLOSED = {
  not_found: "This event is no longer available.",
  event_cancelled: "This event has been cancelled.",
  event_past: "This event is over.",
};

/** Events that began at or before this are past. */
export function pastCutoff(now: Date): Date {
  return shifted(now, -DAY);
}

/**
 * Why an `events` row has no marks, deck, profiles or groups, or null when it is open. It builds on the column
 * `withdrawn` (taken down, held or merged away), which also ends its row, page, image and calendar file. It does not
 * wait for the job that marks events past.
 */
function closedReason(event: Sql, now: Date): Sql {
  return sql`CASE
    WHEN ${event}.withdrawn THEN 'not_found'
    WHEN ${event}.status = 'cancelled' THEN 'event_cancelled'
    WHEN ${event}.status = 'past' OR ${event}.starts_at <= ${pastCutoff(now)} THEN 'event_past' END`;
}

export function isOpen(event: Sql, now: Date): Sql {
  return sql`${closedReason(event, now)} IS NULL`;
}

export function noSuchEvent(): Refusal {
  return new Refusal("not_found", CLOSED.not_found);
}

/** The event that an id means, which then cannot be merged or parted until the caller's transaction ends. */
export async function pinEvent(tx: Queries, givenId: string): Promise<string> {
  const meant = sql`SELECT id FROM events WHERE id = ${eventMeantBy(givenId)}`;
  for (;;) {
    const pinned = await tx.maybe<{ id: string }>(sql`${meant} FOR KEY SHARE`);
    if (!pinned) throw noSuchEvent();
    // A merge that the lock waited for is seen only by the next statement.
    if ((await tx.maybe<{ id: string }>(meant))?.id === pinned.id) return pinned.id;
  }
}

/** Resolves to the id of the open event that an id means. `pin` is as `pinEvent`. */
export async function requireOpenEvent(db: Queries, givenId: string, now: Date, { pin = false } = {}): Promise<string> {
  const meant = sql`SELECT id, ${closedReason(sql`events`, now)} AS closed FROM events WHERE id = ${eventMeantBy(givenId)}`;
  if (pin) await pinEvent(db, givenId);
  const event = await db.maybe<{ id: string; closed: keyof typeof CLOSED | null }>(meant);
  if (!event) throw noSuchEvent();
  if (event.closed) throw new Refusal(event.closed, CLOSED[event.closed]);
  return event.id;
}
