import { bounds, type Conversation } from "@meetup/contract";
import dayjs from "dayjs";
import { region } from "@/services/region";

export function memberCountLabel({ memberCount }: Conversation): string {
  return memberCount === 1 ? "1 member" : `${memberCount} members`;
}

export function unreadLabel(count: number): string {
  return count >= bounds.unreadCounted ? `${bounds.unreadCounted - 1}+` : String(count);
}

export function previewOf({ type, lastMessage }: Conversation, ownId: string): string {
  if (!lastMessage) return "No messages yet";
  const text = lastMessage.text.replace(/\s+/g, " ");
  if (lastMessage.senderId === ownId) return `You: ${text}`;
  return type === "group" ? `${lastMessage.senderName}: ${text}` : text;
}

/** In the phone's own time, with the day unless it is today. */
export function sentAtLabel(createdAt: string): string {
  const sent = dayjs(createdAt);
  return sent.isSame(dayjs(), "day") ? region.clock(sent) : `${region.dayAndMonth(sent)}, ${region.clock(sent)}`;
}
