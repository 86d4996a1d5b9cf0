import { openDatabase, sql, type Database } from "../infrastructure/database";
import { createLog, type Log } from "../infrastructure/log";
import { migrate } from "../infrastructure/migrations";
import { databaseVariables, readEnvironment } from "./environment";
import { CommandFailure } from "./failure";

export async function connectDatabase(url: string, log: Log): Promise<Database> {
  const db = openDatabase(url, log);
  try {
    await db.run(sql`SELECT 1`);
    return db;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new CommandFailure(
      `Could not connect to PostgreSQL (${message || code}). Check DATABASE_URL, and that the server runs.`,
    );
  }
}

/** For one-off commands: connects to `DATABASE_URL`, migrates, and closes afterwards. */
export async function withDatabase(work: (db: Database, log: Log) => Promise<void>): Promise<void> {
  const log = createLog("warn");
  const db = await connectDatabase(readEnvironment(databaseVariables).DATABASE_URL, log);
  try {
    await migrate(db);
    await work(db, log);
  } finally {
    await db.close();
  }
}
