import { DAY, MINUTE } from "../../../../infrastructure/time";
import { utcOffsetMinutes } from "../../../../infrastructure/zones";
import { textIn, type Component } from "./document";
import { expandRule, RuleRefusal } from "./repeats";
import { stampsIn } from "./stamps";

const MOST_OBSERVANCES = 20;
const YEAR = 366 * DAY;

function offsetIn(observance: Component, name: string): number {
  const [, sign, hours, minutes] = /^([+-]?)(\d\d):?(\d\d)/.exec(textIn(observance, name) ?? "") ?? [];
  return (sign === "-" ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** When the clocks change by a `VTIMEZONE`'s own rules, earliest first. */
function changesOf(observances: Component[], now: number): { at: number; offset: number }[] {
  const span = { from: now - YEAR, until: now + YEAR };
  const changes = observances.slice(-MOST_OBSERVANCES).flatMap((observance) => {
    const [start] = stampsIn(observance, "dtstart");
    const offset = offsetIn(observance, "tzoffsetto");
    if (!start || Number.isNaN(offset)) return [];
    const rule = textIn(observance, "rrule");
    const ruled = rule && /YEARLY/i.test(rule) ? expandRule(rule, start.wallMs, "UTC", span) : [];
    const dates = [start.wallMs, ...ruled, ...stampsIn(observance, "rdate").map(({ wallMs }) => wallMs)];
    return dates.map((wallMs) => ({ at: wallMs - (offsetIn(observance, "tzoffsetfrom") || 0) * MINUTE, offset }));
  });
  return changes.sort((a, b) => a.at - b.at);
}

/** The IANA zone whose clocks agree with a `VTIMEZONE` in the coming year. Of several, `preferred` or the first. */
export function zoneDefinedBy(observances: Component[], preferred: string, now: number): string | undefined {
  let changes: ReturnType<typeof changesOf>;
  try {
    changes = changesOf(observances, now);
  } catch (error) {
    if (error instanceof RuleRefusal) return undefined;
    throw error;
  }
  const weeks = Array.from({ length: 52 }, (_, week) => now + week * 7 * DAY);
  const offsets = weeks.map((time) => (changes.findLast(({ at }) => at <= time) ?? changes[0])?.offset);
  const zones = [preferred, ...Intl.supportedValuesOf("timeZone")];
  const agrees = (zone: string, allowedMisses: number): boolean => {
    let misses = 0;
    return weeks.every((time, week) => utcOffsetMinutes(zone, time) === offsets[week] || ++misses <= allowedMisses);
  };
  // Old files change the clocks a few weeks off, by a law that has since changed.
  return zones.find((zone) => agrees(zone, 0)) ?? zones.find((zone) => agrees(zone, 6));
}
