import { sql, type Sql } from "../../infrastructure/database";
import { queueMail, type MailAddressee } from "../../infrastructure/mailQueue";
import type { Services } from "../../infrastructure/services";
import { DAY, shifted } from "../../infrastructure/time";
import { isOpen } from "../eventRules";
import { marksOf, marksOn } from "../interests";
import { awayMail, seenSince } from "../notifications";
import type { Who } from "../people";
import { newPeople } from "./peopleToMeet";

/** Someone joined the member's deck on `events e` after `since` and their `mark`, and they have been away since. */
function missedSomeone(member: Who, since: Date, now: Date): Sql {
  return sql`EXISTS (
    SELECT FROM ${newPeople(member, now)} fresh
    WHERE fresh.created_at > ${since} AND NOT ${seenSince(member, sql`fresh.created_at`)})`;
}

export const NEW_PEOPLE_MAIL = awayMail({
  name: "newPeople",
  toggle: "eventReminder",
  subject: "New people are going to your events",
  text: "Someone new has marked an event that you marked. Open Your events to see who is going.",
  quietMs: DAY,
  stillNews: ({ userId, queuedAt }, now) => sql`EXISTS (
    SELECT FROM ${marksOf(userId)} mark JOIN events e ON e.id = mark.event_id
    WHERE ${missedSomeone(userId, shifted(new Date(queuedAt), -DAY), now)})`,
});

/** It looks back as far as a mail's quiet lasts, so nobody is told twice of the same people. */
export async function queueNewPeopleMail({ db, clock }: Services): Promise<void> {
  const now = clock();
  const since = shifted(now, -DAY);
  const grown = await db.many<{ id: string }>(sql`
    SELECT e.id FROM events e
    WHERE ${isOpen(sql`e`, now)} AND EXISTS (SELECT FROM ${marksOn(sql`e.id`)} mark WHERE mark.created_at > ${since})`);
  for (const { id } of grown) {
    const members = await db.many<MailAddressee>(sql`
      SELECT mark.user_id AS "userId" FROM events e, ${marksOn(id)} mark
      WHERE e.id = ${id} AND ${missedSomeone(sql`mark.user_id`, since, now)}`);
    await queueMail(db, NEW_PEOPLE_MAIL, members, now);
  }
}
