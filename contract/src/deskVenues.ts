import * as z from "zod";
import { into, lat, line, lng, searched } from "./deskInputs";
import type { RouteTable } from "./route";
import { byId, cursor, id, listOf, typedLine } from "./values";

const venueSummary = z.object({
  id,
  name: z.string(),
  town: z.string(),
  lat: z.number(),
  lng: z.number(),
  approximate: z.boolean(),
  placedByStaff: z.boolean(),
  /** Its listed events to come. */
  upcoming: z.int(),
  addressText: z.string(),
});

export type VenueSummary = z.infer<typeof venueSummary>;

const deskVenue = venueSummary.extend({
  listed: z.boolean().nullable(),
  spellings: z.array(z.object({ venueName: z.string(), addressText: z.string() })),
});

export type DeskVenue = z.infer<typeof deskVenue>;

const point = z.object({ lat, lng }, "Give lat and lng.");

/** With `town`, it is the centre of that town and no exact place. */
const venuePosition = point.extend({ town: typedLine("The town", { min: 1, ...line }).optional() });
export type VenuePosition = z.infer<typeof venuePosition>;

const nearbyTown = point.extend({ name: z.string(), area: z.string(), distanceKm: z.number() });
export type NearbyTown = z.infer<typeof nearbyTown>;

export const deskVenueRoutes = {
  listVenues: {
    method: "GET",
    path: "/moderation/venues",
    summary: "Venues that still need a place first, then by their upcoming events",
    access: "moderator",
    query: z.object({ cursor, q: searched }),
    reply: listOf(venueSummary),
  },
  readVenue: {
    method: "GET",
    path: "/moderation/venues/:id",
    summary: "A venue with its spellings",
    access: "moderator",
    params: byId,
    reply: deskVenue,
  },
  listNearbyTowns: {
    method: "GET",
    path: "/moderation/venues/:id/towns",
    summary: "Towns and cities of a name, nearest to the venue first",
    access: "moderator",
    params: byId,
    query: z.object({ q: searched }),
    reply: listOf(nearbyTown),
  },
  placeVenue: {
    method: "PUT",
    path: "/moderation/venues/:id/position",
    summary: "Place a venue and all its events; null leaves it to the sources again",
    access: "moderator",
    params: byId,
    body: z.object({ position: venuePosition.nullable(), seen: point.nullish() }),
  },
  joinVenue: {
    method: "POST",
    path: "/moderation/venues/:id/join",
    summary: "Make a venue's spellings another's",
    access: "moderator",
    params: byId,
    body: into,
  },
} as const satisfies RouteTable;
