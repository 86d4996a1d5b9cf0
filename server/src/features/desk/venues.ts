import type { DeskVenue, NearbyTown, Paged, VenuePosition } from "@meetup/contract";
import { sql, type Database } from "../../infrastructure/database";
import { distanceKm, type Point } from "../../infrastructure/geo";
import { pageOf } from "../../infrastructure/paging";
import type { Services } from "../../infrastructure/services";
import { keptUntilRevised, noSuchVenue, openVenue, placeVenue, positionOf, ruleOn, type Position } from "../catalogue";
import { cityById, searchCities, townKey, townsNamed } from "../cities";
import { placeTyped } from "../importing";
import { act, changedMeanwhile } from "./acting";
import { findable, search } from "./searching";
import { requireOnMap } from "./typedFields";

const VENUES_A_PAGE = 30;
const TOWNS_OFFERED = 6;
const SAME_TOWN_KM = 5;

type VenueRow = Pick<DeskVenue, "id" | "name" | "placedByStaff" | "upcoming" | "listed" | "spellings"> & {
  position: Position;
};

const allVenues = keptUntilRevised(async (db: Database, now: Date) => {
  const rows = await db.many<VenueRow>(sql`
    SELECT v.id, name, position, placed_by_staff AS "placedByStaff", coalesce(upcoming, 0) AS upcoming, spellings,
           ${ruleOn("venue", sql`ARRAY[v.id]`)} AS listed
    FROM venues v
      JOIN (SELECT venue_id AS id, jsonb_agg(DISTINCT jsonb_build_object('venueName', venue_name, 'addressText', address_text)) AS spellings
            FROM venue_spellings GROUP BY venue_id) spelt USING (id)
      LEFT JOIN (SELECT venue_id AS id, count(*) AS upcoming FROM events
                 WHERE on_list AND starts_at >= ${now} GROUP BY venue_id) used USING (id)
    ORDER BY upcoming IS NULL OR placed_by_staff OR position ->> 'precision' = 'exact', coalesce(upcoming, 0) DESC, name, v.id`);
  const venues = rows.map(({ position: { lat, lng, precision, town, cityId }, ...row }): DeskVenue => ({
    ...{ ...row, lat, lng, approximate: precision !== "exact" },
    town: town || (cityById(cityId)?.name ?? ""),
    addressText: row.spellings.find(({ addressText }) => addressText)?.addressText ?? "",
  }));
  return {
    byId: new Map(venues.map((venue) => [venue.id, venue])),
    inOrder: venues.map((venue) =>
      findable(
        venue,
        venue.spellings.map(({ venueName, addressText }) => `${venueName} ${addressText}`),
      ),
    ),
  };
});

export async function listVenues(
  { db, clock }: Services,
  { q, cursor }: { q?: string; cursor?: string },
): Promise<Paged<DeskVenue>> {
  return pageOf(search((await allVenues(db, clock())).inOrder, q), VENUES_A_PAGE, cursor);
}

export async function readVenue({ db, clock }: Services, id: string): Promise<DeskVenue> {
  const found = (await allVenues(db, clock())).byId.get(id);
  if (!found) throw noSuchVenue();
  return found;
}

/** Cities are found by their first letters, and smaller places by their whole name. */
export async function listNearbyTowns(services: Services, venueId: string, q = ""): Promise<NearbyTown[]> {
  const venue = await readVenue(services, venueId);
  const cities = searchCities(q)
    .filter((city) => q && townKey(city.name).startsWith(townKey(q)))
    .map((city) => ({
      ...city,
      area: `${city.countryCode}.${city.regionCode}`,
    }));
  const isACity = (town: Point): boolean =>
    cities.some((city) => distanceKm(city, town) < SAME_TOWN_KM && townKey(city.name) === townKey(q));
  return [...cities, ...townsNamed(townKey(q)).filter((town) => !isACity(town))]
    .map(({ name, area, lat, lng }) => ({
      ...{ name, lat, lng, distanceKm: distanceKm(venue, { lat, lng }) },
      // Most countries number their regions, which would tell nobody anything.
      area: area
        .split(".")
        .filter((code) => /^[A-Z]+$/.test(code))
        .reverse()
        .join(", "),
    }))
    .sort((a, b) => a.distanceKm - b.distanceKm)
    .slice(0, TOWNS_OFFERED);
}

function positionAt({ town, ...point }: VenuePosition): Position {
  const exact = positionOf(placeTyped(requireOnMap("position", point), point));
  return town ? { ...exact, precision: "town", town } : exact;
}

/** `seen` is where staff had placed it when the moderator looked, or null. */
export async function moveVenue(
  services: Services,
  moderatorId: string,
  id: string,
  { position, seen }: { position: VenuePosition | null; seen?: Point | null },
): Promise<void> {
  const wanted = position && positionAt(position);
  await act(services, moderatorId, async (draft) => {
    const venue = await openVenue(draft, id);
    const stored = venue.placedByStaff ? venue.position : null;
    const differs = (point: Point | null): boolean => point?.lat !== stored?.lat || point?.lng !== stored?.lng;
    if (seen !== undefined && differs(seen) && differs(wanted)) throw changedMeanwhile(["position"]);
    await placeVenue(draft, id, wanted);
    return { action: "place_venue", subject: id, detail: wanted ? `${wanted.lat}, ${wanted.lng}` : "null" };
  });
}
