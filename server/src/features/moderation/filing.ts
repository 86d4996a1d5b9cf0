import { bounds, type ReportReason } from "@meetup/contract";
import { sql, type Queries, type Sql, type Transaction } from "../../infrastructure/database";
import { refuseField } from "../../infrastructure/refusal";
import { DAY, shifted } from "../../infrastructure/time";
import { identityOfMember } from "../members";
import { updateReview } from "./accountStatus";

/** A report whose grounds have been checked. Callers hold `lockIdentity` on its target. */
export type Filing = {
  reporterId: string;
  /** `userId` is null once the account is deleted. `wrote` picks its messages, as `m`. */
  target: { userId: string | null; authId: string; wrote: Sql };
  /** As the reporter gave it. */
  reason: ReportReason;
  note: string | null;
  conversationId: string | null;
  messageIds: string[];
};

// Counted for each of the two, so that the reporter's own replies cannot push the other's words out.
const SHOWN_PER_SENDER = 50;
const COPIED_FROM_TARGET = 1000;

/** The reason of report `r` as its reporter gave it, which is all that they may learn of how it was filed. */
const GIVEN_REASON = sql`CASE WHEN r.claims_underage THEN 'underage' ELSE r.reason END`;

/** A relation of a member's own reports: `reason`, `note` and `created_at`. */
export function reportsBy(userId: string): Sql {
  return sql`(SELECT ${GIVEN_REASON} AS reason, r.note, r.created_at FROM reports r WHERE r.reporter_id = ${userId})`;
}

/** The open report that says just the same about the same profile: this one is then its retry. */
export async function findSameReport(tx: Queries, filing: Filing): Promise<string | undefined> {
  const { reporterId, target, reason, note, conversationId } = filing;
  const same = await tx.maybe<{ id: string }>(sql`
    SELECT r.id FROM reports r LEFT JOIN profiles p ON p.user_id = ${target.userId}
    WHERE r.reporter_id = ${reporterId} AND r.target_auth_id = ${target.authId} AND r.status = 'open'
      AND (r.target_id, ${GIVEN_REASON}, r.note, r.conversation_id)
        IS NOT DISTINCT FROM (${target.userId}::uuid, ${reason}::text, ${note}::text, ${conversationId}::uuid)
      AND (p.user_id IS NULL OR (r.target_name, r.target_bio) = (p.display_name, p.bio)
        AND p.photo_ids <@ ARRAY(SELECT photo_id FROM report_photos WHERE report_id = r.id))`);
  return same?.id;
}

/** What stands against a further claim of underage by the reporter's identity. */
export function earlierClaims(
  tx: Queries,
  { reporterId, target }: Filing,
  now: Date,
): Promise<{ aboutTarget: boolean; dismissed: number }> {
  const lately = shifted(now, -bounds.underageReports.dismissalDays * DAY);
  return tx.one(sql`
    SELECT coalesce(bool_or(target_auth_id = ${target.authId} AND status <> 'actioned'), false) AS "aboutTarget",
           count(*) FILTER (WHERE status = 'dismissed' AND closed_at > ${lately}) AS dismissed
    FROM reports WHERE reporter_auth_id = ${identityOfMember(reporterId)} AND claims_underage`);
}

/** Only what the two wrote, and only up to when the reporter left. A second call adds to the first. */
export async function copyMessages(tx: Queries, reportId: string, filing: Filing): Promise<void> {
  const { reporterId, target, conversationId, messageIds } = filing;
  const { picked } = await tx.one<{ picked: number }>(sql`
    WITH written AS (
      SELECT m.*, m.id = ANY (${messageIds}) AS picked, m.sender_id IS DISTINCT FROM own.user_id AS from_target,
             row_number() OVER (PARTITION BY m.sender_id ORDER BY m.position DESC) AS nth
      FROM conversation_members own JOIN messages m USING (conversation_id)
      WHERE own.conversation_id = ${conversationId} AND own.user_id = ${reporterId}
        AND m.created_at <= coalesce(own.left_at, 'infinity') AND (m.sender_id = own.user_id OR ${target.wrote})),
    copied AS (
      INSERT INTO report_evidence AS e (report_id, message_id, position, from_target, text, created_at, picked, earlier)
      SELECT ${reportId}, id, position, from_target, text, created_at, picked, NOT picked AND nth > ${SHOWN_PER_SENDER}
      FROM written WHERE picked OR nth <= ${SHOWN_PER_SENDER} OR from_target AND nth <= ${COPIED_FROM_TARGET}
      ON CONFLICT (report_id, message_id) DO UPDATE SET picked = true, earlier = false WHERE excluded.picked)
    SELECT count(*) AS picked FROM written WHERE picked`);
  if (picked < new Set(messageIds).size) {
    throw refuseField("messageIds", "Pick messages that this person or you wrote in this chat.");
  }
}

/** Stores the report with copies of its evidence. `filedAs` decides its effect: only `underage` hides the target. */
export async function fileReport(tx: Transaction, filing: Filing, filedAs: ReportReason, now: Date): Promise<string> {
  const { reporterId, target, reason, note, conversationId } = filing;
  const purgeAt = target.userId ? null : shifted(now, bounds.reportDaysAfterDeletion * DAY);
  const { id } = await tx.one<{ id: string }>(sql`
    WITH shown AS (SELECT * FROM profiles WHERE user_id = ${target.userId}),
    filed AS (
      INSERT INTO reports (reporter_id, reporter_auth_id, target_id, target_auth_id, reason, claims_underage, note,
                           conversation_id, target_name, target_bio, group_name, created_at, purge_at)
      VALUES (${reporterId}, ${identityOfMember(reporterId)}, ${target.userId}, ${target.authId}, ${filedAs},
              ${reason === "underage"}, ${note}, ${conversationId}, (SELECT display_name FROM shown), (SELECT bio FROM shown),
              (SELECT name FROM conversations WHERE id = ${conversationId}), ${now}, ${purgeAt})
      RETURNING id),
    kept AS (
      INSERT INTO report_photos (report_id, photo_id, position)
      SELECT filed.id, photos.id, array_position(shown.photo_ids, photos.id)
      FROM filed, shown JOIN photos ON photos.id = ANY (shown.photo_ids))
    SELECT id FROM filed`);
  await copyMessages(tx, id, filing);
  await updateReview(tx, target.authId);
  return id;
}
