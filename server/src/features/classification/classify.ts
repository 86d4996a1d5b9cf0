import { memoized } from "../../infrastructure/memo";
import { categoryIn } from "./categoryWords";
import type { Evidence, SourceHints, Verdict } from "./verdict";

/** Changes with the rules or the weights, so that the next import judges every stored listing again. */
export const CLASSIFIER_VERSION = "1";

/** A verdict on each of one source's listings, in their order. It reads no clock, database or network. */
export function classify(listings: Evidence[], source: SourceHints): Verdict[] {
  const genreCategory = memoized(categoryIn);
  return listings.map(({ genres, weakGenre, title }) => {
    const stated = genres.map(genreCategory).find(Boolean);
    const category = stated ?? source.defaultCategory ?? categoryIn(title) ?? genreCategory(weakGenre);
    return { category: category ?? "other", confidence: category ? 1 : 0, hold: null };
  });
}
