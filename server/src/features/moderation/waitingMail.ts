import { sql, type Queries } from "../../infrastructure/database";
import type { Services } from "../../infrastructure/services";
import { DAY, MINUTE, shifted } from "../../infrastructure/time";
import { isWaitingFor } from "./queue";

const QUIET_AFTER_MAIL_MS = 15 * MINUTE;

/** Tells each moderator of new reports, at most every 15 minutes, and of old ones once a day. */
export function mailModerators(services: Services): Promise<void> {
  // Two servers' runs may overlap, and only one may send.
  return services.db.transaction(async (tx) => {
    const turn = await tx.maybe(sql`SELECT WHERE pg_try_advisory_xact_lock(hashtext('moderator mail'))`);
    if (turn) await mailThoseDue(tx, services);
  });
}

async function mailThoseDue(db: Queries, { clock, sendMail, settings }: Services): Promise<void> {
  const now = clock();
  const due = await db.many<{ id: string; email: string; waiting: number }>(sql`
    SELECT u.id, u.email, count(*) AS waiting
    FROM users u LEFT JOIN moderator_mails mail ON mail.user_id = u.id JOIN reports r ON ${isWaitingFor(sql`u.id`)}
    WHERE u.role = 'moderator' AND u.status = 'active'
    GROUP BY u.id, mail.sent_at
    HAVING mail.sent_at IS NULL OR mail.sent_at <= ${shifted(now, -DAY)}
      OR (mail.sent_at <= ${shifted(now, -QUIET_AFTER_MAIL_MS)} AND max(r.created_at) > mail.sent_at)`);

  for (const { id, email, waiting } of due) {
    const subject = waiting === 1 ? "1 report is waiting" : `${waiting} reports are waiting`;
    try {
      await sendMail({
        to: email,
        subject,
        text: `${subject}. Open Settings, then Moderation queue:\n\n${settings.publicUrl}/app/\n`,
      });
    } catch {
      // The mailer has logged it, and the next run tries again. One bad address must not hold up the others.
      continue;
    }
    await db.run(sql`
      INSERT INTO moderator_mails (user_id, sent_at) VALUES (${id}, ${now})
      ON CONFLICT (user_id) DO UPDATE SET sent_at = excluded.sent_at`);
  }
}
