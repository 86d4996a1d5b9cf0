import { DAY, HOUR } from "../../../infrastructure/time";
import { fromWallClock, toWallClock, utcOffsetMinutes } from "../../../infrastructure/zones";
import type { Listing } from "../../catalogue";
import { dayWithoutTime, startOfDay, writeTime } from "./times";

export const LONGEST_SPAN_DAYS = 14;
// An end up to this hour belongs to the night before.
const NIGHT_ENDS_MS = 6 * HOUR;
const LONGEST_SESSION_MS = 5 * HOUR;
const WEEK = 7 * DAY;
const SESSIONS =
  /\b(?:\d|two)[- ](?:weeks?|part|sessions?|classes)\b|\bweekly\b|\b(?:mon|tues|wednes|thurs|fri|satur|sun)days\b/i;
const LATER_DAY = /\+\d{4}-\d\d-\d\d$/;

export function isLaterDay(providerId: string): boolean {
  return LATER_DAY.test(providerId);
}

/** The id of the record that a day came from, under which a skip is reported. */
export function firstDayId(providerId: string): string {
  return providerId.replace(LATER_DAY, "");
}

/** A course is often written from its first session's start to its last one's end. */
function isWeeklyCourse({ title, description, hasTime }: Listing, lengthMs: number): boolean {
  const endsLikeASession = lengthMs > WEEK && lengthMs % WEEK > 0 && lengthMs % WEEK <= LONGEST_SESSION_MS;
  return hasTime && endsLikeASession && SESSIONS.test(`${title} ${description.slice(0, 300)}`);
}

/** One listing for each day of a span of 2 to 14 days. The first keeps the record's id, and the others add their date. */
export function daysOf(listing: Listing): Listing[] {
  const { startsAt, endsAt, hasTime, timeZone } = listing;
  if (endsAt === null) return [listing];
  const [startMs, endMs] = [toWallClock(timeZone, startsAt), toWallClock(timeZone, endsAt)];
  // An event lasts 24 hours from its start anyway.
  if (hasTime && endMs - startMs <= DAY) return [listing];
  const [first, last] = [startOfDay(startMs), startOfDay(endMs - NIGHT_ENDS_MS - 1)];
  if (last - first >= LONGEST_SPAN_DAYS * DAY) return [listing];

  const isCourse = isWeeklyCourse(listing, endMs - startMs);
  const step = isCourse ? WEEK : DAY;
  const days = [listing];
  for (let day = first + step; day <= last; day += step) {
    const dayStartsAt = isCourse ? fromWallClock(timeZone, day + startMs - first) : dayWithoutTime(timeZone, day);
    days.push({
      ...listing,
      providerId: `${listing.providerId}+${writeTime(day, false)}`,
      startsAt: dayStartsAt,
      endsAt: endsAt > dayStartsAt ? endsAt : null,
      hasTime: isCourse,
      utcOffsetMinutes: utcOffsetMinutes(timeZone, dayStartsAt),
    });
  }
  return days;
}
