import * as z from "zod";
import { into, lat, line, lng, searched, yesOrNo } from "./deskInputs";
import { category, eventBrief } from "./events";
import { bounds } from "./limits";
import type { RouteTable } from "./route";
import { byId, cursor, id, instant, listOf, typedLine, typedText } from "./values";

/** The fields of a `json` source's record. A time with no offset is the venue's, and a date alone has no time. */
const record = {
  title: typedLine("The title", { min: 1, ...line }),
  startsAt: typedLine("The start", { min: 1, max: 40 }),
  endsAt: typedLine("The end", { max: 40 }),
  timeZone: typedLine("The time zone", { min: 1, max: 60 }),
  venueName: typedLine("The venue", line),
  addressText: typedLine("The address", line),
  cityId: typedLine("The city", { min: 1, ...line }).toLowerCase(),
  lat,
  lng,
  category: z.enum(category.options, "Choose a category."),
  description: typedText("The description", { max: bounds.eventDescription }),
  organiser: typedLine("The organiser", line),
  officialUrl: typedLine("The link", { max: bounds.link }),
  imageUrl: typedLine("The picture's address", { max: bounds.link }),
  /** From `uploadPoster`. It takes the place of `imageUrl`. */
  posterId: id,
  status: z.enum(["scheduled", "cancelled"], "The status is scheduled or cancelled."),
  featured: yesOrNo,
  listed: yesOrNo,
};

export type EventField = keyof typeof record;

const anyOf = z.object(
  Object.fromEntries(Object.entries(record).map(([field, schema]) => [field, schema.nullish()])) as {
    [Field in EventField]: z.ZodOptional<z.ZodNullable<(typeof record)[Field]>>;
  },
);

export const newEvent = anyOf.extend({
  title: record.title,
  startsAt: record.startsAt,
  cityId: record.cityId,
  category: record.category,
});

export type NewEvent = z.infer<typeof newEvent>;

/** For each corrected field, a number that changes whenever its correction does. */
const corrected = z.record(z.string(), z.int());

/** Null drops a field's correction. With `seen`, a field that someone else has since changed is refused. */
export const eventChanges = anyOf.extend({ seen: corrected.optional() });
export type EventChanges = z.infer<typeof eventChanges>;

/** An event as members see it, or as one source tells it. */
const told = eventBrief.omit({ id: true, status: true }).extend({
  /** As the venue's clocks show it: "2027-06-01T19:00", or a date alone. */
  localStart: z.string(),
  localEnd: z.string(),
  timeZone: z.string(),
  addressText: z.string(),
  town: z.string(),
  cityId: z.string(),
  lat: z.number(),
  lng: z.number(),
  approximate: z.boolean(),
  category,
  description: z.string(),
  organiser: z.string(),
  officialUrl: z.string(),
  status: z.enum(["scheduled", "cancelled", "postponed", "past"]),
});

export type ToldEvent = z.infer<typeof told>;

const deskListing = told.extend({
  id,
  label: z.string(),
  /** Its source no longer lists it. */
  dropped: z.boolean(),
  /** `undoMerge` with its id makes it an event of its own. */
  canPart: z.boolean(),
});

export type DeskListing = z.infer<typeof deskListing>;

const ruleScope = z.enum(["show", "venue", "source"], "The scope is show, venue or source.");

/** `id` is a venue's or a source's, or for a show that of any of its dates. `listed` is null when staff have not said. */
const rule = z.object({
  scope: ruleScope,
  id: typedLine("The id", { min: 1, max: 100 }),
  listed: yesOrNo.nullable(),
});

export type HoldRule = z.infer<typeof rule>;

export const deskEvent = told.extend({
  id,
  /** Relative to the server. */
  imageUrl: z.string().nullable(),
  venueId: id.nullable(),
  featured: z.boolean(),
  /** Staff's word on this one event. */
  listed: z.boolean().nullable(),
  holdReason: z.string().nullable(),
  takenDown: z.boolean(),
  corrected,
  listings: z.array(deskListing),
  rules: z.array(rule.extend({ name: z.string() })),
});

export type DeskEvent = z.infer<typeof deskEvent>;

const deskBrief = eventBrief.extend({ source: z.string(), interestedCount: z.int() });
export type DeskBrief = z.infer<typeof deskBrief>;

