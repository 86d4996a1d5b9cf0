import { sql, type Transaction } from "../../infrastructure/database";
import { refuseField } from "../../infrastructure/refusal";
import { refreshChatsWith } from "../chat";
import { REMOVED_MESSAGE } from "./queue";
import { announceAccountChange } from "../members";
import { lockMembers } from "../members";

const REPLACEMENT_NAME = "Member";

async function announceProfileChange(tx: Transaction, userId: string): Promise<void> {
  announceAccountChange(tx, userId);
  await refreshChatsWith(tx, userId);
}

/** Without its last photo, a profile fails `maySee` until its member adds one. */
export async function removePhoto(tx: Transaction, userId: string, photoId: string): Promise<void> {
  // The lock that a profile save takes, so that a save cannot put the photo back.
  await lockMembers(tx, [userId]);
  const removed = await tx.run(sql`UPDATE photos SET user_id = NULL WHERE id = ${photoId} AND user_id = ${userId}`);
  if (!removed) throw refuseField("photoId", "This member no longer has that photo.", "not_found");
  await tx.run(sql`UPDATE profiles SET photo_ids = array_remove(photo_ids, ${photoId}) WHERE user_id = ${userId}`);
  await announceProfileChange(tx, userId);
}

export async function removeProfileText(tx: Transaction, userId: string, field: "bio" | "name"): Promise<void> {
  const change = field === "bio" ? sql`bio = ''` : sql`display_name = ${REPLACEMENT_NAME}`;
  await tx.run(sql`UPDATE profiles SET ${change} WHERE user_id = ${userId}`);
  await announceProfileChange(tx, userId);
}

/** The report keeps its copy. */
export async function removeMessage(tx: Transaction, reportId: string, messageId: string): Promise<void> {
  const removed = await tx.maybe<{ conversationId: string; userIds: string[] }>(sql`
    UPDATE messages m SET text = ${REMOVED_MESSAGE} FROM report_evidence e
    WHERE m.id = e.message_id AND e.report_id = ${reportId} AND e.message_id = ${messageId} AND e.from_target
    RETURNING m.conversation_id AS "conversationId", ARRAY(
      SELECT user_id FROM conversation_members WHERE conversation_id = m.conversation_id AND left_at IS NULL) AS "userIds"`);
  if (!removed)
    throw refuseField("messageId", "Choose one of the reported member's messages in this report.", "not_found");
  const { conversationId, userIds } = removed;
  tx.announce(userIds, { type: "conversation:changed", data: { conversationId } });
}
