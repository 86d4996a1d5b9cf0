import AsyncStorage from "@react-native-async-storage/async-storage";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { onSessionEnd } from "./session";

const restorations = new WeakMap<object, Promise<void>>();

/** A small store that outlives a restart, until the member signs out. */
export function remembered<State extends object>(name: string, initial: State): UseBoundStore<StoreApi<State>> {
  let restored = (): void => undefined;
  const restoration = new Promise<void>((resolve) => (restored = resolve));
  const storage = createJSONStorage<State>(() => AsyncStorage);
  const store = create(persist(() => initial, { name, storage, onRehydrateStorage: () => () => restored() }));
  restorations.set(store, restoration);
  onSessionEnd(() => {
    store.setState(initial, true);
    store.persist.clearStorage();
  });
  return store;
}

/** Resolves once a remembered store has read the phone's storage, or failed to. */
export async function whenRestored(store: object): Promise<void> {
  await restorations.get(store);
}
