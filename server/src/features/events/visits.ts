import { sql, type Queries, type Sql } from "../../infrastructure/database";
import { eventMeantBy } from "../eventRules";
import { marksOf } from "../interests";
import type { Who } from "../members";

/** Notes that a member opened the deck of an event that they have marked. */
export async function recordVisit(db: Queries, userId: string, eventId: string, now: Date): Promise<void> {
  await db.run(sql`
    INSERT INTO deck_visits (user_id, event_id, visited_at)
    SELECT user_id, event_id, ${now} FROM ${marksOf(userId)} mark WHERE event_id = ${eventMeantBy(eventId)}
    ON CONFLICT (user_id, event_id) DO UPDATE SET visited_at = excluded.visited_at`);
}

/** When the member last opened this deck, or the beginning of time. */
export function lastVisit(member: Who, eventId: Sql): Sql {
  return sql`coalesce(
    (SELECT visit.visited_at FROM deck_visits visit WHERE visit.user_id = ${member} AND visit.event_id = ${eventId}),
    '-infinity')`;
}
