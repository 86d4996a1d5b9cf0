import { readFileSync } from "node:fs";
import { createHash } from "node:crypto";
import type { Category } from "@meetup/contract";
import type { SourceEntry } from "../server/src/features/importing/sources/entry";
import { foldText } from "../server/src/infrastructure/text";

/** Any of `categories` is right. Only an outing has some. */
export type Label = { kind: string; categories: Category[] };

/** Labels are kept by this key, so that their file holds no publisher's text. */
export function labelKey(entry: SourceEntry, title: string): string {
  return createHash("sha256")
    .update(`${entry.cityId}/${entry.id}/${foldText(title)}`)
    .digest("hex")
    .slice(0, 12);
}

export function readLabels(): Map<string, Label> {
  const rows = readFileSync(new URL("labels.tsv", import.meta.url), "utf8")
    .trimEnd()
    .split("\n");
  return new Map(
    rows.map((row) => {
      const [key = "", kind = "", categories] = row.split("\t");
      return [key, { kind, categories: (categories ? categories.split(",") : []) as Category[] }];
    }),
  );
}
