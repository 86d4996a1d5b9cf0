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
