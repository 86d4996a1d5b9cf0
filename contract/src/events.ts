import * as z from "zod";
import { bounds } from "./limits";
import { radiusKm } from "./location";
import type { RouteTable } from "./route";
import { byId, cursor, id, instant, listOf, typedLine } from "./values";

export const category = z.enum([
  "concert", "nightlife", "festival", "comedy", "arts", "film", "sports", "food", "community", "other",
]); // prettier-ignore
export type Category = z.infer<typeof category>;

export const dateRange = z.enum(["today", "week", "month"]);
export type DateRange = z.infer<typeof dateRange>;

export const eventStatus = z.enum(["scheduled", "cancelled", "past"]);
export type EventStatus = z.infer<typeof eventStatus>;

export const interestKind = z.enum(["interested", "going"]);
export type InterestKind = z.infer<typeof interestKind>;

export const interest = z.object({ kind: interestKind, hidden: z.boolean() });
export type Interest = z.infer<typeof interest>;

/** Enough of an event to name it beside a match or a chat. */
export const eventBrief = z.object({
  id,
  title: z.string(),
  startsAt: instant,
  /** The venue's offset at `startsAt`, since phones cannot be trusted with zone names. */
  utcOffsetMinutes: z.int(),
  hasTime: z.boolean(),
  venueName: z.string(),
  status: eventStatus,
});

export type EventBrief = z.infer<typeof eventBrief>;

export const listedEvent = eventBrief.extend({
  providerId: z.string(),
  /** The labels of every source that lists the event, joined with ", ". */
  source: z.string(),
  category,
  description: z.string(),
  endsAt: instant.nullable(),
  timeZone: z.string(),
  addressText: z.string(),
  lat: z.number(),
  lng: z.number(),
  cityId: z.string(),
  cityName: z.string(),
  approximate: z.boolean(),
  /** Relative to the server, which fetches and caches the provider's image. */
  imageUrl: z.string().nullable(),
  officialUrl: z.string(),
  listed: z.boolean(),
  lastSyncedAt: instant,
  distanceKm: z.number().nullable(),
  interestedCount: z.int(),
  interest: interest.nullable(),
});

export type ListedEvent = z.infer<typeof listedEvent>;

/** The time and place that a member knew, when the event has moved since they marked it. */
export const formerPlan = eventBrief
  .pick({ startsAt: true, utcOffsetMinutes: true, hasTime: true, venueName: true })
  .extend({ addressText: z.string() });

export const fullEvent = listedEvent.extend({ movedFrom: formerPlan.nullable() });
export type FullEvent = z.infer<typeof fullEvent>;

export const eventFilters = z.object({
  range: dateRange.optional(),
  category: category.optional(),
  radiusKm: z.coerce.number<number>().pipe(radiusKm).optional(),
  q: typedLine("The search", { max: bounds.searchText }).optional(),
  withPeople: z.union([z.boolean(), z.stringbool()]).optional(),
});

export type EventFilters = z.output<typeof eventFilters>;

export const eventRoutes = {
  listEvents: {
    method: "GET",
    path: "/events",
    summary: "Upcoming events around the member's position or city, by date",
    query: eventFilters.extend({ cursor }),
    reply: listOf(listedEvent),
  },
  readEvent: { method: "GET", path: "/events/:id", summary: "One event", params: byId, reply: fullEvent },
  listOwnEvents: {
    method: "GET",
    path: "/me/events",
    summary: "The events that the member marked",
    query: z.object({ cursor }),
    reply: listOf(fullEvent),
  },
  markEvent: {
    method: "PUT",
    path: "/events/:id/interest",
    summary: "Mark an event as interested or going; without `hidden`, hiding stays as it was",
    params: byId,
    body: z.object({ kind: interestKind, hidden: z.boolean().optional() }),
    reply: interest,
  },
  unmarkEvent: { method: "DELETE", path: "/events/:id/interest", summary: "Remove the mark", params: byId },
} as const satisfies RouteTable;
