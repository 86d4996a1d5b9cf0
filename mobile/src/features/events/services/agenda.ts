import type { EventSummary } from "@meetup/contract";
import { bounds } from "@meetup/contract/limits";
import { atVenue, isOver, longDate, startOf } from "./eventTimes";

/** A heading, or an event. */
export type AgendaItem<Event> = string | Event;

// A longer day arrives over several pages, its untimed events last: they would land above the reader, unseen.
const SHORT_DAY = 20;

function nameOfDay(event: EventSummary, now: number): string {
  const today = atVenue(now, event.currentOffsetMinutes).startOf("day");
  const ahead = startOf(event).startOf("day").diff(today, "day");
  return { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" }[ahead] ?? longDate(event, now);
}

function under<Event>(heading: string, events: Event[]): AgendaItem<Event>[] {
  return events.length > 0 ? [heading, ...events] : [];
}

function itemsOfDay<Event extends EventSummary>(name: string, events: Event[]): AgendaItem<Event>[] {
  const untimed = events.filter(({ hasTime }) => !hasTime);
  const [leading, trailing] = events.length <= SHORT_DAY ? [untimed, []] : [[], untimed];
  const timed = events.filter(({ hasTime }) => hasTime);
  const isTonight = (event: Event): boolean => name === "Today" && startOf(event).hour() >= bounds.eveningHour;
  return [
    ...under(name, [...leading, ...timed.filter((event) => !isTonight(event))]),
    ...under("Tonight", timed.filter(isTonight)),
    ...under(`${name}, no set time`, trailing),
  ];
}

/** Events by date, each day under its heading, and then those that are over, latest first. */
export function underDayHeadings<Event extends EventSummary>(events: Event[], now: number): AgendaItem<Event>[] {
  // An event that moved during a scroll arrives in its old place.
  const byDate = [...events].sort((one, other) => Date.parse(one.startsAt) - Date.parse(other.startsAt));
  const days: { date: number; name: string; events: Event[] }[] = [];
  for (const event of byDate.filter((each) => !isOver(each, now))) {
    // Venues on either side of a zone's border can disagree about the day, and no heading may come twice.
    const date = startOf(event).startOf("day").valueOf();
    const day = days.at(-1);
    if (day && date <= day.date) day.events.push(event);
    else days.push({ date, name: nameOfDay(event, now), events: [event] });
  }
  const over = byDate.filter((event) => isOver(event, now)).reverse();
  return [...days.flatMap((day) => itemsOfDay(day.name, day.events)), ...under("Past", over)];
}

/** Each show once, on its first date. A later date keeps its own row if anyone has marked it. */
export function foldRepeats(events: EventSummary[]): { shown: EventSummary[]; withMoreDates: Set<string> } {
  const firstDates = new Map<string, string>();
  const withMoreDates = new Set<string>();
  const shown = events.filter(({ id, showKey, interest, interestedCount }) => {
    const first = showKey && firstDates.get(showKey);
    if (first) withMoreDates.add(first);
    else if (showKey) firstDates.set(showKey, id);
    return !first || interest !== null || interestedCount > 0;
  });
  return { shown, withMoreDates };
}
