import { expect, test } from "vitest";
import { clean } from "../../../../testing/sources";
import type { RawRecord } from "../sources";

const from = (cityId: string, record: Partial<RawRecord>) => clean([record], { cityId }).events[0];

test.each([
  ["burlington-vt", "Grange Hall, 4 Mill Rd, Jericho, VT 05465", "Jericho", "postcode"],
  ["burlington-vt", "Grange Hall - 4 Mill Rd  Jericho VT 05465-1234", "Jericho", "postcode"],
  ["burlington-vt", "Grange Hall, 05465", "Jericho", "postcode"],
  ["burlington-vt", "Grange Hall, 4 Mill Rd. - Richmond", "Richmond", "town"],
  ["burlington-vt", "Grange Hall, 4 Mill Rd, Richmond, Va.", "Richmond", "town", "richmond"],
  ["burlington-vt", "Grange Hall, 4 Mill Rd, Jericho, VT 90210", "Jericho", "town"],
  ["burlington-vt", "Shelburne Town Hall", "Shelburne", "town"],
  ["ottawa", "Hall, 1 Bank St, Ottawa, ON K1P5N2, CA", "Ottawa", "postcode"],
  ["berlin", "Saal, Markt 1, 14542 Werder", "Werder", "town"],
  ["berlin", "Saal, Markt 1, München, Deutschland", "Munich", "town"],
  ["hamilton", "Club, 3 High St, London, SW4 7SH, United Kingdom", "London", "town", "london"],
  ["knoxville", "Winston-Salem, N.C.", "Winston-Salem", "town"],
])("from %s, %s is in %s, by its %s", (home, location, town, precision, cityId?: string) => {
  expect(from(home, { location })).toMatchObject({ town, precision, ...(cityId && { cityId }) });
});

test.each([
  "OR",
  "Annex-2-Garden Hall (120)",
  "Hotel California",
  "Little Italy",
  "Paris",
  "Library, 10 Hill Rd. - Birmingham",
  "Club, 12 Salem St",
  "Club, 12 Canby Ct",
  "Club, 10001 Main Street",
  "Campus, Columbia, Room 2",
])("%s does not move an event from its source's city", (location) => {
  const portland = { cityId: "portland", precision: "source", timeZone: "America/Los_Angeles" };
  expect(from("portland", { location })).toMatchObject(portland);
});

test("a town across a zone's border has its own clock", () => {
  expect(from("south-bend", { location: "Hall, 1 Main St, La Porte, IN" })?.timeZone).toBe("America/Chicago");
});

test("a town is an address, not a venue's name", () => {
  expect(from("berlin", { location: "Lisbon, Portugal" })).toMatchObject({
    venueName: "",
    addressText: "Lisbon, Portugal",
  });
});

test("far coordinates count when the address bears them out, and not when it or the zone says otherwise", () => {
  const inOhio = { lat: 39.96, lng: -83 };
  expect(from("portland", { ...inOhio, location: "Hall, Columbus" })).toMatchObject({ ...inOhio, precision: "exact" });
  expect(from("portland", { ...inOhio, location: "Hall, 3 Oak St, Canby, Oregon" })).toMatchObject({ town: "Canby" });
  expect(from("portland", { ...inOhio, timeZone: "America/Los_Angeles" })).toMatchObject({ cityId: "portland" });
});

test("a venue takes its postcode from another record, and a bare room its source's usual town", () => {
  const full = ["Quiz", "Tango", "Chess"].map((title) => ({
    title,
    location: "Grange Hall, 4 Mill Rd, Canby, OR 97013",
  }));
  const { events } = clean([{ location: "Grange Hall" }, { title: "Bingo", location: "Room 2" }, ...full], {
    cityId: "portland",
  });
  expect(events.slice(0, 2)).toMatchObject([
    { town: "Canby", precision: "postcode" },
    { town: "Canby", precision: "source" },
  ]);
});

test("with no place of its own, a record takes the one that its description states", () => {
  const placeIn = (description: string) => from("portland", { description });
  expect(placeIn("Come along!\n**Where:** Grange Hall, Canby, OR")).toMatchObject({
    venueName: "Grange Hall",
    town: "Canby",
  });
  expect(placeIn("Location: We will tell you on the day")?.venueName).toBe("");
});
