import type { City } from "@meetup/contract";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useSettled } from "@/hooks/useSettled";
import { findCities } from "@/features/location/services/cities.service";

export function useCitySearch(typed: string): UseQueryResult<City[]> {
  const q = useSettled(typed.trim());
  return useQuery({
    queryKey: ["cities", q],
    queryFn: ({ signal }) => findCities(q, signal),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
