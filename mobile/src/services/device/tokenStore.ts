import type { Tokens } from "@meetup/contract";
import * as SecureStore from "expo-secure-store";

const KEY = "tokens";
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export async function loadTokens(): Promise<Tokens | null> {
  return JSON.parse((await SecureStore.getItemAsync(KEY, OPTIONS)) ?? "null") as Tokens | null;
}

export function storeTokens(tokens: Tokens): Promise<void> {
  return SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS);
}

export function eraseTokens(): Promise<void> {
  return SecureStore.deleteItemAsync(KEY, OPTIONS);
}
