import { distanceKm, type Point } from "../../infrastructure/geo";
import { MINUTE } from "../../infrastructure/time";
import { blockingKey, sameAddress, sameVenueName, streetKey } from "../likeness";

/** `startsAt` is in epoch milliseconds. */
export type When = { startsAt: number; hasTime: boolean; utcOffsetMinutes: number };
export type Where = Point & { venueName: string; addressText: string; approximate: boolean };

/** When and where a member would go. */
export type Plan = When & Where;

const NEXT_DOOR_KM = 0.3;
// Providers place one venue this far apart, some by its postcode.
const SAME_VENUE_KM = 3;

export function planOf(event: Plan): Plan {
  const { startsAt, hasTime, utcOffsetMinutes, venueName, addressText, lat, lng, approximate } = event;
  return { startsAt, hasTime, utcOffsetMinutes, venueName, addressText, lat, lng, approximate };
}

function wallClock({ startsAt, utcOffsetMinutes }: When): number {
  return startsAt + utcOffsetMinutes * MINUTE;
}

/** An hour that was missing, or a zone that was misread, changes nobody's evening. */
export function isRetimed(before: When, after: When): boolean {
  if (!before.hasTime || !after.hasTime) return blockingKey(before) !== blockingKey(after);
  return before.startsAt !== after.startsAt && wallClock(before) !== wallClock(after);
}

/** Sources put a venue's name in either field. */
function mentions(place: Where, name: string): boolean {
  return [place.venueName, place.addressText].some((text) => text !== "" && sameVenueName(text, name));
}

/** A new spelling, a filled blank or a closer position leads to the same door. */
export function isRelocated(before: Where, after: Where): boolean {
  const km = before.approximate || after.approximate ? 0 : distanceKm(before, after);
  if (km > SAME_VENUE_KM) return true;
  const hasNames = before.venueName !== "" && after.venueName !== "";
  const hasAddresses = before.addressText !== "" && after.addressText !== "";
  if (hasNames && !mentions(after, before.venueName) && !mentions(before, after.venueName)) return true;
  if (!hasAddresses) return !hasNames && km > NEXT_DOOR_KM;
  if (sameAddress(before.addressText, after.addressText)) return false;
  const streets = [before, after].filter(({ addressText }) => streetKey(addressText)).length;
  // "Berlin" and "12 Main Street" may both be true of one venue.
  return streets === 2 || (!hasNames && (streets === 0 || km > NEXT_DOOR_KM));
}

/** Whether a member would now go at another time or to another door: for banner, push, mail and calendar file. */
export function hasMoved(before: Plan, after: Plan): boolean {
  return isRetimed(before, after) || isRelocated(before, after);
}
