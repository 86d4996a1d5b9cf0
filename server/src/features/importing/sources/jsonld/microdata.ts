import { isTag, type Element } from "domhandler";
import { DomUtils } from "htmlparser2";
import { textIn, type Html } from "../html";
import type { JsonObject } from "../json";

// Where an element keeps its value, if not in its text. Sites also put `content` on any element.
const VALUE_ATTRIBUTES: Record<string, string> = {
  a: "href", area: "href", link: "href", img: "src", source: "src", iframe: "src", embed: "src", video: "src",
  audio: "src", object: "data", data: "value", meter: "value", time: "datetime", abbr: "title",
}; // prettier-ignore

// The standard makes a link's value its address, but sites put these properties on links and mean the words.
const WORDS = /^(?:name|description|location|address|organizer|performer)$/;

function wordsIn(list = ""): string[] {
  return list.split(/\s+/).filter(Boolean);
}

function valueOf(element: Element, property: string): string {
  const { name, attribs } = element;
  const own = attribs.content ?? attribs.datetime;
  if (own !== undefined) return own;
  if (property === "description") return DomUtils.getInnerHTML(element, { encodeEntities: "utf8" });
  return (name === "a" && WORDS.test(property) ? undefined : attribs[VALUE_ATTRIBUTES[name] ?? ""]) ?? textIn(element);
}

/** A page's microdata items, in the shape of JSON-LD, so that one reader serves both. */
export function microdataIn({ elements }: Html): JsonObject[] {
  const items = new Map<Element, JsonObject>();
  // Elements that an item claims with `itemref`, wherever they stand. The site's venue is often one.
  const claims = new Map<string, JsonObject[]>();
  for (const element of elements) {
    const { itemscope, itemtype, itemid, itemref } = element.attribs;
    if (itemscope === undefined && itemtype === undefined) continue;
    const item = Object.assign(Object.create(null) as JsonObject, { "@type": wordsIn(itemtype), "@id": itemid });
    items.set(element, item);
    for (const id of wordsIn(itemref)) claims.set(id, [...(claims.get(id) ?? []).slice(0, 500), item]);
  }
  if (items.size === 0) return [];

  const topItems: JsonObject[] = [];
  const ownersWithin = new Map<Element, JsonObject[]>();
  for (const element of elements) {
    const { parent, attribs } = element;
    const inherited = (parent && isTag(parent) && ownersWithin.get(parent)) || [];
    const claimants = claims.get(attribs.id ?? "");
    const owners = claimants ? [...new Set([...inherited, ...claimants])] : inherited;
    const item = items.get(element);
    const properties = wordsIn(attribs.itemprop).map((name) => name.replace(/^.*[/:#@]/s, ""));
    for (const property of properties) {
      const value = item ?? valueOf(element, property);
      for (const owner of owners) ((owner[property] ??= []) as unknown[]).push(value);
    }
    if (item && (properties.length === 0 || inherited.length === 0)) topItems.push(item);
    ownersWithin.set(element, item ? [item] : owners);
  }
  return topItems;
}
