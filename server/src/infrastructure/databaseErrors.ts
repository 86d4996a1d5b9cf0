import pg from "pg";

export const SQL_STATE = {
  foreignKeyViolation: "23503",
  deadlock: "40P01",
  lockTimeout: "55P03",
  statementTimeout: "57014",
} as const;

export function sqlState(error: unknown): string | undefined {
  return error instanceof pg.DatabaseError ? error.code : undefined;
}

/** True when the database is down, starting, full or silent. The connection is of no more use. */
export function isOutage(error: unknown): boolean {
  const state = sqlState(error);
  if (state) return /^(08|53|57P|25P03)/.test(state);
  return (
    error instanceof AggregateError ||
    (error instanceof Error &&
      /ECONN|EPIPE|ETIMEDOUT|Connection terminated|not queryable|when trying to connect|Query read timeout/.test(
        error.message,
      ))
  );
}

/** True when the same work may well succeed a little later. */
export function isPassing(error: unknown): boolean {
  const state = sqlState(error);
  return isOutage(error) || state === SQL_STATE.lockTimeout || state === SQL_STATE.statementTimeout;
}
