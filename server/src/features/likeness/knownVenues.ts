import { distanceKm, type Point } from "../../infrastructure/geo";
import { foldText } from "../../infrastructure/text";
import { fileUnder } from "../../infrastructure/memo";

export type KnownVenue = Point & { venueName: string; addressText: string };

type Named = Pick<KnownVenue, "venueName" | "addressText">;

const SAME_SPOT_KM = 1;
// A name in more places than this is a chain's or a room's, and places nothing.
const MOST_NAMESAKES = 50;

export function venueKey(name: string): string {
  return foldText(name).replace(/^the /, "");
}

/** "12 Main St" and "12 Main Street, Springfield" have one key. Empty for an address with no house number. */
export function streetKey(address: string): string {
  const street = foldText(address.split(",", 1)[0] ?? "");
  return /^\d{1,5}\w? (?:\w )?\p{L}+|^\D+ \d{1,4}\b/u.exec(street)?.[0].replace(/strasse\b/, "str") ?? "";
}

export function houseNumbersDiffer(one: string, other: string): boolean {
  const [first, second] = [one, other].map((address) => /\d+/.exec(streetKey(address))?.[0]);
  return first !== undefined && second !== undefined && first !== second;
}

function keysOf({ venueName, addressText }: Named): string[] {
  return [venueKey(venueName), streetKey(addressText)].filter(Boolean);
}

/** Finds a venue's position by its name or street address, among venues that have one. */
export function venueFinder(known: Iterable<KnownVenue>): (venue: Named, near: Point, km: number) => Point | undefined {
  const byKey = new Map<string, KnownVenue[]>();
  for (const venue of known) {
    for (const key of keysOf(venue)) {
      if ((byKey.get(key)?.length ?? 0) <= MOST_NAMESAKES) fileUnder(byKey, key, venue);
    }
  }
  return (venue, near, km) => {
    for (const key of keysOf(venue)) {
      const [first, ...others] = (byKey.get(key) ?? []).filter(
        (other) => distanceKm(other, near) <= km && !houseNumbersDiffer(other.addressText, venue.addressText),
      );
      if (first && others.every((other) => distanceKm(first, other) <= SAME_SPOT_KM)) return first;
    }
    return undefined;
  };
}
