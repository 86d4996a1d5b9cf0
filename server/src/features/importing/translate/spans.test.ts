import { expect, test } from "vitest";
import { clean, startsOf } from "../../../../testing/sources";
import { firstDayId } from ".";

test("a fair is one event a day, and the first keeps the record's id and its time", () => {
  const { events } = clean([{ providerId: "fair", start: "2030-06-07T10:00", end: "2030-06-09T18:00" }]);
  const endsAt = Date.parse("2030-06-09T16:00Z");
  expect(events).toMatchObject([
    { providerId: "fair", startsAt: Date.parse("2030-06-07T08:00Z"), hasTime: true, endsAt },
    { providerId: "fair+2030-06-08", startsAt: Date.parse("2030-06-08T21:59Z"), hasTime: false, endsAt },
    { providerId: "fair+2030-06-09", startsAt: Date.parse("2030-06-09T21:59Z"), hasTime: false, endsAt: null },
  ]);
  expect(events.map(({ providerId }) => firstDayId(providerId))).toEqual(["fair", "fair", "fair"]);
});

test.each([
  ["2030-06-07T22:00", "2030-06-08T09:00", 1],
  ["2030-06-07T20:00", "2030-06-09T03:00", 2],
  ["2030-06-07T09:00", "2030-06-16T00:00", 9],
  ["2030-06-07T00:00", "2030-06-09T00:00", 2],
  ["2030-06-07", "2030-06-08", 2],
  ["2030-06-07", "2030-06-20", 14],
  ["2030-06-07", "2030-06-21", 1],
])("%s to %s is %i days", (start, end, days) => expect(clean([{ start, end }]).events).toHaveLength(days));

test("a span that has begun keeps its remaining days, under the ids that they always had", () => {
  const { events, skipped } = clean([{ providerId: "fair", start: "2030-05-25", end: "2030-06-04" }]);
  expect(events.map(({ providerId }) => providerId)).toEqual(["fair+2030-06-02", "fair+2030-06-03", "fair+2030-06-04"]);
  expect(skipped).toEqual([]);
});

test("the days follow a change of the clocks", () => {
  expect(startsOf(clean([{ start: "2030-10-26", end: "2030-10-27" }]))).toEqual([
    "2030-10-26T21:59",
    "2030-10-27T22:59",
  ]);
});

test("a day for which the source gives a time has that time, and is listed once", () => {
  const both = clean([{ start: "2030-06-07T10:00", end: "2030-06-08T18:00" }, { start: "2030-06-08T11:00" }]);
  expect(startsOf(both)).toEqual(["2030-06-07T08:00", "2030-06-08T09:00"]);
});

test("a weekly course that is written as one span has only its sessions", () => {
  const course = clean([{ title: "Etching (2 weeks)", start: "2030-06-07T18:00", end: "2030-06-14T21:00" }]);
  expect(startsOf(course)).toEqual(["2030-06-07T16:00", "2030-06-14T16:00"]);
});
