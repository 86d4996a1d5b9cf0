import { foldText } from "../../../infrastructure/text";
import type { Evidence, Hold, SourceHints } from "../verdict";

const spaced = (text: string): string => ` ${foldText(text)} `;
// These scripts put no spaces between words.
const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]/u;

function wordFinder(words: string[]): (text: string) => string | undefined {
  const forms = words.map((word) => {
    const folded = foldText(word);
    return { word, spellings: UNSPACED.test(word) ? [folded] : [` ${folded} `, ` ${folded}s `, ` ${folded}es `] };
  });
  return (text) => forms.find(({ spellings }) => spellings.some((spelling) => text.includes(spelling)))?.word;
}

/** Holds what has one of a source's `exclude` words, or none of its `include` words. */
export function operatorFilter({ include = [], exclude = [] }: SourceHints): (listing: Evidence) => Hold | null {
  if (include.length + exclude.length === 0) return () => null;
  const [included, excluded] = [wordFinder(include), wordFinder(exclude)];
  return ({ title, genres, audience, venueName, organiser, description }) => {
    const text = [title, ...genres, ...audience, venueName, organiser, description].map(spaced).join("|");
    const word = excluded(text);
    if (word) return { kind: "excluded", reason: `Its source excludes "${word}".` };
    if (include.length === 0 || included(text)) return null;
    return { kind: "excluded", reason: "It has none of the words that its source must include." };
  };
}
