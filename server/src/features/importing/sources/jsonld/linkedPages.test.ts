import type { ServerResponse } from "node:http";
import { expect, test } from "vitest";
import { eventData, linksTo, loopbackSite } from "../../../../../testing/sites";
import { entryWith, loopbackServer, now } from "../../../../../testing/sources";
import { DAY, HOUR, shifted } from "../../../../infrastructure/time";
import type { SourceSettings, SourceState } from "..";
import { readSource } from "../../running/readSource";

const BANDS = ["Owls", "Larks", "Wrens", "Herons", "Swifts", "Rooks"];
const picture = (path: string) => `<meta property="og:image" content="${path}">`;
const gig = (index: number, more: object = {}) => eventData(`The ${BANDS[index]}`, `2030-06-1${index}T20:00`, more);
const answer =
  (status: number, headers = {}) =>
  (response: ServerResponse) =>
    response.writeHead(status, headers).end();

/** A list of two pages that links to six gigs. Each read remembers the last, as the schedule does. */
async function programme(settings: SourceSettings = {}) {
  const site = await loopbackSite({
    "/whats-on": `<nav>${linksTo("/about")}</nav>${linksTo("/e/0", "e/1#tickets", "/e/2?utm_source=list", "/menu.pdf")}<a href="?page=2">Next ›</a>`,
    "/whats-on?page=2": linksTo("/e/3", "/e/4", "/e/5"),
    ...Object.fromEntries(BANDS.map((_, index) => [`/e/${index}`, gig(index)])),
  });
  let state: SourceState | undefined;
  async function read(after = 0) {
    const entry = entryWith({ type: "jsonld", url: `${site.origin}/whats-on` });
    const reading = await readSource({ entry, now: shifted(now, after), settings, state });
    state = JSON.parse(JSON.stringify(reading.state));
    return { ...reading, ...reading.cleaned, titles: reading.cleaned?.events.map(({ title }) => title) };
  }
  return { ...site, read };
}

test("a list's links and next pages are followed, each once, and its menus are not", async () => {
  const { read, takeAsked, origin } = await programme();
  const { events, covers } = await read();
  expect(events).toMatchObject(BANDS.map((_, index) => ({ officialUrl: `${origin}/e/${index}` })));
  expect(covers).not.toBeNull();
  expect(takeAsked()).toEqual([
    "/robots.txt",
    "/whats-on",
    "/whats-on?page=2",
    ...BANDS.map((_, index) => `/e/${index}`),
  ]);
});

test("an unchanged site costs a few conditional requests, and every page is checked once a day", async () => {
  const { read, requests, takeAsked, pages } = await programme();
  await read();
  takeAsked();
  expect((await read(HOUR)).cleaned).toBeNull();
  expect(requests.map(({ status }) => status)).toEqual([404, 304, 304, 304, 304]);

  pages["/e/5"] = gig(5, { eventStatus: "EventCancelled" });
  expect((await read(DAY)).events?.at(-1)).toMatchObject({ status: "cancelled" });
});

test("a link whose words change is read at once, and one that leaves the list takes its event along", async () => {
  const { read, pages } = await programme();
  await read();
  pages["/whats-on?page=2"] = `${linksTo("/e/3")}<li>${linksTo("/e/5")} Moved!</li>`;
  pages["/e/5"] = gig(5, { startDate: "2030-06-20T20:00" });
  const { events, titles } = await read(HOUR);
  expect(titles).not.toContain("The Swifts");
  expect(events?.at(-1)?.startsAt).toBe(Date.parse("2030-06-20T18:00Z"));
});

test("a capped run unlists nothing, and the next goes on from there", async () => {
  const { read } = await programme({ mostPages: 6 });
  expect(await read()).toMatchObject({
    events: { length: 4 },
    covers: null,
    warnings: [expect.stringContaining("6 pages at most")],
  });
  expect(await read(HOUR)).toMatchObject({ events: { length: 6 }, covers: { from: expect.any(Number) }, warnings: [] });
});

test("a bad page is skipped with its reason; one that fails for now keeps its event and unlists nothing", async () => {
  const { read, pages } = await programme();
  pages["/robots.txt"] = "User-agent: *\nDisallow: /e/1";
  delete pages["/e/0"];
  expect(await read()).toMatchObject({
    events: { length: 4 },
    skipped: [
      { title: "/e/0", reason: "The page answered 404." },
      { title: "/e/1", reason: expect.stringContaining("robots.txt") },
    ],
    covers: { from: expect.any(Number) },
  });
  pages["/e/2"] = answer(500);
  expect(await read(DAY)).toMatchObject({ events: { length: 4 }, skipped: { length: 3 }, covers: null });
});

