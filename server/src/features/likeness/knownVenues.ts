import { distanceKm, type Point } from "../../infrastructure/geo";
import { fileUnder } from "../../infrastructure/memo";
import { houseNumbersDiffer, streetKey } from "./streets";
import { readVenueName, venueKey } from "./venueNames";

type KnownVenue = Point & { venueName: string; addressText: string };

type Named = Pick<KnownVenue, "venueName" | "addressText">;

const SAME_SPOT_KM = 1;
// A name in more places than this is a chain's or a room's, and places nothing.
const MOST_NAMESAKES = 50;

function keysOf({ venueName, addressText }: Named): string[] {
  // "Auditorium" or "Library" could be anywhere.
  const name = readVenueName(venueName).telling.length > 0 ? venueKey(venueName) : "";
  return [name, streetKey(addressText)].filter(Boolean);
}

/** Finds a venue's position by its name or street address, among venues that have one. */
export function venueFinder<Known extends KnownVenue>(
  known: Iterable<Known>,
): (venue: Named, near: Point, km: number) => Known | undefined {
  const byKey = new Map<string, Known[]>();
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
