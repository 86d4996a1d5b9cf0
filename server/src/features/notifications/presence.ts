import { sql, type Queries, type Sql } from "../../infrastructure/database";

export async function recordPresence(db: Queries, userIds: string[], now: Date): Promise<void> {
  // In order of id, so that two servers with the same members cannot deadlock. A member who is being deleted is skipped.
  await db.run(sql`
    INSERT INTO presence (user_id, seen_at)
    SELECT id, ${now} FROM users WHERE id = ANY (${userIds}) ORDER BY id FOR KEY SHARE SKIP LOCKED
    ON CONFLICT (user_id) DO UPDATE SET seen_at = excluded.seen_at`);
}

/** Whether the member has had the app open since then. */
export function seenSince(member: string | Sql, time: Date | string | Sql): Sql {
  return sql`EXISTS (SELECT FROM presence WHERE user_id = ${member} AND seen_at > ${time})`;
}
