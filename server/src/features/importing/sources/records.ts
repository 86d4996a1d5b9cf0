import { SourceFailure, type RawRecord } from "./eventSource";
import type { FeedContent, FeedContext } from "./feed";
import { listed, numberOf, parseJson, readEach, statusOf, textOf, textsOf, type JsonObject } from "./json";

function toRecord(given: JsonObject): RawRecord {
  const title = textOf(given.title) ?? "";
  const start = textOf(given.startsAt);
  const venueName = textOf(given.venueName);
  const category = textOf(given.category);
  return {
    providerId: textOf(given.providerId) ?? textOf(given.id) ?? [title, start, venueName].join("|"),
    title,
    start,
    end: textOf(given.endsAt),
    venueZone: textOf(given.timeZone),
    status: statusOf(given.status),
    description: textOf(given.description),
    genres: category ? [category] : undefined,
    audience: textsOf(listed(given.audience)),
    organiser: textOf(given.organiser) ?? textOf(given.organizer),
    venueName,
    address: textOf(given.addressText),
    lat: numberOf(given.lat),
    lng: numberOf(given.lng),
    cityId: textOf(given.cityId)?.toLowerCase(),
    imageUrl: textOf(given.imageUrl),
    officialUrl: textOf(given.officialUrl),
  };
}

/** Reads a JSON list of records in our own field names. */
export function readRecords(bytes: Buffer, { charset }: Partial<FeedContext> = {}): FeedContent {
  const list = parseJson(bytes, "The feed", charset);
  if (!Array.isArray(list)) throw new SourceFailure('The feed must be a list of records: [{"title": …}, …].');
  return { ...readEach(list, toRecord), extent: "whole" };
}
