import type { EventStatus } from "@meetup/contract";
import { sql, type Transaction } from "../../infrastructure/database";
import { queueMail } from "../../infrastructure/mailQueue";
import { eventMeantBy } from "../eventRules";
import { hasMarked, marksOn } from "../interests";
import { awayMail } from "./awayMail";
import { keepEventNews } from "./eventNews";
import { wantsPush } from "./prefs";

export const EVENT_CHANGE_MAIL = awayMail({
  name: "eventReminder",
  toggle: "eventReminder",
  subject: "One of your events has changed",
  text: "An event that you marked was moved, cancelled or withdrawn. Confirm the details with the organiser.",
  // The mark has moved with a merge, or back with its undoing, since the mail was queued.
  stillNews: (mail) => hasMarked(mail.userId, eventMeantBy(mail.subjectId)),
});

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

/**
 * Tells everyone who marked these events, by frame, push, kept news and away mail. Call it after the events' rows are
 * written. After a merge, call it before the marks move: only those who marked the given id are told.
 */
export async function announceEventChanges(tx: Transaction, eventIds: readonly string[], now: Date): Promise<void> {
  if (eventIds.length === 0) return;
  const events = await tx.many<ChangedEvent>(sql`
    SELECT e.id AS "eventId", e.title, e.status, e.listed AND NOT e.withdrawn AS listed,
           json_agg(DISTINCT i.user_id) AS "userIds",
           coalesce(json_agg(DISTINCT i.user_id) FILTER (WHERE ${wantsPush(sql`i.user_id`, "eventReminder")}), '[]') AS "pushIds"
    FROM unnest(${eventIds}::uuid[]) given (id), LATERAL ${marksOn(sql`given.id`)} i, events e
    WHERE e.id = ${eventMeantBy(sql`given.id`)}
    GROUP BY e.id`);
  for (const { eventId, userIds } of events) tx.announce(userIds, { type: "event:changed", data: { eventId } });

  const upcoming = events.filter(({ status }) => status !== "past");
  for (const event of upcoming) {
    const { eventId, title, pushIds } = event;
    tx.announce(pushIds, {
      type: "push",
      data: { kind: "eventReminder", title, body: describeChange(event), eventId },
    });
  }
  const addressees = upcoming.flatMap(({ eventId, userIds }) =>
    userIds.map((userId) => ({ userId, subjectId: eventId })),
  );
  await keepEventNews(tx, addressees, now);
  await queueMail(tx, EVENT_CHANGE_MAIL, addressees, now, { renew: true });
}
