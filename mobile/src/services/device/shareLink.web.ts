import { copyText } from "./clipboard.web";

/** A browser with no share sheet copies `fallback`. */
function share(data: ShareData, what: "Link" | "Message", fallback: string): Promise<void> {
  // Closing the share sheet rejects.
  if (navigator.share) return navigator.share(data).catch(() => undefined);
  return copyText(fallback, { done: `${what} copied.`, byHand: `Share this ${what.toLowerCase()}` });
}

export function shareText(text: string): Promise<void> {
  return share({ text }, "Message", text);
}

export function shareLink(text: string, url: string): Promise<void> {
  return share({ text, url }, "Link", `${text}\n${url}`);
}
