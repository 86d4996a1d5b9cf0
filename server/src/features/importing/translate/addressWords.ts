import { foldText } from "../../../infrastructure/text";
import { areasCalled } from "../../cities";

export type AddressWord = {
  text: string;
  /** Which of the parts between commas, dashes and brackets it stands in. */
  part: number;
  /** The countries and regions whose name begins here and ends where a name can, and the index after that name. */
  areas?: { codes: string[]; next: number };
};

const LONGEST_AREA_WORDS = 4;
const POSTCODE = /^(?:\d{4,6}|[a-z]{1,2}\d[a-z\d]?(?:\d[a-z][a-z\d])?|\d[a-z][a-z\d])$/;

export function isPostcode(word: AddressWord | undefined): boolean {
  return word !== undefined && POSTCODE.test(word.text);
}

/** Whether a name can end before this index: at a comma, a postcode, a region or the address's end. */
export function endsName(words: AddressWord[], index: number): boolean {
  const word = words[index];
  return !word || word.part !== words[index - 1]?.part || isPostcode(word) || word.areas !== undefined;
}

/** The words from `start` up to `end` as one name, or nothing when they straddle parts or hold a number. */
export function nameBetween(words: AddressWord[], start: number, end: number): string | undefined {
  if (start < 0 || end > words.length || words[start]?.part !== words[end - 1]?.part) return undefined;
  const name = words
    .slice(start, end)
    .map(({ text }) => text)
    .join(" ");
  return /\d/.test(name) ? undefined : name;
}

export function addressWords(address: string): AddressWord[] {
  const parts = address
    .replace(/\b([A-Z])\. ?([A-Z][a-z]?)\b\.?/g, "$1$2")
    .split(/[,;:()|]| [-–—/] |(?<=\p{L}{5})\. /u);
  const words = parts.flatMap((text, part): AddressWord[] =>
    (foldText(text).match(/\S+/g) ?? []).map((word) => ({ text: word, part })),
  );
  // From the end, since a region counts only before something that ends a name. So "in" and "or" stay words.
  for (const [index, word] of [...words.entries()].reverse()) {
    for (let next = index + LONGEST_AREA_WORDS; next > index && !word.areas; next--) {
      const name = (endsName(words, next) && nameBetween(words, index, next)) || "";
      // The "St" of a street is not São Tomé.
      const mayBeCountry = name.length > 2 || word.part !== words[index - 1]?.part || isPostcode(words[index - 1]);
      const codes = areasCalled(name)?.filter((code) => mayBeCountry || code.includes("."));
      if (codes?.length) word.areas = { codes, next };
    }
  }
  return words;
}
