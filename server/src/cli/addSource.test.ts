import { readdir, readFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { expect, test } from "vitest";
import { importScene } from "../../testing/importing";
import { runCommand } from "../../testing/operator";
import { calendarOf, eventData, linksTo, loopbackSite, restEvent, squarespaceEvent } from "../../testing/sites";
import { scratchFile } from "../../testing/sources";
import { DAY } from "../infrastructure/time";

const inDays = (days: number) => `${new Date(Date.now() + days * DAY).toISOString().slice(0, 10)}T20:00`;
const add = (file: string, address: string, ...more: string[]) =>
  runCommand(["sources", "add", address, "--city", "berlin", ...more], { SOURCES_FILE: file });

test("each type of site is added from one address, previewed, and imported on schedule", async () => {
  const { server, feeds, list } = await importScene({ now: undefined });
  const sites = {
    ical: {
      "/": '<title>Jazz Cellar</title><a href="/all.ics">iCal</a>',
      "/all.ics": calendarOf([["Jazz Night", inDays(2)]]),
    },
    jsonld: { "/": `<title>Folk Barn</title>${linksTo("/shows/1")}`, "/shows/1": eventData("Folk Evening", inDays(3)) },
    "events-calendar": {
      "/": '<title>Soul Club</title><link rel="alternate" href="/wp-json/tribe/events/v1/">',
      "/wp-json/tribe/events/v1/events": { events: [restEvent(1, "Soul Party", inDays(4))] },
    },
    squarespace: {
      "/": "<!-- This is Squarespace. --><title>Blues Bar</title>",
      "/?format=json": { upcoming: [squarespaceEvent("a", "Blues Jam", `${inDays(5)}Z`)] },
    },
    csv: { "/": `Event;Date\nPunk Gig;${inDays(6)}` },
  };
  // All at once, as a script would: none may lose another's entry.
  await Promise.all(
    Object.entries(sites).map(async ([type, pages]) => {
      const { stdout } = await add(feeds.sourcesFile, (await loopbackSite(pages)).origin);
      expect(stdout).toMatch(new RegExp(`1 event listed, 0 held.*Added .*\\(${type}\\)`, "s"));
      const entries: { type: string; url: string }[] = JSON.parse(await readFile(feeds.sourcesFile, "utf8"));
      const { url } = entries.find((entry) => entry.type === type)!;
      const previewed = await runCommand(["preview", url, "--type", type, "--city", "berlin", "--json"], {});
      expect(JSON.parse(previewed.stdout).events).toHaveLength(1);
    }),
  );
  await server.runJob("import-events");
  expect((await list()).map(({ title, source }) => `${title}, ${source}`)).toEqual([
    "Jazz Night, Jazz Cellar",
    "Folk Evening, Folk Barn",
    "Soul Party, Soul Club",
    "Blues Jam, Blues Bar",
    expect.stringMatching(/^Punk Gig, 127/),
  ]);
});

test("other entries stay as they were written, and the same site twice changes nothing", async () => {
  const own = '[\r\n\t{"id":"blue-hall", "type": "ICAL", "label": "Old",\r\n\t "path": "old.ics", "cityId": "berlin"}';
  const file = await scratchFile("sources.json", `${own}\r\n]\r\n`);
  const { origin } = await loopbackSite({
    "/": '<title>Home | Blue Hall</title><link type="text/calendar" href="/all.ics">',
    "/all.ics": calendarOf([
      ["Jazz Night", inDays(2)],
      ["Toddler Rhyme Time", inDays(3)],
    ]),
  });
  expect((await add(file, origin.replace("http://", ""))).stdout).toMatch(
    /1 event listed, 1 held.*Jazz Night.*held +Toddler/s,
  );
  const written = await readFile(file, "utf8");
  expect(written.startsWith(`${own},\r\n\t{`)).toBe(true);
  expect(JSON.parse(written)[1]).toEqual({
    ...{ id: "blue-hall-2", type: "ical", label: "Blue Hall", cityId: "berlin" },
    ...{ url: `${origin}/all.ics`, pageUrl: `${origin}/` },
  });

  for (const again of [origin, `${origin.replace("http", "webcal")}/all.ics`])
    expect(await add(file, again)).toMatchObject({
      status: 0,
      stdout: expect.stringContaining('as "blue-hall-2". Nothing'),
    });
  expect([await readFile(file, "utf8"), await readdir(dirname(file))]).toEqual([written, ["sources.json"]]);
});

test("a site with nothing to read says what was tried, and a file is added once its dates are settled", async () => {
  const year = new Date().getUTCFullYear();
  const sheet = await scratchFile("Owl Club.csv", `Title,Date\nJazz Night,01/02/${year}\nJazz Night,01/02/${year + 1}`);
  const file = join(dirname(sheet), "new/sources.json");
  const { origin } = await loopbackSite({ "/": linksTo("/gone.ics") });
  expect(await add(file, origin)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/Tried:.*gone\.ics\n +The server answered 404.*no schema.org events.*wp-json/s),
  });
  expect(await add(file, sheet)).toMatchObject({ status: 1, stderr: expect.stringContaining("--date-order") });
  expect(await readdir(dirname(sheet))).toEqual(["Owl Club.csv"]);

  await add(file, sheet, "--date-order", "dmy", "--id", "owls");
  expect(JSON.parse(await readFile(file, "utf8"))).toEqual([
    { id: "owls", type: "csv", label: "Owl Club", path: "../Owl Club.csv", cityId: "berlin", dateOrder: "dmy" },
  ]);
});
