import { hash, randomUUID } from "node:crypto";
import { sql, type Queries } from "../../../infrastructure/database";
import { SourceFailure, type Skipped, type SourceEntry } from "../sources/eventSource";
import type { Cleaned, CleanEvent } from "../translate";
import type { Change } from "./changes";
import { withListing } from "./compose";
import { Draft } from "./draft";
import { insertEvents } from "./eventTable";
import { factsOf, listingFrom, UNREVISED, type Listing } from "./listing";
import type { Neighbours } from "./neighbours";
import { idsOf, pairByIds, pairByLikeness, type Known, type Pairing } from "./pairing";
import { findTwins, shareASource, type Incoming } from "./twins";
import { learnVenues, placeWaitingEvents } from "./venues";

type Source = Pick<SourceEntry, "id" | "label">;

function fingerprintOf(event: CleanEvent, label: string): string {
  return hash("sha1", label + JSON.stringify(event), "base64url").slice(0, 16);
}

function listingOf({ event, fingerprint }: Incoming, source: Source): Listing {
  return {
    sourceId: source.id,
    label: source.label,
    providerIds: idsOf(event),
    fingerprint,
    status: event.status,
    presence: "present",
    misses: 0,
    firstMissedAt: null,
    facts: factsOf(event),
    revisions: UNREVISED,
  };
}

function isGarbled({ cause }: Skipped): boolean {
  return cause === "unreadable" || cause === "no_date" || cause === "placeholder";
}

/** A broken export often looks like an empty calendar. */
async function refuseSuddenEmptiness(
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

async function pairNewIds(draft: Draft, sourceId: string, pairing: Pairing, { covers }: Cleaned): Promise<void> {
  const { pairs, arrivals, missing } = pairing;
  if (arrivals.length === 0 || missing.length === 0) return;
  await draft.load(missing.map(({ eventId }) => eventId));
  const vanished = missing.flatMap((known) => {
    const event = draft.get(known.eventId);
    const facts = event && listingFrom(event, sourceId)?.facts;
    if (!facts) return [];
    // A capped feed's last date comes earlier when its last event is brought forward, so the cap is no limit here.
    const isCovered = covers !== null && facts.startsAt >= covers.from;
    return { ...facts, known, expected: isCovered || known.status === "postponed" };
  });
  const found = pairByLikeness(arrivals, vanished, [...pairs.keys()]);
  const returned = new Set(found.values());
  found.forEach((known, event) => pairs.set(event, known));
  pairing.missing = missing.filter((known) => !returned.has(known));
}

const OFF_WITHOUT_DATE: Partial<Record<Skipped["cause"], Listing["status"]>> = {
  postponed: "postponed",
  cancelled_without_date: "cancelled",
};

/** Notes what became of the listings that gave no event this time: called off, garbled or gone. */
async function noteMissing(draft: Draft, sourceId: string, missing: Known[], skipped: Skipped[]): Promise<void> {
  const skips = new Map(skipped.map((skip) => [skip.providerId, skip]));
  const updates = missing.flatMap((known) => {
    const skip = known.providerIds.map((id) => skips.get(id)).find(Boolean);
    const status = skip && OFF_WITHOUT_DATE[skip.cause];
    if (status) {
      const update = { status, presence: "present", fingerprint: "", misses: 0, firstMissedAt: null } as const;
      return status === known.status && known.presence === "present"
        ? []
        : [{ known, update: update as Partial<Listing> }];
    }
    const isGone = known.presence === "present" && skip?.cause !== "unreadable";
    return isGone ? [{ known, update: { presence: "absent" } as Partial<Listing> }] : [];
  });
  await draft.load(updates.map(({ known }) => known.eventId));
  for (const { known, update } of updates) {
    const event = draft.get(known.eventId);
    const listing = event && listingFrom(event, sourceId);
    if (listing) draft.edit(known.eventId, (listings) => withListing(listings, { ...listing, ...update }));
  }
}

/** Makes the stored events agree with one fetch of a source. The caller holds the turn. */
export async function syncEvents(
  tx: Queries,
  neighbours: Neighbours,
  source: Source,
  cleaned: Cleaned,
  now: Date,
): Promise<Change[]> {
  await refuseSuddenEmptiness(tx, source.id, cleaned, now);
  const draft = new Draft(tx, now);
  const pairing = pairByIds(
    cleaned.events,
    await tx.many<Known>(sql`
      SELECT event_id AS "eventId", to_json(provider_ids) AS "providerIds", fingerprint, presence, status
      FROM event_listings WHERE source_id = ${source.id}`),
  );
  await pairNewIds(draft, source.id, pairing, cleaned);
  await noteMissing(draft, source.id, pairing.missing, cleaned.skipped);

  const incoming = cleaned.events.flatMap((event): Incoming | [] => {
    const known = pairing.pairs.get(event);
    const fingerprint = fingerprintOf(event, source.label);
    if (known?.fingerprint === fingerprint && known.presence === "present") return [];
    return { id: known?.eventId ?? randomUUID(), event, fingerprint, isNew: !known };
  });
  const changed = incoming.filter(({ isNew }) => !isNew);
  await draft.load(changed.map(({ id }) => id));
  for (const one of changed) draft.edit(one.id, (listings) => withListing(listings, listingOf(one, source)));

  for (const [double, event] of pairing.doubles) {
    const ids = [pairing.pairs.get(event)?.eventId ?? double.eventId, double.eventId];
    await draft.load(ids);
    const [one, other] = ids.map((id) => draft.get(id));
    if (one && other && one !== other) draft.merge(one, other);
  }

  const events = incoming.map(({ event }) => event);
  await neighbours.loadAround(tx, events);
  const twins = await findTwins(draft, neighbours, source.id, incoming);
  for (const [one, twin] of twins) {
    const own = draft.get(one.id);
    if (!own) draft.edit(twin.id, (listings) => withListing(listings, listingOf(one, source)));
    else if (!shareASource(own, twin)) draft.merge(own, twin);
  }

  const added = incoming.filter((one) => one.isNew && !twins.has(one));
  await insertEvents(tx, source, added, now);
  const changes = await draft.save(source.id);

  const learned = events.length > 0 ? await learnVenues(tx, source.id, cleaned.events) : [];
  const placing = new Draft(tx, now);
  await placeWaitingEvents(tx, placing, [...learned, ...events.filter(({ approximate }) => approximate)]);
  await placing.save(source.id);

  return [...added.map(({ id, event }): Change => ({ kind: "added", eventId: id, title: event.title })), ...changes];
}
