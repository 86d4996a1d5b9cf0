import { parseTime, writeTime } from "../../translate/times";
import { readClock } from "../csv/clock";
import { isAmbiguous, readDate } from "../csv/dates";

/**
 * Sites fill `startDate` with what they show, like "Mar 3, 2027 7:00 PM", or give the hour in another property. What
 * has two readings is left as it is, to be skipped with its reason.
 */
export function asIsoTime(text: string | undefined, hour?: string): string | undefined {
  if (text === undefined) return undefined;
  const exact = parseTime(text);
  if (exact && (exact.hasTime || !hour)) return text;
  const date = readDate(text);
  const day = date && !isAmbiguous(date) ? (date.dmy ?? date.mdy) : undefined;
  const clock = readClock(date?.rest || (hour && (readDate(hour)?.rest ?? hour)) || "");
  if (day === undefined || !clock || clock.lacksHalf) return text;
  return clock.start === undefined ? writeTime(day, false) : writeTime(day + clock.start, true) + (clock.offset ?? "");
}
