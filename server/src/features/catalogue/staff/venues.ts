import { sql } from "../../../infrastructure/database";
import { Refusal, refuseField } from "../../../infrastructure/refusal";
import { positionOf, type Listing, type Position } from "../listing";
import type { Draft } from "../storing/draft";
import { loadRules } from "../storing/memory";
import type { Venue } from "../venues/venue";

export function noSuchVenue(): Refusal {
  return new Refusal("not_found", "There is no such venue. It may have been joined with another.");
}

export async function openVenue({ tx, memory }: Draft, id: string): Promise<Venue> {
  const venue = await memory.venues.open(tx, id);
  if (!venue) throw noSuchVenue();
  return venue;
}

/** The closest position that the venue records have for a place, or else its own. They learn nothing from it. */
export function knownPlaceOf(
  { tx, memory }: Draft,
  place: Position & Pick<Listing, "venueName" | "addressText">,
): Promise<Position> {
  return memory.venues.lookUp(tx, {
    venueName: place.venueName,
    addressText: place.addressText,
    given: positionOf(place),
  });
}

/** All its events follow, also those to come. Null leaves its position to the sources again. */
export async function placeVenue(draft: Draft, id: string, position: Position | null): Promise<void> {
  draft.memory.venues.place(await openVenue(draft, id), position);
}

/** The first venue's spellings become the second's. So do staff's rules on it and its shows, where the second has none. */
export async function joinVenues(draft: Draft, id: string, intoId: string): Promise<void> {
  if (id === intoId) throw refuseField("intoId", "A venue cannot be joined with itself.");
  const { tx, memory } = draft;
  memory.venues.join(await openVenue(draft, id), await openVenue(draft, intoId));
  await tx.run(sql`
    WITH moved AS (DELETE FROM corrections WHERE scope IN ('venue', 'show') AND right(subject, 36) = ${id} RETURNING *)
    INSERT INTO corrections (scope, subject, field, value, revision, made_at)
    SELECT scope, replace(subject, ${id}, ${intoId}), field, value, revision, made_at FROM moved ON CONFLICT DO NOTHING`);
  memory.rules = await loadRules(tx);
  await tx.run(sql`UPDATE venue_spellings SET venue_id = ${intoId} WHERE venue_id = ${id}`);
  await tx.run(sql`DELETE FROM venues WHERE id = ${id}`);
}
