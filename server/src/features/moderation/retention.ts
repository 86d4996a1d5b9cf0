import { bounds } from "@meetup/contract";
import { sql, type Queries, type Sql } from "../../infrastructure/database";
import type { Services } from "../../infrastructure/services";
import { DAY, shifted } from "../../infrastructure/time";

const KEPT_MS = bounds.reportDaysAfterDeletion * DAY;

/**
 * Drops the copied profile from the closed reports `r` that fit `condition`: at once if the report was dismissed or
 * its target has deleted their account, and otherwise after 90 days.
 */
export async function dropSpentCopies(tx: Queries, condition: Sql, now: Date): Promise<void> {
  await tx.run(sql`
    WITH spent AS (
      UPDATE reports r SET target_name = NULL, target_bio = NULL
      WHERE ${condition} AND target_bio IS NOT NULL AND status <> 'open'
        AND (status = 'dismissed' OR target_id IS NULL OR closed_at <= ${shifted(now, -KEPT_MS)})
      RETURNING id)
    DELETE FROM report_photos WHERE report_id IN (SELECT id FROM spent)`);
}

/** For a deletion. The member's id and name go; an open report keeps their bio and photos until it is decided. */
export async function anonymiseReports(tx: Queries, userId: string, authId: string, now: Date): Promise<void> {
  await tx.run(sql`
    UPDATE reports SET purge_at = coalesce(purge_at, ${shifted(now, KEPT_MS)}),
      target_id = nullif(target_id, ${userId}), target_name = CASE WHEN target_id <> ${userId} THEN target_name END
    WHERE ${userId} IN (reporter_id, target_id)`);
  await dropSpentCopies(tx, sql`r.target_auth_id = ${authId}`, now);
}

/** An underage report that is still open becomes a hide, or no moderator could ever end its target's review. */
export async function purgeReports({ db, clock }: Services): Promise<void> {
  await db.run(sql`
    WITH purged AS (DELETE FROM reports WHERE purge_at <= ${clock()} RETURNING target_id, target_auth_id, reason, status)
    INSERT INTO restrictions (kind, auth_id, user_id, reason, created_at)
    SELECT 'hide', target_auth_id, target_id, reason, ${clock()} FROM purged WHERE reason = 'underage' AND status = 'open'
    ON CONFLICT DO NOTHING`);
  await dropSpentCopies(db, sql`true`, clock());
}
