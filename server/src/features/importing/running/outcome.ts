import type { Skipped } from "../sources/eventSource";
import type { Change, ChangeKind } from "../store/changes";

/** How one run of a source ended, as `sources` shows it and the log records it. */
export type Outcome =
  | { result: "failed" | "off"; cause: string }
  | {
      result: "synced" | "unchanged";
      /** In the last fetch that was read. */
      events: number;
      skipped: number;
      changes: Partial<Record<ChangeKind, number>>;
      warnings: string[];
    };

export type SourceReport = { sourceId: string; outcome: Outcome; changes: Change[]; skipped: Skipped[] };

export function countChanges(changes: Change[]): Partial<Record<ChangeKind, number>> {
  const counts: Partial<Record<ChangeKind, number>> = {};
  for (const { kind } of changes) counts[kind] = (counts[kind] ?? 0) + 1;
  return counts;
}
