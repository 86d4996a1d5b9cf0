import { dirname, join } from "node:path";
import { describe, expect, test } from "vitest";
import { entryWith, loopbackServer, now, readWith, scratchFile } from "../../../../testing/sources";
import { DAY, shifted } from "../../../infrastructure/time";
import { loadSourcesFile, openSource } from ".";
import { readRecords } from "./records";

const club = { id: "club", type: "ical", label: "Club", url: "https://example.org/a.ics", cityId: "berlin" };
const jazz = { providerId: "x9", title: "Jazz Night", startsAt: "2030-06-07T19:00:00Z", lat: 52.52, lng: 13.4 };

describe("the sources file", () => {
  test("is read as people save it, with paths from its own folder", async () => {
    const entries = [
      { ...club, type: " iCal", cityId: "Berlin ", url: "webcal://example.org/a.ics" },
      { ...club, id: "file", url: undefined, path: "feeds/b.ics" },
    ];
    const file = await scratchFile(
      "sources.json",
      `\ufeff${JSON.stringify(entries, null, 2).replaceAll("\n", "\r\n\r\n")}`,
    );
    expect(await loadSourcesFile(file)).toMatchObject([
      { ...club, everyMinutes: 60 },
      { path: join(dirname(file), "feeds/b.ics") },
    ]);
  });

  test("names every wrong entry and field", async () => {
    const entries = [
      club,
      club,
      { ...club, id: "a", type: "rss", cityId: "München", everyMinute: 5 },
      { ...club, id: "b", url: undefined },
      { ...club, id: "c", venues: [{ name: "Hall", lat: 95, lng: 1 }] },
      "club",
    ];
    const message = await loadSourcesFile(await scratchFile("sources.json", JSON.stringify(entries))).catch(String);
    expect(String(message).split("\n").slice(1)).toEqual([
      '  entry 2 ("club"), id: an earlier entry has the same id',
      '  entry 3 ("a"), type: use json, ical, jsonld, events-calendar, squarespace, csv or ticketmaster',
      '  entry 3 ("a"), cityId: there is no city "münchen"; did you mean "munich"?',
      '  entry 3 ("a"), everyMinute: there is no such field',
      `  entry 4 ("b"), url: give the feed's url, or the path of a file`,
      '  entry 5 ("c"), venues.0.lat: use a number from -90 to 90',
      "  entry 6, use an object with id, type, label, url and cityId",
    ]);
  });

  test("says where its JSON breaks, and when it is missing or no list", async () => {
    await expect(loadSourcesFile(await scratchFile("s.json", '[\n{"id": "a",\n}]'))).rejects.toThrow(
      "not valid JSON at line 3",
    );
    const lastComma = await scratchFile("s.json", '[\n{"id": "a"},\n{"id": "b"},\n]\n');
    await expect(loadSourcesFile(lastComma)).rejects.toThrow("not valid JSON at line 4");
    const file = await scratchFile("s.json", "{}");
    await expect(loadSourcesFile(file)).rejects.toThrow("must be a list");
    await expect(loadSourcesFile(`${file}x`)).rejects.toThrow("ENOENT");
  });
});

describe("JSON records", () => {
  test("a bad record spoils no other", () => {
    const records = [null, { title: {} }, { ...jazz, lat: "52,52", status: "Canceled", category: "Comedy" }];
    expect(readWith(readRecords, JSON.stringify(records))).toMatchObject({
      events: [{ providerId: "x9", lat: 52.52, status: "cancelled", category: "comedy" }],
      skipped: [{ title: "Record 1" }, { reason: "It has no title." }],
    });
  });

  test.each(["", "[{", '{"error": "busy"}'])("%j is a failure, not an empty list", (document) => {
    expect(() => readWith(readRecords, document)).toThrow("The feed");
  });
});

describe("a feed", () => {
  test("is asked for conditionally, but read anew on a new day or under new settings", async () => {
    const statuses: number[] = [];
    const url = await loopbackServer(({ headers }, response) => {
      statuses.push(headers["if-none-match"] === '"v1"' ? 304 : 200);
      response.writeHead(statuses.at(-1)!, { etag: '"v1"' }).end(JSON.stringify([jazz]));
    });
    const source = openSource(entryWith({ url }));
    const { state } = await source.fetch({ now });
    const results = [
      await source.fetch({ now, state }),
      await source.fetch({ now: shifted(now, DAY), state }),
      await openSource(entryWith({ url, localTimes: true })).fetch({ now, state }),
    ];
    expect(results.map(({ unchanged }) => unchanged)).toEqual([true, false, false]);
    expect(statuses).toEqual([200, 304, 200, 200]);
  });

  test("in a file is unchanged by its content, and refused past the size limit", async () => {
    const entry = entryWith({ path: await scratchFile("feed.json", JSON.stringify([jazz])) });
    const { state } = await openSource(entry).fetch({ now });
    expect(await openSource(entry).fetch({ now, state })).toMatchObject({ unchanged: true });
    await expect(openSource(entry, { maxBytes: 20 }).fetch({ now })).rejects.toThrow("larger than the limit");
  });
});
