import { foldText } from "../../infrastructure/text";
import { allCities, lazily, type BundledCity } from "./cityList";

/** One way to write a city: its own name, another spelling, or its name from a later word on. */
export type CityName = { text: string; city: BundledCity; kind: "name" | "spelling" | "ending" };

type Drawers = Map<string, CityName[]>;

// Filed by first two characters, which is far quicker to build than a sorted list and as quick to search.
function file(drawers: Drawers, name: CityName): void {
  const start = name.text.slice(0, 2);
  if (!drawers.get(start)?.push(name)) drawers.set(start, [name]);
}

const index = lazily(() => {
  const own: Drawers = new Map();
  const other: Drawers = new Map();
  for (const city of allCities()) {
    const name = foldText(city.name);
    file(own, { text: name, city, kind: "name" });
    if (city.spellings) for (const text of city.spellings.split("|")) file(other, { text, city, kind: "spelling" });
    for (const { index } of name.matchAll(/ /g)) file(other, { text: name.slice(index + 1), city, kind: "ending" });
  }
  return { own, other };
});

function filedUnder(drawers: Drawers, wanted: (start: string) => boolean): CityName[] {
  return ([] as CityName[]).concat(...[...drawers.keys()].filter(wanted).map((start) => drawers.get(start) ?? []));
}

export function namesStartingWith(folded: string): CityName[] {
  const { own, other } = index();
  if (folded.length === 1) {
    // Thousands of own names begin with a Latin letter, and none with 東.
    const startsAlike = (start: string): boolean => start.startsWith(folded);
    return filedUnder(/[a-z]/.test(folded) ? own : other, startsAlike);
  }
  const start = folded.slice(0, 2);
  return (own.get(start) ?? []).concat(other.get(start) ?? []).filter(({ text }) => text.startsWith(folded));
}

/** Every own name that one typo could have turned into `folded`, and the other names that begin like it. */
export function namesResembling(folded: string): CityName[] {
  const { own, other } = index();
  const start = folded.slice(0, 2);
  const sharesALetter = (filed: string): boolean => start.includes(filed.charAt(0)) || start.includes(filed.charAt(1));
  return filedUnder(own, sharesALetter).concat(other.get(start) ?? []);
}

/** Other spellings include former names and nicknames, so they count for less: "Venice" is not first Dayton. */
function prominence({ text, city, kind }: CityName, typed: string): number {
  if (kind === "name") return city.population;
  return city.population * (kind === "spelling" && text === typed ? 0.2 : 0.005);
}

export function mostLikelyFirst(names: CityName[], typed: string): BundledCity[] {
  const sorted = names.toSorted((a, b) => prominence(b, typed) - prominence(a, typed));
  return [...new Set(sorted.map(({ city }) => city))];
}

/** The cities with exactly this name or spelling, ignoring case and accents, largest first. */
export function citiesNamed(name: string): BundledCity[] {
  const folded = foldText(name);
  const exact = namesStartingWith(folded).filter(({ text, kind }) => text === folded && kind !== "ending");
  return mostLikelyFirst(exact, folded);
}
