import { linked } from "./links";

const HINT = /[*_`\\]|~~|\]\(|^ ?(?:#|>|---|===)/m;
const LINK =
  /(!?)\[((?:[^[\]\n]|\[[^[\]\n]{0,100}\]){0,300})\]\(<?((?:[^\s()<>]|\([^\s()]*\)){1,2000})>?(?: "[^"\n]{0,200}")?\)/g;
// A star or an underscore in a link is part of it.
const ADDRESS = /(https?:\/\/[^\s*\\]+(?:\\_[^\s*\\]*)*)/;

function withoutEmphasis(text: string): string {
  return (
    text
      .replace(/\\([-\\`*_{}[\]()#+.,;:!|~>&])/g, "$1")
      .replace(/[*_]{5,}/g, " ")
      // Stars within a word are its own, as in "M*A*S*H" and "f**k".
      .replace(/(?<![\p{L}*])\*{2,4}|\*{2,4}(?![\p{Ll}*])|~~|`{3}/gu, "")
      .replace(/(?<![\p{L}\p{N}*_])(\*|__?|`)(?![\s*_])([^*_`\n]{1,500})\1(?![\p{L}\p{N}])/gu, "$2")
  );
}

/** Feeds cut Markdown short and leave its marks unpaired, which a parser would print. So marks go one by one. */
export function withoutMarkdown(text: string, keepsLinks: boolean): string {
  if (!HINT.test(text)) return text;
  const plain = text
    .replace(LINK, (_, image: string, label: string, href: string) =>
      image ? "" : keepsLinks ? linked(withoutEmphasis(label), href.replaceAll("\\", "")) : label,
    )
    .replace(/\[([^[\]\n]{1,300})\]\(\S*$/, "$1")
    .replace(/^ ?(?:\\?[-*_=] ?){3,}$/gm, "")
    .replace(/^ ?(?:#{1,6}|>) (.*?)(?: #+)?$/gm, "$1")
    .replace(/ #{2,6} /g, " ")
    .replace(/^ {0,8}\\?\* /gm, "• ")
    .replace(/\\$/gm, "")
    .split(ADDRESS)
    .map((part, index) => (index % 2 ? part.replaceAll("\\", "") : withoutEmphasis(part)))
    .join("");
  // In plain text a lone star marks a footnote. In Markdown it has lost its partner.
  return text.includes("**") ? plain.replace(/(?<![^\s(])\*(?=[^\s*])|(?<=[^\s*])\*(?![\p{L}\p{N}*])/gu, "") : plain;
}
