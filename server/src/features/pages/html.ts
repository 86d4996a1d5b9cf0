import MarkdownIt from "markdown-it";

/** Markup that is safe to send. Only this file makes it. */
class Html {
  constructor(readonly markup: string) {}
}

export type { Html };

type Piece = Html | string | number | undefined | false | Piece[];

function toMarkup(piece: Piece): string {
  if (piece instanceof Html) return piece.markup;
  if (Array.isArray(piece)) return piece.map(toMarkup).join("");
  if (piece === undefined || piece === false) return "";
  return String(piece).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template whose values stay text, in an element or a quoted attribute. */
export function html(strings: TemplateStringsArray, ...pieces: Piece[]): Html {
  return new Html(String.raw({ raw: strings }, ...pieces.map(toMarkup)));
}

/** Tags in the text stay text, and a link cannot be a script. */
export function markdown(text: string): Html {
  return new Html(new MarkdownIt({ linkify: true }).render(text));
}
