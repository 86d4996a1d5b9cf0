import { create } from "zustand";
import { ask } from "@/services/questions";
import type { HomeScreenOffer } from "./homeScreen";

type InstallPrompt = Event & { prompt: () => Promise<unknown> };

const IPHONE_STEPS = [
  "1. In Safari, tap Share. It may be under the ··· button.",
  "2. Scroll down and tap Add to Home Screen.",
  "3. Tap Add, open the new icon and sign in once more.",
].join("\n\n");
const OTHER_STEPS = "Open your browser’s menu, and choose Install or Add to Home screen.";

const useInstalled = create(() => window.matchMedia("(display-mode: standalone)").matches);
window.addEventListener("appinstalled", () => useInstalled.setState(true));

// Chromium's browsers offer it once, soon after the start, and it works once.
let offered: InstallPrompt | undefined;
window.addEventListener("beforeinstallprompt", (event) => (offered = event as InstallPrompt));

function add(): void {
  // An iPad calls itself a Macintosh.
  const iPhone = /iPhone|iPad|Macintosh/.test(navigator.userAgent) && navigator.maxTouchPoints > 0;
  if (offered) void offered.prompt();
  else void ask({ title: "Add to home screen", text: iPhone ? IPHONE_STEPS : OTHER_STEPS, yes: "Got it", no: null });
  offered = undefined;
}

export function useHomeScreenOffer(): HomeScreenOffer | undefined {
  return useInstalled() ? undefined : { add };
}
