import { memoized } from "../../infrastructure/memo";
import { foldText } from "../../infrastructure/text";
import { wordSet } from "./words";

const DIRECTIONS = wordSet("n s e w ne nw se sw north south east west northeast northwest southeast southwest");
const KINDS = wordSet(`st street ave av avenue rd road dr drive blvd boulevard ln lane way pl place sq square ct court
  pkwy parkway hwy highway cir circle ter terrace trl trail cres crescent`);
// They come before the name that tells one street from another.
const LEAD_INS = wordSet("us state route rte hwy highway rue avenue boulevard calle via de du des la le el the saint");
const ORDINALS = "first second third fourth fifth sixth seventh eighth ninth tenth".split(" ");
const NOT_A_STREET =
  /^(?:floor|fl|level|room|rm|suite|ste|unit|building|bldg|hall|stage|screen|studio|saal|raum|gate)$/;

/** The word that names a street, from the words after its house number. */
function streetName(words: string[]): string | undefined {
  const isLeadIn = (word: string, index: number): boolean => {
    const next = words[index + 1];
    const mayLead = DIRECTIONS.has(word) || LEAD_INS.has(word) || word === "st";
    // "12 North Street" and "12 Avenue Road" are named by such a word.
    const nextEnds = next === undefined || (KINDS.has(next) && !(next === "st" && words[index + 2]));
    return mayLead && (!nextEnds || (next !== undefined && LEAD_INS.has(next)));
  };
  const name = words.find((word, index) => !isLeadIn(word, index));
  if (!name || NOT_A_STREET.test(name)) return undefined;
  return ORDINALS.includes(name) ? String(ORDINALS.indexOf(name) + 1) : name.replace(/(?<=\d)(?:st|nd|rd|th)$/, "");
}

function keyOfPart(part: string): string {
  const text = foldText(part);
  const [, number = "", rest] = /^(\d{1,5})[a-z]?(?: \d{1,5}(?= \D))? (.+)/.exec(text) ?? [];
  if (rest) {
    const words = rest.split(" ");
    // Five digits and a word are a postcode and its town.
    const name = number.length < 5 || words.length > 1 ? streetName(words) : undefined;
    return name ? `${number} ${name}` : "";
  }
  const [, street = "", lateNumber] = /^(\D+) (\d{1,4})[a-z]?(?: |$)/.exec(text) ?? [];
  if (!lateNumber || street.split(" ").some((word) => NOT_A_STREET.test(word))) return "";
  return `${lateNumber} ${street.replace(/strasse\b/, "str").replaceAll(" ", "")}`;
}

/** "12 N Main St" and "Back Room, 12 North Main Street, Springfield" have one key. Empty with no house number. */
export const streetKey = memoized((address: string): string => {
  if (!/\d/.test(address)) return "";
  const parts = address.split(/,| [-–] /, 3);
  // A venue's name can begin with a number too: "5 Corners Gallery, 12 Oak St".
  if (/^ ?\d{1,4} \D+ (?:st|street|ave|avenue|rd|road|blvd|dr|drive)\b/i.test(parts[1] ?? "")) parts.shift();
  // A later part that ends in a number is more often a region and its postcode than a street.
  const keys = parts.map((part, index) => (index === 0 || /^ ?\d|\p{Ll}\.? \d/u.test(part) ? keyOfPart(part) : ""));
  return keys.find(Boolean) ?? "";
});

/** A street key without its house number. */
export function streetOf(key: string): string {
  return key.slice(key.indexOf(" ") + 1);
}

export function houseNumbersDiffer(one: string, other: string): boolean {
  const [first, second] = [streetKey(one), streetKey(other)];
  return first !== "" && second !== "" && parseInt(first) !== parseInt(second);
}

/** "12 N Oak St" and "12 S Oak St" share a key, but not a door. */
export function onOppositeSides(one: string, other: string): boolean {
  const [side, otherSide] = [one, other].map((address) =>
    /\b\d+ ([nsew])(?:orth|outh|ast|est)?\b/i.exec(address)?.[1]?.toLowerCase(),
  );
  return side !== undefined && otherSide !== undefined && side !== otherSide;
}
