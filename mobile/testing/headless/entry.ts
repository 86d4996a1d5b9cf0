// Bundled by server/testing/appPhone.ts, which runs one copy of it for each simulated phone.
import { QueryObserver } from "@tanstack/react-query";
import { persistQueryClient } from "@tanstack/react-query-persist-client";
import { chatKeys } from "@/features/chat/services/chatKeys";
import { chatListQuery, listedChats } from "@/features/chat/services/chats.service";
import { useDrafts } from "@/features/chat/services/drafts";
import { watchChats } from "@/features/chat/services/liveChats";
import { messageOutbox, queueMessage } from "@/features/chat/services/messageOutbox";
import { transcriptQuery, type Transcript } from "@/features/chat/services/transcript";
import { createDeck } from "@/features/matching/services/deck";
import { undoableIn, useLastPass } from "@/features/matching/services/lastPass";
import { useMatchNews } from "@/features/matching/services/matchNews";
import { swipeOutbox } from "@/features/matching/services/swipeOutbox";
import { watchConnection } from "@/services/connection";
import { persistOptions, queryClient } from "@/services/queryCache";
import { restoreSession } from "@/services/session";
import { connectMember, onServerEvent } from "@/services/socket/memberSocket";
import { useToast } from "@/services/toasts";
import type { HeadlessApp } from "./types";

const unsent = () => messageOutbox.useStore.getState().entries;

export async function launch(ownId: string): Promise<HeadlessApp> {
  await Promise.all([restoreSession(), persistQueryClient({ queryClient, ...persistOptions })[1]]);
  queryClient.mount();
  watchConnection();
  connectMember();
  watchChats(ownId);
  swipeOutbox.start(ownId);
  await Promise.all([messageOutbox.whenRestored(), swipeOutbox.whenRestored()]);
  new QueryObserver(queryClient, chatListQuery).subscribe(() => undefined);

  return {
    write(conversationId, text) {
      queueMessage(conversationId, text);
      return unsent().at(-1)!.id;
    },
    openChat: (id) => new QueryObserver(queryClient, transcriptQuery(id)).subscribe(() => undefined),
    chats: listedChats,
    messagesIn: (id) => queryClient.getQueryData<Transcript>(chatKeys.transcript(id))?.messages ?? [],
    unsentMessages: () =>
      unsent().map(({ id, item, delayed, failure }) => ({
        id,
        text: item.text,
        stuck: !!(delayed || failure),
        failure,
      })),
    toast: () => useToast.getState()?.text,
    retry: messageOutbox.retry,
    draftIn: (id) => useDrafts.getState()[id],
    openDeck(eventId) {
      const deck = createDeck(eventId);
      deck.refill();
      return {
        decide(decision) {
          const top = deck.store.getState().cards[0]!;
          deck.decide(top, decision);
          return top.id;
        },
        undo() {
          const card = undoableIn(eventId, useLastPass.getState().pass);
          deck.undo();
          return card?.id;
        },
        lookAgain: () => (deck.refill(), deck.store.getState().cards.length),
        cardsLeft: () => deck.store.getState().cards.length,
      };
    },
    like: (eventId, id) => void swipeOutbox.add({ eventId, person: { id, displayName: id }, decision: "like" }),
    unsentSwipes: () => swipeOutbox.useStore.getState().entries.length,
    newMatches: () => useMatchNews.getState().waiting,
    isIdle: () => queryClient.isFetching() === 0,
    onFrame(listener) {
      onServerEvent("message:new", (data) => listener({ type: "message:new", data }));
      onServerEvent("error", (data) => listener({ type: "error", data }));
    },
  };
}
