import { bundledWeights, chooseCategories, type Weights } from "./categories";
import { findHolds, operatorFilter } from "./holds";
import { readListings } from "./reading";
import type { Evidence, SourceHints, Verdict } from "./verdict";

/** Changes with the rules or the weights, so that the next import judges every stored listing again. */
export const CLASSIFIER_VERSION = "7";

/**
 * A verdict on each of one source's listings, in their order. Give it all of them: each is judged partly by the rest.
 * It reads no clock, database or network.
 */
export function classify(listings: Evidence[], source: SourceHints, weights: Weights = bundledWeights()): Verdict[] {
  const { readings, readingIndexes } = readListings(listings, source.label);
  const choices = chooseCategories(readings, source, weights);
  const findings = findHolds(readings, choices);
  const filter = operatorFilter(source);
  const verdicts = readings.map(({ listing }, index): Verdict => {
    const choice = choices[index];
    const finding = findings[index];
    const hold = filter(listing) ?? finding?.hold ?? null;
    const verdict: Verdict = { category: choice?.category ?? "other", confidence: choice?.confidence ?? 0, hold };
    if (finding?.forAdults) verdict.forAdults = true;
    return verdict;
  });
  return readingIndexes.map((index) => verdicts[index] as Verdict);
}
