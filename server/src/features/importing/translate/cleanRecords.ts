import { createHash } from "node:crypto";
import { bounds } from "@meetup/contract";
import { DAY } from "../../../infrastructure/time";
import { cityById } from "../../cities";
import { SourceFailure, type Fetched, type RawRecord, type Skipped, type SourceEntry } from "../sources/eventSource";
import type { Listing } from "../../catalogue";
import { withoutDuplicates } from "./duplicates";
import { HORIZON_DAYS, importWindow, type Span } from "./horizon";
import { hostIn, withoutBoilerplate } from "./description";
import { webLink } from "./links";
import { memoized } from "../../../infrastructure/memo";
import { soundsOnline } from "./online";
import { placeRecords, type Place } from "./places";
import { plainLine, plainText } from "./plainText";
import { daysOf, isLaterDay, LONGEST_SPAN_DAYS } from "./spans";
import { isZone, parseTime, settleTimes } from "./times";
import { readNotice, whyUnwanted, withNoticeInBrackets, withoutLinks } from "./titles";

export type CleanInput = Pick<Fetched, "records"> & Partial<Pick<Fetched, "skipped" | "extent" | "baseUrl">>;

export type CleanContext = { entry: SourceEntry; now: Date };

export type Cleaned = {
  /** No two share a provider id. */
  events: Listing[];
  skipped: Skipped[];
  /** The starts for which an event's absence counts. Null when it proves nothing. */
  covers: Span | null;
};

const LONGEST_TITLE = bounds.eventLine;
const LONGEST_DESCRIPTION = bounds.eventDescription;
const MOST_GENRES = 20;
const ONLINE = "It is online only.";
const PAST = "It started more than a day ago.";

/** The id under which a record is stored: its own, unless that is too long for an index or not storable. */
function storableId(id: string): string {
  return /^[^\0\p{Surrogate}]{1,300}$/u.test(id) ? id : createHash("sha256").update(id).digest("base64url");
}

/** The dates of a series follow each other, and share their text. */
function keepingLast(convert: (given: string) => string): (given: string) => string {
  let last = { given: "", text: "" };
  return (given) => (given === last.given ? last : (last = { given, text: convert(given) })).text;
}

function readTitle(given: string): ReturnType<typeof readNotice> {
  // Stars that set a notice apart must not be taken for Markdown.
  const marked = given.includes("*") ? withNoticeInBrackets(given) : given;
  return readNotice(withoutLinks(plainLine(marked, LONGEST_TITLE)));
}

/** A feed's own address may hold a secret, so members are sent to its site. A page is its own link. */
function sourcePage({ type, url, pageUrl }: SourceEntry): string {
  if (pageUrl) return pageUrl;
  if (type === "ticketmaster") return "https://www.ticketmaster.com/";
  if (!url) return "";
  return (type === "jsonld" && webLink(url)) || `${new URL(url).origin}/`;
}

type RecordCleaner = (record: RawRecord, place: Place) => Listing[] | Skipped;

