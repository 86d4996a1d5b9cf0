import { setTimeout as sleep } from "node:timers/promises";
import pLimit from "p-limit";
import { sql, type Database, type Sql } from "../../../infrastructure/database";

/** Runs `work` while no other process runs this source. If one does, waits for it or gives up. */
export type SourceLock = (sourceId: string, options: { wait: boolean }, work: () => Promise<void>) => Promise<void>;

const LOOK_AGAIN_MS = 200;

/**
 * All of an import's locks are on one connection, however many sources it reads at once. PostgreSQL frees them when
 * their holder dies. The embedded database has one server, and no connection to spare.
 */
export async function withSourceLocks(db: Database, use: (lock: SourceLock) => Promise<void>): Promise<void> {
  if (db.embedded) return use((_, __, work) => work());
  const client = await db.pool.connect();
  const oneAtATime = pLimit(1);
  const ask = async (query: Sql): Promise<boolean | undefined> =>
    (await oneAtATime(() => client.query<{ done: boolean }>(query))).rows[0]?.done;
  try {
    await use(async (sourceId, { wait }, work) => {
      const key = sql`hashtextextended(${`import ${sourceId}`}, 0)`;
      while (!(await ask(sql`SELECT pg_try_advisory_lock(${key}) AS done`))) {
        if (!wait) return;
        await sleep(LOOK_AGAIN_MS);
      }
      await work();
      await ask(sql`SELECT pg_advisory_unlock(${key}) AS done`);
    });
  } finally {
    await ask(sql`SELECT pg_advisory_unlock_all()`).catch(() => undefined);
    client.release();
  }
}
