import { bounds, type EventFilters, type InterestKind, type ListedEvent, type LooserSearch } from "@meetup/contract";
import { CATEGORIES, RANGE_LABELS } from "./filters";

export const INTEREST_LABELS: Record<InterestKind, string> = { interested: "Interested", going: "Going" };

export function kilometres(distanceKm: number): string {
  return distanceKm < 1 ? "under 1 km" : `${Math.round(distanceKm).toLocaleString("en")} km`;
}

/** "2 km", or "in Berlin" for an event that could not be placed exactly. */
export function howFar({ approximate, distanceKm, cityName }: ListedEvent): string {
  return approximate || distanceKm === null ? `in ${cityName}` : kilometres(distanceKm);
}

export function dotted(...parts: (string | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** "Nothing matches “polka” in Concerts this week within 25 km of Berlin." */
export function whyEmpty({ q, category, withPeople, range, radiusKm }: EventFilters, place: string): string {
  const words = [
    q ? `Nothing matches “${q}”` : "Nothing is listed",
    category && `in ${CATEGORIES[category].label}`,
    withPeople && "with people going",
    range && RANGE_LABELS[range].toLowerCase(),
    `within ${radiusKm} km of ${place}.`,
  ];
  return words.filter(Boolean).join(" ");
}

export function suggestionLabel({ loosens, filters: { radiusKm, range }, found }: LooserSearch): string {
  const step = {
    radiusKm: `Widen to ${radiusKm} km`,
    range: range ? `Show ${RANGE_LABELS[range].toLowerCase()}` : "Show all dates",
    day: "Show all dates",
    evenings: "Show daytime events too",
    category: "Show all categories",
    withPeople: "Include events with nobody yet",
    q: "Clear the search",
    everything: `Show everything within ${radiusKm} km`,
  }[loosens];
  const count = found > bounds.eventsPerPage ? `${bounds.eventsPerPage}+` : found;
  return `${step} (${count} ${found === 1 ? "event" : "events"})`;
}
