export type Point = { lat: number; lng: number };

export const EARTH_RADIUS_KM = 6371;
/** Of latitude, rounded. */
export const KM_PER_DEGREE = 111.2;
const RADIANS = Math.PI / 180;

/** The haversine formula. */
export function distanceKm(from: Point, to: Point): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Squares of `1 / perDegree` degrees, numbered row by row from the south pole and the date line. */
export function cellOf({ lat, lng }: Point, perDegree: number): number {
  const columns = 360 * perDegree;
  return Math.floor((lat + 90) * perDegree) * columns + (Math.floor((lng + 180) * perDegree) % columns);
}

// A metre of slack, so that rounding cannot lose a point that lies on both a cell's border and the circle.
const SLACK_KM = 0.001;

function radiansOf(radiusKm: number): number {
  return Math.min(Math.PI, (radiusKm + SLACK_KM) / EARTH_RADIUS_KM);
}

export type Box = { south: number; north: number; west: number; east: number };

/** A box around a circle. One that crosses the date line or holds a pole spans every longitude. */
export function boxAround({ lat, lng }: Point, radiusKm: number): Box {
  const reach = radiansOf(radiusKm);
  const [south, north] = [Math.max(-90, lat - reach / RADIANS), Math.min(90, lat + reach / RADIANS)];
  const halfWidth = widestReach(lat, reach, south, north);
  const wraps = Math.abs(lng) + halfWidth >= 180;
  return { south, north, west: wraps ? -180 : lng - halfWidth, east: wraps ? 180 : lng + halfWidth };
}

/** Every cell that a circle touches. It may cross the date line or hold a pole. */
export function cellsWithin(centre: Point, radiusKm: number, perDegree: number): number[] {
  const columns = 360 * perDegree;
  const reach = radiansOf(radiusKm);
  const box = boxAround(centre, radiusKm);
  const lastRow = Math.floor((box.north + 90) * perDegree);
  const cells: number[] = [];
  for (let row = Math.floor((box.south + 90) * perDegree); row <= lastRow; row++) {
    const south = row / perDegree - 90;
    const halfWidth = widestReach(centre.lat, reach, south, Math.min(90, south + 1 / perDegree));
    const first = Math.floor((centre.lng - halfWidth + 180) * perDegree);
    const last = Math.min(first + columns - 1, Math.floor((centre.lng + halfWidth + 180) * perDegree));
    for (let column = first; column <= last; column++) cells.push(row * columns + ((column + columns) % columns));
  }
  return cells;
}

/** How many degrees of longitude a circle of `reach` radians extends each way, between two parallels. */
function widestReach(centreLat: number, reach: number, south: number, north: number): number {
  const centre = centreLat * RADIANS;
  if (Math.abs(centre) + reach >= Math.PI / 2) return 180;
  const widestAt = Math.asin(Math.sin(centre) / Math.cos(reach));
  const lat = Math.min(north * RADIANS, Math.max(south * RADIANS, widestAt));
  const haversine = (Math.sin(reach / 2) ** 2 - Math.sin((lat - centre) / 2) ** 2) / (Math.cos(centre) * Math.cos(lat));
  return (2 * Math.asin(Math.sqrt(Math.min(1, Math.max(0, haversine))))) / RADIANS;
}
