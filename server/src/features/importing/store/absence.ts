import { sql, type Queries } from "../../../infrastructure/database";
import { DAY, shifted } from "../../../infrastructure/time";
import type { Change } from "./changes";
import { Draft } from "./draft";

const MISSES_TO_DROP = 3;
const ABSENCE_TO_DROP = DAY;

/** Counts one more complete fetch against each listing that is absent though its date is covered. */
export async function countMisses(
  tx: Queries,
  sourceId: string,
  coversUntil: Date | null,
  now: Date,
): Promise<Change[]> {
  if (!coversUntil) return [];
  const dropped = await tx.many<{ event_id: string }>(sql`
    WITH missed AS (
      UPDATE event_listings l
      SET misses = misses + 1, first_missed_at = coalesce(first_missed_at, ${now}),
          presence = CASE WHEN misses + 1 >= ${MISSES_TO_DROP} AND first_missed_at <= ${shifted(now, -ABSENCE_TO_DROP)}
                          THEN 'dropped' ELSE 'absent' END
      FROM events e
      WHERE l.source_id = ${sourceId} AND l.presence = 'absent'
        AND e.id = l.event_id AND e.starts_at >= ${now} AND e.starts_at < ${coversUntil}
      RETURNING event_id, presence)
    SELECT event_id FROM missed WHERE presence = 'dropped'`);
  return recompose(tx, dropped, sourceId, now);
}

// Long enough that a slip in the sources file, put right the same day, shows to no member.
const RETIRE_AFTER = DAY;

/** Drops the listings of sources that are no longer in the file and are a day overdue, and forgets their state. */
export async function retireSources(tx: Queries, keptIds: string[], now: Date): Promise<void> {
  const dropped = await tx.many<{ event_id: string }>(sql`
    WITH retired AS (
      UPDATE import_sources SET state = NULL
      WHERE id <> ALL (${keptIds}) AND due_at <= ${shifted(now, -RETIRE_AFTER)} AND state IS NOT NULL RETURNING id)
    UPDATE event_listings SET presence = 'dropped'
    WHERE source_id IN (SELECT id FROM retired) AND presence <> 'dropped' RETURNING event_id`);
  await recompose(tx, dropped, "", now);
}

async function recompose(tx: Queries, rows: { event_id: string }[], sourceId: string, now: Date): Promise<Change[]> {
  const draft = new Draft(tx, now);
  await draft.load(rows.map(({ event_id }) => event_id));
  for (const { event_id } of rows) draft.edit(event_id, (listings) => listings);
  return draft.save(sourceId);
}
