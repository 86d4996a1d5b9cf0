import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { routes } from "@meetup/contract";
import sharp from "sharp";
import { expect, test } from "vitest";
import { plainPicture } from "../../../testing";
import { correct } from "../../../testing/catalogue";
import { importNow, importScene, record } from "../../../testing/importing";
import { loopbackSite } from "../../../testing/sites";
import type { TestServerOptions } from "../../../testing/testServer";
import { DAY, HOUR } from "../../infrastructure/time";

async function pictured(options?: TestServerOptions) {
  const scene = await importScene(options);
  const { feeds, server, member } = scene;
  feeds.serve("poster", await plainPicture({ width: 3000, height: 1500 }).webp().toBuffer());
  await scene.sync("club", [record({ imageUrl: feeds.urlOf("poster") })]);
  const { id } = (await scene.list())[0]!;
  return {
    ...scene,
    id,
    ask: () => member.send(routes.readEventImage, { params: { id } }),
    fetches: () => feeds.requests.filter(({ name }) => name === "poster").length,
    async sweptFiles() {
      await server.runJob("sweep-event-images");
      return readdir(join(server.services.settings.dataDir, "event-images"));
    },
  };
}

const shapeOf = async (response: Response) => sharp(await response.arrayBuffer()).metadata();

test("an image is fetched once, when first asked for, and served as a small JPEG to members only", async () => {
  const { ask, fetches, server, id } = await pictured();
  expect(fetches()).toBe(0);
  for (const response of [...(await Promise.all([ask(), ask(), ask()])), await ask()]) {
    expect(response.headers.get("content-type")).toBe("image/jpeg");
    expect(response.headers.get("cache-control")).toBe("private, max-age=86400");
    expect(await shapeOf(response)).toMatchObject({ format: "jpeg", width: 1024, height: 512 });
  }
  expect(fetches()).toBe(1);
  expect(await server.stranger.refused(routes.readEventImage, { params: { id } })).toMatchObject({ status: 401 });
});

test("a new address replaces the cached image", async () => {
  const { ask, feeds, sync, sweptFiles } = await pictured();
  await ask();
  feeds.serve("other", await plainPicture({ width: 40 }).png().toBuffer());
  await sync("club", [record({ imageUrl: feeds.urlOf("other") })]);
  expect(await shapeOf(await ask())).toMatchObject({ width: 40 });
  expect(await sweptFiles()).toHaveLength(1);
});

test.each(["past", "taken down"])("the image of an event that is %s is refused and dropped", async (state) => {
  const { ask, server, id, sweptFiles } = await pictured();
  await ask();
  expect(await sweptFiles()).toHaveLength(1);
  await (state === "past" ? server.passTime(6 * DAY) : correct(server, id, { takenDown: true }));
  expect((await ask()).status).toBe(404);
  expect(await sweptFiles()).toEqual([]);
});

test.each([
  ["a web page", async () => Buffer.from("<html>Gone</html>")],
  ["an SVG", async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ["half a picture", async () => (await plainPicture().png().toBuffer()).subarray(0, 60)],
  ["over 10 MB", async () => Buffer.concat([await plainPicture().jpeg().toBuffer(), Buffer.alloc(10 << 20)])],
])("a reply that is %s gives 404, and is tried again only after an hour", async (_, bytes) => {
  const { ask, feeds, fetches, server } = await pictured();
  feeds.serve("poster", await bytes());
  expect((await ask()).status).toBe(404);
  feeds.serve("poster", await plainPicture().jpeg().toBuffer());
  expect([(await ask()).status, fetches()]).toEqual([404, 1]);
  await server.passTime(HOUR + 1000);
  expect((await ask()).status).toBe(200);
});

test("without the tests' exception, an image on this machine is never fetched", async () => {
  const { ask, fetches } = await pictured({ settings: { allowedFeedAddresses: undefined } });
  expect([(await ask()).status, fetches()]).toEqual([404, 0]);
});

test("an event without an image takes its page's, unless that is the site's logo or the page is forbidden", async () => {
  const { server, feeds, list, member } = await importScene();
  const page = (picture: string) => `<meta property="og:image" content="${picture}">`;
  const site = await loopbackSite({
    "/robots.txt": "User-agent: *\nDisallow: /5",
    "/": page("/front.png"),
    ...{ "/1": page("/poster.png"), "/2": page("/front.png"), "/3": page("/house.png"), "/4": page("/house.png") },
    "/5": page("/secret.png"),
    "/poster.png": await plainPicture({ width: 40 }).png().toBuffer(),
  });
  const titles = ["Jazz Night", "Folk Evening", "Soul Party", "Blues Jam", "Punk Gig"];
  feeds.serve(
    "club",
    titles.map((title, index) =>
      record({
        providerId: title,
        title,
        startsAt: `2030-06-1${index}T18:00Z`,
        officialUrl: `${site.origin}/${index + 1}`,
      }),
    ),
  );
  await feeds.list(feeds.entryOf("club"));
  await importNow(server, feeds.entryOf("club"));
  await server.runJob("find-page-pictures");
  await server.runJob("find-page-pictures");
  expect(site.takeAsked()).toEqual(["/robots.txt", "/", "/1", "/2", "/3", "/4"]);

  const events = await list();
  expect(events.map(({ imageUrl }) => imageUrl !== null)).toEqual([true, false, false, false, false]);
  expect(await shapeOf(await member.send(routes.readEventImage, { params: { id: events[0]!.id } }))).toMatchObject({
    width: 40,
  });
});

test("an event's page on a private address is never read", async () => {
  const { server, feeds } = await importScene({ settings: { allowedFeedAddresses: undefined } });
  feeds.serve("club", [record({ officialUrl: feeds.urlOf("page") })]);
  await feeds.list(feeds.entryOf("club"));
  await importNow(server, feeds.entryOf("club"));
  await server.runJob("find-page-pictures");
  expect(feeds.requests.map(({ name }) => name)).toEqual(["club"]);
});
