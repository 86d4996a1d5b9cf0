import { Tokenizer } from "htmlparser2";
import { isObject, textOf, type JsonObject } from "../json";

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

export function listed(value: unknown): unknown[] {
  return Array.isArray(value) ? value : value == null ? [] : [value];
}

/** A property's values, also where the site wrote its name with a capital. */
export function valuesOf(node: JsonObject, name: string): unknown[] {
  return listed(node[name] ?? node[name.charAt(0).toUpperCase() + name.slice(1)]);
}

export function wordsOf(node: JsonObject, name: string): string | undefined {
  const [value] = valuesOf(node, name);
  return textOf(isObject(value) ? (value["@value"] ?? value.name ?? value.url ?? value["@id"]) : value);
}

/** Without the vocabulary's address or prefix. */
export function typesOf(node: JsonObject): string[] {
  return listed(node["@type"]).map((type) => textOf(type)?.replace(/^.*[/:]/s, "") ?? "");
}

const EVENT_TYPE =
  /^(?!Publication|Broadcast|OnDemand|Delivery)\w*event$|^(?:Festival|Hackathon|EventSeries|CourseInstance)$/i;

/** `host` is the place or the greater event under which the page lists this one. */
export type FoundEvent = { node: JsonObject; host?: JsonObject };

/** Walks whole documents, as events hide in lists, graphs, pages and places. Also files nodes by `@id`. */
export function findEvents(documents: unknown[]): { events: FoundEvent[]; byId: Map<unknown, JsonObject> } {
  const events: FoundEvent[] = [];
  const byId = new Map<unknown, JsonObject>();
  // A queue, not recursion: a page can nest deeper than the stack.
  const queue: [unknown, JsonObject?][] = documents.map((document) => [document]);
  for (const [node, host] of queue) {
    if (Array.isArray(node)) for (const item of node) queue.push([item, host]);
    if (!isObject(node)) continue;
    if (node["@id"] && Object.keys(node).length > Object.keys(byId.get(node["@id"]) ?? {}).length)
      byId.set(node["@id"], node);
    // An event made of dated parts is listed as those parts.
    const hasParts = valuesOf(node, "subEvent").some((part) => isObject(part) && part.startDate);
    if (!hasParts && typesOf(node).some((type) => EVENT_TYPE.test(type))) events.push({ node, host });
    for (const [name, value] of Object.entries(node)) {
      if (typeof value === "object" && name !== "superEvent")
        queue.push([value, /^(?:events?|subEvent)$/.test(name) ? node : undefined]);
    }
  }
  return { events, byId };
}
