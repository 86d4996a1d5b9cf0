import type pg from "pg";

/** Work that needs the database. Exactly one of `start` and `refuse` is called, unless `isGone` holds first. */
export type Arrival = { start: () => void; refuse: () => void; isGone: () => boolean };

export type Admission = {
  enter: (arrival: Arrival) => void;
  /** To be called for each connection that the server accepts. */
  onConnection: () => void;
};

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
// However many connections keep coming, work is let in this often.
const LONGEST_ACCEPTING_MS = 20;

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
  let accepted = 0;
  let isAccepting = false;
  let lastStartAt = 0;

  function hasRoom(): boolean {
    const yieldsToConnections = isAccepting && performance.now() - lastStartAt < LONGEST_ACCEPTING_MS;
    return !yieldsToConnections && pool.waitingCount < ADMISSION.poolBacklog;
  }

  function start(arrival: Arrival): void {
    lastStartAt = performance.now();
    arrival.start();
  }

  /**
   * Node accepts one connection for each round of its event loop. If every round also did a request's work, callers
   * would queue unseen in the system. So new work waits for a round that finds no connection.
   */
  function watchAccepting(acceptedBefore: number): void {
    isAccepting = accepted > acceptedBefore;
    if (isAccepting) setImmediate(watchAccepting, accepted);
    else if (queue.length > 0) admit();
  }

  function refuseOverdue(): void {
    const now = performance.now();
    const isOverloaded = now < overloadedUntil;
    const cutoff = now - (isOverloaded ? ADMISSION.overloadedWaitMs : ADMISSION.longestWaitMs);
    for (let overdue = queue[0]; overdue && overdue.since < cutoff; overdue = queue[0]) {
      queue.shift();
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
      const next = queue.shift();
      if (!next || next.isGone()) continue;
      start(next);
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

  function enter(arrival: Arrival): void {
    if (queue.length === 0) {
      if (hasRoom()) return start(arrival);
      greatestLength = 0;
      sweep = setInterval(admit, SWEEP_MS).unref();
    }
    const now = performance.now();
    if (queue.push({ ...arrival, since: now }) <= greatestLength) return;
    greatestLength = queue.length;
    if (queue.length > ADMISSION.overloadLength && now - (queue[0]?.since ?? now) > ADMISSION.overloadMs) {
      overloadedUntil = now + ADMISSION.overloadMs;
    }
  }

  return {
    enter,
    onConnection() {
      if (!isAccepting) setImmediate(watchAccepting, accepted);
      isAccepting = true;
      accepted++;
    },
  };
}
