import { sql, type Queries, type Sql } from "../../../infrastructure/database";
import { columnsOf } from "../storing/columns";
import { squareAt } from "../storing/squares";
import type { Spelling, Venue } from "./venue";

const VENUE = columnsOf({ id: "uuid", name: "text", position: "jsonb", placedByStaff: "boolean" });
const SPELLING = columnsOf(
  { id: "text", venueName: "text", addressText: "text", given: "jsonb", position: "jsonb" },
  { venueId: "uuid", square: "int" },
);

/** The venues that have a spelling which meets the condition, each with all its spellings. */
export async function loadVenues(tx: Queries, spelt: Sql): Promise<Venue[]> {
  const rows = await tx.many<{ venue: Venue; spellings: Spelling[] }>(sql`
    SELECT ${VENUE.json("v")} AS venue,
           (SELECT json_agg(${SPELLING.json("s")} ORDER BY s.id) FROM venue_spellings s WHERE venue_id = v.id) AS spellings
    FROM venues v WHERE id IN (SELECT venue_id FROM venue_spellings WHERE ${spelt}) ORDER BY id`);
  return rows.map(({ venue, spellings }) =>
    Object.assign(venue, { spellings: spellings.map((spelling) => Object.assign(spelling, { venue })) }),
  );
}

export async function saveSpellings(tx: Queries, spellings: Spelling[]): Promise<void> {
  if (spellings.length === 0) return;
  const venues = [...new Set(spellings.map(({ venue }) => venue))].map(({ spellings, ...venue }) => venue);
  await tx.run(sql`
    INSERT INTO venues (${VENUE.names}) SELECT ${VENUE.values} FROM ${VENUE.given(venues)}
    ON CONFLICT (id) DO UPDATE SET position = excluded.position, placed_by_staff = excluded.placed_by_staff`);
  const rows = spellings.map(({ venue, ...one }) => ({ ...one, venueId: venue.id, square: squareAt(one.given) }));
  await tx.run(sql`
    INSERT INTO venue_spellings (${SPELLING.names}, venue_id, square)
    SELECT ${SPELLING.values}, "venueId", square FROM ${SPELLING.given(rows)}
    ON CONFLICT (id) DO UPDATE
    SET given = excluded.given, position = excluded.position, venue_id = excluded.venue_id, square = excluded.square`);
}

/** Deletes those of these spellings that no listing has and staff have no word on, and the venues left with none. */
export async function deleteUnusedSpellings(tx: Queries, ids: string[]): Promise<string[]> {
  const deleted = await tx.many<{ id: string; venueId: string }>(sql`
    DELETE FROM venue_spellings s USING venues v
    WHERE s.id = ANY (${ids}) AND v.id = s.venue_id AND NOT v.placed_by_staff
      AND NOT EXISTS (SELECT FROM listings WHERE spelling_id = s.id COLLATE "C")
      AND NOT EXISTS (SELECT FROM corrections WHERE scope IN ('venue', 'show') AND right(subject, 36) = v.id::text)
    RETURNING s.id, s.venue_id AS "venueId"`);
  await tx.run(sql`
    DELETE FROM venues v
    WHERE id = ANY (${deleted.map(({ venueId }) => venueId)}) AND NOT EXISTS (SELECT FROM venue_spellings WHERE venue_id = v.id)`);
  return deleted.map(({ id }) => id);
}
