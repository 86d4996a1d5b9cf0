import { distanceKm, type Point } from "../../../infrastructure/geo";
import { citiesNamed, nearestCity, townKey, townsNamed, type Town } from "../../cities";
import { endsName, isPostcode, nameBetween, type AddressWord } from "./addressWords";

/** How far a bare name may move an event from its source's city. */
export const REGION_KM = 150;
/** How far a name may that could as well be a venue's or a room's. */
const NEIGHBOURHOOD_KM = 40;
const CITY_POPULATION = 15_000;
const ENGLISH_SPEAKING = ["US", "CA", "GB", "IE", "AU", "NZ"];
const LONGEST_NAME_WORDS = 4;
const BEFORE_TOWN =
  /^(?:\S*\d\S*|in|st|street|ave|avenue|rd|road|dr|drive|blvd|boulevard|ln|lane|way|pl|place|hwy|highway|pkwy|parkway|ct|court|trail|circle)$/;
const NAMED_AFTER_TOWN =
  /^(?:(?:public |branch |community )?library|(?:town|city|village) hall|(?:community|civic|senior|recreation) cent(?:er|re)|farmers market|high school)\b/;

/** `opensText` when the text begins with the town and its region or country, where a venue's name would stand. */
export type NamedTown = { town: Town; opensText: boolean };

/** A run of words that may be a town's name. */
type Mention = { name: string; start: number; end: number };

// From the weakest evidence to the strongest.
const RANKS = ["inVenueName", "farInCountry", "near", "farBeforeCountry", "inRegion"] as const;
type Rank = (typeof RANKS)[number];

/** The regions and countries named after a word, each with the number of other parts between. */
function areasAfter(words: AddressWord[], end: number): { code: string; between: number }[] {
  const found = [];
  const passed = new Set<number>();
  for (let index = end; index < words.length; index++) {
    const word = words[index];
    if (!word || isPostcode(word)) continue;
    for (const code of word.areas?.codes ?? []) found.push({ code, between: passed.size });
    passed.add(word.part);
    index = (word.areas?.next ?? index + 1) - 1;
  }
  return found;
}

function rankOf(town: Town, { start, end }: Mention, words: AddressWord[], home: Point): Rank | undefined {
  const km = distanceKm(town, home);
  const [first, before, after] = [words[start], words[start - 1], words[end]];
  const opensPart = before?.part !== first?.part;
  const afterNumber = words.slice(0, start).some(({ text }) => /^\d/.test(text));
  const followsHouseNumber =
    /^\d/.test(before?.text ?? "") && !isPostcode(before) && words[start - 2]?.part !== before?.part;
  const standsApart = opensPart || (afterNumber && !followsHouseNumber && BEFORE_TOWN.test(before?.text ?? ""));
  const runsOn = after?.part === first?.part && !isPostcode(after);
  const later = areasAfter(words, end);
  const inRegion = later.some(({ code, between }) => code === town.area && between <= 1);
  const country = later.find(({ code }) => code === town.area.slice(0, 2));
  const isCity = town.population >= CITY_POPULATION && !town.isDistrict;

  if (km <= REGION_KM) {
    if (inRegion || (standsApart && country?.between === 0 && !first?.areas)) return "inRegion";
    // The "Ct" of "12 Newton Ct" is not the region of this Newton.
    if (runsOn && after?.areas) return undefined;
    const isSure = standsApart && !town.isDistrict && (afterNumber || isPostcode(after) || (isCity && start > 0));
    if (isSure || (isCity && opensPart && !after)) return "near";
    // A street can bear a town's name too: "12 Rue de Lyon".
    return km <= NEIGHBOURHOOD_KM && (standsApart || !afterNumber) ? "inVenueName" : undefined;
  }
  // "Hotel California" and "Little Italy" are names, not addresses.
  if (runsOn && !afterNumber && (after?.text.length ?? 0) > 3) return undefined;
  if (inRegion && (standsApart || afterNumber)) return "inRegion";
  if (!country || !standsApart || !(isCity || afterNumber)) return undefined;
  return country.between === 0 ? "farBeforeCountry" : "farInCountry";
}

/** Last first and longest first, since streets and venues bear towns' names. */
function* mentionsIn(words: AddressWord[]): Generator<Mention> {
  for (let end = words.length; end > 0; end--) {
    const ownPart = words.slice(end).filter(({ part }) => part === words[end - 1]?.part);
    if (!endsName(words, end) && !NAMED_AFTER_TOWN.test(ownPart.map(({ text }) => text).join(" "))) continue;
    for (let start = Math.max(0, end - LONGEST_NAME_WORDS); start < end; start++) {
      const name = nameBetween(words, start, end);
      // The "Carolina" of "North Carolina" is no town.
      const inAreaName = words.some(({ areas }, index) => areas && index < start && areas.next >= end);
      if (name && !inAreaName) yield { name, start, end };
    }
  }
}

/** "München" and "Lisboa". Short spellings are airport codes, and a small town's are mostly other places' names. */
function citiesSpelled(name: string): Town[] {
  if (name.length < 4) return [];
  return citiesNamed(name)
    .filter(({ population }) => population >= 100_000)
    .flatMap(({ id, name: own }) => townsNamed(townKey(own)).filter(({ cityId }) => cityId === id));
}

function bestAmong(words: AddressWord[], home: Point, find: (mention: Mention) => Town[]): NamedTown | undefined {
  let best: { town: Town; mention: Mention; rank: number } | undefined;
  const pull = (town: Town): number =>
    (town.population + 500) / (Math.min(distanceKm(town, home), REGION_KM) + 10) ** 2;
  for (const mention of mentionsIn(words)) {
    for (const town of find(mention)) {
      const found = rankOf(town, mention, words, home);
      const rank = found ? RANKS.indexOf(found) : -1;
      const isBetterNamesake = rank === best?.rank && mention === best.mention && pull(town) > pull(best.town);
      if (rank > (best?.rank ?? -1) || isBetterNamesake) best = { town, mention, rank };
    }
  }
  if (!best) return undefined;
  const { town, mention, rank } = best;
  const isQualified = words[mention.end]?.areas !== undefined || onlyAreasFrom(words, mention.end);
  return { town, opensText: mention.start === 0 && RANKS[rank] !== "inVenueName" && isQualified };
}

/** Whether nothing but regions, countries and postcodes follows. */
export function onlyAreasFrom(words: AddressWord[], index: number): boolean {
  const word = words[index];
  if (!word) return true;
  return word.areas ? onlyAreasFrom(words, word.areas.next) : isPostcode(word) && onlyAreasFrom(words, index + 1);
}

/** The town that a venue's name and address speak of. One far from `home` needs a region or country that agrees. */
export function townIn(words: AddressWord[], home: Point): NamedTown | undefined {
  const byOwnName = bestAmong(words, home, ({ name }) => townsNamed(townKey(name)));
  if (byOwnName) return byOwnName;
  // The index of spellings is costly to build, and where English is spoken only a foreign address needs it.
  const { countryCode } = nearestCity(home.lat, home.lng);
  const isAbroad = words.some(
    ({ text, areas }) => text.length > 3 && areas?.codes.some((code) => code.length === 2 && code !== countryCode),
  );
  if (ENGLISH_SPEAKING.includes(countryCode) && !isAbroad) return undefined;
  const standsApart = ({ start }: Mention): boolean =>
    start === 0
      ? words[0]?.part !== words.at(-1)?.part
      : words[start - 1]?.part !== words[start]?.part || isPostcode(words[start - 1]);
  return bestAmong(words, home, (mention) => (standsApart(mention) ? citiesSpelled(mention.name) : []));
}
