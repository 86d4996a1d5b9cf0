import { distanceKm } from "../../../infrastructure/geo";
import { foldText } from "../../../infrastructure/text";
import { citiesNamed, type BundledCity } from "../../cities";
import { memoized } from "../../../infrastructure/memo";

const NEARBY_KM = 150;
const LONGEST_NAME_WORDS = 4;
const OTHER_COUNTRY_NAMES: Record<string, string[]> = {
  US: ["usa", "united states of america"],
  GB: ["uk", "great britain"],
  CA: ["can"],
};

const countryNames = memoized((code) => {
  const ownLanguage = new Intl.Locale("und", { region: code }).maximize().language;
  const names = ["en", ownLanguage].map((language) => new Intl.DisplayNames(language, { type: "region" }).of(code));
  return [code, ...names, ...(OTHER_COUNTRY_NAMES[code] ?? [])].map((name) => foldText(name ?? code));
});

// Short spellings are airport codes and initials.
const citiesCalled = memoized((name) =>
  citiesNamed(name).filter((city) => name.length > 3 || foldText(city.name) === name),
);

/** An address falls apart at punctuation, at numbers and postcodes, and before a region's letters. */
function segmentsOf(address: string): string[] {
  return address
    .split(/[,;()|]| [-–] | (?=[A-Z]{2,3}(?:[ ,]|$))/)
    .flatMap((part) => part.split(/(?<!\S)[^\s\d]*\d\S*/))
    .map(foldText)
    .filter(Boolean);
}

/** How well the rest of an address, and nearness to the source's city, bear a reading out. Zero rules it out. */
function support(city: BundledCity, isWholeSegment: boolean, later: string[], home: BundledCity): number {
  const regions = [city.region, city.regionCode].map((region) => foldText(region ?? ""));
  const fits = (segment: string): boolean =>
    regions.includes(segment) || countryNames(city.countryCode).includes(segment);
  const inRegion = later.some((segment) => regions.includes(segment));
  if (distanceKm(city, home) <= NEARBY_KM) return inRegion ? 4 : 2;
  if (inRegion) return 3;
  // Sebastopol, CA is not the one in Crimea, though the list holds no other.
  const contradicted = later.some(
    (segment, index) => !fits(segment) && (segment.length === 2 || index === later.length - 1),
  );
  return isWholeSegment && !contradicted ? 1 : 0;
}

/** The bundled city that an address names. Of equally likely ones the last wins, since streets bear cities' names. */
export function cityInAddress(address: string, home: BundledCity): BundledCity | undefined {
  const segments = segmentsOf(address);
  let best: BundledCity | undefined;
  let bestSupport = 0;
  for (let index = segments.length - 1; index >= 0; index--) {
    const words = segments[index]?.split(" ") ?? [];
    for (let length = Math.min(words.length, LONGEST_NAME_WORDS); length > 0; length--) {
      const name = words.slice(-length).join(" ");
      for (const city of citiesCalled(name)) {
        const found = support(city, length === words.length, segments.slice(index + 1), home);
        if (found > bestSupport) [best, bestSupport] = [city, found];
      }
    }
  }
  return best;
}
