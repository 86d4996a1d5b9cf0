import { routes, type Card, type Decision, type EmptyReason } from "@meetup/contract";
import { createStore, type StoreApi } from "zustand";
import { failedWith, isRetryable } from "../../../services/api/apiError";
import { api } from "../../../services/api/client";
import { onSessionEnd } from "../../../services/session";
import { hideToast, showToast, useToast } from "../../../services/toasts";
import { announceMatches } from "./matchNews";

/** The next page is fetched once this few cards are left. */
const LOW_CARDS = 12;
const CLOSING_CODES = ["interest_required", "event_cancelled", "event_past", "forbidden", "not_found"] as const;

export type DeckState = {
  /** The top card first. */
  cards: Card[];
  /** Set once the server has nobody left to deal. */
  emptyReason: EmptyReason | null;
  loading: boolean;
  /** Why the last page did not come. */
  error: Error | null;
  /** The server's word that this member cannot browse this event. */
  refusal: Error | null;
  lastPass: Card | null;
};

export type Deck = {
  store: StoreApi<DeckState>;
  /** Fetches more cards if they are running low, and looks again if there are none. */
  refill: () => void;
  /** Finds out whether the deck has closed, leaving its cards as they are. */
  recheck: () => void;
  decide: (card: Card, decision: Decision) => void;
  undo: () => void;
  drop: (userId: string) => void;
};

// One line for all decks, which outlives their screens: the server must hear a pass before its undo.
let line: Promise<unknown> = Promise.resolve();
let sessionNumber = 0;
onSessionEnd(() => sessionNumber++);

function inLine(send: () => Promise<void>): void {
  const queuedIn = sessionNumber;
  line = line.then(() => (queuedIn === sessionNumber ? send() : undefined));
}

/** Decisions take effect at once and are sent in the background; one that fails brings its card back. */
export function createDeck(eventId: string): Deck {
  const params = { id: eventId };
  const store = createStore<DeckState>(() => ({
    cards: [],
    emptyReason: null,
    loading: false,
    error: null,
    refusal: null,
    lastPass: null,
  }));
  const { getState: now, setState: update } = store;
  /** Undefined before a walk through the pages, and null at its end. */
  let cursor: string | null | undefined;
  let dealt = new Set<string>();
  /** Swipes that failed, for Retry. */
  const unanswered = new Map<string, { card: Card; decision: Decision }>();
  /** Cards that came back. The server may still hold the first choice, so the next one goes as a correction. */
  const returned = new Set<string>();

  const holds = (card: Card): boolean => now().cards.some(({ id }) => id === card.id);
  const others = (userId: string): Card[] => now().cards.filter(({ id }) => id !== userId);

  function putOnTop(card: Card): void {
    dealt.add(card.id);
    returned.add(card.id);
    update({ cards: [card, ...others(card.id)], ...(now().lastPass?.id === card.id && { lastPass: null }) });
  }

  function fail(error: Error, otherwise?: () => void): void {
    if (failedWith(error, ...CLOSING_CODES)) update({ refusal: error });
    else if (!failedWith(error, "suspended", "unauthenticated")) otherwise?.();
  }

  async function fetchPage(): Promise<void> {
    if (!cursor) {
      // A new walk finds those who joined behind the last one. It waits, lest it deal those just decided on.
      dealt = new Set();
      await line;
    }
    const page = await api(routes.listPeople, { params, query: { cursor: cursor ?? undefined } });
    const fresh = page.items.filter(({ id }) => !dealt.has(id));
    for (const { id } of fresh) dealt.add(id);
    cursor = page.nextCursor;
    update({ cards: [...now().cards, ...fresh], emptyReason: page.emptyReason, refusal: null });
  }

  function refill(): void {
    const { cards, loading, refusal } = now();
    if (loading || (!refusal && cards.length > (cursor ? LOW_CARDS : 0))) return;
    if (refusal) {
      cursor = undefined;
      update({ cards: [] });
    }
    update({ loading: true, error: null });
    fetchPage().then(
      () => {
        update({ loading: false });
        if (!now().emptyReason) refill();
      },
      (error: Error) => {
        update({ loading: false, error });
        fail(error);
      },
    );
  }

  function retryUnanswered(): void {
    for (const { card, decision } of [...unanswered.values()]) decide(card, decision);
  }

  function decide(card: Card, decision: Decision): void {
    if (!holds(card)) return;
    const correction = returned.has(card.id);
    unanswered.delete(card.id);
    if (unanswered.size === 0 && useToast.getState()?.retry === retryUnanswered) hideToast();
    update({ cards: others(card.id), emptyReason: null, ...(decision === "pass" && { lastPass: card }) });
    inLine(async () => {
      try {
        const { match } = await api(routes.swipe, { params, body: { toUserId: card.id, decision, correction } });
        if (match) announceMatches([match]);
      } catch (error) {
        fail(error as Error, () => {
          unanswered.set(card.id, { card, decision });
          putOnTop(card);
          const lost =
            unanswered.size > 1 ? `${unanswered.size} choices were` : `Your ${decision} for ${card.displayName} was`;
          showToast(`${lost} not saved. ${(error as Error).message}`, retryUnanswered);
        });
      }
    });
    refill();
  }

  function sendUndo(card: Card): void {
    inLine(async () => {
      try {
        await api(routes.undoPass, { params: { id: card.id } });
      } catch (error) {
        if (!holds(card)) return;
        showToast(
          `Could not undo your pass. ${(error as Error).message}`,
          isRetryable(error) ? () => holds(card) && sendUndo(card) : undefined,
        );
      }
    });
  }

  return {
    store,
    refill,
    recheck: () => void api(routes.listPeople, { params }).catch((error: Error) => fail(error)),
    decide,
    undo() {
      const { lastPass } = now();
      if (!lastPass) return;
      putOnTop(lastPass);
      sendUndo(lastPass);
    },
    drop(userId) {
      unanswered.delete(userId);
      update({ cards: others(userId), ...(now().lastPass?.id === userId && { lastPass: null }) });
      refill();
    },
  };
}

/** The decks whose screens are open. */
export const openDecks = new Set<Deck>();

export function dropFromDecks(userId: string): void {
  for (const deck of openDecks) deck.drop(userId);
}
