import { sql, type Queries, type Sql } from "../../../infrastructure/database";
import { DAY, shifted } from "../../../infrastructure/time";
import { eventMeantBy } from "../../eventRules";
import { hasMarks } from "../../interests";
import type { Change } from "../deriving/changes";
import type { Draft } from "../storing/draft";
import type { Editor } from "../storing/editor";

const MISSES_TO_DROP = 3;
const ABSENCE_TO_DROP = DAY;

/** The start that a row of `listings` gives. */
export const SAID_START = sql`to_timestamp((said ->> 'startsAt')::float8 / 1000)`;

function ofSource(sourceId: string): Sql {
  return sql`source_id = ${sourceId} AND provider_ids <> '{}'`;
}

/** Counts one more complete fetch against each listing that is absent though its date is covered. */
export async function countMisses(editor: Editor, sourceId: string, coversUntil: Date | null): Promise<Change[]> {
  const now = editor.clock();
  const isMissed = sql`
    ${ofSource(sourceId)} AND presence = 'absent' AND ${SAID_START} >= ${now} AND ${SAID_START} < ${coversUntil}`;
  if (!coversUntil || !(await editor.db.maybe(sql`SELECT FROM listings WHERE ${isMissed} LIMIT 1`))) return [];
  const { changes } = await editor.revise(async (draft) => {
    const dropped = await draft.tx.many<{ id: string }>(sql`
      WITH missed AS (
        UPDATE listings
        SET misses = misses + 1, first_missed_at = coalesce(first_missed_at, ${now}),
            presence = CASE WHEN misses + 1 >= ${MISSES_TO_DROP} AND first_missed_at <= ${shifted(now, -ABSENCE_TO_DROP)}
                            THEN 'dropped' ELSE 'absent' END
        WHERE ${isMissed} RETURNING id, presence)
      SELECT id FROM missed WHERE presence = 'dropped'`);
    await draft.touch(dropped.map(({ id }) => id));
  });
  return changes;
}

/** As if its feed had stopped listing anything. */
export async function dropSource(draft: Draft, sourceId: string): Promise<void> {
  const dropped = await draft.tx.many<{ id: string }>(
    sql`UPDATE listings SET presence = 'dropped' WHERE ${ofSource(sourceId)} AND presence <> 'dropped' RETURNING id`,
  );
  await draft.touch(dropped.map(({ id }) => id));
}

export async function countUpcoming(db: Queries, sourceId: string, now: Date): Promise<number> {
  const { count } = await db.one<{ count: number }>(
    sql`SELECT count(*) FROM listings WHERE ${ofSource(sourceId)} AND presence = 'present' AND ${SAID_START} > ${now}`,
  );
  return count;
}

/** A source's ids for the events that members have marked and still wait for, soonest first. */
export async function markedProviderIds(db: Queries, sourceId: string, now: Date): Promise<string[]> {
  const rows = await db.many<{ id: string }>(sql`
    SELECT provider_ids[1] AS id FROM listings
    WHERE ${ofSource(sourceId)} AND ${hasMarks(eventMeantBy(sql`listings.id`))}
      AND (${SAID_START} > ${now} OR status = 'postponed')
    ORDER BY ${SAID_START}`);
  return rows.map(({ id }) => id);
}
