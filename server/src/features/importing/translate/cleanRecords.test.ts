import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { clean, entryWith, now, startsOf } from "../../../../testing/sources";
import type { RawRecord } from "../sources";
import { cleanRecords } from ".";

const one = (record: Partial<RawRecord>, settings?: object) => clean([record], settings).events[0];
const causeOf = (record: Partial<RawRecord>) => clean([record]).skipped[0]?.cause;

describe("times", () => {
  test.each([
    ["2030-06-07T20:00:00+01:00", "2030-06-07T19:00"],
    ["2030-06-07T20:00:00+0100", "2030-06-07T19:00"],
    ["2030-06-07T20:00:00.000Z", "2030-06-07T20:00"],
    ["2030-06-07 20:00:00", "2030-06-07T18:00"],
    ["2030-06-07 8:00 pm", "2030-06-07T18:00"],
    ["2030-06-07T20:00:00:00+00:00", "2030-06-07T20:00"],
    ["2030-6-7T20:00+5.5:00", "2030-06-07T14:30"],
    ["2030-12-07T20:00", "2030-12-07T19:00"],
    ["2030-10-27T02:30", "2030-10-27T00:30"],
    ["2031-03-30T02:30", "2031-03-30T01:30"],
  ])("%s in Berlin is %s UTC", (start, utc) => expect(startsOf(clean([{ start }]))).toEqual([utc]));

  test.each(["07/06/2030", "2030-02-30", "2030-06-07T25:00", "Friday"])("%s is named, not guessed at", (start) => {
    expect(clean([{ start }]).skipped).toMatchObject([{ cause: "unreadable", reason: expect.stringContaining(start) }]);
  });

  test("a time with no zone is the venue's, not the source's", () => {
    expect(startsOf(clean([{ lat: 40.75, lng: -73.99 }]))).toEqual(["2030-06-08T00:00"]);
    expect(one({ address: "1 High St, London, UK" })).toMatchObject({
      timeZone: "Europe/London",
      utcOffsetMinutes: 60,
    });
  });

  test("`localTimes` overrules an offset and a zone", () => {
    const records = [{ start: "2030-06-07T20:00Z" }, { start: "2030-06-08T20:00", timeZone: "UTC" }];
    expect(startsOf(clean(records, { localTimes: true }))).toEqual(["2030-06-07T18:00", "2030-06-08T18:00"]);
  });

  test.each([{ start: "2030-06-07" }, { start: "2030-06-07T00:00", end: "2030-06-07T23:59:59" }])(
    "%o has no time",
    (record) => {
      expect(one(record)).toMatchObject({ startsAt: Date.parse("2030-06-07T21:59Z"), hasTime: false, endsAt: null });
    },
  );

  test("an end before the start is dropped", () => expect(one({ end: "2030-06-07T19:00" })?.endsAt).toBeNull());

  test("events are kept from a day ago to the horizon", () => {
    const starts = ["2030-06-02T10:00Z", "2030-06-02T10:01Z", "2031-06-03T09:59Z", "2031-06-03T10:00Z", "1850-01-01"];
    expect(starts.map((start) => causeOf({ start }))).toEqual(["past", undefined, undefined, "beyond_horizon", "past"]);
  });

  test("a capped feed says nothing of its last date or later", () => {
    const records = [{ providerId: "a", title: "Quiz", start: "2030-07-01T18:00Z", end: "2030-07-05T18:00Z" }];
    const coverOf = (extent: "whole" | "capped" | "partial") =>
      cleanRecords({ records, extent }, { entry: entryWith(), now }).covers;
    expect(coverOf("capped")).toEqual({ from: now.getTime(), until: Date.parse("2030-07-01T18:00Z") });
    expect(coverOf("whole")?.until).toBe(Date.parse("2031-06-02T10:00Z"));
    expect(coverOf("partial")).toBeNull();
  });
});

