import fc from "fast-check";
import { expect, test } from "vitest";
import { clean, startsOf } from "../../../testing/sources";
import { HOUR, MINUTE } from "../../infrastructure/time";
import { likelyDouble, sameAddress, sameEvent, SameEventIndex, sameVenueName, showTitleKey, type Comparable } from ".";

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
const unplaced = { precision: "source", venueName: "", lat: 52.52 } as const;
const byName = { precision: "source", lat: 52.52 } as const;
const onOak = { precision: "postcode", addressText: "12 N Oak St" } as const;

// prettier-ignore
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
  ["a presenter", true, { title: "Moth Nights presents: The Night Owls" }],
  ["a tour on one and support on the other", true, { title: "Cam - Slow Down Tour" }, { title: "Cam w/ Junaco" }],
  ["a tour with no dash", true, { title: "Cam North America Tour 2030" }, { title: "Cam" }],
  ["a bill cut short", true, { title: "Owls. Larks. Nightingal.." }, { title: "Owls / Larks / Nightingales / Wrens" }],
  ["a date in the title", true, { title: "Night Owls (June 7)" }, { title: "Night Owls - Night 1" }],
  ["a hyphen", true, { title: "Bi-Annual Clay Fair" }, { title: "Biannual Clay Fair" }],
  ["an act that the other's description bills", true, { ...onOak, title: "Grey Wrens" }, { ...onOak, description: "With Grey Wrens." }],
  ["a room for a venue", true, { ...byName, venueName: "Main Stage" }],
  ["a troupe for a venue", true, { ...byName, venueName: "Riverside Players" }],
  ["a venue's initials", true, { ...byName, venueName: "NU Cinema" }, { venueName: "North University Cinema" }],
  ["two spellings of a street", true, { ...onOak, venueName: "Town Square" }, { ...onOak, addressText: "12 North Oak Street" }],
  ["two numbers for one building", true, onOak, { ...onOak, addressText: "20 Oak Street" }],
  ["doors two hours before a bill", true, { title: "Night Owls w/ Larks", startsAt: show.startsAt + 2 * HOUR }],
  ["doors that the description gives", true, { startsAt: show.startsAt - 3 * HOUR, description: "Doors 5pm, show 8pm" }],
  ["08:00 for 20:00", true, { startsAt: show.startsAt - 12 * HOUR }],
  ["midnight for an unknown time", true, { startsAt: show.startsAt - 20 * HOUR }],
  ["a pub's own feed with no place", true, { ...unplaced, title: "Pub Quiz", sourceLabel: "Blue Hall" }, { title: "Pub Quiz" }],
  ["a hall and its centre", true, { title: "Night Owls play Mahler's Fifth", venueName: "Lindgren Hall" }, { ...onOak, title: "Night Owls play Mahler's Fifth", venueName: "Arts Centre East" }],
  ["two wordings at one door and minute", true, { title: "Sky Watch: Lunar Eclipse" }, { title: "Stars Tonight: Lunar Eclipse" }],
  ["a game in both teams' schedules", true, { title: "Owls Volleyball at Larks" }, { title: "Larks Women's Volleyball vs Owls" }],
  ["the men's game and the women's", false, { title: "Owls Men's Soccer vs Larks" }, { title: "Owls Women's Soccer vs Larks" }],
  ["a long film title at two cinemas", false, { ...byName, title: "Three Grey Wrens Flying", venueName: "Rex Cinema" }, { title: "Three Grey Wrens Flying", venueName: "Astor Cinema" }],
  ["a morning and an evening class", false, { title: "Yoga", startsAt: show.startsAt - 12 * HOUR }, { title: "Yoga" }],
  ["a matinee", false, { startsAt: show.startsAt - 5 * HOUR }],
  ["two sittings", false, { endsAt: show.startsAt + 45 * MINUTE }, { startsAt: show.startsAt + HOUR, endsAt: show.startsAt + 105 * MINUTE }],
  ["two rooms", false, { venueName: "Blue Hall Screen 1" }, { venueName: "Blue Hall, Screen 2" }],
  ["two named rooms", false, { addressText: "Red Room, 12 Oak St" }, { addressText: "Green Room, 12 Oak St" }],
  ["two nights of a named series", false, { title: "Riverside Sounds: Jazz" }, { title: "Riverside Sounds: Comedy" }],
  ["one quiz at two pubs", false, { ...byName, title: "Big Brain Trivia", venueName: "Red Lion" }, { title: "Big Brain Trivia" }],
  ["one quiz at the pub next door", false, { title: "Trivia Night", venueName: "Red Lion" }, { title: "Trivia Night" }],
  ["one film at two cinemas", false, { ...onOak, venueName: "Rex" }, { ...onOak, venueName: "Astor", addressText: "9 Elm St" }],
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
      title: fc.constantFrom("Night Owls", "Night Owls: Tour", "Owls", "Day Larks", "Grey Wrens", "Pub Quiz"),
      startsAt: fc.integer({ min: 0, max: 12 }).map((step) => show.startsAt + step * 30 * MINUTE),
      hasTime: fc.boolean(),
      precision: fc.constantFrom("exact" as const, "source" as const),
      addressText: fc.constantFrom("", "12 Oak St", "9 Elm St"),
      description: fc.constantFrom("", "With Grey Wrens"),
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

test("staff are shown a pair that is too doubtful to merge, but not one that only shares its hour", () => {
  const later = { ...show, startsAt: show.startsAt + 2 * HOUR };
  expect([sameEvent(show, later), likelyDouble(show, later)]).toEqual([false, true]);
  expect(likelyDouble(show, { ...show, title: "The Day Larks" })).toBe(false);
});

test.each([
  ["Blue Hall", "The Blue Hall", true],
  ["Oak Street Theatre", "Oak Street Theater", true],
  ["Red Fox Brewery", "Red Fox Brewing Co.", true],
  ["Blue Hall", "Red Hall", false],
  ["Central Park", "Central Library", false],
])("%s and %s are one venue: %s", (one, other, expected) => expect(sameVenueName(one, other)).toBe(expected));

test.each([
  ["12 Main St", "12 Main Street, Springfield, IL 62701", true],
  ["40 N 1st Ave", "Back Room, 40 North First Avenue", true],
  ["Hauptstraße 5", "Hauptstr. 5, 10115 Berlin", true],
  ["5 Corners Gallery, 12 Oak St", "12 Oak Street", true],
  ["Main Street", "Main St, Springfield", true],
  ["12 Main St", "14 Main St", false],
  ["12 North Oak St", "12 North Elm St", false],
  ["12 N Oak St", "12 S Oak St", false],
])("%s and %s are one door: %s", (one, other, expected) => expect(sameAddress(one, other)).toBe(expected));

test("the dates of one show share a key, and two shows do not", () => {
  const dates = ["The Night Owls", "NIGHT OWLS (sold out)", "Night Owls - Night 2", "Night Owls (June 8)"];
  expect(new Set(dates.map(showTitleKey)).size).toBe(1);
  expect(showTitleKey("Summer Series: Owls")).not.toBe(showTitleKey("Summer Series: Larks"));
});

test("one source's copy of a concert at 08:00 yields to the one at 20:00", () => {
  const concert = { title: "Grey Wrens: Dusk Tour", venueName: "Blue Hall" };
  expect(startsOf(clean([{ ...concert, start: "2030-06-07T08:00" }, concert]))).toEqual(["2030-06-07T18:00"]);
});
