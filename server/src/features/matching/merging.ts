import { sql, type Queries } from "../../infrastructure/database";

/**
 * Moves marks, swipes, matches and chats when two events turn out to be one. For a member who marked both, hiding
 * and "going" win. Marks and swipes that are under way on the first event finish before it starts.
 */
export async function moveToEvent(tx: Queries, fromEventId: string, intoEventId: string): Promise<void> {
  await tx.run(sql`SELECT FROM events WHERE id IN (${fromEventId}, ${intoEventId}) ORDER BY id FOR UPDATE`);
  await tx.run(sql`
    WITH doubled AS (
      DELETE FROM event_interests moved
      WHERE event_id = ${fromEventId}
        AND EXISTS (SELECT FROM event_interests WHERE event_id = ${intoEventId} AND user_id = moved.user_id)
      RETURNING user_id, kind, hidden)
    UPDATE event_interests kept
    SET hidden = kept.hidden OR doubled.hidden, kind = CASE WHEN doubled.kind = 'going' THEN 'going' ELSE kept.kind END
    FROM doubled WHERE kept.event_id = ${intoEventId} AND kept.user_id = doubled.user_id`);
  for (const table of [sql`event_interests`, sql`swipes`, sql`matches`, sql`conversations`]) {
    await tx.run(sql`UPDATE ${table} SET event_id = ${intoEventId} WHERE event_id = ${fromEventId}`);
  }
}
