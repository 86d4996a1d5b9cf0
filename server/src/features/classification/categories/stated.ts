import { category, type Category } from "@meetup/contract";
import { foldText } from "../../../infrastructure/text";
import { readPassage } from "../reading";
import { SCORED } from "./features";

const LIST = /[,/&]| and /;
// A "comedy festival" is comedy, a "jazz festival" a festival, and a "jazz brunch" a concert.
const PRECEDENCE: Category[] = [
  "comedy",
  "film",
  "festival",
  "nightlife",
  "concert",
  "sports",
  "arts",
  "food",
  "community",
];

/** The category that a provider's label names, if any. A list of unlike things, "Talks, shows and films", names none. */
export function categoryNamedBy(label: string): Category | null {
  const folded = foldText(label);
  const own = category.options.find((name) => name === folded);
  if (own) return own;
  const named = new Set<Category>();
  for (const { leans, isPlace } of readPassage(label).phrases.flatMap(({ cues }) => cues))
    if (leans && !isPlace)
      named.add(SCORED.reduce((best, name) => ((leans[name] ?? 0) > (leans[best] ?? 0) ? name : best)));
  if (named.size > 1 && LIST.test(label)) return null;
  return PRECEDENCE.find((name) => named.has(name)) ?? null;
}
