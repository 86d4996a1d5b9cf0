import type { ServerResponse } from "node:http";
import { describe, expect, test } from "vitest";
import { calendarOf, eventData, loopbackSite, restEvent, squarespaceEvent } from "../../../../testing/sites";
import { entryWith, now, readWith, scratchFile, startsOf } from "../../../../testing/sources";
import { readSource } from "../running/readSource";
import { readRestReply } from "./eventsCalendar";
import { readCollection } from "./squarespace";

const fetched = (given: object, more: object = {}) =>
  readSource({ entry: entryWith(given), now, settings: {}, ...more });

describe("The Events Calendar", () => {
  const read = (more: object) =>
    readWith(readRestReply, JSON.stringify({ events: [restEvent(1, "Jazz &#038; Soul", "2030-06-07T20:00", more)] }));

  test.each<[object, object]>([
    [{}, { title: "Jazz & Soul", startsAt: Date.parse("2030-06-07T18:00Z"), lat: 52.52, imageUrl: null }],
    [{ timezone: "UTC+0", utc_start_date: "2030-06-07 20:00:00" }, { startsAt: Date.parse("2030-06-07T18:00Z") }],
    [{ all_day: true, start_date: "2030-06-07 00:00:00", end_date: "2030-06-07 23:59:59" }, { hasTime: false }],
    [
      { venue: [], image: { url: "/a.jpg" } },
      { venueName: "", imageUrl: "https://example.org/a.jpg" },
    ],
    [
      { organizer: [{ organizer: "Owl Club" }], categories: [{ name: "Music" }] },
      { organiser: "Owl Club", genres: ["Music"] },
    ],
  ])("%j gives %j", (given, expected) => expect(read(given).events).toMatchObject([expected]));

  test("another reply is a failure, not an empty list", () => {
    expect(() => readWith(readRestReply, '{"code": "rest_no_route"}')).toThrow("not The Events Calendar's");
  });

  test("pages are followed on the site itself, and a failing or capped run unlists nothing", async () => {
    const route = "/wp-json/tribe/events/v1/events";
    const { origin, pages, requests } = await loopbackSite({
      [`${route}?per_page=50`]: {
        events: [restEvent(1, "Jazz Night", "2030-06-07T20:00"), 7],
        next_rest_url: `http://behind.invalid${route}?page=2`,
      },
      [`${route}?page=2`]: { events: [restEvent(2, "Folk Night", "2030-06-08T20:00")] },
    });
    const source = { type: "events-calendar", url: origin };
    const { cleaned, state } = await fetched(source);
    expect(cleaned).toMatchObject({
      events: [{}, {}],
      skipped: [{ cause: "unreadable" }],
      covers: { from: expect.any(Number) },
    });
    requests.length = 0;
    expect((await fetched(source, { state })).cleaned).toBeNull();
    expect(requests.map(({ status }) => status)).toEqual([404, 304, 304]);

    const cutShort = {
      cleaned: { events: [{}], covers: null },
      warnings: [expect.stringContaining("Page 2 was not read")],
    };
    expect(await fetched(source, { settings: { mostPages: 1 } })).toMatchObject(cutShort);
    pages[`${route}?page=2`] = "{";
    expect(await fetched(source, { state })).toMatchObject(cutShort);
  });
});

describe("Squarespace", () => {
  const website = { siteTitle: "Owl Club", baseUrl: "https://owls.example.org" };
  const read = (more: object) =>
    readWith(
      readCollection,
      JSON.stringify({ website, upcoming: [squarespaceEvent("a", "Jazz Night", "2030-06-07T18:00Z", more)] }),
    );

  test("the template's position, stray milliseconds and an empty picture are not believed", () => {
    expect(read({ assetUrl: "https://example.org/static/1/", contentType: "text/html" }).events).toMatchObject([
      {
        startsAt: Date.parse("2030-06-07T18:00Z"),
        cityId: "berlin",
        approximate: true,
        imageUrl: null,
        organiser: "Owl Club",
      },
    ]);
  });

  test("a map that was moved counts, though its marker was not", () => {
    const location = {
      mapLat: 52.5,
      mapLng: 13.4,
      markerLat: 40.7207559,
      markerLng: -74.0007613,
      addressTitle: "Blue Hall",
    };
    expect(read({ location }).events).toMatchObject([{ lat: 52.5, venueName: "Blue Hall", approximate: false }]);
  });

  test("a blog is a failure", () => {
    expect(() => readWith(readCollection, '{"items": [{"title": "News"}]}')).toThrow("not a Squarespace events page");
  });

  test("the page's JSON is asked for, and paging stops at past events", async () => {
    const { origin, takeAsked } = await loopbackSite({
      "/events?format=json": {
        upcoming: [squarespaceEvent("a", "Jazz Night", "2030-06-07T18:00Z")],
        pagination: { nextPageUrl: "/events?offset=1" },
      },
      "/events?offset=1&format=json": {
        upcoming: [squarespaceEvent("b", "Folk Night", "2030-06-08T18:00Z")],
        past: [squarespaceEvent("c", "Old Night", "2030-01-08T18:00Z")],
        pagination: { nextPageUrl: "/events?offset=2" },
      },
    });
    const { cleaned } = await fetched({ type: "squarespace", url: `${origin}/events` });
    expect(startsOf(cleaned!)).toEqual(["2030-06-07T18:00", "2030-06-08T18:00"]);
    expect(cleaned!.events[0]!.officialUrl).toBe(`${origin}/events/a`);
    expect(takeAsked()).toHaveLength(3);
  });
});

describe("a declared character set", () => {
  const title = "Café Müller";
  const documents = {
    ical: calendarOf([[title, "2030-06-07T20:00"]]),
    json: JSON.stringify([{ title, startsAt: "2030-06-07" }]),
    jsonld: eventData(title, "2030-06-07"),
    csv: `Title,Date\n${title},2030-06-07`,
  };

  test.each(Object.entries(documents))("in the header or the entry decodes %s", async (type, text) => {
    const bytes = Buffer.from(text, "latin1");
    const { origin } = await loopbackSite({
      "/": (response: ServerResponse) =>
        response.writeHead(200, { "content-type": 'text/plain; charset="ISO-8859-1"' }).end(bytes),
    });
    expect((await fetched({ type, url: origin })).cleaned?.events).toMatchObject([{ title }]);
    const path = await scratchFile("saved", bytes);
    expect((await fetched({ type, path, charset: "windows-1252" })).cleaned?.events).toMatchObject([{ title }]);
  });

  test("in a page's head decodes it, with Windows' quotation marks as browsers do", async () => {
    const page = Buffer.from(`<meta charset="iso-8859-1">${eventData("\x93Café\x94 Jazz", "2030-06-07")}`, "latin1");
    const { cleaned } = await fetched({ type: "jsonld", path: await scratchFile("page.html", page) });
    expect(cleaned?.events).toMatchObject([{ title: "“Café” Jazz" }]);
  });
});
