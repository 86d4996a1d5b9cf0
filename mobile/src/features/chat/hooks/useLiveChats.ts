import { useServerEvent } from "@/hooks/useServerEvent";
import { queryClient } from "@/services/queryCache";
import { useAccount } from "@/features/account/hooks/useAccount";
import { forgetMatches, matchKeys } from "@/features/matching/services/matches.service";
import { chatKeys } from "@/features/chat/services/chatKeys";
import { forgetChat, noteMessage, refetchChats } from "@/features/chat/services/chats.service";
import { markFailed, resendWaiting } from "@/features/chat/services/outbox";
import { catchUpOpenChats, receiveMessage } from "@/features/chat/services/transcript";

function refetchTab(): void {
  void refetchChats();
  void queryClient.invalidateQueries({ queryKey: matchKeys.list });
}

/** Keeps the chats in the cache in step with the socket, whichever screen is showing. */
export function useLiveChats(): void {
  const ownId = useAccount().id;

  useServerEvent("connected", () => {
    resendWaiting();
    catchUpOpenChats();
    refetchTab();
  });
  useServerEvent("message:new", (message) => {
    noteMessage(message, ownId);
    void receiveMessage(message);
  });
  useServerEvent("error", ({ clientId, code, message }) => {
    if (clientId) markFailed(clientId, message);
    if (code === "conversation_closed") refetchTab();
  });
  useServerEvent("conversation:closed", ({ conversationId }) => {
    forgetChat(conversationId);
    forgetMatches((match) => match.conversationId === conversationId);
  });
  useServerEvent("conversation:changed", ({ conversationId }) => {
    refetchTab();
    void refetchChats(chatKeys.transcript(conversationId));
  });
  useServerEvent("match:new", refetchTab);
  useServerEvent("event:changed", () => refetchChats());
}
