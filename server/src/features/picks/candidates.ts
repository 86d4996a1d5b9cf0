import { LRUCache } from "lru-cache";
import { raw, sql, type Database, type Sql } from "../../infrastructure/database";
import { distanceKm, KM_PER_DEGREE } from "../../infrastructure/geo";
import { memoized } from "../../infrastructure/memo";
import { wordsOf } from "../../infrastructure/searchText";
import { DAY, MINUTE, shifted } from "../../infrastructure/time";
import { allAnswers, answers, IN_THE_EVENING, LOCAL_START, type Search } from "../events";
import { shortlist, type Candidate } from "./ranking";
import { tagsOfEvent } from "./tastes";

const MOST_CANDIDATES = 2000;
const DAYS_AHEAD = 14;
// Fewer are quick to read each time.
const FEWEST_KEPT = 200;
const BUSY_MARKS = 1000;
const KEPT_MS = 5 * MINUTE;

function appeal(now: Date): Sql {
  const weekday = sql`date_part('isodow', ${LOCAL_START})`;
  const weekend = sql`${weekday} = 6 OR ${weekday} = CASE WHEN ${IN_THE_EVENING} THEN 5 ELSE 7 END`;
  // Less than a day leaves no time to gather, and people seldom plan further than nine.
  const timely = sql`e.starts_at BETWEEN ${shifted(now, DAY)} AND ${shifted(now, 9 * DAY)}`;
  return sql`
    3 * ${IN_THE_EVENING}::int + 2 * (${weekend})::int + e.has_time::int
    + 2 * (e.venue_name <> '')::int + (NOT e.approximate)::int
    + least(3, 2 * greatest(0, cardinality(e.source_ids) - 1))
    + (e.image_url IS NOT NULL)::int + (octet_length(e.description) >= 80)::int + (e.category <> 'other')::int
    + 2 * (${timely})::int`;
}

const houseOf = memoized((venueName) =>
  wordsOf(venueName)
    .filter((word) => word !== "the")
    .slice(0, 2)
    .join(" "),
);

/** `events` is what follows FROM. */
async function readCandidates(db: Database, events: Sql, now: Date): Promise<Candidate[]> {
  const rows = await db.many<Candidate & { names: string; concertText: string | null }>(sql`
    SELECT e.id, e.lat, e.lng, e.category, ${LOCAL_START}::date AS day, coalesce(e.show_key, e.id::text) AS show,
           e.venue_name AS venue, e.featured, e.interested_count AS interested, ${IN_THE_EVENING} AS evening,
           cardinality(e.source_ids) AS sources, ${appeal(now)} AS appeal,
           concat_ws(' ', e.title, e.organiser, e.source) AS names,
           CASE WHEN e.category = 'concert' THEN e.search_key END AS "concertText"
    FROM ${events}
    ORDER BY interested DESC, appeal DESC, e.id LIMIT ${raw(String(MOST_CANDIDATES))}`);
  return rows.map(({ names, concertText, ...row }) => ({
    ...row,
    venue: houseOf(row.venue),
    tags: tagsOfEvent(row.category, names, concertText),
  }));
}

/** A search with no end of its own keeps to the next fortnight, unless that is empty. */
async function readUnfeatured(db: Database, search: Search): Promise<Candidate[]> {
  const { now, filters } = search;
  const before = (end: Date | "infinity"): Promise<Candidate[]> =>
    readCandidates(db, sql`${allAnswers(search)} AND e.starts_at < ${end} AND NOT e.featured`, now);
  const soon = filters.range || filters.day ? [] : await before(shifted(now, DAYS_AHEAD * DAY));
  return soon.length > 0 ? soon : before("infinity");
}

/** A search that holds this one, and that the member's neighbours would make too. */
function widened({ anchor, filters, now }: Search): Search {
  const stepKm = filters.radiusKm / 3;
  const onGrid = (degrees: number): number => (Math.round((degrees * KM_PER_DEGREE) / stepKm) * stepKm) / KM_PER_DEGREE;
  return {
    anchor: { lat: onGrid(anchor.lat), lng: onGrid(anchor.lng), timeZone: anchor.timeZone },
    filters: { ...filters, radiusKm: filters.radiusKm + Math.SQRT1_2 * stepKm },
    now,
  };
}

/** In a busy area one more mark changes little. Elsewhere each one steers the next member, so counts are read afresh. */
type Area = { candidates: Candidate[]; isBusy: boolean };

const keptAreas = new LRUCache<string, Area>({ maxSize: 100_000, sizeCalculation: (area) => area.candidates.length });

async function withPresentCounts(db: Database, search: Search, candidates: Candidate[]): Promise<Candidate[]> {
  const marked = await db.many<{ id: string; interested: number }>(
    sql`SELECT e.id, e.interested_count AS interested FROM ${allAnswers(search)} AND e.has_people`,
  );
  const counts = new Map(marked.map(({ id, interested }) => [id, interested]));
  const recounted = candidates.map((event) => {
    const interested = counts.get(event.id) ?? 0;
    return interested === event.interested ? event : { ...event, interested };
  });
  return recounted.sort((a, b) => b.interested - a.interested || b.appeal - a.appeal || (a.id < b.id ? -1 : 1));
}

async function sharedCandidates(db: Database, search: Search): Promise<Candidate[]> {
  const shared = widened(search);
  const key = JSON.stringify([db.url, shared.anchor, shared.filters, Math.floor(search.now.getTime() / KEPT_MS)]);
  const kept = keptAreas.get(key);
  if (kept) return kept.isBusy ? kept.candidates : withPresentCounts(db, shared, kept.candidates);
  const all = await readUnfeatured(db, shared);
  const marks = all.reduce((sum, { interested }) => sum + interested, 0);
  const isBusy = all.length >= MOST_CANDIDATES || marks >= BUSY_MARKS;
  const candidates = isBusy ? shortlist(all) : all;
  if (isBusy || all.length >= FEWEST_KEPT) keptAreas.set(key, { candidates, isBusy });
  return candidates;
}

/**
 * The events that a search's picks are chosen from: featured ones, then those with the most people, then the best
 * outings. Where events are many, all but the featured are some minutes old, so the caller must read its choice afresh.
 */
export async function candidatesFor(db: Database, search: Search): Promise<Candidate[]> {
  const { anchor, filters, now } = search;
  const [featured, others] = await Promise.all([
    readCandidates(db, sql`events e WHERE e.featured AND ${answers(search)}`, now),
    sharedCandidates(db, search),
  ]);
  const featuredIds = new Set(featured.map(({ id }) => id));
  const inReach = others.filter((event) => !featuredIds.has(event.id) && distanceKm(anchor, event) <= filters.radiusKm);
  return [...featured, ...inReach];
}
