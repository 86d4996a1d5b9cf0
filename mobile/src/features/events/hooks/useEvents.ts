import type { EventSuggestions, EventSummary, EventToMeetAt, FullEvent, LocationSetting } from "@meetup/contract";
import type { OwnEvent, PickedEvent } from "@meetup/contract";
import { skipToken, useInfiniteQuery, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import type { PagedQuery } from "@/hooks/usePagedQuery";
import { useServerEvent } from "@/hooks/useServerEvent";
import { failedWith } from "@/services/api/apiError";
import { showStoredFirst } from "@/services/firstScreen";
import { keptOffline } from "@/services/queryCache";
import { eventKeys } from "@/features/events/services/eventKeys";
import {
  eventsIn,
  fetchEvent,
  fetchEventPage,
  fetchOtherDates,
  fetchOwnEvents,
  fetchPicks,
  fetchSuggestions,
  forgetOlderEvents,
  listedCopy,
  refetchEvents,
  type KnownEvent,
} from "@/features/events/services/events.service";
import type { Filters } from "@/features/events/services/filters";

export function useEventList(location: LocationSetting, filters: Filters): PagedQuery<EventSummary> {
  const list = useInfiniteQuery({
    queryKey: eventKeys.list(location, filters),
    queryFn: ({ queryKey, pageParam }) => showStoredFirst(queryKey, () => fetchEventPage(filters, pageParam)),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: eventsIn,
    ...(filters.q ? {} : keptOffline),
  });
  const freshlyKeptAt = !filters.q && list.isFetchedAfterMount && list.isSuccess && list.dataUpdatedAt;
  useEffect(() => {
    if (freshlyKeptAt) forgetOlderEvents();
  }, [freshlyKeptAt]);
  return list;
}

/** Someone who searches knows what they want, and gets none. */
export function usePicks(location: LocationSetting, filters: Filters): UseQueryResult<PickedEvent[]> {
  const queryKey = eventKeys.picks(location, filters);
  const queryFn = filters.q ? skipToken : () => showStoredFirst(queryKey, () => fetchPicks(filters));
  return useQuery({ queryKey, queryFn, ...keptOffline });
}

export function useSuggestions(
  location: LocationSetting,
  filters: Filters,
  enabled: boolean,
): UseQueryResult<EventSuggestions> {
  const queryKey = eventKeys.suggestions(location, filters);
  return useQuery({ queryKey, queryFn: () => fetchSuggestions(filters), enabled });
}

/** Everything that the member marked. */
export function useOwnEvents({ fresh = false } = {}): UseQueryResult<OwnEvent[]> {
  return useQuery({
    queryKey: eventKeys.own,
    queryFn: () => showStoredFirst(eventKeys.own, fetchOwnEvents),
    refetchOnMount: fresh ? "always" : true,
    ...keptOffline,
  });
}

export function useOtherDates(event: EventSummary | undefined): UseQueryResult<EventToMeetAt[]> {
  const queryFn = event?.showKey ? () => fetchOtherDates(event.id) : skipToken;
  return useQuery({ queryKey: eventKeys.dates(event?.id ?? ""), queryFn });
}

type EventQuery = Omit<UseQueryResult<FullEvent>, "data"> & { data: KnownEvent | undefined; gone: boolean };

/** One event, from a list until the server has answered. */
export function useEvent(eventId: string): EventQuery {
  const query = useQuery({
    queryKey: eventKeys.detail(eventId),
    queryFn: ({ signal }) => fetchEvent(eventId, signal),
    staleTime: 0,
    ...keptOffline,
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
