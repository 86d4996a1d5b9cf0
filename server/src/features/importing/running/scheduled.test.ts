import { writeFile } from "node:fs/promises";
import type { ServerResponse } from "node:http";
import { expect, test } from "vitest";
import { testServer } from "../../../../testing";
import { importNow, importScene, NOW, record } from "../../../../testing/importing";
import { DAY, MINUTE } from "../../../infrastructure/time";

test("the job imports the sources that are due, past one that fails, and tells members", async () => {
  const { server, feeds, list, mark, member } = await importScene();
  const [broken, club] = [feeds.entryOf("broken"), feeds.entryOf("club", { everyMinutes: 10 })];
  await feeds.list(broken, club);
  feeds.serve("club", [record()]);
  async function fetchedAfter(minutes: number) {
    await server.passTime(minutes * MINUTE);
    await server.runJob("import-events");
    return feeds.requests
      .splice(0)
      .map(({ name }) => name)
      .sort();
  }

  expect(await fetchedAfter(0)).toEqual(["broken", "club"]);
  expect(server.logLines.join()).toMatch(/"source":"broken".*answered 404/);
  const { id } = (await list())[0]!;
  await mark(id);
  const socket = await member.connect();
  feeds.serve("club", [record({ status: "cancelled" })]);

  expect(await fetchedAfter(3)).toEqual([]);
  expect(await fetchedAfter(3)).toEqual(["broken"]);
  expect(await fetchedAfter(6)).toEqual(["club"]);
  expect(await socket.next("event:changed")).toEqual({ eventId: id });

  await feeds.list({ ...club, label: "The Club" });
  expect(await fetchedAfter(0)).toEqual(["club"]);
});

test("a sources file that breaks while the server runs is named, and changes nothing", async () => {
  const { server, feeds, sync, list } = await importScene();
  await sync("club", [record()]);
  await writeFile(feeds.sourcesFile, '[{"id": "club"}]');
  await server.passTime(2 * DAY);
  for (const job of ["import-events", "retire-sources"])
    await expect(server.runJob(job)).rejects.toThrow(/entry 1 \("club"\)/);
  expect(await list()).toHaveLength(1);
});

test("a source that leaves the file loses its events after a day, and gets them back with its entry", async () => {
  const { server, sync, list } = await importScene();
  await sync("club", [record()]);
  const { id } = (await list())[0]!;
  for (const expected of [1, 0]) {
    await server.passTime(0.6 * DAY);
    await server.runJob("retire-sources");
    expect(await list()).toHaveLength(expected);
  }
  await sync("club", [record()]);
  expect(await list()).toMatchObject([{ id }]);
});

test("while one server imports a source, another passes over it and a command waits its turn", async () => {
  const { server, feeds, list } = await importScene();
  await feeds.list(feeds.entryOf("club"));
  const asked = new Promise<ServerResponse>((resolve) => feeds.serve("club", resolve));
  const running = server.runJob("import-events");
  const response = await asked;
  const second = await testServer({
    now: NOW,
    databaseUrl: server.db.url,
    settings: { sourcesFile: feeds.sourcesFile },
  });
  feeds.serve("club", [record({ description: "Later." })]);
  const command = importNow(server, feeds.entryOf("club"));
  await second.passTime(DAY);
  await second.runJob("import-events");
  expect(feeds.requests).toHaveLength(1);

  response.end(JSON.stringify([record({ description: "Earlier." })]));
  await Promise.all([running, command]);
  expect(await list()).toMatchObject([{ description: "Later." }]);
});
