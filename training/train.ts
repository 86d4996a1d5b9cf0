// Usage: npx tsx training/train.ts FOLDER-OF-CITIES. See docs/classification.md.
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { classify } from "../server/src/features/classification";
import type { Weights } from "../server/src/features/classification/categories/features";
import {
  formatWeights,
  WEIGHTS_FILE,
  withStartingWeights,
} from "../server/src/features/classification/categories/weights";
import { readListings } from "../server/src/features/classification/reading";
import { packagePath } from "../server/src/infrastructure/paths";
import { citiesIn, readCity, type SourceListings } from "./cityListings";
import { fit, type Example } from "./fit";
import { labelKey, readLabels, type Label } from "./labels";

const [folder, day = "2026-08-22"] = process.argv.slice(2);
if (!folder) throw new Error("Name the folder that holds the cities, and optionally the day on which they were saved.");
const labels = readLabels();

/** The first listing of each labelled title, by its position in the source. */
function labelled({ entry, listings }: SourceListings): (Label & { position: number })[] {
  const first = new Map(
    listings.map(({ title }, position): [string, number] => [labelKey(entry, title), position]).reverse(),
  );
  return [...first].flatMap(([key, position]) => {
    const label = labels.get(key);
    return label ? [{ ...label, position }] : [];
  });
}

function examplesIn(city: string, source: SourceListings): Example[] {
  const { readings, readingIndexes } = readListings(source.listings, source.entry.label);
  return labelled(source)
    .filter(({ kind }) => kind === "outing")
    .map(({ position, categories }) => ({
      city,
      source: `${city}/${source.entry.id}`,
      reading: readings[readingIndexes[position]!]!,
      categories,
    }));
}

function mistakes(sources: SourceListings[], weights: Weights): Record<string, string> {
  const outcomes = new Map<string, boolean[]>();
  const note = (measure: string, isWrong: boolean): unknown =>
    outcomes.set(measure, [...(outcomes.get(measure) ?? []), isWrong]);
  for (const source of sources) {
    const verdicts = classify(source.listings, source.entry, weights);
    for (const { position, kind, categories } of labelled(source)) {
      const { hold, category } = verdicts[position]!;
      if (kind === "outing") note("outings held", hold !== null);
      else note(`${kind} listed`, hold === null);
      if (kind === "outing" && !hold) note("wrong category", !categories.includes(category));
    }
  }
  return Object.fromEntries(
    [...outcomes].map(([measure, all]) => [measure, `${all.filter(Boolean).length} of ${all.length}`]),
  );
}

const cities = new Map<string, SourceListings[]>();
for (const city of citiesIn(folder)) cities.set(city, await readCity(join(folder, city), new Date(`${day}T12:00:00Z`)));
const examples = [...cities].flatMap(([city, sources]) => sources.flatMap((source) => examplesIn(city, source)));

console.log("Each city, with weights learnt from the others:");
const scores = [...cities].map(([city, sources]) => {
  const learnt = fit(examples.filter((example) => example.city !== city));
  return [city, mistakes(sources, withStartingWeights(learnt))];
});
console.table(Object.fromEntries(scores));

const learnt = fit(examples);
writeFileSync(packagePath(WEIGHTS_FILE), formatWeights(learnt));
console.log(`Wrote ${learnt.size} rows, learnt from ${examples.length} outings, to ${WEIGHTS_FILE}.`);
