import * as z from "zod";
import { bounds } from "./limits";
import type { RouteTable } from "./route";
import { listOf, typedLine } from "./values";

export const city = z.object({
  id: z.string(),
  name: z.string(),
  region: z.string().nullable(),
  country: z.string(),
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
});

export type City = z.infer<typeof city>;

export const locationMode = z.enum(["device", "city", "off"]);
export type LocationMode = z.infer<typeof locationMode>;

const RADIUS_RANGE = `The radius is ${bounds.radiusKm.min} to ${bounds.radiusKm.max} km.`;
export const radiusKm = z
  .int(RADIUS_RANGE)
  .min(bounds.radiusKm.min, RADIUS_RANGE)
  .max(bounds.radiusKm.max, RADIUS_RANGE);

/** Two decimals, about 1 km. The phone rounds before sending, and the server again. */
export function coarsen(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

export const locationSetting = z.object({
  mode: locationMode,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  cityId: z.string().nullable(),
  city: city.nullable(),
  radiusKm: z.int(),
});

export type LocationSetting = z.infer<typeof locationSetting>;

export const locationRoutes = {
  searchCities: {
    method: "GET",
    path: "/cities",
    summary: "Search the bundled city list, largest first",
    access: "account",
    query: z.object({ q: typedLine("The search", { max: bounds.searchText }).default("") }),
    reply: listOf(city),
  },
  saveLocation: {
    method: "PUT",
    path: "/me/location",
    summary: "Change the location mode, position, city or radius; what is left out stays",
    access: "adult",
    body: z.object({
      mode: locationMode.optional(),
      lat: z.number().min(-90).max(90).nullish(),
      lng: z.number().min(-180).max(180).nullish(),
      cityId: z.string().max(100).nullish(),
      radiusKm: radiusKm.optional(),
    }),
    reply: locationSetting,
  },
} as const satisfies RouteTable;
