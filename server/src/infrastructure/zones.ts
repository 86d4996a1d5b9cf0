import { DAY, MINUTE } from "./time";

const offsetFormats = new Map<string, Intl.DateTimeFormat>();

function readOffset(timeZone: string, epochMs: number): number {
  let format = offsetFormats.get(timeZone);
  if (!format)
    offsetFormats.set(timeZone, (format = new Intl.DateTimeFormat("en", { timeZone, timeZoneName: "longOffset" })));
  const [, sign, hours = 0, minutes = 0] = /GMT([+-])(\d\d):(\d\d)/.exec(format.format(epochMs)) ?? [];
  return (sign === "-" ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

// Intl is slow, and a zone's offset changes on few days: remember it at each UTC midnight.
const midnightOffsets = new Map<string, Map<number, number>>();

function offsetAtMidnight(timeZone: string, day: number): number {
  let days = midnightOffsets.get(timeZone);
  if (!days) midnightOffsets.set(timeZone, (days = new Map<number, number>()));
  let offset = days.get(day);
  if (offset === undefined) days.set(day, (offset = readOffset(timeZone, day * DAY)));
  return offset;
}

/** Minutes east of UTC. Throws a RangeError for an unknown zone. */
export function utcOffsetMinutes(timeZone: string, epochMs: number): number {
  const day = Math.floor(epochMs / DAY);
  const offset = offsetAtMidnight(timeZone, day);
  return offset === offsetAtMidnight(timeZone, day + 1) ? offset : readOffset(timeZone, epochMs);
}

/** What a zone's clocks show at an instant, as the epoch time that reads the same in UTC. */
export function toWallClock(timeZone: string, epochMs: number): number {
  return epochMs + utcOffsetMinutes(timeZone, epochMs) * MINUTE;
}

/** The reverse. As in RFC 5545, a repeated time is its first showing and a skipped one moves forward. */
export function fromWallClock(timeZone: string, wallMs: number): number {
  const byEarlierOffset = wallMs - utcOffsetMinutes(timeZone, wallMs - DAY) * MINUTE;
  if (toWallClock(timeZone, byEarlierOffset) === wallMs) return byEarlierOffset;
  const byLaterOffset = wallMs - utcOffsetMinutes(timeZone, wallMs + DAY) * MINUTE;
  return toWallClock(timeZone, byLaterOffset) === wallMs ? byLaterOffset : byEarlierOffset;
}
