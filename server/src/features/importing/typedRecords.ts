import type { Listing } from "../catalogue";
import { cityById, nearestCity } from "../cities";
import type { RawRecord, Skipped, SourceEntry } from "./sources/eventSource";
import { readRecords } from "./sources/records";
import { cleanRecords } from "./translate";
import { placeRecords, type Place } from "./translate/places";
import { settleTimes, type WrittenTime } from "./translate/times";

// What staff type is read as the `json` source's records are.

const NO_RECORD: RawRecord = { providerId: "", title: "" };

function entryIn(cityId: string): SourceEntry {
  return { id: "typed", type: "json", label: "typed", cityId, everyMinutes: 1 };
}

/** One listing for each day of the record, or why there is none. */
export function readTypedRecord(record: { cityId: string }, now: Date): { events: Listing[]; skipped: Skipped[] } {
  return cleanRecords(readRecords(Buffer.from(JSON.stringify([record]))), { entry: entryIn(record.cityId), now });
}

type TypedPlace = Pick<RawRecord, "venueName" | "address" | "cityId" | "lat" | "lng">;

/** `near` stands for the source's city. */
export function placeTyped(typed: TypedPlace, near: { lat: number; lng: number }): Place {
  const home = cityById(typed.cityId ?? "") ?? nearestCity(near.lat, near.lng);
  const [placed] = placeRecords([{ ...NO_RECORD, ...typed }], entryIn(home.id), home);
  if (!placed) throw new Error("Every record gets a place.");
  return placed.place;
}

export function settleTyped(time: WrittenTime, zone: string): Pick<Listing, "startsAt" | "hasTime"> {
  const { startsAt, hasTime } = settleTimes(NO_RECORD, time, zone, entryIn(""));
  return { startsAt, hasTime };
}
