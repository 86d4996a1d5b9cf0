import { execFile, execFileSync } from "node:child_process";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { findPostgres } from "../../scripts/programs.mjs";
import { openDatabase, raw, sql } from "../src/infrastructure/database";
import { createLog } from "../src/infrastructure/log";
import { migrate } from "../src/infrastructure/migrations";
import { freePort } from "./ports";

const TEMPLATE = "migrated";
export const quietLog = createLog("silent");

// initdb refuses root.
function clusterOwner() {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string) => Number(execFileSync("id", [flag, "nobody"]));
  return { uid: idOf("-u"), gid: idOf("-g") };
}

/** A private PostgreSQL cluster with a migrated template database. `durable` keeps fsync on, as benchmarks need. */
export async function startCluster({ durable = false } = {}) {
  const programs = findPostgres();
  if (!programs) throw new Error("PostgreSQL is not installed. `npm test` installs it, or says how.");
  const folder = await mkdtemp(join(tmpdir(), "meetup-postgres-"));
  const owner = clusterOwner();
  if (owner) await chown(folder, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(programs, program), args, { ...owner, cwd: folder });
  const control = (...args: string[]) => run("pg_ctl", "-D", "data", "-l", "log", "-w", ...args);

  const port = await freePort();
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories='' -c max_connections=300`;
  const tuning = durable ? "-c shared_buffers=2GB -c max_wal_size=8GB" : "-c fsync=off -c full_page_writes=off";
  const start = () => control("-o", `${options} ${tuning}`, "start");
  await run("initdb", "-D", "data", "-U", "postgres", "-A", "trust", "-E", "UTF8", "--locale=C", "--no-sync");
  await start();

  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  await administer(url, `CREATE DATABASE ${TEMPLATE}`);
  const template = openDatabase(withDatabaseName(url, TEMPLATE), quietLog);
  await migrate(template).finally(template.close);

  const crash = () => control("-m", "immediate", "stop");
  return {
    url,
    programs,
    start,
    crash,
    async stop() {
      await crash().catch(() => undefined); // It may be down already.
      await rm(folder, { recursive: true, force: true });
    },
  };
}

function withDatabaseName(url: string, name: string) {
  return new URL(`/${name}`, url).href;
}

async function administer(clusterUrl: string, statement: string) {
  const db = openDatabase(clusterUrl, quietLog);
  await db.run(sql`${raw(statement)}`).finally(db.close);
}

/** The address of a new database: migrated, or with `template0` empty. */
export async function createDatabase(clusterUrl = process.env.TEST_CLUSTER_URL!, template = TEMPLATE) {
  const name = `test_${crypto.randomUUID().replaceAll("-", "")}`;
  await administer(clusterUrl, `CREATE DATABASE ${name} TEMPLATE ${template}`);
  return withDatabaseName(clusterUrl, name);
}
