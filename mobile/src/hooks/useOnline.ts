import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

const subscribe = (onChange: () => void): (() => void) => onlineManager.subscribe(onChange);

/** False while the server cannot be reached. Disable every action that writes. */
export function useOnline(): boolean {
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}
