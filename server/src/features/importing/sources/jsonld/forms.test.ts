import { describe, expect, test } from "vitest";
import { eventData } from "../../../../../testing/sites";
import { readWith, startsOf } from "../../../../../testing/sources";
import { readPage } from "./page";

const read = (page: string) => readWith(readPage, page, { type: "jsonld" });

describe("microdata", () => {
  const item = `<li itemscope itemtype="https://schema.org/MusicEvent" itemref="hall">
    <a itemprop="url" href="/e/1"><b itemprop="name">Night &amp; Day</b></a><img itemprop="image" src="/1.jpg">
    <time itemprop="startDate" datetime="2030-06-07T20:00">Friday</time><p itemprop="description">One<br>Two
    <div itemprop="organizer" itemscope><span itemprop="name">Owl Club</span></div>`;
  const hall = `<div id="hall" itemprop="location" itemscope itemtype="http://schema.org/Place"><i itemprop="name">Blue Hall</i>
    <p itemprop="geo" itemscope><meta itemprop="latitude" content="52.5"><meta itemprop="longitude" content="13.4"></div>`;

  test("is read with nested and referenced items, and tags left open", () => {
    const other = item.replace("Night &amp; Day", "Folk Evening").replace("06-07", "06-08");
    const shared = { venueName: "Blue Hall", lat: 52.5, organiser: "Owl Club", description: "One\nTwo" };
    expect(read(`<ul>${item}</li>${other}</ul>${hall}`).events).toMatchObject([
      {
        ...shared,
        title: "Night & Day",
        officialUrl: "https://example.org/e/1",
        imageUrl: "https://example.org/1.jpg",
      },
      { ...shared, title: "Folk Evening" },
    ]);
  });

  test("fills the gaps of the same event's JSON-LD", () => {
    expect(read(eventData("Night & Day", "2030-06-07T20:00+02:00") + item).events).toMatchObject([
      { addressText: "Uferweg 5, Berlin", organiser: "Owl Club", otherProviderIds: [] },
    ]);
  });

  test("items that refer to each other end", () => {
    const loop =
      '<div id="a" itemprop="about" itemscope itemref="b"></div><div id="b" itemprop="about" itemscope itemref="a"></div>';
    expect(read(loop).events).toEqual([]);
  });
});

test("organiser, audience and genres are passed on", () => {
  const more = {
    organizer: [{ name: "Owl Club" }],
    typicalAgeRange: "21-",
    audience: { audienceType: "Adults" },
    keywords: "live, late",
    performer: { genre: "Jazz" },
  };
  expect(read(eventData("Night Owls", "2030-06-07", more)).events).toMatchObject([
    { organiser: "Owl Club", audience: ["Adults", "ages 21+"], genres: ["Music", "Jazz", "live", "late"] },
  ]);
});

describe("eventSchedule", () => {
  const series = (eventSchedule: object) => read(eventData("Jazz Night", "", { eventSchedule }));
  const weekly = {
    startDate: "2030-10-19",
    endDate: "2030-11-04",
    repeatFrequency: "P1W",
    byDay: "https://schema.org/Monday",
    startTime: "19:00",
  };

  test.each<[string, object, string[]]>([
    ["keeps its clock time over a change of offset, to its last day", weekly, ["10-21T17", "10-28T18", "11-04T18"]],
    ["leaves out exceptions", { ...weekly, exceptDate: ["2030-10-28"] }, ["10-21T17", "11-04T18"]],
    ["counts from its first real date", { ...weekly, endDate: undefined, repeatCount: 2 }, ["10-21T17", "10-28T18"]],
    ["has its own zone", { ...weekly, repeatCount: 1, scheduleTimezone: "Europe/London" }, ["10-21T18"]],
    [
      "knows weeks of the month",
      { ...weekly, startDate: "2030-10-01", repeatFrequency: "P1M", byMonthWeek: 1 },
      ["10-07T17", "11-04T18"],
    ],
    [
      "may be single dates",
      [{ startDate: "2030-07-01", startTime: "20:00:00" }, { startDate: "2030-07-09T21:00" }],
      ["07-01T18", "07-09T19"],
    ],
  ])("%s", (_, schedule, starts) =>
    expect(startsOf(series(schedule))).toEqual(starts.map((start) => `2030-${start}:00`)),
  );

  test("an end before the start is on the next day", () => {
    expect(series({ ...weekly, endTime: "01:00" }).events[0]).toMatchObject({
      endsAt: Date.parse("2030-10-21T23:00Z"),
    });
  });

  test("one without an end stops at the horizon", () => {
    expect(series({ byDay: "Friday", startTime: "20:00" }).events).toHaveLength(52);
  });

  test.each([
    { repeatFrequency: "PT1H" },
    { repeatFrequency: "often" },
    { startDate: undefined, repeatFrequency: "P2W" },
  ])("%j is skipped with its reason", (more) =>
    expect(series({ ...weekly, ...more })).toMatchObject({
      events: [],
      skipped: [{ cause: "unreadable" }],
      covers: null,
    }),
  );
});

test.each<[string, object?]>([
  ["Jun 7, 2030 8:00 PM"],
  ["Fri Jun 07 2030 14:00:00 GMT-0400 (Eastern Daylight Time)"],
  ["Fri, 07 Jun 2030 18:00:00 +0000"],
  ["2030-06-07T20:00:00CEST"],
  ["2030-06-07T20:00:00+02:00[Europe/Berlin]"],
  ["2030-06-07", { doorTime: "20:00" }],
])("the start %s %j is read", (start, more) =>
  expect(startsOf(read(eventData("Folk Evening", start, more)))).toEqual(["2030-06-07T18:00"]),
);

test.each(["06/07/2030 20:00", "Fri 7 June", "7 June 2030 8:00"])("the start %s has two readings", (start) =>
  expect(read(eventData("Folk Evening", start)).skipped).toMatchObject([{ cause: "unreadable" }]),
);

test("a programme that has emptied says so of every date", () => {
  expect(read("<p>Nothing is on.</p>").covers).not.toBeNull();
  expect(read(eventData("Folk Evening", "2030-01-07T20:00")).covers).not.toBeNull();
});
