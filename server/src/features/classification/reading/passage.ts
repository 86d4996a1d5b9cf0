import { AGE_WORDS, CUES } from "../lexicon";
import { agesIn, type StatedAges } from "./ages";
import { phraseFinder, TITLE_EDGE, type Phrase } from "./phrases";
import { hashedWords } from "./words";

export type Passage = { words: number[]; phrases: Phrase[]; ages: StatedAges[] };

const COINED_FESTIVAL = /(?<=[a-z]{3})(?<!mani)(?=fest\b|palooza\b)/gi;
const PRICE = /[$€£]\d[\d.]*/g;
const AGE_RANGE = /\d ?[-–] ?\d/;

let findPhrases: ((words: number[]) => Phrase[]) | undefined;

export function readPassage(text: string): Passage {
  const words = hashedWords(text);
  const phrases = (findPhrases ??= phraseFinder(CUES))(words);
  return { words, phrases, ages: phrases.some(({ cues }) => cues.includes(AGE_WORDS)) ? agesIn(text) : [] };
}

export function readTitle(title: string): Passage {
  const spelled = title.replace(COINED_FESTIVAL, " ").replace(PRICE, " dollar ");
  const passage = readPassage(`${TITLE_EDGE} ${spelled} ${TITLE_EDGE}`);
  return AGE_RANGE.test(title) ? { ...passage, ages: agesIn(title) } : passage;
}

export function mentions({ phrases }: Passage, cueNames: string[]): boolean {
  return phrases.some(({ cues }) => cues.some(({ name }) => cueNames.includes(name)));
}
