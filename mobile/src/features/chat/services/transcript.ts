import { routes, type Conversation, type Message } from "@meetup/contract";
import { queryOptions } from "@tanstack/react-query";
import { allPages } from "@/services/api/allPages";
import { isRetryable } from "@/services/api/apiError";
import { api } from "@/services/api/client";
import { keptOffline, queryClient, shortenWhenStored } from "@/services/queryCache";
import { chatKeys } from "./chatKeys";
import { confirmSent } from "./messageOutbox";

/** A run of a chat's messages with none missing, oldest first. Its last one is where catching up starts. */
export type Transcript = { messages: Message[]; hasEarlier: boolean; version: string };

const STORED_MESSAGES = 1000;
const CHATS_FETCHED_AHEAD = 20;

/** Chats in which something has happened since their fetch began. */
const outdated = new Set<string>();

function cached(id: string): Transcript | undefined {
  return queryClient.getQueryData<Transcript>(chatKeys.transcript(id));
}

function lastPosition(transcript: Transcript | undefined): number {
  return transcript?.messages.at(-1)?.position ?? 0;
}

function withNewer(transcript: Transcript, newer: Message[]): Transcript {
  const last = lastPosition(transcript);
  return { ...transcript, messages: [...transcript.messages, ...newer.filter(({ position }) => position > last)] };
}

async function fetchPage(id: string, signal?: AbortSignal, before?: string): Promise<Transcript> {
  const { items, nextCursor, version } = await api(routes.listMessages, { params: { id }, query: { before }, signal });
  return { messages: items, hasEarlier: nextCursor !== null, version };
}

/** The newest page, and as many before it as the phone holds, so that the reader keeps their place. */
async function fetchAfresh(id: string, signal: AbortSignal): Promise<Transcript> {
  let fresh = await fetchPage(id, signal);
  for (;;) {
    const [first, firstCached] = [fresh.messages[0], cached(id)?.messages[0]];
    if (!fresh.hasEarlier || !first || !firstCached || first.position <= firstCached.position) return fresh;
    const { messages, hasEarlier } = await fetchPage(id, signal, first.id);
    fresh = { ...fresh, messages: [...messages, ...fresh.messages], hasEarlier };
  }
}

/** Adds what was missed. All is read again only when a block, a deletion or a removal has changed the `version`. */
async function catchUp(id: string, signal: AbortSignal): Promise<Transcript> {
  const start = cached(id);
  const after = start?.messages.at(-1)?.id;
  if (!start || !after) return fetchAfresh(id, signal);
  let { version } = start;
  const missed = await allPages(async (cursor) => {
    const page = await api(routes.listMessages, { params: { id }, query: { after, cursor }, signal });
    ({ version } = page);
    return page;
  });
  return version === start.version ? withNewer(cached(id) ?? start, missed) : fetchAfresh(id, signal);
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- `queryOptions` is there to infer it.
export function transcriptQuery(id: string) {
  return queryOptions({
    ...keptOffline,
    queryKey: chatKeys.transcript(id),
    staleTime: 0,
    // While there is something to read, nothing shows a failure, so a gap must close by itself.
    retry: (failures, error) => isRetryable(error) && (failures < 1 || cached(id) !== undefined),
    async queryFn({ signal }) {
      for (;;) {
        outdated.delete(id);
        const transcript = await catchUp(id, signal);
        queryClient.setQueryData(chatKeys.transcript(id), transcript);
        confirmSent(transcript.messages);
        if (!outdated.has(id)) return transcript;
      }
    },
  });
}

shortenWhenStored<Transcript>(chatKeys.transcripts, (transcript) =>
  transcript.messages.length > STORED_MESSAGES
    ? { ...transcript, messages: transcript.messages.slice(-STORED_MESSAGES), hasEarlier: true }
    : transcript,
);

export function refreshTranscript(id: string): Promise<void> {
  outdated.add(id);
  return queryClient.prefetchQuery(transcriptQuery(id));
}

export function refreshOpenTranscripts(): void {
  for (const { queryKey } of queryClient.getQueryCache().findAll({ queryKey: chatKeys.transcripts, type: "active" })) {
    void refreshTranscript(String(queryKey[1]));
  }
}

/** Fetches the messages that the latest chats' rows preview, one chat at a time, so that they read offline too. */
export async function fetchAhead(chats: Conversation[]): Promise<void> {
  for (const { id, lastMessage } of chats.slice(0, CHATS_FETCHED_AHEAD)) {
    const stillListed = queryClient.getQueryData<Conversation[]>(chatKeys.list)?.some((chat) => chat.id === id);
    if (stillListed && lastMessage && lastMessage.position > lastPosition(cached(id))) await refreshTranscript(id);
  }
}

/** After a gap only the server knows whether something was missed, or is hidden from this member. */
export function receiveMessage(message: Message): void {
  const id = message.conversationId;
  const transcript = cached(id);
  const next = lastPosition(transcript) + 1;
  if (transcript && message.position === next) {
    queryClient.setQueryData(chatKeys.transcript(id), withNewer(transcript, [message]));
  }
  const isFetching = queryClient.getQueryState(chatKeys.transcript(id))?.fetchStatus !== "idle";
  if (!transcript || message.position > next || isFetching) void refreshTranscript(id);
  confirmSent([message]);
}

export async function loadEarlier(id: string): Promise<void> {
  const before = cached(id)?.messages[0]?.id;
  const { messages, hasEarlier, version } = await fetchPage(id, undefined, before);
  const transcript = cached(id);
  if (!transcript || transcript.messages[0]?.id !== before) return;
  const longer = { ...transcript, messages: [...messages, ...transcript.messages], hasEarlier };
  queryClient.setQueryData(chatKeys.transcript(id), longer);
  if (version !== transcript.version) void refreshTranscript(id);
}
