import { randomUUID } from "node:crypto";
import type { Category } from "@meetup/contract";
import { sql } from "../../../infrastructure/database";
import { refuseField } from "../../../infrastructure/refusal";
import { storeIncoming } from "../intake/takeIn";
import type { Listing } from "../listing";
import type { Draft } from "../storing/draft";

/** No entry of the sources file can have this id, so no import counts its listings as missing. */
export const STAFF_SOURCE = { id: "@staff", type: "json", label: "our team" };

/**
 * Stores staff's own listings, which join their twins as any source's do and are believed as a venue's own feed is. One
 * with a provider id that is stored replaces that. Resolves to the id of each one's event.
 */
export async function addListings(draft: Draft, listings: Listing[], category: Category): Promise<string[]> {
  if (listings.some((said) => draft.memory.isErased(STAFF_SOURCE.id, said, true)))
    throw refuseField("title", "This event was erased, which is for good.", "conflict");
  const stored = await draft.tx.many<{ id: string; providerId: string }>(sql`
    SELECT id, provider_ids[1] AS "providerId" FROM listings WHERE source_id = ${STAFF_SOURCE.id} AND provider_ids <> '{}'`);
  const incoming = listings.map((said) => {
    const id = stored.find(({ providerId }) => providerId === said.providerId)?.id;
    const inferred = { category, confidence: 1, hold: null, ownVenue: true };
    return { id: id ?? randomUUID(), isNew: !id, said, fingerprint: "", inferred };
  });
  await storeIncoming(draft, STAFF_SOURCE, incoming);
  return incoming.map(({ id }) => draft.get(id)?.id ?? id);
}
