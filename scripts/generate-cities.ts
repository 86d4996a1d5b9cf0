// Rewrites server/data/cities.tsv from GeoNames (CC BY 4.0). Run: npx tsx scripts/generate-cities.ts
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { packagePath } from "../server/src/infrastructure/paths";
import { foldText } from "../server/src/infrastructure/text";
import { cityAround, isDistrict } from "./places/districts";
import { places, type Place } from "./places/geonames";
import { regionLetters, regionNames } from "./places/regions";

const FILE = packagePath("server/data/cities.tsv");
const SMALLEST = 15_000;

// Where GeoNames gives the local name and English has its own.
const ENGLISH_NAMES: Record<string, string> = {
  "BE.Antwerpen": "Antwerp",
  "BE.Brugge": "Bruges",
  "BE.Gent": "Ghent",
  "CA.Québec": "Quebec City",
  "CH.Genève": "Geneva",
  "CH.Luzern": "Lucerne",
  "DE.Frankfurt am Main": "Frankfurt",
  "DE.Hannover": "Hanover",
  "DE.Köln": "Cologne",
  "DE.Nürnberg": "Nuremberg",
  "DK.Århus": "Aarhus",
  "ES.Donostia / San Sebastián": "San Sebastián",
  "ES.Sevilla": "Seville",
  "IT.Padova": "Padua",
  "SE.Göteborg": "Gothenburg",
};

function otherSpellings(place: Place, name: string): string[] {
  const spellings = place.spellings
    // Lower-case entries are machine romanisations, and a small town's airport code is no name for it.
    .filter((spelling) => !/^[a-z]/.test(spelling) && (place.population >= 500_000 || !/^[A-Z]{3}$/.test(spelling)));
  const withoutUmlauts = spellings.map((spelling) => spelling.replace(/[äöü]/gi, "$&e"));
  const german = ["DE", "AT", "CH"].includes(place.countryCode);
  const folded = [...spellings, ...(german ? withoutUmlauts : [])].map(foldText);
  return [...new Set(folded)].filter((spelling) => spelling && spelling !== foldText(name));
}

// An id that was ever published stays with its city.
const published = existsSync(FILE) ? readFileSync(FILE, "utf8").trimEnd().split("\n") : [];
const idOf = new Map(published.map((line) => line.split("\t")).map(([id, geonameId]) => [Number(geonameId), id]));
const takenIds = new Set(idOf.values());

function claimId(place: Place, name: string, region: string): string {
  const country = place.countryCode === "US" ? place.admin1Code : place.countryCode;
  const id = [name, `${name} ${country}`, `${name} ${region} ${country}`, `${name} ${place.geonameId}`]
    .map((words) => (foldText(words).match(/[a-z0-9]+/g) ?? []).join("-"))
    .find((candidate) => candidate && !takenIds.has(candidate))!;
  takenIds.add(id);
  return id;
}

const cities = places.filter(
  (place) => idOf.has(place.geonameId) || (place.population >= SMALLEST && !isDistrict(place)),
);

const lines = cities.map((place) => {
  const name = ENGLISH_NAMES[`${place.countryCode}.${place.name}`] ?? place.name;
  const regionCode = `${place.countryCode}.${place.admin1Code}`;
  const region = regionNames.get(regionCode) ?? "";
  return [
    idOf.get(place.geonameId) ?? claimId(place, name, region),
    place.geonameId,
    name,
    region,
    regionLetters(regionCode),
    place.countryCode,
    Number(place.lat.toFixed(4)),
    Number(place.lng.toFixed(4)),
    place.timezone,
    place.population,
    otherSpellings(place, name).join("|"),
    // Only a district that was published before it was known for one has this column.
    ...[idOf.get(cityAround(place)?.geonameId ?? 0) ?? []].flat(),
  ].join("\t");
});
writeFileSync(FILE, `${lines.join("\n")}\n`);
console.log(`${lines.length} cities written to ${FILE}`);
