import { hash } from "node:crypto";
import { sql, type Queries } from "../../../infrastructure/database";
import { DAY, MINUTE, shifted } from "../../../infrastructure/time";
import { whyOff, type SourceEntry, type SourceSettings, type SourceState } from "../sources";
import type { Outcome, Tally } from "./outcome";

export type SourceRun = {
  label: string;
  id: string;
  entryDigest: string;
  dueAt: string;
  startedAt: string;
  finishedAt: string | null;
  syncedAt: string | null;
  coversUntil: string | null;
  failures: number;
  state: SourceState | null;
  tally: Tally | null;
  outcome: Outcome | null;
};

const RUN_COLUMNS = sql`
  id, label, entry_digest AS "entryDigest", due_at AS "dueAt", started_at AS "startedAt", finished_at AS "finishedAt",
  synced_at AS "syncedAt", covers_until AS "coversUntil", failures, state, tally, outcome`;

const STOPPED: Outcome = { result: "failed", cause: "Its last run stopped half-way." };

const FIRST_RETRY_MINUTES = 5;
// The schedule ticks each minute, never at quite the same second.
const TICK_SLACK = MINUTE / 2;

function digestOf(entry: SourceEntry, settings: SourceSettings): string {
  return hash("sha256", JSON.stringify([entry, whyOff(entry, settings)]), "base64url");
}

/** A source that fails is tried again after 5 minutes, then 10, and so on up to its own interval. */
function dueAfter(startedAt: Date, { everyMinutes }: SourceEntry, failures: number): Date {
  const minutes = failures > 0 ? Math.min(everyMinutes, FIRST_RETRY_MINUTES * 2 ** (failures - 1)) : everyMinutes;
  return shifted(startedAt, minutes * MINUTE - TICK_SLACK);
}

/** Those never run or just edited first, then the longest overdue. */
export async function dueSources(
  db: Queries,
  entries: SourceEntry[],
  settings: SourceSettings,
  now: Date,
): Promise<SourceEntry[]> {
  const runs = await db.many<Pick<SourceRun, "id" | "entryDigest" | "dueAt">>(sql`
    SELECT id, entry_digest AS "entryDigest", due_at AS "dueAt" FROM import_sources
    WHERE id = ANY (${entries.map(({ id }) => id)})`);
  const byId = new Map(runs.map((run) => [run.id, run]));
  const dueTimes = entries.map((entry) => {
    const run = byId.get(entry.id);
    return { entry, dueAt: run?.entryDigest === digestOf(entry, settings) ? Date.parse(run.dueAt) : 0 };
  });
  return dueTimes
    .filter(({ dueAt }) => dueAt <= now.getTime())
    .sort((a, b) => a.dueAt - b.dueAt)
    .map(({ entry }) => entry);
}

/** Until it finishes, the run counts as a failure, so that a source which kills the importer is not tried each minute. */
export function startRun(db: Queries, entry: SourceEntry, settings: SourceSettings, now: Date): Promise<SourceRun> {
  return db.one(sql`
    INSERT INTO import_sources AS earlier (id, label, entry_digest, due_at, started_at)
    VALUES (${entry.id}, ${entry.label}, ${digestOf(entry, settings)}, ${dueAfter(now, entry, 1)}, ${now})
    ON CONFLICT (id) DO UPDATE SET label = excluded.label, entry_digest = excluded.entry_digest,
      due_at = excluded.due_at, started_at = excluded.started_at, finished_at = NULL, removed = false,
      outcome = CASE WHEN earlier.finished_at IS NULL THEN ${STOPPED}::jsonb ELSE earlier.outcome END,
      troubled_since = coalesce(earlier.troubled_since, CASE WHEN earlier.finished_at IS NULL THEN earlier.started_at END)
    RETURNING ${RUN_COLUMNS}`);
}

type Ending = { outcome: Outcome; state?: SourceState; tally?: Tally; coversUntil?: Date | null };

export async function finishRun(
  db: Queries,
  entry: SourceEntry,
  run: SourceRun,
  ending: Ending,
  now: Date,
): Promise<void> {
  const { outcome, state = run.state, tally = run.tally, coversUntil = run.coversUntil } = ending;
  const failures = outcome.result === "failed" ? run.failures + 1 : 0;
  const isTroubled = "cause" in outcome ? outcome.result === "failed" : outcome.events === 0;
  await db.run(sql`
    UPDATE import_sources
    SET finished_at = ${now}, due_at = ${dueAfter(new Date(run.startedAt), entry, failures)}, failures = ${failures},
        synced_at = ${"cause" in outcome ? run.syncedAt : now}, covers_until = ${coversUntil},
        state = ${state}, tally = ${tally}, outcome = ${outcome},
        troubled_since = CASE WHEN ${isTroubled} THEN coalesce(troubled_since, ${now}) END,
        trouble_told = trouble_told AND ${isTroubled}
    WHERE id = ${entry.id}`);
}

// Long enough that a slip in the sources file, put right the same day, shows to no member.
const FORGET_AFTER = DAY;

/** Forgets the state of sources that are no longer in the file and are a day overdue. Resolves to their ids. */
export async function forgetRemovedSources(tx: Queries, keptIds: string[], now: Date): Promise<string[]> {
  const rows = await tx.many<{ id: string }>(sql`
    UPDATE import_sources SET state = NULL
    WHERE id <> ALL (${keptIds}) AND due_at <= ${shifted(now, -FORGET_AFTER)} AND state IS NOT NULL RETURNING id`);
  return rows.map(({ id }) => id);
}

/** Notes which sources the file no longer lists. Nobody is asked to look after those. */
export async function noteRemovedSources(db: Queries, keptIds: string[]): Promise<void> {
  await db.run(sql`UPDATE import_sources SET removed = NOT removed WHERE removed = (id = ANY (${keptIds}::text[]))`);
}
