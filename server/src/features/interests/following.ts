import { sql, type Queries } from "../../infrastructure/database";
import type { Follower, Plan } from "../eventRules";
import { hasMarks } from "./queries";

/** For a member who marked both events, hiding and "going" win, and a plan that still holds. */
async function merge(tx: Queries, fromId: string, intoId: string): Promise<void> {
  const markedFrom = sql`user_id IN (SELECT user_id FROM event_interests WHERE event_id = ${fromId})`;
  const markedInto = sql`user_id IN (SELECT user_id FROM event_interests WHERE event_id = ${intoId})`;
  await tx.run(sql`
    INSERT INTO mark_origins (user_id, event_id, made_on, kind, hidden, created_at)
    SELECT user_id, event_id, event_id, kind, hidden, created_at FROM event_interests mark
    WHERE event_id IN (${fromId}, ${intoId}) AND ${markedFrom}
      AND NOT EXISTS (SELECT FROM mark_origins WHERE (user_id, event_id) = (mark.user_id, mark.event_id))`);
  await tx.run(sql`UPDATE mark_origins SET event_id = ${intoId} WHERE event_id = ${fromId} AND ${markedInto}`);
  await tx.run(sql`
    WITH doubled AS (
      DELETE FROM event_interests WHERE event_id = ${fromId} AND ${markedInto} RETURNING user_id, kind, hidden, known_plan)
    UPDATE event_interests kept
    SET hidden = kept.hidden OR doubled.hidden, kind = CASE WHEN doubled.kind = 'going' THEN 'going' ELSE kept.kind END,
        known_plan = CASE WHEN doubled.known_plan IS NOT NULL THEN kept.known_plan END
    FROM doubled WHERE kept.event_id = ${intoId} AND kept.user_id = doubled.user_id`);
  await tx.run(sql`UPDATE event_interests SET event_id = ${intoId} WHERE event_id = ${fromId}`);
}

/** A mark that was two is two again, each of its own kind unless the member has chosen since. Hiding never loosens. */
async function part(tx: Queries, fromId: string, toId: string, madeOnIds: string[]): Promise<void> {
  const goes = sql`made_on = ANY (${madeOnIds})`;
  // "going" sorts before "interested", so the least is the kind that a merge gives.
  await tx.run(sql`
    WITH origins AS (
      SELECT user_id, min(kind) AS merged_kind, min(kind) FILTER (WHERE ${goes}) AS going_kind,
             min(kind) FILTER (WHERE NOT ${goes}) AS staying_kind, bool_or(hidden) FILTER (WHERE ${goes}) AS was_hidden,
             min(created_at) FILTER (WHERE ${goes}) AS created_at
      FROM mark_origins WHERE event_id = ${fromId} GROUP BY user_id HAVING bool_or(${goes})),
    stayed AS (
      UPDATE event_interests mark SET kind = staying_kind FROM origins
      WHERE mark.event_id = ${fromId} AND mark.user_id = origins.user_id AND kind = merged_kind AND staying_kind IS NOT NULL)
    INSERT INTO event_interests (user_id, event_id, kind, hidden, created_at, known_plan)
    SELECT user_id, ${toId}, CASE WHEN kind = merged_kind THEN going_kind ELSE kind END, hidden OR was_hidden,
           origins.created_at, CASE WHEN staying_kind IS NULL THEN known_plan END
    FROM origins JOIN event_interests USING (user_id) WHERE event_id = ${fromId}`);
  await tx.run(sql`UPDATE mark_origins SET event_id = ${toId} WHERE event_id = ${fromId} AND ${goes}`);
  await tx.run(sql`
    DELETE FROM event_interests mark
    WHERE event_id = ${fromId} AND user_id IN (SELECT user_id FROM event_interests WHERE event_id = ${toId})
      AND NOT EXISTS (SELECT FROM mark_origins WHERE (user_id, event_id) = (mark.user_id, mark.event_id))`);
  await tx.run(sql`
    INSERT INTO removed_hidden_marks (user_id, event_id)
    SELECT user_id, ${toId} FROM removed_hidden_marks WHERE event_id = ${fromId} ON CONFLICT DO NOTHING`);
}

export const marksFollower: Follower = { merge, part, refersTo: hasMarks };

export async function markersOf(tx: Queries, eventIds: string[]): Promise<string[]> {
  const rows = await tx.many<{ id: string }>(
    sql`SELECT DISTINCT user_id AS id FROM event_interests WHERE event_id = ANY (${eventIds})`,
  );
  return rows.map(({ id }) => id);
}

/** Notes on each mark the plan as it was until now, unless its event has moved before since it was made. */
export async function rememberPlans(tx: Queries, plans: { eventId: string; plan: Plan }[]): Promise<void> {
  if (plans.length === 0) return;
  await tx.run(sql`
    UPDATE event_interests SET known_plan = given.plan
    FROM jsonb_to_recordset(${JSON.stringify(plans)}::text::jsonb) AS given ("eventId" uuid, plan jsonb)
    WHERE event_id = given."eventId" AND event_id = ANY (${plans.map(({ eventId }) => eventId)}) AND known_plan IS NULL`);
}

export async function forgetPlans(tx: Queries, eventId: string): Promise<void> {
  await tx.run(sql`UPDATE event_interests SET known_plan = NULL WHERE event_id = ${eventId}`);
}
