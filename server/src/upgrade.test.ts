// fixtures/format1 is what release 8b1f3bc stored and answered for some sample members: their photos, merged, moved,
// cancelled, postponed and taken-down events, a hidden mark, matches, a group, messages, a block and a report.
import { cp, readFile } from "node:fs/promises";
import { join } from "node:path";
import { runner } from "node-pg-migrate";
import { expect, test } from "vitest";
import { testServer } from "../testing";
import { undo } from "../testing/catalogue";
import { createDatabase, quietLog } from "../testing/cluster";
import { numberedId } from "../testing/crowd";
import { feedHost, importNow } from "../testing/importing";
import { openDatabase, raw, sql, type Sql } from "./infrastructure/database";
import { packagePath } from "./infrastructure/paths";

const FIXTURE = packagePath("server/testing/fixtures/format1");

async function databaseInFormat1(moreRows = "") {
  const databaseUrl = await createDatabase(undefined, "template0");
  const dir = packagePath("server/migrations");
  await runner({ databaseUrl, dir, migrationsTable: "migrations", direction: "up", count: 6, log: () => undefined });
  const db = openDatabase(databaseUrl, quietLog);
  const rows = await readFile(join(FIXTURE, "database.sql"), "utf8");
  await db.run(sql`SET session_replication_role = replica; ${raw(rows)} ${raw(moreRows)}`).finally(db.close);
  return databaseUrl;
}

/** What the released server answered, less what is meant to differ now. */
function stillTrue(reply: object, { imported }: { imported: boolean }) {
  return JSON.parse(JSON.stringify(reply), function (key, value) {
    if (key === "shareUrl" || key === "nextCursor" || (imported && key === "lastSyncedAt")) return undefined;
    // "Blue Hall" became "The Blue Hall", which is no move.
    if (key === "movedFrom" && this.providerId === "respelt") return null;
    return value;
  });
}

test("all that format 1 stored reads the same after the upgrade and after the next import, with no false notice", async () => {
  const { now, tokens, feeds, reads } = JSON.parse(await readFile(join(FIXTURE, "recording.json"), "utf8"));
  const server = await testServer({ now, databaseUrl: await databaseInFormat1() });
  await cp(join(FIXTURE, "data"), server.services.settings.dataDir, { recursive: true });
  const get = (who: string, path: string) =>
    fetch(server.url + path, { headers: { authorization: `Bearer ${tokens[who]}` } });
  const byId = (reply) => ({ ...reply, items: reply.items?.toSorted((a, b) => a.id.localeCompare(b.id)) });

  async function expectSameReplies(imported: boolean) {
    for (const { who, path, reply } of reads) {
      const answer = await (await get(who, path)).json();
      // A deck is shuffled.
      const [found, recorded] = path.endsWith("/people") ? [byId(answer), byId(reply)] : [answer, reply];
      expect(found, `${path} for ${who}`).toMatchObject(stillTrue(recorded, { imported }));
    }
  }

  await expectSameReplies(false);
  const [photo] = reads.find(({ path }) => path === "/me").reply.profile.photos;
  expect((await get("ana", photo)).headers.get("content-type")).toMatch(/^image\//);

  const host = await feedHost();
  for (const id of ["club", "guide"]) host.serve(id, feeds[id]);
  const reports = await importNow(server, host.entryOf("club"), host.entryOf("guide"));
  expect(new Set(reports.flatMap(({ changes }) => changes.map(({ kind }) => kind)))).toEqual(new Set(["updated"]));
  await expectSameReplies(true);
  expect(await server.db.many(sql`SELECT FROM event_news`)).toEqual([]);

  const { merged_id } = await server.db.one(sql`SELECT merged_id FROM event_merges LIMIT 1`);
  await expect(undo(server, merged_id)).rejects.toThrow("from before merges could be undone");
});

test("the hides, warnings and open underage reports of format 1 move to their identities", async () => {
  const id = (number: number) => `'${numberedId(number)}'`;
  const databaseUrl = await databaseInFormat1(`
    INSERT INTO public.users (id, auth_id, email, under_review, created_at) VALUES
      (${id(1)}, 'hidden', 'h@example.org', true, now()), (${id(2)}, 'hidden', 'h+2@example.org', true, now()),
      (${id(3)}, 'hidden', 'h+3@example.org', false, now()), (${id(4)}, 'returned', 'r@example.org', false, now()),
      (${id(5)}, 'warned', 'w@example.org', false, now());
    INSERT INTO public.restrictions (kind, user_id, reason, created_at)
      VALUES ('hide', ${id(1)}, 'spam', now()), ('hide', ${id(2)}, 'spam', now());
    INSERT INTO public.reports (target_auth_id, reason, created_at) VALUES ('returned', 'underage', now());
    INSERT INTO public.warnings (user_id, reason, created_at) VALUES (${id(5)}, 'spam', now());`);
  const { db } = await testServer({ databaseUrl });
  const identitiesIn = async (rows: Sql) =>
    (await db.many<{ auth_id: string }>(sql`SELECT auth_id FROM ${rows} ORDER BY 1`)).map((row) => row.auth_id);

  expect(await identitiesIn(sql`users WHERE under_review`)).toEqual(["hidden", "hidden", "hidden", "returned"]);
  expect(await identitiesIn(sql`restrictions`)).toEqual(["hidden"]);
  expect(await identitiesIn(sql`warnings`)).toContain("warned");
});
