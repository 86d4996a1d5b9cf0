import { DAY, HOUR, MINUTE } from "../../infrastructure/time";
import type { Comparable } from "./comparable";

/** One source gives the time of the doors, and another that of the show. */
const DOORS_TO_SHOW_MS = 90 * MINUTE;
const ROUNDING_MS = 15 * MINUTE;
const DOORS_TO_MAIN_ACT_MS = 2 * HOUR;
const LONGEST_WAIT_MS = 4 * HOUR;

export type TimeEvidence =
  | "same"
  /** Doors and show. */
  | "near"
  /** Doors and the main act, or else two showings. */
  | "late"
  /** One gives no time, or midnight for want of one. */
  | "unknown"
  /** 10:00 for 22:00. */
  | "halfDay"
  | "different";

type Timed = Pick<Comparable, "startsAt" | "utcOffsetMinutes">;

function wallClock({ startsAt, utcOffsetMinutes }: Timed): number {
  return startsAt + utcOffsetMinutes * MINUTE;
}

/** The venue's date, in days since 1970. Listings of one event always share it. */
export function blockingKey(listing: Timed): number {
  return Math.floor(wallClock(listing) / DAY);
}

const DOORS_OR_SHOW = /\b(?:doors?|einlass|show|music|beginn)\b[^\d\n]{0,15}(\d\d?)(?:[:.](\d\d))?/gi;

/** Whether a description gives both starts, as "Doors 5pm, show 7:30" does. */
function explainsGap({ description = "" }: Comparable, starts: Comparable[]): boolean {
  if (!/\b(?:doors?|einlass)\b/i.test(description)) return false;
  const stated = [...description.matchAll(DOORS_OR_SHOW)].map(
    ([, hours, minutes = 0]) => (Number(hours) % 12) * HOUR + Number(minutes) * MINUTE,
  );
  return starts.every((listing) => stated.includes(wallClock(listing) % (DAY / 2)));
}

export function areDoorsAndShow(a: Comparable, b: Comparable): boolean {
  return Math.abs(a.startsAt - b.startsAt) <= LONGEST_WAIT_MS && (explainsGap(a, [a, b]) || explainsGap(b, [a, b]));
}

/** Two sittings of one length, the first over before the second begins. An hour is many feeds' word for "unknown". */
function followEachOther(a: Comparable, b: Comparable, gap: number): boolean {
  const length = (a.endsAt ?? NaN) - a.startsAt;
  return length === (b.endsAt ?? NaN) - b.startsAt && length <= gap && length !== HOUR;
}

export function weighTimes(a: Comparable, b: Comparable): TimeEvidence {
  if (blockingKey(a) !== blockingKey(b)) return "different";
  if (!a.hasTime || !b.hasTime) return "unknown";
  const gap = Math.abs(a.startsAt - b.startsAt);
  if (gap <= ROUNDING_MS) return "same";
  if (gap <= DOORS_TO_SHOW_MS) return followEachOther(a, b, gap) ? "different" : "near";
  if (wallClock(a) % DAY === 0 || wallClock(b) % DAY === 0) return "unknown";
  if (Math.abs(gap - DAY / 2) <= HOUR && gap % (30 * MINUTE) === 0) return "halfDay";
  if (areDoorsAndShow(a, b)) return "near";
  return gap <= DOORS_TO_MAIN_ACT_MS && !followEachOther(a, b, gap) ? "late" : "different";
}
