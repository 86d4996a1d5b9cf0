import { sql, type Queries } from "../../../infrastructure/database";
import type { Services } from "../../../infrastructure/services";
import { announceEventChanges } from "../../notifications";

export const NOTICE_JOB = "announce-event-changes";

/** Call it after the events' rows are written: their locks keep a new mark from slipping past. */
export async function queueNotices(tx: Queries, eventIds: string[]): Promise<void> {
  if (eventIds.length === 0) return;
  await tx.run(sql`
    INSERT INTO event_notices (event_id) SELECT DISTINCT event_id FROM event_interests WHERE event_id = ANY (${eventIds})`);
}

export function sendNotices({ db, clock }: Services): Promise<void> {
  return db.transaction(async (tx) => {
    const notices = await tx.many<{ eventId: string }>(sql`DELETE FROM event_notices RETURNING event_id AS "eventId"`);
    await announceEventChanges(tx, [...new Set(notices.map(({ eventId }) => eventId))], clock());
  });
}
