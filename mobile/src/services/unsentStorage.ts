import AsyncStorage from "@react-native-async-storage/async-storage";
import type { StoreApi } from "zustand";
import { onStoredByOtherTab } from "./device/otherTabs";

const PREFIX = "unsent/";

export function isUnsentKey(key: string): boolean {
  return key.startsWith(PREFIX);
}

/** With nobody signed in, this is what an expired session left. */
export async function holdsUnsent(): Promise<boolean> {
  return (await AsyncStorage.getAllKeys()).some(isUnsentKey);
}

/**
 * Keeps a member's entries and the phone's storage alike until the signal aborts, and resolves once it has read what
 * was stored. Each entry has a key of its own, so that no browser tab writes over what another has added.
 */
export async function keepStored<Entry extends { id: string; order: number }>(
  store: StoreApi<{ entries: Entry[] }>,
  { name, ownerId, signal, onArrival }: { name: string; ownerId: string; signal: AbortSignal; onArrival: () => void },
): Promise<void> {
  const owners = `${PREFIX}${ownerId}/`;
  const folder = `${owners}${name}/`;
  const byKey = (): Map<string, Entry> => new Map(store.getState().entries.map((entry) => [folder + entry.id, entry]));
  let stored = new Map<string, Entry>();

  function write(): void {
    const before = stored;
    stored = byKey();
    for (const key of before.keys()) if (!stored.has(key)) void AsyncStorage.removeItem(key);
    for (const [key, entry] of stored)
      if (before.get(key) !== entry) void AsyncStorage.setItem(key, JSON.stringify(entry));
  }

  function receive(values: readonly (readonly [string, string | null])[]): void {
    for (const [key, value] of values) {
      if (value) stored.set(key, JSON.parse(value) as Entry);
      else stored.delete(key);
    }
    store.setState({ entries: [...stored.values()].sort((a, b) => a.order - b.order) });
    onArrival();
  }

  write();
  const endings = [
    store.subscribe(write),
    onStoredByOtherTab(({ key, newValue }) => key?.startsWith(folder) && receive([[key, newValue]])),
  ];
  signal.addEventListener("abort", () => endings.forEach((end) => end()));

  const keys = (await AsyncStorage.getAllKeys()).filter(isUnsentKey);
  // Another member's, left by an expired session or restored from a backup.
  await AsyncStorage.multiRemove(keys.filter((key) => !key.startsWith(owners)));
  const values = await AsyncStorage.multiGet(keys.filter((key) => key.startsWith(folder) && !stored.has(key)));
  if (!signal.aborted) receive(values);
}
