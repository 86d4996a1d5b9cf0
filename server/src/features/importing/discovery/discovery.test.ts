import { describe, expect, test } from "vitest";
import { calendarOf, eventData, linksTo, loopbackSite, restEvent, squarespaceEvent } from "../../../../testing/sites";
import { entryWith, now } from "../../../../testing/sources";
import { parseHtml } from "../sources/html";
import { discoverSite } from ".";
import { nameOfSite } from "./documents";
import { waysIn } from "./pageWays";
import { productsAt } from "./products";

const pageOf = (url: string, text: string) => ({ url, text, html: parseHtml(text, url) });

describe("the address of a product's feed", () => {
  const google = "https://calendar.google.com/calendar/ical/abc%40group.calendar.google.com/public/basic.ics";

  test.each([
    ["https://www.meetup.com/de-DE/night-owls/events/?type=upcoming", "https://www.meetup.com/night-owls/events/ical/"],
    ["https://tockify.com/night.owls/agenda", "https://tockify.com/api/feeds/ics/night.owls"],
    ["https://luma.com/embed/calendar/cal-abc123/events", "https://api.lu.ma/ics/get?entity=calendar&id=cal-abc123"],
    ["https://owls.libcal.com/calendar?cid=12&t=m", "https://owls.libcal.com/ical_subscribe.php?src=p&cid=12"],
    [
      "https://calendar.google.com/calendar/embed?src=abc%40group.calendar.google.com&src=en.usa%23holiday%40group.v.calendar.google.com",
      google,
    ],
    [`https://calendar.google.com/calendar/u/0?cid=${btoa("abc@group.calendar.google.com")}`, google],
    [
      "https://docs.google.com/spreadsheets/d/e/2PACX/pubhtml?gid=7",
      "https://docs.google.com/spreadsheets/d/e/2PACX/pub?output=csv&gid=7",
    ],
    [
      "https://docs.google.com/spreadsheets/d/1ab/edit#gid=7",
      "https://docs.google.com/spreadsheets/d/1ab/export?format=csv&gid=7",
    ],
  ])("follows from %s", (address, feed) => expect(productsAt(address).map(({ url }) => url)).toEqual([feed]));

  test.each([
    [
      "/",
      '<iframe src="https://calendar.google.com/calendar/embed?ctz=UTC&amp;src=abc@group.calendar.google.com"></iframe>',
      google,
    ],
    ["/", '<div data-tockify-calendar="owls"></div>', "https://tockify.com/api/feeds/ics/owls"],
    ["/", '<a href="webcal://feeds.example.net/owls">Subscribe</a>', "https://feeds.example.net/owls"],
    ["/", '<link rel="alternate" type="text/calendar" href="/all">', "/all"],
    ["/", '<link rel="alternate" href="/blog/wp-json/tribe/events/v1/">', "/blog/wp-json/tribe/events/v1/events"],
    [
      "/",
      '<link rel="https://api.w.org/" href="/?rest_route=/"><body class="tribe-events">',
      "/?rest_route=/tribe/events/v1/events",
    ],
    ["/calendar", "<script>var springSpace = { baseCalendarId: 12 }</script>", "/ical_subscribe.php?src=p&cid=12"],
    ["/group/owls", "Powered by Localist", "/group/owls/calendar.ics"],
    ["/place/hall", "Powered by Gancio", "/feed/ics/place/hall"],
    [
      "/",
      "<gancio-events baseurl='https://agenda.example.net/'></gancio-events>",
      "https://agenda.example.net/feed/ics",
    ],
    ["/@owls", "<noscript>Mobilizon needs JavaScript</noscript>", "/@owls/feed/ics"],
    [
      "https://luma.com/owls",
      '{"calendar":{"api_id":"cal-abcdefghij12345"}}',
      "https://api.lu.ma/ics/get?entity=calendar&id=cal-abcdefghij12345",
    ],
  ])("is found at %s in %s", (address, text, feed) => {
    const whole = (path: string) => new URL(path, "https://example.org").href;
    expect(waysIn(pageOf(whole(address), text))[0]?.url).toBe(whole(feed));
  });
});

test.each([
  ['<meta property="og:site_name" content="Blue Hall"><title>Tonight</title>', "Blue Hall"],
  ["<title>Live music in Berlin | The Blue Hall</title>", "The Blue Hall"],
  [
    '<meta property="og:site_name" content="Eventbrite"><title>Events - Owls &amp; Larks | Eventbrite</title>',
    "Owls & Larks",
  ],
])("%s names the site", (text, name) => expect(nameOfSite(pageOf("https://bluehall.example.org/", text))).toBe(name));

