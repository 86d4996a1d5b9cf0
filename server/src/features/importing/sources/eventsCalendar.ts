import { isZone } from "../translate/times";
import { SourceFailure, type RawRecord } from "./eventSource";
import type { FeedContext } from "./feed";
import { isObject, listed, numberOf, parseJson, readEach, statusOf, textOf, textsOf, type JsonObject } from "./json";
import type { Reply } from "./paged";

export const REST_PATH = "wp-json/tribe/events/v1/events";
// The most that the plug-in gives.
const PAGE_SIZE = "50";

/** An entry's `url` may be the site, the API's root or its list of events, with filters. */
export function restAddress(given: string): string {
  const url = new URL(given);
  if (url.pathname === "/" && !url.search) url.pathname = REST_PATH;
  url.pathname = url.pathname.replace(/(?<=\/tribe\/events\/v1)\/?$/, "/events");
  const isRoute = /\/tribe\/events\/v1\/events/.test(url.searchParams.get("rest_route") ?? url.pathname);
  if (isRoute && !url.searchParams.has("per_page")) url.searchParams.set("per_page", PAGE_SIZE);
  return url.href;
}

function fieldOfEach(list: unknown, field: string): string[] {
  return textsOf(listed(list).map((item) => (isObject(item) ? item[field] : undefined)));
}

function toRecord(event: JsonObject): RawRecord {
  // No venue is an empty list, and several are a list.
  const venue = listed(event.venue).find(isObject) ?? {};
  const region = textOf(venue.stateprovince) ?? textOf(venue.state) ?? venue.province;
  const [start, end] = [event.start_date, event.end_date].map((time) =>
    textOf(time)?.slice(0, event.all_day ? 10 : 40),
  );
  // A site whose zone was never set says "UTC+0" of local hours, and a fixed offset knows no summer time.
  const zone = textOf(event.timezone) ?? "";
  const title = textOf(event.title) ?? "";
  const extras = isObject(event.custom_fields) ? Object.values(event.custom_fields).filter(isObject) : [];
  return {
    providerId: textOf(event.id) ?? [title, start].join("|"),
    title,
    start,
    end,
    timeZone: zone.includes("/") && !zone.startsWith("Etc/") && isZone(zone) ? zone : undefined,
    status: statusOf(event.event_status ?? event.status),
    description: textOf(event.description) ?? textOf(event.excerpt),
    genres: [...fieldOfEach(event.categories, "name"), ...fieldOfEach(event.tags, "name")],
    audience: fieldOfEach(
      extras.filter(({ label }) => /\bages?\b|audience/i.test(textOf(label) ?? "")),
      "value",
    ),
    organiser: fieldOfEach(event.organizer, "organizer")[0],
    venueName: textOf(venue.venue),
    address: textsOf([venue.address, venue.city, region, venue.zip, venue.country]).join(", "),
    lat: numberOf(venue.geo_lat),
    lng: numberOf(venue.geo_lng),
    // A virtual event that has a venue can be attended there too.
    online: event.is_virtual === true && !textOf(venue.venue),
    imageUrl: textOf(isObject(event.image) ? event.image.url : event.image),
    officialUrl: textOf(event.url) ?? textOf(event.website),
  };
}

/** Reads one REST reply of the WordPress plug-in The Events Calendar. */
export function readRestReply(bytes: Buffer, { charset, url }: FeedContext): Reply {
  const reply = parseJson(bytes, "The reply", charset);
  const events = isObject(reply) ? (reply.events ?? (reply.start_date ? [reply] : undefined)) : undefined;
  if (!isObject(reply) || !Array.isArray(events))
    throw new SourceFailure(`The reply is not The Events Calendar's. Its address ends in /${REST_PATH}.`);
  const next = textOf(reply.next_rest_url);
  const shown = events.filter((event) => !isObject(event) || event.hide_from_listings !== true);
  const baseUrl = url ?? URL.parse(textOf(reply.rest_url) ?? "")?.href;
  return { ...readEach(shown, toRecord), extent: next ? "partial" : "whole", next, baseUrl };
}
