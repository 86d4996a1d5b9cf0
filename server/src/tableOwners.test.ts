import { readdir, readFile } from "node:fs/promises";
import { join, sep } from "node:path";
import { fileURLToPath } from "node:url";
import { expect, test } from "vitest";

const SOURCE = fileURLToPath(new URL(".", import.meta.url));

// `FOR UPDATE` locks, and `DO UPDATE` belongs to its INSERT. A name that is filled in shows as "$". The one helper that
// fills one in, `followerOn`, writes on behalf of the feature that calls it.
const WRITE =
  /\b(?:(?:INSERT INTO|MERGE INTO|DELETE FROM|TRUNCATE|(?<!FOR |KEY |DO )UPDATE)\s+|followerOn\(sql`)([a-z_]+|\$)/g;
const HELPER = join("features", "eventRules", "following.ts");

const tablesWrittenIn = (code: string) => [...code.matchAll(WRITE)].map((found) => found[1]!);

test("writes are told from reads and locks", () => {
  const code = `INSERT INTO a (x) SELECT FROM b FOR UPDATE of b ON CONFLICT DO UPDATE set x = 1;
    WITH gone AS (DELETE FROM c) UPDATE
      d SET x = 1; UPDATE \${table} SET x = 1; SELECT FROM e FOR NO KEY UPDATE nowait; followerOn(sql\`f\`)`;
  expect(tablesWrittenIn(code)).toEqual(["a", "c", "d", "$", "f"]);
});

test("one feature writes each table, and names it", async () => {
  const writers = new Map<string, Set<string>>();
  const files = (await readdir(SOURCE, { recursive: true })).filter(
    (file) => /(?<!\.test)\.ts$/.test(file) && file !== HELPER,
  );
  for (const file of files) {
    const [folder, feature] = file.split(sep);
    for (const table of tablesWrittenIn(await readFile(join(SOURCE, file), "utf8"))) {
      writers.set(table, (writers.get(table) ?? new Set<string>()).add(folder === "features" ? feature! : folder!));
    }
  }

  expect([...writers.get("users")!]).toEqual(["members"]);
  const faults = [...writers].filter(([table, owners]) => owners.size > 1 || table === "$");
  expect(faults.map(([table, owners]) => `${table}: ${[...owners].join(", ")}`)).toEqual([]);
});
