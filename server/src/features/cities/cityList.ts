import { readFileSync } from "node:fs";
import type { City } from "@meetup/contract";
import { packagePath } from "../../infrastructure/paths";

export type BundledCity = City & {
  /** ISO 3166-1, such as `DE`. */
  countryCode: string;
  /** Where a country abbreviates its regions with letters, such as `ME` for Maine. */
  regionCode: string | null;
  population: number;
  /** Other names, folded and joined with `|`. */
  spellings: string;
  /** For a district, its city's id. A district keeps its own id for those who chose it, but is no longer offered. */
  partOf?: string;
};

/** Makes its value at the first call, so that a command which needs no city reads no list. */
export function lazily<Value>(make: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= make());
}

// As scripts/generate-cities.ts writes them.
type Columns = [string, string, string, string, string, string, string, string, string, string, string, string?];

const citiesAndDistricts = lazily((): BundledCity[] => {
  const englishNames = new Intl.DisplayNames("en", { type: "region" });
  const countries: Record<string, string> = {};
  const lines = readFileSync(packagePath("server/data/cities.tsv"), "utf8").split("\n").slice(0, -1);
  return lines.map((line) => {
    const columns = line.split("\t") as Columns;
    const [id, , name, region, regionCode, countryCode, lat, lng, timeZone, population, spellings, partOf] = columns;
    return {
      id,
      name,
      region: region || null,
      regionCode: regionCode || null,
      country: (countries[countryCode] ??= englishNames.of(countryCode) ?? countryCode),
      countryCode,
      lat: Number(lat),
      lng: Number(lng),
      timeZone,
      population: Number(population),
      spellings,
      partOf,
    };
  });
});

/** Largest first. */
export const allCities = lazily(() => citiesAndDistricts().filter(({ partOf }) => !partOf));

const citiesById = lazily(() => new Map(citiesAndDistricts().map((city) => [city.id, city])));

export function cityById(id: string): BundledCity | undefined {
  return citiesById().get(id);
}
