import type { Category } from "@meetup/contract";
import type { IconName } from "@/components/ui/Icon";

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
