import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import type { Listing } from "../server/src/features/catalogue";
import { readSource } from "../server/src/features/importing/running/readSource";
import { sourceEntry, type SourceEntry } from "../server/src/features/importing/sources/entry";

export type SourceListings = { entry: SourceEntry; listings: Listing[] };

/** A city is a folder with a sources file and the saved feeds that it names. */
export function citiesIn(folder: string): string[] {
  return readdirSync(folder).filter((name) => existsSync(join(folder, name, "sources.json")));
}

/** What an import on the day `now` would pass to the classifier. */
export async function readCity(folder: string, now: Date): Promise<SourceListings[]> {
  const entries = sourceEntry.array().parse(JSON.parse(readFileSync(join(folder, "sources.json"), "utf8")));
  const sources: SourceListings[] = [];
  for (const given of entries) {
    const entry = { ...given, path: join(folder, given.path ?? "") };
    const { cleaned } = await readSource({ entry, now, settings: {} });
    sources.push({ entry, listings: cleaned?.events ?? [] });
  }
  return sources;
}
