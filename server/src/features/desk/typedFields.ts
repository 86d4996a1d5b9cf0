import { bounds, type EventChanges, type EventField } from "@meetup/contract";
import type { Point } from "../../infrastructure/geo";
import { Refusal, refuseField } from "../../infrastructure/refusal";
import type { CorrectionChanges, Corrections } from "../catalogue";
import { cityById } from "../cities";
import {
  HORIZON_DAYS,
  importWindow,
  isZone,
  parseTime,
  plainLine,
  plainText,
  settleTyped,
  webLink,
} from "../importing";

/** The correction that stores each field. */
export const STORED_AS: Record<EventField, keyof Corrections> = {
  title: "title", startsAt: "start", endsAt: "endsAt", timeZone: "timeZone", venueName: "venueName",
  addressText: "addressText", cityId: "cityId", lat: "point", lng: "point", category: "category",
  description: "description", organiser: "organiser", officialUrl: "officialUrl", imageUrl: "imageUrl",
  posterId: "imageUrl", status: "status", featured: "featured", listed: "listed",
}; // prettier-ignore

export const EVENT_FIELDS = Object.keys(STORED_AS) as EventField[];

/** Leaves a field that is missing or dropped as it is. */
function given<Typed, Value>(typed: Typed | null | undefined, read: (typed: Typed) => Value): Value | null | undefined {
  return typed === null ? null : typed === undefined ? undefined : read(typed);
}

function pointOf({ lat, lng }: EventChanges): Point | null | undefined {
  if (typeof lat !== "number" && typeof lng !== "number") return lat === null || lng === null ? null : undefined;
  if (typeof lat !== "number" || typeof lng !== "number")
    throw refuseField("lat", "Give both lat and lng, or neither.");
  return requireOnMap("lat", { lat, lng });
}

export function requireOnMap(field: string, point: Point): Point {
  if (point.lat === 0 && point.lng === 0) throw refuseField(field, "0, 0 is what maps give for no place.");
  return point;
}

function complaintsAbout(typed: EventChanges): [field: EventField, complaint: unknown][] {
  const notATime = (text?: string | null): unknown => text && !parseTime(text) && "Write it like 2027-06-01 19:00.";
  const notALink = (text?: string | null): unknown =>
    text && !webLink(text) && "Give a whole address, like https://example.org/show.";
  return [
    ["title", typed.title && !plainLine(typed.title, bounds.eventLine) && "The title has no words."],
    ["startsAt", notATime(typed.startsAt)],
    ["endsAt", notATime(typed.endsAt)],
    ["timeZone", typed.timeZone && !isZone(typed.timeZone) && "Give a zone like Europe/Berlin."],
    ["cityId", typed.cityId && !cityById(typed.cityId) && "There is no such city."],
    ["officialUrl", notALink(typed.officialUrl)],
    ["imageUrl", notALink(typed.imageUrl)],
  ];
}

/** All but the times, which need the zone of the place. Each field that cannot be read gets its own complaint. */
export function readFields(typed: EventChanges): CorrectionChanges {
  const complaints = complaintsAbout(typed).filter((one): one is [EventField, string] => Boolean(one[1]));
  if (complaints.length > 0)
    throw new Refusal("invalid_input", complaints.map(([, text]) => text).join(" "), Object.fromEntries(complaints));
  const line = (text: string): string => plainLine(text, bounds.eventLine);
  const link = (text: string): string => webLink(text) ?? "";
  const { timeZone, cityId, category, status, featured, listed } = typed;
  return {
    ...{ timeZone, cityId, category, status, featured, listed },
    title: given(typed.title, line),
    venueName: given(typed.venueName, line),
    addressText: given(typed.addressText, line),
    organiser: given(typed.organiser, line),
    description: given(typed.description, (text) => plainText(text, bounds.eventDescription)),
    officialUrl: given(typed.officialUrl, link),
    imageUrl: given(typed.imageUrl, link),
    point: pointOf(typed),
  };
}

/** `startsAt` is the start that stands unless another is typed. An empty end is none. */
export function readTimes(
  typed: Pick<EventChanges, "startsAt" | "endsAt">,
  { timeZone, startsAt }: { timeZone: string; startsAt: number },
  now: Date,
): Pick<CorrectionChanges, "start" | "endsAt"> {
  const settle = (text: string): Corrections["start"] => {
    const time = parseTime(text);
    return time ? settleTyped(time, timeZone) : undefined;
  };
  const start = given(typed.startsAt, settle);
  const { from, until } = importWindow(now);
  if (start && start.startsAt <= from) throw refuseField("startsAt", "That is more than a day ago.");
  if (start && start.startsAt >= until) throw refuseField("startsAt", `That is more than ${HORIZON_DAYS} days away.`);
  const endsAt = given(typed.endsAt, (text) => settle(text)?.startsAt ?? 0);
  const begins = start ?? { startsAt, hasTime: true };
  // One day with no time starts and ends at the same instant.
  if (endsAt && (endsAt < begins.startsAt || (endsAt === begins.startsAt && begins.hasTime)))
    throw refuseField("endsAt", "The end must be after the start.");
  return { start, endsAt };
}
