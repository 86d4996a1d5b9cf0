import type { Tokens } from "@meetup/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";

// A browser has no keychain. The content policy is what keeps other scripts from its storage.
const KEY = "tokens";

export async function loadTokens(): Promise<Tokens | null> {
  return JSON.parse((await AsyncStorage.getItem(KEY)) ?? "null") as Tokens | null;
}

export function storeTokens(tokens: Tokens): Promise<void> {
  return AsyncStorage.setItem(KEY, JSON.stringify(tokens));
}

export function eraseTokens(): Promise<void> {
  return AsyncStorage.removeItem(KEY);
}
