import { sql, type Queries, type Sql, type Transaction } from "../../infrastructure/database";

export const REMOVED_MESSAGE = "[Removed by a moderator]";
const REPLACEMENT_GROUP_NAME = "Group";

/** What was taken out, and whose it was, unless their account is deleted. */
type Removed = { text: string; authorId: string | null };

/** `change` returns a `Removed` with its `conversationId`. */
async function removeAndAnnounce(tx: Transaction, change: Sql): Promise<Removed | undefined> {
  const removed = await tx.maybe<Removed & { conversationId: string; userIds: string[] }>(sql`
    WITH removed AS (${change})
    SELECT *, ARRAY(
      SELECT user_id FROM conversation_members WHERE conversation_id = "conversationId" AND left_at IS NULL) AS "userIds"
    FROM removed`);
  if (!removed) return undefined;
  tx.announce(removed.userIds, { type: "conversation:changed", data: { conversationId: removed.conversationId } });
  return removed;
}

export function removeMessageText(tx: Transaction, messageId: string): Promise<Removed | undefined> {
  return removeAndAnnounce(
    tx,
    sql`
      UPDATE messages m SET text = ${REMOVED_MESSAGE} FROM messages was
      WHERE m.id = ${messageId} AND was.id = m.id AND m.text <> ${REMOVED_MESSAGE}
      RETURNING was.text, m.sender_id AS "authorId", m.conversation_id AS "conversationId"`,
  );
}

export function removeGroupName(tx: Transaction, conversationId: string): Promise<Removed | undefined> {
  return removeAndAnnounce(
    tx,
    sql`
      UPDATE conversations c SET name = ${REPLACEMENT_GROUP_NAME} FROM conversations was
      WHERE c.id = ${conversationId} AND was.id = c.id AND c.name <> ${REPLACEMENT_GROUP_NAME}
      RETURNING was.name AS text, c.created_by AS "authorId", c.id AS "conversationId"`,
  );
}

/** For a deletion: removes the member's chats that hold nobody else. Resolves to the matches that they belonged to. */
export async function removeEmptiedChats(tx: Queries, userId: string): Promise<string[]> {
  // Two members who delete at once wait for each other here, so that the second finds the first gone.
  const ownChats = sql`id IN (SELECT conversation_id FROM conversation_members WHERE user_id = ${userId})`;
  await tx.run(sql`SELECT FROM conversations WHERE ${ownChats} ORDER BY id FOR NO KEY UPDATE`);
  const emptied = await tx.many<{ matchId: string | null }>(sql`
    DELETE FROM conversations c WHERE ${ownChats}
      AND NOT EXISTS (SELECT FROM conversation_members WHERE conversation_id = c.id AND user_id <> ${userId})
    RETURNING match_id AS "matchId"`);
  return emptied.flatMap(({ matchId }) => matchId ?? []);
}
