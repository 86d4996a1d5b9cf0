import { sql, type Queries } from "../../../infrastructure/database";
import { distanceKm, type Point } from "../../../infrastructure/geo";
import type { KnownVenue } from "./terms";
import { venueFinder } from "../../likeness";
import { cellAt, cellsAround } from "./cells";
import type { Draft } from "./draft";
import type { Facts } from "./listing";

// How far from its city's centre a venue of the same name is taken to be the same venue.
const CITY_KM = 30;
const SAME_SPOT_KM = 1;

const VENUE_COLUMNS = sql`venue_name AS "venueName", address_text AS "addressText", lat, lng`;

export function venuesAround(db: Queries, points: Point[]): Promise<KnownVenue[]> {
  return db.many(sql`
    SELECT DISTINCT ${VENUE_COLUMNS} FROM known_venues WHERE cell = ANY (${cellsAround(points, CITY_KM)})
    ORDER BY lat, lng`);
}

/** For each name and address its position, and a second one if it has several, which marks it as ambiguous. */
function spotsOf(venues: KnownVenue[]): Map<string, KnownVenue[]> {
  const spots = new Map<string, KnownVenue[]>();
  for (const venue of venues) {
    const key = `${venue.venueName}\n${venue.addressText}`;
    const [first, second] = spots.get(key) ?? [];
    if (!first) spots.set(key, [venue]);
    else if (!second && distanceKm(first, venue) > SAME_SPOT_KM) spots.set(key, [first, venue]);
  }
  return spots;
}

/** Remembers where a source places its venues. Resolves to those that are new or have moved. */
export async function learnVenues(tx: Queries, sourceId: string, events: Facts[]): Promise<KnownVenue[]> {
  const given = spotsOf(
    events.filter(({ approximate, venueName, addressText }) => !approximate && (venueName || addressText)),
  );
  if (given.size === 0) return [];
  const known = spotsOf(await tx.many(sql`SELECT ${VENUE_COLUMNS} FROM known_venues WHERE source_id = ${sourceId}`));
  const isKnown = (key: string, spot: Point): boolean =>
    (known.get(key) ?? []).some((other) => other.lat === spot.lat && other.lng === spot.lng);
  const learned = [...given].flatMap(([key, spots]) => (spots.every((spot) => isKnown(key, spot)) ? [] : spots));
  if (learned.length === 0) return [];
  const rows = learned.map(({ venueName, addressText, lat, lng }) => ({
    venueName,
    addressText,
    lat,
    lng,
    cell: cellAt({ lat, lng }),
  }));
  await tx.run(sql`
    WITH learned AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(rows)}::text::json)
        AS learned ("venueName" text, "addressText" text, lat float8, lng float8, cell int)),
    replaced AS (
      DELETE FROM known_venues
      WHERE source_id = ${sourceId} AND (venue_name, address_text) IN (SELECT "venueName", "addressText" FROM learned))
    INSERT INTO known_venues SELECT ${sourceId}, * FROM learned`);
  return learned;
}

/** Gives the stored events around these points the position of their venue, if it is known by now. */
export async function placeWaitingEvents(tx: Queries, draft: Draft, points: Point[]): Promise<void> {
  if (points.length === 0) return;
  const waiting = await tx.many<KnownVenue & { ids: string[] }>(sql`
    SELECT ${VENUE_COLUMNS}, json_agg(id) AS ids FROM events
    WHERE approximate AND status <> 'past' AND cell = ANY (${cellsAround(points, CITY_KM)})
      AND (venue_name <> '' OR address_text <> '')
    GROUP BY venue_name, address_text, lat, lng`);
  if (waiting.length === 0) return;
  const find = venueFinder(await venuesAround(tx, waiting));
  const placed = waiting.flatMap((venue) => {
    const position = find(venue, venue, CITY_KM);
    return position ? venue.ids.map((id) => ({ id, lat: position.lat, lng: position.lng })) : [];
  });
  await draft.load(placed.map(({ id }) => id));
  for (const { id, ...position } of placed) {
    draft.edit(id, (listings) =>
      listings.map((one) =>
        one.facts.approximate ? { ...one, facts: { ...one.facts, ...position, approximate: false } } : one,
      ),
    );
  }
}
