import { decodeHTMLStrict } from "entities";

const TRACKING = /^(?:utm_\w+|fbclid|gclid|mc_[ce]id|aff)=/i;
const LONGEST_LINK = 2000;

/** A whole http or https address without tracking parameters, or null. */
export function webLink(given: string | undefined, baseUrl?: string): string | null {
  if (!given || given.length > LONGEST_LINK) return null;
  const text = given.includes("&") ? decodeHTMLStrict(given) : given;
  const url = URL.parse(text.startsWith("www.") ? `https://${text}` : text, baseUrl);
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password) return null;
  if (url.search) {
    const parameters = url.search.slice(1).split("&");
    url.search = parameters.filter((parameter) => !TRACKING.test(parameter)).join("&");
  }
  return url.href;
}
