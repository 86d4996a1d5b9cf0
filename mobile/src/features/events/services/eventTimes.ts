import type { EventBrief, ListedEvent } from "@meetup/contract";
import dayjs, { type Dayjs } from "dayjs";
import utc from "dayjs/plugin/utc";

dayjs.extend(utc);

type Timed = Pick<EventBrief, "startsAt" | "utcOffsetMinutes" | "hasTime">;

const EVENING_HOUR = 17;

/** What the venue's clocks show, whatever the phone's zone. */
function atVenue(instant: string | number, offsetMinutes: number): Dayjs {
  return dayjs.utc(instant).add(offsetMinutes, "minute");
}

function startOf({ startsAt, utcOffsetMinutes }: Timed): Dayjs {
  return atVenue(startsAt, utcOffsetMinutes);
}

/** "Fri 8 Jan" */
export function shortDate(event: Timed): string {
  return startOf(event).format("ddd D MMM");
}

/** "Fri 8 Jan · 19:00" */
export function shortStart(event: Timed): string {
  return event.hasTime ? `${shortDate(event)} · ${startOf(event).format("HH:mm")}` : shortDate(event);
}

/** "Friday 8 January", with the year unless it is this one. */
export function longDate(event: Timed, now = Date.now()): string {
  const start = startOf(event);
  return start.format(start.year() === dayjs(now).year() ? "dddd D MMMM" : "dddd D MMMM YYYY");
}

/** "Friday 8 January, 19:00" */
export function longStart(event: Timed): string {
  return event.hasTime ? `${longDate(event)}, ${startOf(event).format("HH:mm")}` : longDate(event);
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

function daysAhead(event: ListedEvent, now: number): number {
  return startOf(event).startOf("day").diff(atVenue(now, event.currentOffsetMinutes).startOf("day"), "day");
}

function dayHeading(first: ListedEvent, now: number): string {
  const days = daysAhead(first, now);
  if (days === 0) return first.hasTime && startOf(first).hour() >= EVENING_HOUR ? "Tonight" : "Today";
  return { [-1]: "Yesterday", 1: "Tomorrow" }[days] ?? longDate(first, now);
}

export type AgendaLine = string | ListedEvent;

/** Events by date, each day under its heading, and then those that are over, latest first. */
export function underDayHeadings(events: ListedEvent[], now: number): AgendaLine[] {
  // An event that moved during a scroll arrives in its old place.
  const byDate = [...events].sort((one, other) => Date.parse(one.startsAt) - Date.parse(other.startsAt));
  const lines: AgendaLine[] = [];
  let lastDay = -Infinity;
  for (const event of byDate.filter((each) => !isOver(each, now))) {
    // Venues on either side of a zone's border can disagree about the day, and no heading may come twice.
    const day = startOf(event).startOf("day").valueOf();
    if (day > lastDay) lines.push(dayHeading(event, now));
    lastDay = Math.max(day, lastDay);
    lines.push(event);
  }
  const over = byDate.filter((event) => isOver(event, now)).reverse();
  return over.length > 0 ? [...lines, "Past", ...over] : lines;
}
