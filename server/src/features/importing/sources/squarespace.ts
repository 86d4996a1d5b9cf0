import { distanceKm, type Point } from "../../../infrastructure/geo";
import { MINUTE } from "../../../infrastructure/time";
import { SourceFailure, type RawRecord } from "./eventSource";
import type { FeedContext } from "./feed";
import { isObject, listed, numberOf, parseJson, readEach, textOf, textsOf, type JsonObject } from "./json";
import type { Reply } from "./paged";

// Squarespace's former office, where the map of every event starts.
const TEMPLATE_POSITION: Point = { lat: 40.7207559, lng: -74.0007613 };
const TEMPLATE_KM = 0.05;

/** An entry's `url` is the events page, whose JSON this asks for. */
export function jsonAddress(page: string): string {
  const url = new URL(page);
  if (!url.searchParams.has("format") && !url.pathname.endsWith(".json")) url.searchParams.set("format", "json");
  return url.href;
}

/** The marker often stays on the template's position though the map was moved to the venue. */
function positionOf(location: JsonObject): Point | undefined {
  return ["marker", "map"]
    .map((name) => ({ lat: numberOf(location[`${name}Lat`]) ?? NaN, lng: numberOf(location[`${name}Lng`]) ?? NaN }))
    .find((point) => distanceKm(point, TEMPLATE_POSITION) > TEMPLATE_KM);
}

/** Epoch milliseconds, with stray ones from the moment at which the event was typed. */
function timeOf(value: unknown): string | undefined {
  const time = new Date(Math.floor((numberOf(value) ?? NaN) / MINUTE) * MINUTE);
  return Number.isNaN(time.getTime()) ? textOf(value) : time.toISOString();
}

function toRecord(item: JsonObject, siteTitle: string | undefined): RawRecord {
  const location = isObject(item.location) ? item.location : {};
  const times = isObject(item.structuredContent) ? { ...item.structuredContent, ...item } : item;
  const title = textOf(item.title) ?? "";
  const start = timeOf(times.startDate);
  // An item with no picture has an `assetUrl` all the same.
  const hasPicture = textOf(item.contentType)?.startsWith("image/") ?? !textOf(item.assetUrl)?.endsWith("/");
  return {
    providerId: textOf(item.id) ?? [title, start].join("|"),
    title,
    start,
    end: timeOf(times.endDate),
    description: textOf(item.body) ?? textOf(item.excerpt),
    genres: textsOf([...listed(item.categories), ...listed(item.tags)]),
    organiser: siteTitle,
    venueName: textOf(location.addressTitle),
    address: textsOf([location.addressLine1, location.addressLine2, location.addressCountry]).join(", "),
    ...positionOf(location),
    imageUrl: hasPicture ? textOf(item.assetUrl) : undefined,
    officialUrl: textOf(item.fullUrl) ?? textOf(item.sourceUrl),
  };
}

/** Reads the JSON of a Squarespace events page: a list (`upcoming`, `past`), a month (`items`) or one `item`. */
export function readCollection(bytes: Buffer, { charset, now, url }: FeedContext): Reply {
  const reply = parseJson(bytes, "The reply", charset);
  const { upcoming, past, items, item, website, collection, pagination } = isObject(reply) ? reply : {};
  const given = [upcoming, past, items, item].flatMap(listed);
  const site = isObject(website) ? website : {};
  const { records, skipped } = readEach(given, (event) => toRecord(event, textOf(site.siteTitle)));
  const isEventsPage =
    Array.isArray(upcoming) || (isObject(collection) && textOf(collection.typeName)?.includes("event"));
  if (!isEventsPage && !records.some(({ start }) => start))
    throw new SourceFailure(
      "The reply is not a Squarespace events page. Give the address of the page that lists them.",
    );

  // Once past events have begun, further pages hold only older ones.
  const goesOn = listed(past).length === 0 && records.some(({ start = "" }) => start > now.toISOString());
  const nextPage = goesOn && isObject(pagination) ? textOf(pagination.nextPageUrl) : undefined;
  const next = nextPage && `${nextPage}${nextPage.includes("?") ? "&" : "?"}format=json`;
  const extent = next ? "partial" : Array.isArray(upcoming) ? "whole" : "capped";
  return { records, skipped, extent, next, baseUrl: url ?? URL.parse(textOf(site.baseUrl) ?? "")?.href };
}
