import { distanceKm } from "../../infrastructure/geo";
import { foldText } from "../../infrastructure/text";
import type { Comparable } from "./comparable";
import { streetKey, streetOf } from "./streets";
import { areOfOneKind, namesAgree, readVenueName, roomsIn, venueKey } from "./venueNames";
import { holds, shared } from "./words";

/** No two listings of one event lie further apart, even when one is placed only by its city. */
export const SAME_EVENT_KM = 60;
const SAME_BUILDING_KM = 0.1;
const NEXT_DOOR_KM = 0.3;
// Providers place one venue this far apart, some by its postcode.
const SAME_VENUE_KM = 3;
// A town's centre, or a postcode's, can be this far from a door in it.
const SAME_TOWN_KM = 25;
const OTHER_TOWN_KM = 10;

export type PlaceEvidence =
  | "same"
  /** Two names at one spot: a renamed venue, or the pub next door. */
  | "beside"
  /** The places differ as written, but one listing speaks of the other's, or gives a room or a troupe. */
  | "linked"
  /** One gives no place. */
  | "unknown"
  /** Two names, which may be a hall and the centre that it is in. */
  | "doubtful"
  | "different";

function hasDoor({ precision, addressText }: Comparable): boolean {
  return precision === "exact" || streetKey(addressText) !== "";
}

export function isUnplaced(listing: Comparable): boolean {
  return !listing.venueName && !hasDoor(listing);
}

function reachKm(a: Comparable, b: Comparable): number {
  if (a.precision === "exact" && b.precision === "exact") return SAME_VENUE_KM;
  return a.precision === "source" || b.precision === "source" ? SAME_EVENT_KM : SAME_TOWN_KM;
}

function inOtherRooms(a: Comparable, b: Comparable): boolean {
  const [one = [], other = []] = [a, b].map(({ venueName, addressText }) => roomsIn(`${venueName},${addressText}`));
  return one.length > 0 && other.length > 0 && shared(one, other).length < Math.min(one.length, other.length);
}

/** Whether a listing's source or organiser is the other's venue. */
function isRunBy(listing: Comparable, { venueName, town }: Comparable): boolean {
  // A label is often the site's address, with the words run together.
  const runTogether = (name: string): string => venueKey(name).replaceAll(" ", "");
  const venue = runTogether(venueName);
  return [listing.sourceLabel, listing.organiser].some(
    (name) => name && (namesAgree(name, venueName, town) || (venue.length > 9 && runTogether(name).includes(venue))),
  );
}

function speaksOf({ title, description = "", addressText }: Comparable, { venueName }: Comparable): boolean {
  const { telling } = readVenueName(venueName);
  if (telling.length === 0) return false;
  const text = foldText(`${title} ${addressText} ${description.slice(0, 1000)}`);
  return holds(text, venueKey(venueName)) || (telling.length > 1 && holds(text, telling.join(" ")));
}

export function weighPlaces(a: Comparable, b: Comparable): PlaceEvidence {
  const km = distanceKm(a, b);
  if (km > reachKm(a, b)) return "different";
  const [street, otherStreet] = [streetKey(a.addressText), streetKey(b.addressText)];
  const bothExact = a.precision === "exact" && b.precision === "exact";
  const oneSpot = bothExact && km <= SAME_BUILDING_KM;
  const twoStreets = street !== "" && otherStreet !== "" && streetOf(street) !== streetOf(otherStreet);
  const oneName = namesAgree(a.venueName, b.venueName, a.town);

  // Sources often disagree on a large building's number, but one name on two streets is a chain.
  if ((street !== "" && street === otherStreet) || (oneName && (oneSpot || !twoStreets)))
    return inOtherRooms(a, b) ? "different" : "same";
  if (oneSpot) return inOtherRooms(a, b) ? "different" : a.venueName && b.venueName ? "beside" : "same";
  if (isUnplaced(a) || isUnplaced(b)) {
    if ((isUnplaced(a) && isRunBy(a, b)) || (isUnplaced(b) && isRunBy(b, a))) return "same";
    return km > OTHER_TOWN_KM && reachKm(a, b) < SAME_EVENT_KM ? "doubtful" : "unknown";
  }
  // A corner has two addresses.
  if (oneName) return bothExact && km > NEXT_DOOR_KM ? "different" : "doubtful";

  const isRoomOf = (room: Comparable, venue: Comparable): boolean => !hasDoor(room) && isRunBy(room, venue);
  if (isRoomOf(a, b) || isRoomOf(b, a)) return inOtherRooms(a, b) ? "different" : "same";
  if (speaksOf(a, b) || speaksOf(b, a)) return "linked";
  const isVague = (one: Comparable): boolean => readVenueName(one.venueName).isVague;
  const areApart = bothExact ? km > NEXT_DOOR_KM && !isVague(a) && !isVague(b) : street !== "" && otherStreet !== "";
  if (areApart || (bothExact && twoStreets) || areOfOneKind(a.venueName, b.venueName)) return "different";
  if (hasDoor(a) || hasDoor(b)) return isVague(a) || isVague(b) ? "linked" : "doubtful";
  return isVague(a) !== isVague(b) ? "doubtful" : "different";
}
