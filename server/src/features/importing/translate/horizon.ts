import { DAY } from "../../../infrastructure/time";

export const HORIZON_DAYS = 365;

/** Epoch milliseconds: from `from`, up to but not including `until`. */
export type Span = { from: number; until: number };

/** The starts that are imported. An event that has begun is kept until it is past, as it can still be cancelled. */
export function importWindow(now: Date): Span {
  return { from: now.getTime() - DAY, until: now.getTime() + HORIZON_DAYS * DAY };
}
