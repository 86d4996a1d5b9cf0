import type { Where } from "../../eventRules";
import type { Dossier, Revisions, StoredListing } from "../dossier";
import { isCloser, type Position } from "../listing";

/** What the venue records know of one spelling. */
export type VenueFacts = { venueId: string; position: Position; placedByStaff: boolean };
export type VenueLookup = (spellingId: string) => VenueFacts | undefined;

export type Place = Where & Position & { venueId: string | null; placedByStaff: boolean };

/** A listing with what decides how far it is believed. */
export type Voice = Omit<StoredListing, "fingerprint" | "spellingId"> & {
  place: Place;
  /** The revision in which staff merged it into another event, whose word then came first; or 0. */
  yieldedAt: number;
};

function placeOf({ said, spellingId }: StoredListing, venueOf: VenueLookup): Place {
  const venue = spellingId === null ? undefined : venueOf(spellingId);
  const placedByStaff = venue?.placedByStaff ?? false;
  const { lat, lng, precision, cityId, town } =
    venue && (placedByStaff || isCloser(venue.position, said)) ? venue.position : said;
  const { venueName, addressText } = said;
  const approximate = precision !== "exact";
  return { venueName, addressText, lat, lng, precision, cityId, town, approximate, placedByStaff, venueId: venue?.venueId ?? null }; // prettier-ignore
}

function yieldedAt(id: string, merges: Dossier["merges"]): number {
  const merge = merges.find(({ mergedId }) => mergedId === id);
  return merge ? Math.max(merge.cause === "staff" ? merge.revision : 0, yieldedAt(merge.intoId, merges)) : 0;
}

/** Oldest first. */
export function voicesOf({ listings, merges }: Dossier, venueOf: VenueLookup): Voice[] {
  const voices = listings.map((listing) => {
    // Named one by one, since a spread takes ten times as long and this runs for every listing of an import.
    const { id, sourceId, label, arrival, providerIds, status, presence, said, inferred, revisions } = listing;
    const place = placeOf(listing, venueOf);
    return { id, sourceId, label, arrival, providerIds, status, presence, said, inferred, revisions, place, yieldedAt: yieldedAt(id, merges) }; // prettier-ignore
  });
  return voices.sort((a, b) => a.arrival - b.arrival);
}

/** Those that match, or all of them when none does. */
export function preferring<Item>(items: Item[], isPreferred: (item: Item) => unknown): Item[] {
  const preferred = items.length > 1 ? items.filter(isPreferred) : items;
  return preferred.length > 0 ? preferred : items;
}

/** All that share the highest score, in their order. */
export function highest<Item>(items: Item[], scoreOf: (item: Item) => number): Item[] {
  if (items.length < 2) return items;
  const scores = items.map(scoreOf);
  const best = Math.max(...scores);
  return items.filter((_, index) => scores[index] === best);
}

export function first<Item>(items: Item[]): Item {
  const [item] = items;
  if (item === undefined) throw new Error("An event has at least one listing.");
  return item;
}

export function isLive({ presence }: Pick<StoredListing, "presence">): boolean {
  return presence !== "dropped";
}

/** The source that last changed an aspect speaks for it alone, since the others may not have heard yet. */
export function currentOn(aspect: keyof Revisions, voices: Voice[]): Voice[] {
  return highest(voices, (voice) => {
    if (voice.revisions[aspect] > voice.yieldedAt) return voice.revisions[aspect];
    return (isLive(voice) ? 0 : -2) - (voice.yieldedAt > 0 ? 1 : 0);
  });
}

/** The venue's own feed, then the majority. A tie goes to the oldest, so that a second source moves nothing. */
export function believed(voices: Voice[], agree: (one: Voice, other: Voice) => boolean): Voice {
  const own = preferring(voices, ({ inferred }) => inferred.ownVenue);
  return first(highest(own, (one) => voices.filter((other) => agree(one, other)).length));
}