function recordCleaner(input: CleanInput, { entry, now }: CleanContext): RecordCleaner {
  const window = importWindow(now);
  const isInWindow = ({ startsAt }: Listing): boolean => startsAt > window.from && startsAt < window.until;
  const page = sourcePage(entry);
  const baseUrl = input.baseUrl ?? entry.pageUrl;
  const descriptionOf = keepingLast((given) => plainText(given, LONGEST_DESCRIPTION));
  const lineOf = memoized((given) => plainLine(given, LONGEST_TITLE));
  const wordsOf = (given: string[] = []): string[] => given.slice(0, MOST_GENRES).map(lineOf).filter(Boolean);

  return (record, place) => {
    const providerId = storableId(record.providerId);
    const { title, status: noticed } = readTitle(record.title);
    const status = record.status === "cancelled" ? "cancelled" : (noticed ?? record.status ?? "scheduled");
    const skip = (cause: Skipped["cause"], reason: string): Skipped => ({ providerId, title, cause, reason });

    if (!title) return skip("placeholder", "It has no title.");
    const unwanted = whyUnwanted(title);
    if (unwanted) return skip(unwanted.cause, unwanted.reason);
    if (record.addOn) return skip("add_on", "It is parking, a suite or another extra, not an event.");
    if (status === "postponed") return skip("postponed", "It is postponed, with no new date.");
    if (!record.start && status === "cancelled")
      return skip("cancelled_without_date", "It is cancelled and has no date.");
    if (!record.start) return skip("no_date", "It has no start date.");
    const start = parseTime(record.start);
    if (!start) return skip("unreadable", `Its start "${plainLine(record.start, 40)}" is not like 2027-06-01T19:00.`);

    if (record.online || place.online) return skip("online", ONLINE);
    const timeZone = record.venueZone && isZone(record.venueZone) ? record.venueZone : place.timeZone;
    // Years of history are common, and no zone is a day from UTC: those far off are spared the zone's rules.
    const isFarOff =
      start.wallMs < window.from - (LONGEST_SPAN_DAYS + 2) * DAY || start.wallMs > window.until + 2 * DAY;
    const times = isFarOff ? null : settleTimes(record, start, timeZone, entry);
    const startsAt = times?.startsAt ?? start.wallMs;
    if (startsAt >= window.until) return skip("beyond_horizon", `It is more than ${HORIZON_DAYS} days away.`);
    if (!times) return skip("past", PAST);

    const description = descriptionOf(record.description ?? "");
    const organiser = withoutLinks(lineOf(record.organiser ?? "")) || (place.venueName ? "" : hostIn(description));
    const officialUrl = webLink(record.officialUrl, baseUrl) ?? page;
    const listing: Listing = {
      providerId,
      otherProviderIds: [],
      title,
      description: withoutBoilerplate(description, { title, organiser, officialUrl }),
      genres: wordsOf(record.genres),
      weakGenre: lineOf(record.weakGenre ?? ""),
      audience: wordsOf(record.audience),
      organiser,
      startsAt,
      endsAt: times.endsAt,
      hasTime: times.hasTime,
      timeZone,
      utcOffsetMinutes: times.utcOffsetMinutes,
      venueName: place.venueName,
      addressText: place.addressText,
      lat: place.lat,
      lng: place.lng,
      precision: place.precision,
      cityId: place.cityId,
      town: place.town,
      imageUrl: webLink(record.imageUrl, baseUrl),
      officialUrl,
      status,
    };
    if (soundsOnline(listing)) return skip("online", ONLINE);
    const days = daysOf(listing).filter(isInWindow);
    return days.length > 0 ? days : skip("past", PAST);
  };
}

function coverage(extent: Fetched["extent"], events: Listing[], now: Date): Span | null {
  // Feeds drop what has begun, and an unchanged one was read up to a day ago.
  const [from, horizon] = [now.getTime(), importWindow(now).until - DAY];
  // A span's later days say nothing of how far the feed reaches.
  const lastStart = events.reduce(
    (last, { providerId, startsAt }) => (isLaterDay(providerId) ? last : Math.max(last, startsAt)),
    from,
  );
  // A feed that shows only the next few events, and shows none, has none.
  const capped = lastStart > from ? Math.min(horizon, lastStart) : horizon;
  const until = { whole: horizon, capped, partial: from }[extent];
  return until > from ? { from, until } : null;
}

/** Turns one source's records into events, each real one once. It reads no clock, file or network. */
export function cleanRecords(input: CleanInput, context: CleanContext): Cleaned {
  const home = cityById(context.entry.cityId);
  if (!home) throw new SourceFailure(`There is no city "${context.entry.cityId}".`);
  const clean = recordCleaner(input, context);
  const skipped = (input.skipped ?? []).map((skip): Skipped => ({
    ...skip,
    providerId: skip.providerId && storableId(skip.providerId),
    title: plainLine(skip.title, LONGEST_TITLE),
    reason: plainLine(skip.reason, LONGEST_TITLE),
  }));
  const byId = new Map<string, Listing>();
  const notices = new Set<string>();
  for (const { record, place } of placeRecords(input.records, context.entry, home)) {
    const result = clean(record, place);
    if ("cause" in result) {
      skipped.push(result);
      continue;
    }
    for (const day of result) {
      const earlier = byId.get(day.providerId);
      if (earlier && (earlier.title !== day.title || earlier.startsAt !== day.startsAt))
        skipped.push({ title: earlier.title, cause: "unreadable", reason: "A later record has the same id." });
      byId.set(day.providerId, day);
      if (day.status === "cancelled" && record.status !== "cancelled") notices.add(day.providerId);
    }
  }
  const events = withoutDuplicates([...byId.values()], sourcePage(context.entry), notices);
  return { events, skipped, covers: coverage(input.extent ?? "whole", events, context.now) };
}
