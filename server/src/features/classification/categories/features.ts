import { category, type Category } from "@meetup/contract";
import { CUES, FIELDS, type Cue, type Field } from "../lexicon";
import { hashedWords, type Passage } from "../reading";

/** The categories that are scored, in the order of a row of weights. `other` is what is left when nothing speaks. */
export const SCORED: Category[] = category.options.filter((name) => name !== "other");

/** A row of weights, one for each of `SCORED`, by feature. */
export type Weights = Map<number, number[]>;

export type FeatureVisitor = (feature: number, value: number) => void;

const TOPIC_TRUST: Record<Field, number> = { title: 1, tags: 0.8, text: 0.45, venue: 0.25, host: 0.6 };
const PLACE_TRUST: Record<Field, number> = { title: 0.3, tags: 0.2, text: 0.15, venue: 0.9, host: 0.8 };
const WORDS_WEIGHED = 60;
const HOURS_IN_A_BAND = 2;

const named = (name: string): number => hashedWords(name)[0] ?? 0;
const inField = (field: number, hash: number): number => (hash ^ Math.imul(field + 1, 0x9e3779b1)) & 0x3fffffff;
const LEANING = new Map(CUES.filter(({ leans }) => leans).map((cue): [Cue, number] => [cue, named(`cue${cue.name}`)]));
const [ALL_DAY, HOUR_BAND] = [named("featureAllDay"), named("featureHour")];

/** Each further phrase of a cue adds less. */
export function visitCues(field: number, { phrases }: Passage, visit: FeatureVisitor): void {
  const seen: Cue[] = [];
  for (const { cues } of phrases)
    for (const cue of cues) {
      const hash = LEANING.get(cue);
      if (hash === undefined) continue;
      let times = 1;
      for (const earlier of seen) if (earlier === cue) times++;
      seen.push(cue);
      visit(inField(field, hash), 1 / times);
    }
}

export function visitWords(field: number, { words }: Passage, visit: FeatureVisitor): void {
  const count = Math.min(words.length, WORDS_WEIGHED);
  const value = 1 / Math.sqrt(count);
  for (let index = 0; index < count; index++) visit(inField(field, words[index] ?? 0), value);
}

export function hourFeature(hour: number | null): number {
  return hour === null ? ALL_DAY : HOUR_BAND + Math.floor(hour / HOURS_IN_A_BAND);
}

/** What the lexicon believes before any training. */
export function startingWeights(): Weights {
  const weights: Weights = new Map();
  for (const [{ leans, isPlace }, hash] of LEANING)
    FIELDS.forEach((field, index) => {
      const trust = (isPlace ? PLACE_TRUST : TOPIC_TRUST)[field];
      weights.set(
        inField(index, hash),
        SCORED.map((name) => trust * (leans?.[name] ?? 0)),
      );
    });
  return weights;
}

export function chancesFrom(scores: number[]): number[] {
  const highest = Math.max(...scores);
  const odds = scores.map((score) => Math.exp(score - highest));
  const total = odds.reduce((sum, one) => sum + one, 0);
  return odds.map((one) => one / total);
}
