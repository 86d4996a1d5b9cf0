export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export type Clock = () => Date;

export function shifted(time: Date, milliseconds: number): Date {
  return new Date(time.getTime() + milliseconds);
}

/** `YYYY-MM-DD` in UTC. */
export function utcDate(time: Date): string {
  return time.toISOString().slice(0, 10);
}
