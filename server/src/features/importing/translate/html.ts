import { decodeHTMLStrict } from "entities";
import { Parser } from "htmlparser2";
import { linked } from "./links";

// Only names of real tags, so that "Tosca <Live>" and "<box@example.org>" stay as they are.
const TAG =
  /<(?:\/?(?:a|abbr|article|b|big|blockquote|body|br|button|center|code|del|div|em|embed|figure|font|form|h[1-6]|hr|html|i|iframe|img|input|li|link|mark|meta|object|ol|p|pre|s|script|section|small|span|strong|style|sub|sup|svg|table|td|tr|u|ul|video)(?:[\s/][^<>]*)?>|!--)/i;

// Bare paragraphs, the commonest markup, need no parser.
const BEYOND_PARAGRAPHS = /<(?!\/?p>)|[\t\n\r]/;

const UNSEEN = new Set(["script", "style", "iframe", "svg", "title"]);
const LINE_BREAKS = new Map([
  ..."p h1 h2 h3 h4 h5 h6 hr blockquote ul ol table pre".split(" ").map((tag) => [tag, 2] as const),
  ..."div li tr section article figure figcaption dt dd".split(" ").map((tag) => [tag, 1] as const),
]);

/** Gathers the text as the parser goes, with no tree, which makes it several times quicker than a converter. */
function textOfHtml(html: string, keepsLinks: boolean): string {
  let text = "";
  let owedBreaks = 0;
  let unseen = 0;
  let link: { href: string; label: string } | undefined;

  function write(words: string): void {
    text += text && owedBreaks ? "\n".repeat(owedBreaks) + words : words;
    owedBreaks = 0;
  }

  const parser = new Parser({
    onopentag(tag, { href }) {
      owedBreaks = Math.max(owedBreaks, LINE_BREAKS.get(tag) ?? 0);
      if (UNSEEN.has(tag)) unseen++;
      else if (tag === "br") owedBreaks++;
      else if (tag === "li") write("• ");
      else if (tag === "a" && href && keepsLinks) link = { href, label: "" };
    },
    ontext(words) {
      if (unseen > 0 || (owedBreaks > 0 && !words.trim())) return;
      const flowed = words.replace(/[\t\n\r]+/g, " ");
      if (link) link.label += flowed;
      else write(flowed);
    },
    onclosetag(tag) {
      if (UNSEEN.has(tag)) unseen--;
      else if (tag === "td" || tag === "th") write(" ");
      else if (tag === "a" && link) {
        if (link.label.trim()) write(linked(link.label, link.href));
        link = undefined;
      }
      owedBreaks = Math.max(owedBreaks, LINE_BREAKS.get(tag) ?? 0);
    },
  });
  parser.end(html);
  return text.replace(/• \n+/g, "• ");
}

function decoded(text: string): string {
  return text.includes("&") ? decodeHTMLStrict(text) : text;
}

export function withoutHtml(text: string, keepsLinks: boolean): string {
  if (text.startsWith("<p>") && !BEYOND_PARAGRAPHS.test(text))
    return decoded(decoded(text.slice(3).replace(/<\/p><p>|<\/?p>/g, "\n\n")));
  if (TAG.test(text)) {
    const hasBlocks = /<(?:p|br|div|li|tr)\b/i.test(text);
    return decoded(textOfHtml(hasBlocks ? text : text.replace(/\r\n?|\n/g, "<br>"), keepsLinks));
  }
  // Some sites escape their HTML once more.
  const once = decoded(text);
  return once !== text && TAG.test(once) ? textOfHtml(once, keepsLinks) : decoded(once);
}
