import { setTimeout as pause } from "node:timers/promises";

const startedAt = Date.now();

export const violations = new Map<string, number>();
export const counts = new Map<string, number>();

export function announce(text: string) {
  console.log(`${String(Math.round((Date.now() - startedAt) / 1000)).padStart(4)} s  ${text}`);
}

export function count(what: string) {
  counts.set(what, (counts.get(what) ?? 0) + 1);
}

export function violation(what: string) {
  if (!violations.has(what)) announce(`VIOLATION: ${what}`);
  violations.set(what, (violations.get(what) ?? 0) + 1);
}

export function expectThat(holds: boolean, finding: string) {
  if (holds) announce(finding);
  else violation(finding);
}

/** Waits for something that must come to hold unaided. It is a violation if it does not in time. */
export async function within(seconds: number, what: string, holds: () => boolean | Promise<boolean>) {
  const since = Date.now();
  while (!(await holds())) {
    if (Date.now() - since > seconds * 1000) return violation(`not within ${seconds} s: ${what}`);
    await pause(250);
  }
  const taken = (Date.now() - since) / 1000;
  expectThat(taken <= seconds, `${what}, after ${taken.toFixed(1)} s`);
}
