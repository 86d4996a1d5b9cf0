import { memoized } from "../../../infrastructure/memo";
import { classify, type SourceHints } from "../../classification";
import { sameVenueName, venueKey } from "../../likeness";
import type { Inferred } from "../dossier";
import type { Listing } from "../listing";

const FEWEST_FOR_A_HOME = 5;
const SHARE_AT_HOME = 0.8;

/** A feed is a venue's own when it is named after it, or has nearly all its events there. */
function ownVenueTest(listings: Listing[], label: string): (venueName: string) => boolean {
  const keyOf = memoized(venueKey);
  const counts = new Map<string, number>();
  for (const { venueName } of listings) counts.set(keyOf(venueName), (counts.get(keyOf(venueName)) ?? 0) + 1);
  const enough = Math.max(FEWEST_FOR_A_HOME, listings.length * SHARE_AT_HOME);
  return memoized((name) => name !== "" && ((counts.get(keyOf(name)) ?? 0) >= enough || sameVenueName(name, label)));
}

/** What we make of each of a source's listings. Each is judged beside all the others. */
export function inferAll(listings: Listing[], source: SourceHints): Inferred[] {
  const isOwnVenue = ownVenueTest(listings, source.label);
  return classify(listings, source).map((verdict, index) =>
    Object.assign({ ownVenue: isOwnVenue(listings[index]?.venueName ?? "") }, verdict),
  );
}

/** A little more or less confidence is not worth a write. */
export function isSameInference(one: Inferred, other: Inferred): boolean {
  const gist = ({ category, hold, forAdults, ownVenue }: Inferred): string =>
    [category, hold?.kind, hold?.bySource, forAdults, ownVenue].join();
  return gist(one) === gist(other);
}
