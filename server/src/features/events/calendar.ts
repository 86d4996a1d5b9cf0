import { fillPath, routes } from "@meetup/contract";
import ICAL from "ical.js";
import { sql } from "../../infrastructure/database";
import { Refusal } from "../../infrastructure/refusal";
import { sameSecret, type KeyedHash } from "../../infrastructure/secrets";
import type { Services } from "../../infrastructure/services";
import { HOUR, utcDate } from "../../infrastructure/time";
import { toWallClock } from "../../infrastructure/zones";
import { eventMeantBy, noSuchEvent } from "../eventRules";
import { EVENT_COLUMNS, joinMark, type EventRow } from "./eventRows";

// Calendars draw an event with no end as a sliver.
const ASSUMED_LENGTH = 2 * HOUR;

/** The key names no member, so the link says nothing about who opened it. */
export function calendarUrl(keyedHash: KeyedHash, id: string): string {
  return `${fillPath(routes.readEventCalendar.path, { id })}?key=${keyedHash("calendar", id)}`;
}

function utcTime(epochMs: number): ICAL.Time {
  return ICAL.Time.fromJSDate(new Date(epochMs), true);
}

function timesOf({ startsAt, endsAt, hasTime, timeZone }: EventRow): Record<string, ICAL.Time> {
  const start = Date.parse(startsAt);
  const end = Math.max(start, Date.parse(endsAt ?? startsAt));
  if (hasTime) return { dtstart: utcTime(start), dtend: utcTime(end > start ? end : start + ASSUMED_LENGTH) };
  const dayOf = (epochMs: number): ICAL.Time =>
    ICAL.Time.fromDateString(utcDate(new Date(toWallClock(timeZone, epochMs))));
  // The end is the day after the last one, and an event that ends at midnight does not take up the next day.
  return { dtstart: dayOf(start), dtend: dayOf(Math.max(start, end - 1)).adjust(1, 0, 0, 0) };
}

export async function calendarFile({ db, keyedHash, settings }: Services, id: string, key: string): Promise<string> {
  if (!sameSecret(key, keyedHash("calendar", id))) {
    throw new Refusal("unauthenticated", "Open the event in the app to add it to a calendar.");
  }
  const event = await db.maybe<EventRow & { sequence: number }>(sql`
    SELECT ${EVENT_COLUMNS}, e.sequence FROM events e ${joinMark(null)} WHERE e.id = ${eventMeantBy(id)} AND NOT e.withdrawn`);
  if (!event) throw noSuchEvent();

  const entry = new ICAL.Component("vevent");
  const properties = {
    uid: `${id}@${new URL(settings.publicUrl).hostname}`,
    dtstamp: utcTime(Date.parse(event.lastSyncedAt)),
    sequence: event.sequence,
    ...timesOf(event),
    summary: event.title,
    location: [event.venueName, event.addressText].filter(Boolean).join(", "),
    description: `${event.description}\n\nConfirm details with the organiser.`.trim(),
    url: URL.parse(event.officialUrl)?.href,
    status: event.status === "cancelled" ? "CANCELLED" : "CONFIRMED",
  };
  for (const [name, value] of Object.entries(properties)) {
    if (value === undefined || value === "") continue;
    // The library escapes a line feed but not a carriage return, which would end the property.
    entry.addPropertyWithValue(name, typeof value === "string" ? value.replace(/\r\n?/g, "\n") : value);
  }
  const calendar = new ICAL.Component("vcalendar");
  calendar.addPropertyWithValue("version", "2.0");
  calendar.addPropertyWithValue("prodid", "-//Event Meetup Dating//EN");
  calendar.addSubcomponent(entry);
  return `${calendar.toString()}\r\n`;
}
