import { previewEvents, type HeldListing, type Listing, type PreviewedEvent } from "../../catalogue";
import type { Visit } from "../fetching/visit";
import { readSource } from "../running/readSource";
import { SourceFailure, type SourceEntry } from "../sources";

/** What a source gives now. `worth` counts its events, the fuller ones for more. */
export type Yield = { listed: PreviewedEvent[]; held: HeldListing[]; warnings: string[]; worth: number };

// An event with every detail is worth two bare ones.
function worthOf(listing: Listing, sharedLink: string | undefined): number {
  const { hasTime, venueName, addressText, precision, description, imageUrl, officialUrl } = listing;
  const details = [
    hasTime,
    venueName || addressText,
    precision === "exact",
    description,
    imageUrl,
    officialUrl !== sharedLink,
  ];
  return 1 + details.filter(Boolean).length / details.length;
}

/** Reads a source as an import would. Rejects with a `SourceFailure` when it has no event to come. */
export async function tryEntry(entry: SourceEntry, visit: Visit, now: Date): Promise<Yield> {
  const { cleaned, warnings } = await readSource({ entry, now, settings: visit.policy }, visit);
  const { events = [], skipped = [] } = cleaned ?? {};
  const upcoming = events.filter(({ startsAt }) => startsAt >= now.getTime()).sort((a, b) => a.startsAt - b.startsAt);
  if (upcoming.length === 0) {
    const example = skipped[0] && ` ${skipped.length} skipped, like "${skipped[0].title}": ${skipped[0].reason}`;
    throw new SourceFailure(warnings[0] ?? `It has no upcoming events.${example ?? ""}`);
  }
  const { events: listed, held } = previewEvents(upcoming, entry);
  const worth = upcoming.reduce((sum, listing) => sum + worthOf(listing, entry.pageUrl ?? entry.url), 0);
  return { listed, held, warnings, worth };
}
