import type { Category } from "@meetup/contract";
import {
  chancesFrom,
  hourFeature,
  SCORED,
  startingWeights,
  visitCues,
  visitWords,
  type Weights,
} from "../server/src/features/classification/categories/features";
import type { Reading } from "../server/src/features/classification/reading";

export type Example = { city: string; source: string; reading: Reading; categories: Category[] };

const ROUNDS = 150;
/** Each example of a larger source counts less, so that no one publisher teaches its habits. */
const SMALL_SOURCE = 12;
const STEP = 0.15;
/** How hard a weight is drawn back to the lexicon's, or to zero for a word. */
const [CUE_RESTRAINT, WORD_RESTRAINT] = [3, 0.5];
/** A word that few sources use is likely a local name, and says nothing about another city. */
const [FEWEST_SOURCES, FEWEST_CITIES] = [3, 2];

function widespreadWords(examples: Example[]): Set<number> {
  const uses = new Map<number, { cities: Set<string>; sources: Set<string> }>();
  for (const { city, source, reading } of examples)
    visitWords(reading, (feature) => {
      const use = uses.get(feature) ?? { cities: new Set(), sources: new Set() };
      uses.set(feature, { cities: use.cities.add(city), sources: use.sources.add(source) });
    });
  const common = [...uses].filter(
    ([, { cities, sources }]) => cities.size >= FEWEST_CITIES && sources.size >= FEWEST_SOURCES,
  );
  return new Set(common.map(([feature]) => feature));
}

type Row = { start: Float64Array; learnt: Float64Array; slope: Float64Array; squares: Float64Array; restraint: number };

/** Softmax regression by AdaGrad, on the chance of any of an example's categories. It returns what to add to the lexicon's weights. */
export function fit(examples: Example[]): Weights {
  const [starting, words] = [startingWeights(), widespreadWords(examples)];
  const zeros = (): Float64Array => new Float64Array(SCORED.length);
  const rows = new Map<number, Row>();
  const cases = examples.map(({ source, reading, categories }) => {
    const terms: { row: Row; value: number }[] = [];
    const add = (feature: number, value: number): void => {
      const start = Float64Array.from(starting.get(feature) ?? zeros());
      const restraint = words.has(feature) ? WORD_RESTRAINT : CUE_RESTRAINT;
      const row = rows.get(feature) ?? { start, learnt: zeros(), slope: zeros(), squares: zeros(), restraint };
      rows.set(feature, row);
      terms.push({ row, value });
    };
    visitCues(reading, add);
    visitWords(reading, (feature, value) => words.has(feature) && add(feature, value));
    add(hourFeature(reading), 1);
    const share = Math.min(1, Math.sqrt(SMALL_SOURCE / examples.filter((other) => other.source === source).length));
    return { terms, share, isRight: SCORED.map((name) => categories.includes(name)) };
  });

  for (let round = 0; round < ROUNDS; round++) {
    for (const { terms, share, isRight } of cases) {
      const chances = chancesFrom(
        SCORED.map((_, at) =>
          terms.reduce((sum, { row, value }) => sum + value * (row.start[at]! + row.learnt[at]!), 0),
        ),
      );
      const right = chances.reduce((sum, chance, at) => sum + (isRight[at] ? chance : 0), 1e-12);
      chances.forEach((chance, at) => {
        const error = chance - (isRight[at] ? chance / right : 0);
        for (const { row, value } of terms) row.slope[at]! += share * error * value;
      });
    }
    for (const { learnt, slope, squares, restraint } of rows.values())
      SCORED.forEach((_, at) => {
        const gradient = slope[at]! + restraint * learnt[at]!;
        squares[at]! += gradient ** 2;
        learnt[at]! -= (STEP * gradient) / Math.sqrt(squares[at]! + 1e-8);
        slope[at] = 0;
      });
  }
  const telling = [...rows].filter(([, { learnt }]) => learnt.some((weight) => Math.abs(weight) >= 0.05));
  return new Map(telling.map(([feature, { learnt }]) => [feature, [...learnt]]));
}
