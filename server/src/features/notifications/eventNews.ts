import type { EventNews } from "@meetup/contract";
import { sql, type Queries } from "../../infrastructure/database";
import { forgetMail } from "../../infrastructure/mailQueue";
import type { Services } from "../../infrastructure/services";
import { eventBriefJson, eventMeantBy } from "../eventRules";
import { hasMarked } from "../interests";

/** `subjectId` is the event. A member has one piece of news for each: the latest. */
export async function keepEventNews(
  tx: Queries,
  addressees: { userId: string; subjectId: string }[],
  now: Date,
): Promise<void> {
  if (addressees.length === 0) return;
  await tx.run(sql`
    INSERT INTO event_news (user_id, event_id, created_at)
    SELECT u.id, "subjectId", ${now}
    FROM json_to_recordset(${JSON.stringify(addressees)}) AS news ("userId" uuid, "subjectId" uuid)
    JOIN users u ON u.id = news."userId"
    ON CONFLICT (user_id, event_id) DO UPDATE SET id = excluded.id, created_at = excluded.created_at`);
}

/** Each says how its event stands now, and ends with the member's mark. Of events that merged, the latest counts. */
export function listEventNews(db: Queries, userId: string): Promise<EventNews[]> {
  return db.many<EventNews>(sql`
    SELECT DISTINCT ON (e.starts_at, e.id) news.id, ${eventBriefJson(sql`e.id`)} AS event, news.created_at AS "createdAt",
      CASE WHEN e.status = 'cancelled' THEN 'cancelled' WHEN e.withdrawn OR NOT e.listed THEN 'unlisted'
        ELSE 'changed' END AS change
    FROM event_news news JOIN events e ON e.id = ${eventMeantBy(sql`news.event_id`)}
    WHERE news.user_id = ${userId} AND ${hasMarked(userId, sql`e.id`)}
    ORDER BY e.starts_at, e.id, news.created_at DESC, news.id`);
}

/** What a member has been shown needs no mail. */
export async function dismissEventNews({ db }: Services, userId: string, newsId: string): Promise<void> {
  await db.transaction(async (tx) => {
    const shown = await tx.many<{ subjectId: string }>(sql`
      DELETE FROM event_news news USING event_news seen
      WHERE seen.user_id = ${userId} AND seen.id = ${newsId} AND news.user_id = ${userId}
        AND news.created_at <= seen.created_at AND ${eventMeantBy(sql`news.event_id`)} = ${eventMeantBy(sql`seen.event_id`)}
      RETURNING news.event_id AS "subjectId"`);
    for (const one of shown) await forgetMail(tx, { userId, ...one });
  });
}
