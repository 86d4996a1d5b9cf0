import { bounds, type EventFilters } from "@meetup/contract";
import { empty, raw, sql, type Queries, type Sql } from "../../infrastructure/database";
import { boxAround, cellOf, cellsWithin, EARTH_RADIUS_KM, type Point } from "../../infrastructure/geo";
import type { Viewer } from "../../infrastructure/http/endpoint";
import { Refusal } from "../../infrastructure/refusal";
import { anchorOf, type Anchor } from "../location";
import { periodOf } from "./period";
import { eventsWithWords, hasWords, wordsAreCommon } from "./textSearch";

/** As the `cell` column is generated. */
export const CELLS_PER_DEGREE = 4;

export type Search = {
  anchor: Anchor;
  now: Date;
  filters: EventFilters & { radiusKm: number };
  /** Chooses the index for `filters.q`, and never changes what is found. */
  commonWords?: boolean;
};

/** What the venue's clocks show when `events e` starts. */
export const LOCAL_START = sql`((e.starts_at AT TIME ZONE 'UTC') + e.utc_offset_minutes * interval '1 minute')`;
export const IN_THE_EVENING = sql`(e.has_time AND date_part('hour', ${LOCAL_START}) >= ${raw(String(bounds.eveningHour))})`;

function cellsOf({ anchor, filters }: Search): number[] {
  return cellsWithin(anchor, filters.radiusKm, CELLS_PER_DEGREE);
}

/** The filters, around wherever the member's location setting points. */
export async function searchFor(
  db: Queries,
  { location: setting }: Viewer,
  filters: EventFilters,
  now: Date,
): Promise<Search> {
  const anchor = anchorOf(setting);
  if (!setting || !anchor) throw new Refusal("city_required", "Choose a city to see events.");
  const search = { anchor, now, filters: { ...filters, radiusKm: filters.radiusKm ?? setting.radiusKm } };
  return filters.q ? { ...search, commonWords: await wordsAreCommon(db, filters.q, cellsOf(search)) } : search;
}

/** The haversine formula, stopped before its square root and arcsine: those are applied to the radius instead. */
function withinRadius({ lat, lng }: Point, radiusKm: number): Sql {
  return sql`
    sin(radians(e.lat - ${lat}) / 2) ^ 2
      + ${Math.cos((lat * Math.PI) / 180)} * cos(radians(e.lat)) * sin(radians(e.lng - ${lng}) / 2) ^ 2
      <= ${Math.sin(radiusKm / EARTH_RADIUS_KM / 2) ** 2}`;
}

/** `first` is tested before the distance, which costs more. */
function passesFilters({ anchor, now, filters }: Search, first?: Sql): Sql {
  const { category, radiusKm, withPeople, evenings } = filters;
  const { south, north, west, east } = boxAround(anchor, radiusKm);
  const near = withinRadius(anchor, radiusKm);
  const { from, until } = periodOf(filters, anchor.timeZone, now);
  return sql`e.on_list AND e.starts_at >= ${from} AND e.starts_at < ${until ?? "infinity"}
    AND e.lat BETWEEN ${south} AND ${north} AND e.lng BETWEEN ${west} AND ${east}
    ${category ? sql`AND e.category = ${category}` : empty}
    ${withPeople ? sql`AND e.has_people` : empty}
    ${evenings ? sql`AND ${IN_THE_EVENING}` : empty}
    AND ${first ? sql`CASE WHEN ${first} THEN ${near} ELSE false END` : near}`;
}

/** Whether the event `e` answers the search. */
export function answers(search: Search): Sql {
  const { q } = search.filters;
  return passesFilters(search, q ? hasWords(q) : undefined);
}

/** What follows FROM to give every answer as `e`, in no order. It ends in a WHERE clause. */
export function allAnswers(search: Search): Sql {
  const { anchor, filters } = search;
  return filters.q
    ? sql`${eventsWithWords(filters.q, anchor, filters.radiusKm)} e WHERE ${passesFilters(search)}`
    : sql`events e WHERE e.cell = ANY (${cellsOf(search)}::int[]) AND ${passesFilters(search)}`;
}

/**
 * Each cell under the circle gives its own first `count` straight from the index, so the work depends on the page and
 * not on how many events there are. The anchor's cell goes first: if it can fill the page alone, the others need look
 * no later than its last event.
 */
function firstFromCells(search: Search, count: Sql, soonest: (where: Sql) => Sql): Sql {
  const home = cellOf(search.anchor, CELLS_PER_DEGREE);
  const others = cellsOf(search).filter((cell) => cell !== home);
  return sql`
    WITH home AS (${soonest(sql`e.cell = ${home}`)})
    SELECT * FROM home
    UNION ALL
    SELECT other.* FROM unnest(${others}::int[]) touched (cell), LATERAL (${soonest(sql`
      e.cell = touched.cell
      AND e.starts_at <= (SELECT CASE WHEN count(*) = ${count} THEN max(starts_at) ELSE 'infinity' END FROM home)`)}) other`;
}

/** With words, each answer costs many index entries. So every cell in turn brings the page's latest time forward. */
function firstWithCommonWords(search: Search, count: Sql, soonest: (where: Sql) => Sql): Sql {
  const cells = sql`${cellsOf(search)}::int[]`;
  const inTime = sql`e.starts_at <= coalesce(walk.times[${count}], 'infinity')`;
  return sql`
    WITH RECURSIVE walk (step, times) AS (
      SELECT 0, '{}'::timestamptz[]
      UNION ALL
      SELECT step + 1, ARRAY(
        SELECT unnest(times) UNION ALL SELECT starts_at FROM (${soonest(sql`e.cell = (${cells})[step + 1] AND ${inTime}`)}) found
        ORDER BY 1 LIMIT ${count})
      FROM walk WHERE step < cardinality(${cells}))
    SELECT found.* FROM walk, unnest(${cells}) touched (cell), LATERAL (${soonest(sql`e.cell = touched.cell AND ${inTime}`)}) found
    WHERE step = cardinality(${cells})`;
}

/** The `id` and `starts_at` of the first `count` answers by date. */
export function firstAnswers(search: Search, count: number, further: Sql = empty): Sql {
  const limit = raw(String(count));
  const soonest = (where: Sql): Sql => sql`
    SELECT e.id, e.starts_at FROM events e WHERE ${where} AND ${answers(search)} ${further}
    ORDER BY e.starts_at, e.id LIMIT ${limit}`;
  // Rare words would leave each cell's page unfilled, so their few events are looked up and sorted.
  const withWords = (): Sql =>
    search.commonWords
      ? firstWithCommonWords(search, limit, soonest)
      : sql`SELECT e.id, e.starts_at FROM ${allAnswers(search)} ${further}`;
  return sql`${search.filters.q ? withWords() : firstFromCells(search, limit, soonest)} ORDER BY starts_at, id LIMIT ${limit}`;
}
