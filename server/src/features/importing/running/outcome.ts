import type { Change, ChangeKind } from "../../catalogue";
import type { Skipped } from "../sources/eventSource";

export type ChangeCounts = Partial<Record<ChangeKind, number>>;

/** What a source gave when it was last read. */
export type Tally = { events: number; skipped: number; warnings: string[] };

/** How one run of a source ended, as `sources` shows it and the log records it. */
export type Outcome =
  { result: "failed" | "off"; cause: string } | ({ result: "synced" | "unchanged"; changes: ChangeCounts } & Tally);

export type SourceReport = { sourceId: string; outcome: Outcome; changes: Change[]; skipped: Skipped[] };

export function countChanges(changes: Change[], counts: ChangeCounts = {}): ChangeCounts {
  for (const { kind } of changes) counts[kind] = (counts[kind] ?? 0) + 1;
  return counts;
}
