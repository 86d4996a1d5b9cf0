import { execFile } from "node:child_process";
import { cp } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { routes, type Route } from "@meetup/contract";
import { expect, onTestFinished, test } from "vitest";
import { findPostgres } from "../../../scripts/programs.mjs";
import { apiClient, testServer } from "../../testing";
import { routeRows } from "../../testing/accessTable";
import { say } from "../../testing/chats";
import { createDatabase, quietLog } from "../../testing/cluster";
import { scratchFolder, servedProcess } from "../../testing/operator";
import { ownFacts, setScene } from "../../testing/scene";
import { openDatabase, raw, sql, type Queries } from "../infrastructure/database";

function postgres(program: string, ...args: string[]) {
  return promisify(execFile)(join(findPostgres()!, program), args);
}

async function everyRow(db: Queries) {
  const tables = await db.many<{ name: string }>(sql`
    SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`);
  return Promise.all(tables.map(({ name }) => db.many(sql`SELECT t::text FROM ${raw(name)} t ORDER BY 1`)));
}

test("a backup made as docs/operating.md says restores every row, photo and session", async () => {
  const original = await testServer();
  const scene = await setScene(original);
  const { ben, moderator, ids } = scene;
  await ben.call(routes.saveLocation, { body: { mode: "city", cityId: "berlin" } });
  const requests = routeRows(scene, await ownFacts(original, ben));
  const { dataDir, publicUrl } = original.services.settings;
  // So that the dump also holds the schedule's tables.
  await (await servedProcess({ DATABASE_URL: original.db.url, DATA_DIR: dataDir })).stop();
  // The restored server runs these at its start, and must find nothing left to do.
  for (const job of ["review-events", "settle-figures"]) await original.runJob(job);

  const [dump, DATA_DIR] = [join(await scratchFolder(), "meetup.dump"), await scratchFolder()];
  await postgres("pg_dump", "--format=custom", `--file=${dump}`, original.db.url);
  await cp(join(dataDir, "photos"), join(DATA_DIR, "photos"), { recursive: true });
  const DATABASE_URL = await createDatabase(undefined, "template0");
  await postgres("pg_restore", "--no-owner", "--single-transaction", `--dbname=${DATABASE_URL}`, dump);

  const db = openDatabase(DATABASE_URL, quietLog);
  onTestFinished(db.close);
  const rows = await everyRow(db);
  expect(rows.flat().length).toBeGreaterThan(50);
  expect(rows).toEqual(await everyRow(original.db));

  const restored = await servedProcess({ DATABASE_URL, DATA_DIR, PUBLIC_URL: publicUrl });
  const reads = Object.entries<Route>(routes).filter(
    ([name, { method }]) => method === "GET" && !name.endsWith("Image"),
  );
  for (const [name, route] of reads) {
    const [access, input] = requests[name as keyof typeof routes];
    const { sessionToken } = access === "moderator" ? moderator : ben;
    const read = async (url: string) => {
      const response = await apiClient(url, sessionToken).send(route, input);
      expect(response.status, name).toBe(200);
      return Buffer.from(await response.arrayBuffer())
        .toString("latin1")
        .replace(/DTSTAMP:\w+/, "");
    };
    expect(await read(restored.url), name).toEqual(await read(original.url));
  }
  expect(await say(await ben.connect(restored.url), ids.chatId, "Still here")).toMatchObject({ position: 2 });
});
