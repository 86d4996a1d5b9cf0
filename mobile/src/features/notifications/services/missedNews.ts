import type { Account, Conversation, Match } from "@meetup/contract";
import type { LocalNotification } from "@/services/device/notificationTypes";
import type { Heard } from "./heard";

function counted(count: number, one: string, many: string): string[] {
  return count === 0 ? [] : [count === 1 ? one : `${count} ${many}`];
}

/** One notification for all the matches and messages that are unseen, not yet told, and wanted under their toggles. */
export function missedNews(
  { id: ownId, notifications: wanted }: Account,
  { chats, unseenMatches, heard }: { chats: Conversation[]; unseenMatches: Match[]; heard: Heard },
): LocalNotification | undefined {
  const matches = unseenMatches.filter(({ conversationId }) => wanted.match && heard[conversationId] === undefined);
  const unread = chats.filter(
    ({ id, type, unreadCount, lastMessage }) =>
      wanted[type === "group" ? "group" : "message"] &&
      unreadCount > 0 &&
      lastMessage &&
      lastMessage.senderId !== ownId &&
      lastMessage.position > (heard[id] ?? 0),
  );

  const names = new Map([
    ...matches.map(({ conversationId, person }) => [conversationId, person.displayName] as const),
    ...unread.map(({ id, name }) => [id, name] as const),
  ]);
  const [conversationId] = names.keys();
  if (!conversationId) return undefined;
  const news = [
    ...counted(matches.length, "a new match", "new matches"),
    ...counted(unread.length, "new messages", "chats with new messages"),
  ];
  return {
    title: [...names.values()].join(", "),
    body: `You have ${news.join(" and ")}.`,
    target: names.size === 1 ? { conversationId } : { inbox: true },
  };
}
