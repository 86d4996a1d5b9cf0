import { DAY, HOUR, MINUTE } from "../../../../infrastructure/time";

/** Milliseconds from midnight. `lacksHalf` is set on a time like "7:30", which some files would follow with "pm". */
export type TypedClock = { start?: number; end?: number; offset?: string; hasHalf?: boolean; lacksHalf?: boolean };

const NO_TIME = /^(?:|tb[acd]|all[- ]?day|ganztägig|n\/?a|various|varies|[-–—?]+)$/;
const CLOCK =
  /(\d\d?)(?:[:.h]?(\d\d)(?::\d\d(?:\.\d+)?)?)?(?!\d) ?(?:([ap])\.?(?: ?m\.?)?(?![a-z])|uhr|h(?:rs)?(?![a-z]))?/.source;
const TIMES = new RegExp(`^\\D*?${CLOCK}(?: ?(?:[-–—]|to|till?|until|bis) ?${CLOCK})?(\\D*)$`);
// Seconds tell an offset from the end of "19:00-22:00".
const OFFSET = /(?<=\d)(?: ?(?:z|utc|gmt)| ?\+\d\d:?\d\d|(?<=^t\d\d:\d\d|:\d\d:\d\d(?:\.\d+)?) ?-\d\d:?\d\d)$/;
const FRACTION_OF_DAY = /^0[.,](?:\d|\d{3,}|[27]5)$/;

function millisecondsAt(hours: string, minutes = "0", half?: string): number | undefined {
  const hour = Number(hours);
  if (hour > 24 || Number(minutes) > 59) return undefined;
  return (half && hour <= 12 ? (hour % 12) + (half === "p" ? 12 : 0) : hour) * HOUR + Number(minutes) * MINUTE;
}

/** An end with no am or pm, as in "11am-2", is the next time that a twelve-hour clock shows it. */
export function nextAfter(start: number, end: number): number {
  const later = (end + 12 * HOUR) % DAY;
  return end < 13 * HOUR && (later - start + DAY) % DAY < (end - start + DAY) % DAY ? later : end;
}

/** Reads "19:30", "7:30 pm", "7pm", "19h30", "noon" and "7-9 pm". Undefined when the text is no time. */
export function readClock(cell: string): TypedClock | undefined {
  const typed = cell
    .slice(0, 100)
    .toLowerCase()
    .replace(/\s+/g, " ")
    .replace(/^[ ,@]+/, "")
    // "(18+)", "(doors 7pm)" and a zone's name in brackets.
    .replace(/(?<=\d.*) ?[([].*/, "")
    .replace(/(?:gmt|utc)(?=[+-]\d\d:?\d\d)/, "")
    .trim();
  if (NO_TIME.test(typed)) return {};
  if (FRACTION_OF_DAY.test(typed))
    return { start: Math.round((Number(typed.replace(",", ".")) * DAY) / MINUTE) * MINUTE };

  const offset = OFFSET.exec(typed)?.[0];
  const text = typed
    .replace(OFFSET, "")
    .replace(/(?:12 ?)?(?:noon|midday)/g, "12pm")
    .replace(/(?:12 ?)?midnight/g, "24:00")
    // Of "doors 7pm, show 8pm", "7pm doors, 8pm show" and "7:30 for 8pm", the show.
    .replace(
      /^(?:doors|einlass).*?(?=show|music|start|beginn)|^.*?\d.*? (?:doors\W+|for )(?=\d.*(?:show|start|music)|(?<=for )\d)/,
      "",
    )
    .replace(/[ ,/|]+(?:doors|einlass).*$/, "")
    .replace(/,? ends (?:at )?/, "-");
  const [, hours, minutes, ownHalf, endHours, endMinutes, endHalf] = TIMES.exec(text) ?? [];
  const end = endHours ? millisecondsAt(endHours, endMinutes, endHalf) : undefined;
  let start = hours ? millisecondsAt(hours, minutes, ownHalf ?? endHalf) : undefined;
  if (!hours || start === undefined || (endHours && end === undefined)) return undefined;
  // In "11-2 pm" and "9-1 am", the start lies in the other half of the day.
  if (!ownHalf && endHalf && end !== undefined && start > end && Number(hours) <= 12) start = (start + 12 * HOUR) % DAY;
  const hasHalf = Boolean(ownHalf ?? endHalf);
  return {
    start,
    end: end !== undefined && ownHalf && !endHalf ? nextAfter(start, end) : end,
    offset: offset?.trim().toUpperCase(),
    hasHalf,
    lacksHalf: !hasHalf && /^(?:[1-9]|1[01])$/.test(hours),
  };
}
