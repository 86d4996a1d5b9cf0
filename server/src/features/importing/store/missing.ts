import { sql, type Queries } from "../../../infrastructure/database";
import { SourceFailure, type Skipped } from "../sources/eventSource";
import type { Cleaned } from "./terms";
import { withListing } from "./compose";
import type { Draft } from "./draft";
import { listingFrom, type Listing, type ListingStatus } from "./listing";
import type { Known } from "./pairing";

function isGarbled({ cause }: Skipped): boolean {
  return cause === "unreadable" || cause === "no_date" || cause === "placeholder";
}

/** A broken export often looks like an empty calendar. */
export async function refuseSuddenEmptiness(
  tx: Queries,
  sourceId: string,
  { events, skipped }: Cleaned,
  now: Date,
): Promise<void> {
  if (events.length > 0 || !skipped.every(isGarbled)) return;
  const { count } = await tx.one<{ count: number }>(sql`
    SELECT count(*) FROM event_listings l JOIN events e ON e.id = l.event_id
    WHERE l.source_id = ${sourceId} AND l.presence = 'present' AND e.starts_at > ${now}`);
  if (count > 0) throw new SourceFailure(`It is suddenly empty, so its upcoming events (${count}) stay as they are.`);
}

// In each case the source says that the stored time and place no longer hold, so there is no need to wait and see.
const CALLED_OFF: Partial<Record<Skipped["cause"], ListingStatus>> = {
  cancelled_without_date: "cancelled",
  postponed: "postponed",
  beyond_horizon: "postponed",
  online: "postponed",
};

export type SkipsById = Map<string | undefined, Skipped>;

export function calledOffAs(skip: Skipped | undefined): ListingStatus | undefined {
  return skip && CALLED_OFF[skip.cause];
}

function updateFor(known: Known, skips: SkipsById): Partial<Listing> | undefined {
  const skip = known.providerIds.map((id) => skips.get(id)).find(Boolean);
  const status = calledOffAs(skip);
  const isPresent = known.presence === "present";
  if (!status) return isPresent && skip?.cause !== "unreadable" ? { presence: "absent" } : undefined;
  if (isPresent && status === known.status) return undefined;
  // With no fingerprint, the same record counts as a change when it comes back.
  return { status, presence: "present", fingerprint: "", misses: 0, firstMissedAt: null };
}

/** Notes what became of the listings that gave no event this time: called off, garbled or gone. */
export async function noteMissing(draft: Draft, sourceId: string, missing: Known[], skips: SkipsById): Promise<void> {
  const updates = missing.flatMap((known) => {
    const update = updateFor(known, skips);
    return update ? { id: known.eventId, update } : [];
  });
  await draft.load(updates.map(({ id }) => id));
  for (const { id, update } of updates) {
    const listing = listingFrom(draft.get(id), sourceId);
    if (listing) draft.edit(id, (listings) => withListing(listings, { ...listing, ...update }));
  }
}
