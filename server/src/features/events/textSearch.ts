import { join, raw, sql, type Queries, type Sql } from "../../infrastructure/database";
import { cellsWithin, type Point } from "../../infrastructure/geo";
import { searchTerms, type SearchTerm } from "../../infrastructure/searchText";

// As in `search_entries`.
const AREAS_PER_DEGREE = 0.5;
const INDEXED_LETTERS = 4;
// The length at which `search_key` cuts `search_text` off.
const KEY_LENGTH = raw("500");
const SAMPLED = raw("1000");
// From about here, reading events by date fills a page sooner than fetching every event with the words.
const COMMON_FROM = 15;

/** The letters that both spellings of a term begin with. */
function sharedStart({ start, root }: SearchTerm): string {
  const letters = [...start];
  const differsAt = letters.findIndex((_, at) => !root.includes(letters.slice(0, at + 1).join("")));
  return differsAt < 0 ? start : letters.slice(0, differsAt).join("");
}

function holdsWords(text: Sql, typed: string): Sql {
  const holds = (entry: string): Sql => sql`strpos(' ' || ${text} || ' ', ${entry}) > 0`;
  // The first test copies no text, and settles most events.
  const tests = searchTerms(typed).map(
    (term) => sql`CASE WHEN strpos(${text}, ${sharedStart(term)}) > 0
      THEN ${holds(` ${term.start}`)} OR ${holds(` ${term.root} `)} ELSE false END`,
  );
  return join(tests, " AND ");
}

/** Of `events e`. It reads the list's index alone, unless the event has more words than fit there. */
export function hasWords(typed: string): Sql {
  return sql`CASE WHEN octet_length(e.search_key) < ${KEY_LENGTH} THEN ${holdsWords(sql`e.search_key`, typed)}
    ELSE (SELECT ${holdsWords(sql`whole.search_text`, typed)} FROM events whole WHERE whole.id = e.id) END`;
}

// Folding leaves nothing in a term that a tsquery would read as a sign.
function keysOf({ start, root }: SearchTerm, area: number): string {
  const letters = [...start].slice(0, INDEXED_LETTERS);
  return `('${area}:${letters.join("")}'${letters.length < INDEXED_LETTERS ? ":*" : ""} | '${area}:${root}')`;
}

/** A relation of the listed events that `hasWords`, in the areas that a circle touches. */
export function eventsWithWords(typed: string, centre: Point, radiusKm: number): Sql {
  const terms = searchTerms(typed);
  const queries = cellsWithin(centre, radiusKm, AREAS_PER_DEGREE).map((area) =>
    terms.map((term) => keysOf(term, area)).join(" & "),
  );
  // OFFSET keeps the other filters, and so their indexes, out of this look-up.
  return sql`(
    SELECT found.* FROM unnest(${queries}::tsquery[]) area (query), LATERAL (
      SELECT * FROM events WHERE on_list AND search_entries(search_text, lat, lng) @@ area.query OFFSET 0) found
    WHERE ${holdsWords(sql`found.search_text`, typed)})`;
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
