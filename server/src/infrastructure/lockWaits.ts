import pLimit from "p-limit";
import { SQL_STATE, sqlState } from "./databaseErrors";

// Whatever waits for locked rows shares this many connections, and leaves the rest to everyone else.
const WAITERS_AT_ONCE = 3;

export type LockRetrier = <Result>(attempt: () => Promise<Result>) => Promise<Result>;

/** Repeats work that ran into PostgreSQL's `lock_timeout`, in rotation with all other such work, for `totalMs`. */
export function createLockRetrier(totalMs: number): LockRetrier {
  const waiters = pLimit(WAITERS_AT_ONCE);

  function tryAgain<Result>(attempt: () => Promise<Result>, withinMs: number, error: unknown): Promise<Result> {
    return new Promise((resolve, reject) => {
      let isOverdue = false;
      const deadline = setTimeout(() => {
        isOverdue = true;
        reject(error);
      }, withinMs);
      void waiters(async () => {
        clearTimeout(deadline);
        if (!isOverdue) await attempt().then(resolve, reject);
      });
    });
  }

  return async (attempt) => {
    const giveUpAt = performance.now() + totalMs;
    for (let outcome = attempt(); ;) {
      try {
        return await outcome;
      } catch (error) {
        const leftMs = giveUpAt - performance.now();
        if (sqlState(error) !== SQL_STATE.lockTimeout || leftMs <= 0) throw error;
        outcome = tryAgain(attempt, leftMs, error);
      }
    }
  };
}
