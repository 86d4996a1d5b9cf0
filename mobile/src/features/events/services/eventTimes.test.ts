import type { ListedEvent } from "@meetup/contract";
import { shortStart, underDayHeadings } from "./eventTimes";

const at = (startsAt: string, utcOffsetMinutes: number, currentOffsetMinutes = utcOffsetMinutes) =>
  ({ startsAt, utcOffsetMinutes, currentOffsetMinutes, hasTime: true }) as ListedEvent;
const agenda = (events: ListedEvent[], now: string) =>
  underDayHeadings(events, Date.parse(now)).map((line) => (typeof line === "string" ? line : shortStart(line)));

test("at 23:30 before the clocks go forward, the next evening is still tomorrow", () => {
  const events = [at("2030-03-30T22:45:00Z", 60), at("2030-03-31T17:00:00Z", 120, 60)];
  expect(agenda(events, "2030-03-30T22:30:00Z")).toEqual([
    "Tonight",
    "Sat 30 Mar · 23:45",
    "Tomorrow",
    "Sun 31 Mar · 19:00",
  ]);
});

test("days are the venue's, and what is over comes last", () => {
  const inAuckland = ["2030-06-09T00:00:00Z", "2030-06-01T00:00:00Z", "2030-06-07T00:00:00Z"].map((time) =>
    at(time, 720),
  );
  expect(agenda(inAuckland, "2030-06-06T13:00:00Z")).toEqual([
    "Today", "Fri 7 Jun · 12:00", "Sunday 9 June", "Sun 9 Jun · 12:00", "Past", "Sat 1 Jun · 12:00",
  ]); // prettier-ignore
});
