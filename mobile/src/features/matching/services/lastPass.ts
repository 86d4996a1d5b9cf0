import type { Card } from "@meetup/contract";
import { remembered, whenRestored } from "@/services/remembered";

/** After this, the stored card may no longer be true. */
const UNDO_MS = 24 * 60 * 60 * 1000;

type LastPass = { id: string; eventId: string; card: Card; at: number };

/** A member has one, as on the server, and it outlives the deck's screen. */
export const useLastPass = remembered<{ pass: LastPass | null }>("lastPass", { pass: null });

export function undoableIn(eventId: string, pass: LastPass | null): Card | undefined {
  return pass?.eventId === eventId && Date.now() - pass.at < UNDO_MS ? pass.card : undefined;
}

export async function forgetPassOn(userId: string): Promise<void> {
  await whenRestored(useLastPass);
  if (useLastPass.getState().pass?.card.id === userId) useLastPass.setState({ pass: null });
}
