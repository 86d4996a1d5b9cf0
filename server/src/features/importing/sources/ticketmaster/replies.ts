import { SourceFailure, type RawRecord } from "../eventSource";
import type { FeedContent } from "../feed";
import { isObject, numberOf, parseJson, statusOf, textOf } from "../json";

/** The value at a dotted path. Any part of a reply can be missing. */
function at(value: unknown, path: string): unknown {
  return path.split(".").reduce((inner, key) => (inner as Record<string, unknown> | null | undefined)?.[key], value);
}

function listAt(value: unknown, path: string): unknown[] {
  const list = at(value, path);
  return Array.isArray(list) ? list : [];
}

function textsAt(value: unknown, ...paths: string[]): string[] {
  return paths.flatMap((path) => textOf(at(value, path)) ?? []);
}

const WANTED_WIDTH = 1024;

/** The event's own picture before stock art, then the wide shape, then the size nearest to what we show. */
function bestImage(event: unknown): string | undefined {
  const flaws = (image: unknown): number =>
    Number(at(image, "fallback") === true) * 1e6 +
    Number(at(image, "ratio") !== "16_9") * 1e5 +
    Math.abs((numberOf(at(image, "width")) ?? 0) - WANTED_WIDTH);
  return textOf(at(listAt(event, "images").toSorted((a, b) => flaws(a) - flaws(b))[0], "url"));
}

function startOf(start: unknown): string | undefined {
  const flagged = (...flags: string[]): boolean => flags.some((flag) => at(start, flag) === true);
  if (flagged("dateTBA", "dateTBD")) return undefined;
  if (flagged("timeTBA", "noSpecificTime")) return textOf(at(start, "localDate"));
  return textOf(at(start, "dateTime")) ?? textOf(textsAt(start, "localDate", "localTime").join("T"));
}

export function toRecord(event: unknown): RawRecord {
  const text = (...paths: string[]): string | undefined => textsAt(event, ...paths)[0];
  const venue = at(event, "_embedded.venues.0") ?? at(event, "place");
  const classes = listAt(event, "classifications");
  const kind = classes.find((one) => at(one, "primary")) ?? classes[0];
  const [segment = "", genre = ""] = ["segment.name", "genre.name"].map((path) => textOf(at(kind, path)));
  const venueName = textOf(at(venue, "name")) ?? "";
  return {
    providerId: text("id") ?? textsAt(event, "name", "dates.start.localDate").join("|"),
    title: text("name") ?? "",
    start: startOf(at(event, "dates.start")),
    end: text("dates.end.dateTime"),
    venueZone: text("dates.timezone") ?? textOf(at(venue, "timezone")),
    status: statusOf(text("dates.status.code")),
    description: [...new Set(textsAt(event, "description", "info", "pleaseNote"))].join("\n\n"),
    // The genres of films and music ("Comedy", "Dance/Electronic") would mislead.
    genres: /^(?:Music|Film|Sports)$/.test(segment) ? [segment] : [...textsAt(kind, "subType.name"), genre, segment],
    venueName,
    address: textsAt(venue, "address.line1", "city.name", "state.stateCode", "postalCode", "country.countryCode").join(
      ", ",
    ),
    lat: numberOf(at(venue, "location.latitude")),
    lng: numberOf(at(venue, "location.longitude")),
    addOn:
      textsAt(kind, "type.name", "subType.name").some((name) =>
        /^(?:Upsell|Parking|Merchandise|Donation)$/.test(name),
      ) ||
      (!text("url") && /\b(?:suites?|parking)$/i.test(venueName)),
    imageUrl: bestImage(event),
    officialUrl: text("url"),
  };
}

export type SearchPage = { records: RawRecord[]; total: number };

export function readSearchPage(reply: unknown): SearchPage {
  const total = numberOf(at(reply, "page.totalElements"));
  if (total === undefined) throw new SourceFailure("The reply is not a Ticketmaster search result.");
  const events = listAt(reply, "_embedded.events").filter(isObject);
  return { records: events.map(toRecord), total };
}

/** The provider's code for a refusal. Its text is never used, since it can hold the key. */
export function errorCodeOf(reply: unknown): string | undefined {
  const [code] = textsAt(reply, "errors.0.code", "fault.detail.errorcode");
  return code && /^(?:DIS\d{4}|(?:oauth|policies|steps)(?:\.[A-Za-z2]{2,30}){2,3})$/.test(code) ? code : undefined;
}

/** Reads a reply that was saved to a file: a page of a search, or one event. */
export function readSavedReply(bytes: Buffer): FeedContent {
  const reply = parseJson(bytes, "The reply");
  const code = errorCodeOf(reply);
  if (code) throw new SourceFailure(`The reply is Ticketmaster's error ${code}, and holds no events.`);
  if (at(reply, "type") === "event") return { records: [toRecord(reply)], skipped: [], extent: "partial" };
  const { records, total } = readSearchPage(reply);
  return { records, skipped: [], extent: records.length < total ? "partial" : "whole" };
}
