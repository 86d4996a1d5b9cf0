import type { Match, Message, ServerFrame } from "@meetup/contract";
import { sql, type Transaction } from "../../infrastructure/database";
import { wantsPush } from "./prefs";

const PREVIEW_CHARACTERS = 120;

export function messagePush({ conversationId, senderName, text }: Message, groupName: string | null): ServerFrame {
  const characters = [...text];
  const preview =
    characters.length > PREVIEW_CHARACTERS ? `${characters.slice(0, PREVIEW_CHARACTERS).join("")}…` : text;
  return {
    type: "push",
    data: groupName
      ? { kind: "group", title: groupName, body: `${senderName}: ${preview}`, conversationId }
      : { kind: "message", title: senderName, body: preview, conversationId },
  };
}

/**
 * The push for the member who liked first, given the match as they see it; the other is looking at it already.
 * `match:new` is the caller's to announce, and the away mail was queued with the chat.
 */
export async function notifyMatch(tx: Transaction, userId: string, match: Match): Promise<void> {
  if (!(await tx.maybe(sql`SELECT 1 WHERE ${wantsPush(userId, "match")}`))) return;
  const body = `You and ${match.person.displayName} both want to meet at ${match.event.title}.`;
  tx.announce([userId], {
    type: "push",
    data: { kind: "match", title: "New match", body, conversationId: match.conversationId },
  });
}
