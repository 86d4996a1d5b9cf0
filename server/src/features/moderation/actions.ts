import type { ModeratorAction, ReportReason, ReportStatus } from "@meetup/contract";
import { sql, type Queries, type Transaction } from "../../infrastructure/database";
import { Refusal } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { announceAccountChange, lockIdentity } from "../members";
import { sweepPhotos } from "../profile";
import { removeMessage, removePhoto, removeProfileText } from "./content";
import { logAction } from "./log";
import { isSomeoneElse, noSuchReport, TARGET_IDENTITY } from "./queue";
import { suspendIdentity, updateReview } from "./standing";

type Case = { id: string; targetId: string | null; authId: string | null; reason: ReportReason; status: ReportStatus };

async function lockCase(tx: Queries, moderatorId: string, reportId: string): Promise<Case> {
  const query = sql`
    SELECT r.id, r.target_id AS "targetId", ${TARGET_IDENTITY} AS "authId", r.reason, r.status
    FROM reports r WHERE r.id = ${reportId} AND ${isSomeoneElse(TARGET_IDENTITY, moderatorId)}`;
  const glance = await tx.maybe<Case>(query);
  if (glance?.authId) await lockIdentity(tx, glance.authId);
  const report = await tx.maybe<Case>(sql`${query} FOR NO KEY UPDATE`);
  if (!report) throw noSuchReport();
  return report;
}

function present(reference: string | null): string {
  if (!reference) throw new Refusal("conflict", "This member has deleted their account.");
  return reference;
}

async function carryOut(tx: Transaction, report: Case, order: ModeratorAction, now: Date): Promise<void> {
  const { id, targetId, authId, reason } = report;
  switch (order.action) {
    case "dismiss":
      return;
    case "warn":
      await tx.run(sql`
        INSERT INTO warnings (user_id, report_id, reason, created_at)
        VALUES (${present(targetId)}, ${id}, ${reason}, ${now}) ON CONFLICT DO NOTHING`);
      return announceAccountChange(tx, present(targetId));
    case "hide":
      await tx.run(sql`
        INSERT INTO restrictions (kind, user_id, reason, created_at)
        VALUES ('hide', ${present(targetId)}, ${reason}, ${now}) ON CONFLICT DO NOTHING`);
      return;
    case "suspend":
      return suspendIdentity(tx, { authId: present(authId), userId: targetId, reason }, now);
    case "remove_photo":
      return removePhoto(tx, present(targetId), order.photoId);
    case "remove_text":
      return order.field === "message"
        ? removeMessage(tx, id, order.messageId)
        : removeProfileText(tx, present(targetId), order.field);
  }
}

function statusAfter({ reason, status, targetId }: Case, { action }: ModeratorAction): ReportStatus {
  if (action === "dismiss") return "dismissed";
  // Taking content down does not say how old someone is, nor whether a deleted account may come back.
  const undecided = action.startsWith("remove_") && (reason === "underage" || !targetId);
  return undecided ? status : "actioned";
}

export async function actOnReport(
  services: Services,
  moderatorId: string,
  reportId: string,
  order: ModeratorAction,
): Promise<void> {
  const { db, clock } = services;
  const now = clock();
  await db.transaction(async (tx) => {
    const report = await lockCase(tx, moderatorId, reportId);
    if (report.status === "dismissed" || (report.status === "actioned" && order.action === "dismiss")) {
      throw new Refusal("conflict", `This report has already been ${report.status}.`);
    }
    await carryOut(tx, report, order, now);
    const status = statusAfter(report, order);
    if (status !== "open") {
      await tx.run(sql`UPDATE reports SET status = ${status}, target_auth_id = NULL WHERE id = ${reportId}`);
    }
    if (report.targetId) await updateReview(tx, report.targetId);
    const action = order.action === "remove_text" ? `remove_${order.field}` : order.action;
    await logAction(tx, { moderatorId, action, targetId: report.targetId, reportId }, now);
  });
  if (order.action === "remove_photo") await sweepPhotos(services);
}
