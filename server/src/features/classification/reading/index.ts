import { fileUnder, memoized } from "../../../infrastructure/memo";
import { MINUTE } from "../../../infrastructure/time";
import { AGE_WORDS, CUES, ENGLISH_WORDS } from "../lexicon";
import type { Evidence } from "../verdict";
import { agesIn, type StatedAges } from "./ages";
import { phraseFinder, type Phrase } from "./phrases";
import { hashedWords } from "./words";

export type { StatedAges } from "./ages";
export { hashedWords } from "./words";

export type Passage = { words: number[]; phrases: Phrase[]; ages: StatedAges[] };

/** A listing as the classifier sees it: a passage for each of `FIELDS`, in order, and the local hour if it has one. */
export type Reading = {
  passages: [title: Passage, tags: Passage, text: Passage, venue: Passage, host: Passage];
  hour: number | null;
};

// A description says what it is at its start, and often whom it is for at its end.
const [OPENING, ENDING] = [700, 200];
const VARIANTS_COMPARED = 16;
const ENOUGH_TO_TELL_LANGUAGE = 15;
const ENGLISH = new Set(hashedWords(ENGLISH_WORDS));

let findPhrases: ((words: number[]) => Phrase[]) | undefined;

export function readPassage(text: string): Passage {
  const words = hashedWords(text);
  const phrases = (findPhrases ??= phraseFinder(CUES))(words);
  return { words, phrases, ages: phrases.some(({ cues }) => cues.includes(AGE_WORDS)) ? agesIn(text) : [] };
}

export function isForeign({ words }: Passage): boolean {
  return words.length >= ENOUGH_TO_TELL_LANGUAGE && !words.some((word) => ENGLISH.has(word));
}

const excerpt = (text: string): string =>
  text.length > OPENING + ENDING ? `${text.slice(0, OPENING)}\n${text.slice(-ENDING)}` : text;

// A word that is in no phrase keeps one from forming across two tags.
const APART = " ; x ; ";

/** Whether a source writes mostly in English, as far as its descriptions tell. */
export function isInEnglish(readings: Reading[]): boolean {
  const texts = readings
    .map(({ passages }) => passages[2])
    .filter(({ words }) => words.length >= ENOUGH_TO_TELL_LANGUAGE);
  return texts.filter(isForeign).length * 2 <= texts.length;
}

const sameReading = (one: Reading, other: Reading): boolean =>
  one.hour === other.hour && one.passages.every((passage, field) => passage === other.passages[field]);

/** The dates of a series share one reading, so that it is judged once and counts once in what its source is like. */
export function readListings(
  listings: Evidence[],
  sourceLabel: string,
): { readings: Reading[]; readingIndexes: number[] } {
  const name = memoized(readPassage);
  const description = memoized((text) => readPassage(excerpt(text)));
  const host = memoized((organiser) =>
    readPassage(organiser === sourceLabel ? organiser : sourceLabel + APART + organiser),
  );
  const readings: Reading[] = [];
  const byTitle = new Map<string, number[]>();
  const readingIndexes = listings.map((listing) => {
    const reading: Reading = {
      passages: [
        name(listing.title),
        name([...listing.genres, ...listing.audience].join(APART)),
        description(listing.description),
        name(listing.venueName),
        host(listing.organiser),
      ],
      hour: listing.hasTime ? new Date(listing.startsAt + listing.utcOffsetMinutes * MINUTE).getUTCHours() : null,
    };
    const recent = byTitle.get(listing.title)?.slice(-VARIANTS_COMPARED);
    const known = recent?.find((index) => readings[index] && sameReading(readings[index], reading));
    if (known !== undefined) return known;
    fileUnder(byTitle, listing.title, readings.length);
    return readings.push(reading) - 1;
  });
  return { readings, readingIndexes };
}
