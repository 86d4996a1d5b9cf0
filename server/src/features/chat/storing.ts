import { randomUUID } from "node:crypto";
import type { Conversation, Message } from "@meetup/contract";
import { sql, type Queries, type Transaction } from "../../infrastructure/database";
import { queueMail, type MailAddressee } from "../../infrastructure/mailQueue";
import type { Refusal } from "../../infrastructure/refusal";
import { messagePush, wantsPush } from "../notifications";
import { maySee, notBlocked } from "../people";
import { accountHidden, chatClosed, isReadable, noSuchChat, otherMembers, membershipOf } from "./access";
import { messageJson } from "./history";
import { GROUP_MAIL, MESSAGE_MAIL } from "./mails";
import { lockConversations } from "./membership";

/** A message on its way in. `refuse` reaches only the socket that it came on. */
export type Submission = {
  senderId: string;
  conversationId: string;
  text: string;
  clientId?: string;
  refuse: (refusal: Refusal) => void;
};

/** What the database says of the chat that one submission is for. */
type ChatState = {
  type: Conversation["type"];
  groupName: string | null;
  lastPosition: number;
  readable: boolean;
  senderShown: boolean;
  senderName: string;
  recipients: { id: string; push: boolean }[] | null;
  /** The message that this `clientId` already stored. */
  earlier: Message | null;
};

type Refused = [Submission, Refusal][];

/** In the batch's order, with null where the sender was never a member. */
async function readChatStates(tx: Queries, batch: Submission[]): Promise<(ChatState | null)[]> {
  const sender = sql`membership.user_id`;
  const recipient = sql`other.user_id`;
  const kind = sql`CASE c.type WHEN 'group' THEN 'group' ELSE 'message' END`;
  const rows = await tx.many<{ state: ChatState | null }>(sql`
    SELECT (
      SELECT json_build_object(
        'type', c.type, 'groupName', c.name, 'lastPosition', c.last_position, 'readable', ${isReadable()},
        'senderShown', ${maySee(sender, sender)},
        'senderName', (SELECT display_name FROM profiles WHERE user_id = ${sender}),
        'recipients', (
          SELECT json_agg(json_build_object('id', ${recipient}, 'push', ${wantsPush(recipient, kind)}))
          FROM ${otherMembers(sender)} AND (c.type = 'direct' OR ${notBlocked(sender, recipient)})),
        'earlier', (
          SELECT ${messageJson()} FROM messages m
          WHERE m.sender_id = ${sender} AND m.conversation_id = c.id AND m.client_id = given.client_id))
      FROM ${membershipOf(sql`given.sender_id`, sql`given.conversation_id`)}) AS state
    FROM unnest(
      ${batch.map(({ senderId }) => senderId)}::uuid[],
      ${batch.map(({ conversationId }) => conversationId)}::uuid[],
      ${batch.map(({ clientId }) => clientId)}::text[]
    ) WITH ORDINALITY given (sender_id, conversation_id, client_id, index)
    ORDER BY index`);
  return rows.map(({ state }) => state);
}

function refusalOf({ readable, type, recipients, senderShown }: ChatState): Refusal | undefined {
  // A direct chat with no recipient is one whose other member deleted their account.
  if (!readable || (type === "direct" && !recipients)) return chatClosed();
  return senderShown ? undefined : accountHidden();
}

async function insertMessages(tx: Queries, messages: Message[], now: Date): Promise<void> {
  await tx.run(sql`
    WITH stored AS (
      INSERT INTO messages (id, conversation_id, position, sender_id, client_id, text, created_at)
      SELECT *, ${now}::timestamptz FROM json_to_recordset(${JSON.stringify(messages)})
        AS given (id uuid, "conversationId" uuid, position integer, "senderId" uuid, "clientId" text, text text)
      RETURNING conversation_id, position)
    UPDATE conversations c SET last_position = newest.position, last_activity_at = ${now}
    FROM (SELECT conversation_id, max(position) AS position FROM stored GROUP BY conversation_id) newest
    WHERE c.id = newest.conversation_id AND c.id = ANY (${messages.map(({ conversationId }) => conversationId)})`);
}

function announceMessage(tx: Transaction, own: Message, senderId: string, { recipients, groupName }: ChatState): void {
  const { clientId, ...shared } = own;
  const recipientIds = recipients?.map(({ id }) => id) ?? [];
  const pushIds = recipients?.flatMap(({ id, push }) => (push ? id : [])) ?? [];
  tx.announce([senderId], { type: "message:new", data: own });
  tx.announce(recipientIds, { type: "message:new", data: shared });
  if (pushIds.length > 0) tx.announce(pushIds, messagePush(shared, groupName));
}

/** Positions are handed out under each chat's lock, so they follow commit order and `?after=` can skip none. */
export async function storeBatch(tx: Transaction, batch: Submission[], now: Date): Promise<Refused> {
  await lockConversations(tx, sql`c.id = ANY (${batch.map(({ conversationId }) => conversationId)})`);
  const states = await readChatStates(tx, batch);
  const refusals: Refused = [];
  const accepted = new Map<string, Message>();
  const lastPositions = new Map<string, number>();
  const toMail: Record<Conversation["type"], MailAddressee[]> = { direct: [], group: [] };

  batch.forEach((submission, index) => {
    const { senderId, conversationId, text, clientId } = submission;
    const state = states[index];
    if (!state) return refusals.push([submission, noSuchChat()]);
    const id = randomUUID();
    const key = clientId ? senderId + conversationId + clientId : id;
    const stored = state.earlier ?? accepted.get(key);
    // Announced like any other message, or it could overtake those before it.
    if (stored) return tx.announce([senderId], { type: "message:new", data: stored });
    const refusal = refusalOf(state);
    if (refusal) return refusals.push([submission, refusal]);

    const { senderName, lastPosition, recipients, type } = state;
    const position = (lastPositions.get(conversationId) ?? lastPosition) + 1;
    const message = {
      id,
      conversationId,
      position,
      senderId,
      senderName,
      text,
      createdAt: now.toISOString(),
      clientId,
    };
    lastPositions.set(conversationId, position);
    accepted.set(key, message);
    announceMessage(tx, message, senderId, state);
    for (const recipient of recipients ?? []) toMail[type].push({ userId: recipient.id, subjectId: conversationId });
  });

  if (accepted.size > 0) await insertMessages(tx, [...accepted.values()], now);
  await queueMail(tx, MESSAGE_MAIL, toMail.direct, now);
  await queueMail(tx, GROUP_MAIL, toMail.group, now);
  return refusals;
}
