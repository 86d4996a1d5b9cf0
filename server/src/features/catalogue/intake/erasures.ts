import { hash } from "node:crypto";
import { sql, type Queries } from "../../../infrastructure/database";
import { distanceKm, type Point } from "../../../infrastructure/geo";
import { fileUnder } from "../../../infrastructure/memo";
import { foldText } from "../../../infrastructure/text";
import { blockingKey, SAME_EVENT_KM } from "../../likeness";
import type { StoredListing } from "../dossier";
import type { Listing } from "../listing";
import { idsOf } from "./pairing";

/**
 * Whether a listing is of an event whose text was erased, and so must not be stored again. One that is stored already
 * is known by its ids alone: another pub's quiz of that name and day must still hear of its changes.
 */
export type Erasures = (sourceId: string, listing: Listing, isNew: boolean) => boolean;

/** Hashes, since the text itself is to be gone: one for each id, and one for the title on its day. */
function tracesOf(sourceId: string, providerIds: string[], listing: Listing): string[] {
  const traces = [
    `${blockingKey(listing)} ${foldText(listing.title)}`,
    ...providerIds.map((id) => `${sourceId}\n${id}`),
  ];
  return traces.map((trace) => hash("sha256", trace, "base64url"));
}

export async function recordErasure(tx: Queries, listings: StoredListing[]): Promise<void> {
  for (const { sourceId, providerIds, said } of listings) {
    await tx.run(sql`
      INSERT INTO erasures (trace, lat, lng, starts_at)
      SELECT unnest(${tracesOf(sourceId, providerIds, said)}::text[]), ${said.lat}, ${said.lng}, ${new Date(said.startsAt)}`);
  }
}

export async function loadErasures(tx: Queries): Promise<Erasures> {
  const places = new Map<string, Point[]>();
  for (const row of await tx.many<Point & { trace: string }>(sql`SELECT trace, lat, lng FROM erasures`)) {
    fileUnder(places, row.trace, row);
  }
  return (sourceId, listing, isNew) => {
    if (places.size === 0) return false;
    const [title = "", ...ids] = tracesOf(sourceId, idsOf(listing), listing);
    const isNear = (place: Point): boolean => distanceKm(place, listing) <= SAME_EVENT_KM;
    return ids.some((id) => places.has(id)) || (isNew && (places.get(title) ?? []).some(isNear));
  };
}
