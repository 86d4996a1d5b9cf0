import { createHash } from "node:crypto";
import { readdirSync } from "node:fs";
import { dirname, join } from "node:path";
import { describe, expect, test } from "vitest";
import { entryWith } from "../../../../testing/sources";
import { previewEvents } from "../../catalogue";
import { readSource } from "../running/readSource";

// The feeds belong to their publishers, so they are not in the repository. FEEDS_DIR names a folder of them.
const folder = process.env.FEEDS_DIR ?? "";

type Expected = {
  cityId: string;
  now: string;
  events: number;
  cancelled?: number;
  skipped?: object;
  among?: object[];
  settings?: object;
};

const at = (utc: string, more: object = {}) => ({ startsAt: Date.parse(`${utc}Z`), ...more });
const near = (lat: number, lng: number) => ({
  lat: expect.closeTo(lat, 2),
  lng: expect.closeTo(lng, 2),
  approximate: false,
});
/** A publisher's words stand here as the start of their SHA-256. */
const textWithDigest = (start: string) =>
  expect.toSatisfy((text: string) => createHash("sha256").update(text).digest("hex").startsWith(start));
const somewhereIn = (cityId: string) => ({ cityId, approximate: true });

// prettier-ignore
const FEEDS: Record<string, Expected> = {
  "ical/aggregator-barrel-proof.ics": { cityId: "santa-rosa-ca", now: "2026-02-09", events: 5,
    among: [at("2026-02-11T01:00", { venueName: textWithDigest("31eabe2079"), ...somewhereIn("santa-rosa-ca") })] },
  "ical/all-in-one-fablab-cottbus.ics": { cityId: "cottbus", now: "2018-01-01", events: 30, cancelled: 1, skipped: { past: 11 },
    among: [at("2018-01-04T16:45", { status: "cancelled" }), at("2018-01-06T13:00", near(51.769, 14.323)), at("2018-07-07T12:00", { title: textWithDigest("882efd4d51") })] },
  "ical/campuslabs-montclair.ics": { cityId: "newark", now: "2026-03-01", events: 273, cancelled: 7, skipped: { online: 17 },
    among: [at("2026-08-24T00:00", { title: textWithDigest("f0aaee507b"), status: "cancelled" })] },
  "ical/cinema-beacon.ics": { cityId: "seattle", now: "2026-03-24", events: 37,
    among: [at("2026-03-25T23:30", { title: textWithDigest("bb6d72a8c3"), venueName: textWithDigest("ba666d566d") })] },
  "ical/civicplus-roanoke.ics": { cityId: "roanoke", now: "2022-05-01", events: 7,
    among: [at("2022-07-04T01:30", { venueName: textWithDigest("cf07036581"), officialUrl: textWithDigest("a5d9c923dd") })] },
  "ical/events-calendar-grandview.ics": { cityId: "lancaster-pa", now: "2026-03-10", events: 9,
    among: [at("2026-03-14T22:00", somewhereIn("lancaster-pa"))] },
  "ical/events-calendar-nasher.ics": { cityId: "durham", now: "2026-03-09", events: 25, skipped: { online: 5 },
    among: [at("2026-03-10T18:00", near(35.999, -78.929))] },
  "ical/events-calendar-sonoma.ics": { cityId: "santa-rosa-ca", now: "2026-02-14", events: 14, skipped: { placeholder: 1 },
    among: [at("2026-02-16T07:59", { hasTime: false, ...near(38.61, -122.869) }), at("2026-03-18T01:00", somewhereIn("petaluma"))] },
  "ical/events-manager-birch.ics": { cityId: "manchester", now: "2023-09-19", events: 21, skipped: { placeholder: 29 },
    among: [at("2023-09-20T17:30", { title: textWithDigest("0676a19ad8"), venueName: "", addressText: "" })] },
  "ical/gancio-chile.ics": { cityId: "santiago", now: "2024-05-30", events: 3, skipped: { online: 1 },
    among: [at("2024-06-01T20:00", { venueName: textWithDigest("65c62c68dc"), ...somewhereIn("santiago") })] },
  "ical/google-brooks-note-winery.ics": { cityId: "petaluma", now: "2026-02-01", events: 56, skipped: { past: 109, cancelled_without_date: 1 },
    among: [at("2026-01-31T01:00", somewhereIn("petaluma"))] },
  "ical/livewhale-indiana.ics": { cityId: "bloomington-in", now: "2026-03-09", events: 14, cancelled: 1,
    among: [at("2026-03-19T18:00", { title: textWithDigest("10d719814d"), status: "cancelled" }), at("2026-04-16T18:00", { status: "scheduled", ...near(39.169, -86.52) })] },
  "ical/luma-nairobi-devops.ics": { cityId: "nairobi", now: "2025-06-01", events: 19, skipped: { past: 46, online: 1 },
    among: [at("2025-06-20T18:00", { venueName: textWithDigest("490d7c489c"), ...near(-1.253, 36.859) })] },
  "ical/meetup-board-gamers.ics": { cityId: "newark", now: "2026-03-16", events: 10,
    among: [at("2026-03-17T22:00", { endsAt: Date.parse("2026-03-18T01:30Z"), ...somewhereIn("newark") })] },
  "ical/meetup-old-format.ics": { cityId: "phoenix", now: "2011-11-01", events: 1,
    among: [at("2011-11-10T02:00", { venueName: textWithDigest("eda3f5fc10"), ...near(33.56, -111.9) })] },
  "ical/outlook-free-busy.ics": { cityId: "london", now: "2023-12-01", events: 0, skipped: { placeholder: 8 } },
  "ical/tockify-distillery.ics": { cityId: "toronto", now: "2026-01-04", events: 8,
    among: [at("2026-01-05T14:30", { title: textWithDigest("877e9ced1e"), imageUrl: expect.stringMatching(/^https:/) })] },

  "jsonld/cinema-veezi.html": { cityId: "seattle", now: "2026-02-14", events: 55,
    among: [at("2026-02-15T20:30", { title: textWithDigest("ceefc1fc1e"), endsAt: Date.parse("2026-02-15T22:36Z") })] },
  "jsonld/community-torbay.html": { cityId: "torquay", now: "2022-11-20", events: 1,
    among: [at("2022-11-25T23:59", { hasTime: false, officialUrl: expect.stringMatching(/25&time=/), ...somewhereIn("paignton") })] },
  "jsonld/eventbrite-organiser-manchester.html": { cityId: "manchester", now: "2024-10-01", events: 24,
    among: [at("2024-10-03T18:00", near(53.484, -2.231))] },
  "jsonld/graph-water-authority.html": { cityId: "detroit", now: "2025-11-01", events: 1, skipped: { online: 4 }, among: [at("2025-12-03T13:00")] },
  "jsonld/invalid-json-land-bank.html": { cityId: "chicago", now: "2019-09-01", events: 0, skipped: { unreadable: 1 } },
  "jsonld/museum-mopop.html": { cityId: "seattle", now: "2026-01-10", events: 3,
    among: [at("2026-01-17T18:00", { venueName: textWithDigest("1359a0f500") })] },
  "jsonld/outsavvy-series-cancelled.html": { cityId: "london", now: "2025-03-01", events: 10, cancelled: 2,
    among: [at("2025-09-11T18:00", { status: "cancelled", ...near(51.53, -0.057) })] },
  "jsonld/songkick-artist-tour.html": { cityId: "london", now: "2015-10-01", events: 12,
    among: [at("2015-10-26T19:00", { officialUrl: expect.stringMatching(/pavillion$/), ...near(51.536, 0.697) }), at("2015-11-16T18:30")] },
  "jsonld/venue-royal-room.html": { cityId: "seattle", now: "2026-05-01", events: 1,
    among: [at("2026-05-11T02:30", { title: expect.stringContaining("Folk, & Indian"), venueName: "" })] },
  "jsonld/wix-dogwood-no-dates.html": { cityId: "seattle", now: "2025-04-07", events: 0, skipped: { no_date: 7 } },

  "sites/events-calendar-rest.json": { cityId: "seattle", now: "2025-04-01", events: 12, settings: { type: "events-calendar" },
    among: [at("2025-04-04T19:00", { imageUrl: expect.stringMatching(/^https:/), ...near(47.602, -122.336) })] },
  "sites/microdata-list.html": { cityId: "seattle", now: "2026-03-31", events: 30, settings: { type: "jsonld" },
    among: [at("2026-04-02T00:00", { endsAt: Date.parse("2026-04-02T04:00Z") })] },
  "sites/squarespace-collection.json": { cityId: "london", now: "2022-10-26", events: 16, skipped: { past: 3 },
    settings: { type: "squarespace" }, among: [at("2022-10-26T18:00", somewhereIn("london"))] },

  "ticketmaster/event-by-id-2016.json": { cityId: "scranton", now: "2016-05-01", events: 0, skipped: { add_on: 1 } },
  "ticketmaster/search-2016-sparse.json": { cityId: "chicago", now: "2016-01-01", events: 16, skipped: { add_on: 4 },
    among: [at("2016-05-21T04:59", { hasTime: false, ...near(41.879, -87.625) }), somewhereIn("cancun")] },
  "ticketmaster/search-brisbane-2023.json": { cityId: "brisbane", now: "2023-09-01", events: 20,
    among: [at("2023-10-01T07:30", { title: textWithDigest("0614731193") }), at("2023-10-01T11:30", { title: textWithDigest("0614731193"), category: "comedy" })] },
  "ticketmaster/search-empty.json": { cityId: "chicago", now: "2023-09-01", events: 0 },
  "ticketmaster/search-one-result-2017.json": { cityId: "san-francisco", now: "2017-08-01", events: 1,
    among: [at("2017-08-14T02:00", { category: "concert", utcOffsetMinutes: -420 })] },
  "ticketmaster/search-raptors-2025.json": { cityId: "toronto", now: "2025-01-01", events: 14, skipped: { add_on: 5 },
    among: [at("2025-01-22T00:30", { otherProviderIds: Array(4).fill(expect.any(String)), ...near(43.644, -79.378) }), at("2025-02-01T17:00")] },
  "ticketmaster/search-san-francisco-cancelled.json": { cityId: "san-francisco", now: "2025-11-01", events: 40, cancelled: 1,
    among: [at("2026-09-09T03:00", { status: "cancelled" }), at("2025-11-17T03:00", { status: "scheduled" }), at("2026-03-26T06:59", { hasTime: false })] },
  "ticketmaster/search-us-2020.json": { cityId: "chicago", now: "2020-03-01", events: 20,
    among: [at("2020-03-08T19:30", { timeZone: "America/Los_Angeles", ...near(34.053, -118.265) })] },
};

