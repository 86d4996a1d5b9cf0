import type { ReportReason } from "@meetup/contract";
import { sql, type Queries } from "../../infrastructure/database";
import type { Delivery } from "../../infrastructure/hub";
import { refuseIdentity } from "../auth";
import { refreshChatsWith } from "../chat";

// Callers of this file hold `lockIdentity` on the member, and deliver what it returns after commit.

export function accountChanged(userId: string): Delivery {
  return { userIds: [userId], frame: { type: "account:changed", data: {} } };
}

/** A member is under review while a moderator hides them, or an underage report about them is open. */
export async function updateReview(tx: Queries, userId: string): Promise<Delivery[]> {
  const changed = await tx.run(sql`
    UPDATE users SET under_review = NOT under_review
    WHERE id = ${userId} AND under_review <> (
      EXISTS (SELECT FROM restrictions WHERE user_id = ${userId} AND kind = 'hide')
      OR EXISTS (SELECT FROM reports WHERE target_id = ${userId} AND reason = 'underage' AND status = 'open'))`);
  return changed ? [accountChanged(userId), ...(await refreshChatsWith(tx, userId))] : [];
}

async function setStatus(tx: Queries, authId: string, status: "active" | "suspended"): Promise<StatusChange> {
  const accounts = await tx.many<{ id: string }>(
    sql`UPDATE users SET status = ${status} WHERE auth_id = ${authId} AND status <> ${status} RETURNING id`,
  );
  const deliveries: Delivery[] = [];
  for (const { id } of accounts) deliveries.push(...(await refreshChatsWith(tx, id)));
  return { userIds: accounts.map(({ id }) => id), deliveries };
}

type StatusChange = { userIds: string[]; deliveries: Delivery[] };
type Suspension = { authId: string; userId: string | null; reason: ReportReason };

/** Covers every account of the identity. Their sessions stay, so that an old token is told why it is refused. */
export async function suspendIdentity(tx: Queries, suspension: Suspension, now: Date): Promise<StatusChange> {
  const { authId, userId, reason } = suspension;
  await refuseIdentity(tx, authId, "suspended", now);
  await tx.run(sql`
    INSERT INTO restrictions (kind, auth_id, user_id, reason, created_at)
    VALUES ('suspend', ${authId}, ${userId}, ${reason}, ${now}) ON CONFLICT DO NOTHING`);
  return setStatus(tx, authId, "suspended");
}

export async function reinstateIdentity(tx: Queries, authId: string): Promise<Delivery[]> {
  await tx.run(sql`DELETE FROM refused_identities WHERE auth_id = ${authId} AND reason = 'suspended'`);
  const { userIds, deliveries } = await setStatus(tx, authId, "active");
  await tx.run(sql`DELETE FROM sessions WHERE user_id = ANY (${userIds})`);
  return deliveries;
}
