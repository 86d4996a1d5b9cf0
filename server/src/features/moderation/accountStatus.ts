import type { ReportReason } from "@meetup/contract";
import { sql, type Queries, type Transaction } from "../../infrastructure/database";
import { closeSessionsOf } from "../auth";
import { refreshChatsWith } from "../chat";
import { announceAccountChange, refuseIdentity, setStatus, setUnderReview, welcomeIdentityBack } from "../members";

// Everything here covers every account of an identity. Callers hold `lockIdentity`.

export type Grounds = { id: string; authId: string; targetId: string | null; reason: ReportReason };

/** An identity is under review while a moderator hides it, or an underage report about it is open. */
export async function updateReview(tx: Transaction, authId: string): Promise<void> {
  const { underReview } = await tx.one<{ underReview: boolean }>(sql`
    SELECT EXISTS (SELECT FROM restrictions WHERE auth_id = ${authId} AND kind = 'hide')
      OR EXISTS (SELECT FROM reports WHERE target_auth_id = ${authId} AND reason = 'underage' AND status = 'open')
      AS "underReview"`);
  for (const userId of await setUnderReview(tx, authId, underReview)) {
    announceAccountChange(tx, userId);
    await refreshChatsWith(tx, userId);
  }
}

export async function restrict(tx: Queries, kind: "hide" | "suspend", report: Grounds, now: Date): Promise<void> {
  await tx.run(sql`
    INSERT INTO restrictions (kind, auth_id, user_id, report_id, reason, created_at)
    VALUES (${kind}, ${report.authId}, ${report.targetId}, ${report.id}, ${report.reason}, ${now}) ON CONFLICT DO NOTHING`);
}

/** Their sessions stay, so that an old token is told why it is refused. */
export async function suspendIdentity(tx: Transaction, report: Grounds, now: Date): Promise<void> {
  await refuseIdentity(tx, report.authId, "suspended", now);
  await restrict(tx, "suspend", report, now);
  for (const userId of await setStatus(tx, report.authId, "suspended")) {
    tx.disconnect(userId);
    await refreshChatsWith(tx, userId);
  }
}

export async function reinstateIdentity(tx: Transaction, authId: string): Promise<void> {
  await welcomeIdentityBack(tx, authId);
  const userIds = await setStatus(tx, authId, "active");
  await closeSessionsOf(tx, userIds);
  for (const userId of userIds) await refreshChatsWith(tx, userId);
}