/** `dates` counts the upcoming dates of its show that are held for the same reason. */
const heldEvent = deskBrief.extend({ reason: z.string(), dates: z.int() });
export type HeldEvent = z.infer<typeof heldEvent>;

export const flagReason = z.enum(["wrong", "doubled", "unsuitable"], "Choose what is the matter.");
export type FlagReason = z.infer<typeof flagReason>;

const deskTask = z.object({
  id,
  kind: z.enum(["flag", "double", "time"]),
  event: deskBrief,
  /** The likely double. */
  other: deskBrief.nullable(),
  /** The latest, without who sent them. */
  flags: z.array(z.object({ reason: flagReason, note: z.string(), createdAt: instant })),
});

export type DeskTask = z.infer<typeof deskTask>;

const counts = z.object({
  signUps: z.int(),
  profiles: z.int(),
  marks: z.int(),
  /** Marks whose deck has had someone in it. */
  marksWithPeople: z.int(),
  matches: z.int(),
  /** Matches in which someone wrote. */
  firstMessages: z.int(),
});

export type Counts = z.infer<typeof counts>;

/** `members` have a profile now. The other totals are of all time, and `weeks` begin on Mondays in UTC, oldest first. */
const figures = counts.extend({ members: z.int(), weeks: z.array(counts.extend({ week: z.iso.date() })) });
export type Figures = z.infer<typeof figures>;

export const deskRoutes = {
  flagEvent: {
    method: "POST",
    path: "/events/:id/flags",
    summary: "Tell staff that an event is wrong, doubled or unsuitable; it hides nothing",
    params: byId,
    body: z.object({ reason: flagReason, note: typedText("The note", { max: bounds.reportNote }).optional() }),
  },
  addEvent: {
    method: "POST",
    path: "/moderation/events",
    summary: "Add an event; repeating the request adds no second one",
    access: "moderator",
    body: newEvent,
    reply: byId,
  },
  uploadPoster: {
    method: "POST",
    path: "/moderation/posters",
    summary: "Upload a poster, to be given to an event within the hour",
    access: "moderator",
    upload: "photo",
    reply: byId,
  },
  listHeldEvents: {
    method: "GET",
    path: "/moderation/events/held",
    summary: "Upcoming held events with their reasons, soonest first; `byShow` gives only each show's next",
    access: "moderator",
    query: z.object({ cursor, q: searched, byShow: z.union([z.boolean(), z.stringbool()]).optional() }),
    reply: listOf(heldEvent),
  },
  readDeskEvent: {
    method: "GET",
    path: "/moderation/events/:id",
    summary: "An event, held or not, beside what each source says",
    access: "moderator",
    params: byId,
    reply: deskEvent,
  },
  correctEvent: {
    method: "PATCH",
    path: "/moderation/events/:id",
    summary: "Correct, feature, hold or list an event; null drops a correction",
    access: "moderator",
    params: byId,
    body: eventChanges,
    reply: deskEvent,
  },
  mergeEvent: {
    method: "POST",
    path: "/moderation/events/:id/merge",
    summary: "Merge an event into another",
    access: "moderator",
    params: byId,
    body: into,
    reply: byId,
  },
  undoMerge: {
    method: "DELETE",
    path: "/moderation/events/:id/merge",
    summary: "Undo the merge of an event or a listing",
    access: "moderator",
    params: byId,
    reply: byId,
  },
  saveRule: {
    method: "PUT",
    path: "/moderation/rules",
    summary: "Hold or list a whole show, venue or source, future dates included",
    access: "moderator",
    body: rule.extend({ seen: yesOrNo.nullish() }),
  },
  listDeskTasks: {
    method: "GET",
    path: "/moderation/tasks",
    summary: "Flags, likely doubles and suspicious times, those with marks first",
    access: "moderator",
    query: z.object({ cursor }),
    reply: listOf(deskTask),
  },
  closeDeskTask: {
    method: "DELETE",
    path: "/moderation/tasks/:id",
    summary: "Close an event's flags, or dismiss a suspicion for all dates of its show",
    access: "moderator",
    params: byId,
  },
  readFigures: {
    method: "GET",
    path: "/moderation/figures",
    summary: "Sign-ups, marks, matches and first messages, in all and by week",
    access: "moderator",
    reply: figures,
  },
} as const satisfies RouteTable;
