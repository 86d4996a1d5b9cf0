import type { EventBrief, EventSummary } from "@meetup/contract";
import dayjs, { type Dayjs } from "dayjs";
import utc from "dayjs/plugin/utc";
import { region } from "@/services/region";

dayjs.extend(utc);

type Timed = Pick<EventBrief, "startsAt" | "utcOffsetMinutes" | "hasTime">;
type Spanned = Timed & Pick<EventSummary, "endsAt">;

/** As the API's `day` filter spells a date. */
export const DAY_FORMAT = "YYYY-MM-DD";

/** What the venue's clocks show, whatever the phone's zone. */
export function atVenue(instant: string | number, offsetMinutes: number): Dayjs {
  return dayjs.utc(instant).add(offsetMinutes, "minute");
}

export function startOf({ startsAt, utcOffsetMinutes }: Timed): Dayjs {
  return atVenue(startsAt, utcOffsetMinutes);
}

/** "Fri 8 Jan" */
export function shortDate(event: Timed): string {
  return region.shortDate(startOf(event));
}

/** "Fri 8 Jan · 19:00" */
export function shortStart(event: Timed): string {
  return event.hasTime ? `${shortDate(event)} · ${region.clock(startOf(event))}` : shortDate(event);
}

/** "Friday 8 January", with the year unless it is this one. */
export function longDate(event: Timed, now = Date.now()): string {
  const start = startOf(event);
  return region.longDate(start, { withYear: start.year() !== dayjs(now).year() });
}

/** "Friday 8 January, 19:00" */
export function longStart(event: Timed): string {
  return event.hasTime ? `${longDate(event)}, ${region.clock(startOf(event))}` : longDate(event);
}

// A night that ends before this hour belongs to the day on which it began.
const MORNING_HOUR = 7;

/** "Sun 17 Jan", for an event that runs for more than one day. */
export function lastDay(event: Spanned): string | undefined {
  const last = event.endsAt && atVenue(event.endsAt, event.utcOffsetMinutes).subtract(MORNING_HOUR, "hour");
  return last && last.isAfter(startOf(event), "day") ? region.shortDate(last) : undefined;
}

/** "Until 22:00", or "Until Sun 17 Jan" */
export function until(event: Spanned): string | undefined {
  const { endsAt, startsAt, hasTime, utcOffsetMinutes } = event;
  const timed = hasTime && endsAt !== null && endsAt > startsAt;
  const end = lastDay(event) ?? (timed && region.clock(atVenue(endsAt, utcOffsetMinutes)));
  return end ? `Until ${end}` : undefined;
}

export function differsFromPhoneClock({ startsAt, utcOffsetMinutes }: Timed): boolean {
  return dayjs(startsAt).utcOffset() !== utcOffsetMinutes;
}

export function timeAgo(instant: string, now: number): string {
  const minutes = dayjs(now).diff(instant, "minute");
  if (minutes < 1) return "just now";
  if (minutes < 60) return `${minutes} min ago`;
  return minutes < 48 * 60 ? `${Math.floor(minutes / 60)} h ago` : `${Math.floor(minutes / (24 * 60))} days ago`;
}

export function isOver({ startsAt }: Timed, now: number): boolean {
  return dayjs(now).diff(startsAt, "hour") >= 24;
}
