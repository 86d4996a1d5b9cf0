import type { Passage, Reading } from "../reading";
import { isForeign } from "../reading";
import { backgroundTrust, chancesFrom, hourFeature, SCORED, visitCues, visitWords, type Weights } from "./features";

/** `chances` follow `SCORED`. A guess without grounds rests on nothing that was understood. */
export type Guess = { chances: number[]; hasGrounds: boolean };

type Scores = { scores: number[]; hasCue: boolean };
type Company = { size: number; chances: number[] };

const [SOURCE_PULL, VENUE_PULL] = [2.5, 2];
/** So many other listings count half as much as very many. */
const HALF_TRUSTED = 2;
const TELLING_COMPANY = 4;
const TELLING_WORDS = 8;
const TELLING_SCORE = 1;

const noScores = (): number[] => SCORED.map(() => 0);

function addTo(sum: number[], row: number[] | undefined, times = 1): void {
  if (row) for (let index = 0; index < sum.length; index++) sum[index] = (sum[index] ?? 0) + times * (row[index] ?? 0);
}

/** The learnt words are English, so in another language only the lexicon counts. */
function scoresOf(reading: Reading, weights: Weights, inEnglish: boolean): Scores {
  const scores = noScores();
  const weigh = (feature: number, value: number): void => addTo(scores, weights.get(feature), value);
  visitCues(reading, weigh);
  const hasCue = scores.some((score) => score >= TELLING_SCORE);
  if (inEnglish) visitWords(reading, weigh);
  weigh(hourFeature(reading), 1);
  return { scores, hasCue };
}

function pull(scores: number[], own: number[], company: Company, strength: number): void {
  const each = strength / (company.size - 1 + HALF_TRUSTED);
  addTo(scores, company.chances, each);
  addTo(scores, own, -each);
}

/** Guesses from each listing's own words, and then leans towards what else its source and its venue offer. */
export function guessCategories(readings: Reading[], weights: Weights, inEnglish: boolean): Guess[] {
  const source: Company = { size: 0, chances: noScores() };
  const venues = new Map<Passage, Company>();
  const alone = readings.map((reading) => {
    const [, , text, venueName] = reading.passages;
    const { scores, hasCue } = scoresOf(reading, weights, inEnglish && !isForeign(text));
    const chances = chancesFrom(scores);
    const venue = venues.get(venueName) ?? { size: 0, chances: noScores() };
    if (venueName.words.length > 0) venues.set(venueName, venue);
    for (const company of [source, venue]) {
      company.size++;
      addTo(company.chances, chances);
    }
    return {
      scores,
      hasCue,
      hasText: text.words.length >= TELLING_WORDS && !isForeign(text),
      chances,
      venue,
      trust: backgroundTrust(reading),
    };
  });
  return alone.map(({ scores, hasCue, hasText, chances, venue, trust }) => {
    pull(scores, chances, source, trust * SOURCE_PULL);
    pull(scores, chances, venue, trust * VENUE_PULL);
    return {
      chances: chancesFrom(scores),
      hasGrounds: hasCue || (inEnglish && (hasText || source.size >= TELLING_COMPANY)),
    };
  });
}
