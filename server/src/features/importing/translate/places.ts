import zoneAt from "@photostructure/tz-lookup";
import { distanceKm, type Point } from "../../../infrastructure/geo";
import { cityById, nearestCity, type BundledCity } from "../../cities";
import type { RawRecord, SourceEntry } from "../sources/eventSource";
import { cityInAddress } from "./addressCity";
import type { Listing } from "../../catalogue";
import { venueFinder, venueKey, type KnownVenue } from "../../likeness";
import { memoized } from "../../../infrastructure/memo";
import { readVenueText, type VenueText } from "./venueText";

export type Place = VenueText & Pick<Listing, "lat" | "lng" | "precision" | "cityId" | "timeZone">;

const REGION_KM = 150;
const CITY_KM = 30;
// The zone map is coarse near borders, where the zone of a town this close is the safer one.
const TOWN_KM = 10;

function isOnEarth({ lat, lng }: Point): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
}

/** Coordinates are swapped back when they are impossible, or when only that brings them near their city. */
function ownPosition({ lat, lng }: RawRecord, home: Point, namedCity: () => Point | undefined): Point | undefined {
  if (lat === undefined || lng === undefined) return undefined;
  const given = { lat, lng };
  const swapped = { lat: lng, lng: lat };
  if (!isOnEarth(given)) return isOnEarth(swapped) ? swapped : undefined;
  if (!isOnEarth(swapped) || distanceKm(given, home) <= REGION_KM) return given;
  const city = namedCity() ?? home;
  return distanceKm(given, city) > REGION_KM && distanceKm(swapped, city) <= REGION_KM ? swapped : given;
}

function exactPlace(text: VenueText, { lat, lng }: Point, home: BundledCity, statedCityId = ""): Place {
  // The nearest centre to Madison Square Garden is Hoboken's.
  const stated = cityById(statedCityId) ?? (text.addressText.includes(home.name) ? home : undefined);
  const city = stated && distanceKm(stated, { lat, lng }) <= CITY_KM ? stated : nearestCity(lat, lng);
  const timeZone = distanceKm(city, { lat, lng }) <= TOWN_KM ? city.timeZone : zoneAt(lat, lng);
  const { venueName, addressText, online } = text;
  return { venueName, addressText, online, lat, lng, precision: "exact", cityId: city.id, timeZone };
}

/** Makes the function that places each of a source's records. It learns venues from all of them first. */
export function placeFinder(entry: SourceEntry, home: BundledCity, records: RawRecord[]): (record: RawRecord) => Place {
  const texts = new Map<string, VenueText>();
  function textOf(record: RawRecord): VenueText {
    const key = `${record.venueName}\n${record.address}\n${record.location}`;
    let text = texts.get(key);
    if (!text) texts.set(key, (text = readVenueText(record)));
    return text;
  }

  const cityNamedIn = memoized((address) => cityInAddress(address, home) ?? null);
  function namedCity({ cityId = "" }: RawRecord, { venueName, addressText }: VenueText): BundledCity | undefined {
    // "Hamburg, Germany" on one line is read as a name and an address, so the name gets a second look.
    const inName = (): BundledCity | null => (addressText ? cityNamedIn(`${venueName}, ${addressText}`) : null);
    return cityById(cityId) ?? cityNamedIn(addressText) ?? inName() ?? undefined;
  }

  function positionOf(record: RawRecord): Point | undefined {
    return ownPosition(record, home, () => namedCity(record, textOf(record)));
  }

  function* venuesInFeed(): Generator<KnownVenue> {
    const seen = new Set<string>();
    for (const record of records) {
      const position = positionOf(record);
      const { venueName, addressText } = textOf(record);
      const key = `${venueName}\n${addressText}\n${record.lat}\n${record.lng}`;
      if (position && !seen.has(key)) yield { venueName, addressText, ...position };
      seen.add(key);
    }
  }

  const configured = [entry.defaultVenue, ...(entry.venues ?? [])].flatMap((venue) =>
    venue?.lat === undefined || venue.lng === undefined
      ? []
      : { key: venueKey(venue.name), lat: venue.lat, lng: venue.lng },
  );
  let findVenue: ReturnType<typeof venueFinder> | undefined;

  function placeByText(record: RawRecord, given: VenueText): Place {
    const { name = "", address = "" } = entry.defaultVenue ?? {};
    const text = given.venueName || given.addressText ? given : { ...given, venueName: name, addressText: address };
    const words = ` ${venueKey(`${text.venueName} ${text.addressText}`)} `;
    const city = namedCity(record, text);
    findVenue ??= venueFinder(venuesInFeed());
    const position =
      configured.find(({ key }) => words.includes(` ${key} `)) ??
      findVenue(text, city ?? home, city ? CITY_KM : REGION_KM);
    if (position) return exactPlace(text, position, home, record.cityId);
    const { id: cityId, lat, lng, timeZone } = city ?? home;
    return { ...text, lat, lng, precision: city ? "town" : "source", cityId, timeZone };
  }

  function place(record: RawRecord): Place {
    const position = positionOf(record);
    return position ? exactPlace(textOf(record), position, home, record.cityId) : placeByText(record, textOf(record));
  }

  // Most records repeat the venue of an earlier one, word for word.
  const latestAt = new Map<VenueText, { record: RawRecord; place: Place }>();
  return (record) => {
    const text = textOf(record);
    let latest = latestAt.get(text);
    if (
      !latest ||
      latest.record.lat !== record.lat ||
      latest.record.lng !== record.lng ||
      latest.record.cityId !== record.cityId
    )
      latestAt.set(text, (latest = { record, place: place(record) }));
    return latest.place;
  };
}
