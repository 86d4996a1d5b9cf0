import type pg from "pg";

/** Work that needs the database. Exactly one of `start` and `refuse` is called, unless `isGone` holds first. */
export type Arrival = { start: () => void; refuse: () => void; isGone: () => boolean };

export type Admission = (arrival: Arrival) => void;

export const ADMISSION = {
  /** Work is let in while fewer than this wait for a connection: enough to keep the pool busy. */
  poolBacklog: 10,
  /** Overload is a queue longer than this, whose head has waited `overloadMs`, and which is still growing. */
  overloadLength: 400,
  overloadMs: 1000,
  /** The longest wait during overload, which ends when nobody has been refused for `overloadMs`. */
  overloadedWaitMs: 500,
  /** The longest wait otherwise, which still leaves time to say so before the app gives up. */
  longestWaitMs: 12_000,
};

const SWEEP_MS = 50;

/**
 * Keeps the wait for the database in one queue in front of the work, where giving up costs nothing. It goes by that
 * queue alone and never by how slow the machine is: a burst stops growing, and is then served whole and in order.
 */
export function createAdmission(pool: pg.Pool): Admission {
  const queue: (Arrival & { since: number })[] = [];
  /** Since the queue was last empty or cut short. */
  let greatestLength = 0;
  let overloadedUntil = 0;
  let sweep: NodeJS.Timeout | undefined;
  let isDue = false;

  const hasRoom = (): boolean => pool.waitingCount < ADMISSION.poolBacklog;

  function refuseOverdue(): void {
    const now = performance.now();
    const isOverloaded = now < overloadedUntil;
    const cutoff = now - (isOverloaded ? ADMISSION.overloadedWaitMs : ADMISSION.longestWaitMs);
    while (queue[0] && queue[0].since < cutoff) {
      const overdue = queue.shift()!;
      if (!overdue.isGone()) overdue.refuse();
      greatestLength = queue.length;
      if (isOverloaded) overloadedUntil = now + ADMISSION.overloadMs;
    }
  }

  function admit(): void {
    isDue = false;
    refuseOverdue();
    // A few at a time, since work that first reads its body does not show in the pool's backlog at once.
    for (let started = 0; started < ADMISSION.poolBacklog && queue.length > 0 && hasRoom();) {
      const next = queue.shift()!;
      if (next.isGone()) continue;
      next.start();
      started++;
    }
    if (queue.length === 0) clearInterval(sweep);
    else if (hasRoom()) admitSoon();
  }

  function admitSoon(): void {
    if (isDue || queue.length === 0) return;
    isDue = true;
    setImmediate(admit);
  }

  pool.on("acquire", admitSoon);

  return (arrival) => {
    if (queue.length === 0) {
      if (hasRoom()) return arrival.start();
      greatestLength = 0;
      sweep = setInterval(admit, SWEEP_MS).unref();
    }
    const now = performance.now();
    if (queue.push({ ...arrival, since: now }) <= greatestLength) return;
    greatestLength = queue.length;
    if (queue.length > ADMISSION.overloadLength && now - queue[0]!.since > ADMISSION.overloadMs) {
      overloadedUntil = now + ADMISSION.overloadMs;
    }
  };
}
