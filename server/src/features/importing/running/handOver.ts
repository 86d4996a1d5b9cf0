import type { Queries } from "../../../infrastructure/database";
import { DAY } from "../../../infrastructure/time";
import { countMisses, countUpcoming, takeIn, type Delivery, type Editor } from "../../catalogue";
import { SourceFailure, type Skipped, type SourceEntry } from "../sources/eventSource";
import { firstDayId, type Cleaned } from "../translate";
import { countChanges, type Outcome, type SourceReport } from "./outcome";
import type { Reading } from "./readSource";
import { finishRun, type SourceRun } from "./sourceRuns";

// With each of the first four, the source says that the stored time and place no longer hold.
const FATES: Partial<Record<Skipped["cause"], ReturnType<Delivery["fateOf"]>>> = {
  cancelled_without_date: "cancelled",
  postponed: "postponed",
  beyond_horizon: "postponed",
  online: "postponed",
  unreadable: "garbled",
};

function deliveryOf({ events, skipped, covers }: Cleaned): Delivery {
  const fates = new Map(skipped.map(({ providerId, cause }) => [providerId, FATES[cause]]));
  return {
    listings: events,
    fateOf: (id) => fates.get(id) ?? fates.get(firstDayId(id)),
    coversFrom: covers?.from ?? null,
  };
}

const EMPTY_UNTIL_BELIEVED = 2 * DAY;

/** A broken export often looks like an empty calendar, so emptiness is believed only once it has lasted. */
async function refuseSuddenEmptiness(db: Queries, run: SourceRun, cleaned: Cleaned, now: Date): Promise<void> {
  const { events, skipped } = cleaned;
  if (events.length > 0 || !skipped.every(({ cause }) => ["unreadable", "no_date", "placeholder"].includes(cause)))
    return;
  const hasLasted = run.failures > 0 && now.getTime() - Date.parse(run.syncedAt ?? "") > EMPTY_UNTIL_BELIEVED;
  if (hasLasted && skipped.length === 0) return;
  const count = await countUpcoming(db, run.id, now);
  if (count > 0) throw new SourceFailure(`It is suddenly empty, so its upcoming events (${count}) stay for now.`);
}

/** Hands a reading to the catalogue. The run is recorded last, so one that dies is simply done again. */
export async function handOver(
  editor: Editor,
  entry: SourceEntry,
  run: SourceRun,
  { cleaned, warnings, state }: Reading,
): Promise<SourceReport> {
  const { db, clock } = editor;
  const until = cleaned ? cleaned.covers?.until : run.coversUntil;
  const coversUntil = until ? new Date(until) : null;
  if (cleaned) await refuseSuddenEmptiness(db, run, cleaned, clock());
  const taken = cleaned ? await takeIn(editor, entry, deliveryOf(cleaned)) : [];
  const changes = [...taken, ...(await countMisses(editor, entry.id, coversUntil))];
  const read = { events: cleaned?.events.length ?? 0, skipped: cleaned?.skipped.length ?? 0, warnings };
  const tally = (!cleaned && run.tally) || read;
  const outcome: Outcome = { result: cleaned ? "synced" : "unchanged", changes: countChanges(changes), ...tally };
  await finishRun(db, entry, run, { outcome, state, tally, coversUntil }, clock());
  return { sourceId: entry.id, outcome, changes, skipped: cleaned?.skipped ?? [] };
}
