import zoneAt from "@photostructure/tz-lookup";
import { distanceKm, type Point } from "../../../infrastructure/geo";
import type { BundledCity } from "../../cities";
import type { RawRecord } from "../sources/eventSource";
import { REGION_KM } from "./addressTown";
import { locate } from "./locate";

function isOnEarth({ lat, lng }: Point): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
}

const OTHER_COAST_KM = 1000;

/**
 * A record's coordinates, if they can be believed. Far from the source's city, the address decides: they may be
 * swapped, or a map's default, or those of a namesake that some geocoder picked.
 */
export function believedPosition(
  record: RawRecord,
  text: string,
  home: BundledCity,
  stated?: Point,
): Point | undefined {
  const { lat, lng } = record;
  if (lat === undefined || lng === undefined) return undefined;
  const given = { lat, lng };
  const swapped = { lat: lng, lng: lat };
  if (!isOnEarth(given)) return isOnEarth(swapped) ? swapped : undefined;
  const isNear = (one: Point, other: Point | undefined): boolean =>
    Boolean(other && distanceKm(one, other) <= REGION_KM);
  if (isNear(given, home) || isNear(given, stated)) return given;

  const placeAround = (centre: Point): Point | undefined => {
    const { postcode, town } = locate(text, centre);
    return postcode ?? town;
  };
  if (isNear(given, placeAround(given))) return given;
  const named = stated ?? placeAround(home);
  if (isOnEarth(swapped) && isNear(swapped, named ?? home)) return swapped;
  if (named) return undefined;
  // With no town to go by, the zone that the event is written in is the witness.
  const keepsHomeTime = (record.venueZone ?? record.timeZone) === home.timeZone && zoneAt(lat, lng) !== home.timeZone;
  return keepsHomeTime && distanceKm(given, home) > OTHER_COAST_KM ? undefined : given;
}
