import type { ModeratorAction, ReportStatus } from "@meetup/contract";
import { sql, type Queries, type Transaction } from "../../infrastructure/database";
import { Refusal } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { lockIdentity } from "../members";
import { sweepPhotos } from "../profile";
import { restrict, suspendIdentity, updateReview } from "./accountStatus";
import { removePhoto, removeText, type ReportedContent } from "./content";
import { logAction } from "./log";
import { warn } from "./notices";
import { isSomeoneElse, noSuchReport } from "./queue";
import { dropSpentCopies } from "./retention";

type Case = ReportedContent & { status: ReportStatus; claimsUnderage: boolean };

async function lockCase(tx: Queries, moderatorId: string, reportId: string): Promise<Case> {
  const query = sql`
    SELECT r.id, r.target_id AS "targetId", r.target_auth_id AS "authId", r.reason, r.status,
           r.claims_underage AS "claimsUnderage", r.conversation_id AS "conversationId",
           r.target_name AS name, r.target_bio AS bio, r.group_name AS "groupName"
    FROM reports r WHERE r.id = ${reportId} AND ${isSomeoneElse(sql`r.target_auth_id`, moderatorId)}`;
  const glance = await tx.maybe<{ authId: string | null }>(query);
  if (!glance) throw noSuchReport();
  if (!glance.authId) throw new Refusal("conflict", "This member has deleted their account.");
  await lockIdentity(tx, glance.authId);
  const report = await tx.maybe<Case>(sql`${query} FOR NO KEY UPDATE`);
  if (!report) throw noSuchReport();
  return report;
}

async function carryOut(tx: Transaction, services: Services, report: Case, order: ModeratorAction): Promise<void> {
  const now = services.clock();
  switch (order.action) {
    case "dismiss":
      return;
    case "warn":
      return warn(tx, report, now);
    case "hide":
      return restrict(tx, "hide", report, now);
    case "suspend":
      return suspendIdentity(tx, report, now);
    case "remove_photo":
      return removePhoto(tx, services, report, order.photoId);
    case "remove_text":
      return removeText(tx, services, report, order);
  }
}

function statusAfter({ claimsUnderage, status, targetId }: Case, { action }: ModeratorAction): ReportStatus {
  if (action === "dismiss") return "dismissed";
  if (action === "hide" || action === "suspend") return "actioned";
  // Neither a warning nor a removal says how old someone is. Nor does a removal say whether a deleted account may return.
  return claimsUnderage || (!targetId && action !== "warn") ? status : "actioned";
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
    await carryOut(tx, services, report, order);
    const status = statusAfter(report, order);
    if (status !== report.status) {
      await tx.run(sql`UPDATE reports SET status = ${status}, closed_at = ${now} WHERE id = ${reportId}`);
      await dropSpentCopies(tx, sql`r.id = ${reportId}`, now);
    }
    await updateReview(tx, report.authId);
    const action = order.action === "remove_text" ? `remove_${order.field}` : order.action;
    await logAction(tx, { moderatorId, action, targetId: report.targetId, reportId }, now);
  });
  if (order.action === "remove_photo") await sweepPhotos(services);
}
