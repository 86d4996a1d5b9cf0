import { DAY, HOUR, MINUTE } from "../../../infrastructure/time";
import { fromWallClock, toWallClock, utcOffsetMinutes } from "../../../infrastructure/zones";
import type { RawRecord, SourceEntry } from "../sources/eventSource";
import type { Listing } from "../../catalogue";
import { memoized } from "../../../infrastructure/memo";

/** `wallMs` is the epoch time that reads the same in UTC. */
export type WrittenTime = { wallMs: number; hasTime: boolean; offsetMinutes?: number };

const DATE = /(\d{4})(?:[-/](\d\d?)[-/](\d\d?)|(\d\d)(\d\d))/.source;
const CLOCK = /(?:T| +)(\d\d?):?(\d\d)(?::?(\d\d)(?:[.,:]\d+)?)? ?([ap]m)?/.source;
const OFFSET = / ?(Z|UTC|GMT)?(?:([+-])(\d\d?(?:\.\d+)?)(?::?(\d\d))?)?/.source;
const TIME = new RegExp(`^${DATE}(?:${CLOCK})?${OFFSET}$`, "i");

// The commonest form, on a day that every month has.
const EXACT_UTC = /^[12]\d{3}-(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.000)?Z$/;

/** Reads ISO 8601 and the ways in which sites miss it. The year must come first, as 01/02/2027 has two readings. */
export function parseTime(text: string): WrittenTime | null {
  if (EXACT_UTC.test(text)) return { wallMs: Date.parse(text), hasTime: true, offsetMinutes: 0 };
  const match = TIME.exec(text);
  if (!match) return null;
  const [, year, month = match[4], day = match[5], , , hour, minute = 0, second = 0, half] = match;
  const [utc, sign, offsetHours = 0, offsetMinutes = 0] = match.slice(10);
  const date = new Date(Date.UTC(Number(year), Number(month) - 1, Number(day)));
  if (date.getUTCMonth() !== Number(month) - 1) return null;
  if (hour === undefined) return { wallMs: date.getTime(), hasTime: false };

  const hours = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  const clockMs = hours * HOUR + Number(minute) * MINUTE + Number(second) * 1000;
  const offset = Math.round(Number(offsetHours) * 60) + Number(offsetMinutes);
  if (clockMs > DAY || Number(minute) > 59 || offset > 14 * 60) return null;
  const signed = sign === "-" ? 0 - offset : offset;
  return { wallMs: date.getTime() + clockMs, hasTime: true, offsetMinutes: utc || sign ? signed : undefined };
}

export const isZone = memoized((name) => {
  try {
    return Boolean(new Intl.DateTimeFormat("en", { timeZone: name }));
  } catch {
    return false;
  }
});

const LAST_MINUTE = DAY - MINUTE;

export function startOfDay(wallMs: number): number {
  return Math.floor(wallMs / DAY) * DAY;
}

/** The instant under which a date with no time is stored. */
export function dayWithoutTime(zone: string, dayMs: number): number {
  return fromWallClock(zone, dayMs + LAST_MINUTE);
}

/** Sites write "all day" as 00:00 or 00:01 until 23:59, or until a midnight: the next, or the very same. */
function wholeDays(startMs: number, endMs: number): { first: number; last: number } | null {
  const first = startOfDay(startMs);
  const endClock = endMs - startOfDay(endMs);
  if (startMs - first > MINUTE || endMs < first || (endClock > MINUTE && endClock < DAY - 15 * MINUTE)) return null;
  return { first, last: Math.max(first, startOfDay(endMs - 2 * MINUTE)) };
}

/** Whether a zone has this offset in the other half of the year only. Zero is left alone, as it may mean UTC. */
function isOutOfSeason(zone: string, wallMs: number, offset: number): boolean {
  const offsetAfter = (days: number): number => utcOffsetMinutes(zone, wallMs + days * DAY);
  if (offset === 0 || offsetAfter(-1) === offset || offsetAfter(1) === offset) return false;
  return [90, 180, 270].some((days) => offsetAfter(days) === offset);
}

const AT_MIDNIGHT = /midnight|mitternacht|minuit|medianoche|late[- ]night|after[- ]?(?:party|hours)/i;

type Timing = Pick<Listing, "startsAt" | "endsAt" | "hasTime" | "utcOffsetMinutes">;

/** Fixes a record's times, given its venue's zone. An end that is unreadable or not after the start is dropped. */
export function settleTimes(
  record: RawRecord,
  start: WrittenTime,
  zone: string,
  { localTimes, type }: SourceEntry,
): Timing {
  function instantOf({ wallMs, hasTime, offsetMinutes }: WrittenTime): number {
    if (!hasTime) return dayWithoutTime(zone, wallMs);
    if (localTimes) return fromWallClock(zone, wallMs);
    if (offsetMinutes === undefined) return fromWallClock(record.timeZone ?? zone, wallMs);
    if (record.doubtfulOffset && isOutOfSeason(zone, wallMs, offsetMinutes)) return fromWallClock(zone, wallMs);
    return wallMs - offsetMinutes * MINUTE;
  }

  const end = record.end ? parseTime(record.end) : null;
  let startsAt = instantOf(start);
  // A date alone says nothing of when an evening ends, unless it is a later date.
  let endsAt = end && (end.hasTime || end.wallMs > start.wallMs) ? instantOf(end) : null;

  // A midnight with no end is how calendars and pages write a date. Our own records and Ticketmaster's have a form for that.
  const mayMeanDate = type !== "json" && type !== "ticketmaster" && !AT_MIDNIGHT.test(record.title);
  const lastsUntil = endsAt ?? (mayMeanDate ? startsAt : null);
  const days =
    start.hasTime && lastsUntil !== null && wholeDays(toWallClock(zone, startsAt), toWallClock(zone, lastsUntil));
  if (days) {
    startsAt = dayWithoutTime(zone, days.first);
    endsAt = dayWithoutTime(zone, days.last);
  }
  const hasTime = start.hasTime && !days;
  return {
    startsAt,
    endsAt: endsAt !== null && endsAt >= startsAt + MINUTE ? endsAt : null,
    hasTime,
    utcOffsetMinutes: utcOffsetMinutes(zone, startsAt),
  };
}

/** The reverse of `parseTime`, with no offset. */
export function writeTime(wallMs: number, hasTime: boolean): string {
  return new Date(wallMs).toISOString().slice(0, hasTime ? 19 : 10);
}

/** An ISO 8601 duration such as `PT2H30M`, in milliseconds. */
export function parseDuration(text = ""): number | undefined {
  const match = /^\+?P(?:(\d{1,3})W)?(?:(\d{1,4})D)?(?:T(?:(\d{1,5})H)?(?:(\d{1,6})M)?(?:(\d{1,8})S)?)?$/i.exec(text);
  return match
    ? [7 * DAY, DAY, HOUR, MINUTE, 1000].reduce((sum, unit, index) => sum + unit * Number(match[index + 1] ?? 0), 0)
    : undefined;
}
