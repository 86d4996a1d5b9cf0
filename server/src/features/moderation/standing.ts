import type { ReportReason } from "@meetup/contract";
import { sql, type Transaction } from "../../infrastructure/database";
import { closeSessionsOf } from "../auth";
import { announceAccountChange, refuseIdentity, welcomeIdentityBack } from "../members";
import { refreshChatsWith } from "../chat";

// Callers of this file hold `lockIdentity` on the member.

/** A member is under review while a moderator hides them, or an underage report about them is open. */
export async function updateReview(tx: Transaction, userId: string): Promise<void> {
  const changed = await tx.run(sql`
    UPDATE users SET under_review = NOT under_review
    WHERE id = ${userId} AND under_review <> (
      EXISTS (SELECT FROM restrictions WHERE user_id = ${userId} AND kind = 'hide')
      OR EXISTS (SELECT FROM reports WHERE target_id = ${userId} AND reason = 'underage' AND status = 'open'))`);
  if (!changed) return;
  announceAccountChange(tx, userId);
  await refreshChatsWith(tx, userId);
}

/** Resolves to the accounts that changed. */
async function setStatus(tx: Transaction, authId: string, status: "active" | "suspended"): Promise<string[]> {
  const accounts = await tx.many<{ id: string }>(
    sql`UPDATE users SET status = ${status} WHERE auth_id = ${authId} AND status <> ${status} RETURNING id`,
  );
  for (const { id } of accounts) {
    if (status === "suspended") tx.disconnect(id);
    await refreshChatsWith(tx, id);
  }
  return accounts.map(({ id }) => id);
}

type Suspension = { authId: string; userId: string | null; reason: ReportReason };

/** Covers every account of the identity. Their sessions stay, so that an old token is told why it is refused. */
export async function suspendIdentity(tx: Transaction, suspension: Suspension, now: Date): Promise<void> {
  const { authId, userId, reason } = suspension;
  await refuseIdentity(tx, authId, "suspended", now);
  await tx.run(sql`
    INSERT INTO restrictions (kind, auth_id, user_id, reason, created_at)
    VALUES ('suspend', ${authId}, ${userId}, ${reason}, ${now}) ON CONFLICT DO NOTHING`);
  await setStatus(tx, authId, "suspended");
}

export async function reinstateIdentity(tx: Transaction, authId: string): Promise<void> {
  await welcomeIdentityBack(tx, authId);
  const userIds = await setStatus(tx, authId, "active");
  await closeSessionsOf(tx, userIds);
}
