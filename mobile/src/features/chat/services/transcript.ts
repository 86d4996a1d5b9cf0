import { routes, type Message } from "@meetup/contract";
import type { QueryKey } from "@tanstack/react-query";
import { allPages } from "@/services/api/allPages";
import { api } from "@/services/api/client";
import { queryClient } from "@/services/queryCache";
import { chatKeys } from "./chatKeys";
import { confirmSent } from "./outbox";

/** A run of a chat's messages with none missing, oldest first. Its last one is where catching up starts. */
export type Transcript = { messages: Message[]; hasEarlier: boolean };

/** Starts again from the newest page, which also drops what a block, suspension or deletion has changed. */
export function transcriptQuery(id: string): { queryKey: QueryKey; queryFn: () => Promise<Transcript> } {
  return {
    queryKey: chatKeys.transcript(id),
    async queryFn() {
      const { items, nextCursor } = await api(routes.listMessages, { params: { id } });
      confirmSent(items);
      return { messages: items, hasEarlier: nextCursor !== null };
    },
  };
}

function cached(id: string): Transcript | undefined {
  return queryClient.getQueryData<Transcript>(chatKeys.transcript(id));
}

function append(id: string, newer: Message[]): void {
  const transcript = cached(id);
  if (!transcript) return;
  const last = transcript.messages.at(-1)?.position ?? 0;
  const messages = [...transcript.messages, ...newer.filter(({ position }) => position > last)];
  queryClient.setQueryData<Transcript>(chatKeys.transcript(id), { ...transcript, messages });
}

function isOpen(id: string): boolean {
  return queryClient.getQueryCache().find({ queryKey: chatKeys.transcript(id), type: "active" }) !== undefined;
}

function isLoading(id: string): boolean {
  return queryClient.isFetching({ queryKey: chatKeys.transcript(id) }) > 0;
}

/** Fetches what an open chat has missed. Any other is loaded afresh when it opens. */
export async function catchUp(id: string): Promise<void> {
  if (!isOpen(id)) return;
  const reload = (): Promise<void> => queryClient.invalidateQueries({ queryKey: chatKeys.transcript(id) });
  try {
    if (isLoading(id)) await queryClient.fetchQuery({ ...transcriptQuery(id), staleTime: 0 });
    const after = cached(id)?.messages.at(-1)?.id;
    if (!after) return await reload();
    const missed = await allPages((cursor) => api(routes.listMessages, { params: { id }, query: { after, cursor } }));
    append(id, missed);
    confirmSent(missed);
  } catch {
    // The query shows the failure, or waits for the network.
    await reload();
  }
}

export function catchUpOpenChats(): void {
  for (const { queryKey } of queryClient.getQueryCache().findAll({ queryKey: chatKeys.transcripts })) {
    void catchUp(String(queryKey[1]));
  }
}

/** After a gap only the server knows whether something was missed, or is hidden from this member. */
export async function receiveMessage(message: Message): Promise<void> {
  const id = message.conversationId;
  const next = (cached(id)?.messages.at(-1)?.position ?? 0) + 1;
  if (message.position === next) append(id, [message]);
  if (message.position > next || isLoading(id)) await catchUp(id);
  confirmSent([message]);
}

export async function loadEarlier(id: string): Promise<void> {
  const before = cached(id)?.messages[0]?.id;
  const { items, nextCursor } = await api(routes.listMessages, { params: { id }, query: { before } });
  queryClient.setQueryData<Transcript>(chatKeys.transcript(id), (transcript) =>
    transcript && transcript.messages[0]?.id === before
      ? { messages: [...items, ...transcript.messages], hasEarlier: nextCursor !== null }
      : undefined,
  );
}
