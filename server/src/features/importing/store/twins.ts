import { sameEvent, type CleanEvent } from "./terms";
import type { Draft } from "./draft";
import type { StoredEvent } from "./listing";
import type { Neighbours } from "./neighbours";
import { closestPairs } from "./pairing";

/** A new or changed event of the source being synced, with the id that it has or would get. */
export type Incoming = { id: string; event: CleanEvent; fingerprint: string; isNew: boolean };

// "Summer Series" matches both "Summer Series: A" and "Summer Series: B", and must not join them. A listing that
// has not followed the event's move has no say.
function fits(event: CleanEvent, { shown, listings }: StoredEvent): boolean {
  const agrees = listings.map(({ facts }) => sameEvent(event, facts) || !sameEvent(shown, facts));
  return listings.length > 0 && sameEvent(event, shown) && agrees.every(Boolean);
}

export function shareASource(one: StoredEvent, other: StoredEvent): boolean {
  return one.listings.some(({ sourceId }) => other.listings.some((listing) => listing.sourceId === sourceId));
}

/** For each incoming event that other sources have too, their stored event. */
export async function findTwins(
  draft: Draft,
  neighbours: Neighbours,
  sourceId: string,
  incoming: Incoming[],
): Promise<Map<Incoming, StoredEvent>> {
  const leads = incoming.flatMap((one) =>
    neighbours.meet(one.event, one.id, sourceId).map(({ eventId }) => ({ one, eventId })),
  );
  await draft.load(leads.map(({ eventId }) => eventId));
  return closestPairs(
    leads.flatMap(({ one, eventId }) => {
      const twin = draft.get(eventId);
      if (!twin || twin.listings.some((listing) => listing.sourceId === sourceId) || !fits(one.event, twin)) return [];
      return { left: one, right: twin, gap: Math.abs(one.event.startsAt - twin.shown.startsAt) };
    }),
  );
}
