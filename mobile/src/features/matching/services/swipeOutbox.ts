import { routes, type Decision } from "@meetup/contract";
import { api } from "@/services/api/client";
import { createOutbox } from "@/services/outbox";
import { showToast } from "@/services/toasts";
import { announceMatches } from "./matchNews";

export type Swipe = {
  eventId: string;
  person: { id: string; displayName: string };
  /** `undo` takes back the pass before it. */
  decision: Decision | "undo";
  /** The server may still hold an earlier choice on this person, which this one replaces. */
  correction?: boolean;
  /** On an undo, the id of its pass. */
  passId?: string;
};

// A swipe is stored at once. Its request waits this long, so that the next card is painted first.
const SENT_AFTER_MS = 150;

const refusalListeners = new Set<(swipe: Swipe) => void>();

/** Returns the function that stops listening. */
export function onSwipeRefused(listener: (swipe: Swipe) => void): () => void {
  refusalListeners.add(listener);
  return () => void refusalListeners.delete(listener);
}

export const swipeOutbox = createOutbox<Swipe>("swipes", {
  // One queue for all decks: the server can undo only the last pass that it heard of.
  queueOf: () => "swipes",
  async deliver({ id, askedAt, item: { eventId, person, decision, correction, passId } }, signal) {
    if (Date.now() - askedAt < SENT_AFTER_MS) await new Promise((resolve) => setTimeout(resolve, SENT_AFTER_MS));
    if (decision === "undo")
      return api(routes.undoPass, { params: { id: person.id }, query: { clientId: passId }, signal });
    const body = { toUserId: person.id, decision, correction, clientId: id };
    const { match } = await api(routes.swipe, { params: { id: eventId }, body, signal });
    if (match) announceMatches([match]);
  },
  // No retry would be answered otherwise, so it must not hold up the others.
  onRefused({ id, item }, error) {
    const { decision, person } = item;
    const lost =
      decision === "undo" ? "Could not undo your pass" : `Your ${decision} for ${person.displayName} was not saved`;
    showToast(`${lost}. ${error.message}`);
    swipeOutbox.remove((entry) => entry.id === id);
    for (const listener of refusalListeners) listener(item);
  },
});

/** Those on whom the member has decided, though the server may not know it yet. */
export async function decidedButUnsent(): Promise<Set<string>> {
  await swipeOutbox.whenRestored();
  const decided = new Set<string>();
  for (const { item } of swipeOutbox.useStore.getState().entries) {
    if (item.decision === "undo") decided.delete(item.person.id);
    else decided.add(item.person.id);
  }
  return decided;
}
