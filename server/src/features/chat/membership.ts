import { sql, type Queries, type Sql, type Transaction } from "../../infrastructure/database";
import { queueMail } from "../../infrastructure/mailQueue";
import { MATCH_MAIL } from "./mails";

type Membership = { conversationId: string; userId: string };
type Opening = { type: "direct" | "group"; eventId: string; createdBy: string; matchId?: string; name?: string };

export function announceToMembers(
  tx: Transaction,
  type: "conversation:closed" | "conversation:changed",
  memberships: Membership[],
): void {
  for (const { conversationId, userId } of memberships) tx.announce([userId], { type, data: { conversationId } });
}

export function membersIn(tx: Queries, conversationIds: string[]): Promise<Membership[]> {
  return tx.many<Membership>(sql`
    SELECT conversation_id AS "conversationId", user_id AS "userId" FROM conversation_members
    WHERE conversation_id = ANY (${conversationIds}) AND left_at IS NULL`);
}

/** Messages and changes of membership take this lock, so none slips in after a member has gone. */
export async function lockConversations(tx: Queries, condition: Sql): Promise<string[]> {
  const rows = await tx.many<{ id: string }>(sql`
    SELECT c.id FROM conversations c WHERE ${condition} ORDER BY c.id FOR NO KEY UPDATE OF c`);
  return rows.map(({ id }) => id);
}

function conversationsOf(userId: string): Sql {
  return sql`(SELECT conversation_id FROM conversation_members WHERE user_id = ${userId} AND left_at IS NULL)`;
}

export async function openConversation(tx: Queries, opening: Opening, otherIds: string[], now: Date): Promise<string> {
  const { type, eventId, createdBy, matchId = null, name = null } = opening;
  const { id } = await tx.one<{ id: string }>(sql`
    WITH created AS (
      INSERT INTO conversations (type, match_id, event_id, name, created_by, last_activity_at, created_at)
      VALUES (${type}, ${matchId}, ${eventId}, ${name}, ${createdBy}, ${now}, ${now})
      RETURNING id)
    INSERT INTO conversation_members (conversation_id, user_id, opened)
    SELECT created.id, member.id, ${type} = 'direct' OR member.id = ${createdBy}
    FROM created, unnest(${[createdBy, ...otherIds]}::uuid[]) member (id)
    RETURNING conversation_id AS id`);
  return id;
}

/** `createdBy` gave the second like. `otherId` gave the first, and is mailed if away. Resolves to the chat's id. */
export async function openDirectConversation(
  tx: Queries,
  { otherId, ...match }: { matchId: string; eventId: string; createdBy: string; otherId: string },
  now: Date,
): Promise<string> {
  const id = await openConversation(tx, { type: "direct", ...match }, [otherId], now);
  await queueMail(tx, MATCH_MAIL, [{ userId: otherId, subjectId: id }], now);
  return id;
}

/** Not for a deletion, after which the other member keeps the chat. */
export async function closeDirectConversation(tx: Transaction, matchId: string, now: Date): Promise<void> {
  const closed = await tx.maybe<{ id: string }>(sql`
    UPDATE conversations SET closed_at = ${now} WHERE match_id = ${matchId} AND closed_at IS NULL RETURNING id`);
  if (closed) announceToMembers(tx, "conversation:closed", await membersIn(tx, [closed.id]));
}

/** Takes the members who fit `condition` (on `c` and `membership`) out of groups that the caller has locked. */
export async function removeMembers(tx: Transaction, groupIds: string[], condition: Sql, now: Date): Promise<void> {
  const removed = await tx.many<Membership>(sql`
    UPDATE conversation_members membership SET left_at = ${now} FROM conversations c
    WHERE c.id = membership.conversation_id AND c.id = ANY (${groupIds}) AND membership.left_at IS NULL AND ${condition}
    RETURNING c.id AS "conversationId", membership.user_id AS "userId"`);
  const changedIds = removed.map(({ conversationId }) => conversationId);
  announceToMembers(tx, "conversation:closed", removed);
  announceToMembers(tx, "conversation:changed", await membersIn(tx, changedIds));
}

/**
 * After a block, each leaves the groups that the other created. Both stay in a third person's group, where `maySee`
 * keeps them apart.
 */
export async function separateInGroups(tx: Transaction, blocker: string, blocked: string, now: Date): Promise<void> {
  const pair = [blocker, blocked];
  const groupIds = await lockConversations(
    tx,
    sql`c.type = 'group' AND (
      c.id IN ${conversationsOf(blocker)} AND (c.id IN ${conversationsOf(blocked)} OR c.created_by = ${blocked})
      OR c.id IN ${conversationsOf(blocked)} AND c.created_by = ${blocker})`,
  );
  const isGuestOfTheOther = sql`membership.user_id = ANY (${pair}) AND c.created_by = ANY (${pair}) AND c.created_by <> membership.user_id`;
  await removeMembers(tx, groupIds, isGuestOfTheOther, now);
  // To the blocked member this looks the same as the blocker leaving.
  const remaining = (await membersIn(tx, groupIds)).filter(({ userId }) => pair.includes(userId));
  announceToMembers(tx, "conversation:changed", remaining);
}

/**
 * Has everyone who shares a chat with a member fetch it again: for a suspension, a review, a deletion (call it before
 * the row goes) and their undoing.
 */
export async function refreshChatsWith(tx: Transaction, userId: string): Promise<void> {
  const chats = await tx.many<{ id: string }>(sql`
    SELECT id FROM conversations WHERE id IN ${conversationsOf(userId)} AND closed_at IS NULL`);
  const chatIds = chats.map(({ id }) => id);
  announceToMembers(tx, "conversation:changed", await membersIn(tx, chatIds));
}
