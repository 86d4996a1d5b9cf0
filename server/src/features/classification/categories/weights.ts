import { readFileSync } from "node:fs";
import { packagePath } from "../../../infrastructure/paths";
import { startingWeights, type Weights } from "./features";

export const WEIGHTS_FILE = "server/data/category-weights.tsv";
const HUNDREDTHS = 100;

/** The file holds only what training added, so a change to the lexicon counts without training again. */
export function withStartingWeights(learnt: Weights): Weights {
  const weights = startingWeights();
  for (const [feature, row] of learnt) {
    const start = weights.get(feature);
    weights.set(
      feature,
      row.map((weight, index) => weight + (start?.[index] ?? 0)),
    );
  }
  return weights;
}

export function formatWeights(learnt: Weights): string {
  const rows = [...learnt].sort(([one], [other]) => one - other);
  return rows
    .map(([feature, row]) => `${[feature, ...row.map((weight) => Math.round(weight * HUNDREDTHS))].join("\t")}\n`)
    .join("");
}

function parseWeights(text: string): Weights {
  const rows = text
    .trimEnd()
    .split("\n")
    .map((row) => row.split("\t").map(Number));
  return new Map(rows.map(([feature = 0, ...row]) => [feature, row.map((weight) => weight / HUNDREDTHS)]));
}

let bundled: Weights | undefined;

export function bundledWeights(): Weights {
  return (bundled ??= withStartingWeights(parseWeights(readFileSync(packagePath(WEIGHTS_FILE), "utf8"))));
}
