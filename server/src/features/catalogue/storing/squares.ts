import { sql, type Sql } from "../../../infrastructure/database";
import { cellOf, cellsWithin, type Point } from "../../../infrastructure/geo";

// What is remembered during an import is read by whole degrees, so that a city's later sources need no query.
const SAMPLES_PER_DEGREE = 4;
const SAMPLE_DIAGONAL_KM = 40;

export function squareAt(point: Point): number {
  return cellOf(point, 1);
}

/** `squareAt` for a row with `lat` and `lng`. */
export function squareOf(row: Sql): Sql {
  return sql`floor(${row}.lat + 90)::int * 360 + floor(${row}.lng + 180)::int % 360`;
}

/** The squares that hold everything within `km` of any of the points, and a little more. */
export function squaresAround(points: Point[], km: number): number[] {
  const samples = new Map<number, Point>();
  for (const point of points) samples.set(cellOf(point, SAMPLES_PER_DEGREE), point);
  return [...new Set([...samples.values()].flatMap((point) => cellsWithin(point, km + SAMPLE_DIAGONAL_KM, 1)))];
}
