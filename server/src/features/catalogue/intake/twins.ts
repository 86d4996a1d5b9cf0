import { blockingKey, likelyDouble, sameEvent } from "../../likeness";
import { agreedTimes } from "../deriving/consensus";
import { isLive, preferring, voicesOf, type Voice } from "../deriving/voices";
import { idsIn, type Dossier, type StoredListing } from "../dossier";
import type { Draft } from "../storing/draft";
import { comparable } from "./neighbours";

/** A listing that has not followed its event to another day has no say. */
function speakers(draft: Draft, dossier: Dossier): Voice[] {
  const voices = voicesOf(dossier, draft.memory.venues.venueOf);
  const day = blockingKey(agreedTimes(voices));
  return preferring(
    voices.filter(({ said }) => blockingKey(said) === day),
    isLive,
  );
}

/**
 * "Summer Series" matches both "Summer Series: A" and "Summer Series: B", and must not join them. So the listings
 * that came together with the matching two must be alike as well. Those that staff merged in need not be.
 */
function areTwins(listingId: string, own: Voice[], others: Voice[]): boolean {
  const listing = own.find(({ id }) => id === listingId);
  const match = listing && others.find((other) => sameEvent(comparable(listing), comparable(other)));
  if (!match) return false;
  const besideMatch = others.filter(({ yieldedAt }) => yieldedAt === match.yieldedAt).map(comparable);
  return own
    .filter(({ yieldedAt }) => yieldedAt === listing.yieldedAt)
    .every((one) => besideMatch.every((other) => likelyDouble(comparable(one), other)));
}

/** What a source lists twice it holds to be two events. */
function shareASource(one: Dossier, other: Dossier): boolean {
  const sources = new Set(one.listings.filter(isLive).map(({ sourceId }) => sourceId));
  return other.listings.some((listing) => isLive(listing) && sources.has(listing.sourceId));
}

export function mayMerge(one: Dossier, other: Dossier): boolean {
  return one !== other && !idsIn(other).some((id) => one.apartFrom.includes(id));
}

/** The id that members know lives on. */
export function mergeTwins(draft: Draft, one: Dossier, other: Dossier): void {
  const keepsOther = !one.before || (other.marked && !one.marked);
  draft.merge(keepsOther ? one : other, keepsOther ? other : one, "import");
}

/** Joins each of one source's new or changed listings with the event that other sources have for it. */
export async function findAndMergeTwins(draft: Draft, listings: StoredListing[]): Promise<void> {
  const { neighbours } = draft.memory;
  await neighbours.loadAround(
    draft.tx,
    listings.map(({ said }) => said),
  );
  const leads = listings.flatMap((listing) => neighbours.meet(listing).map((id, rank) => ({ listing, id, rank })));
  await draft.load(leads.map(({ id }) => id));
  const gapOf = ({ listing, id }: (typeof leads)[number]): number =>
    Math.abs(listing.said.startsAt - (draft.listing(id)?.said.startsAt ?? 0));
  // Two showings can both fit one twin, which goes to the nearer.
  for (const { listing, id } of leads.sort((a, b) => a.rank - b.rank || gapOf(a) - gapOf(b))) {
    const [own, twin] = [draft.get(listing.id), draft.get(id)];
    if (!own || !twin || !mayMerge(own, twin) || shareASource(own, twin)) continue;
    if (areTwins(listing.id, speakers(draft, own), speakers(draft, twin))) mergeTwins(draft, own, twin);
  }
}
