import { routes, type Card, type Decision, type EmptyReason } from "@meetup/contract";
import { createStore, type StoreApi } from "zustand";
import { failedWith, isRetryable } from "@/services/api/apiError";
import { api } from "@/services/api/client";
import { hideToast, showToast, useToast } from "@/services/toasts";
import { announceMatches } from "./matchNews";
import { lineAnswered, sendInLine } from "./swipeLine";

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

type Choice = { card: Card; decision: Decision; failed: boolean };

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
  /** The member's latest choice on each card, unless they took it back. */
  const choices = new Map<string, Choice>();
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
      await lineAnswered();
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

  const failedChoices = (): Choice[] => [...choices.values()].filter(({ failed }) => failed);

  function retry(): void {
    for (const { card, decision } of failedChoices()) decide(card, decision);
  }

  function bringBack(choice: Choice, error: Error): void {
    const { card, decision } = choice;
    if (choices.get(card.id) !== choice) return;
    choice.failed = true;
    putOnTop(card);
    const count = failedChoices().length;
    const lost = count > 1 ? `${count} choices were` : `Your ${decision} for ${card.displayName} was`;
    showToast(`${lost} not saved. ${error.message}`, retry);
  }

  function decide(card: Card, decision: Decision): void {
    if (!holds(card)) return;
    const choice = { card, decision, failed: false };
    choices.set(card.id, choice);
    if (useToast.getState()?.retry === retry && failedChoices().length === 0) hideToast();
    update({ cards: others(card.id), emptyReason: null, ...(decision === "pass" && { lastPass: card }) });
    const body = { toUserId: card.id, decision, correction: returned.has(card.id) };
    sendInLine(() => api(routes.swipe, { params, body }), {
      onReply: ({ match }) => match && announceMatches([match]),
      onFailure: (error) => fail(error, () => bringBack(choice, error)),
    });
    refill();
  }

  function sendUndo(card: Card): void {
    sendInLine(() => api(routes.undoPass, { params: { id: card.id } }), {
      onFailure(error) {
        const again = isRetryable(error) ? () => holds(card) && sendUndo(card) : undefined;
        if (holds(card)) showToast(`Could not undo your pass. ${error.message}`, again);
      },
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
      choices.delete(lastPass.id);
      putOnTop(lastPass);
      sendUndo(lastPass);
    },
    drop(userId) {
      choices.delete(userId);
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
