import { sourceStates, type SourceHealth } from "@meetup/contract";
import { sql, type Database, type Queries } from "../../../infrastructure/database";
import { keptUntilRevised, ruleOn } from "../../catalogue";
import type { Outcome } from "../running/outcome";

type Counts = { listed: number; held: number; unplaced: number };

/** Of each source's upcoming events. */
async function countEvents(db: Queries, now: Date): Promise<Map<string, Counts>> {
  const rows = await db.many<Counts & { id: string }>(sql`
    SELECT id, sum(listed)::int AS listed, sum(held)::int AS held, sum(unplaced)::int AS unplaced
    FROM (
      SELECT source_ids, count(*) FILTER (WHERE on_list) AS listed, count(hold_reason) AS held,
             count(*) FILTER (WHERE on_list AND approximate) AS unplaced
      FROM events WHERE starts_at >= ${now} AND NOT merged GROUP BY source_ids) grouped, unnest(source_ids) id
    GROUP BY id`);
  return new Map(rows.map(({ id, ...counts }) => [id, counts]));
}

const recentCounts = keptUntilRevised(countEvents);

export async function isKnownSource(db: Queries, id: string): Promise<boolean> {
  return (await db.maybe(sql`SELECT FROM import_sources WHERE id = ${id}`)) !== undefined;
}

/** Why upcoming events of these sources are held, commonest first. */
export function heldReasons(db: Queries, sourceIds: string[], now: Date): Promise<{ reason: string; count: number }[]> {
  return db.many(sql`
    SELECT hold_reason AS reason, count(*) FROM events
    WHERE hold_reason IS NOT NULL AND starts_at >= ${now} AND NOT merged AND source_ids && ${sourceIds}::text[]
    GROUP BY hold_reason ORDER BY count(*) DESC, hold_reason`);
}

type Run = Pick<SourceHealth, "id" | "label" | "lastRunAt" | "lastSuccessAt" | "troubledSince" | "rule"> & {
  outcome: Outcome | null;
};

function stateOf({ outcome, troubledSince }: Run): SourceHealth["state"] {
  if (!outcome) return "waiting";
  if ("cause" in outcome) return outcome.result === "off" ? "off" : "failing";
  return troubledSince ? "empty" : "ok";
}

function healthOf(run: Run, { listed, held, unplaced }: Counts = { listed: 0, held: 0, unplaced: 0 }): SourceHealth {
  const { outcome, ...facts } = run;
  const state = stateOf(run);
  const problem = (outcome && ("cause" in outcome ? outcome.cause : outcome.warnings[0])) ?? null;
  const unplacedShare = listed > 0 ? Math.round((100 * unplaced) / listed) / 100 : 0;
  return { ...facts, ok: state !== "failing", state, problem, listed, held, unplacedShare };
}

/**
 * How each source is doing, failing ones first. Given the sources file's entries, it is of exactly those. Otherwise
 * it is of all that have run and were in the file when a server last read it.
 */
export async function listSourceHealth(
  db: Database,
  now: Date,
  entries?: { id: string; label: string }[],
): Promise<SourceHealth[]> {
  const runs = await db.many<Run>(sql`
    SELECT id, label, started_at AS "lastRunAt", synced_at AS "lastSuccessAt", troubled_since AS "troubledSince", outcome,
           ${ruleOn("source", sql`ARRAY[import_sources.id]`)} AS rule
    FROM import_sources WHERE ${entries !== undefined} OR NOT removed`);
  const counts = await recentCounts(db, now);
  const byId = new Map(runs.map((run) => [run.id, run]));
  const neverRun = { lastRunAt: null, lastSuccessAt: null, troubledSince: null, outcome: null, rule: null };
  return (entries ?? runs)
    .map(({ id, label }) => healthOf(byId.get(id) ?? { id, label, ...neverRun }, counts.get(id)))
    .sort((a, b) => sourceStates.indexOf(a.state) - sourceStates.indexOf(b.state) || (a.id < b.id ? -1 : 1));
}
