import type { Category } from "@meetup/contract";
import { memoized } from "../../infrastructure/memo";
import { SCORED, type Weights } from "./categories/features";
import { guessCategories, type Guess } from "./categories/guess";
import { categoryNamedBy } from "./categories/stated";
import { bundledWeights } from "./categories/weights";
import { findHolds, operatorFilter } from "./holds";
import { isForeign, isInEnglish, readListings } from "./reading";
import type { Evidence, SourceHints, Verdict } from "./verdict";

/** Changes with the rules or the weights, so that the next import judges every stored listing again. */
export const CLASSIFIER_VERSION = "3";

/** These give whatever tags an editor typed. Other sources state an event's category. */
const FREELY_TAGGED = ["ical", "squarespace", "events-calendar"];
const OPERATORS_CONFIDENCE = 0.9;

type Choice = Pick<Verdict, "category" | "confidence">;

function likeliest({ chances }: Guess): Choice {
  const chance = Math.max(...chances);
  // Rounded, so that one more listing in a source does not change every stored verdict.
  return { category: SCORED[chances.indexOf(chance)] ?? "other", confidence: Math.floor(chance * 5) / 5 || 0.1 };
}

/** A verdict on each of one source's listings, in their order. It reads no clock, database or network. */
export function classify(listings: Evidence[], source: SourceHints, weights: Weights = bundledWeights()): Verdict[] {
  const { readings, readingIndexes } = readListings(listings, source.label);
  const inEnglish = isInEnglish(readings.map(({ passages: [, , text] }) => text));
  const guesses = guessCategories(readings, weights, inEnglish);
  const findings = findHolds(readings, guesses);
  const filter = operatorFilter(source);
  const namedBy = memoized<Category | null>(categoryNamedBy);
  const weighsTags = inEnglish && !source.defaultCategory && FREELY_TAGGED.includes(source.type);

  function choose({ genres, weakGenre }: Evidence, index: number): Choice {
    const [guess, text] = [guesses[index], readings[index]?.passages[2]];
    const stated = weighsTags && text && !isForeign(text) ? undefined : genres.map(namedBy).find(Boolean);
    if (stated) return { category: stated, confidence: stated === "other" ? 0 : 1 };
    if (source.defaultCategory) return { category: source.defaultCategory, confidence: OPERATORS_CONFIDENCE };
    const guessed = guess?.hasGrounds ? likeliest(guess) : undefined;
    const hinted = guessed && guessed.confidence > 0.5 ? null : namedBy(weakGenre);
    return hinted ? { category: hinted, confidence: 0.5 } : (guessed ?? { category: "other", confidence: 0 });
  }

  return listings.map((listing, position) => {
    const index = readingIndexes[position] ?? 0;
    const { category, confidence } = choose(listing, index);
    const finding = findings[index];
    return { category, confidence, ...finding, hold: filter(listing) ?? finding?.hold ?? null };
  });
}
