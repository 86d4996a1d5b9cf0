import * as z from "zod";
import { bounds } from "./limits";
import { city, radiusKm } from "./location";
import type { RouteTable } from "./route";
import { byId, cursor, id, instant, listOf, typedLine } from "./values";

export const category = z.enum([
  "concert", "nightlife", "festival", "comedy", "arts", "film", "sports", "food", "community", "other",
]); // prettier-ignore
export type Category = z.infer<typeof category>;

export const dateRange = z.enum(["today", "weekend", "week", "month"]);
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

/** What a row of the list needs, and all that `brief` asks for. */
export const eventSummary = eventBrief.extend({
  /** The labels of every source that lists the event, joined with ", ". */
  source: z.string(),
  /** Empty when no source names one. */
  organiser: z.string(),
  /** The same on every date of one show at one venue. */
  showKey: z.string().nullable(),
  category,
  endsAt: instant.nullable(),
  /** The venue's offset at the time of the reply, which says what "today" is there. */
  currentOffsetMinutes: z.int(),
  addressText: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** The nearest city, or the town of an event that is only placed that closely. */
  cityName: z.string(),
  approximate: z.boolean(),
  /** Relative to the server, which fetches and caches the provider's image. */
  imageUrl: z.string().nullable(),
  officialUrl: z.string(),
  listed: z.boolean(),
  distanceKm: z.number().nullable(),
  interestedCount: z.int(),
  interest: interest.nullable(),
});

export type EventSummary = z.infer<typeof eventSummary>;

const eventDetails = z.object({
  providerId: z.string(),
  description: z.string(),
  timeZone: z.string(),
  cityId: z.string(),
  lastSyncedAt: instant,
});

export const listedEvent = eventSummary.extend(eventDetails.shape);
export type ListedEvent = z.infer<typeof listedEvent>;

/** An item of a list, whose details are left out only when `brief` was asked for. */
const listItem = eventSummary.extend(eventDetails.partial().shape);

/** The lower ends of the bands in which people are counted for someone who has not marked the event. */
export const PEOPLE_BANDS = [20, 10, 5, 3] as const;

export function peopleBand(count: number): number {
  return PEOPLE_BANDS.find((band) => count >= band) ?? 0;
}

/** Who would be in the member's deck: the lower end of a band, or 0. */
const toMeet = z.int();

export const eventToMeetAt = listItem.extend({ toMeet });
export type EventToMeetAt = z.infer<typeof eventToMeetAt>;

export const pickedEvent = eventToMeetAt.extend({ reason: z.string() });
export type PickedEvent = z.infer<typeof pickedEvent>;

/** The time and place that a member knew, when the event has moved since they marked it. */
export const formerPlan = eventBrief
  .pick({ startsAt: true, utcOffsetMinutes: true, hasTime: true, venueName: true })
  .extend({ addressText: z.string() });

export type FormerPlan = z.infer<typeof formerPlan>;

export const fullEvent = listedEvent.extend({
  movedFrom: formerPlan.nullable(),
  /** Taken down, or held as no outing: only those who marked it still see it, and it has no deck, page or calendar file. */
  withdrawn: z.boolean(),
  toMeet,
  /** Whether a new mark would hide the member, as their last one here did. */
  startsHidden: z.boolean(),
  /** The event's public page. */
  shareUrl: z.string(),
  /** The event as an .ics file, relative to the server. It carries a key, so a calendar app can open it. */
  calendarUrl: z.string(),
});

export type FullEvent = z.infer<typeof fullEvent>;

/** `newPeople` counts those in the member's deck who marked the event after the member did, and since they last opened that deck. */
export const ownEvent = fullEvent.extend({ newPeople: z.int() });
export type OwnEvent = z.infer<typeof ownEvent>;

/** What a visitor may know of an event before they sign up. */
export const publicEvent = eventBrief.extend({ category, cityName: z.string(), interestedBand: z.int() });
export type PublicEvent = z.infer<typeof publicEvent>;

const flag = z.union([z.boolean(), z.stringbool()]).optional();

export const eventFilters = z.object({
  range: dateRange.optional(),
  day: z.iso.date("Give the day as YYYY-MM-DD.").optional(),
  evenings: flag,
  category: category.optional(),
  radiusKm: z.coerce.number<number>().pipe(radiusKm).optional(),
  q: typedLine("The search", { max: bounds.searchText }).optional(),
  withPeople: flag,
});

export type EventFilters = z.output<typeof eventFilters>;

/** One way to loosen the filters, with what it would find. `found` stops counting past one page. */
export const looserSearch = z.object({
  loosens: z.enum(["radiusKm", "range", "day", "evenings", "category", "q", "withPeople", "everything"]),
  filters: z.object({
    range: dateRange.optional(),
    day: z.string().optional(),
    evenings: z.boolean().optional(),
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
    summary:
      "Upcoming events around the member's position or city, by date; `brief` leaves out what a row does not show",
    query: eventFilters.extend({ cursor: scrollCursor, brief: flag }),
    reply: listOf(listItem),
  },
  listPicks: {
    method: "GET",
    path: "/events/picks",
    summary: "At most 10 events that the member has not marked, best first, each with its reason",
    query: eventFilters.extend({ brief: flag }),
    reply: listOf(pickedEvent),
  },
  listEventDates: {
    method: "GET",
    path: "/events/:id/dates",
    summary: "The other upcoming dates of the same show",
    params: byId,
    query: z.object({ cursor, brief: flag }),
    reply: listOf(eventToMeetAt),
  },
  listSameDayEvents: {
    method: "GET",
    path: "/events/:id/same-day",
    summary: "Other events near this one and on its day that have people, best first",
    params: byId,
    query: z.object({ brief: flag }),
    reply: listOf(pickedEvent),
  },
  readPublicEvent: {
    method: "GET",
    path: "/events/:id/public",
    summary: "What the event's public page says, for a visitor who is signing up",
    access: "public",
    params: byId,
    reply: publicEvent,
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
    reply: listOf(ownEvent),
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
