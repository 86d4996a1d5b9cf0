import { sql, type Sql } from "../../infrastructure/database";
import type { QueuedMail } from "../../infrastructure/mailQueue";
import { awayMail, awaySinceQueued } from "../notifications";
import { chatAwaits } from "./access";

// The subject of each is the conversation.

function hasUnread({ userId, subjectId }: QueuedMail): Sql {
  return chatAwaits(userId, sql`${subjectId}`, { unread: true });
}

export const MATCH_MAIL = awayMail({
  name: "match",
  toggle: "match",
  subject: "You have a new match",
  text: "Someone you liked likes you too.",
  stillNews: (mail) =>
    sql`${awaySinceQueued(mail)} AND ${chatAwaits(mail.userId, sql`${mail.subjectId}`, { unread: false })}`,
});

/** One a chat, until it is read. */
export const MESSAGE_MAIL = awayMail({
  name: "message",
  toggle: "message",
  subject: "You have an unread message",
  text: "One of your matches wrote to you.",
  stillNews: hasUnread,
  quietMs: Infinity,
});

export const GROUP_MAIL = awayMail({
  name: "group",
  toggle: "group",
  subject: "You have unread group messages",
  text: "There is something new in one of your groups.",
  stillNews: hasUnread,
  quietMs: Infinity,
});
