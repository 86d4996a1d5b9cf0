import { sql, type Queries, type Sql, type Transaction } from "../../infrastructure/database";
import { Refusal } from "../../infrastructure/refusal";
import { blockedWith, maySee, type Who } from "../people";

export function noSuchChat(): Refusal {
  return new Refusal("not_found", "You are not in this chat.");
}

// The same words for an unmatch, a block and a suspension, so that they do not tell which it was.
export function chatClosed(): Refusal {
  return new Refusal("conversation_closed", "This chat is closed.");
}

export function accountHidden(): Refusal {
  return new Refusal("forbidden", "You cannot chat while your profile is hidden.");
}

/** The memberships, as `other`, of everyone else who is still in conversation `c`. Append further conditions with AND. */
export function otherMembers(member: Who): Sql {
  return sql`conversation_members other
    WHERE other.conversation_id = c.id AND other.user_id <> ${member} AND other.left_at IS NULL`;
}

/** Whether the member in `membership` may read conversation `c`. A direct chat is hidden while its other member is. */
export function isReadable(): Sql {
  const member = sql`membership.user_id`;
  return sql`(membership.left_at IS NULL AND c.closed_at IS NULL AND (c.type = 'group' OR coalesce(
    (SELECT ${maySee(member, sql`other.user_id`)} FROM ${otherMembers(member)}), true)))`;
}

/** The messages, as `m`, that the member in `membership` may see. Append further conditions with AND. */
export function visibleMessages(): Sql {
  return sql`messages m
    WHERE m.conversation_id = membership.conversation_id AND (
      m.sender_id = membership.user_id OR ${maySee(sql`membership.user_id`, sql`m.sender_id`)} OR m.sender_id IS NULL
        AND NOT EXISTS (SELECT FROM withheld_messages WHERE message_id = m.id AND user_id = membership.user_id))`;
}

/** Keeps the group messages `m` that fit `condition` from the members, as `membership`, who fit it. */
async function withhold(tx: Transaction, condition: Sql): Promise<void> {
  const changed = await tx.many<{ userId: string; conversationId: string }>(sql`
    WITH withheld AS (
      INSERT INTO withheld_messages (user_id, message_id)
      SELECT membership.user_id, m.id FROM messages m
      JOIN conversations c ON c.id = m.conversation_id AND c.type = 'group'
      JOIN conversation_members membership ON membership.conversation_id = c.id AND membership.left_at IS NULL
      WHERE ${condition} ON CONFLICT DO NOTHING RETURNING *)
    SELECT DISTINCT user_id AS "userId", conversation_id AS "conversationId" FROM withheld JOIN messages ON id = message_id`);
  for (const { userId, ...data } of changed) tx.announce([userId], { type: "conversation:changed", data });
}

/** Call it before a member's deletion, which would otherwise show their messages to those whom a block kept out. */
export function withholdFromBlocked(tx: Transaction, senderId: string): Promise<void> {
  return withhold(tx, sql`m.sender_id = ${senderId} AND membership.user_id IN (${blockedWith(senderId)})`);
}

/** For a block of a deleted account, whose messages are given as a query of ids. */
export function withholdFromBlocker(tx: Transaction, blockerId: string, messageIds: Sql): Promise<void> {
  return withhold(tx, sql`m.id IN (${messageIds}) AND membership.user_id = ${blockerId}`);
}

export function unreadMessages(): Sql {
  return sql`${visibleMessages()} AND m.position > membership.read_position AND m.sender_id IS DISTINCT FROM membership.user_id`;
}

/** One member's `membership` with its conversation `c`. */
export function membershipOf(member: Who, conversationId: string | Sql): Sql {
  return sql`conversation_members membership JOIN conversations c ON c.id = membership.conversation_id
    WHERE membership.user_id = ${member} AND membership.conversation_id = ${conversationId}`;
}

export async function requireReadable(db: Queries, userId: string, conversationId: string): Promise<void> {
  const membership = await db.maybe<{ readable: boolean }>(sql`
    SELECT ${isReadable()} AS readable FROM ${membershipOf(userId, conversationId)}`);
  if (!membership) throw noSuchChat();
  if (!membership.readable) throw chatClosed();
}

/** Whether a member can still open a chat, and with `unread` has something new in it. */
export function chatAwaits(member: Who, conversationId: Sql, { unread }: { unread: boolean }): Sql {
  const news = unread
    ? sql`EXISTS (SELECT FROM ${unreadMessages()})`
    : sql`EXISTS (SELECT FROM ${otherMembers(member)})`;
  return sql`EXISTS (SELECT FROM ${membershipOf(member, conversationId)} AND ${isReadable()} AND ${news})`;
}
