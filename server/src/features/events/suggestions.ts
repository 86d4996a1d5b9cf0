import { bounds, type DateRange, type EventSuggestions, type LooserSearch } from "@meetup/contract";
import { sql, type Queries } from "../../infrastructure/database";
import { boxAround, cellOf, distanceKm } from "../../infrastructure/geo";
import { cityById, type BundledCity } from "../cities";
import { CELLS_PER_DEGREE, firstAnswers, type Search } from "./search";

type Filters = Search["filters"];

const WIDER_RADII = [bounds.radiusKm.initial, 50, bounds.radiusKm.max];
const LONGER_RANGES: DateRange[] = ["week", "month"];
const CITIES = 3;
const CITY_REACHES_KM = [300, 1500, 20_100];
// Towns this close to one another are offered as their largest.
const SAME_AREA_KM = 30;

async function countAnswers(db: Queries, search: Search): Promise<number> {
  const answers = firstAnswers(search, bounds.eventsPerPage + 1);
  return (await db.one<{ count: number }>(sql`SELECT count(*) FROM (${answers}) found`)).count;
}

/** For each filter in use, the steps that loosen it, smallest first. */
function loosenings(filters: Filters): [LooserSearch["loosens"], Filters[]][] {
  const { range, radiusKm } = filters;
  const longerRanges = range ? [...LONGER_RANGES.slice(LONGER_RANGES.indexOf(range) + 1), undefined] : [];
  const without = (name: keyof Filters): Filters[] => (filters[name] ? [{ ...filters, [name]: undefined }] : []);
  return [
    ["radiusKm", WIDER_RADII.filter((km) => km > radiusKm).map((km) => ({ ...filters, radiusKm: km }))],
    ["range", longerRanges.map((longer) => ({ ...filters, range: longer }))],
    ["day", without("day")],
    ["evenings", without("evenings")],
    ["category", without("category")],
    ["withPeople", without("withPeople")],
    ["q", without("q")],
  ];
}

async function firstWithAnswers(
  db: Queries,
  search: Search,
  loosens: LooserSearch["loosens"],
  steps: Filters[],
): Promise<LooserSearch[]> {
  for (const filters of steps) {
    const found = await countAnswers(db, { ...search, filters });
    if (found > 0) return [{ loosens, filters, found }];
  }
  return [];
}

/** The city of one upcoming event from each cell in a band of latitude, by hopping along the index from cell to cell. */
async function citiesInBand(db: Queries, { anchor, now }: Search, reachKm: number): Promise<BundledCity[]> {
  const { south, north } = boxAround(anchor, reachKm);
  const firstCell = cellOf({ lat: south, lng: -180 }, CELLS_PER_DEGREE);
  const lastCell = cellOf({ lat: north, lng: 179.99 }, CELLS_PER_DEGREE);
  const rows = await db.many<{ cityId: string }>(sql`
    WITH RECURSIVE hops (cell, city_id) AS (
      SELECT ${firstCell - 1}::int, NULL::text
      UNION ALL
      SELECT next.* FROM hops, LATERAL (
        SELECT e.cell, e.city_id FROM events e
        WHERE e.cell > hops.cell AND e.cell <= ${lastCell} AND e.starts_at >= ${now} AND e.on_list
        ORDER BY e.cell, e.starts_at LIMIT 1) next)
    SELECT DISTINCT city_id AS "cityId" FROM hops WHERE city_id IS NOT NULL`);
  return rows.flatMap(({ cityId }) => cityById(cityId) ?? []).filter((city) => distanceKm(anchor, city) <= reachKm);
}

async function nearestCitiesWithEvents(db: Queries, search: Search): Promise<BundledCity[]> {
  const { anchor, now, filters } = search;
  const chosen: BundledCity[] = [];
  const tried = new Set<BundledCity>();
  for (const reachKm of CITY_REACHES_KM) {
    const candidates = await citiesInBand(db, search, reachKm);
    for (const nearest of candidates.toSorted((a, b) => distanceKm(anchor, a) - distanceKm(anchor, b))) {
      const area = candidates.filter((city) => distanceKm(nearest, city) <= SAME_AREA_KM);
      for (const city of area.sort((a, b) => b.population - a.population)) {
        if (tried.has(city) || chosen.some((other) => distanceKm(other, city) <= SAME_AREA_KM)) continue;
        tried.add(city);
        if (await countAnswers(db, { anchor: city, now, filters: { radiusKm: filters.radiusKm } })) chosen.push(city);
        if (chosen.length === CITIES) return chosen;
      }
    }
  }
  return chosen;
}

/** Every suggestion has been run, so following one never leads to another empty list. */
export async function suggestEvents(db: Queries, search: Search): Promise<EventSuggestions> {
  const { radiusKm } = search.filters;
  const searches: LooserSearch[] = [];
  for (const [loosens, steps] of loosenings(search.filters)) {
    searches.push(...(await firstWithAnswers(db, search, loosens, steps)));
  }
  const radii = [radiusKm, ...WIDER_RADII.filter((km) => km > radiusKm)].map((km) => ({ radiusKm: km }));
  const unfiltered = await firstWithAnswers(db, search, "everything", radii);
  const areaIsEmpty = unfiltered[0]?.filters.radiusKm !== radiusKm;
  const cities = areaIsEmpty ? await nearestCitiesWithEvents(db, search) : [];
  return {
    searches: searches.length > 0 ? searches : unfiltered,
    cities: cities.map((city) => ({ ...city, distanceKm: distanceKm(search.anchor, city) })),
  };
}
