import { execFile } from "node:child_process";
import { once } from "node:events";
import type { ServerResponse } from "node:http";
import { routes } from "@meetup/contract";
import { expect, onTestFinished, test, vi } from "vitest";
import { feedHost, importScene, record } from "../../testing/importing";
import { cliArguments, startServerProcess } from "../../testing/serverProcess";
import { TEST_SECRET } from "../../testing/testServer";
import { sql } from "../infrastructure/database";
import { DAY } from "../infrastructure/time";

const inDays = (days: number) => new Date(Date.now() + days * DAY).toISOString();

function command(env: Record<string, string>, ...args: string[]) {
  let child!: ReturnType<typeof execFile>;
  const ended = new Promise<{ code: unknown; stdout: string; stderr: string }>((resolve) => {
    child = execFile(process.execPath, [...cliArguments(), ...args], { env }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? error?.signal ?? 0, stdout, stderr }),
    );
  });
  onTestFinished(() => void child.kill());
  return Object.assign(ended, { child });
}

/** A server on the real clock, as the commands are, that imports nothing itself. */
async function operatorScene({ scheduled = false } = {}) {
  const scene = await importScene({ now: undefined, scheduled, settings: { sourcesFile: undefined } });
  const env = { DATABASE_URL: scene.server.db.url, SOURCES_FILE: scene.feeds.sourcesFile };
  return { ...scene, env, run: (...args: string[]) => command(env, ...args) };
}

test("`import` sums up with failures last, `--verbose` has the detail, and `sources` is a line each", async () => {
  const { feeds, run, list } = await operatorScene();
  const ticketmaster = feeds.entryOf("tickets", { type: "ticketmaster" });
  await feeds.list(feeds.entryOf("club"), feeds.entryOf("dead"), ticketmaster);
  const jazz = record({ startsAt: inDays(3) });
  const others = [
    record({ providerId: "p", title: "Some day", startsAt: "" }),
    record({ providerId: "t", title: "Toddler Rhyme Time", startsAt: inDays(2), category: undefined }),
  ];
  feeds.serve("club", [jazz, ...others]);

  const { code, stdout, stderr } = await run("import");
  expect(stdout.trimEnd().split("\n")).toEqual([
    expect.stringMatching(/^Imported 1 of 3 sources: .*added/),
    "Skipped: 1 no date.",
    "1 upcoming event held, as no outing:",
    expect.stringMatching(/^ +1 {2}\S/),
    "Worth a look:",
    "  tickets: Off until TICKETMASTER_API_KEY is set.",
  ]);
  expect([code, stderr]).toEqual([1, expect.stringContaining("dead: The server answered 404")]);

  feeds.serve("club", [{ ...jazz, startsAt: inDays(4) }, ...others]);
  const [club, dead] = (await run("import", "--verbose")).stdout.split("\n\n");
  expect(club).toMatch(
    /^club: 2 events, 1 skipped; 1 moved\n.*\n {2}skipped \(no date\): "Some day".*\n {2}held \(1\): /,
  );
  expect(club).toContain(`  moved: Jazz Night (${(await list())[0]!.id})`);
  expect(dead).toMatch(/^dead: FAILED[^\n]*$/);

  await feeds.list(feeds.entryOf("club"), feeds.entryOf("dead"), feeds.entryOf("new"));
  const table = await run("sources");
  expect([table.code, ...table.stdout.trimEnd().split("\n").slice(1)]).toEqual([
    1,
    expect.stringMatching(/^dead +FAILED +never .*404/),
    expect.stringMatching(/^new +never run/),
    expect.stringMatching(/^club +ok +\d min ago +1 +1 +0%$/),
  ]);
  await feeds.list(feeds.entryOf("club"));
  expect((await run("sources")).code).toBe(0);
});

test("what `import` and `event hide` change reaches members through the running server", async () => {
  const { feeds, run, sync, list, mark, member } = await operatorScene({ scheduled: true });
  await feeds.list(feeds.entryOf("broken"), feeds.entryOf("club"));
  await sync("club", [record({ startsAt: inDays(3) })]);
  const { id } = (await list())[0]!;
  await mark(id);
  const socket = await member.connect();

  feeds.serve("club", [record({ startsAt: inDays(4) })]);
  expect(await run("import", "--source", "club")).toMatchObject({
    code: 0,
    stdout: expect.stringContaining("1 moved"),
  });
  expect(await socket.next("event:changed")).toEqual({ eventId: id });

  expect((await run("event", "hide", ` ${id.toUpperCase()} `)).stdout).toContain('"Jazz Night" is taken down');
  expect(await socket.next("event:changed")).toEqual({ eventId: id });
  expect(await list()).toEqual([]);
  await run("event", "show", id);
  expect((await member.call(routes.listEvents)).items).toMatchObject([{ id }]);
});

test("a mistake in a command or in the sources file is named, and stops `serve` from starting", async () => {
  const { feeds, run, env } = await operatorScene();
  const refusal = (cause: RegExp) => ({ code: 1, stdout: "", stderr: expect.stringMatching(cause) });
  await feeds.list(feeds.entryOf("club"));
  expect(await run("import", "--source", "pub")).toEqual(refusal(/no source "pub". Its ids are: club/));
  expect(await run("event", "hide", crypto.randomUUID())).toEqual(refusal(/^There is no event/));

  await feeds.list(feeds.entryOf("club", { cityId: "berlni" }));
  const serving = {
    ...{ PORT: "0", PUBLIC_URL: feeds.urlOf(""), SMTP_URL: feeds.urlOf("").replace("http", "smtp") },
    ...{ SECRET_KEY: TEST_SECRET, MAIL_FROM: "hello@example.org", CONTACT_EMAIL: "help@example.org" },
  };
  expect(await command({ ...env, ...serving }, "serve")).toEqual(refusal(/entry 1 \("club"\), cityId/));
});

test("an import that is killed half-way leaves nothing, and the next one does it all", async () => {
  const { server, feeds, run, list } = await operatorScene();
  await feeds.list(feeds.entryOf("club"));
  feeds.serve("club", [record({ startsAt: inDays(3) })]);

  await server.db.transaction(async (tx) => {
    // Listings are written after the events, so the import halts with those written and not committed.
    await tx.run(sql`LOCK listings IN SHARE MODE`);
    const importing = run("import");
    await vi.waitUntil(
      () =>
        server.db.maybe(
          sql`SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'`,
        ),
      { timeout: 45_000 },
    );
    importing.child.kill("SIGKILL");
    await importing;
  });
  expect(await list()).toEqual([]);

  expect((await run("import")).stdout).toContain("1 added");
  expect(await list()).toHaveLength(1);
});

test("`serve` starts importing at once, and stops cleanly while a source stalls", async () => {
  const { server } = await operatorScene();
  const feeds = await feedHost();
  await feeds.list(feeds.entryOf("slow"));
  const asked = new Promise<ServerResponse>((resolve) => feeds.serve("slow", resolve));
  const env = {
    DATABASE_URL: server.db.url,
    DATA_DIR: server.services.settings.dataDir,
    SOURCES_FILE: feeds.sourcesFile,
  };
  const serving = await startServerProcess(env);
  onTestFinished(async () => void (await serving.stop("SIGKILL")));

  const hungUp = once(await asked, "close");
  expect(await serving.stop()).toBe(0);
  await hungUp;
});
