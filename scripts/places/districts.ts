import { distanceKm } from "../../server/src/infrastructure/geo";
import { places, type Place } from "./geonames";

// GeoNames lists the districts of these cities as cities. Each is given the administrative areas that it fills.
const CITY_AREAS: Record<string, string[]> = {
  "New York City": ["US.NY.005", "US.NY.047", "US.NY.061", "US.NY.081", "US.NY.085"],
  Chicago: ["US.IL.031.14000"],
  Philadelphia: ["US.PA.101"],
  Washington: ["US.DC"],
  "San Francisco": ["US.CA.075"],
  Boston: ["US.MA.025.07000"],
  "Mexico City": ["MX.09"],
  "Buenos Aires": ["AR.07"],
  London: ["GB.ENG.GLA"],
  Paris: ["FR.11.75"],
  Madrid: ["ES.29.M.28079"],
  Barcelona: ["ES.56.B.08019"],
  Berlin: ["DE.16"],
  Hamburg: ["DE.04"],
  Vienna: ["AT.09"],
  Prague: ["CZ.52"],
  Warsaw: ["PL.78.1465"],
  Budapest: ["HU.05"],
  Bucharest: ["RO.10"],
  Moscow: ["RU.48"],
  "Saint Petersburg": ["RU.66"],
  Istanbul: ["TR.34"],
  Bangkok: ["TH.40"],
  Seoul: ["KR.11"],
  Marseille: ["FR.93.13.133.13055"],
  Lisbon: ["PT.14.1106"],
  Brussels: ["BE.BRU"],
  Ottawa: ["CA.08.3506"],
  Dublin: ["IE.L.33"],
  Birmingham: ["GB.ENG.A7"],
  Kyoto: ["JP.22.1857906.26102", "JP.22.1857906.26108"],
};

// Where no code tells them from a suburb with a council of its own.
const NAMED_DISTRICTS: Record<string, string[]> = {
  Toronto: ["Willowdale"],
  Vancouver: ["West End"],
  Halifax: ["Dartmouth"],
  Phoenix: ["Maryvale", "Alhambra"],
  Miami: ["Allapattah", "Coconut Grove"],
  Indianapolis: ["Broad Ripple"],
  Nashville: ["Hermitage"],
  Melbourne: ["St Albans", "Balwyn North"],
  Auckland: ["Papatoetoe", "Otara", "Mangere", "Remuera", "New Lynn", "Manurewa", "Avondale", "Otahuhu"],
  Singapore: ["Woodlands", "Marine Parade"],
  "Hong Kong": ["Victoria", "Kowloon"],
  Mumbai: ["Borivli", "Powai"],
};

// The level of administration that is one municipality.
const MUNICIPAL_LEVELS: Record<string, number> = { AT: 3, BE: 4, CH: 3, DE: 4, DK: 2, ES: 3, FI: 3, IT: 3, NL: 2, NO: 2, PL: 3, SE: 2 }; // prettier-ignore
const SMALLEST_WITH_DISTRICTS = 100_000;
const MUNICIPALITY_KM = 12;
const NAMED_KM = 30;

function municipalityOf({ area, countryCode }: Place): string | undefined {
  const codes = area.split(".").slice(0, (MUNICIPAL_LEVELS[countryCode] ?? Infinity) + 1);
  return countryCode in MUNICIPAL_LEVELS && codes.every(Boolean) ? codes.join(".") : undefined;
}

const large = places.filter((place) => place.population >= SMALLEST_WITH_DISTRICTS && place.featureCode !== "PPLX");
const largestIn = new Map(large.toReversed().map((city) => [municipalityOf(city), city]));
const listed = large.filter(({ name }) => name in CITY_AREAS || name in NAMED_DISTRICTS);

function isListedIn(city: Place, place: Place): boolean {
  const inArea = (one: Place): boolean =>
    (CITY_AREAS[city.name] ?? []).some((code) => `${one.area}.`.startsWith(`${code}.`));
  if (place.countryCode !== city.countryCode || place.name === city.name) return false;
  if (NAMED_DISTRICTS[city.name]?.includes(place.name)) return distanceKm(city, place) <= NAMED_KM;
  return inArea(place) && distanceKm(city, place) <= 4 * NAMED_KM;
}

/** The city of which a place is a part, where that can be told. */
export function cityAround(place: Place): Place | undefined {
  const municipality = municipalityOf(place);
  const largest = municipality && !/^PPLA[234]?$/.test(place.featureCode) ? largestIn.get(municipality) : undefined;
  const isInLargest =
    largest && largest.population > 3 * place.population && distanceKm(largest, place) <= MUNICIPALITY_KM;
  return isInLargest ? largest : listed.find((city) => isListedIn(city, place));
}

export function isDistrict(place: Place): boolean {
  return place.featureCode === "PPLX" || cityAround(place) !== undefined;
}
