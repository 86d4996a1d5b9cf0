import * as z from "zod";
import { bounds } from "./limits";
import { city, radiusKm } from "./location";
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
  /** The venue's offset at the time of the reply, which says what "today" is there. */
  currentOffsetMinutes: z.int(),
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

export type FormerPlan = z.infer<typeof formerPlan>;

export const fullEvent = listedEvent.extend({
  movedFrom: formerPlan.nullable(),
  /** Opens the event in the app, after sign-in if needed. */
  shareUrl: z.string(),
  /** The event as an .ics file, relative to the server. It carries a key, so a calendar app can open it. */
  calendarUrl: z.string(),
});

export type FullEvent = z.infer<typeof fullEvent>;

export const eventFilters = z.object({
  range: dateRange.optional(),
  category: category.optional(),
  radiusKm: z.coerce.number<number>().pipe(radiusKm).optional(),
  q: typedLine("The search", { max: bounds.searchText }).optional(),
  withPeople: z.union([z.boolean(), z.stringbool()]).optional(),
});

export type EventFilters = z.output<typeof eventFilters>;

/** One way to loosen the filters, with what it would find. `found` stops counting past one page. */
export const looserSearch = z.object({
  loosens: z.enum(["radiusKm", "range", "category", "q", "withPeople", "everything"]),
  filters: z.object({
    range: dateRange.optional(),
    category: category.optional(),
    radiusKm: z.int(),
    q: z.string().optional(),
    withPeople: z.boolean().optional(),
  }),
  found: z.int(),
});

export type LooserSearch = z.infer<typeof looserSearch>;

export const eventSuggestions = z.object({
  searches: z.array(looserSearch),
  /** The nearest cities with events, when nothing at all is on within the radius. */
  cities: z.array(city.extend({ distanceKm: z.number() })),
});

export type EventSuggestions = z.infer<typeof eventSuggestions>;

// Longer than other cursors: it lists the transactions that were running when the first page was read.
const scrollCursor = z.string().max(8000).optional();

export const eventRoutes = {
  listEvents: {
    method: "GET",
    path: "/events",
    summary: "Upcoming events around the member's position or city, by date",
    query: eventFilters.extend({ cursor: scrollCursor }),
    reply: listOf(listedEvent),
  },
  suggestEvents: {
    method: "GET",
    path: "/events/suggestions",
    summary: "What would have results, for filters that have none",
    query: eventFilters,
    reply: eventSuggestions,
  },
  readEventCalendar: {
    method: "GET",
    path: "/events/:id/calendar.ics",
    summary: "An event as a calendar file. The key in the event's `calendarUrl` stands in for sign-in",
    access: "public",
    params: byId,
    query: z.object({ key: z.string().max(100).default("") }),
    produces: "text/calendar; charset=utf-8",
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
