import type { Tokens } from "@meetup/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

const KEY = "tokens";
const ENDED_KEY = "endedSessions";
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The keychain outlives an uninstall and the app's storage does not, so tokens count only beside something stored. */
function leaveTrace(): Promise<void> {
  return AsyncStorage.setItem("signedIn", "yes");
}

export async function loadTokens(): Promise<Tokens | null> {
  if ((await AsyncStorage.getAllKeys()).length === 0) await eraseTokens();
  const tokens = JSON.parse((await SecureStore.getItemAsync(KEY, OPTIONS)) ?? "null") as Tokens | null;
  if (tokens) await leaveTrace();
  return tokens;
}

export async function storeTokens(tokens: Tokens): Promise<void> {
  await Promise.all([leaveTrace(), SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS)]);
}

export function eraseTokens(): Promise<void> {
  return SecureStore.deleteItemAsync(KEY, OPTIONS);
}

/** The refresh tokens of sessions that were signed out of before the server could be told. */
export async function loadEndedSessions(): Promise<string[]> {
  return JSON.parse((await SecureStore.getItemAsync(ENDED_KEY, OPTIONS).catch(() => null)) ?? "[]") as string[];
}

export function storeEndedSessions(refreshTokens: string[]): Promise<void> {
  return refreshTokens.length > 0
    ? SecureStore.setItemAsync(ENDED_KEY, JSON.stringify(refreshTokens), OPTIONS)
    : SecureStore.deleteItemAsync(ENDED_KEY, OPTIONS);
}
