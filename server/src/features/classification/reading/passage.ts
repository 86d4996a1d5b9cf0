import { AGE_WORDS, CUES } from "../lexicon";
import { agesIn, type StatedAges } from "./ages";
import { phraseFinder, TITLE_EDGE, type Phrase } from "./phrases";
import { hashedWords } from "./words";

/** `words` are the text's first ones. Its phrases and ages come from all of it. */
export type Passage = { words: number[]; phrases: Phrase[]; concerns: number; ages: readonly StatedAges[] };

const WORDS_KEPT = 40;
const NO_AGES: readonly StatedAges[] = [];
const EDGE = hashedWords(TITLE_EDGE)[0] ?? 0;
const RESPELLED = /(?<!mani)fest\b|palooza\b|[$€£]\d[\d.]*/gi;
const AGE_RANGE = /\d ?[-–] ?\d/;

let findPhrases: ((words: number[]) => Phrase[]) | undefined;

function passageOf(text: string, words: number[], hasAges: boolean): Passage {
  const phrases = (findPhrases ??= phraseFinder(CUES))(words);
  const ages = hasAges || phrases.some(({ cues }) => cues.includes(AGE_WORDS)) ? agesIn(text) : NO_AGES;
  const concerns = phrases.reduce((bits, phrase) => bits | phrase.concerns, 0);
  return { words: words.slice(0, WORDS_KEPT), phrases, concerns, ages };
}

export function readPassage(text: string): Passage {
  return passageOf(text, hashedWords(text), false);
}

/** "Garlicfest" is read as "Garlic fest", and "$4 Pints" as "dollar Pints". */
export function readTitle(title: string): Passage {
  const words = hashedWords(
    title.replace(RESPELLED, (found) => (/\d/.test(found) ? " dollar " : ` ${found}`)),
    [EDGE],
  );
  words.push(EDGE);
  return passageOf(title, words, AGE_RANGE.test(title));
}

export function mentions({ phrases }: Passage, cueNames: string[]): boolean {
  return phrases.some(({ cues }) => cues.some(({ name }) => cueNames.includes(name)));
}
