import type { PushKind } from "@meetup/contract";
import { sql, type Queries } from "../../infrastructure/database";

/** `subjectId` is the conversation, or for `eventReminder` the event. */
export type News = { userId: string; subjectId: string; kind: PushKind };

/** Whether it becomes a mail is decided when it is swept, by the member's presence and toggles at that time. */
export async function queueAwayMail(tx: Queries, news: News[], now: Date): Promise<void> {
  if (news.length === 0) return;
  await tx.run(sql`
    INSERT INTO away_mails (user_id, subject_id, kind, created_at, due_at)
    SELECT u.id, "subjectId", kind, ${now}, ${now}
    FROM json_to_recordset(${JSON.stringify(news)}) AS news ("userId" uuid, "subjectId" uuid, kind text)
    JOIN users u ON u.id = news."userId"
    ON CONFLICT DO NOTHING`);
}

export async function forgetAwayMail(tx: Queries, userIds: string[], subjectId: string): Promise<void> {
  await tx.run(sql`DELETE FROM away_mails WHERE user_id = ANY (${userIds}) AND subject_id = ${subjectId}`);
}

export async function recordPresence(db: Queries, userIds: string[], now: Date): Promise<void> {
  // In order of id, so that two servers with the same members cannot deadlock.
  await db.run(sql`
    INSERT INTO presence (user_id, seen_at) SELECT id, ${now} FROM users WHERE id = ANY (${userIds}) ORDER BY id
    ON CONFLICT (user_id) DO UPDATE SET seen_at = excluded.seen_at`);
}
