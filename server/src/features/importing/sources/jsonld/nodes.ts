import { Tokenizer } from "htmlparser2";
import { isObject, listed, textOf, type JsonObject } from "../json";

const ignore = (): void => {};
const IGNORED = {
  onattribentity: ignore, onattribend: ignore, onattribname: ignore, oncdata: ignore, oncomment: ignore,
  ondeclaration: ignore, onend: ignore, onopentagend: ignore, onprocessinginstruction: ignore,
  onselfclosingtag: ignore, ontextentity: ignore,
}; // prettier-ignore

/** The text of each JSON-LD script. A document that is JSON itself is one block. */
export function blocksIn(page: string): string[] {
  if (/^\s*[[{]/.test(page)) return [page];
  const blocks: string[] = [];
  let tag = "";
  let attributes = "";
  // The tokenizer alone, as the parser's time grows with the square of a page's depth.
  const tokenizer = new Tokenizer(
    { decodeEntities: false },
    {
      ...IGNORED,
      onopentagname(start, end) {
        [tag, attributes] = [page.slice(start, end).toLowerCase(), ""];
      },
      onattribdata: (start, end) => (attributes += ` ${page.slice(start, end)}`),
      ontext(start, end) {
        if (tag === "script" && /\sapplication\/ld(?:\+|&#x2B;|&#43;)json/i.test(attributes))
          blocks.push(page.slice(start, end));
      },
      onclosetag: () => (tag = ""),
    },
  );
  tokenizer.write(page);
  tokenizer.end();
  return blocks;
}

/** Sites leave raw line breaks inside strings, and wrap blocks in CDATA or comments. Undefined when still invalid. */
export function parseBlock(block: string): unknown {
  const bare = block
    .trim()
    .replace(/^(?:\/[/*] ?)?(?:<!\[CDATA\[|<!--)(?: ?\*\/)?|(?:\/[/*] ?)?(?:\]\]>|-->)(?: ?\*\/)?$|;$/g, "");
  try {
    return JSON.parse(bare.replace(/[\t\r\n]+/g, " "));
  } catch {
    return undefined;
  }
}

/** A property's values, also where the site wrote its name with a capital. */
export function valuesOf(node: JsonObject, name: string): unknown[] {
  return listed(node[name] ?? node[name.charAt(0).toUpperCase() + name.slice(1)]);
}

export function wordsOf(node: JsonObject, name: string): string | undefined {
  const [value] = valuesOf(node, name);
  return textOf(isObject(value) ? listed(value["@value"] ?? value.name ?? value.url ?? value["@id"])[0] : value);
}

export type Resolve = (value: unknown) => unknown;

/** The name of each of a property's values, which may be text, a thing, or a reference to one. */
export function namesOf(node: JsonObject, name: string, resolve: Resolve): string[] {
  return valuesOf(node, name)
    .map(resolve)
    .flatMap(
      (value) =>
        textOf(isObject(value) ? (value["@value"] ?? listed(value.name ?? value.audienceType)[0]) : value) ?? [],
    );
}

/** Without the vocabulary's address or prefix. */
export function typesOf(node: JsonObject): string[] {
  return listed(node["@type"]).map((type) => textOf(type)?.replace(/^.*[/:]/s, "") ?? "");
}

const EVENT_TYPE =
  /^(?!Publication|Broadcast|OnDemand|Delivery)\w*event$|^(?:Festival|Hackathon|EventSeries|CourseInstance)$/i;

/** `host` is the place or the greater event under which the page lists this one. */
export type FoundEvent = { node: JsonObject; host?: JsonObject };

/** `listedLinks` are the addresses in the page's item lists. */
export type Findings = { events: FoundEvent[]; resolve: Resolve; listedLinks: string[] };

/** Walks whole documents, as events hide in lists, graphs, pages and places. */
export function findEvents(documents: unknown[]): Findings {
  const events: FoundEvent[] = [];
  const listedLinks: string[] = [];
  const byId = new Map<unknown, JsonObject>();
  // A queue, not recursion: a page can nest deeper than the stack.
  const queue: [unknown, JsonObject?][] = documents.map((document) => [document]);
  // Microdata items can refer to each other.
  const seen = new Set<unknown>();
  for (const [node, host] of queue) {
    if (Array.isArray(node)) for (const item of node) queue.push([item, host]);
    if (!isObject(node) || seen.has(node)) continue;
    seen.add(node);
    if (node["@id"] && Object.keys(node).length > Object.keys(byId.get(node["@id"]) ?? {}).length)
      byId.set(node["@id"], node);
    // Breadcrumbs are list items too, but give their address as `item`.
    const link = typesOf(node).includes("ListItem") && wordsOf(node, "url");
    if (link) listedLinks.push(link);
    // An event made of dated parts is listed as those parts.
    const hasParts = valuesOf(node, "subEvent").some((part) => isObject(part) && part.startDate);
    if (!hasParts && typesOf(node).some((type) => EVENT_TYPE.test(type))) events.push({ node, host });
    for (const [name, value] of Object.entries(node)) {
      if (typeof value === "object" && name !== "superEvent")
        queue.push([value, /^(?:events?|subEvent)$/.test(name) ? node : undefined]);
    }
  }
  const resolve: Resolve = (value) => (isObject(value) && !value.name && byId.get(value["@id"])) || value;
  return { events, resolve, listedLinks };
}
