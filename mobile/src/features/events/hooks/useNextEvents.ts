import type { EventSummary, EventToMeetAt } from "@meetup/contract";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useAction, type Action } from "@/hooks/useAction";
import { eventKeys } from "@/features/events/services/eventKeys";
import {
  fetchNextEvents,
  refetchCrowds,
  saveInterest,
  type KnownEvent,
} from "@/features/events/services/events.service";
import { useOtherDates } from "./useEvents";

const OFFERED = 3;

export type EventOffer = { title: string; events: (EventToMeetAt & { reason?: string })[] };

/** What the end of an event's deck offers, and the one tap that marks an offer and then opens its deck. */
export function useNextEvents(
  from: KnownEvent | undefined,
  atEnd: boolean,
  openDeck: (eventId: string) => void,
): { offers: EventOffer[]; join: Action<EventSummary> } {
  const ended = atEnd ? from : undefined;
  const next = useQuery({
    queryKey: eventKeys.next(ended?.id ?? ""),
    queryFn: ended ? () => fetchNextEvents(ended.id) : skipToken,
    staleTime: 0,
  }).data;
  const dates = useOtherDates(ended).data ?? [];
  // Leaving a deck changes who is new, and who is left to meet.
  useEffect(() => refetchCrowds, []);

  const join = useAction(
    async ({ id, interest }: EventSummary) => {
      // One tap must never show a member who is hiding here.
      if (!interest) await saveInterest(id, { kind: "interested", hidden: from?.interest?.hidden || undefined });
    },
    { onSuccess: (_, { id }) => openDeck(id) },
  );

  const otherShows = next?.events.filter(({ showKey }) => !showKey || showKey !== from?.showKey) ?? [];
  const busiestDates = dates
    .filter(({ interest }) => !interest)
    .sort((one, other) => other.toMeet - one.toMeet || other.interestedCount - one.interestedCount);
  const offers = [
    { title: next?.sameDay ? "That day, with people going" : "Picks for you", events: otherShows.slice(0, OFFERED) },
    { title: "Other dates of this event", events: busiestDates.slice(0, OFFERED) },
  ];
  return { offers: offers.filter(({ events }) => events.length > 0), join };
}
