import type { Conversation, FullConversation, Person } from "@meetup/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { keptOffline } from "@/services/queryCache";
import { chatKeys } from "@/features/chat/services/chatKeys";
import { isStuck } from "@/features/chat/services/chatRows";
import { chatListQuery, fetchChat, fetchGroupCandidates, listedChats } from "@/features/chat/services/chats.service";
import { messageOutbox } from "@/features/chat/services/messageOutbox";
import { unreadIn } from "@/features/chat/services/wording";

export function useChats(): UseQueryResult<Conversation[]> {
  return useQuery(chatListQuery);
}

/** The text of the message that holds up each chat, by the chat's id. */
export function useStuckMessages(): Map<string, string> {
  const stuck = messageOutbox.useStore(({ entries }) => entries).filter(isStuck);
  return new Map(stuck.reverse().map(({ item }) => [item.conversationId, item.text]));
}

/** The chats that have something unread, or something that could not be sent. */
export function useUnreadChatCount(): number {
  const stuck = useStuckMessages();
  return useChats().data?.filter((chat) => unreadIn(chat) > 0 || stuck.has(chat.id)).length ?? 0;
}

/** Shows what the list knows of the chat until its members have loaded. */
export function useChat(id: string): UseQueryResult<FullConversation> {
  return useQuery({
    queryKey: chatKeys.one(id),
    queryFn: () => fetchChat(id),
    staleTime: 0,
    placeholderData: () => {
      const listed = listedChats().find((chat) => chat.id === id);
      return listed && { ...listed, members: [], departures: [], blockedNames: [] };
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
