import { showToast } from "../toasts";

export async function shareLink(text: string, url: string): Promise<void> {
  // Closing the share sheet rejects.
  if (navigator.share) return navigator.share({ text, url }).catch(() => undefined);
  try {
    await navigator.clipboard.writeText(url);
    showToast("Link copied.");
  } catch {
    // There is no clipboard over plain HTTP.
    showToast(`Share this link: ${url}`);
  }
}
