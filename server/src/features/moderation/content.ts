import type { ModeratorAction } from "@meetup/contract";
import { sql, type Transaction } from "../../infrastructure/database";
import { Refusal, refuseField } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { refreshChatsWith, removeGroupName, removeMessageText } from "../chat";
import { identityOfMember } from "../members";
import { readPhotoFile, removeProfilePhoto, removeProfileText } from "../profile";
import { barPhoto, barText } from "../screening";
import type { Grounds } from "./accountStatus";
import { tellOfRemoval } from "./notices";

// Whatever is removed, its author is told what it was and cannot save it again.

export type ReportedContent = Grounds & {
  conversationId: string | null;
  name: string | null;
  bio: string | null;
  groupName: string | null;
};

type TextOrder = Extract<ModeratorAction, { action: "remove_text" }>;

/** Takes the photo from its profile and from every report, so that the next sweep deletes its files. */
export async function removePhoto(
  tx: Transaction,
  { settings, clock, log }: Services,
  { authId, targetId, id: reportId }: Pick<Grounds, "authId" | "targetId"> & { id?: string },
  photoId: string,
): Promise<void> {
  const inProfile = targetId !== null && (await removeProfilePhoto(tx, targetId, photoId));
  const inReport = sql`SELECT FROM report_photos WHERE report_id = ${reportId} AND photo_id = ${photoId}`;
  if (!inProfile && !(await tx.maybe(inReport))) {
    throw refuseField("photoId", "This member no longer has that photo.", "not_found");
  }
  await tx.run(sql`DELETE FROM report_photos WHERE photo_id = ${photoId}`);
  // A file that cannot be read must not keep its photo on show.
  const picture = await readPhotoFile(settings.dataDir, photoId, "small").catch((err: unknown) =>
    log.warn({ err }, "a removed photo could not be read, so it can be uploaded again"),
  );
  if (picture) await barPhoto(tx, authId, picture, clock());
  if (!targetId) return;
  await tellOfRemoval(tx, targetId, { kind: "photo", text: null }, clock());
  await refreshChatsWith(tx, targetId);
}

async function removeFromProfile(
  tx: Transaction,
  services: Services,
  report: ReportedContent,
  field: "bio" | "name",
): Promise<void> {
  const { authId, targetId } = report;
  const removed = targetId && (await removeProfileText(tx, targetId, field));
  for (const text of new Set([removed, report[field]])) if (text) await barText(tx, services, authId, text);
  if (!targetId || !removed) return;
  await tellOfRemoval(tx, targetId, { kind: field, text: removed }, services.clock());
  await refreshChatsWith(tx, targetId);
}

/** The name is its creator's, who need not be the reported member. */
async function removeNameOfGroup(tx: Transaction, services: Services, report: ReportedContent): Promise<void> {
  if (!report.groupName || !report.conversationId) throw new Refusal("conflict", "This report holds no group.");
  const { text, authorId } = (await removeGroupName(tx, report.conversationId)) ?? {};
  if (!text || !authorId) return;
  const { authId } = await tx.one<{ authId: string }>(sql`SELECT ${identityOfMember(authorId)} AS "authId"`);
  await barText(tx, services, authId, text);
  await tellOfRemoval(tx, authorId, { kind: "group_name", text }, services.clock());
}

async function removeMessage(tx: Transaction, reportId: string, messageId: string, now: Date): Promise<void> {
  const reported = await tx.maybe(sql`
    SELECT FROM report_evidence WHERE report_id = ${reportId} AND message_id = ${messageId} AND from_target`);
  if (!reported) {
    throw refuseField("messageId", "Choose one of the reported member's messages in this report.", "not_found");
  }
  const removed = await removeMessageText(tx, messageId);
  if (removed?.authorId) await tellOfRemoval(tx, removed.authorId, { kind: "message", text: removed.text }, now);
}

/** The report keeps its copy of the text. */
export function removeText(
  tx: Transaction,
  services: Services,
  report: ReportedContent,
  order: TextOrder,
): Promise<void> {
  if (order.field === "message") return removeMessage(tx, report.id, order.messageId, services.clock());
  if (order.field === "group_name") return removeNameOfGroup(tx, services, report);
  return removeFromProfile(tx, services, report, order.field);
}
