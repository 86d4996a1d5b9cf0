import type { Message } from "@meetup/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { ApiError, failedWith } from "@/services/api/apiError";
import { createOutbox, NOT_SENT, type Outgoing } from "@/services/outbox";
import { queryClient } from "@/services/queryCache";
import { whenRestored } from "@/services/remembered";
import { onServerEvent, sendFrame } from "@/services/socket/memberSocket";
import { ANSWER_MS } from "@/services/socket/steadySocket";
import { showToast } from "@/services/toasts";
import { chatKeys } from "./chatKeys";
import { saveDraft, useDrafts } from "./drafts";

type Written = { conversationId: string; text: string };

/** Its id is the message's `clientId`, so one that did arrive is not stored again. */
export type Unsent = Outgoing<Written>;

const TRY_FOR_MS = 10 * 60 * 1000;

// True of a chat that has ended, and of one that is paused.
const CHAT_GONE = "Your message was not sent. Its chat is not available.";

/** Resolves on the server's copy of the message. */
function transmit({ id, item }: Unsent, signal: AbortSignal): Promise<void> {
  const send = (): void => sendFrame({ type: "message:send", data: { ...item, clientId: id } });
  let endings: (() => void)[] = [];
  return new Promise<void>((resolve, reject) => {
    const giveUp = (): void => reject(new ApiError("timeout"));
    const timer = setTimeout(giveUp, ANSWER_MS);
    signal.addEventListener("abort", giveUp);
    endings = [
      () => clearTimeout(timer),
      () => signal.removeEventListener("abort", giveUp),
      onServerEvent("connected", () => isWanted(id) && send()),
      onServerEvent("message:new", ({ clientId }) => clientId === id && resolve()),
      onServerEvent("error", ({ clientId, code, message }) => clientId === id && reject(new ApiError(code, message))),
      // Deleted by the member, or found in a fetched page.
      messageOutbox.useStore.subscribe(() => isWanted(id) || resolve()),
    ];
    send();
  }).finally(() => endings.forEach((end) => end()));
}

function isWanted(clientId: string): boolean {
  return messageOutbox.useStore.getState().entries.some(({ id }) => id === clientId);
}

export const messageOutbox = createOutbox<Written>("messages", {
  queueOf: ({ conversationId }) => conversationId,
  deliver: transmit,
  tryForMs: TRY_FOR_MS,
  onRefused(_, error) {
    if (!failedWith(error, "conversation_closed", "not_found")) return;
    // The chat's row is about to go, and its mark with it.
    showToast(CHAT_GONE);
    void queryClient.invalidateQueries({ queryKey: chatKeys.all });
  },
});

export function queueMessage(conversationId: string, text: string): void {
  messageOutbox.add({ conversationId, text });
  saveDraft(conversationId, "");
}

export function confirmSent(stored: Pick<Message, "clientId">[]): void {
  messageOutbox.remove(({ id }) => stored.some(({ clientId }) => clientId === id));
}

export function deleteUnsent(clientId: string): void {
  messageOutbox.remove(({ id }) => id === clientId);
}

export function discardUnsent(conversationId: string): void {
  const isOfChat = ({ item }: Unsent): boolean => item.conversationId === conversationId;
  if (messageOutbox.useStore.getState().entries.some(isOfChat)) showToast(CHAT_GONE);
  messageOutbox.remove(isOfChat);
  saveDraft(conversationId, "");
}

const FIRST_RELEASE_KEY = "outbox";

type FirstReleaseOutbox = { unsent: (Written & { clientId: string })[]; drafts: Record<string, string> };

/** Takes over the messages and drafts that version 0.1 stored. Their age is unknown, so they wait for Retry. */
export async function adoptFirstReleaseOutbox(): Promise<void> {
  const stored = await AsyncStorage.getItem(FIRST_RELEASE_KEY);
  if (!stored) return;
  const { unsent, drafts } = (JSON.parse(stored) as { state: FirstReleaseOutbox }).state;
  await Promise.all([messageOutbox.whenRestored(), whenRestored(useDrafts)]);
  useDrafts.setState({ ...drafts, ...useDrafts.getState() });
  for (const { clientId: id, conversationId, text } of unsent) {
    if (!isWanted(id)) messageOutbox.add({ conversationId, text }, { id, failure: NOT_SENT });
  }
  await AsyncStorage.removeItem(FIRST_RELEASE_KEY);
}
