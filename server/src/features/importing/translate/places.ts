import zoneAt from "@photostructure/tz-lookup";
import { distanceKm, type Point } from "../../../infrastructure/geo";
import { fileUnder, memoized } from "../../../infrastructure/memo";
import type { Listing } from "../../catalogue";
import { cityById, nearestCity, type BundledCity } from "../../cities";
import { venueFinder, venueKey } from "../../likeness";
import type { RawRecord, SourceEntry } from "../sources/eventSource";
import { REGION_KM } from "./addressTown";
import { believedPosition } from "./coordinates";
import { locate, type Whereabouts } from "./locate";
import { readVenueText, statedLocation, type VenueText } from "./venueText";

type Position = Pick<Listing, "lat" | "lng" | "precision" | "cityId" | "town" | "timeZone">;
export type Place = VenueText & Position;

const CITY_KM = 30;
// The zone map is coarse near borders, where the zone of a town this close is the safer one.
const TOWN_KM = 10;
// A source is at home in a town when this many of its placed events, and this share of them, are there.
const USUAL_TOWN = { events: 3, share: 0.9 };

let lastLocator: { home: BundledCity; locate: (text: string) => Whereabouts } | undefined;

/** A city's sources are read one after another, and name the same venues. */
function locatorFor(home: BundledCity): (text: string) => Whereabouts {
  if (lastLocator?.home !== home) lastLocator = { home, locate: memoized((text) => locate(text, home)) };
  return lastLocator.locate;
}

function positionAt({ lat, lng }: Point, precision: Position["precision"], stated?: BundledCity): Position {
  // The nearest centre to Madison Square Garden is Hoboken's.
  const city = stated && distanceKm(stated, { lat, lng }) <= CITY_KM ? stated : nearestCity(lat, lng);
  const timeZone = distanceKm(city, { lat, lng }) <= TOWN_KM ? city.timeZone : zoneAt(lat, lng);
  return { lat, lng, precision, cityId: city.id, town: city.name, timeZone };
}

/** The best that an address gives, with no coordinates. */
function positionByAddress({ town, postcode }: Whereabouts, stated?: BundledCity): Position | undefined {
  const named = town && (!stated || distanceKm(stated, town) <= REGION_KM) ? town : undefined;
  const city = cityById(named?.cityId ?? "") ?? stated;
  const area = town && !named ? undefined : postcode;
  const point = area ?? (named?.cityId ? city : named) ?? stated;
  if (!point) return undefined;
  const position = positionAt(point, area ? "postcode" : "town", city);
  const timeZone = named ? (named.timeZone ?? zoneAt(named.lat, named.lng)) : position.timeZone;
  return { ...position, town: named?.name ?? (area?.townName || position.town), timeZone };
}

// Field by field, so that all places have one shape, which keeps reading them quick.
function placeOf({ venueName, addressText, online }: VenueText, position: Position): Place {
  const { lat, lng, precision, cityId, town, timeZone } = position;
  return { venueName, addressText, online, lat, lng, precision, cityId, town, timeZone };
}

/** One way in which a source writes a venue, and how many of its records use it. */
type Venue = { record: RawRecord; text: VenueText; uses: number; own?: Position; place?: Place };

function isWrittenAlike(a: RawRecord, b: RawRecord): boolean {
  return a.lat === b.lat && a.lng === b.lng && a.address === b.address && a.cityId === b.cityId;
}

function usualTown(venues: Venue[]): Position | undefined {
  const placed = venues.filter(({ own }) => own);
  const count = (some: Venue[]): number => some.reduce((sum, { uses }) => sum + uses, 0);
  const busiest = placed.toSorted((a, b) => b.uses - a.uses)[0]?.own;
  const there = count(placed.filter(({ own }) => own && busiest && distanceKm(own, busiest) <= TOWN_KM));
  const named = count(venues.filter(({ text }) => text.venueName || text.addressText));
  return there >= Math.max(USUAL_TOWN.events, USUAL_TOWN.share * count(placed), named / 2) ? busiest : undefined;
}

/** Places each of a source's records, in their order. A venue that one record places is placed for all. */
export function placeRecords(
  records: RawRecord[],
  entry: SourceEntry,
  home: BundledCity,
): { record: RawRecord; place: Place }[] {
  const whereabouts = locatorFor(home);
  const configured = [entry.defaultVenue, ...(entry.venues ?? [])].flatMap((venue) =>
    venue?.lat === undefined || venue.lng === undefined
      ? []
      : { key: venueKey(venue.name), lat: venue.lat, lng: venue.lng },
  );

  function readVenue(record: RawRecord, location: string | undefined): Venue {
    let text = readVenueText(record.venueName, record.address, location);
    const hasOwnText = Boolean(text.venueName || text.addressText);
    const stated = cityById(record.cityId ?? "");
    const lineOf = ({ venueName, addressText }: VenueText): string =>
      [venueName, addressText].filter(Boolean).join(", ");
    let point = believedPosition(record, lineOf(text), home, stated);
    if (!point && !hasOwnText && entry.defaultVenue)
      text = { ...text, venueName: entry.defaultVenue.name, addressText: entry.defaultVenue.address ?? "" };
    const line = lineOf(text);
    if (!point && configured.length > 0)
      point = configured.find(({ key }) => ` ${venueKey(line)} `.includes(` ${key} `));
    // "Hamburg, Germany" on one line looks like a name and an address.
    const mayBeArea = record.venueName === undefined && text.venueName && !/^\d/.test(text.addressText);
    if (mayBeArea && (text.venueName === home.region || whereabouts(line).opensWithArea))
      text = { ...text, venueName: "", addressText: line };
    const own = point
      ? positionAt(point, "exact", stated ?? (text.addressText.includes(home.name) ? home : undefined))
      : positionByAddress(whereabouts(line), stated);
    return { record, text, uses: 0, own, place: undefined };
  }

  // Most records repeat the venue of an earlier one, word for word.
  const byName = new Map<string, Venue[]>();
  const venues: Venue[] = [];
  const venueOfEach = records.map((record) => {
    const isBare = !record.location && !record.venueName && !record.address && !entry.defaultVenue;
    const location = isBare ? statedLocation(record.description) : record.location;
    const name = record.venueName === undefined ? `\n${location ?? record.address}` : record.venueName;
    let venue = byName.get(name)?.findLast((known) => isWrittenAlike(known.record, record));
    if (!venue) {
      venues.push((venue = readVenue(record, location)));
      if ((byName.get(name)?.length ?? 0) < 20) fileUnder(byName, name, venue);
    }
    venue.uses++;
    return { record, venue };
  });

  const finders = (["exact", "postcode", "town"] as const).map((precision) => {
    const known = venues.flatMap(({ text, own }) => (own?.precision === precision ? placeOf(text, own) : []));
    return { precision, find: venueFinder(known) };
  });
  const usual = usualTown(venues);
  const fallback: Position = {
    ...(usual && distanceKm(usual, home) > TOWN_KM && distanceKm(usual, home) <= REGION_KM
      ? usual
      : positionAt(home, "source", home)),
    precision: "source",
  };

  function settle({ text, own }: Venue): Place {
    for (const { precision, find } of finders) {
      if (own?.precision === precision) break;
      const learnt = find(text, own ?? home, own ? CITY_KM : REGION_KM);
      if (learnt) return placeOf(text, learnt);
    }
    return placeOf(text, own ?? fallback);
  }
  return venueOfEach.map(({ record, venue }) => ({ record, place: (venue.place ??= settle(venue)) }));
}
