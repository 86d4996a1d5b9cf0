import { bounds, coarsen, type LocationSetting, type RouteRequest, type routes } from "@meetup/contract";
import { sql, type Queries } from "../../infrastructure/database";
import { refuseField } from "../../infrastructure/refusal";
import { cityById } from "../cities";

type Stored = Omit<LocationSetting, "city">;
type LocationChange = RouteRequest<typeof routes.saveLocation>["body"];

const STORED = sql`mode, lat, lng, city_id AS "cityId", radius_km AS "radiusKm"`;

function withCity(stored: Stored): LocationSetting {
  return { ...stored, city: cityById(stored.cityId ?? "") ?? null };
}

/** Null until the member has answered the location step. */
export async function readLocation(db: Queries, userId: string): Promise<LocationSetting | null> {
  const stored = await db.maybe<Stored>(sql`SELECT ${STORED} FROM location_settings WHERE user_id = ${userId}`);
  return stored ? withCity(stored) : null;
}

/** A field that is left out stays as it was, and null clears it. Only `device` keeps a position. */
export async function saveLocation(db: Queries, userId: string, change: LocationChange): Promise<LocationSetting> {
  const { mode, lat, lng, cityId, radiusKm } = change;
  if ((lat == null) !== (lng == null)) throw refuseField(lat == null ? "lat" : "lng", "Give both lat and lng.");
  if (cityId != null && !cityById(cityId)) throw refuseField("cityId", "This city is not in the list.");
  const keepsPosition = mode === "device" && lat === undefined;
  const storable = (degrees?: number | null): number | null =>
    mode === "device" && degrees != null ? coarsen(degrees) : null;

  const stored = await db.one<Stored>(sql`
    INSERT INTO location_settings AS saved (user_id, mode, lat, lng, city_id, radius_km)
    VALUES (${userId}, ${mode}, ${storable(lat)}, ${storable(lng)}, ${cityId ?? null},
            ${radiusKm ?? bounds.radiusKm.initial})
    ON CONFLICT (user_id) DO UPDATE SET
      mode = excluded.mode,
      lat = CASE WHEN ${keepsPosition} THEN saved.lat ELSE excluded.lat END,
      lng = CASE WHEN ${keepsPosition} THEN saved.lng ELSE excluded.lng END,
      city_id = CASE WHEN ${cityId === undefined} THEN saved.city_id ELSE excluded.city_id END,
      radius_km = CASE WHEN ${radiusKm === undefined} THEN saved.radius_km ELSE excluded.radius_km END
    RETURNING ${STORED}`);
  return withCity(stored);
}
