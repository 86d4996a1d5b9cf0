import type { Passage } from "./passage";
import { hashedWords } from "./words";

const ENOUGH_WORDS = 15;
const ENGLISH = new Set(
  hashedWords("the and of to for with at you your our this by from are be or it that join tickets"),
);

export function isForeign({ words }: Passage): boolean {
  return words.length >= ENOUGH_WORDS && !words.some((word) => ENGLISH.has(word));
}

/** Whether a source writes mostly in English, as far as its descriptions tell. */
export function isInEnglish(descriptions: Passage[]): boolean {
  const telling = descriptions.filter(({ words }) => words.length >= ENOUGH_WORDS);
  return telling.filter(isForeign).length * 2 <= telling.length;
}
