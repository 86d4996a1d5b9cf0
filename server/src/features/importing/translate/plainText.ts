import { decodeHTMLStrict } from "entities";
import { compile } from "html-to-text";

// Only names of real tags, so that "Tosca <Live>" and "<box@example.org>" stay as they are.
const TAG =
  /<(?:\/?(?:a|abbr|article|b|big|blockquote|body|br|button|center|code|del|div|em|embed|figure|font|form|h[1-6]|hr|html|i|iframe|img|input|li|link|mark|meta|object|ol|p|pre|s|script|section|small|span|strong|style|sub|sup|svg|table|td|tr|u|ul|video)(?:[\s/][^<>]*)?>|!--)/i;

const convertHtml = compile({
  wordwrap: false,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: "a", options: { ignoreHref: true } },
    { selector: "ul", options: { itemPrefix: "• " } },
    ...["img", "script", "style", "iframe", "svg", "title"].map((selector) => ({ selector, format: "skip" })),
    ...["h1", "h2", "h3", "h4", "h5", "h6", "hr", "blockquote"].map((selector) => ({ selector, format: "paragraph" })),
    ...["tr", "figure", "figcaption", "dt", "dd"].map((selector) => ({ selector, format: "block" })),
    ...["td", "th"].map((selector) => ({ selector, format: "inlineSurround", options: { suffix: " " } })),
  ],
});

// Markup can outweigh its text many times, but what lies beyond this would be cut off anyway.
const LONGEST_MARKUP = 50_000;
const UNSHOWABLE = /[^\P{Cc}\s]|[\p{Surrogate}\u200b\u202a-\u202e\u2066-\u2069\ufeff]/gu;
const PLAIN_LINE = /^(?:[!-%'-;=-~]+ )*[!-%'-;=-~]+$/;

function withoutMarkup(given: string): string {
  const text = given.slice(0, LONGEST_MARKUP);
  if (TAG.test(text)) {
    const hasBlocks = /<(?:p|br|div|li|tr)\b/i.test(text);
    return decodeHTMLStrict(convertHtml(hasBlocks ? text : text.replace(/\r\n?|\n/g, "<br>")));
  }
  // Some sites escape their HTML once more.
  const decoded = decodeHTMLStrict(text);
  return TAG.test(decoded) ? convertHtml(decoded) : decodeHTMLStrict(decoded);
}

function shortened(text: string, longest: number): string {
  return text.length <= longest
    ? text
    : `${text
        .slice(0, longest - 1)
        .replace(/\p{Surrogate}$/u, "")
        .trimEnd()}…`;
}

/** Text that can be stored and shown, with its paragraphs. */
export function plainText(given: string | undefined, longest: number): string {
  if (!given) return "";
  if (given.length <= longest && PLAIN_LINE.test(given)) return given;
  const text = withoutMarkup(given)
    .replace(UNSHOWABLE, "")
    .normalize()
    .replace(/\r\n?/g, "\n")
    .replace(/[^\S\n]{2,}|[^\S\n ]/g, " ")
    .replace(/ \n ?|\n /g, "\n")
    .replace(/\n{3,}/g, "\n\n");
  return shortened(text.trim(), longest);
}

export function plainLine(given: string | undefined, longest: number, lineBreak = " "): string {
  return shortened(plainText(given, longest).replace(/\n+/g, lineBreak), longest);
}
