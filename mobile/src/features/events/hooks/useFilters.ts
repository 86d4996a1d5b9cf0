import type { EventFilters, LocationSetting } from "@meetup/contract";
import { useState } from "react";
import { useAction } from "@/hooks/useAction";
import { useSettled } from "@/hooks/useSettled";
import { saveRadius } from "@/features/location/services/location.service";
import { useKeptFilters } from "@/features/events/services/filters";

export type Filters = EventFilters & { radiusKm: number };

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
  return { filters: { ...kept, radiusKm, q }, apply, typed, setTyped };
}
