import { readDate } from "./dates";

const UNTIL = /(?: ?[-–—] ?| (?:to|till?|until|bis) )/.source;
const DAY = /(?:\p{L}+\.?,? )?\d\d?(?:st|nd|rd|th)?\.?/u.source;
const DAYS_THEN_MONTH = new RegExp(`^(${DAY})${UNTIL}(${DAY})( ?(?:\\p{L}{3}|(?<=\\.)\\d).*)`, "iu");
const MONTH_THEN_DAYS = new RegExp(
  `^(\\p{L}{3,}\\.? )(\\d\\d?)(?:st|nd|rd|th)?${UNTIL}(\\d\\d?(?:st|nd|rd|th)?)(,? \\d{4}.*)`,
  "iu",
);

function readingsOf(text: string): [string, string][] {
  const [, firstDay, lastDay, month] = DAYS_THEN_MONTH.exec(text) ?? [];
  const [, name, first, last, year] = MONTH_THEN_DAYS.exec(text) ?? [];
  const readings = [...text.matchAll(new RegExp(UNTIL, "gi"))].map(({ 0: word, index }): [string, string] => [
    text.slice(0, index),
    text.slice(index + word.length),
  ]);
  if (month) readings.push([`${firstDay}${month}`, `${lastDay}${month}`]);
  if (name) readings.push([`${name}${first}${year}`, `${name}${last}${year}`]);
  return readings;
}

/** The first and last date of "2-4 April 2027", "April 2-4, 2027" or "30 March to 2 April 2027", each written whole. */
export function splitRange(cell: string, now: Date): [first: string, last: string] | undefined {
  for (const [first, last] of readingsOf(cell.slice(0, 100).replace(/\s+/g, " "))) {
    const [from, until] = [readDate(first, now), readDate(last, now)];
    const end = until?.dmy ?? until?.mdy;
    if (!from || end === undefined) continue;
    if (!from.lacksYear) return [first, last];
    // It may run over New Year.
    const year = new Date(end).getUTCFullYear();
    const dated = [year, year - 1].map((one) => `${first} ${one}`).find((text) => (readDate(text)?.dmy ?? NaN) <= end);
    if (dated) return [dated, last];
  }
  return undefined;
}
