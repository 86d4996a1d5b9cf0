import type { LocationSetting } from "@meetup/contract";
import dayjs from "dayjs";
import { useState } from "react";
import { useAction } from "@/hooks/useAction";
import { useSettled } from "@/hooks/useSettled";
import { saveRadius } from "@/features/location/services/location.service";
import { useKeptFilters, type Filters } from "@/features/events/services/filters";

type FilterControls = {
  filters: Filters;
  /** Replaces them all. */
  apply: (filters: Filters) => void;
  /** The search box's text, or null while it is closed. */
  typed: string | null;
  setTyped: (text: string | null) => void;
};

export function useFilters({ radiusKm }: LocationSetting): FilterControls {
  const kept = useKeptFilters();
  const [typed, setTyped] = useState<string | null>(null);
  const q = useSettled(typed?.trim() ?? "") || undefined;
  const radius = useAction(saveRadius);

  function apply({ q: wantedSearch, radiusKm: wantedRadius, ...toKeep }: Filters): void {
    useKeptFilters.setState(toKeep, true);
    if (q && !wantedSearch) setTyped(null);
    if (wantedRadius !== radiusKm) radius.run(wantedRadius);
  }
  const day = kept.day && !dayjs().isAfter(kept.day, "day") ? kept.day : undefined;
  return { filters: { ...kept, day, radiusKm, q }, apply, typed, setTyped };
}
