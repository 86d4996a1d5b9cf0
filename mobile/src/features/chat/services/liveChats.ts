import { hashKey } from "@tanstack/react-query";
import { queryClient } from "@/services/queryCache";
import { onServerEvent } from "@/services/socket/memberSocket";
import { forgetMatches, matchKeys } from "@/features/matching/services/matches.service";
import { chatKeys } from "./chatKeys";
import { discardUnsentOfClosedChats, forgetChat, listedChats, noteMessage, refetchChats } from "./chats.service";
import { adoptFirstReleaseOutbox, messageOutbox } from "./messageOutbox";
import { fetchAhead, receiveMessage, refreshOpenTranscripts, refreshTranscript } from "./transcript";

function refetchTab(): void {
  void refetchChats();
  void queryClient.invalidateQueries({ queryKey: matchKeys.list });
}

/** Sends the member's messages, and keeps the cached chats in step with the socket. Returns the function that stops it. */
export function watchChats(ownId: string): () => void {
  void adoptFirstReleaseOutbox();
  // Later on, a chat that leaves the list may only be paused, and its messages wait for it.
  let isFirstList = true;
  const endings = [
    onServerEvent("connected", () => {
      refreshOpenTranscripts();
      refetchTab();
    }),
    onServerEvent("message:new", (message) => {
      noteMessage(message, ownId);
      receiveMessage(message);
    }),
    onServerEvent("conversation:closed", ({ conversationId }) => {
      forgetChat(conversationId);
      forgetMatches((match) => match.conversationId === conversationId);
    }),
    onServerEvent("conversation:changed", ({ conversationId }) => {
      refetchTab();
      if (queryClient.getQueryState(chatKeys.transcript(conversationId))) void refreshTranscript(conversationId);
    }),
    onServerEvent("match:new", refetchTab),
    onServerEvent("event:changed", () => refetchChats()),
    queryClient.getQueryCache().subscribe((event) => {
      const fetched = event.type === "updated" && event.action.type === "success" && !event.action.manual;
      if (!fetched || event.query.queryHash !== hashKey(chatKeys.list)) return;
      void fetchAhead(listedChats());
      if (isFirstList) void discardUnsentOfClosedChats();
      isFirstList = false;
    }),
    messageOutbox.start(ownId),
  ];
  return () => endings.forEach((end) => end());
}
