import { AGE_WORDS, concernBit, CUES } from "../lexicon";
import { agesIn, type StatedAges } from "./ages";
import { EDGE, phraseFinder, type Phrase } from "./phrases";
import { hashedWords } from "./words";

/** `words` are the text's first ones. Its phrases and ages come from all of it. `concerns` are those it speaks to. */
export type Passage = { words: number[]; phrases: Phrase[]; concerns: number; ages: readonly StatedAges[] };

const WORDS_KEPT = 40;
const CHILDREN = concernBit("children");
const NO_AGES: readonly StatedAges[] = [];
const RESPELLED = /(?<!mani)fest\b|palooza\b|[$€£]\d[\d.]*/gi;
const AGE_FLOOR = /(?:18|19|21) ?\+/;
const AGE_RANGE = /\d ?(?:[-–]|to) ?\d/;

let findPhrases: ((words: number[]) => Phrase[]) | undefined;

function passageOf(text: string, words: number[], isTitle: boolean): Passage {
  const phrases = (findPhrases ??= phraseFinder(CUES))(words);
  let concerns = phrases.reduce((bits, phrase) => bits | phrase.concerns, 0);
  const hasAges =
    phrases.some(({ cues }) => cues.includes(AGE_WORDS)) ||
    (text.includes("+") && AGE_FLOOR.test(text)) ||
    ((isTitle || concerns & CHILDREN) && AGE_RANGE.test(text));
  const ages = hasAges ? agesIn(text) : NO_AGES;
  if (ages.length > 0) concerns |= CHILDREN;
  return { words: words.length > WORDS_KEPT ? words.slice(0, WORDS_KEPT) : words, phrases, concerns, ages };
}

export function readPassage(text: string): Passage {
  return passageOf(text, hashedWords(text), false);
}

/** "Garlicfest" is read as "Garlic fest", and "$3 Drafts" as "dollar Drafts". */
export function readTitle(title: string): Passage {
  const words = hashedWords(
    title.replace(RESPELLED, (found) => (/\d/.test(found) ? " dollar " : ` ${found}`)),
    [EDGE],
  );
  words.push(EDGE);
  return passageOf(title, words, true);
}

export function mentions({ phrases }: Passage, cueNames: string[]): boolean {
  return phrases.some(({ cues }) => cues.some(({ name }) => cueNames.includes(name)));
}
