import { sql, type Queries } from "../../infrastructure/database";

type Entry = {
  moderatorId: string;
  action: string;
  targetId: string | null;
  reportId?: string | null;
  subject?: string;
  detail?: string;
};

export async function logAction(tx: Queries, entry: Entry, now: Date): Promise<void> {
  await tx.run(sql`
    INSERT INTO moderation_log (moderator_id, action, target_id, report_id, subject, detail, created_at)
    VALUES (${entry.moderatorId}, ${entry.action}, ${entry.targetId}, ${entry.reportId}, ${entry.subject}, ${entry.detail}, ${now})`);
}
