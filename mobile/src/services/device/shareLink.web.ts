import { showToast } from "@/services/toasts";

/** A browser with no share sheet copies `fallback`. */
async function share(data: ShareData, what: "Link" | "Message", fallback: string): Promise<void> {
  // Closing the share sheet rejects.
  if (navigator.share) return navigator.share(data).catch(() => undefined);
  try {
    await navigator.clipboard.writeText(fallback);
    showToast(`${what} copied.`);
  } catch {
    // There is no clipboard over plain HTTP.
    showToast(`Share this ${what.toLowerCase()}: ${fallback}`);
  }
}

export function shareText(text: string): Promise<void> {
  return share({ text }, "Message", text);
}

export function shareLink(text: string, url: string): Promise<void> {
  return share({ text, url }, "Link", url);
}
