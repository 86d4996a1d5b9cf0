import { bounds, type DateRange, type EventFilters } from "@meetup/contract";
import { DAY, HOUR } from "../../infrastructure/time";
import { fromWallClock, toWallClock } from "../../infrastructure/zones";

type Span = [from: number, until: number];

function spanOfRange(range: DateRange, timeZone: string, now: number): Span {
  if (range === "week" || range === "month") return [now, now + (range === "week" ? 7 : 30) * DAY];
  const today = Math.floor(toWallClock(timeZone, now) / DAY) * DAY;
  if (range === "today") return [now, fromWallClock(timeZone, today + DAY)];
  const sunday = today + ((7 - new Date(today).getUTCDay()) % 7) * DAY;
  const fridayEvening = sunday - 2 * DAY + bounds.eveningHour * HOUR;
  return [fromWallClock(timeZone, fridayEvening), fromWallClock(timeZone, sunday + DAY)];
}

function spanOfDay(day: string, timeZone: string, now: number): Span {
  const midnight = Date.parse(day);
  // Far from now nothing is stored, and zones and PostgreSQL run out of years.
  if (Math.abs(midnight - now) > 3650 * DAY) return [now, now];
  return [fromWallClock(timeZone, midnight), fromWallClock(timeZone, midnight + DAY)];
}

/** When the events that a search finds may start, by the clocks at its anchor. With no day or range there is no end. */
export function periodOf(
  { range, day }: Pick<EventFilters, "range" | "day">,
  timeZone: string,
  now: Date,
): { from: Date; until: Date | null } {
  const spans = [
    ...(range ? [spanOfRange(range, timeZone, now.getTime())] : []),
    ...(day ? [spanOfDay(day, timeZone, now.getTime())] : []),
  ];
  return {
    from: new Date(Math.max(now.getTime(), ...spans.map(([from]) => from))),
    until: spans.length > 0 ? new Date(Math.min(...spans.map(([, until]) => until))) : null,
  };
}
