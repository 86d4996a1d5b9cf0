import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useOnline } from "@/hooks/useOnline";
import { useServerEvent } from "@/hooks/useServerEvent";
import { useSettled } from "@/hooks/useSettled";
import { prefetchPicture } from "@/services/device/pictures";
import { createDeck, openDecks, type Deck, type DeckState } from "@/features/matching/services/deck";
import { undoableIn, useLastPass } from "@/features/matching/services/lastPass";
import { onSwipeRefused, swipeOutbox } from "@/features/matching/services/swipeOutbox";

const PHOTOS_AHEAD = 5;

export type OpenDeck = Deck &
  DeckState & {
    canUndo: boolean;
    /** How many choices wait for the network, once a try has failed. */ unsentCount: number;
  };

/** A deck of the calling component's own: give that a new key to start again. */
export function useDeck(eventId: string): OpenDeck {
  const [deck] = useState(() => createDeck(eventId));
  const state = useStore(deck.store);
  const canUndo = useLastPass(({ pass }) => undoableIn(eventId, pass) !== undefined);
  const unsentCount = swipeOutbox.useStore(({ entries }) => (entries[0]?.delayed ? entries.length : 0));
  const online = useOnline();
  const focused = useIsFocused();

  useEffect(() => {
    openDecks.add(deck);
    return () => void openDecks.delete(deck);
  }, [deck]);

  useEffect(() => {
    if (online && focused) deck.refill();
  }, [deck, online, focused]);

  useServerEvent("event:changed", (changed) => changed.eventId === eventId && deck.recheck());
  useEffect(() => onSwipeRefused((swipe) => swipe.eventId === eventId && deck.recheck()), [deck, eventId]);

  // The requests start between two decisions, and not in the frame that shows the next card.
  const cards = useSettled(state.cards);
  useEffect(() => {
    for (const { photos } of cards.slice(0, PHOTOS_AHEAD)) photos.slice(0, 1).forEach(prefetchPicture);
  }, [cards]);

  return { ...deck, ...state, canUndo, unsentCount };
}
