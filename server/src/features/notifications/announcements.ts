import type { EventStatus, Match, Message, ServerFrame } from "@meetup/contract";
import { sql, type Transaction } from "../../infrastructure/database";
import { forgetAwayMail, queueAwayMail } from "./outbox";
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

type ChangedEvent = {
  eventId: string;
  title: string;
  status: EventStatus;
  listed: boolean;
  userIds: string[];
  pushIds: string[];
};

function describeChange({ status, listed }: ChangedEvent): string {
  if (status === "cancelled") return "This event has been cancelled.";
  if (!listed) return "This event is no longer listed. Check with the organiser.";
  return "The details of this event have changed. Check the time and place.";
}

/** Tells everyone who marked these events. Call it after their rows are written, whose locks keep new marks out. */
export async function announceEventChanges(tx: Transaction, eventIds: readonly string[], now: Date): Promise<void> {
  if (eventIds.length === 0) return;
  const events = await tx.many<ChangedEvent>(sql`
    SELECT e.id AS "eventId", e.title, e.status, e.listed AND NOT e.withdrawn AS listed,
           json_agg(i.user_id) AS "userIds",
           coalesce(json_agg(i.user_id) FILTER (WHERE ${wantsPush(sql`i.user_id`, "eventReminder")}), '[]') AS "pushIds"
    FROM events e JOIN event_interests i ON i.event_id = e.id
    WHERE e.id = ANY (${eventIds})
    GROUP BY e.id`);
  for (const event of events) {
    const { eventId, title, userIds, pushIds } = event;
    tx.announce(userIds, { type: "event:changed", data: { eventId } });
    if (event.status === "past") continue;
    const body = describeChange(event);
    tx.announce(pushIds, { type: "push", data: { kind: "eventReminder", title, body, eventId } });
    const news = userIds.map((userId) => ({ userId, subjectId: eventId, kind: "eventReminder" as const }));
    // An earlier change that they were online for must not hide this one.
    await forgetAwayMail(tx, userIds, eventId);
    await queueAwayMail(tx, news, now);
  }
}
