import { category, type Category } from "@meetup/contract";
import { CUES, FIELDS, type Cue, type Field } from "../lexicon";
import { hashedWords, type Passage, type Reading } from "../reading";

/** The categories that are scored, in the order of a row of weights. `other` is what is left when nothing speaks. */
export const SCORED: Category[] = category.options.filter((name) => name !== "other");

/** A row of weights, one for each of `SCORED`, by feature. */
export type Weights = Map<number, number[]>;

export type FeatureVisitor = (feature: number, value: number) => void;

const TOPIC_TRUST: Record<Field, number> = { title: 1, tags: 1, text: 0.45, venue: 0.25, host: 0.5 };
const PLACE_TRUST: Record<Field, number> = { title: 0.3, tags: 0.2, text: 0.15, venue: 0.9, host: 0.8 };
const [TITLE, TAGS, VENUE] = [FIELDS.indexOf("title"), FIELDS.indexOf("tags"), FIELDS.indexOf("venue")];
const OUTSPOKEN = new Set(CUES.filter(({ leans = {}, isPlace }) => !isPlace && Math.max(...Object.values(leans)) >= 3));
const OUTSPOKEN_TRUST = { title: 0.4, tags: 0.6 };
const FEW_TAG_WORDS = 6;
const HOURS_IN_A_BAND = 2;

const named = (name: string): number => hashedWords(name)[0] ?? 0;
const inField = (field: number, hash: number): number => (hash ^ Math.imul(field + 1, 0x9e3779b1)) & 0x3fffffff;
const LEANING = new Map(CUES.filter(({ leans }) => leans).map((cue): [Cue, number] => [cue, named(`cue${cue.name}`)]));
const [ALL_DAY, HOUR_BAND] = [named("featureAllDay"), named("featureHour")];

/** How much the venue, the host and the rest of the source count: less when a listing says itself what it is. */
export function backgroundTrust({ passages: [title, tags] }: Reading): number {
  const isOutspoken = ({ phrases }: Passage): boolean =>
    phrases.some(({ cues }) => cues.some((cue) => OUTSPOKEN.has(cue)));
  return (isOutspoken(title) ? OUTSPOKEN_TRUST.title : 1) * (isOutspoken(tags) ? OUTSPOKEN_TRUST.tags : 1);
}

/** Each further phrase of a cue adds less. */
export function visitCues(reading: Reading, visit: FeatureVisitor): void {
  const background = backgroundTrust(reading);
  reading.passages.forEach(({ phrases, words }, field) => {
    if (phrases.length === 0) return;
    const seen: Cue[] = [];
    const trust =
      field >= VENUE ? background : field === TAGS ? Math.min(1, Math.sqrt(FEW_TAG_WORDS / words.length)) : 1;
    for (const { cues } of phrases)
      for (const cue of cues) {
        const hash = LEANING.get(cue);
        if (hash === undefined) continue;
        let times = 1;
        for (const earlier of seen) if (earlier === cue) times++;
        seen.push(cue);
        visit(inField(field, hash), trust / times);
      }
  });
}

/** The words of venues and hosts are left out: they are local names, and teach nothing about another city. */
export function visitWords({ passages }: Reading, visit: FeatureVisitor): void {
  for (let field = 0; field < VENUE; field++) {
    const words = passages[field]?.words ?? [];
    // A title's first and last words only mark its edges.
    const edge = field === TITLE ? 1 : 0;
    const value = 1 / Math.sqrt(words.length - 2 * edge);
    for (let index = edge; index < words.length - edge; index++) visit(inField(field, words[index] ?? 0), value);
  }
}

export function hourFeature({ hours }: Reading): number {
  return hours ? HOUR_BAND + Math.floor(hours.latest / HOURS_IN_A_BAND) : ALL_DAY;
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
  const chances = scores.slice();
  let total = 0;
  for (let index = 0; index < chances.length; index++) total += chances[index] = Math.exp(chances[index] ?? 0);
  for (let index = 0; index < chances.length; index++) chances[index] = (chances[index] ?? 0) / total;
  return chances;
}
