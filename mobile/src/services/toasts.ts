import { create } from "zustand";
import { onSessionEnd } from "./session";

type ShownToast = { text: string; retry?: () => void };

export const useToast = create<ShownToast | null>(() => null);

export function showToast(text: string, retry?: () => void): void {
  useToast.setState({ text, retry }, true);
}

export function dismissToast(): void {
  useToast.setState(null, true);
}

// One with a Retry never times out, and may name a person.
onSessionEnd(dismissToast);
