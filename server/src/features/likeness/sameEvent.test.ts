import fc from "fast-check";
import { expect, test } from "vitest";
import { clean } from "../../../testing/sources";
import { HOUR, MINUTE } from "../../infrastructure/time";
import { sameEvent, SameEventIndex, type Comparable } from ".";

const show: Comparable = {
  title: "The Night Owls",
  startsAt: Date.parse("2030-06-07T18:00Z"),
  hasTime: true,
  utcOffsetMinutes: 120,
  venueName: "Blue Hall",
  addressText: "",
  lat: 52.5,
  lng: 13.4,
  precision: "exact",
};
const unplaced = { precision: "source", venueName: "", lat: 52.52 };

test.each<[string, boolean, Partial<Comparable>, Partial<Comparable>?]>([
  ["case, accents and filler words", true, { title: "NIGHT ÖWLS - live (sold out)" }],
  ["a tour's name", true, { title: "The Night Owls: Dark Skies Tour 2030" }],
  ["a one-word act with support", true, { title: "Cam with Junaco" }, { title: "Cam" }],
  ["doors and show", true, { startsAt: show.startsAt + HOUR }],
  ["a date with no time", true, { hasTime: false, startsAt: Date.parse("2030-06-07T21:59Z") }],
  ["a venue placed by its postcode", true, { lat: 52.51, venueName: "The Blue Hall Berlin" }],
  ["a renamed venue", true, { venueName: "Sponsor Arena" }],
  ["a venue known only by name", true, { precision: "source", lat: 52.6 }],
  ["no venue, but a telling title", true, unplaced],
  ["two showings", false, { startsAt: show.startsAt + 2 * HOUR }],
  ["two days", false, { hasTime: false, startsAt: Date.parse("2030-06-08T21:59Z") }],
  ["two acts", false, { title: "The Day Larks" }],
  ["two acts of one series", false, { title: "Summer Series: Group A" }, { title: "Summer Series: Group B" }],
  ["two editions", false, { title: "Class of 2001" }, { title: "Class of 2002" }],
  ["a sequel", false, { title: "The Night Owls 2" }],
  ["an after-party", false, { title: "The Night Owls Afterparty" }],
  ["a name inside another", false, { title: "Cam Cole" }, { title: "Cam" }],
  ["two venues", false, { venueName: "Red Barn", lat: 52.503 }],
  ["two venues known only by name", false, { precision: "source", venueName: "Red Barn" }],
  ["two branches", false, { lat: 52.51, addressText: "Weg 1" }, { addressText: "Allee 90" }],
  ["no venue and a common title", false, { ...unplaced, title: "Pub Quiz" }, { title: "Pub Quiz" }],
  ["two cities", false, { precision: "source", lat: 53.55, lng: 10 }],
])("%s: one event is %s", (_, expected, one, other = {}) => {
  const [a, b] = [
    { ...show, ...one },
    { ...show, ...other },
  ];
  expect([sameEvent(a, b), sameEvent(b, a)]).toEqual([expected, expected]);
});

test("the index finds exactly the pairs that the rule accepts", () => {
  const listing = fc
    .record({
      title: fc.constantFrom("Night Owls", "Night Owls: Tour", "Owls", "Day Larks"),
      startsAt: fc.integer({ min: 0, max: 12 }).map((step) => show.startsAt + step * 30 * MINUTE),
      hasTime: fc.boolean(),
      approximate: fc.boolean(),
      venueName: fc.constantFrom("", "Blue Hall", "Red Barn"),
      lat: fc.constantFrom(52.5, 52.51, 52.9),
    })
    .map((given) => ({ ...show, ...given }));
  const property = fc.property(
    fc.array(listing, { minLength: 20 }),
    listing,
    fc.boolean(),
    (known, sought, oneSource) => {
      const index = new SameEventIndex({ oneSource });
      for (const event of known) index.add(event);
      expect(new Set(index.matches(sought))).toEqual(
        new Set(known.filter((event) => sameEvent(event, sought, { oneSource }))),
      );
    },
  );
  fc.assert(property, { seed: 4, numRuns: 200 });
});

test("a game under several ids is one event, told by its real listing in any order", () => {
  const arena = { venueName: "Arena", lat: 52.5, lng: 13.4 };
  const records = [
    { providerId: "b", title: "Owls vs Red Foxes", venueName: "General Use" },
    { providerId: "a", title: "Owls vs Red Foxes", ...arena, description: "Bring a scarf." },
    {
      providerId: "z",
      title: "FAN NIGHT | Owls v. Red Foxes",
      ...arena,
      officialUrl: "https://example.org/game",
      status: "cancelled" as const,
    },
  ];
  for (const order of [records, records.toReversed()]) {
    expect(clean(order).events).toMatchObject([
      { providerId: "z", otherProviderIds: ["a", "b"], status: "cancelled", description: "Bring a scarf.", ...arena },
    ]);
  }
});

test("one source's showings stay apart however close, and a vague listing does not join them", () => {
  expect(
    clean([{ start: "2030-06-07" }, { start: "2030-06-07T20:00" }, { start: "2030-06-07T20:15" }]).events,
  ).toHaveLength(2);
  const titles = ["Summer Series", "Summer Series: Owls", "Summer Series: Larks"];
  expect(clean(titles.map((title) => ({ title, venueName: "Blue Hall" }))).events).toHaveLength(2);
});

test("of two records with one id the later counts, and the earlier is reported", () => {
  const { events, skipped } = clean([{ providerId: "a", title: "Quiz" }, { providerId: "a" }]);
  expect([events, skipped]).toMatchObject([
    [{ title: "Jazz Night" }],
    [{ title: "Quiz", reason: "A later record has the same id." }],
  ]);
});

test("a notice in a title cancels its twin, but a listing cancelled by status yields to its replacement", () => {
  expect(clean([{}, { title: "CANCELLED: Jazz Night" }]).events).toMatchObject([{ status: "cancelled" }]);
  expect(clean([{ status: "cancelled" }, {}]).events).toMatchObject([{ status: "scheduled" }]);
});