describe("a site", () => {
  const dates: [string, string][] = [
    ["Jazz Night", "2030-06-07T20:00"],
    ["Folk Night", "2030-06-08T20:00"],
    ["Soul Night", "2030-06-09T20:00"],
  ];
  const rest = { events: dates.map(([title, start], id) => restEvent(id, title, start)) };

  async function discover(pages: Parameters<typeof loopbackSite>[0], path = "/") {
    const site = await loopbackSite(pages);
    const found = await discoverSite([site.origin + path], { draft: entryWith(), now });
    const best = found.successes[0]?.entry;
    return { ...site, ...found, best: best && `${best.type} ${best.url!.replace(site.origin, "")}` };
  }

  test("is read by the way with the most events, and no page is asked for twice", async () => {
    const { best, takeAsked, label } = await discover({
      "/": `<title>Blue Hall</title><nav><a href="/programme">What's on</a></nav><a href="/few.ics">iCal</a>`,
      "/few.ics": calendarOf(dates.slice(1)),
      "/programme": linksTo("/e/0", "/e/1", "/e/2"),
      ...Object.fromEntries(dates.map((date, index) => [`/e/${index}`, eventData(...date)])),
    });
    expect([best, label]).toEqual(["jsonld /programme", "Blue Hall"]);
    const asked = takeAsked();
    expect(asked).toEqual([...new Set(asked)]);
  });

  test("is read by the fuller of two ways with the same events, also when the other was pasted", async () => {
    const pages = {
      "/feed.ics": calendarOf(dates, "PRODID:-//Hall - ECPv6.9//EN\r\nX-WR-CALNAME:Blue Hall"),
      "/wp-json/tribe/events/v1/events": rest,
    };
    expect(await discover(pages, "/feed.ics")).toMatchObject({
      best: "events-calendar /wp-json/tribe/events/v1/events",
      label: "Blue Hall",
    });
  });

  test("that shows no mark is tried at the usual addresses", async () => {
    expect((await discover({ "/": "<p>Hello</p>", "/feed/ics": calendarOf(dates) })).best).toBe("ical /feed/ics");
  });

  test("on Squarespace is read as JSON, or by its pages where robots.txt forbids that", async () => {
    const pages = {
      "/gigs": `<!-- This is Squarespace. -->${linksTo("/gigs/a")}`,
      "/gigs/a": eventData(...dates[0]!),
      "/gigs?format=json": { upcoming: dates.map(([title, start]) => squarespaceEvent(title, title, `${start}Z`)) },
    };
    expect((await discover(pages, "/gigs")).best).toBe("squarespace /gigs");
    const { best, takeAsked } = await discover(
      { ...pages, "/robots.txt": "User-agent: *\nDisallow:/*?format=json" },
      "/gigs",
    );
    expect([best, takeAsked().includes("/gigs?format=json")]).toEqual(["jsonld /gigs", false]);
  });

  test("is not read by one event's calendar, a forbidden one, or one at a private address", async () => {
    const inside = await loopbackSite({ "/all.ics": calendarOf(dates) });
    const { successes, trials } = await discover({
      "/": linksTo("/1.ics", "/secret/all.ics", `${inside.origin}/all.ics`),
      "/robots.txt": "User-agent: *\nDisallow: /secret",
      "/1.ics": calendarOf(dates.slice(0, 1)),
      "/secret/all.ics": calendarOf(dates),
    });
    expect([successes, inside.requests]).toEqual([[], []]);
    for (const cause of ["one event", "robots.txt", "private network"])
      expect(trials).toContainEqual(expect.objectContaining({ failure: expect.stringContaining(cause) }));
  });
});

describe("from a home page", () => {
  const gig = eventData("The Owls", "2030-06-07T20:00");
  async function waysFound(pages: Record<string, string>) {
    const { origin } = await loopbackSite(pages);
    const { successes } = await discoverSite([`${origin}/`], { draft: entryWith(), now });
    return successes.map(({ where }) => where.replace(origin, ""));
  }

  test.each([
    "<nav><a href='/now'>What’s On</a></nav>",
    "<nav><a href='/now'>Tickets</a></nav>",
    "<iframe src='/now'></iframe>",
    "<nav><a href='/events'>Events</a></nav>",
    "<meta http-equiv='Refresh' content='0; URL=/now'>",
  ])("%s leads to the programme", async (home) => {
    const list = linksTo("/now?view=detail&nr=7");
    const pages = { "/": home, "/events": "<iframe src='/now'></iframe>", "/now": list, "/now?view=detail&nr=7": gig };
    expect(await waysFound(pages)).toEqual(["/now"]);
  });

  test("one event's own calendar file is no source", async () => {
    const owls = calendarOf([["The Owls", "2030-06-07T20:00"]]);
    expect(await waysFound({ "/": "<a href='/owls.ics'>Add to calendar</a>", "/owls.ics": owls })).toEqual([]);
  });
});
