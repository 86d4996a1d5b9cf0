import { foldText } from "../../../infrastructure/text";
import { siteOf } from "../fetching/hosts";
import { decodeText } from "../fetching/text";
import type { SourceType } from "../sources/entry";
import { metaOf, textIn } from "../sources/html";
import { unescaped } from "../sources/ical/document";
import { plainLine } from "../translate/plainText";
import type { SitePage } from "./products";

const LONGEST_LABEL = 80;
// Their pages carry their own name, not the venue's.
const PLATFORM = /^(?:meetup|luma|eventbrite|songkick|dice|tockify|google (?:calendar|docs|sheets))$/i;
const GENERIC =
  /^(?:home(?: ?page)?|welcome|start(?:seite)?|(?:upcoming |all |our )?(?:events?|shows|gigs)(?: calendar)?|calendar|programm?e?|whats on|veranstaltungen|agenda)$/;

/** What a document is, by its content: servers label feeds carelessly. `jsonld` is any page. */
export function typeOfDocument(bytes: Buffer, charset?: string): SourceType {
  const text = decodeText(bytes, charset).trimStart();
  if (/^BEGIN:VCALENDAR/i.test(text)) return "ical";
  if (text.startsWith("<") || /<(?:html|body|script)\b/i.test(text.slice(0, 1000))) return "jsonld";
  if (!/^[[{]/.test(text)) return "csv";
  if (/"rest_url"|"start_date"/.test(text)) return "events-calendar";
  if (/"(?:upcoming|collection|fullUrl)" ?:/.test(text)) return "squarespace";
  if (text.includes('"_embedded"')) return "ticketmaster";
  return text.includes('"@type"') ? "jsonld" : "json";
}

function asLabel(given: string | undefined): string | undefined {
  const label = plainLine(given, LONGEST_LABEL);
  return label && !PLATFORM.test(label) && !GENERIC.test(foldText(label)) && !label.includes("@") ? label : undefined;
}

/** The name that a site gives itself. Of "Events | Blue Hall | Live music", the part that is like its address. */
export function nameOfSite({ url, html }: SitePage): string | undefined {
  const title = html.elements.find(({ name }) => name === "title");
  const parts = (title ? textIn(title) : "").split(/ [-–—|·•»:]+ |: /).flatMap((part) => asLabel(part) ?? []);
  const host = siteOf(url).replace(/\W/g, "");
  const isLikeHost = (part: string): boolean => host.includes(foldText(part).replace(/^the | /g, "") || "?");
  return asLabel(metaOf(html, "og:site_name")) ?? parts.find(isLikeHost) ?? parts[0];
}

/** The name in a calendar's or a Squarespace reply's head. */
export function nameOfFeed(bytes: Buffer, charset?: string): string | undefined {
  const head = decodeText(bytes.subarray(0, 20_000), charset).replace(/\r?\n[ \t]/g, "");
  const name = /^(?:X-WR-CALNAME|NAME)[^:\n]*:(.+)/m.exec(head)?.[1] ?? /"siteTitle" ?: ?"([^"]+)"/.exec(head)?.[1];
  return asLabel(name && unescaped(name));
}
