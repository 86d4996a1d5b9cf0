import type { Category, DateRange, EventFilters } from "@meetup/contract";
import type { IconName } from "@/components/ui/Icon";
import { remembered } from "@/services/remembered";

export type KeptFilters = Pick<EventFilters, "range" | "category" | "withPeople">;

/** The radius is kept on the server with the location setting, and a search is not kept at all. */
export const useKeptFilters = remembered<KeptFilters>("eventFilters", {});

export const RANGE_LABELS: Record<DateRange, string> = {
  today: "Today",
  weekend: "This weekend",
  week: "This week",
  month: "This month",
};

export const CATEGORIES: Record<Category, { label: string; icon: IconName }> = {
  concert: { label: "Concerts", icon: "musical-notes" },
  nightlife: { label: "Nightlife", icon: "moon" },
  festival: { label: "Festivals", icon: "sparkles" },
  comedy: { label: "Comedy", icon: "happy" },
  arts: { label: "Arts", icon: "color-palette" },
  film: { label: "Film", icon: "film" },
  sports: { label: "Sports", icon: "football" },
  food: { label: "Food", icon: "restaurant" },
  community: { label: "Community", icon: "people" },
  other: { label: "Other", icon: "ticket" },
};
