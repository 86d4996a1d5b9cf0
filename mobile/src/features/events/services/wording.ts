import { bounds, type EventSummary, type InterestKind, type LooserSearch } from "@meetup/contract";
import dayjs from "dayjs";
import { region } from "@/services/region";
import { CATEGORIES } from "./categories";
import { RANGE_LABELS, type Filters } from "./filters";

export const INTEREST_LABELS: Record<InterestKind, string> = { interested: "Interested", going: "Going" };

/** "2 km", or "in Berlin" for an event that could not be placed exactly. */
export function howFar({ approximate, distanceKm, cityName }: EventSummary): string {
  return approximate || distanceKm === null ? `in ${cityName}` : region.distance(distanceKm);
}

/** The venue, or else whoever holds the event. */
export function hostOf({ venueName, organiser, source }: EventSummary): string {
  return venueName || organiser || source;
}

export function interestedLabel(count: number): string {
  return `${count.toLocaleString("en")} interested`;
}

export function toMeetLabel(band: number): string | undefined {
  return band > 0 ? `${band}+ people to meet` : undefined;
}

export function newPeopleLabel(count: number): string {
  return count === 1 ? "1 new person" : `${count.toLocaleString("en")} new people`;
}

export function dotted(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** "Nothing matches “polka” in Concerts this week within 25 km of Berlin." */
export function whyEmpty({ q, category, withPeople, range, day, evenings, radiusKm }: Filters, place: string): string {
  const words = [
    q ? `Nothing matches “${q}”` : "Nothing is listed",
    category && `in ${CATEGORIES[category].label}`,
    withPeople && "with people going",
    range && RANGE_LABELS[range].toLowerCase(),
    day && `on ${region.longDate(dayjs(day))}`,
    evenings && "in the evening",
    `within ${region.distance(radiusKm)} of ${place}.`,
  ];
  return words.filter(Boolean).join(" ");
}

export function suggestionLabel({ loosens, filters: { radiusKm, range }, found }: LooserSearch): string {
  const step = {
    radiusKm: `Widen to ${region.distance(radiusKm)}`,
    range: range ? `Show ${RANGE_LABELS[range].toLowerCase()}` : "Show all dates",
    day: "Show all dates",
    evenings: "Include the daytime",
    category: "Show all categories",
    withPeople: "Include events with nobody yet",
    q: "Clear the search",
    everything: `Show everything within ${region.distance(radiusKm)}`,
  }[loosens];
  const count = found > bounds.eventsPerPage ? `${bounds.eventsPerPage}+` : found;
  return `${step} (${count} ${found === 1 ? "event" : "events"})`;
}
