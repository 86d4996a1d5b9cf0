import { sql, type Queries } from "../../../infrastructure/database";
import type { Services } from "../../../infrastructure/services";
import { MINUTE, shifted } from "../../../infrastructure/time";
import { announceEventChanges } from "../../notifications";

export const NOTICE_JOB = "announce-event-changes";

// If a server dies with a claim, another announces the change after this long.
const CLAIM = 2 * MINUTE;

/** Call it after the events' rows are written: their locks keep a new mark from slipping past. */
export async function queueNotices(tx: Queries, eventIds: string[]): Promise<void> {
  if (eventIds.length === 0) return;
  await tx.run(sql`
    INSERT INTO event_notices (event_id) SELECT DISTINCT event_id FROM event_interests WHERE event_id = ANY (${eventIds})`);
}

export async function sendNotices(services: Services): Promise<void> {
  const { db, clock } = services;
  const notices = await db.many<{ id: number; eventId: string }>(sql`
    UPDATE event_notices SET claimed_until = ${shifted(clock(), CLAIM)}
    WHERE claimed_until IS NULL OR claimed_until <= ${clock()}
    RETURNING id, event_id AS "eventId"`);
  if (notices.length === 0) return;
  await announceEventChanges(services, [...new Set(notices.map(({ eventId }) => eventId))]);
  await db.run(sql`DELETE FROM event_notices WHERE id = ANY (${notices.map(({ id }) => id)})`);
}
