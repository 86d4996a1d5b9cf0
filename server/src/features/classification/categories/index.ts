import type { Category } from "@meetup/contract";
import { memoized } from "../../../infrastructure/memo";
import { isForeign, isInEnglish, type Reading } from "../reading";
import type { SourceHints, Verdict } from "../verdict";
import { SCORED, type Weights } from "./features";
import { guessCategories, type Guess } from "./guess";
import { categoryNamedBy } from "./stated";

export { SCORED, type Weights } from "./features";
export { bundledWeights } from "./weights";

/** `chances` follow `SCORED`. */
export type Choice = Pick<Verdict, "category" | "confidence"> & { chances: number[] };

/** These give whatever tags an editor typed. Other sources state an event's category. */
const FREELY_TAGGED = ["ical", "squarespace", "events-calendar"];
const CONFIDENCE = { provider: 1, operator: 0.9, weakGenre: 0.5 };

const told = (category: Category, confidence: number): Choice => ({
  category,
  confidence: category === "other" ? 0 : confidence,
  chances: SCORED.map((name) => Number(name === category)),
});

function guessed({ chances, hasGrounds }: Guess, weakGenre: Category | null): Choice {
  const chance = hasGrounds ? Math.max(...chances) : 0;
  // Rounded, so that one more listing in a source does not change every stored verdict.
  const confidence = Math.floor(chance * 5) / 5;
  if (weakGenre && confidence < CONFIDENCE.weakGenre)
    return { category: weakGenre, confidence: CONFIDENCE.weakGenre, chances };
  return {
    category: SCORED[chances.indexOf(chance)] ?? "other",
    confidence: hasGrounds ? confidence || 0.1 : 0,
    chances,
  };
}

/** The provider's stated category, else the operator's default, else a guess from all the evidence. */
export function chooseCategories(readings: Reading[], source: SourceHints, weights: Weights): Choice[] {
  const inEnglish = isInEnglish(readings.map(({ passages }) => passages[2]));
  const weighsTags = inEnglish && !source.defaultCategory && FREELY_TAGGED.includes(source.type);
  const byDefault = source.defaultCategory && told(source.defaultCategory, CONFIDENCE.operator);
  const named = memoized((label): Choice | null => {
    const category = categoryNamedBy(label);
    return category && told(category, CONFIDENCE.provider);
  });
  let guesses: Guess[] | undefined;
  return readings.map(({ listing, passages }, index) => {
    const stated = weighsTags && !isForeign(passages[2]) ? undefined : listing.genres.map(named).find(Boolean);
    const known = stated ?? byDefault;
    if (known) return known;
    guesses ??= guessCategories(readings, weights, inEnglish);
    return guessed(guesses[index] ?? { chances: [], hasGrounds: false }, named(listing.weakGenre)?.category ?? null);
  });
}
