import { stripVTControlCharacters } from "node:util";
import { withoutHtml } from "./html";
import { unwrappedJson, withoutLeftovers } from "./leftovers";
import { withoutMarkdown } from "./markdown";

// Markup can outweigh its text many times, but what lies beyond this would be cut off anyway.
const LONGEST_MARKUP = 50_000;
const UNSHOWABLE = /[^\P{Cc}\s]|[\p{Surrogate}\u200b\u202a-\u202e\u2066-\u2069\ufeff]/gu;
const BEYOND_ASCII = /[^\n -~]/;
const NEEDS_WORK = /[^ !"$'-)+-;?-Z^a-z|]|^ | $| {2}|^---/;

function shortened(text: string, longest: number): string {
  if (text.length <= longest) return text;
  // Half a link would lead somewhere else.
  const kept = text.slice(0, longest - 1).replace(/\p{Surrogate}$|\(?https?:\/\/\S{0,2000}$/u, "");
  return `${kept.trimEnd()}…`;
}

function showable(text: string): string {
  if (!BEYOND_ASCII.test(text)) return text;
  return stripVTControlCharacters(text)
    .replace(UNSHOWABLE, "")
    .normalize()
    .replace(/\r\n?/g, "\n")
    .replace(/[^\S\n ]/g, " ");
}

function spaced(text: string): string {
  if (!/ [ \n]|\n(?: |\n\n)/.test(text)) return text.trim();
  return text
    .replace(/ {2,}/g, " ")
    .replace(/ \n ?|\n /g, "\n")
    .replace(/\n{3,}/g, "\n\n")
    .trim();
}

function withoutMarkup(given: string, keepsLinks: boolean): string {
  const text = showable(withoutHtml(unwrappedJson(given).slice(0, LONGEST_MARKUP), keepsLinks));
  const tidy = spaced(withoutLeftovers(text));
  const plain = withoutMarkdown(tidy, keepsLinks);
  return plain === tidy ? plain : spaced(plain);
}

/** Text that can be stored and shown, with its paragraphs, and each link's address after its words. */
export function plainText(given: string | undefined, longest: number): string {
  if (!given) return "";
  return shortened(NEEDS_WORK.test(given) ? withoutMarkup(given, true) : given, longest);
}

export function plainLine(given: string | undefined, longest: number, lineBreak = " "): string {
  if (!given) return "";
  return shortened(NEEDS_WORK.test(given) ? withoutMarkup(given, false).replace(/\n+/g, lineBreak) : given, longest);
}
