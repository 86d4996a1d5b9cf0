import { bounds, isOffensive, type Conversation, type Message, type Person } from "@meetup/contract";
import dayjs from "dayjs";
import { region } from "@/services/region";

export const FOLDED_TEXT = "This message may be offensive";

/** Another's message that the word filter catches shows only on a tap. */
export function isFolded({ senderId, text }: Message, ownId: string): boolean {
  return senderId !== ownId && isOffensive(text);
}

export function nameAndAge({ displayName, age }: Person): string {
  return `${displayName}, ${age}`;
}

export function memberCountLabel({ memberCount }: Conversation): string {
  return memberCount === 1 ? "1 member" : `${memberCount} members`;
}

/** A group that the member has not opened yet counts as one piece of news. */
export function unreadIn({ unreadCount, opened }: Conversation): number {
  return unreadCount || Number(!opened);
}

export function unreadLabel(count: number): string {
  return count >= bounds.unreadCounted ? `${bounds.unreadCounted - 1}+` : String(count);
}

export function groupOpening({ createdBy, creatorName }: Conversation, ownId: string): string {
  if (createdBy === ownId) return "You started this group";
  return creatorName ? `${creatorName} added you to this group` : "You were added to this group";
}

export function previewOf(chat: Conversation, ownId: string): string {
  const { type, lastMessage } = chat;
  if (!lastMessage) return type === "group" ? groupOpening(chat, ownId) : "No messages yet";
  const text = isFolded(lastMessage, ownId) ? FOLDED_TEXT : lastMessage.text.replace(/\s+/g, " ");
  if (lastMessage.senderId === ownId) return `You: ${text}`;
  return type === "group" ? `${lastMessage.senderName}: ${text}` : text;
}

/** In the phone's own time, with the day unless it is today. */
export function sentAtLabel(createdAt: string): string {
  const sent = dayjs(createdAt);
  return sent.isSame(dayjs(), "day") ? region.clock(sent) : `${region.dayAndMonth(sent)}, ${region.clock(sent)}`;
}

/** For a chat's row: the time today, and otherwise the day. */
export function activeAtLabel({ lastMessage, createdAt }: Conversation): string {
  const at = dayjs(lastMessage?.createdAt ?? createdAt);
  if (at.isSame(dayjs(), "day")) return region.clock(at);
  return at.isSame(dayjs().subtract(1, "day"), "day") ? "Yesterday" : region.dayAndMonth(at);
}
