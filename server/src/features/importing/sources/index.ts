import type { FetchPolicy } from "../fetching/policy";
import { SourceFailure, type EventSource, type SourceEntry } from "./eventSource";
import { feedSource } from "./feed";
import { readRecords } from "./records";

export * from "./eventSource";
export { loadSourcesFile } from "./sourcesFile";

/** Plain JSON, so that it can be sent to a child process. */
export type SourceSettings = FetchPolicy & { ticketmasterApiKey?: string };

/** Why an entry cannot run on these settings, or null when it can. */
export function whyOff(entry: SourceEntry, settings: SourceSettings): string | null {
  const needsKey = entry.type === "ticketmaster" && !entry.path && !settings.ticketmasterApiKey;
  return needsKey ? "Off until TICKETMASTER_API_KEY is set." : null;
}

export function openSource(entry: SourceEntry, settings: SourceSettings = {}): EventSource {
  if (entry.type === "json") return feedSource(entry, readRecords, settings);
  throw new SourceFailure(`This version cannot read ${entry.type} sources.`);
}
