import { cellOf, cellsWithin, type Point } from "../../../infrastructure/geo";

// The grid of `events.cell`.
const CELLS_PER_DEGREE = 4;
const CELL_DIAGONAL_KM = 40;

export function cellAt(point: Point): number {
  return cellOf(point, CELLS_PER_DEGREE);
}

/** The cells that hold everything within `km` of any of the points, and a little more. */
export function cellsAround(points: Point[], km: number): number[] {
  const oneInEach = new Map<number, Point>();
  for (const point of points) oneInEach.set(cellAt(point), point);
  const around = [...oneInEach.values()].flatMap((point) =>
    cellsWithin(point, km + CELL_DIAGONAL_KM, CELLS_PER_DEGREE),
  );
  return [...new Set(around)];
}
