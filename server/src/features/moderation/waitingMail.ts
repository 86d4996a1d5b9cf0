import { sql } from "../../infrastructure/database";
import { queueMail, type MailKind } from "../../infrastructure/mailQueue";
import type { Services } from "../../infrastructure/services";
import { DAY, MINUTE, shifted } from "../../infrastructure/time";
import { isWaitingFor } from "./queue";

const QUIET_AFTER_MAIL_MS = 15 * MINUTE;

export const WAITING_REPORTS_MAIL: MailKind = {
  name: "waitingReports",
  async compose({ db, settings }, { userId }) {
    const { waiting } = await db.one<{ waiting: number }>(sql`
      SELECT count(*) AS waiting FROM users u JOIN reports r ON ${isWaitingFor(sql`u.id`)}
      WHERE u.id = ${userId} AND u.role = 'moderator'`);
    if (waiting === 0) return undefined;
    const subject = waiting === 1 ? "1 report is waiting" : `${waiting} reports are waiting`;
    return { subject, text: `${subject}. Open Settings, then Moderation queue:\n\n${settings.publicUrl}/app/\n` };
  },
};

/** Tells each moderator of new reports, at most every 15 minutes, and of old ones once a day. */
export function mailModerators({ db, clock }: Services): Promise<void> {
  const now = clock();
  const quietEnded = shifted(now, -QUIET_AFTER_MAIL_MS);
  return db.transaction(async (tx) => {
    // Of two servers that run this at once, the second finds the row just written and skips it.
    const due = await tx.many<{ userId: string }>(sql`
      INSERT INTO moderator_mails (user_id, sent_at)
      SELECT u.id, ${now}
      FROM users u LEFT JOIN moderator_mails mail ON mail.user_id = u.id JOIN reports r ON ${isWaitingFor(sql`u.id`)}
      WHERE u.role = 'moderator' AND u.status = 'active'
      GROUP BY u.id, mail.sent_at
      HAVING mail.sent_at IS NULL OR mail.sent_at <= ${shifted(now, -DAY)} OR max(r.created_at) > mail.sent_at
      ON CONFLICT (user_id) DO UPDATE SET sent_at = excluded.sent_at WHERE moderator_mails.sent_at <= ${quietEnded}
      RETURNING user_id AS "userId"`);
    await queueMail(tx, WAITING_REPORTS_MAIL, due, now);
  });
}
