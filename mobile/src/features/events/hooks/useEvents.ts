import type { EventFilters, EventSuggestions, FullEvent, ListedEvent, LocationSetting } from "@meetup/contract";
import { useInfiniteQuery, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import type { PagedQuery } from "@/hooks/usePagedQuery";
import { useServerEvent } from "@/hooks/useServerEvent";
import { failedWith } from "@/services/api/apiError";
import { keptOffline } from "@/services/queryCache";
import { eventKeys } from "@/features/events/services/eventKeys";
import {
  fetchEvent,
  fetchEventPage,
  fetchOwnEvents,
  fetchSuggestions,
} from "@/features/events/services/events.service";
import {
  forgetOtherLists,
  listedCopy,
  refetchEvents,
  type KnownEvent,
} from "@/features/events/services/events.service";

export function useEventList(location: LocationSetting, filters: EventFilters): PagedQuery<ListedEvent> {
  const list = useInfiniteQuery({
    queryKey: eventKeys.list(location, filters),
    queryFn: ({ pageParam }) => fetchEventPage(filters, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    ...(filters.q ? {} : keptOffline),
  });
  const freshlyKeptAt = !filters.q && list.isFetchedAfterMount && list.isSuccess && list.dataUpdatedAt;
  useEffect(() => {
    if (freshlyKeptAt) forgetOtherLists();
  }, [freshlyKeptAt]);
  return list;
}

export function useSuggestions(location: LocationSetting, filters: EventFilters): UseQueryResult<EventSuggestions> {
  return useQuery({ queryKey: eventKeys.suggestions(location, filters), queryFn: () => fetchSuggestions(filters) });
}

/** Everything that the member marked. */
export function useOwnEvents(): UseQueryResult<FullEvent[]> {
  return useQuery({ queryKey: eventKeys.own, queryFn: fetchOwnEvents, ...keptOffline });
}

type EventQuery = Omit<UseQueryResult<FullEvent>, "data"> & { data: KnownEvent | undefined; gone: boolean };

/** One event, from a list until the server has answered. */
export function useEvent(eventId: string): EventQuery {
  const query = useQuery({
    queryKey: eventKeys.detail(eventId),
    queryFn: ({ signal }) => fetchEvent(eventId, signal),
    staleTime: 0,
  });
  const gone = failedWith(query.error, "not_found", "invalid_input");
  return { ...query, gone, data: gone ? undefined : (query.data ?? listedCopy(eventId)) };
}

/** Keeps the member's own events on the phone, and every event current as imports change it. */
export function useLiveEvents(): void {
  useOwnEvents();
  useServerEvent("event:changed", refetchEvents);
  useServerEvent("connected", refetchEvents);
}
