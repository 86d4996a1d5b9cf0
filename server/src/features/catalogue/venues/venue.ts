import { hash } from "node:crypto";
import { distanceKm } from "../../../infrastructure/geo";
import { sameAddress, streetKey, venueFinder, venueKey } from "../../likeness";
import { isCloser, positionOf, PRECISIONS, type Listing, type Position } from "../listing";

export type Venue = { id: string; name: string; position: Position; placedByStaff: boolean; spellings: Spelling[] };

/** One way in which sources write a venue. */
export type Spelling = {
  id: string;
  venue: Venue;
  venueName: string;
  addressText: string;
  /** The closest position that a source gave with it. */
  given: Position;
  /** The closest that is known, from staff or from any spelling that leads to the same door. */
  position: Position;
};

export const SAME_SPOT_KM = 1;
/** How far from a position that is only a town's or a city's a venue of the same name is the same venue. */
export const NAMESAKE_KM = 30;

/** Null for a listing that names no venue and no door. */
export function spellingIdOf({ venueName, addressText, cityId, precision, lat, lng }: Listing): string | null {
  const street = streetKey(addressText);
  if (!venueName && !street) return null;
  // With no street, only their positions tell two branches of a chain apart.
  const spot = !street && precision === "exact" ? `${lat.toFixed(2)} ${lng.toFixed(2)}` : "";
  return hash("sha1", `${venueName}\n${addressText}\n${cityId}\n${spot}`, "base64url").slice(0, 16);
}

/** Its name and its street, by which related spellings are found. The first is the one that says which venue it is. */
export function keysOf({ venueName, addressText }: Pick<Spelling, "venueName" | "addressText">): string[] {
  return [venueKey(venueName), streetKey(addressText)].filter(Boolean);
}

export type Told = Pick<Spelling, "venueName" | "addressText" | "given">;

function mayBeOne(one: Told, other: Told): boolean {
  const areExact = one.given.precision === "exact" && other.given.precision === "exact";
  if (distanceKm(one.given, other.given) > (areExact ? SAME_SPOT_KM : NAMESAKE_KM)) return false;
  return (
    !streetKey(one.addressText) || !streetKey(other.addressText) || sameAddress(one.addressText, other.addressText)
  );
}

/** The venue that a new spelling belongs to, among the spellings that share its first key. In doubt, none. */
export function venueAmong(namesakes: Spelling[], told: Told): Venue | undefined {
  const ruledOut = new Set(namesakes.filter((other) => !mayBeOne(told, other)).map(({ venue }) => venue));
  const possible = namesakes.filter(({ venue }) => !ruledOut.has(venue));
  const keys = keysOf(told).join();
  const alike = possible.filter((other) => keysOf(other).join() === keys);
  const venues = new Set((alike.length > 0 ? alike : possible).map(({ venue }) => venue));
  return venues.size === 1 ? [...venues][0] : undefined;
}

/** `related` holds the spellings that share its name or its street. */
export function closestPosition(spelling: Spelling, related: Spelling[]): Position {
  const { venue, given, venueName, addressText } = spelling;
  if (venue.placedByStaff) return venue.position;
  const knownOf = (other: Spelling): Position => (other.venue.placedByStaff ? other.venue.position : other.given);
  const known = [
    ...related.map((other) => ({ ...knownOf(other), venueName: other.venueName, addressText: other.addressText })),
    // Staff may have joined spellings that have no word in common.
    ...venue.spellings.map((other) => ({ ...other.given, venueName, addressText })),
  ];
  for (const precision of PRECISIONS) {
    if (!isCloser({ precision }, given)) break;
    const tier = known.filter((other) => other.precision === precision);
    const found = tier.length > 0 && venueFinder(tier)(spelling, given, NAMESAKE_KM);
    if (found) return positionOf(found);
  }
  return given;
}
