import { DAY } from "../../../../infrastructure/time";
import type { Span } from "../../translate/horizon";
import { LONGEST_SPAN_DAYS } from "../../translate/spans";
import { parseDuration, startOfDay, writeTime } from "../../translate/times";
import type { RawRecord, Skipped } from "../eventSource";
import { detailsOf } from "./details";
import { textIn, type Component } from "./document";
import { sequenceOf } from "./revisions";
import { expandRule, MOST_DATES, RuleRefusal } from "./repeats";
import { stampsIn, wallClockIn, type Stamp } from "./stamps";
import { zoneNamed } from "./zones";

export type SeriesContext = {
  /** In clock readings, and wide enough for any zone. */
  span: Span;
  /** For comparing a floating series with exceptions that have a zone. */
  cityZone: string;
  /** The zone in which to repeat a series that is written in UTC, when the calendar names one. */
  calendarZone?: string;
  localTimes?: boolean;
};

export type SeriesContent = { records: RawRecord[]; removed: Skipped[] };

const ALL_DAY_FLAGS = ["x-microsoft-cdo-alldayevent", "x-microsoft-msncalendar-alldayevent", "x-funambol-allday"];

function lengthOf(event: Component, start: Stamp): number | undefined {
  const [end] = stampsIn(event, "dtend");
  const length = end
    ? wallClockIn(start.zone ?? end.zone ?? "UTC", end) - start.wallMs
    : parseDuration(textIn(event, "duration"));
  // An all-day entry ends on the day after its last.
  return length && (start.hasTime ? length : length - DAY);
}

/** Makes an entry's record for any of its dates. */
function recordMaker(event: Component, start: Stamp): (providerId: string, wallMs: number) => RawRecord {
  const details = detailsOf(event);
  const length = lengthOf(event, start);
  const isFlagged = ALL_DAY_FLAGS.some((name) => /^(?:true|1)$/i.test(textIn(event, name) ?? ""));
  // The date as written is meant, whichever zone's midnight it is.
  const asDates = start.hasTime && isFlagged && start.wallMs % DAY === 0;
  const hasTime = start.hasTime && !asDates;
  const toEnd = asDates && length ? length - 1 : length;
  return (providerId, wallMs) => ({
    providerId,
    ...details,
    start: writeTime(wallMs, hasTime),
    end: toEnd !== undefined ? writeTime(wallMs + toEnd, hasTime) : undefined,
    timeZone: start.zone,
  });
}

export function singleRecord(providerId: string, event: Component): RawRecord {
  const [start] = stampsIn(event, "dtstart");
  if (!start) return { providerId, ...detailsOf(event), start: textIn(event, "dtstart") };
  return recordMaker(event, start)(providerId, start.wallMs);
}

/** A UTC series keeps its local hour through summer time, unless its weekdays are those of another date. */
function seriesStart(event: Component, start: Stamp, { calendarZone, localTimes }: SeriesContext): Stamp {
  const zone = zoneNamed(textIn(event, "x-livewhale-timezone") ?? "") ?? calendarZone;
  if (start.zone !== "UTC" || !zone || localTimes) return start;
  const wallMs = wallClockIn(zone, start);
  return startOfDay(wallMs) === startOfDay(start.wallMs) ? { wallMs, hasTime: true, zone } : start;
}

/** Some producers write only what changed in an override. */
function inheriting(override: Component, series: Component | undefined): Component {
  const inherited = [
    "summary",
    "description",
    "url",
    "categories",
    "attach",
    ...(override.has("location") ? [] : ["location", "geo"]),
  ];
  const defaults = [...(series ?? [])].filter(([name]) => inherited.includes(name));
  return new Map([...defaults, ["dtstart", override.get("recurrence-id") ?? []], ...override]);
}

/** The records of one UID. Each date's id holds its original time, so a moved date keeps its id. */
export function seriesRecords(
  uid: string,
  series: Component | undefined,
  overrides: Component[],
  context: SeriesContext,
): SeriesContent {
  const written = series && stampsIn(series, "dtstart")[0];
  const start = series && written && seriesStart(series, written, context);
  const zone = start?.zone ?? context.cityZone;
  const idOf = (wallMs: number): string => `${uid}#${writeTime(wallMs, start?.hasTime ?? true)}`;

  /** Where a stamp falls in the series. A bare date means that day's showing. */
  function slotOf(stamp: Stamp): number {
    if (start && !start.hasTime)
      return startOfDay(wallClockIn(stamp.zone === "UTC" && stamp.wallMs % DAY ? zone : (stamp.zone ?? zone), stamp));
    return stamp.hasTime
      ? wallClockIn(zone, stamp)
      : stamp.wallMs + (start ? start.wallMs - startOfDay(start.wallMs) : 0);
  }

  // A date that began days ago may still be running.
  const length = (series && start && lengthOf(series, start)) || 0;
  const from = context.span.from - (length >= DAY && length <= LONGEST_SPAN_DAYS * DAY ? length : 0);
  const { until } = context.span;

  const records = new Map<number, RawRecord>();
  if (series && start) {
    const ruled = (series.get("rrule") ?? [])
      .slice(0, 5)
      .flatMap(({ value }) => expandRule(value, start.wallMs, zone, { from, until }, !start.hasTime));
    const dates = new Set(
      [start.wallMs, ...ruled, ...stampsIn(series, "rdate").map(slotOf)].filter(
        (date) => date >= from && date <= until,
      ),
    );
    if (dates.size > MOST_DATES) throw new RuleRefusal(`It has more than ${MOST_DATES} dates in a year.`);
    const recordAt = recordMaker(series, start);
    for (const date of dates) records.set(date, recordAt(idOf(date), date));
  }

  const placed = overrides.flatMap((override) =>
    stampsIn(override, "recurrence-id")
      .slice(0, 1)
      .map((stamp) => ({ slot: slotOf(stamp), override })),
  );
  const excluded = new Set(series ? stampsIn(series, "exdate").map(slotOf) : []);
  const lastDate = Math.max(...records.keys());
  const hasEnd = /UNTIL|COUNT/i.test((series && textIn(series, "rrule")) ?? "");
  // Some producers exclude each date that they override. Only a later revision of the series deletes an override.
  const isDeleted = ({ slot, override }: (typeof placed)[number]): boolean =>
    series !== undefined &&
    sequenceOf(override) < sequenceOf(series) &&
    (excluded.has(slot) || (hasEnd && slot >= lastDate + DAY && slot <= until));
  const removed = new Set([...excluded].filter((slot) => records.has(slot)));
  for (const { slot } of placed.filter(isDeleted)) removed.add(slot);

  for (const { slot, override } of placed.filter((one) => !isDeleted(one)).sort((a, b) => a.slot - b.slot)) {
    removed.delete(slot);
    const event = inheriting(override, series);
    const [moved] = stampsIn(event, "dtstart");
    if (moved && override.get("recurrence-id")?.[0]?.parameters.range?.toUpperCase() === "THISANDFUTURE") {
      const recordAt = recordMaker(event, moved);
      for (const date of records.keys())
        if (date > slot && date <= until) records.set(date, recordAt(idOf(date), date + moved.wallMs - slot));
    }
    records.set(slot, singleRecord(idOf(slot), event));
  }
  for (const slot of removed) records.delete(slot);
  const title = (series && textIn(series, "summary")) ?? "";
  return {
    records: [...records.values()],
    removed: [...removed]
      .filter((slot) => slot >= from)
      .map((slot) => ({
        providerId: idOf(slot),
        title,
        cause: "cancelled_without_date",
        reason: "One of its dates was removed from the series.",
      })),
  };
}
