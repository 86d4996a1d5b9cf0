import { SourceFailure, type RawRecord, type Skipped } from "./eventSource";
import type { FeedContent } from "./feed";
import { isObject, numberOf, parseJson, statusOf, textOf, type JsonObject } from "./json";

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
export function readRecords(bytes: Buffer): FeedContent {
  const listed = parseJson(bytes, "The feed");
  if (!Array.isArray(listed)) throw new SourceFailure('The feed must be a list of records: [{"title": …}, …].');
  const records: RawRecord[] = [];
  const skipped: Skipped[] = [];
  listed.forEach((given: unknown, index) => {
    if (isObject(given)) records.push(toRecord(given));
    else skipped.push({ title: `Record ${index + 1}`, cause: "unreadable", reason: "It is not an object." });
  });
  return { records, skipped, extent: "whole" };
}
