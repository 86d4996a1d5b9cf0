import { foldText } from "../../infrastructure/text";
import { allCities, type BundledCity } from "./cityList";
import { citiesNamed, mostLikelyFirst, namesResembling, namesStartingWith, type CityName } from "./nameIndex";

const RESULTS = 20;
const SHORTEST_TYPO = 4;
const LONGEST_QUALIFIER_WORDS = 4;

// How people abbreviate a place where the list has no such code.
const COUNTRY_NICKNAMES: Record<string, string> = { GB: "uk", US: "usa", AE: "uae" };

/** Whether every word, such as "me" or "united st", begins a word of the city's region or country. */
function liesIn(city: BundledCity, qualifiers: string[]): boolean {
  if (qualifiers.length === 0) return true;
  const { region, regionCode, country, countryCode } = city;
  const labels = [region, regionCode, country, countryCode, COUNTRY_NICKNAMES[countryCode]];
  const words = foldText(labels.join(" ")).split(" ");
  return qualifiers.every((qualifier) => words.some((word) => word.startsWith(qualifier)));
}

/** Whether `name` starts with `typed` once one letter is changed, added, dropped or swapped with the next. */
function startsWithTypo(name: string, typed: string): boolean {
  let at = 0;
  while (at < typed.length && name[at] === typed[at]) at++;
  const rest = typed.slice(at + 1);
  return (
    name.startsWith(rest, at + 1) ||
    name.startsWith(rest, at) ||
    name.startsWith(typed.slice(at), at + 1) ||
    (name[at] === rest[0] && name[at + 1] === typed[at] && name.startsWith(rest.slice(1), at + 2))
  );
}

function namesWithTypo(typed: string): CityName[] {
  if (typed.length < SHORTEST_TYPO) return [];
  return namesResembling(typed).filter(({ text }) => startsWithTypo(text, typed));
}

type Reading = { name: string; qualifiers: string[] };

/** "portland me" is a name, or a name and a place. A comma says which. */
function readingsOf(query: string): Reading[] {
  const words = foldText(query).split(" ");
  const nameWords = foldText(query.split(",")[0] ?? "").split(" ").length;
  const shortest = nameWords < words.length ? nameWords : Math.max(1, words.length - LONGEST_QUALIFIER_WORDS);
  const readings: Reading[] = [];
  for (let length = words.length; length >= shortest; length--) {
    readings.push({ name: words.slice(0, length).join(" "), qualifiers: words.slice(length) });
  }
  return readings;
}

function citiesBy(find: (name: string) => CityName[], { name, qualifiers }: Reading): BundledCity[] {
  return mostLikelyFirst(find(name), name).filter((city) => liesIn(city, qualifiers));
}

/** Cities for a name as far as it is typed, largest first. With nothing typed, the largest of all. */
export function searchCities(query: string): BundledCity[] {
  const typed = foldText(query);
  if (!typed) return query ? [] : allCities().slice(0, RESULTS);
  const readings = readingsOf(query);
  const asTyped = readings.flatMap((reading) => citiesBy(namesStartingWith, reading));
  // A slip can spell the start of some small town, so near misses follow a short list. They never follow a full name.
  const mayBeSlip = asTyped.length === 0 || (asTyped.length < RESULTS && !namesACity(readings));
  const nearMisses = mayBeSlip ? readings.flatMap((reading) => citiesBy(namesWithTypo, reading)) : [];
  const likeliest = [...new Set([...asTyped, ...nearMisses])].slice(0, RESULTS);
  // A town stays within reach by its full name, however many larger ones begin alike.
  return [...new Set([...likeliest, ...citiesNamed(typed)])];
}

function namesACity(readings: Reading[]): boolean {
  return readings.some(({ name, qualifiers }) => citiesNamed(name).some((city) => liesIn(city, qualifiers)));
}
