import type { Conversation } from "@meetup/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { useSession } from "@/services/session";

const KEY = "heard";

/** How far a chat has come. A match with no messages is at 0. */
export type Progress = { conversationId: string; position: number };

/** By conversation id, the furthest position that this phone has told its member of. */
export type Heard = Record<string, number | undefined>;

export function latestIn({ id, lastMessage }: Conversation): Progress {
  return { conversationId: id, position: lastMessage?.position ?? 0 };
}

let lastWrite: Promise<unknown> = Promise.resolve();

/** Resolves to what had been heard before. Calls run one after another, so two polls cannot both find the same news. */
export function markHeard(news: Progress[]): Promise<Heard> {
  async function write(): Promise<Heard> {
    const before = JSON.parse((await AsyncStorage.getItem(KEY)) ?? "{}") as Heard;
    const further = news.filter(({ conversationId, position }) => position > (before[conversationId] ?? -1));
    const changes = Object.fromEntries(further.map(({ conversationId, position }) => [conversationId, position]));
    if (further.length > 0 && useSession.getState().tokens)
      await AsyncStorage.setItem(KEY, JSON.stringify({ ...before, ...changes }));
    return before;
  }
  const writing = lastWrite.then(write, write);
  lastWrite = writing;
  return writing;
}
