import type pg from "pg";

/** Work that needs the database. Exactly one of `start` and `refuse` is called, unless `isGone` holds first. */
export type Arrival = { start: () => void; refuse: () => void; isGone: () => boolean };

export type Admission = (arrival: Arrival) => void;

export const ADMISSION = {
  /** Work is let in while fewer than this wait for a connection: enough to keep the pool busy. */
  poolBacklog: 10,
  /** A queue that has not emptied for this long is no burst. It is served from its end, where callers still listen. */
  burstMs: 1000,
  /** A queue that stays longer than `overloadLength` for this long is overload, and each arrival pushes out the oldest. */
  overloadMs: 1000,
  overloadLength: 400,
  /** Whoever has waited this long is told so, before the app gives up. */
  longestWaitMs: 12_000,
};

const SWEEP_MS = 50;

/**
 * Keeps the wait for the database in one queue in front of the work, where giving up costs nothing. It goes by that
 * queue alone and never by how slow the machine is, so a burst that has finished arriving is served whole.
 */
export function createAdmission(pool: pg.Pool): Admission {
  const queue: (Arrival & { since: number })[] = [];
  let standingSince = 0;
  let longSince = Infinity;
  let sweep: NodeJS.Timeout | undefined;
  let isDue = false;

  const hasRoom = (): boolean => pool.waitingCount < ADMISSION.poolBacklog;

  function admit(): void {
    isDue = false;
    const now = performance.now();
    while (queue[0] && now - queue[0].since > ADMISSION.longestWaitMs) refuseOldest();
    // A few at a time, since work that first reads its body does not show in the pool's backlog at once.
    for (let started = 0; started < ADMISSION.poolBacklog && queue.length > 0 && hasRoom();) {
      const next = now - standingSince > ADMISSION.burstMs ? queue.pop()! : queue.shift()!;
      if (next.isGone()) continue;
      next.start();
      started++;
    }
    if (queue.length < ADMISSION.overloadLength / 2) longSince = Infinity;
    if (queue.length === 0) clearInterval(sweep);
    else if (hasRoom()) admitSoon();
  }

  function admitSoon(): void {
    if (isDue || queue.length === 0) return;
    isDue = true;
    setImmediate(admit);
  }

  function refuseOldest(): void {
    const oldest = queue.shift()!;
    if (!oldest.isGone()) oldest.refuse();
  }

  pool.on("acquire", admitSoon);

  return (arrival) => {
    if (queue.length === 0 && hasRoom()) return arrival.start();
    const now = performance.now();
    if (queue.length === 0) {
      standingSince = now;
      clearInterval(sweep);
      sweep = setInterval(admit, SWEEP_MS).unref();
    }
    if (queue.push({ ...arrival, since: now }) <= ADMISSION.overloadLength) return;
    longSince = Math.min(longSince, now);
    if (now - longSince < ADMISSION.overloadMs) return;
    // Two, so that what piled up before the overload was noticed goes too.
    for (let refused = 0; refused < 2 && queue.length > ADMISSION.overloadLength; refused++) refuseOldest();
  };
}
