import * as z from "zod";
import { eventBrief } from "./events";
import { bounds } from "./limits";
import { inoffensive } from "./offensive";
import { person } from "./profile";
import type { RouteTable } from "./route";
import { allDifferent, byId, cursor, id, instant, listOf, typedLine, typedText } from "./values";

export const messageText = typedText("A message", { min: 1, max: bounds.messageText });

export const message = z.object({
  id,
  conversationId: id,
  /** The server's order within the conversation. */
  position: z.int(),
  /** Null once the sender's account is deleted. */
  senderId: id.nullable(),
  senderName: z.string(),
  text: z.string(),
  createdAt: instant,
  /** Only on the sender's own copies. */
  clientId: z.string().optional(),
});

export type Message = z.infer<typeof message>;

export const messagePage = listOf(message).extend({
  /** If it differs from an earlier page's, a block, deletion, new name or removal has changed the older messages. */
  version: z.string(),
});

export type MessagePage = z.infer<typeof messagePage>;

export const conversation = z.object({
  id,
  type: z.enum(["direct", "group"]),
  matchId: id.nullable(),
  eventId: id,
  event: eventBrief,
  /** The group's name, the other member's, or "Deleted user". */
  name: z.string(),
  /** The other member of a direct chat. Null in a group, and after their deletion. */
  person: person.nullable(),
  /** The viewer and the others whom they may see. */
  memberIds: z.array(id),
  /** Null once that account is deleted. */
  createdBy: id.nullable(),
  /** A group's creator, if the viewer may see them. */
  creatorName: z.string().nullable(),
  createdAt: instant,
  /** False for a group that the viewer was added to and has not looked at. */
  opened: z.boolean(),
  memberCount: z.int(),
  readOnly: z.boolean(),
  lastMessage: message.nullable(),
  /** Stops at `bounds.unreadCounted`. */
  unreadCount: z.int(),
});

export type Conversation = z.infer<typeof conversation>;

export const fullConversation = conversation.extend({
  /** The others whom the viewer may see. */
  members: z.array(person),
  /** Those who left the group, in that order, less any whom the viewer may not see. */
  departures: z.array(z.object({ id, displayName: z.string(), leftAt: instant })),
  /** Members of this group whom the viewer has blocked. Only the blocker is told. */
  blockedNames: z.array(z.string()),
});

export type FullConversation = z.infer<typeof fullConversation>;

const GROUP_SIZE = `Choose ${bounds.groupOthers.min} to ${bounds.groupOthers.max} people.`;

export const chatRoutes = {
  listConversations: {
    method: "GET",
    path: "/conversations",
    summary: "Open chats, latest activity first",
    query: z.object({ cursor }),
    reply: listOf(conversation),
  },
  readConversation: {
    method: "GET",
    path: "/conversations/:id",
    summary: "One chat with its members",
    params: byId,
    reply: fullConversation,
  },
  listGroupCandidates: {
    method: "GET",
    path: "/events/:id/group-candidates",
    summary: "The member's matches who are going to an event",
    params: byId,
    reply: listOf(person),
  },
  createGroup: {
    method: "POST",
    path: "/conversations",
    summary: "Start a group with matches who are going",
    body: z.object({
      eventId: id,
      name: inoffensive("The group's name", typedLine("The group's name", { min: 1, max: bounds.groupName })),
      memberIds: z
        .array(id, GROUP_SIZE)
        .min(bounds.groupOthers.min, GROUP_SIZE)
        .max(bounds.groupOthers.max, GROUP_SIZE)
        .refine(allDifferent, "Choose each person once."),
    }),
    reply: byId,
  },
  leaveGroup: { method: "DELETE", path: "/conversations/:id/members/me", summary: "Leave a group", params: byId },
  listMessages: {
    method: "GET",
    path: "/conversations/:id/messages",
    summary: "A page of messages, oldest first; the newest page unless `after` or `before` is given",
    params: byId,
    query: z.object({ after: id.optional(), before: id.optional(), cursor }),
    reply: messagePage,
  },
  markRead: {
    method: "PUT",
    path: "/conversations/:id/read",
    summary: "Record that the member opened a chat, and clear their own unread count up to a message",
    params: byId,
    body: z.object({ messageId: id.optional() }),
  },
} as const satisfies RouteTable;
