import type { Point } from "../../infrastructure/geo";
import { sortedTable } from "./sortedTable";

/** `area` is as a town's. `townName` is the post office's, and empty in Canada. */
export type PostcodeArea = Point & { area: string; townName: string };

const rowsFor = sortedTable("postcodes.tsv");

/** The centre of a five-digit ZIP code, or of the first three characters of a Canadian postal code. */
export function postcodeArea(code: string): PostcodeArea | undefined {
  const [area, lat, lng, townName = ""] = rowsFor(code.toUpperCase())[0] ?? [];
  return area ? { area, lat: Number(lat), lng: Number(lng), townName } : undefined;
}
