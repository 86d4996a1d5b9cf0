import { sql } from "../../../infrastructure/database";
import type { Services } from "../../../infrastructure/services";
import { DAY, shifted } from "../../../infrastructure/time";
import { pastCutoff } from "../../eventRules";
import { lastSyncedAt } from "../../events";
import { HORIZON_DAYS } from "../translate/horizon";
import { takeTurn } from "./neighbours";

/**
 * A past event loses its listings, so a provider that uses the id again gets a new event with nobody's old marks.
 * A postponed one keeps them for a year, and comes back under its own id when it gets a date.
 */
export async function endPastEvents({ db, clock }: Services): Promise<void> {
  const now = clock();
  await db.transaction(async (tx) => {
    await takeTurn(tx);
    await tx.run(sql`
      WITH ended AS (
        UPDATE events e SET status = 'past', last_synced_at = ${lastSyncedAt()}, source_ids = '{}'
        WHERE status <> 'past' AND starts_at <= ${pastCutoff(now)} RETURNING id)
      DELETE FROM event_listings l USING ended
      WHERE event_id = ended.id
        AND NOT EXISTS (SELECT FROM event_listings WHERE event_id = ended.id AND status = 'postponed')`);
    await tx.run(sql`
      DELETE FROM event_listings WHERE event_id IN (
        SELECT e.id FROM event_listings l JOIN events e ON e.id = l.event_id
        WHERE l.status = 'postponed' AND e.starts_at <= ${shifted(now, -HORIZON_DAYS * DAY)})`);
  });
}
