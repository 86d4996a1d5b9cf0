import { describe, expect, test } from "vitest";
import { entryWith, loopbackServer, now, readWith, startsOf } from "../../../../../testing/sources";
import { openSource } from "..";
import { readPage } from "./page";

const gig = { "@type": "MusicEvent", name: "Night Owls", startDate: "2030-06-07T20:00:00+02:00", url: "/e/1" };
const hall = { "@type": "Place", name: "Blue Hall", address: "Weg 5, Berlin" };
const script = (block: unknown) =>
  `<script type="application/ld+json">${typeof block === "string" ? block : JSON.stringify(block)}</script>`;
const read = (...blocks: unknown[]) =>
  readWith(readPage, `<html><body>${blocks.map(script).join("\n")}</body></html>`, { type: "jsonld" });

test.each<[string, unknown]>([
  ["a list", [{ ...gig, location: hall }]],
  [
    "a graph with references",
    {
      "@graph": [
        { ...gig, location: { "@id": "#hall" } },
        { ...hall, "@id": "#hall" },
      ],
    },
  ],
  [
    "an item list",
    { "@type": "ItemList", itemListElement: [{ "@type": "ListItem", item: { ...gig, location: hall } }] },
  ],
  ["a place", { ...hall, event: [gig] }],
  [
    "a greater event",
    { "@type": "Festival", name: "Owl Days", startDate: "2030-06-06", location: hall, subEvent: gig },
  ],
  ["capitals", { ...gig, Location: hall }],
  [
    "CDATA and raw line breaks",
    `//<![CDATA[\n${JSON.stringify({ ...gig, location: hall }).replace("Night ", "Night\n")}\n//]]>`,
  ],
])("an event is found in %s", (_, block) => {
  expect(read(block).events).toMatchObject([
    { title: "Night Owls", venueName: "Blue Hall", category: "concert", officialUrl: "https://example.org/e/1" },
  ]);
});

test.each<[object, object]>([
  [{ eventStatus: "http://schema.org/EventCancelled" }, { status: "cancelled" }],
  [{ eventStatus: "EventRescheduled" }, { status: "scheduled" }],
  [{ duration: "PT2H" }, { endsAt: Date.parse("2030-06-07T20:00Z") }],
  [{ image: [{ "@type": "ImageObject", url: "/a.jpg" }] }, { imageUrl: "https://example.org/a.jpg" }],
  [{ location: { ...hall, geo: { latitude: "52.5", longitude: "13.4" } } }, { lat: 52.5, approximate: false }],
  [
    { location: { name: "-", address: { streetAddress: null, addressLocality: "Potsdam" } } },
    { venueName: "", cityId: "potsdam" },
  ],
  [
    { location: [{ "@type": "VirtualLocation" }, hall], eventAttendanceMode: "MixedEventAttendanceMode" },
    { venueName: "Blue Hall" },
  ],
])("%j gives %o", (given, expected) => expect(read({ ...gig, ...given }).events).toMatchObject([expected]));

test.each([
  [{ eventStatus: "https://schema.org/EventPostponed" }, "postponed"],
  [{ eventAttendanceMode: "https://schema.org/OnlineEventAttendanceMode" }, "online"],
  [{ location: { "@type": "VirtualLocation" } }, "online"],
  [{ startDate: undefined }, "no_date"],
])("%j is skipped as %s", (given, cause) => expect(read({ ...gig, ...given }).skipped).toMatchObject([{ cause }]));

test("a summer offset on a winter date leaves the clock time standing, and UTC is believed", () => {
  const result = read({ ...gig, startDate: "2030-12-07T20:00+02:00" }, { ...gig, startDate: "2030-12-08T20:00Z" });
  expect(startsOf(result)).toEqual(["2030-12-07T19:00", "2030-12-08T20:00"]);
});

test("dates and acts that share a link stay apart", () => {
  expect(read(gig, gig, { ...gig, startDate: "2030-06-08" }, { ...gig, name: "Day Larks" }).events).toHaveLength(3);
});

test("an invalid block is skipped alone, and then absence proves nothing", () => {
  expect(read('{"@type": "Event", ', gig)).toMatchObject({
    events: [{}],
    skipped: [{ cause: "unreadable" }],
    covers: null,
  });
});

test("a page without events warns, however deeply it nests", () => {
  const page = `<!-- ${script(gig)} -->${"<div>".repeat(200_000)}${script("[".repeat(50_000) + "]".repeat(50_000))}`;
  expect(readWith(readPage, page)).toMatchObject({
    events: [],
    warnings: [expect.stringContaining("no schema.org events")],
  });
});

describe("robots.txt", () => {
  async function visit(status: number, robots: string, path = "/events") {
    const asked: string[] = [];
    const origin = await loopbackServer(({ url }, response) => {
      asked.push(url!);
      if (url === "/robots.txt") response.writeHead(status).end(robots);
      else if (url === "/old") response.writeHead(301, { location: "/events" }).end();
      else response.end(script(gig));
    });
    const source = openSource(entryWith({ type: "jsonld", url: origin + path }), { allowedAddresses: ["127.0.0.1"] });
    const outcome = await source.fetch({ now }).then(() => "read", String);
    return { outcome, pageWasAsked: asked.includes("/events") };
  }

  test.each([
    [404, ""],
    [200, "User-agent: *\nDisallow: /admin"],
    [200, "User-agent: *\nDisallow: /\n\nUser-agent: event-meetup-dating\nAllow: /"],
  ])("%i %j lets the page be read", async (status, robots) => {
    expect(await visit(status, robots)).toEqual({ outcome: "read", pageWasAsked: true });
  });

  test.each([
    [200, "\ufeffUser-agent: *\r\nDisallow: /ev", "/events"],
    [200, "User-agent: event-meetup-dating\nDisallow: /", "/events"],
    [200, "User-agent: *\nDisallow: /events", "/old"],
    [503, "", "/events"],
  ])("%i %j keeps us from %s", async (status, robots, path) => {
    expect(await visit(status, robots, path)).toEqual({
      outcome: expect.stringContaining("robots.txt"),
      pageWasAsked: false,
    });
  });
});
