import { bounds } from "@meetup/contract";
import { decodeHTMLStrict } from "entities";

const TRACKING = /^(?:utm_\w+|fbclid|gclid|mc_[ce]id|aff)=/i;
// Most links are already as `URL` would write them.
const TIDY_LINK = /^https?:\/\/(?:(?!xn--)[a-z\d-]+\.)+[a-z]+(?:\/[\w-][\w.-]*)+\/?$/;

/** A whole http or https address without tracking parameters, or null. */
export function webLink(given: string | undefined, baseUrl?: string): string | null {
  if (!given || given.length > bounds.link) return null;
  if (TIDY_LINK.test(given)) return given;
  const text = given.includes("&") ? decodeHTMLStrict(given) : given;
  const url = URL.parse(text.startsWith("www.") ? `https://${text}` : text, baseUrl);
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password) return null;
  if (url.search) {
    const parameters = url.search.slice(1).split("&");
    url.search = parameters.filter((parameter) => !TRACKING.test(parameter)).join("&");
  }
  return url.href;
}

/** A link as plain text from which it can still be opened: "Tickets (https://example.org/tickets)". */
export function linked(label: string, href: string): string {
  const address = webLink(href.trim());
  if (!address) return label;
  const words = label.trim();
  const isAddress = !words || /^(?:https?:\/\/|www\.)\S+$/i.test(words) || address.includes(`//${words}`);
  return label.replace(words, () => (isAddress ? address : `${words} (${address})`));
}
