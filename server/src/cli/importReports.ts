import type { SourceHealth } from "@meetup/contract";
import { changeKinds } from "../features/catalogue";
import { countChanges, type ChangeCounts, type Outcome, type SourceReport } from "../features/importing";
import { fileUnder } from "../infrastructure/memo";
import { DAY, HOUR, MINUTE } from "../infrastructure/time";

// Enough to spot a mistake. `preview` lists every record.
const EXAMPLES = 5;

function numeral(count: number): string {
  return count.toLocaleString("en");
}

export function counted(count: number, noun: string): string {
  return `${numeral(count)} ${noun}${count === 1 ? "" : "s"}`;
}

function describeChanges(counts: ChangeCounts): string {
  return (
    changeKinds.flatMap((kind) => (counts[kind] ? `${numeral(counts[kind])} ${kind}` : [])).join(", ") || "no changes"
  );
}

function describeOutcome(outcome: Outcome): string {
  if ("cause" in outcome) return outcome.result === "off" ? outcome.cause : `FAILED. ${outcome.cause}`;
  const { result, events, skipped, changes, warnings } = outcome;
  const counts = `${counted(events, "event")}, ${skipped} skipped${result === "unchanged" ? ", as last time" : ""}`;
  return [`${counts}; ${describeChanges(changes)}`, ...warnings.map((warning) => `  warning: ${warning}`)].join("\n");
}

function firstFew(lines: string[], prefix: string): string[] {
  const rest = lines.length > EXAMPLES + 1 ? [`and ${numeral(lines.length - EXAMPLES)} more`] : lines.slice(EXAMPLES);
  return [...lines.slice(0, EXAMPLES), ...rest].map((line) => prefix + line);
}

export type HeldCount = { reason: string; count: number };

function describeHeld(reasons: HeldCount[]): string[] {
  return reasons.map(({ reason, count }) => `${numeral(count).padStart(5)}  ${reason}`);
}

/** One source's run in full, as one block under its own name. */
export function describeReport({ sourceId, outcome, changes, skipped }: SourceReport, held: HeldCount[]): string {
  const groups = new Map<string, string[]>();
  for (const { kind, title, eventId } of changes) fileUnder(groups, kind, `${title} (${eventId})`);
  for (const { cause, title, reason } of skipped) {
    fileUnder(groups, `skipped (${cause.replaceAll("_", " ")})`, `"${title}". ${reason}`);
  }
  const examples = [...groups].flatMap(([heading, lines]) => firstFew(lines, `  ${heading}: `));
  const holds = held.map(({ reason, count }) => `  held (${numeral(count)}): ${reason}`);
  return [`${sourceId}: ${describeOutcome(outcome)}`, ...examples, ...holds].join("\n");
}

/** What an import did, in a screenful however many sources it had. */
export class ImportSummary {
  readonly failures: string[] = [];
  private readonly changes: ChangeCounts = {};
  private readonly skips = new Map<string, number>();
  private readonly notes: string[] = [];
  private imported = 0;
  finished = 0;

  add({ sourceId, outcome, changes, skipped }: SourceReport): void {
    this.finished++;
    countChanges(changes, this.changes);
    for (const { cause } of skipped) this.skips.set(cause, (this.skips.get(cause) ?? 0) + 1);
    if ("cause" in outcome) {
      (outcome.result === "failed" ? this.failures : this.notes).push(`${sourceId}: ${outcome.cause}`);
      return;
    }
    this.imported++;
    const note = outcome.warnings[0] ?? (outcome.events === 0 ? "It has no upcoming events." : undefined);
    if (note) this.notes.push(`${sourceId}: ${note}`);
  }

  describe(held: HeldCount[]): string {
    const skips = [...this.skips]
      .sort((a, b) => b[1] - a[1])
      .map(([cause, count]) => `${numeral(count)} ${cause.replaceAll("_", " ")}`);
    const heldInAll = held.reduce((sum, { count }) => sum + count, 0);
    const rarer = held.slice(EXAMPLES).reduce((sum, { count }) => sum + count, 0);
    const reasons = [
      ...held.slice(0, EXAMPLES),
      ...(rarer > 0 ? [{ reason: "For other reasons.", count: rarer }] : []),
    ];
    return [
      `Imported ${this.imported} of ${counted(this.finished, "source")}: ${describeChanges(this.changes)}.`,
      ...(skips.length > 0 ? [`Skipped: ${skips.join(", ")}.`] : []),
      ...(heldInAll > 0
        ? [`${counted(heldInAll, "upcoming event")} held, as no outing:`, ...describeHeld(reasons)]
        : []),
      ...(this.notes.length > 0 ? ["Worth a look:", ...firstFew(this.notes.toSorted(), "  ")] : []),
    ].join("\n");
  }

  describeFailures(inFull = false): string {
    const shown = this.failures.toSorted().slice(0, inFull ? undefined : 2 * EXAMPLES);
    const rest =
      shown.length < this.failures.length
        ? [`and ${this.failures.length - shown.length} more, which \`sources\` lists`]
        : [];
    return [`${counted(this.failures.length, "source")} failed and changed nothing:`, ...shown, ...rest].join("\n  ");
  }
}

function ago(instant: string, now: Date): string {
  const age = Math.max(0, now.getTime() - Date.parse(instant));
  const [unit, name] = age >= 2 * DAY ? [DAY, "days"] : age >= 2 * HOUR ? [HOUR, "h"] : [MINUTE, "min"];
  return `${Math.floor(age / unit)} ${name} ago`;
}

/** A table with one line a source. */
export function describeHealth(sources: SourceHealth[], now: Date): string {
  const rows = [
    ["source", "state", "last success", "listed", "held", "no place", ""],
    ...sources.map(({ id, state, lastSuccessAt, listed, held, unplacedShare, problem }) => [
      id,
      state === "failing" ? "FAILED" : state === "waiting" ? "never run" : state,
      lastSuccessAt ? ago(lastSuccessAt, now) : "never",
      numeral(listed),
      numeral(held),
      `${Math.round(unplacedShare * 100)}%`,
      problem?.replace(/\s+/g, " ") ?? "",
    ]),
  ];
  const widthOf = (column: number): number => Math.min(50, Math.max(...rows.map((row) => row[column]?.length ?? 0)));
  const widths = [0, 1, 2, 3, 4, 5].map(widthOf);
  const fitted = (cell: string, column: number): string =>
    column < 3 ? cell.padEnd(widths[column] ?? 0) : cell.padStart(widths[column] ?? 0);
  return rows.map((row) => row.map(fitted).join("  ").trimEnd()).join("\n");
}