test("a site that answers 429 is left alone for the rest of the run", async () => {
  const { read, pages, takeAsked } = await programme();
  pages["/e/1"] = answer(429);
  expect(await read()).toMatchObject({ titles: ["The Owls"], covers: null });
  expect(takeAsked().at(-1)).toBe("/e/1");
});

test("no link, next page or redirect reaches another private address", async () => {
  const inside = await loopbackSite({ "/e/9": gig(0) });
  const { read, pages } = await programme();
  pages["/whats-on"] =
    `${linksTo("/e/0", "/e/1", `${inside.origin}/e/9`)}<link rel="next" href="${inside.origin}/list">`;
  pages["/e/0"] = answer(302, { location: `${inside.origin}/e/9` });
  expect(await read()).toMatchObject({
    titles: ["The Larks"],
    skipped: [{ reason: expect.stringContaining("private network") }],
  });
  expect(inside.requests).toEqual([]);
});

test("a page's picture is its event's, unless the site shows it elsewhere too", async () => {
  const { read, pages, origin } = await programme();
  pages["/whats-on?page=2"] += picture("/front.jpg");
  ["/owls.jpg", "/shared.jpg", "/shared.jpg", "/front.jpg", "/site-logo.png"].forEach(
    (path, index) => (pages[`/e/${index}`] += picture(path)),
  );
  pages["/e/5"] = gig(5, { image: "own.jpg" }) + picture("/rooks.jpg");
  expect((await read()).events?.map(({ imageUrl }) => imageUrl)).toEqual([
    `${origin}/owls.jpg`,
    null,
    null,
    null,
    null,
    `${origin}/e/own.jpg`,
  ]);
});

test("links of a kind that never leads to an event are given up", async () => {
  const { read, pages, takeAsked } = await programme();
  const posts = Array.from({ length: 40 }, (_, index) => `/blog/post-${index}`);
  pages["/whats-on"] = linksTo(...posts, "/e/0");
  for (const post of posts) pages[post] = "<p>News</p>";
  expect(await read()).toMatchObject({ titles: ["The Owls"], covers: { from: expect.any(Number) } });
  expect(takeAsked().filter((path) => path.startsWith("/blog"))).toHaveLength(12);
});

test("a host gets one request at a time, from all its sources, a Crawl-delay apart", async () => {
  const [arrivals, open] = [[] as number[], { now: 0, most: 0 }];
  const origin = await loopbackServer(({ url }, response) => {
    open.most = Math.max(open.most, ++open.now);
    if (url !== "/robots.txt") arrivals.push(performance.now());
    setImmediate(() => {
      open.now--;
      response.end(
        url === "/robots.txt"
          ? "User-agent: *\nCrawl-delay: 0.05"
          : url!.startsWith("/e/")
            ? gig(0)
            : linksTo("/e/0", "/e/1"),
      );
    });
  });
  await Promise.all(
    ["/a", "/b"].map((path) =>
      readSource({ entry: entryWith({ type: "jsonld", url: origin + path }), now, settings: {} }),
    ),
  );
  expect([arrivals.length, open.most]).toEqual([6, 1]);
  // A floor, which a busy machine can only raise.
  expect(Math.min(...arrivals.slice(1).map((time, index) => time - arrivals[index]!))).toBeGreaterThanOrEqual(50);
});

test("an event that the list gives in full is not fetched, and one that it only names or dates is", async () => {
  const { read, pages, takeAsked } = await programme();
  const preview = (index: number, startDate?: string) =>
    gig(index, { url: `/e/${index}`, startDate, location: undefined });
  pages["/whats-on"] =
    gig(0, { url: "/e/0" }) + preview(1, "2030-06-11") + preview(2) + linksTo("/e/0", "?genre=jazz", "/contact");
  const full = { hasTime: true, venueName: "Blue Hall", otherProviderIds: [] };
  expect(await read()).toMatchObject({ events: [full, full, full], skipped: [] });
  expect(takeAsked()).toEqual(["/robots.txt", "/whats-on", "/e/1", "/e/2"]);
});

test("a list whose next page is gone unlists nothing", async () => {
  const { read, pages } = await programme();
  pages["/whats-on?page=2"] = answer(404);
  expect(await read()).toMatchObject({ events: { length: 3 }, covers: null });
});
