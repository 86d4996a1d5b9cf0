import { isOffensive, type Match, type Message, type ServerFrame } from "@meetup/contract";
import { sql, type Transaction } from "../../infrastructure/database";
import { wantsPush } from "./prefs";

const PREVIEW_CHARACTERS = 120;

export function messagePush({ conversationId, senderName, text }: Message, groupName: string | null): ServerFrame {
  const characters = [...(isOffensive(text) ? "New message" : text)];
  const preview =
    characters.slice(0, PREVIEW_CHARACTERS).join("") + (characters.length > PREVIEW_CHARACTERS ? "…" : "");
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

export async function notifyAddedToGroup(
  tx: Transaction,
  { id, name, createdBy }: { id: string; name: string; createdBy: string },
  addedIds: string[],
): Promise<void> {
  const { creator, pushIds } = await tx.one<{ creator: string; pushIds: string[] }>(sql`
    SELECT display_name AS creator,
      ARRAY(SELECT added.id FROM unnest(${addedIds}::uuid[]) added (id) WHERE ${wantsPush(sql`added.id`, "group")}) AS "pushIds"
    FROM profiles WHERE user_id = ${createdBy}`);
  const body = `${creator} added you to this group.`;
  tx.announce(pushIds, { type: "push", data: { kind: "group", title: name, body, conversationId: id } });
}
