// Rewrites towns.tsv, postcodes.tsv and regions.tsv in server/data, whose NOTICE.md gives their origin.
// Run it after generate-cities.ts: npx tsx scripts/generate-towns.ts
import { readFileSync, writeFileSync } from "node:fs";
import zoneAt from "@photostructure/tz-lookup";
import zipcodes from "zipcodes";
import { spelledOut, townKey } from "../server/src/features/cities/towns";
import { distanceKm, type Point } from "../server/src/infrastructure/geo";
import { fileUnder } from "../server/src/infrastructure/memo";
import { packagePath } from "../server/src/infrastructure/paths";
import { foldText } from "../server/src/infrastructure/text";
import { isDistrict } from "./places/districts";
import { places } from "./places/geonames";
import { PRESS_ABBREVIATIONS, regionLetters, regionNames } from "./places/regions";

type Row = (string | number)[];

/** In the byte order that `sortedTable` searches. */
function writeTable(name: string, rows: Row[]): void {
  const lines = rows.map((row) => Buffer.from(`${row.join("\t").trimEnd()}\n`));
  writeFileSync(packagePath(`server/data/${name}`), Buffer.concat(lines.sort((a, b) => Buffer.compare(a, b))));
  console.log(`${rows.length} rows written to ${name}`);
}

function position({ lat, lng }: Point): number[] {
  return [lat, lng].map((degrees) => Number(degrees.toFixed(3)));
}

const cityLines = readFileSync(packagePath("server/data/cities.tsv"), "utf8").trimEnd().split("\n");
const cities = new Map(
  cityLines.map((line) => line.split("\t")).map(([id = "", geonameId, name = ""]) => [Number(geonameId), { id, name }]),
);

const towns: Row[] = [];
const positions = new Map<string, Point[]>();

function addTown(name: string, area: string, point: Point, rest: Row = [], otherNames: string[] = []): void {
  for (const key of new Set([name, ...otherNames].map(townKey))) {
    if (key.length < 3 || /\d/.test(key)) continue;
    towns.push([key, spelledOut(key) === name ? "" : name, area, ...position(point), ...rest]);
    fileUnder(positions, `${key} ${area}`, point);
  }
}

for (const place of places) {
  const city = cities.get(place.geonameId);
  const [lat = 0, lng = 0] = position(place);
  const district = isDistrict(place);
  const rest = [
    Math.round(place.population / 1000) || "",
    district ? "-" : (city?.id ?? ""),
    zoneAt(lat, lng) === place.timezone ? "" : place.timezone,
  ];
  const otherNames = place.name === "New York City" ? ["New York"] : [place.name];
  addTown(city?.name ?? place.name, `${place.countryCode}.${place.admin1Code}`, place, rest, otherNames);
}

const regionCodes = new Map([...regionNames].map(([code, name]) => [`${code.slice(0, 2)} ${name}`, code]));
const postcodes: Row[] = [];
const postalTowns = new Map<string, Point[]>();
for (const { zip, latitude, longitude, city, state, country } of Object.values(zipcodes.codes)) {
  const area = country === "US" ? `US.${state}` : regionCodes.get(`CA ${state}`);
  const point = { lat: Number(latitude), lng: Number(longitude) };
  // Military and some other codes have no position.
  if (!area || !regionNames.has(area) || !point.lat || !point.lng) continue;
  // A Canadian area's name is a description, such as "Eastern Alberta (St. Paul)".
  postcodes.push([zip, area, ...position(point), country === "US" ? city : ""]);
  if (country === "US") fileUnder(postalTowns, `${city}\t${area}`, point);
}

// Addresses name the post office's town, which may be too small or informal for GeoNames' list.
const SAME_TOWN_KM = 50;
for (const [label, points] of postalTowns) {
  const [name = "", area = ""] = label.split("\t");
  const mean = (axis: keyof Point): number => points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  const centre = { lat: mean("lat"), lng: mean("lng") };
  const isKnown = positions.get(`${townKey(name)} ${area}`)?.some((town) => distanceKm(town, centre) <= SAME_TOWN_KM);
  if (!isKnown) addTown(name, area, centre);
}

const OTHER_COUNTRY_NAMES: Record<string, string[]> = {
  US: ["usa", "united states of america"],
  GB: ["uk", "great britain"],
  CA: ["can"],
  NL: ["the netherlands"],
  AE: ["uae"],
};

function countryNames(code: string): string[] {
  const ownLanguage = new Intl.Locale("und", { region: code }).maximize().language;
  const names = ["en", ownLanguage].map((language) => new Intl.DisplayNames(language, { type: "region" }).of(code));
  return [code, ...names.map((name) => name ?? code), ...(OTHER_COUNTRY_NAMES[code] ?? [])];
}

const areaNames = [
  ...[...new Set(places.map(({ countryCode }) => countryCode))].map((code) => ({ code, names: countryNames(code) })),
  ...[...regionNames].map(([code, name]) => ({
    code,
    names: [name, regionLetters(code), ...(PRESS_ABBREVIATIONS[code]?.split(" ") ?? [])],
  })),
];
const regions = areaNames.flatMap(({ code, names }) =>
  [...new Set(names.map(foldText))].filter((name) => name.length > 1).map((name) => [name, code]),
);

writeTable("towns.tsv", towns);
writeTable("postcodes.tsv", postcodes);
writeTable("regions.tsv", regions);
