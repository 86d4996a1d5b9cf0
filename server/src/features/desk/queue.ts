import { bounds, type DeskBrief, type DeskTask, type FlagReason, type Paged } from "@meetup/contract";
import type { Allowance } from "../../infrastructure/allowances";
import { sql, type Sql } from "../../infrastructure/database";
import { pageByOffset } from "../../infrastructure/paging";
import type { Services } from "../../infrastructure/services";
import { isoInstant } from "../../infrastructure/sqlJson";
import { DAY } from "../../infrastructure/time";
import { wereParted } from "../catalogue";
import { eventMeantBy, noSuchEvent, pastCutoff } from "../eventRules";
import { hasMarks } from "../interests";
import { spendByIdentity } from "../members";
import { logAction } from "../moderation";
import { briefColumns } from "./reading";

const TASKS_A_PAGE = 20;
const FLAGS_SHOWN = 10;

const FLAGS: Allowance = {
  name: "flags",
  limit: bounds.flagsPerDay,
  windowMs: DAY,
  message: `You can flag at most ${bounds.flagsPerDay} events a day. Thank you for those.`,
};

/** The same flag again only replaces its note. */
export function flagEvent(
  { db, clock }: Services,
  userId: string,
  givenId: string,
  { reason, note = "" }: { reason: FlagReason; note?: string },
): Promise<void> {
  const now = clock();
  return db.transaction(async (tx) => {
    await spendByIdentity(tx, FLAGS, userId, now);
    const stored = await tx.run(sql`
      WITH task AS (
        INSERT INTO desk_tasks (kind, event_id, starts_at, marked)
        SELECT 'flag', id, starts_at, ${hasMarks(sql`e.id`)} FROM events e
        WHERE id = ${eventMeantBy(givenId)} AND NOT withdrawn
        ON CONFLICT (event_id, kind, coalesce(other_id, event_id)) DO UPDATE SET marked = excluded.marked
        RETURNING id)
      INSERT INTO event_flags SELECT id, ${userId}, ${reason}, ${note}, ${now} FROM task
      ON CONFLICT (task_id, user_id, reason) DO UPDATE SET note = excluded.note, created_at = excluded.created_at`);
    if (stored === 0) throw noSuchEvent();
  });
}

/** A relation of a member's open flags: `event_id`, `reason`, `note` and `created_at`. */
export function flagsBy(userId: string): Sql {
  return sql`(SELECT event_id, reason, note, created_at FROM event_flags JOIN desk_tasks ON id = task_id WHERE user_id = ${userId})`;
}

/** Of `desk_tasks t`. What staff or a source have just mended leaves the queue at once, and the table with the next review. */
function isStillOpen(now: Date): Sql {
  return sql`CASE t.kind
    WHEN 'flag' THEN EXISTS (SELECT FROM event_flags WHERE task_id = t.id OFFSET 0) AND EXISTS (
      SELECT FROM events WHERE id = ${eventMeantBy(sql`t.event_id`)} AND NOT withdrawn AND starts_at > ${pastCutoff(now)} OFFSET 0)
    ELSE t.starts_at > ${now}
      AND EXISTS (SELECT FROM events WHERE id = t.event_id AND on_list AND starts_at = t.starts_at OFFSET 0)
      AND (t.other_id IS NULL OR (
        EXISTS (SELECT FROM events WHERE id = t.other_id AND on_list OFFSET 0)
        AND NOT ${wereParted(sql`t.event_id`, sql`t.other_id`)})) END`;
}

type TaskRow = Pick<DeskTask, "id" | "kind" | "flags"> & { eventId: string; otherId: string | null };

export async function listTasks({ db, clock }: Services, cursor?: string): Promise<Paged<DeskTask>> {
  const open = sql`
    SELECT id, kind, ${eventMeantBy(sql`t.event_id`)} AS "eventId", other_id AS "otherId", (
      SELECT coalesce(json_agg(latest), '[]') FROM (
        SELECT reason, note, ${isoInstant(sql`created_at`)} AS "createdAt" FROM event_flags
        WHERE task_id = t.id ORDER BY created_at DESC LIMIT ${FLAGS_SHOWN}) latest) AS flags
    FROM desk_tasks t WHERE ${isStillOpen(clock())}
    ORDER BY NOT marked, kind <> 'flag', starts_at, id`;
  const { items, nextCursor } = await pageByOffset<TaskRow>(db, open, TASKS_A_PAGE, cursor);
  const events = await db.many<DeskBrief>(sql`
    SELECT ${briefColumns(sql`e`)} FROM events e WHERE id = ANY (${items.flatMap(({ eventId, otherId }) => [eventId, otherId])})`);
  const briefOf = (id: string | null): DeskBrief | null => events.find((event) => event.id === id) ?? null;
  const tasks = items.flatMap((task) => {
    const event = briefOf(task.eventId);
    return event ? { ...task, event, other: briefOf(task.otherId) } : [];
  });
  return { items: tasks, nextCursor };
}

/** Closing one that is gone changes nothing. */
export function closeTask({ db, clock }: Services, moderatorId: string, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    const task = await tx.maybe<{ kind: string; subject: string; topic: string | null }>(
      sql`DELETE FROM desk_tasks WHERE id = ${id} RETURNING kind, event_id AS subject, topic`,
    );
    if (!task) return;
    if (task.topic) {
      await tx.run(sql`
        WITH others AS (DELETE FROM desk_tasks WHERE topic = ${task.topic})
        INSERT INTO dismissed_topics VALUES (${task.topic}, ${clock()}) ON CONFLICT DO NOTHING`);
    }
    await logAction(tx, { moderatorId, action: `close_${task.kind}`, targetId: null, subject: task.subject }, clock());
  });
}
