import type { Visit } from "../fetching/visit";
import { openSource, type FetchRequest, type SourceEntry, type SourceSettings, type SourceState } from "../sources";
import { cleanRecords, type Cleaned } from "../translate";

export type ReadRequest = FetchRequest & { entry: SourceEntry; settings: SourceSettings };

/** `cleaned` is null when the source gives what it gave last time. */
export type Reading = { cleaned: Cleaned | null; warnings: string[]; state: SourceState };

/** All of an import that needs no database. */
export async function readSource({ entry, settings, ...request }: ReadRequest, visit?: Visit): Promise<Reading> {
  const fetched = await openSource(entry, settings, visit).fetch(request);
  if (fetched.unchanged) return { cleaned: null, warnings: [], state: fetched.state };
  const cleaned = cleanRecords(fetched, { entry, now: request.now });
  return { cleaned, warnings: fetched.warnings, state: fetched.state };
}
