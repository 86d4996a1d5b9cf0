import type { ServerResponse } from "node:http";
import { routes } from "@meetup/contract";
import { expect, test, vi } from "vitest";
import { feedHost, importNow, importScene, record } from "../../../../testing/importing";
import { addModerator } from "../../../../testing/safety";
import { DAY, HOUR } from "../../../infrastructure/time";

const LATER = "2030-07-07T18:00:00.000Z";

test("moderators see failing sources first, with what each lists, holds and cannot place", async () => {
  const { server, feeds, sync } = await importScene();
  const moderator = await addModerator(server);
  const read = async () => (await moderator.call(routes.listSources)).items;
  await sync("club", [
    record(),
    record({ providerId: "f", title: "Folk Evening", startsAt: LATER, venueName: "", lat: undefined, lng: undefined }),
    record({ providerId: "t", title: "Toddler Rhyme Time", startsAt: "2030-06-09T08:00Z", category: undefined }),
  ]);
  await sync("quiet", []);
  await importNow(server, feeds.entryOf("vanished"));
  expect(await read()).toMatchObject([
    { id: "vanished", ok: false, state: "failing", problem: expect.stringContaining("404"), lastSuccessAt: null },
    { id: "quiet", ok: true, state: "empty", listed: 0 },
    { id: "club", ok: true, state: "ok", lastSuccessAt: expect.any(String), listed: 2, held: 1, unplacedShare: 0.5 },
  ]);

  await sync("quiet", [record({ title: "Soul Party", startsAt: "2030-06-20T18:00Z" })]);
  await feeds.list(feeds.entryOf("club"), feeds.entryOf("quiet"));
  await server.runJob("import-events");
  expect(await read()).toMatchObject([{ id: "club" }, { id: "quiet", state: "ok", listed: 1 }]);
});

test("one mail tells of a day of failure or emptiness, and another only after a recovery", async () => {
  const { server, feeds, sync } = await importScene();
  const { email } = await addModerator(server);
  const importBoth = () => importNow(server, feeds.entryOf("dead"), feeds.entryOf("quiet"));
  async function mailsAfter(time: number) {
    await server.passTime(time);
    await importBoth();
    await server.runJob("watch-sources");
    await server.runJob("send-mail");
    return server.mailbox.to(email).filter(({ subject }) => subject.includes("source"));
  }
  feeds.serve("quiet", []);
  await importBoth();
  expect(await mailsAfter(DAY - HOUR)).toEqual([]);
  expect(await mailsAfter(2 * HOUR)).toMatchObject([
    {
      subject: "2 event sources need a look",
      text: expect.stringMatching(/dead.* has failed.*404.*quiet.* has had no events/s),
    },
  ]);
  expect(await mailsAfter(2 * DAY)).toHaveLength(1);

  await sync("dead", [record({ startsAt: LATER })]);
  await sync("dead", (response) => response.writeHead(500).end());
  expect(await mailsAfter(HOUR)).toHaveLength(1);
  expect(await mailsAfter(DAY)).toHaveLength(2);
});

test("stalled sites, more of them than the database has connections, delay no other", async () => {
  const { server, feeds, list } = await importScene();
  const stalls: ServerResponse[] = [];
  const hosts = await Promise.all(Array.from({ length: 12 }, feedHost));
  hosts.forEach((host, index) => host.serve(`slow-${index}`, (response) => stalls.push(response)));
  feeds.serve("club", [record()]);
  const importing = importNow(
    server,
    ...hosts.map((host, index) => host.entryOf(`slow-${index}`)),
    feeds.entryOf("club"),
  );
  await vi.waitUntil(async () => stalls.length === hosts.length && (await list()).length === 1, { timeout: 45_000 });
  for (const response of stalls) response.end("[]");
  expect(await importing).toHaveLength(13);
});
