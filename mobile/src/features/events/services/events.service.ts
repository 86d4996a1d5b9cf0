import { routes } from "@meetup/contract";
import type { EventFilters, EventSuggestions, EventSummary, EventToMeetAt, FullEvent } from "@meetup/contract";
import type { InterestKind, OwnEvent, Paged, PickedEvent, PublicEvent } from "@meetup/contract";
import type { InfiniteData, Query, QueryKey } from "@tanstack/react-query";
import { allPages } from "@/services/api/allPages";
import { api } from "@/services/api/client";
import { failedWith } from "@/services/api/apiError";
import { queryClient } from "@/services/queryCache";
import { eventKeys } from "./eventKeys";
import type { Filters } from "./filters";

const OPENED_EVENTS_KEPT = 20;

type Pages = InfiniteData<Paged<EventSummary>>;

/** A list's copy of an event, which has what only the detail has once that is loaded. */
export type KnownEvent = EventSummary & Partial<OwnEvent>;

export function fetchEventPage(filters: EventFilters, cursor?: string): Promise<Paged<EventSummary>> {
  return api(routes.listEvents, { query: { ...filters, cursor, brief: true } });
}

export async function fetchPicks(filters: EventFilters): Promise<PickedEvent[]> {
  return (await api(routes.listPicks, { query: { ...filters, brief: true } })).items;
}

export function fetchSuggestions(query: EventFilters): Promise<EventSuggestions> {
  return api(routes.suggestEvents, { query });
}

export function fetchOwnEvents(): Promise<OwnEvent[]> {
  return allPages((cursor) => api(routes.listOwnEvents, { query: { cursor } }));
}

/** The first page, which is weeks of even a daily show. */
export async function fetchOtherDates(id: string): Promise<EventToMeetAt[]> {
  return (await api(routes.listEventDates, { params: { id }, query: { brief: true } })).items;
}

export type NextEvents = { sameDay: boolean; events: PickedEvent[] };

/** Where else to look after an event's deck: that day's events with people or, with none, the member's picks. */
export async function fetchNextEvents(id: string): Promise<NextEvents> {
  const { items } = await api(routes.listSameDayEvents, { params: { id }, query: { brief: true } });
  if (items.length > 0) return { sameDay: true, events: items };
  try {
    return { sameDay: false, events: await fetchPicks({}) };
  } catch (error) {
    if (failedWith(error, "city_required")) return { sameDay: false, events: [] };
    throw error;
  }
}

export function fetchPublicEvent(id: string): Promise<PublicEvent> {
  return api(routes.readPublicEvent, { params: { id } });
}

function patchLists(eventId: string, change: Partial<EventSummary>): void {
  const patch = (event: EventSummary): EventSummary => (event.id === eventId ? { ...event, ...change } : event);
  for (const query of queryClient.getQueryCache().findAll({ queryKey: eventKeys.lists })) {
    const { data, dataUpdatedAt: updatedAt } = query.state as { data?: Pages; dataUpdatedAt: number };
    const pages = data?.pages.map((page) => ({ ...page, items: page.items.map(patch) }));
    // The rest of the list is as old as it was.
    if (pages) queryClient.setQueryData(query.queryKey, { ...data, pages }, { updatedAt });
  }
}

export async function fetchEvent(id: string, signal: AbortSignal): Promise<FullEvent> {
  const event = await api(routes.readEvent, { params: { id }, signal });
  const { interest, interestedCount, status, listed } = event;
  patchLists(event.id, { interest, interestedCount, status, listed });
  return event;
}

export function eventsIn(list: Pages | undefined): EventSummary[] {
  return list?.pages.flatMap(({ items }) => items) ?? [];
}

/** So that an event opens at once, and with no network. */
export function listedCopy(eventId: string): KnownEvent | undefined {
  return [
    ...(queryClient.getQueryData<OwnEvent[]>(eventKeys.own) ?? []),
    ...queryClient.getQueriesData<Pages>({ queryKey: eventKeys.lists }).flatMap(([, list]) => eventsIn(list)),
    ...queryClient.getQueriesData<PickedEvent[]>({ queryKey: eventKeys.pickRows }).flatMap(([, picks]) => picks ?? []),
  ].find(({ id }) => id === eventId);
}

export type SavedList = { filters: Filters; events: EventSummary[] };

function latestFirst(queryKey: QueryKey): Query[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey, predicate: ({ state }) => state.data !== undefined })
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt);
}

/** The list that the server last gave, with the filters that it was for. */
export function lastSavedList(): SavedList | undefined {
  const [latest] = latestFirst(eventKeys.lists);
  return latest && { filters: latest.queryKey.at(-1) as Filters, events: eventsIn(latest.state.data as Pages) };
}

/** Without `hidden`, the server keeps the member's last choice on this event. */
export type WantedMark = { kind: InterestKind; hidden?: boolean };

/** Null removes the mark. */
export async function saveInterest(id: string, wanted: WantedMark | null): Promise<void> {
  const params = { id };
  const interest = wanted
    ? await api(routes.markEvent, { params, body: wanted })
    : await api(routes.unmarkEvent, { params }).then(() => null);
  patchLists(id, { interest });
  // By the event's own id, since a link to a merged event is cached under the old one.
  queryClient.setQueriesData<FullEvent>({ queryKey: eventKeys.details }, (event) => {
    if (event?.id !== id) return undefined;
    const joined = Number(interest?.hidden === false) - Number(event.interest?.hidden === false);
    const interestedCount = Math.max(0, event.interestedCount + joined);
    return { ...event, interest, interestedCount, startsHidden: event.interest?.hidden ?? event.startsHidden };
  });
  refetchCrowds();
}

/** After the member has marked an event or been through a deck. */
export function refetchCrowds(): void {
  for (const queryKey of [eventKeys.details, eventKeys.own, eventKeys.offers]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

export function refetchEvents(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: eventKeys.all });
}

/** For a member who asked: unlike `refetchEvents`, it rejects when the server fails. */
export function refreshEvents(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: eventKeys.all }, { throwOnError: true });
}

/** Storage is small, so what is no longer shown must not crowd out the member's own events and chats. */
export function forgetOlderEvents(): void {
  const opened = latestFirst(eventKeys.details).slice(OPENED_EVENTS_KEPT);
  for (const queryKey of [eventKeys.lists, eventKeys.pickRows, ...opened.map((query) => query.queryKey)]) {
    queryClient.removeQueries({ queryKey, type: "inactive" });
  }
}
