import { showToast } from "@/services/toasts";

/** Says `done`, or shows the text after `byHand` where there is no clipboard, as over plain HTTP. */
export async function copyText(text: string, { done, byHand }: { done: string; byHand: string }): Promise<void> {
  try {
    await navigator.clipboard.writeText(text);
    showToast(done);
  } catch {
    showToast(`${byHand}: ${text}`);
  }
}
