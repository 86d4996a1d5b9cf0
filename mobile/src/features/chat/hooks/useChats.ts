import type { Conversation, FullConversation, Person } from "@meetup/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { keptOffline } from "@/services/queryCache";
import { chatKeys } from "@/features/chat/services/chatKeys";
import { fetchChat, fetchChats, fetchGroupCandidates, listedChats } from "@/features/chat/services/chats.service";

export function useChats(): UseQueryResult<Conversation[]> {
  return useQuery({ queryKey: chatKeys.list, queryFn: fetchChats, ...keptOffline });
}

export function useUnreadChatCount(): number {
  return useChats().data?.filter(({ unreadCount }) => unreadCount > 0).length ?? 0;
}

/** Shows what the list knows of the chat until its members have loaded. */
export function useChat(id: string): UseQueryResult<FullConversation> {
  return useQuery({
    queryKey: chatKeys.one(id),
    queryFn: () => fetchChat(id),
    staleTime: 0,
    placeholderData: () => {
      const listed = listedChats().find((chat) => chat.id === id);
      return listed && { ...listed, members: [], blockedNames: [] };
    },
    ...keptOffline,
  });
}

export function useGroupCandidates(eventId: string): UseQueryResult<Person[]> {
  return useQuery({
    queryKey: chatKeys.candidates(eventId),
    queryFn: () => fetchGroupCandidates(eventId),
    staleTime: 0,
  });
}
