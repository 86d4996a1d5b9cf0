import { DomHandler, type Element } from "domhandler";
import { DomUtils, Parser } from "htmlparser2";
import { webLink } from "../translate/links";

// Twice what browsers keep. The parser's time grows with the square of a page's depth.
const DEEPEST = 1024;

/** `elements` are in the page's order. `isCut` says that it nests too deeply to be read to its end. */
export type Html = { elements: Element[]; baseUrl?: string; isCut: boolean };

export function parseHtml(text: string, url?: string): Html {
  const elements: Element[] = [];
  let isCut = false;
  class Collector extends DomHandler {
    override onopentag(name: string, attributes: Record<string, string>): void {
      super.onopentag(name, attributes);
      elements.push(this.tagStack.at(-1) as Element);
      if (this.tagStack.length <= DEEPEST) return;
      isCut = true;
      parser.pause();
    }
  }
  const parser = new Parser(new Collector());
  parser.end(text);
  const base = elements.find(({ name, attribs }) => name === "base" && attribs.href)?.attribs.href;
  return { elements, baseUrl: webLink(base, url) ?? url, isCut };
}

export function textIn(element: Element): string {
  return DomUtils.textContent(element).replace(/\s+/g, " ").trim();
}

export function metaOf({ elements }: Html, key: string): string | undefined {
  const named = ({ name, attribs }: Element): boolean =>
    name === "meta" && (attribs.property ?? attribs.name)?.toLowerCase() === key && Boolean(attribs.content?.trim());
  return elements.find(named)?.attribs.content?.trim();
}

/** The picture that a page gives for when it is shared. */
export function sharePictureOf(html: Html): string | undefined {
  const given = ["og:image:secure_url", "og:image", "og:image:url", "twitter:image"].map((key) => metaOf(html, key));
  return webLink(given.find(Boolean), html.baseUrl) ?? undefined;
}

/** A whole address without its fragment. */
export function pageAddress(href: string | undefined, baseUrl?: string): string | undefined {
  return webLink(href?.trim(), baseUrl)?.replace(/#.*/s, "");
}

export type Link = { url: string; text: string; element: Element };

/** The page's `<a>` and `<link>` elements that lead to the web. */
export function linksOf({ elements, baseUrl }: Html): Link[] {
  return elements.flatMap((element) => {
    const url = /^(?:a|link)$/.test(element.name) && pageAddress(element.attribs.href, baseUrl);
    return url ? { url, text: textIn(element) || (element.attribs["aria-label"] ?? ""), element } : [];
  });
}
