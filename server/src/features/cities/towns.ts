import type { Point } from "../../infrastructure/geo";
import { memoized } from "../../infrastructure/memo";
import { foldText } from "../../infrastructure/text";
import { sortedTable } from "./sortedTable";

/** Any place that an address may name: a city, a village or a district. */
export type Town = Point & {
  name: string;
  /** Its country and region, such as `US.NC`. */
  area: string;
  population: number;
  /** Set when it is in the list of cities. */
  cityId?: string;
  isDistrict: boolean;
  /** Set where the zone map, which is coarse near borders, gives another. */
  timeZone?: string;
};

const SHORT_FORMS: Record<string, string> = { saint: "st", sankt: "st", mount: "mt", fort: "ft" };

export function townKey(name: string): string {
  return foldText(name).replace(/\b(?:saint|sankt|mount|fort)\b/g, (word) => SHORT_FORMS[word] ?? word);
}

/** The file leaves out a name that is only its key with capitals. */
export function spelledOut(key: string): string {
  return key.replace(/(?<=^| )[a-z]/g, (letter) => letter.toUpperCase());
}

const rowsFor = sortedTable("towns.tsv");

/** The places whose own name has this `townKey`. Former names and nicknames do not count. */
export const townsNamed = memoized((key): Town[] =>
  rowsFor(key).map(([name, area = "", lat, lng, thousands = "", cityId, timeZone]) => ({
    name: name || spelledOut(key),
    area,
    lat: Number(lat),
    lng: Number(lng),
    population: Number(thousands) * 1000,
    cityId: cityId && cityId !== "-" ? cityId : undefined,
    isDistrict: cityId === "-",
    timeZone,
  })),
);
