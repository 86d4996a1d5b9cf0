import { bounds, type Message } from "@meetup/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { onSessionEnd } from "@/services/session";
import { sendFrame } from "@/services/socket/memberSocket";

/** A message that the server has not confirmed. It is on its way unless it has a `failure`. */
export type Unsent = { clientId: string; conversationId: string; text: string; failure?: string };

type Outbox = { unsent: Unsent[]; drafts: Record<string, string> };

const NO_ANSWER = "Not sent. Check your connection.";
const EMPTY: Outbox = { unsent: [], drafts: {} };

export const useOutbox = create<Outbox>()(
  persist(() => EMPTY, {
    name: "outbox",
    storage: createJSONStorage(() => AsyncStorage),
    // After a restart nothing goes out by itself: the member may no longer mean it.
    partialize: ({ unsent, drafts }) => ({ drafts, unsent: unsent.map((one) => ({ ...one, failure: NO_ANSWER })) }),
  }),
);

const deadlines = new Map<string, ReturnType<typeof setTimeout>>();

function stopWaiting(clientId: string): void {
  clearTimeout(deadlines.get(clientId));
  deadlines.delete(clientId);
}

function drop(isGone: (one: Unsent) => boolean): void {
  const { unsent } = useOutbox.getState();
  const gone = unsent.filter(isGone);
  for (const { clientId } of gone) stopWaiting(clientId);
  if (gone.length > 0) useOutbox.setState({ unsent: unsent.filter((one) => !isGone(one)) });
}

function transmit({ conversationId, text, clientId }: Unsent): void {
  sendFrame({ type: "message:send", data: { conversationId, text, clientId } });
}

export function saveDraft(conversationId: string, text: string): void {
  useOutbox.setState(({ drafts: { [conversationId]: _former, ...others } }) => ({
    drafts: text ? { ...others, [conversationId]: text } : others,
  }));
}

/** A retry keeps its `clientId`, so a message that did arrive the first time is not stored again. */
export function submit({ failure: _failure, ...message }: Unsent): void {
  drop(({ clientId }) => clientId === message.clientId);
  useOutbox.setState(({ unsent }) => ({ unsent: [...unsent, message] }));
  const deadline = setTimeout(() => markFailed(message.clientId, NO_ANSWER), bounds.requestTimeoutMs);
  deadlines.set(message.clientId, deadline);
  transmit(message);
}

export function sendDraft(conversationId: string, text: string): void {
  // `randomUUID` is missing from a web page that is served over plain HTTP.
  submit({ clientId: `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`, conversationId, text });
  saveDraft(conversationId, "");
}

export function resendWaiting(): void {
  for (const one of useOutbox.getState().unsent) if (!one.failure) transmit(one);
}

export function markFailed(clientId: string, failure: string): void {
  stopWaiting(clientId);
  useOutbox.setState(({ unsent }) => ({
    unsent: unsent.map((one) => (one.clientId === clientId ? { ...one, failure } : one)),
  }));
}

export function confirmSent(stored: Pick<Message, "clientId">[]): void {
  drop((one) => stored.some(({ clientId }) => clientId === one.clientId));
}

export function abandon({ clientId }: Unsent): void {
  drop((one) => one.clientId === clientId);
}

export function discardUnsent(conversationId: string): void {
  drop((one) => one.conversationId === conversationId);
  saveDraft(conversationId, "");
}

onSessionEnd(() => {
  drop(() => true);
  useOutbox.setState(EMPTY);
});
