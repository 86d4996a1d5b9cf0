import { bounds, DELETED_USER, id, type Message, type MessagePage } from "@meetup/contract";
import { sql, type Queries, type Sql } from "../../infrastructure/database";
import { forgetMail } from "../../infrastructure/mailQueue";
import { refuseField } from "../../infrastructure/refusal";
import { isoInstant } from "../../infrastructure/sqlJson";
import { maySee } from "../people";
import { chatAwaits, membershipOf, noSuchChat, requireReadable, visibleMessages } from "./access";

/** Message `m` as the contract's `Message`, for the member in `membership`. */
export function messageJson(): Sql {
  return sql`(
    jsonb_build_object(
      'id', m.id, 'conversationId', m.conversation_id, 'position', m.position, 'senderId', m.sender_id,
      'senderName', coalesce((SELECT display_name FROM profiles WHERE user_id = m.sender_id), ${DELETED_USER}),
      'text', m.text, 'createdAt', ${isoInstant(sql`m.created_at`)})
    || jsonb_strip_nulls(jsonb_build_object('clientId', CASE WHEN m.sender_id = membership.user_id THEN m.client_id END)))`;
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

/** Changes whenever the member in `membership` would read something else in the messages that they already have. */
function historyVersion(): Sql {
  return sql`(
    SELECT left(md5(concat_ws(' ', c.edited_messages, count(*),
      (SELECT nullif(count(*), 0) FROM withheld_messages kept_out JOIN messages ON messages.id = kept_out.message_id
       WHERE kept_out.user_id = membership.user_id AND messages.conversation_id = c.id),
      string_agg(sender.user_id || display_name, ' ' ORDER BY sender.user_id)
        FILTER (WHERE ${maySee(sql`membership.user_id`, sql`sender.user_id`)}))), 12)
    FROM conversation_members sender LEFT JOIN profiles USING (user_id) WHERE sender.conversation_id = c.id)`;
}

const LAST_POSITION = 2 ** 31 - 1;

/** Pages run forwards from `after`, and otherwise backwards from `before` or the newest message. */
export async function listMessages(
  db: Queries,
  userId: string,
  conversationId: string,
  { cursor, ...given }: Range & { cursor?: string },
): Promise<MessagePage> {
  const { after, before } = { ...given, ...parseCursor(cursor) };
  await requireReadable(db, userId, conversationId);
  const from = after ? await positionOf(db, conversationId, after, "after") : 0;
  const to = before ? await positionOf(db, conversationId, before, "before") : LAST_POSITION;
  const found = await db.maybe<{ version: string; rows: Message[] }>(sql`
    SELECT ${historyVersion()} AS version, to_json(ARRAY(
      SELECT ${messageJson()} FROM ${visibleMessages()} AND m.position > ${from} AND m.position < ${to}
      ORDER BY m.position ${after ? sql`ASC` : sql`DESC`} LIMIT ${bounds.messagesPerPage + 1})) AS rows
    FROM ${membershipOf(userId, conversationId)}`);
  if (!found) throw noSuchChat();
  const { version, rows } = found;
  const page = rows.slice(0, bounds.messagesPerPage);
  const nextCursor = rows.length > page.length ? `${after ? "after" : "before"}.${page.at(-1)?.id}` : null;
  return { items: after ? page : page.reverse(), nextCursor, version };
}

export async function markRead(db: Queries, userId: string, conversationId: string, messageId?: string): Promise<void> {
  await requireReadable(db, userId, conversationId);
  const position = messageId ? await positionOf(db, conversationId, messageId, "messageId") : 0;
  const advanced = await db.run(sql`
    UPDATE conversation_members SET read_position = greatest(read_position, ${position}), opened = true
    WHERE conversation_id = ${conversationId} AND user_id = ${userId} AND (read_position < ${position} OR NOT opened)`);
  if (!advanced) return;
  const stillUnread = await db.maybe(sql`SELECT WHERE ${chatAwaits(userId, sql`${conversationId}`, { unread: true })}`);
  if (!stillUnread) await forgetMail(db, { userId, subjectId: conversationId });
}
