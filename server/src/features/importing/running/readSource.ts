import { openSource, type FetchRequest, type SourceEntry, type SourceSettings, type SourceState } from "../sources";
import { cleanRecords, type Cleaned, type KnownVenue } from "../translate";

export type ReadRequest = FetchRequest & { entry: SourceEntry; settings: SourceSettings; knownVenues: KnownVenue[] };

/** `cleaned` is null when the source holds what it held last time. */
export type Reading = { cleaned: Cleaned | null; warnings: string[]; state: SourceState };

/** All of an import that needs no database. */
export async function readSource({ entry, settings, knownVenues, ...request }: ReadRequest): Promise<Reading> {
  const fetched = await openSource(entry, settings).fetch(request);
  if (fetched.unchanged) return { cleaned: null, warnings: [], state: fetched.state };
  const cleaned = cleanRecords(fetched, { entry, now: request.now, knownVenues });
  return { cleaned, warnings: fetched.warnings, state: fetched.state };
}
