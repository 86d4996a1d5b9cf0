import type { Category } from "@meetup/contract";
import { classify, type SourceHints } from "../classification";
import type { Listing } from "./listing";

export type PreviewedEvent = Listing & { category: Category; approximate: boolean };
export type HeldListing = { providerId: string; title: string; cause: "held"; reason: string };

/** What one source's listings would become with no other source and no word from staff. It needs no database. */
export function previewEvents(
  listings: Listing[],
  source: SourceHints,
): { events: PreviewedEvent[]; held: HeldListing[] } {
  const events: PreviewedEvent[] = [];
  const held: HeldListing[] = [];
  classify(listings, source).forEach(({ category, hold }, index) => {
    const listing = listings[index];
    if (!listing) return;
    if (hold) held.push({ providerId: listing.providerId, title: listing.title, cause: "held", reason: hold.reason });
    else events.push({ ...listing, category, approximate: listing.precision !== "exact" });
  });
  return { events, held };
}
