import AsyncStorage from "@react-native-async-storage/async-storage";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { onSessionEnd } from "./session";

/** A small store that outlives a restart, until the member signs out. */
export function remembered<State extends object>(name: string, initial: State): UseBoundStore<StoreApi<State>> {
  const store = create(persist(() => initial, { name, storage: createJSONStorage(() => AsyncStorage) }));
  onSessionEnd(() => {
    store.setState(initial, true);
    store.persist.clearStorage();
  });
  return store;
}
