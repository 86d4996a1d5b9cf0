import { routes, type Card, type Decision, type EmptyReason } from "@meetup/contract";
import { createStore, type StoreApi } from "zustand";
import { failedWith } from "@/services/api/apiError";
import { api } from "@/services/api/client";
import { onBlock } from "@/features/safety/services/safety.service";
import { undoableIn, useLastPass } from "./lastPass";
import { decidedButUnsent, swipeOutbox, type Swipe } from "./swipeOutbox";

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

/** Decisions take effect at once, and the outbox sees them to the server. */
export function createDeck(eventId: string): Deck {
  const params = { id: eventId };
  const store = createStore<DeckState>(() => ({
    cards: [],
    emptyReason: null,
    loading: false,
    error: null,
    refusal: null,
  }));
  const { getState: now, setState: update } = store;
  /** Undefined before a walk through the pages, and null at its end. */
  let cursor: string | null | undefined;
  /** Who must not come again in this walk: they were dealt, or decided on before the server knew. */
  let dealt = new Set<string>();
  let walkFoundAny = false;
  /** Cards that Undo brought back. */
  const returned = new Set<string>();

  const others = (userId: string): Card[] => now().cards.filter(({ id }) => id !== userId);

  function closeIfRefused(error: Error): void {
    if (failedWith(error, ...CLOSING_CODES)) update({ refusal: error });
  }

  function send({ id, displayName }: Card, decision: Swipe["decision"], passId?: string): string {
    return swipeOutbox.add({ eventId, person: { id, displayName }, decision, correction: returned.has(id), passId });
  }

  async function fetchPage(): Promise<void> {
    if (!cursor) {
      // A new walk finds those who joined behind the last one.
      dealt = await decidedButUnsent();
      walkFoundAny = false;
    }
    const page = await api(routes.listPeople, { params, query: { cursor: cursor ?? undefined } });
    const fresh = page.items.filter(({ id }) => !dealt.has(id));
    for (const { id } of fresh) dealt.add(id);
    walkFoundAny ||= fresh.length > 0;
    cursor = page.nextCursor;
    const emptyReason = page.emptyReason ?? (cursor || walkFoundAny ? null : "all_seen");
    update({ cards: [...now().cards, ...fresh], emptyReason, refusal: null });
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
        closeIfRefused(error);
      },
    );
  }

  return {
    store,
    refill,
    recheck: () => void api(routes.listPeople, { params }).catch(closeIfRefused),
    decide(card, decision) {
      if (!now().cards.some(({ id }) => id === card.id)) return;
      const id = send(card, decision);
      if (decision === "pass") useLastPass.setState({ pass: { id, eventId, card, at: Date.now() } });
      update({ cards: others(card.id), emptyReason: null });
      refill();
    },
    undo() {
      const { pass } = useLastPass.getState();
      const card = undoableIn(eventId, pass);
      if (!card) return;
      useLastPass.setState({ pass: null });
      dealt.add(card.id);
      returned.add(card.id);
      send(card, "undo", pass?.id);
      update({ cards: [card, ...others(card.id)] });
    },
    drop(userId) {
      update({ cards: others(userId) });
      refill();
    },
  };
}

/** The decks whose screens are open. */
export const openDecks = new Set<Deck>();

onBlock((userId) => {
  for (const deck of openDecks) deck.drop(userId);
});