describe("places", () => {
  const hall = { venueName: "Blue Hall", addressText: "", lat: 52.5, lng: 13.42 };
  const atHall = { lat: 52.5, lng: 13.42, approximate: false };

  test("swapped coordinates are repaired, and true ones far away are not", () => {
    expect(one({ lat: 13.42, lng: 52.5 })).toMatchObject(atHall);
    expect(one({ lat: -122.4, lng: 37.8 })).toMatchObject({ lat: 37.8, lng: -122.4 });
    expect(one({ lat: 2.35, lng: 48.86, address: "Paris, France" })).toMatchObject({ lat: 48.86, lng: 2.35 });
    expect(one({ lat: -1.29, lng: 36.82 })).toMatchObject({ lat: -1.29, cityId: "nairobi" });
  });

  test.each([{ lat: 0, lng: 0 }, { lat: 52.5 }, { lat: 200, lng: 200 }])("%o is no position", (record) => {
    expect(one(record)).toMatchObject({ approximate: true, cityId: "berlin" });
  });

  test("a venue is placed by another event or the settings", () => {
    const record = { venueName: "the BLUE hall" };
    expect(clean([record, { ...hall, title: "Quiz" }]).events[0]).toMatchObject(atHall);
    expect(
      one({ location: "Blue Hall - Room 2" }, { venues: [{ name: "Blue Hall", lat: 52.5, lng: 13.42 }] }),
    ).toMatchObject(atHall);
  });

  test("a namesake in another city, at another number or in two places is not the venue", () => {
    const approximate = (record: object, ...known: (typeof hall)[]) =>
      clean([{ venueName: "Blue Hall", ...record }], {}, known).events[0]?.approximate;
    expect(approximate({ address: "Hamburg, Germany" }, hall)).toBe(true);
    expect(approximate({ address: "Weg 7" }, { ...hall, addressText: "Weg 90" })).toBe(true);
    expect(approximate({}, hall, { ...hall, lat: 52.6 })).toBe(true);
  });

  test("the default venue is only for events that name no place", () => {
    const settings = { defaultVenue: { name: "Blue Hall", lat: 52.5, lng: 13.42 } };
    for (const location of [undefined, "TBA", "#_LOCATIONNAME, #_LOCATIONTOWN", "https://example.org/e/1"])
      expect(one({ location }, settings)).toMatchObject({ venueName: "Blue Hall", ...atHall });
    expect(one({ location: "Red Barn" }, settings)).toMatchObject({ venueName: "Red Barn", approximate: true });
  });

  test.each([
    ["berlin", "Hall, Hauptstraße 5 20095 Hamburg, Deutschland", "hamburg"],
    ["berlin", "Hamburg, Germany", "hamburg"],
    ["berlin", "Bar, Potsdamer Straße 3", "berlin"],
    ["madrid", "Sala, Calle Toledo 5, Madrid", "madrid"],
    ["seattle", "Club, 1 Pike St, Tacoma, Washington", "tacoma"],
    ["seattle", "Club, 9 Oak St Portland ME 04101", "portland-me"],
    ["petaluma", "Farm, 3 Frei Rd, Sebastopol, CA, United States", "santa-rosa-ca"],
  ])("from %s, %s is in %s", (cityId, location, expected) => {
    expect(one({ location }, { cityId })).toMatchObject({ cityId: expected, approximate: true });
  });

  test.each([
    ["Blue Hall, Weg 5, Berlin", "Blue Hall", "Weg 5, Berlin"],
    ["Blue Hall @ Weg 5", "Blue Hall", "Weg 5"],
    ["<p>Blue&apos;s Hall</p> -  Weg 5", "Blue's Hall", "Weg 5"],
    ["Blue Hall (12 Oak St, Tempe)", "Blue Hall", "12 Oak St, Tempe"],
    ["12 Oak St, , Tempe,, AZ", "", "12 Oak St, Tempe, AZ"],
  ])("%s is parted into name and address", (location, venueName, addressText) => {
    expect(one({ location })).toMatchObject({ venueName, addressText });
  });
});

