import type { FetchPolicy } from "../fetching/policy";
import { SourceFailure, type EventSource, type SourceEntry } from "./eventSource";
import { feedSource } from "./feed";
import { readCalendar } from "./ical";
import { pageSource } from "./jsonld";
import { readRecords } from "./records";
import { readSavedReply, ticketmasterSource } from "./ticketmaster";

export * from "./eventSource";
export { loadSourcesFile } from "./sourcesFile";

/** Plain JSON, so that it can be sent to a child process. */
export type SourceSettings = FetchPolicy & { ticketmasterApiKey?: string };

const NO_KEY = "Off until TICKETMASTER_API_KEY is set.";

/** Why an entry cannot run on these settings, or null when it can. */
export function whyOff(entry: SourceEntry, settings: SourceSettings): string | null {
  const needsKey = entry.type === "ticketmaster" && !entry.path && !settings.ticketmasterApiKey;
  return needsKey ? NO_KEY : null;
}

export function openSource(entry: SourceEntry, settings: SourceSettings = {}): EventSource {
  const { ticketmasterApiKey: key, ...policy } = settings;
  if (entry.type === "json") return feedSource(entry, readRecords, policy);
  if (entry.type === "ical") return feedSource(entry, readCalendar, policy);
  if (entry.type === "jsonld") return pageSource(entry, policy);
  if (entry.path) return feedSource(entry, readSavedReply, policy);
  if (!key) throw new SourceFailure(NO_KEY);
  return ticketmasterSource(entry, key, policy);
}
