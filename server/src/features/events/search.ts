import type { DateRange, EventFilters } from "@meetup/contract";
import { empty, raw, sql, type Queries, type Sql } from "../../infrastructure/database";
import { boxAround, cellOf, cellsWithin, EARTH_RADIUS_KM, type Point } from "../../infrastructure/geo";
import { Refusal } from "../../infrastructure/refusal";
import { foldText } from "../../infrastructure/text";
import { DAY, shifted } from "../../infrastructure/time";
import { fromWallClock, toWallClock } from "../../infrastructure/zones";
import { anchorOf, readLocation, type Anchor } from "../location";

/** As the `cell` column is generated. */
export const CELLS_PER_DEGREE = 4;

/** The predicate of the `events_on_show` index. */
export const ON_SHOW = sql`e.on_list`;

export type Search = { anchor: Anchor; now: Date; filters: EventFilters & { radiusKm: number } };

/** The filters, around wherever the member's location setting points. */
export async function searchFor(db: Queries, userId: string, filters: EventFilters, now: Date): Promise<Search> {
  const setting = await readLocation(db, userId);
  const anchor = anchorOf(setting);
  if (!setting || !anchor) throw new Refusal("city_required", "Choose a city to see events.");
  return { anchor, now, filters: { ...filters, radiusKm: filters.radiusKm ?? setting.radiusKm } };
}

export function endOfRange(range: DateRange, timeZone: string, now: Date): Date {
  if (range !== "today") return shifted(now, (range === "week" ? 7 : 30) * DAY);
  const today = Math.floor(toWallClock(timeZone, now.getTime()) / DAY);
  return new Date(fromWallClock(timeZone, (today + 1) * DAY));
}

/** The haversine formula, stopped before its square root and arcsine: those are applied to the radius instead. */
export function withinRadius({ lat, lng }: Point, radiusKm: number): Sql {
  return sql`
    sin(radians(e.lat - ${lat}) / 2) ^ 2
      + ${Math.cos((lat * Math.PI) / 180)} * cos(radians(e.lat)) * sin(radians(e.lng - ${lng}) / 2) ^ 2
      <= ${Math.sin(radiusKm / EARTH_RADIUS_KM / 2) ** 2}`;
}

function likePatterns(text: string): string[] {
  // Folding leaves no `%` or `_`. A search with no letter or digit finds nothing, as no folded text holds a `?`.
  return (foldText(text) || "?").split(" ").map((word) => `%${word}%`);
}

/** Whether the event `e` answers the search. */
export function answers({ anchor, now, filters }: Search): Sql {
  const { range, category, radiusKm, q, withPeople } = filters;
  const { south, north, west, east } = boxAround(anchor, radiusKm);
  return sql`${ON_SHOW}
    AND e.starts_at >= ${now} AND e.starts_at < ${range ? endOfRange(range, anchor.timeZone, now) : "infinity"}
    AND e.lat BETWEEN ${south} AND ${north} AND e.lng BETWEEN ${west} AND ${east}
    ${category ? sql`AND e.category = ${category}` : empty}
    ${withPeople ? sql`AND e.has_people` : empty}
    ${q ? sql`AND e.search_key LIKE ALL (${likePatterns(q)})` : empty}
    AND ${withinRadius(anchor, radiusKm)}`;
}

/**
 * The `id` and `starts_at` of the first `count` answers by date. Each cell under the circle gives its own first
 * `count` straight from the index, so the work depends on the page and not on how many events there are. The anchor's
 * cell goes first: if it can fill the page alone, the others need look no later than its last event.
 */
export function firstAnswers(search: Search, count: number, further: Sql = empty): Sql {
  const home = cellOf(search.anchor, CELLS_PER_DEGREE);
  const others = cellsWithin(search.anchor, search.filters.radiusKm, CELLS_PER_DEGREE).filter((cell) => cell !== home);
  const soonest = (where: Sql): Sql => sql`
    SELECT e.id, e.starts_at FROM events e WHERE ${where} AND ${answers(search)} ${further}
    ORDER BY e.starts_at, e.id LIMIT ${raw(String(count))}`;
  return sql`
    WITH home AS (${soonest(sql`e.cell = ${home}`)})
    SELECT * FROM home
    UNION ALL
    SELECT other.* FROM unnest(${others}::int[]) touched (cell), LATERAL (${soonest(sql`
      e.cell = touched.cell
      AND e.starts_at <= (SELECT CASE WHEN count(*) = ${count} THEN max(starts_at) ELSE 'infinity' END FROM home)`)}) other
    ORDER BY starts_at, id LIMIT ${raw(String(count))}`;
}