describe("text", () => {
  test.each([
    ["<p>One &amp; <b>two</b></p><script>x()</script><p>Three</p>", "One & two\n\nThree"],
    ["&lt;p&gt;Escaped twice&lt;/p&gt;", "Escaped twice"],
    ["Line one\r\nR&amp;amp;B <3 <box@example.org>", "Line one\nR&B <3 <box@example.org>"],
    ["Line one\n<b>two</b>", "Line one\ntwo"],
    ["Nul\0 half \ud83d  \u202egone", "Nul half gone"],
  ])("%j reads %j", (description, expected) => expect(one({ description })?.description).toBe(expected));

  test("links are whole, on the web and free of tracking; a feed's own address is never one", () => {
    const linkOf = (officialUrl?: string, settings?: object) => one({ officialUrl }, settings)?.officialUrl;
    expect(linkOf("https://example.org/e?a=1&#038;utm_source=x&b=2")).toBe("https://example.org/e?a=1&b=2");
    expect(linkOf("/e/1", { pageUrl: "https://example.com/whats-on" })).toBe("https://example.com/e/1");
    expect(linkOf("javascript:alert(1)")).toBe("https://example.org/");
    expect(linkOf(undefined, { pageUrl: "https://example.com/whats-on" })).toBe("https://example.com/whats-on");
  });

  test("the category is the provider's, then the operator's, then the title's", () => {
    expect(one({ genres: ["Undefined", "Stand-up"] }, { defaultCategory: "film" })?.category).toBe("comedy");
    expect(one({}, { defaultCategory: "film" })?.category).toBe("film");
    expect(one({ weakGenre: "Visual Arts" })?.category).toBe("concert");
    expect(one({ title: "Quillon" })?.category).toBe("other");
  });

  test("any text gives storable values or a reason", () => {
    const text = fc.oneof(
      fc.string({ unit: "binary" }),
      fc.constantFrom("&#0;", "&#xD83D;", "\0", "\ud83d", "<p>".repeat(999), "é".repeat(9000)),
    );
    const fields = ["providerId", "title", "description", "location", "officialUrl", "end", "venueZone", "cityId"];
    const property = fc.property(fc.record(Object.fromEntries(fields.map((field) => [field, text]))), (record) => {
      const { events, skipped } = clean([record]);
      expect(events.length + skipped.length).toBe(1);
      for (const value of Object.values(events[0] ?? skipped[0]!))
        expect(String(value)).toMatch(/^[^\0\p{Surrogate}]{0,5000}$/u);
    });
    fc.assert(property, { seed: 4, numRuns: 300 });
  });
});

describe("titles", () => {
  test.each([
    "CANCELED: Jazz Night",
    "Cancelled - Jazz Night",
    "*** Cancelled *** Jazz Night",
    "CANCELLED Jazz Night",
    "Jazz Night (cancelled)",
    "Jazz Night - CANCELLED",
    "Jazz Night has been cancelled",
    "Jazz Night fällt aus",
    "Jazz Night – cancelled due to rain",
    "[Annulé] Jazz Night",
    "Jazz Night (Annulé)",
  ])("%s is a cancelled Jazz Night", (title) => {
    // prettier-ignore
    expect(one({ title })).toMatchObject({ title: "Jazz Night", status: "cancelled" });
  });

  test.each([
    "Cancelled Plans",
    "Cancel Culture",
    "How Not to Get Cancelled",
    "Jazz Night is not cancelled",
    "Nutcracker Suite",
    "Holst: The Planets - Suite",
    "Virtual Sunrise",
    "Bach: Cello Suites",
    "Pass the Mic",
    "Joe Pass Tribute",
    "Parking Lot Party",
    "Free Jazz",
    "Behind Closed Doors",
    "Virtual Reality Night",
    "Online Dating for Beginners",
    "Private Lives",
    "Jazz with free parking",
  ])("%s is an ordinary event", (title) => {
    // prettier-ignore
    expect(one({ title })).toMatchObject({ title, status: "scheduled" });
  });

  test.each([
    [{ title: "Parking: Beerfest" }, "add_on"],
    [{ title: "Owls vs Foxes - Suite / Loge" }, "add_on"],
    [{ title: "Owls 2030 Season Pass" }, "add_on"],
    [{ title: "Free" }, "placeholder"],
    [{ title: " <b></b> " }, "placeholder"],
    [{ title: "POSTPONED: Jazz Night" }, "postponed"],
    [{ title: "Webinar: Tax" }, "online"],
    [{ location: "online - https://example.org" }, "online"],
    [{ location: "https://us02web.zoom.us/j/1" }, "online"],
    [{ venueName: "Zoom Meeting" }, "online"],
    [{ location: "Zoom Video Call" }, "online"],
    [{ location: "Mill Library, Virtual" }, "online"],
    [{ title: "Zoom: Tax Chat" }, "online"],
    [{ title: "Poetry Group (online)", location: "Mill Library, 3 Oak St" }, "online"],
    [{ title: "Virtual Book Club" }, "online"],
    [{ description: "We meet on Zoom." }, "online"],
    [{ title: "Virtual Sunrise: World Tour", location: "Blue Hall" }, undefined],
    [{ title: "Author Talk (in person and on Zoom)" }, undefined],
    [{ description: "Buy tickets online.", genres: ["Online"], location: "Blue Hall, 3 Oak St" }, undefined],
    [{ title: "https://example.org/e/1" }, "placeholder"],
    [{ title: "{{event.title}}" }, "placeholder"],
    [{ start: undefined }, "no_date"],
    [{ start: undefined, status: "cancelled" as const }, "cancelled_without_date"],
  ])("%o is skipped as %s", (record, cause) => expect(causeOf(record)).toBe(cause));
});
