import { peopleBand, type EventSummary } from "@meetup/contract";
import { memoized } from "../../infrastructure/memo";
import { MINUTE } from "../../infrastructure/time";

// A link's preview is fetched by a robot with no region, so a page follows the event's country.
const formatsOf = memoized((countryCode) => {
  const locale = countryCode === "US" ? "en-US" : "en-GB";
  const local = new Intl.Locale("und", { region: countryCode }).maximize();
  const { hour12 } = new Intl.DateTimeFormat(local, { hour: "numeric" }).resolvedOptions();
  return {
    date: new Intl.DateTimeFormat(locale, { weekday: "long", day: "numeric", month: "long", timeZone: "UTC" }),
    time: new Intl.DateTimeFormat("en-US", { timeStyle: "short", hourCycle: hour12 ? "h12" : "h23", timeZone: "UTC" }),
  };
});

/** "Friday, August 28 · 7:00 PM", by the venue's clocks. */
export function whenOf({ startsAt, utcOffsetMinutes, hasTime }: EventSummary, countryCode = "GB"): string {
  const { date, time } = formatsOf(countryCode);
  const atVenue = Date.parse(startsAt) + utcOffsetMinutes * MINUTE;
  return hasTime ? `${date.format(atVenue)} · ${time.format(atVenue)}` : date.format(atVenue);
}

export function whereOf({ venueName, organiser, cityName }: EventSummary): string {
  return [venueName || organiser, cityName].filter(Boolean).join(", ");
}

/** A band, and nothing below the first: a visitor must not be able to watch one person come or go. */
export function crowdOf({ interestedCount }: EventSummary): string | undefined {
  const band = peopleBand(interestedCount);
  return band > 0 ? `${band}+ people are interested` : undefined;
}
