import { foldText } from "../../infrastructure/text";
import { allCities, lazily, type BundledCity } from "./cityList";

/** One way to write a city: its own name, another spelling, or its name from a later word on. */
export type CityName = { text: string; city: BundledCity; kind: "name" | "spelling" | "ending" };

// Filed by first two characters, which is far quicker to build than a sorted list and as quick to search.
const index = lazily(() => {
  const drawers = new Map<string, CityName[]>();
  const ownNames: CityName[] = [];
  function file(name: CityName): CityName {
    const start = name.text.slice(0, 2);
    if (!drawers.get(start)?.push(name)) drawers.set(start, [name]);
    return name;
  }
  for (const city of allCities()) {
    const own = foldText(city.name);
    ownNames.push(file({ text: own, city, kind: "name" }));
    if (city.spellings) for (const text of city.spellings.split("|")) file({ text, city, kind: "spelling" });
    for (const { index } of own.matchAll(/ /g)) file({ text: own.slice(index + 1), city, kind: "ending" });
  }
  return { drawers, ownNames };
});

export function ownNames(): CityName[] {
  return index().ownNames;
}

export function namesStartingWith(folded: string): CityName[] {
  const { drawers } = index();
  if (folded.length === 1) return [...drawers].flatMap(([start, names]) => (start.startsWith(folded) ? names : []));
  return (drawers.get(folded.slice(0, 2)) ?? []).filter(({ text }) => text.startsWith(folded));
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
