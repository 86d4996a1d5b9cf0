import type { PushKind } from "@meetup/contract";
import { sql, type Sql } from "../../infrastructure/database";
import type { Mail } from "../../infrastructure/mail";
import type { Services } from "../../infrastructure/services";
import { MINUTE, shifted } from "../../infrastructure/time";
import { eventMeantBy } from "../eventRules";
import { chatAwaits } from "../chat";
import type { News } from "./outbox";
import { wantsMail } from "./prefs";
import { unsubscribeUrl } from "./unsubscribe";

// Several heartbeats long, so that a tunnel or a server's restart makes nobody away.
const AWAY_AFTER_MS = 2 * MINUTE;
// The pause between tries doubles from a minute to an hour, so this is three days.
const MAX_TRIES = 78;
const MAILS_AT_ONCE = 10;

// No names, titles or message text: an inbox is often seen by others.
const WORDING: Record<PushKind, { subject: string; text: string }> = {
  match: { subject: "You have a new match", text: "Someone you liked likes you too." },
  message: { subject: "You have an unread message", text: "One of your matches wrote to you." },
  group: { subject: "You have unread group messages", text: "There is something new in one of your groups." },
  eventReminder: {
    subject: "One of your events has changed",
    text: "An event that you marked was moved, cancelled or withdrawn. Confirm the details with the organiser.",
  },
};

type DueMail = News & { email: string; wanted: boolean; createdAt: string };

function compose(services: Services, { userId, kind, email }: DueMail): Mail {
  const { subject, text } = WORDING[kind];
  const unsubscribe = unsubscribeUrl(services, userId, kind);
  return {
    to: email,
    subject,
    text: `${text}\n\nOpen Event Meetup: ${services.settings.publicUrl}/app/\n\nUnsubscribe: ${unsubscribe}\n`,
    headers: { "List-Unsubscribe": `<${unsubscribe}>`, "List-Unsubscribe-Post": "List-Unsubscribe=One-Click" },
  };
}

/** Whether `news` still calls for a mail. A match or a changed event does not, once its member has been back. */
function stillWanted(): Sql {
  const member = sql`news.user_id`;
  const subject = sql`news.subject_id`;
  const unseen = sql`NOT EXISTS (SELECT FROM presence WHERE user_id = ${member} AND seen_at > news.created_at)`;
  return sql`(u.status = 'active' AND ${wantsMail(member, sql`news.kind`)} AND news.tries <= ${MAX_TRIES}
    AND CASE news.kind
      WHEN 'match' THEN ${unseen} AND ${chatAwaits(member, subject, { unread: false })}
      WHEN 'eventReminder' THEN ${unseen} AND EXISTS (
        SELECT FROM event_interests WHERE user_id = ${member} AND event_id = ${eventMeantBy(subject)})
      ELSE ${chatAwaits(member, subject, { unread: true })} END)`;
}

/** Sets each row's next try before sending, so that a failure or a dead server only delays its mail. */
function claimDue({ db, clock }: Services): Promise<DueMail[]> {
  const now = clock();
  return db.many<DueMail>(sql`
    WITH due AS MATERIALIZED (
      SELECT user_id, subject_id, kind FROM away_mails waiting
      WHERE due_at <= ${now} AND NOT EXISTS (
        SELECT FROM presence WHERE user_id = waiting.user_id AND seen_at > ${shifted(now, -AWAY_AFTER_MS)})
      ORDER BY due_at LIMIT ${MAILS_AT_ONCE} FOR UPDATE SKIP LOCKED)
    UPDATE away_mails news
    SET tries = tries + 1, due_at = ${now}::timestamptz + least(2 ^ least(tries, 6), 60) * interval '1 minute'
    FROM due JOIN users u ON u.id = due.user_id
    WHERE (news.user_id, news.subject_id, news.kind) = (due.user_id, due.subject_id, due.kind)
    RETURNING news.user_id AS "userId", news.subject_id AS "subjectId", news.kind, news.created_at AS "createdAt",
              u.email, ${stillWanted()} AS wanted`);
}

async function settle(services: Services, due: DueMail): Promise<void> {
  const { userId, subjectId, kind, createdAt, wanted } = due;
  if (wanted) await services.sendMail(compose(services, due));
  const row = sql`user_id = ${userId} AND subject_id = ${subjectId} AND kind = ${kind} AND created_at = ${createdAt}`;
  const holdsBackMore = wanted && (kind === "message" || kind === "group");
  await services.db.run(
    holdsBackMore ? sql`UPDATE away_mails SET due_at = NULL WHERE ${row}` : sql`DELETE FROM away_mails WHERE ${row}`,
  );
}

export async function sendAwayMail(services: Services): Promise<void> {
  for (;;) {
    const outcomes = await Promise.allSettled((await claimDue(services)).map((due) => settle(services, due)));
    // Nothing is due, or the mail server is down.
    if (outcomes.every(({ status }) => status === "rejected")) return;
  }
}
