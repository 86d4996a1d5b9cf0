import { bounds } from "@meetup/contract";
import { forgetAllowancesOf } from "../../infrastructure/allowances";
import { sql, type Queries } from "../../infrastructure/database";
import type { Services } from "../../infrastructure/services";
import { DAY, shifted } from "../../infrastructure/time";
import { forgetCode } from "../auth";
import { refreshChatsWith, withholdFromBlocked } from "../chat";
import { lockIdentityOf, removeAccount } from "../members";
import { sweepPhotos } from "../profile";

/** What outlives the account, less what would name its member. Foreign keys clear their id. */
async function anonymiseRecords(tx: Queries, userId: string, authId: string, now: Date): Promise<void> {
  await tx.run(sql`
    UPDATE reports SET
      purge_at = coalesce(purge_at, ${shifted(now, bounds.reportDaysAfterDeletion * DAY)}),
      target_auth_id = CASE WHEN target_id = ${userId} AND status = 'open' THEN ${authId} ELSE target_auth_id END
    WHERE ${userId} IN (reporter_id, target_id)`);
  await tx.run(sql`UPDATE blocked_identities SET display_name = NULL WHERE blocked_id = ${userId}`);
  await tx.run(sql`DELETE FROM restrictions WHERE user_id = ${userId} AND kind = 'hide'`);
}

/** Matches end, but their chats stay for the other member to read. A chat with nobody else in it goes. */
async function leaveMatchesAndChats(tx: Queries, userId: string, now: Date): Promise<void> {
  await tx.run(sql`
    UPDATE matches SET status = 'unmatched', ended_at = ${now}, unseen_by = NULL
    WHERE ${userId} IN (user_a, user_b) AND status = 'active'`);
  // Two members who delete at once take turns here, so that the second finds the first gone.
  const ownChats = sql`id IN (SELECT conversation_id FROM conversation_members WHERE user_id = ${userId})`;
  await tx.run(sql`SELECT FROM conversations WHERE ${ownChats} ORDER BY id FOR NO KEY UPDATE`);
  await tx.run(sql`
    WITH emptied AS (
      DELETE FROM conversations c WHERE ${ownChats}
        AND NOT EXISTS (SELECT FROM conversation_members WHERE conversation_id = c.id AND user_id <> ${userId})
      RETURNING match_id)
    DELETE FROM matches WHERE id IN (SELECT match_id FROM emptied)`);
}

/** One transaction, then the photo files. If the server dies between the two, the `sweep-photos` job finishes. */
export async function deleteAccount(services: Services, userId: string): Promise<void> {
  const { db, clock, keyedHash, log } = services;
  const now = clock();
  await db.transaction(async (tx) => {
    const user = await lockIdentityOf(tx, userId);
    if (!user) return;
    // Waits for whatever is being written about the member, and lets nothing new in.
    await tx.run(sql`SELECT FROM users WHERE id = ${userId} FOR UPDATE`);
    await anonymiseRecords(tx, userId, user.authId, now);
    await leaveMatchesAndChats(tx, userId, now);
    await withholdFromBlocked(tx, userId);
    tx.disconnect(userId);
    await refreshChatsWith(tx, userId);
    await forgetAllowancesOf(tx, userId);
    await forgetCode(tx, keyedHash, user.email);
    await removeAccount(tx, userId);
  });
  await sweepPhotos(services).catch((err: unknown) => log.error({ err }, "photo files are left for the next sweep"));
}

/** An underage report that is still open becomes a hide, or no moderator could ever end its target's review. */
export async function purgeReports({ db, clock }: Services): Promise<void> {
  await db.run(sql`
    WITH purged AS (DELETE FROM reports WHERE purge_at <= ${clock()} RETURNING target_id, reason, status)
    INSERT INTO restrictions (kind, user_id, reason, created_at)
    SELECT 'hide', target_id, reason, ${clock()} FROM purged
    WHERE reason = 'underage' AND status = 'open' AND target_id IS NOT NULL
    ON CONFLICT DO NOTHING`);
}
