import { RRuleTemporal } from "rrule-temporal";
import { DAY, MINUTE } from "../../../../infrastructure/time";
import type { Span } from "../../translate/horizon";
import { startOfDay, writeTime } from "../../translate/times";
import { parseStamp, wallClockIn, type Stamp } from "./stamps";

export const MOST_DATES = 400;
// Days, weeks, months or years since the first date, and the dates tried in them.
const WORK_LIMITS = { maxIterations: 10_000, maxCandidateEvaluations: 50_000 };
const WEEKDAYS = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"];

/** Its message says why a series is skipped. */
export class RuleRefusal extends Error {}

type RuleParts = Record<string, string | undefined>;

function partsOf(rule: string): RuleParts {
  const pairs = rule.toUpperCase().replace(/\s/g, "").split(";");
  const parts = Object.fromEntries(pairs.map((pair) => pair.split("=")).filter(([, value]) => value)) as RuleParts;
  // Some producers write "no count" so.
  if (parts.COUNT === "-1") delete parts.COUNT;
  const severalADay = [parts.BYHOUR, parts.BYMINUTE, parts.BYSECOND].some((list) => list?.includes(","));
  if (severalADay || /^(?:HOUR|MINUTE|SECOND)LY$/.test(parts.FREQ ?? ""))
    throw new RuleRefusal("It repeats more often than daily.");
  const isReadable =
    rule.length <= 1000 &&
    /^(?:DAI|WEEK|MONTH|YEAR)LY$/.test(parts.FREQ ?? "") &&
    [parts.COUNT, parts.INTERVAL].every((number = "1") => /^0*[1-9]\d*$/.test(number));
  if (!isReadable) throw new RuleRefusal("Its repeat rule cannot be read.");
  return parts;
}

/** LiveWhale writes "fourth Thursday" for a series whose first date, and every override, is a third Thursday. */
function withStartsWeek(parts: RuleParts, startMs: number): RuleParts {
  const start = new Date(startMs);
  const [week, weekday] = [Math.ceil(start.getUTCDate() / 7), WEEKDAYS[start.getUTCDay()]];
  const isOneTooHigh = parts.FREQ === "MONTHLY" && parts.BYDAY === `${week + 1}${weekday}`;
  return isOneTooHigh ? { ...parts, BYDAY: `${week}${weekday}` } : parts;
}

function asUtc(wallMs: number): string {
  return `${writeTime(wallMs, true).replace(/[-:]/g, "")}Z`;
}

/** A series of whole days has no zone, so an end at the start or the close of a UTC day means that date. */
function endOfRule(until: Stamp, zone: string, allDay: boolean): number {
  const clock = until.wallMs - startOfDay(until.wallMs);
  const meansDate = !until.hasTime || (allDay && (clock === 0 || clock >= DAY - MINUTE));
  return meansDate ? startOfDay(until.wallMs) + DAY - 1000 : wallClockIn(zone, until);
}

/** A rule's dates within a span. All times are readings of the clock in `zone`, so summer time moves none. */
export function expandRule(rule: string, startMs: number, zone: string, span: Span, allDay = false): number[] {
  const { COUNT: countText, UNTIL: untilText, ...parts } = withStartsWeek(partsOf(rule), startMs);
  const until = untilText ? parseStamp(untilText) : undefined;
  if (until === null) throw new RuleRefusal("Its repeat rule cannot be read.");
  const ruleEnd = until ? endOfRule(until, zone, allDay) : Infinity;
  const lastMs = Math.min(span.until, ruleEnd);
  if (lastMs < Math.max(startMs, span.from)) return [];

  // Counting walks the series from its start, which is needless when there are fewer days than the count.
  const count = Number(countText) <= (lastMs - startMs) / DAY + 1 ? Number(countText) : 0;
  // Always with an end, so that a rule which never comes true, such as 30 February, stops at the horizon.
  const bounded = Object.entries({ ...parts, UNTIL: asUtc(lastMs) }).map((pair) => pair.join("="));
  try {
    const series = new RRuleTemporal({
      rruleString: `DTSTART:${asUtc(startMs)}\nRRULE:${bounded.join(";")}`,
      ...WORK_LIMITS,
    });
    const dates = count
      ? series.all((_, index) => index < count)
      : series.between(new Date(span.from), new Date(lastMs), true);
    const times = dates.map(({ epochMilliseconds }) => epochMilliseconds);
    // The start counts as the first date, even where the rule would not give it.
    const counted = count ? [...new Set([startMs, ...times])].slice(0, count) : times;
    return counted.filter((time) => time >= span.from);
  } catch {
    throw new RuleRefusal("Its repeat rule cannot be read, or takes too long to work out.");
  }
}
