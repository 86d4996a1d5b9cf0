import {
  routes,
  type Conversation,
  type FullConversation,
  type Message,
  type Person,
  type RouteInput,
} from "@meetup/contract";
import { allPages } from "@/services/api/allPages";
import { failedWith } from "@/services/api/apiError";
import { api } from "@/services/api/client";
import { showStoredFirst } from "@/services/firstScreen";
import { keptOffline, queryClient } from "@/services/queryCache";
import { chatKeys } from "./chatKeys";
import { discardUnsent, messageOutbox } from "./messageOutbox";

async function fetchChats(): Promise<Conversation[]> {
  const chats = await allPages((cursor) => api(routes.listConversations, { query: { cursor } }));
  // A chat that closed while the app was away must not stay on the phone.
  for (const { id } of listedChats().filter((known) => !chats.some((chat) => chat.id === known.id))) {
    queryClient.removeQueries({ queryKey: chatKeys.one(id), type: "inactive" });
    queryClient.removeQueries({ queryKey: chatKeys.transcript(id), type: "inactive" });
  }
  return chats;
}

export const chatListQuery = {
  queryKey: chatKeys.list,
  queryFn: () => showStoredFirst(chatKeys.list, fetchChats),
  ...keptOffline,
};

export function listedChats(): Conversation[] {
  return queryClient.getQueryData<Conversation[]>(chatKeys.list) ?? [];
}

export function fetchChat(id: string): Promise<FullConversation> {
  return api(routes.readConversation, { params: { id } });
}

/** A fetch under way may have been answered before the change that calls for this one. */
export async function refetchChats(queryKey: readonly string[] = chatKeys.all): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

function updateList(change: (chats: Conversation[]) => Conversation[]): void {
  queryClient.setQueryData<Conversation[]>(chatKeys.list, (chats) => chats && change(chats));
  if (queryClient.isFetching({ queryKey: chatKeys.list })) void refetchChats(chatKeys.list);
}

/** Moves the message's chat to the top of the list. */
export function noteMessage(message: Message, ownId: string): void {
  const chat = listedChats().find(({ id }) => id === message.conversationId);
  if (!chat) return void refetchChats(chatKeys.list);
  if (message.position <= (chat.lastMessage?.position ?? 0)) return;
  const unreadCount = chat.unreadCount + (message.senderId === ownId ? 0 : 1);
  updateList((chats) => [{ ...chat, lastMessage: message, unreadCount }, ...chats.filter(({ id }) => id !== chat.id)]);
}

/** With no message, it records only that the chat was opened. */
export async function markRead(id: string, messageId?: string): Promise<void> {
  await api(routes.markRead, { params: { id }, body: { messageId } });
  const isRead = (chat: Conversation): boolean => chat.id === id && chat.lastMessage?.id === messageId;
  updateList((chats) => chats.map((chat) => (isRead(chat) ? { ...chat, unreadCount: 0, opened: true } : chat)));
}

/** If the chat is on screen it is fetched again, and the server's refusal is what shows. */
export function forgetChat(id: string): void {
  updateList((chats) => chats.filter((chat) => chat.id !== id));
  discardUnsent(id);
  void queryClient.resetQueries({ queryKey: chatKeys.one(id) });
  void queryClient.resetQueries({ queryKey: chatKeys.transcript(id) });
}

/** A chat that closed while the app was away has no row, so nothing else would show or remove what waits for it. */
export async function discardUnsentOfClosedChats(): Promise<void> {
  await messageOutbox.whenRestored();
  for (const id of new Set(messageOutbox.useStore.getState().entries.map(({ item }) => item.conversationId))) {
    if (listedChats().some((chat) => chat.id === id)) continue;
    // A list of several pages can miss a chat that moved up meanwhile.
    await fetchChat(id).catch((error) => failedWith(error, "conversation_closed", "not_found") && discardUnsent(id));
  }
}

export async function fetchGroupCandidates(eventId: string): Promise<Person[]> {
  return (await api(routes.listGroupCandidates, { params: { id: eventId } })).items;
}

export async function createGroup(body: RouteInput<typeof routes.createGroup>["body"]): Promise<string> {
  const { id } = await api(routes.createGroup, { body });
  void refetchChats(chatKeys.list);
  return id;
}

export async function leaveGroup(id: string): Promise<void> {
  await api(routes.leaveGroup, { params: { id } });
  forgetChat(id);
}
