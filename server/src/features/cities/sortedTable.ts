import { readFileSync } from "node:fs";
import { packagePath } from "../../infrastructure/paths";
import { lazily } from "./cityList";

const NEWLINE = 10;

/**
 * Finds the rows with a first column in a bundled file whose lines are in byte order. The file is searched as it is,
 * so a table of 200,000 rows opens in milliseconds and takes nothing of the heap.
 */
export function sortedTable(name: string): (key: string) => string[][] {
  const content = lazily(() => readFileSync(packagePath(`server/data/${name}`)));
  return (key) => {
    const bytes = content();
    const sought = Buffer.from(`${key}\t`);
    const order = (start: number): number =>
      sought.compare(bytes, start, Math.min(bytes.length, start + sought.length));
    let [low, high] = [0, bytes.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      const start = middle === 0 ? 0 : bytes.lastIndexOf(NEWLINE, middle - 1) + 1;
      if (order(start) > 0) low = bytes.indexOf(NEWLINE, start) + 1;
      else high = start;
    }
    const rows: string[][] = [];
    while (low < bytes.length && order(low) === 0) {
      const end = bytes.indexOf(NEWLINE, low);
      rows.push(bytes.toString("utf8", low + sought.length, end).split("\t"));
      low = end + 1;
    }
    return rows;
  };
}
