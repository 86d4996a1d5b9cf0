import { fromWallClock, toWallClock } from "../../../../infrastructure/zones";
import { MINUTE } from "../../../../infrastructure/time";
import { parseTime } from "../../translate/times";
import type { Component } from "./document";

/** A date or a clock time. With no zone it is floating, and so the venue's. */
export type Stamp = { wallMs: number; hasTime: boolean; zone?: string };

export function parseStamp(value: string, zone?: string): Stamp | null {
  const time = parseTime(value.trim());
  if (!time) return null;
  const { wallMs, hasTime, offsetMinutes } = time;
  if (offsetMinutes !== undefined) return { wallMs: wallMs - offsetMinutes * MINUTE, hasTime, zone: "UTC" };
  return { wallMs, hasTime, zone: hasTime ? zone : undefined };
}

/** Every readable time in a property that may be repeated and hold a list. Of a period, its start. */
export function stampsIn(component: Component, name: string): Stamp[] {
  return (component.get(name) ?? []).flatMap(({ value, parameters }) =>
    value.split(",").flatMap((one) => parseStamp(one.replace(/\/.*/, ""), parameters.tzid) ?? []),
  );
}

/** What clocks in `zone` show at a stamp. A floating stamp reads the same everywhere. */
export function wallClockIn(zone: string, stamp: Stamp): number {
  if (!stamp.zone || stamp.zone === zone) return stamp.wallMs;
  return toWallClock(zone, fromWallClock(stamp.zone, stamp.wallMs));
}
