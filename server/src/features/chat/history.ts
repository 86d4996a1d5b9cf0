import { bounds, DELETED_USER, id, type Paged, type Message } from "@meetup/contract";
import { sql, type Queries, type Sql } from "../../infrastructure/database";
import { forgetMail } from "../../infrastructure/mailQueue";
import { refuseField } from "../../infrastructure/refusal";
import { isoInstant } from "../../infrastructure/sqlJson";
import { chatAwaits, requireReadable, visibleMessages } from "./access";

/** Message `m` as the contract's `Message`, for the member in `seat`. */
export function messageJson(): Sql {
  return sql`(
    jsonb_build_object(
      'id', m.id, 'conversationId', m.conversation_id, 'position', m.position, 'senderId', m.sender_id,
      'senderName', coalesce((SELECT display_name FROM profiles WHERE user_id = m.sender_id), ${DELETED_USER}),
      'text', m.text, 'createdAt', ${isoInstant(sql`m.created_at`)})
    || jsonb_strip_nulls(jsonb_build_object('clientId', CASE WHEN m.sender_id = seat.user_id THEN m.client_id END)))`;
}

async function positionOf(db: Queries, conversationId: string, messageId: string, field: string): Promise<number> {
  const found = await db.maybe<{ position: number }>(sql`
    SELECT position FROM messages WHERE id = ${messageId} AND conversation_id = ${conversationId}`);
  if (!found) throw refuseField(field, "That message is not in this chat.");
  return found.position;
}

type Range = { after?: string; before?: string };

// A cursor is the bound that the next page moves: "after.<id>" or "before.<id>".
function parseCursor(cursor: string | undefined): Range {
  if (!cursor) return {};
  const [side, messageId] = cursor.split(".");
  if ((side === "after" || side === "before") && id.safeParse(messageId).success) return { [side]: messageId };
  throw refuseField("cursor", "This cursor is not valid.");
}

const LAST_POSITION = 2 ** 31 - 1;

/** Pages run forwards from `after`, and otherwise backwards from `before` or the newest message. */
export async function listMessages(
  db: Queries,
  userId: string,
  conversationId: string,
  { cursor, ...given }: Range & { cursor?: string },
): Promise<Paged<Message>> {
  const { after, before } = { ...given, ...parseCursor(cursor) };
  await requireReadable(db, userId, conversationId);
  const from = after ? await positionOf(db, conversationId, after, "after") : 0;
  const to = before ? await positionOf(db, conversationId, before, "before") : LAST_POSITION;
  const rows = await db.many<{ message: Message }>(sql`
    SELECT page.message FROM conversation_members seat, LATERAL (
      SELECT ${messageJson()} AS message FROM ${visibleMessages()} AND m.position > ${from} AND m.position < ${to}
      ORDER BY m.position ${after ? sql`ASC` : sql`DESC`} LIMIT ${bounds.messagesPerPage + 1}) page
    WHERE seat.user_id = ${userId} AND seat.conversation_id = ${conversationId}`);
  const page = rows.slice(0, bounds.messagesPerPage).map(({ message }) => message);
  const nextCursor = rows.length > page.length ? `${after ? "after" : "before"}.${page.at(-1)?.id}` : null;
  return { items: after ? page : page.reverse(), nextCursor };
}

export async function markRead(db: Queries, userId: string, conversationId: string, messageId: string): Promise<void> {
  await requireReadable(db, userId, conversationId);
  const position = await positionOf(db, conversationId, messageId, "messageId");
  const advanced = await db.run(sql`
    UPDATE conversation_members SET read_position = ${position}
    WHERE conversation_id = ${conversationId} AND user_id = ${userId} AND read_position < ${position}`);
  if (!advanced) return;
  const stillUnread = await db.maybe(sql`SELECT WHERE ${chatAwaits(userId, sql`${conversationId}`, { unread: true })}`);
  if (!stillUnread) await forgetMail(db, { userId, subjectId: conversationId });
}
