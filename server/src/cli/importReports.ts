import { changeKinds } from "../features/catalogue";
import type { ChangeCounts, Outcome, SourceReport } from "../features/importing/running/outcome";
import type { SourceRun } from "../features/importing/running/sourceRuns";
import { fileUnder } from "../infrastructure/memo";

// Enough to spot a mistake. `preview` lists every record.
const EXAMPLES = 5;

export function counted(count: number, noun: string): string {
  return `${count.toLocaleString("en")} ${noun}${count === 1 ? "" : "s"}`;
}

export function describeChanges(counts: ChangeCounts): string {
  const parts = changeKinds.flatMap((kind) => (counts[kind] ? `${counts[kind].toLocaleString("en")} ${kind}` : []));
  return parts.join(", ") || "no changes";
}

function describeOutcome(outcome: Outcome): string {
  if ("cause" in outcome) return outcome.result === "off" ? outcome.cause : `FAILED. ${outcome.cause}`;
  const { result, events, skipped, changes, warnings } = outcome;
  const counts = `${counted(events, "event")}, ${skipped} skipped${result === "unchanged" ? ", as last time" : ""}`;
  return [`${counts}; ${describeChanges(changes)}`, ...warnings.map((warning) => `  warning: ${warning}`)].join("\n");
}

function examples(groups: Map<string, string[]>): string[] {
  return [...groups].flatMap(([heading, lines]) => [
    ...lines.slice(0, EXAMPLES).map((line) => `  ${heading}: ${line}`),
    ...(lines.length > EXAMPLES ? [`  ${heading}: and ${(lines.length - EXAMPLES).toLocaleString("en")} more`] : []),
  ]);
}

export function describeReport({ sourceId, outcome, changes, skipped }: SourceReport): string {
  const groups = new Map<string, string[]>();
  for (const { kind, title, eventId } of changes) fileUnder(groups, kind, `${title} (${eventId})`);
  for (const { cause, title, reason } of skipped) {
    fileUnder(groups, `skipped (${cause.replaceAll("_", " ")})`, `"${title}". ${reason}`);
  }
  return [`${sourceId}: ${describeOutcome(outcome)}`, ...examples(groups)].join("\n");
}

function minuteOf(instant: string): string {
  return `${instant.slice(0, 16).replace("T", " ")} UTC`;
}

export function describeRun(
  { id, label, startedAt, finishedAt, syncedAt, dueAt, tally, outcome }: SourceRun,
  note = "",
): string {
  const ending = finishedAt && outcome ? describeOutcome(outcome) : "still running, or stopped half-way";
  return [
    `${id} (${label})${note}`,
    `  last run      ${minuteOf(startedAt)}: ${ending}`,
    `  last success  ${syncedAt && tally ? `${minuteOf(syncedAt)}, with ${counted(tally.events, "event")}` : "never"}`,
    `  due again     ${minuteOf(dueAt)}`,
  ].join("\n");
}
