import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

const subscribe = (onChange: () => void): (() => void) => focusManager.subscribe(onChange);

export function useInForeground(): boolean {
  return useSyncExternalStore(subscribe, () => focusManager.isFocused());
}
