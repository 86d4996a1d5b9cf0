import type { DateRange, EventFilters } from "@meetup/contract";
import { remembered } from "@/services/remembered";

export type Filters = EventFilters & { radiusKm: number };

/** The radius is kept on the server with the location setting, and a search is not kept at all. */
export const useKeptFilters = remembered<Omit<Filters, "radiusKm" | "q">>("eventFilters", {});

export const RANGE_LABELS: Record<DateRange, string> = {
  today: "Today",
  weekend: "This weekend",
  week: "This week",
  month: "This month",
};

export type When = Pick<Filters, "range" | "day">;

/** A range and a day replace each other, and choosing the one in use clears it. */
export function toggleWhen(filters: Filters, { range, day }: When): Filters {
  const inUse = filters.range === range && filters.day === day;
  return { ...filters, range: inUse ? undefined : range, day: inUse ? undefined : day };
}
