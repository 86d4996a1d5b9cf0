import { routes } from "@meetup/contract";
import type { EventFilters, EventSuggestions, FullEvent, Interest, ListedEvent, Paged } from "@meetup/contract";
import type { InfiniteData } from "@tanstack/react-query";
import { allPages } from "@/services/api/allPages";
import { api } from "@/services/api/client";
import { queryClient } from "@/services/queryCache";
import { eventKeys } from "./eventKeys";

type Pages = InfiniteData<Paged<ListedEvent>>;

/** A list's copy of an event, which has what only the detail has once that is loaded. */
export type KnownEvent = ListedEvent & Partial<FullEvent>;

export function fetchEventPage(filters: EventFilters, cursor?: string): Promise<Paged<ListedEvent>> {
  return api(routes.listEvents, { query: { ...filters, cursor } }) as Promise<Paged<ListedEvent>>;
}

export function fetchSuggestions(query: EventFilters): Promise<EventSuggestions> {
  return api(routes.suggestEvents, { query });
}

export function fetchOwnEvents(): Promise<FullEvent[]> {
  return allPages((cursor) => api(routes.listOwnEvents, { query: { cursor } }));
}

function patchLists(eventId: string, change: Partial<ListedEvent>): void {
  const patch = (event: ListedEvent): ListedEvent => (event.id === eventId ? { ...event, ...change } : event);
  for (const query of queryClient.getQueryCache().findAll({ queryKey: eventKeys.lists })) {
    const { data, dataUpdatedAt: updatedAt } = query.state as { data?: Pages; dataUpdatedAt: number };
    const pages = data?.pages.map((page) => ({ ...page, items: page.items.map(patch) }));
    // The rest of the list is as old as it was.
    if (pages) queryClient.setQueryData(query.queryKey, { ...data, pages }, { updatedAt });
  }
}

export async function fetchEvent(id: string, signal: AbortSignal): Promise<FullEvent> {
  const event = await api(routes.readEvent, { params: { id }, signal });
  patchLists(event.id, { interest: event.interest, interestedCount: event.interestedCount });
  return event;
}

/** So that an event opens at once, and with no network. */
export function listedCopy(eventId: string): KnownEvent | undefined {
  const own = queryClient.getQueryData<FullEvent[]>(eventKeys.own) ?? [];
  const pages = queryClient
    .getQueriesData<Pages>({ queryKey: eventKeys.lists })
    .flatMap(([, list]) => list?.pages ?? []);
  return [...own, ...pages.flatMap(({ items }) => items)].find(({ id }) => id === eventId);
}

/** Null removes the mark. */
export async function saveInterest(id: string, wanted: Interest | null): Promise<void> {
  const params = { id };
  const interest = wanted
    ? await api(routes.markEvent, { params, body: wanted })
    : await api(routes.unmarkEvent, { params }).then(() => null);
  patchLists(id, { interest });
  // By the event's own id, since a link to a merged event is cached under the old one.
  queryClient.setQueriesData<FullEvent>({ queryKey: eventKeys.details }, (event) =>
    event?.id === id ? { ...event, interest } : undefined,
  );
  for (const queryKey of [eventKeys.details, eventKeys.own]) void queryClient.invalidateQueries({ queryKey });
}

export function refetchEvents(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: eventKeys.all });
}

/** Storage is small, so lists that are no longer shown must not crowd out the member's own events and chats. */
export function forgetOtherLists(): void {
  queryClient.removeQueries({ queryKey: eventKeys.lists, type: "inactive" });
}
