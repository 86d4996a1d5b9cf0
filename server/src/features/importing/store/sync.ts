import { hash, randomUUID } from "node:crypto";
import { sql, type Queries } from "../../../infrastructure/database";
import type { SourceEntry } from "../sources/eventSource";
import type { Cleaned, CleanEvent } from "./terms";
import type { Change } from "./changes";
import { withListing } from "./compose";
import { Draft } from "./draft";
import { insertEvents } from "./eventTable";
import { factsOf, listingFrom, UNREVISED, type Listing } from "./listing";
import { calledOffAs, noteMissing, refuseSuddenEmptiness, type SkipsById } from "./missing";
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

async function findNewIds(
  draft: Draft,
  sourceId: string,
  pairing: Pairing,
  { covers }: Cleaned,
): Promise<Map<CleanEvent, Known>> {
  const { pairs, arrivals, missing } = pairing;
  if (arrivals.length === 0 || missing.length === 0) return new Map();
  await draft.load(missing.map(({ eventId }) => eventId));
  const vanished = missing.flatMap((known) => {
    const facts = listingFrom(draft.get(known.eventId), sourceId)?.facts;
    if (!facts) return [];
    // A capped feed ends earlier when its last event is brought forward, so its end is no limit here.
    const isCovered = covers !== null && facts.startsAt >= covers.from;
    return { ...facts, known, expected: isCovered || known.status === "postponed" };
  });
  return pairByLikeness(arrivals, vanished, [...pairs.keys()]);
}

/** Sorts a fetch against the source's listings: what is new or changed, what is double, and what is missing. */
async function compare(
  tx: Queries,
  draft: Draft,
  source: Source,
  cleaned: Cleaned,
  skips: SkipsById,
): Promise<Pick<Pairing, "missing"> & { incoming: Incoming[]; doubles: string[][] }> {
  const stored = await tx.many<Known>(sql`
    SELECT event_id AS "eventId", to_json(provider_ids) AS "providerIds", fingerprint, presence, status
    FROM event_listings WHERE source_id = ${source.id}`);
  const pairing = pairByIds(cleaned.events, stored);
  const renamed = await findNewIds(draft, source.id, pairing, cleaned);
  const returned = new Set(renamed.values());
  const missing = pairing.missing.filter((known) => !returned.has(known));

  const incoming: Incoming[] = [];
  for (const event of cleaned.events) {
    const byId = pairing.pairs.get(event);
    const known = byId ?? renamed.get(event);
    const fingerprint = fingerprintOf(event, source.label);
    // Copies of a listing often stay on sale after it is called off.
    if (byId && byId.providerIds.includes(event.providerId, 1) && calledOffAs(skips.get(byId.providerIds[0])))
      missing.push(byId);
    else if (known?.fingerprint !== fingerprint || known.presence !== "present") {
      incoming.push({ id: known?.eventId ?? randomUUID(), event, fingerprint, isNew: !known });
    }
  }
  // In order of date, the search for twins stays in memory that is warm, and takes less than half the time.
  incoming.sort((a, b) => a.event.startsAt - b.event.startsAt);
  return { incoming, missing, doubles: pairing.doubles.map((pair) => pair.map(({ eventId }) => eventId)) };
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
  const skips: SkipsById = new Map(cleaned.skipped.map((skip) => [skip.providerId, skip]));
  const { incoming, missing, doubles } = await compare(tx, draft, source, cleaned, skips);
  await noteMissing(draft, source.id, missing, skips);

  const changed = incoming.filter(({ isNew }) => !isNew);
  await draft.load(changed.map(({ id }) => id));
  for (const one of changed) draft.edit(one.id, (listings) => withListing(listings, listingOf(one, source)));

  await draft.load(doubles.flat());
  for (const ids of doubles) {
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
