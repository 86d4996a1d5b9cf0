import type { Tokens } from "@meetup/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";

// A browser has no keychain. The content policy is what keeps other scripts from its storage.
const KEY = "tokens";
const ENDED_KEY = "endedSessions";

export async function loadTokens(): Promise<Tokens | null> {
  return JSON.parse((await AsyncStorage.getItem(KEY)) ?? "null") as Tokens | null;
}

export function storeTokens(tokens: Tokens): Promise<void> {
  return AsyncStorage.setItem(KEY, JSON.stringify(tokens));
}

export function eraseTokens(): Promise<void> {
  return AsyncStorage.removeItem(KEY);
}

/** The refresh tokens of sessions that were signed out of before the server could be told. */
export async function loadEndedSessions(): Promise<string[]> {
  return JSON.parse((await AsyncStorage.getItem(ENDED_KEY)) ?? "[]") as string[];
}

export function storeEndedSessions(refreshTokens: string[]): Promise<void> {
  return refreshTokens.length > 0
    ? AsyncStorage.setItem(ENDED_KEY, JSON.stringify(refreshTokens))
    : AsyncStorage.removeItem(ENDED_KEY);
}
