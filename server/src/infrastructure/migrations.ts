import { runner } from "node-pg-migrate";
import type { Database } from "./database";
import { packagePath } from "./paths";

/** Brings the schema up to date. Servers that start together wait for each other on an advisory lock. */
export async function migrate(db: Database): Promise<void> {
  const dbClient = await db.pool.connect();
  try {
    await runner({
      dbClient,
      dir: packagePath("server/migrations"),
      migrationsTable: "migrations",
      direction: "up",
      advisoryLockMode: "wait",
      singleTransaction: true,
      log: () => undefined,
    });
  } finally {
    dbClient.release();
  }
}
