import { cellOf, cellsWithin, distanceKm } from "../../infrastructure/geo";
import { allCities, lazily, type BundledCity } from "./cityList";

const CELLS_PER_DEGREE = 2;

const citiesByCell = lazily(() => {
  const cells = new Map<number, BundledCity[]>();
  for (const city of allCities()) {
    const cell = cellOf(city, CELLS_PER_DEGREE);
    if (!cells.get(cell)?.push(city)) cells.set(cell, [city]);
  }
  return cells;
});

/** The city whose centre is nearest, however far that is. */
export function nearestCity(lat: number, lng: number): BundledCity {
  const point = { lat, lng };
  for (let radiusKm = 5; radiusKm < 20_000; radiusKm *= 3) {
    let nearest: BundledCity | undefined;
    let nearestKm = radiusKm;
    for (const cell of cellsWithin(point, radiusKm, CELLS_PER_DEGREE)) {
      for (const city of citiesByCell().get(cell) ?? []) {
        const km = distanceKm(point, city);
        if (km < nearestKm) [nearest, nearestKm] = [city, km];
      }
    }
    if (nearest) return nearest;
  }
  throw new RangeError("The position is not on Earth.");
}
