import { DAY } from "../../../infrastructure/time";
import { isRelocated, isRetimed, type Where } from "../../eventRules";
import type { Change } from "../deriving/changes";
import { UNREVISED, type Revisions, type StoredListing } from "../dossier";
import type { Listing } from "../listing";
import type { Draft } from "../storing/draft";
import type { Editor } from "../storing/editor";
import { compare, type Comparison, type Incoming, type Missing } from "./comparing";
import type { Delivery, Source } from "./delivery";
import { idsOf } from "./pairing";
import { findAndMergeTwins, mayMerge, mergeTwins } from "./twins";

// Staff wait for the transaction under way, and marks for one that merges their event. New rows cost the least.
const CHANGES_A_TRANSACTION = 500;
const ARRIVALS_A_TRANSACTION = 2500;

function whereOf(said: Listing): Where {
  return { ...said, approximate: said.precision !== "exact" };
}

/** A venue's own feed often gives no place at all. Its label then stands for the venue, which others may have placed. */
function atHome(said: Listing, { label }: Source): Listing {
  return said.precision === "source" && !said.venueName && !said.addressText ? { ...said, venueName: label } : said;
}

function revisionsAfter(stored: StoredListing, change: Partial<StoredListing>, revision: number): Revisions {
  const { said = stored.said, status = stored.status } = change;
  // A new date is news that the event is on, even from a source that never reported it off.
  const hasNewDate = Math.abs(stored.said.startsAt - said.startsAt) >= DAY / 2 && isRetimed(stored.said, said);
  return {
    time: isRetimed(stored.said, said) ? revision : stored.revisions.time,
    place: isRelocated(whereOf(stored.said), whereOf(said)) ? revision : stored.revisions.place,
    status: hasNewDate || status !== stored.status ? revision : stored.revisions.status,
  };
}

function restate(draft: Draft, stored: StoredListing, change: Partial<StoredListing>): StoredListing {
  draft.change(stored, { ...change, revisions: revisionsAfter(stored, change, draft.revision) });
  return stored;
}

/** Stores one source's new and changed listings, and joins them with other sources' listings of the same events. */
export async function storeIncoming(draft: Draft, source: Source, given: Incoming[]): Promise<void> {
  const { tx, memory, revision } = draft;
  await draft.load(given.flatMap(({ id, isNew }) => (isNew ? [] : id)));
  // A listing that was erased since it was compared has lost its ids.
  const incoming = given.filter(
    ({ id, said }) => !memory.isErased(source.id, said, !draft.listing(id)?.providerIds.length),
  );
  const spellingIds = await memory.venues.learn(
    tx,
    incoming.map(({ said }) => atHome(said, source)),
  );
  const listings = incoming.map(({ id, said, fingerprint, inferred }, index) => {
    const word = {
      id,
      sourceId: source.id,
      label: source.label,
      providerIds: idsOf(said),
      fingerprint,
      status: said.status,
      presence: "present" as const,
      said,
      inferred,
      spellingId: spellingIds[index] ?? null,
    };
    const stored = draft.listing(id);
    if (stored) return restate(draft, stored, word);
    const revisions = said.status === "scheduled" ? UNREVISED : { ...UNREVISED, status: revision };
    const listing = Object.assign(word, { arrival: revision, revisions });
    draft.add(listing);
    return listing;
  });
  await findAndMergeTwins(draft, listings);
}

async function storeMissing(draft: Draft, missing: Missing[]): Promise<void> {
  await draft.load(missing.map(({ id }) => id));
  for (const { id, change } of missing) {
    const stored = draft.listing(id);
    if (stored) restate(draft, stored, change);
  }
}

/** The source now speaks through the first listing alone. The second stays as it last was. */
async function storeDoubles(draft: Draft, doubles: Comparison["doubles"]): Promise<void> {
  await draft.load(doubles.flat());
  for (const [id, copyId] of doubles) {
    const [own, other, copy] = [draft.get(id), draft.get(copyId), draft.listing(copyId)];
    if (!own || !other || !copy || (own !== other && !mayMerge(own, other))) continue;
    draft.change(copy, { providerIds: [], presence: "dropped", revisions: UNREVISED });
    if (own !== other) mergeTwins(draft, own, other);
  }
}

/**
 * Makes the catalogue agree with one fetch of a source, which no other process may be importing. It takes several
 * transactions. If it dies between them, the next fetch does what is left.
 */
export async function takeIn(editor: Editor, source: Source, delivery: Delivery): Promise<Change[]> {
  const { incoming, missing, doubles } = await compare(editor.db, source, delivery);
  const changes: Change[][] = [];
  async function inBatches<Item>(
    items: Item[],
    size: number,
    store: (draft: Draft, batch: Item[]) => Promise<void>,
  ): Promise<void> {
    for (let start = 0; start < items.length; start += size) {
      changes.push((await editor.revise((draft) => store(draft, items.slice(start, start + size)))).changes);
    }
  }
  const store = (draft: Draft, batch: Incoming[]): Promise<void> => storeIncoming(draft, source, batch);
  const [arrivals, changed] = [incoming.filter(({ isNew }) => isNew), incoming.filter(({ isNew }) => !isNew)];
  await inBatches(missing, CHANGES_A_TRANSACTION, storeMissing);
  await inBatches(changed, CHANGES_A_TRANSACTION, store);
  await inBatches(doubles, CHANGES_A_TRANSACTION, storeDoubles);
  await inBatches(arrivals, ARRIVALS_A_TRANSACTION, store);
  return changes.flat();
}
