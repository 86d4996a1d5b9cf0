import { join, raw, sql, type Queries, type Sql } from "../../infrastructure/database";
import { cellsWithin, type Point } from "../../infrastructure/geo";
import { searchTerms } from "../../infrastructure/searchText";

// As `search_entries` numbers them.
const AREAS_PER_DEGREE = 0.5;
// The length at which `search_key` cuts `search_text` off.
const KEY_LENGTH = raw("500");
const SAMPLED = raw("1000");
// From about here, reading events by date fills a page sooner than fetching every event with the words.
const COMMON_FROM = 12;

// Folding leaves nothing in a term that LIKE or a tsquery would read as a sign.
function holdsWords(text: Sql, typed: string): Sql {
  const tests = searchTerms(typed).map(
    ({ start, root }) => sql`' ' || ${text} || ' ' LIKE ANY (${[`% ${start}%`, `% ${root} %`]}::text[])`,
  );
  return join(tests, " AND ");
}

/** Of `events e`. It reads the list's index alone, unless the event has more words than fit there. */
export function hasWords(typed: string): Sql {
  return sql`((${holdsWords(sql`e.search_key`, typed)} AND octet_length(e.search_key) < ${KEY_LENGTH})
    OR (octet_length(e.search_key) >= ${KEY_LENGTH}
      AND (SELECT ${holdsWords(sql`whole.search_text`, typed)} FROM events whole WHERE whole.id = e.id)))`;
}

/** A relation of the listed events that `hasWords`, in the areas that a circle touches. */
export function eventsWithWords(typed: string, centre: Point, radiusKm: number): Sql {
  const terms = searchTerms(typed);
  const query = cellsWithin(centre, radiusKm, AREAS_PER_DEGREE)
    .map((area) => terms.map(({ start, root }) => `('${area}:${start}':* | '${area}:${root}')`).join(" & "))
    .join(" | ");
  // OFFSET keeps the other filters, and so their indexes, out of this look-up.
  return sql`(SELECT * FROM events WHERE on_list AND search_entries(search_text, lat, lng) @@ ${query}::tsquery OFFSET 0)`;
}

/** Judged on a sample of the cells' events, since the planner's statistics know nothing of one word in one place. */
export async function wordsAreCommon(db: Queries, typed: string, cells: number[]): Promise<boolean> {
  const { found } = await db.one<{ found: number }>(sql`
    SELECT count(*) AS found FROM (
      SELECT listed.search_key FROM unnest(${cells}::int[]) touched (cell), LATERAL (
        SELECT search_key FROM events WHERE on_list AND cell = touched.cell ORDER BY starts_at LIMIT ${SAMPLED}) listed
      LIMIT ${SAMPLED}) sample
    WHERE ${holdsWords(sql`sample.search_key`, typed)}`);
  return found >= COMMON_FROM;
}
