import { DAY } from "../../../../infrastructure/time";
import { importWindow } from "../../translate/horizon";
import { isZone, parseDuration, parseTime, startOfDay, writeTime } from "../../translate/times";
import type { RawRecord } from "../eventSource";
import { expandRule, MOST_DATES, RuleRefusal } from "../ical/repeats";
import { textsOf, type JsonObject } from "../json";
import { valuesOf, wordsOf } from "./nodes";

const UNITS: Record<string, string> = { D: "DAILY", W: "WEEKLY", M: "MONTHLY", Y: "YEARLY" };

function listOf(schedule: JsonObject, name: string): string[] {
  return textsOf(textsOf(valuesOf(schedule, name)).flatMap((text) => text.split(",")));
}

/** "https://schema.org/Monday", "Monday" or iCalendar's "2MO". */
function weekdayOf(text: string): string {
  return (/([+-]?\d?[a-z]{2})[a-z]*\/?$/i.exec(text.slice(-60))?.[1] ?? text).toUpperCase();
}

/** As an iCalendar rule, or undefined for a schedule of one date. */
function ruleOf(schedule: JsonObject, hasLastDay: boolean): string | undefined {
  const weeks = listOf(schedule, "byMonthWeek");
  const days = listOf(schedule, "byDay").map(weekdayOf);
  const parts = {
    BYDAY: weeks.length > 0 ? weeks.flatMap((week) => days.map((day) => week + day)) : days,
    BYMONTH: listOf(schedule, "byMonth"),
    BYMONTHDAY: listOf(schedule, "byMonthDay"),
    COUNT: listOf(schedule, "repeatCount"),
  };
  const isMonthly = parts.BYMONTHDAY.length > 0 || parts.BYDAY.some((day) => /\d/.test(day));
  const implied = isMonthly ? "P1M" : days.length > 0 ? "P1W" : hasLastDay ? "P1D" : undefined;
  const frequency = (wordsOf(schedule, "repeatFrequency") ?? implied)?.toUpperCase();
  if (!frequency) return undefined;
  const [, interval = "1", unit = ""] = /^P(\d+)([DWMY])$/.exec(frequency) ?? [];
  // Sites write "every week" of "the second Monday", which only a monthly rule can say.
  const name =
    isMonthly && unit === "W" ? "MONTHLY" : (UNITS[unit] ?? (frequency.startsWith("PT") ? "HOURLY" : frequency));
  const given = Object.entries(parts).filter(([, values]) => values.length > 0);
  return [`FREQ=${name}`, `INTERVAL=${interval}`, ...given.map(([part, values]) => `${part}=${values.join()}`)].join(
    ";",
  );
}

function dayOf(text: string | undefined): number | undefined {
  const time = parseTime(text ?? "");
  return time ? startOfDay(time.wallMs) : undefined;
}

/** The clock part of "19:00", "19:00:00+01:00" or a whole date and time. */
function clockOf(text: string | undefined): string | undefined {
  return /(?:^|[T ])(\d\d?:\d\d.*)$/.exec(text?.slice(0, 60) ?? "")?.[1];
}

function daysOf(schedule: JsonObject, event: RawRecord, now: Date): number[] {
  const { from, until } = importWindow(now);
  const stated = dayOf(wordsOf(schedule, "startDate") ?? event.start);
  const last = dayOf(wordsOf(schedule, "endDate"));
  const first = stated ?? startOfDay(from);
  const rule = ruleOf(schedule, last !== undefined && last > first + DAY);
  // With no first date, only a rule that names its days and skips no week says when it happens.
  if (stated === undefined && (!rule || !/INTERVAL=1;BY|DAILY;INTERVAL=1$/.test(rule) || rule.includes("COUNT")))
    throw new RuleRefusal("Its schedule has no start date.");
  if (!rule) return [first];

  const span = { from: startOfDay(from) - DAY, until: Math.min(until, last ?? Infinity) };
  // A schedule's start only opens it, whereas a counted iCalendar series always includes its start.
  const count = Number(/COUNT=(\d+)/.exec(rule)?.[1] ?? Infinity);
  const uncounted = rule.replace(/;COUNT=[^;]*/, "");
  const days = expandRule(uncounted, first, "UTC", count < Infinity ? { ...span, from: first } : span).slice(0, count);
  const exceptions = new Set(listOf(schedule, "exceptDate").map(dayOf));
  return days.filter((day) => day >= span.from && !exceptions.has(day)).slice(0, MOST_DATES);
}

/** The dates that a schema.org `Schedule` gives an event. Throws a `RuleRefusal` when it cannot be read. */
export function scheduledTimes(schedule: JsonObject, event: RawRecord, now: Date): Partial<RawRecord>[] {
  const zone = wordsOf(schedule, "scheduleTimezone") ?? "";
  const timeZone = isZone(zone) ? zone : undefined;
  const [given, end] = [
    clockOf(wordsOf(schedule, "startTime") ?? wordsOf(schedule, "startDate")) ?? clockOf(event.start),
    clockOf(wordsOf(schedule, "endTime")),
  ].map((clock) => (timeZone ? clock?.replace(/[+-][\d:]+$/, "") : clock));
  const offset = /(?:Z|[+-][\d:]+)$/.exec(given ?? "")?.[0] ?? "";
  const at = (day: number, clock?: string): string => writeTime(day, false) + (clock ? `T${clock}` : "");
  const [startMs, endMs] = [given, end].map((clock) => (clock ? parseTime(at(0, clock))?.wallMs : undefined));
  const untilEnd = startMs === undefined || endMs === undefined ? undefined : (endMs - startMs + DAY) % DAY;
  const length = untilEnd ?? parseDuration(wordsOf(schedule, "duration"));
  return daysOf(schedule, event, now).map((day) => ({
    start: at(day, given),
    end: length && startMs !== undefined ? writeTime(day + startMs + length, true) + offset : undefined,
    timeZone,
  }));
}
