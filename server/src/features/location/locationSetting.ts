import {
  bounds,
  coarsen,
  type LocationMode,
  type LocationSetting,
  type RouteRequest,
  type routes,
} from "@meetup/contract";
import { sql, type Database, type Queries, type Sql } from "../../infrastructure/database";
import { refuseField } from "../../infrastructure/refusal";
import { cityById } from "../cities";
import { announceAccountChange, lockMembers, type Who } from "../members";

export type StoredLocation = Omit<LocationSetting, "city">;
type LocationChange = RouteRequest<typeof routes.saveLocation>["body"];

const BEFORE_ANY_CHOICE: StoredLocation = {
  mode: "city",
  lat: null,
  lng: null,
  cityId: null,
  radiusKm: bounds.radiusKm.initial,
};

export function withCity(stored: StoredLocation): LocationSetting {
  return { ...stored, city: cityById(stored.cityId ?? "") ?? null };
}

/** A `StoredLocation` as one JSON value. Null until the member has answered the location step. */
export function locationJson(member: Who): Sql {
  return sql`(
    SELECT json_build_object('mode', mode, 'lat', lat, 'lng', lng, 'cityId', city_id, 'radiusKm', radius_km)
    FROM location_settings WHERE user_id = ${member})`;
}

export async function readLocation(db: Queries, userId: string): Promise<LocationSetting | null> {
  const { stored } = await db.one<{ stored: StoredLocation | null }>(sql`SELECT ${locationJson(userId)} AS stored`);
  return stored && withCity(stored);
}

/** Picking a city turns `device` into `city`, and leaves `off` as it is. Nothing but `mode` turns `device` on. */
function modeAfter(saved: LocationMode, { mode, cityId }: LocationChange): LocationMode {
  return mode ?? (saved === "device" && cityId ? "city" : saved);
}

function applyChange(saved: StoredLocation, change: LocationChange): StoredLocation {
  const { lat = saved.lat, lng = saved.lng, cityId = saved.cityId, radiusKm = saved.radiusKm } = change;
  const mode = modeAfter(saved.mode, change);
  const storable = (degrees: number | null): number | null =>
    mode === "device" && degrees !== null ? coarsen(degrees) : null;
  return { mode, lat: storable(lat), lng: storable(lng), cityId, radiusKm };
}

/** A field that is left out stays as it was, and null clears it. Only `device` keeps a position. */
export async function saveLocation(db: Database, userId: string, change: LocationChange): Promise<LocationSetting> {
  const { lat, lng, cityId } = change;
  if ((lat == null) !== (lng == null)) throw refuseField(lat == null ? "lat" : "lng", "Give both lat and lng.");
  if (cityId != null && !cityById(cityId)) throw refuseField("cityId", "This city is not in the list.");
  return db.transaction(async (tx) => {
    await lockMembers(tx, [userId]);
    const saved = await readLocation(tx, userId);
    if (!saved && !change.mode && !cityId) throw refuseField("mode", "Choose a location mode or a city first.");
    const next = applyChange(saved ?? BEFORE_ANY_CHOICE, change);
    await tx.run(sql`
      INSERT INTO location_settings (user_id, mode, lat, lng, city_id, radius_km)
      VALUES (${userId}, ${next.mode}, ${next.lat}, ${next.lng}, ${next.cityId}, ${next.radiusKm})
      ON CONFLICT (user_id) DO UPDATE SET
        mode = excluded.mode, lat = excluded.lat, lng = excluded.lng, city_id = excluded.city_id, radius_km = excluded.radius_km`);
    // A new position is not announced: two phones in two places would answer each other without end.
    if (saved && (["mode", "cityId", "radiusKm"] as const).some((field) => saved[field] !== next[field])) {
      announceAccountChange(tx, userId);
    }
    return withCity(next);
  });
}
