import { hash, randomUUID } from "node:crypto";
import { sql, type Queries } from "../../../infrastructure/database";
import { CLASSIFIER_VERSION } from "../../classification";
import type { Inferred, StoredListing } from "../dossier";
import type { Listing } from "../listing";
import type { Delivery, Source } from "./delivery";
import { inferAll, isSameInference } from "./inferring";
import { pairByIds, pairByLikeness, type Known, type Pairing } from "./pairing";

/** A listing that is new or has changed, with the id that it has or gets. */
export type Incoming = { id: string; said: Listing; fingerprint: string; inferred: Inferred; isNew: boolean };

/** What became of a stored listing that the fetch lacks. */
export type Missing = { id: string; change: Partial<StoredListing> };

/** `doubles` are stored listings that the source now gives as one, the first. */
export type Comparison = { incoming: Incoming[]; missing: Missing[]; doubles: [string, string][] };

/** It changes with anything that the listing is judged by. */
function fingerprinter({ label, type, defaultCategory, include, exclude }: Source): (listing: Listing) => string {
  const judged = JSON.stringify([CLASSIFIER_VERSION, label, type, defaultCategory, include, exclude]);
  return (listing) => hash("sha1", judged + JSON.stringify(listing), "base64url").slice(0, 16);
}

async function findNewIds(db: Queries, pairing: Pairing, { coversFrom }: Delivery): Promise<Map<Listing, Known>> {
  const { pairs, arrivals, missing } = pairing;
  if (arrivals.length === 0 || missing.length === 0) return new Map();
  const byId = new Map(missing.map((known) => [known.id, known]));
  const rows = await db.many<Pick<StoredListing, "id" | "said">>(
    sql`SELECT id, said FROM listings WHERE id = ANY (${[...byId.keys()]})`,
  );
  const vanished = rows.flatMap(({ id, said }) => {
    const known = byId.get(id);
    // A capped feed ends earlier when its last event is brought forward, so its end is no limit here.
    const isCovered = coversFrom !== null && said.startsAt >= coversFrom;
    return known ? { ...said, known, expected: isCovered || known.status === "postponed" } : [];
  });
  return pairByLikeness(arrivals, vanished, [...pairs.keys()]);
}

function fateOfMissing({ id, providerIds, presence, status }: Known, { fateOf }: Delivery): Missing | [] {
  const fate = providerIds.map(fateOf).find(Boolean);
  const isPresent = presence === "present";
  if (!fate) return isPresent ? { id, change: { presence: "absent" } } : [];
  if (fate === "garbled" || (isPresent && fate === status)) return [];
  // With no fingerprint, the same record counts as a change when it comes back.
  return { id, change: { status: fate, presence: "present", fingerprint: "" } };
}

/** Copies of a listing often stay on sale after it is called off. */
function isLeftOverCopy(listing: Listing, { providerIds }: Known, { fateOf }: Delivery): boolean {
  return providerIds.includes(listing.providerId, 1) && (fateOf(providerIds[0] ?? "") ?? "garbled") !== "garbled";
}

/** Sorts a fetch against the source's stored listings. It writes nothing and holds no lock. */
export async function compare(db: Queries, source: Source, delivery: Delivery): Promise<Comparison> {
  const stored = await db.many<Known>(sql`
    SELECT id, to_json(provider_ids) AS "providerIds", fingerprint, presence, status, inferred
    FROM listings WHERE source_id = ${source.id} AND provider_ids <> '{}'`);
  const pairing = pairByIds(delivery.listings, stored);
  const renamed = await findNewIds(db, pairing, delivery);
  const returned = new Set(renamed.values());
  const lacking = pairing.missing.filter((known) => !returned.has(known));

  const fingerprintOf = fingerprinter(source);
  const paired = delivery.listings.map((said) => {
    const known = pairing.pairs.get(said) ?? renamed.get(said);
    const fingerprint = fingerprintOf(said);
    const isLeftOver = known !== undefined && isLeftOverCopy(said, known, delivery);
    if (isLeftOver) lacking.push(known);
    return { said, known, fingerprint, isLeftOver, isSame: known?.fingerprint === fingerprint && known.presence === "present" }; // prettier-ignore
  });
  const inferences = paired.every(({ isSame }) => isSame) ? [] : inferAll(delivery.listings, source);
  const incoming = paired.flatMap(({ said, known, fingerprint, isSame, isLeftOver }, index) => {
    const inferred = inferences[index];
    if (!inferred || isLeftOver || (known && isSame && isSameInference(known.inferred, inferred))) return [];
    return { id: known?.id ?? randomUUID(), said, fingerprint, inferred, isNew: !known };
  });
  return {
    // In order of date, the search for twins stays in memory that is warm, and takes less than half the time.
    incoming: incoming.sort((a, b) => a.said.startsAt - b.said.startsAt),
    missing: lacking.flatMap((known) => fateOfMissing(known, delivery)),
    doubles: pairing.doubles.map(([one, other]) => [one.id, other.id]),
  };
}
