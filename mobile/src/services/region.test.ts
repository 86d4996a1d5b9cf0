import dayjs from "dayjs";
import { regionOf } from "./region";

const friday = dayjs("2026-08-28T19:00");
const browser = (languageTag: string) =>
  regionOf(
    { languageTag, regionCode: languageTag.slice(3), measurementSystem: null },
    { uses24hourClock: null, firstWeekday: null },
  );

test.each([
  ["en-US", "Fri, Aug 28 7:00 PM 16 mi month,day,year August 28, 2026"],
  ["en-GB", "Fri 28 Aug 19:00 16 mi day,month,year 28 August 2026"],
  ["en-AU", "Fri 28 Aug 7:00 PM 25 km day,month,year 28 August 2026"],
  ["de-DE", "Fri 28 Aug 19:00 25 km day,month,year 28 August 2026"],
  ["ja-JP", "Fri, Aug 28 19:00 25 km year,month,day August 28, 2026"],
  ["ar-EG", "Fri 28 Aug 7:00 PM 25 km day,month,year 28 August 2026"],
])("%s writes dates, times and distances its own way", (tag, expected) => {
  const { shortDate, clock, distance, dateOrder, fullDate } = browser(tag);
  expect([shortDate(friday), clock(friday), distance(25), dateOrder, fullDate(friday)].join(" ")).toBe(expected);
});

test("a phone's own settings come before its region's habits", () => {
  const { clock, distance, firstWeekday } = regionOf(
    { languageTag: "en-US", regionCode: "US", measurementSystem: "metric" },
    { uses24hourClock: true, firstWeekday: 2 },
  );
  expect([clock(friday), distance(0.4), firstWeekday]).toEqual(["19:00", "under 1 km", 1]);
});
