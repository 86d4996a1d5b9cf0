import type { FetchPolicy } from "../fetching/policy";
import { Visit } from "../fetching/visit";
import { readSheet } from "./csv";
import type { SourceType } from "./entry";
import { readRestReply, restAddress } from "./eventsCalendar";
import { SourceFailure, type EventSource, type SourceEntry } from "./eventSource";
import { feedSource, type FeedReader } from "./feed";
import { readCalendar } from "./ical";
import { siteSource } from "./jsonld";
import { readPage } from "./jsonld/page";
import { pagedSource } from "./paged";
import { readRecords } from "./records";
import { jsonAddress, readCollection } from "./squarespace";
import { readSavedReply, ticketmasterSource } from "./ticketmaster";

export * from "./eventSource";
export { loadSourcesFile } from "./sourcesFile";

/** Plain JSON, so that it can be sent to a child process. */
export type SourceSettings = FetchPolicy & { ticketmasterApiKey?: string };

/** How each type reads one document: a feed, or a saved reply. */
const READERS: Record<SourceType, FeedReader> = {
  json: readRecords,
  ical: readCalendar,
  jsonld: readPage,
  "events-calendar": readRestReply,
  squarespace: readCollection,
  csv: readSheet,
  ticketmaster: readSavedReply,
};

const NO_KEY = "Off until TICKETMASTER_API_KEY is set.";

/** Why an entry cannot run on these settings, or null when it can. */
export function whyOff(entry: SourceEntry, settings: SourceSettings): string | null {
  const needsKey = entry.type === "ticketmaster" && !entry.path && !settings.ticketmasterApiKey;
  return needsKey ? NO_KEY : null;
}

/** Sources that are tried one after another on the same site share a `visit`. */
export function openSource(
  entry: SourceEntry,
  settings: SourceSettings = {},
  visit: Visit = new Visit(entry.url, settings),
): EventSource {
  const { ticketmasterApiKey: key, ...policy } = settings;
  if (entry.url && entry.type === "jsonld") return siteSource(entry, entry.url, visit);
  if (entry.url && entry.type === "events-calendar")
    return pagedSource(entry, restAddress(entry.url), readRestReply, visit);
  if (entry.url && entry.type === "squarespace")
    return pagedSource(entry, jsonAddress(entry.url), readCollection, visit);
  if (entry.path || entry.type !== "ticketmaster") return feedSource(entry, READERS[entry.type], visit);
  if (!key) throw new SourceFailure(NO_KEY);
  return ticketmasterSource(entry, key, policy);
}
