/** Bounds on the database work of one pool of connections. */
export type Deadlines = {
  /** PostgreSQL cancels a statement after this. A connection that stays silent a second longer is replaced. */
  statementMs: number;
  /** How long to wait for a free connection, or for a new one. */
  connectionMs: number;
  /** Work that has waited `tryMs` for a lock gives its connection back, and is tried again until `totalMs`. */
  lock?: { tryMs: number; totalMs: number };
};

/** Each leaves time to say `unavailable` before the app gives up at 15 s. */
export const REQUEST_DEADLINES: Deadlines = {
  statementMs: 8000,
  connectionMs: 5000,
  lock: { tryMs: 100, totalMs: 10_000 },
};

export const JOB_DEADLINES: Deadlines = { statementMs: 120_000, connectionMs: 30_000 };

/** For probes and polls, whose answer is quick or does not come. */
export const SILENCE_MS = 9000;

/** An unused connection is closed after this, so that all silent ones are gone in 15 s even with no traffic. */
export const IDLE_CONNECTION_MS = 5000;

/** PostgreSQL ends a transaction whose server it has not heard for this long, which frees its locks. */
export const ABANDONED_TRANSACTION_MS = 12_000;