const ERRORS = {
  "ticketmaster/error-400-paging-depth.json": "DIS1035",
  "ticketmaster/error-404-unknown-event.json": "DIS1004",
  "ticketmaster/error-429-quota.json": "QuotaViolation",
};

async function read(file: string, { cityId = "berlin", now = "2030-01-01", settings = {} }) {
  const entry = entryWith({ type: dirname(file), path: join(folder, file), cityId, ...settings });
  const { cleaned } = await readSource({ entry, now: new Date(now), settings: {} });
  // What is held is the classifier's matter: here every event that was read counts.
  const shown = new Map(previewEvents(cleaned!.events, entry).events.map((event) => [event.providerId, event]));
  const events = cleaned!.events.map((event) => ({
    ...event,
    approximate: event.precision !== "exact",
    category: shown.get(event.providerId)?.category,
  }));
  return { events, skipped: cleaned!.skipped };
}

describe.runIf(folder)("recorded feeds", () => {
  test("every file has an expectation", () => {
    const files = ["ical", "jsonld", "sites", "ticketmaster"].flatMap((type) =>
      readdirSync(join(folder, type)).map((name) => `${type}/${name}`),
    );
    expect(files.sort()).toEqual(Object.keys({ ...FEEDS, ...ERRORS }).sort());
  });

  test.each(Object.entries(FEEDS))("%s", async (file, expected) => {
    const { events, skipped } = await read(file, expected);
    const causes: Record<string, number> = {};
    for (const { cause } of skipped) causes[cause] = (causes[cause] ?? 0) + 1;
    const cancelled = events.filter(({ status }) => status === "cancelled").length;
    expect([events.length, cancelled, causes]).toEqual([
      expected.events,
      expected.cancelled ?? 0,
      expected.skipped ?? {},
    ]);
    for (const event of expected.among ?? []) expect(events).toContainEqual(expect.objectContaining(event));
    for (const { title, venueName, addressText, description } of events)
      expect([title, venueName, addressText, description].join(" ")).not.toMatch(
        /<\/?(?:p|a|br|span|div)\b|&(?:amp|nbsp|#\d+);|\\[n,]|\ufffd/,
      );
  });

  test.each(Object.entries(ERRORS))("%s is named as %s", async (file, code) => {
    await expect(read(file, {})).rejects.toThrow(code);
  });
});
