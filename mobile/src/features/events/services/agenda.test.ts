import type { EventSummary } from "@meetup/contract";
import { foldRepeats, underDayHeadings } from "./agenda";
import { shortStart, until } from "./eventTimes";

const at = (startsAt: string, utcOffsetMinutes: number, currentOffsetMinutes = utcOffsetMinutes) =>
  ({ startsAt, utcOffsetMinutes, currentOffsetMinutes, hasTime: true }) as EventSummary;
const agenda = (events: EventSummary[], now: string) =>
  underDayHeadings(events, Date.parse(now)).map((item) => (typeof item === "string" ? item : shortStart(item)));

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

test("an all-day event heads its day, or on a long day has a heading of its own", () => {
  const [allDay, evening] = [{ ...at("2030-06-07T23:59:00Z", 0), hasTime: false }, at("2030-06-07T19:00:00Z", 0)];
  const now = "2030-06-07T18:00:00Z";
  expect(agenda([evening, allDay], now)).toEqual(["Today", "Fri 7 Jun", "Tonight", "Fri 7 Jun · 19:00"]);
  const longDay = [...Array<EventSummary>(30).fill(evening), allDay];
  expect(agenda(longDay, now).slice(-2)).toEqual(["Today, no set time", "Fri 7 Jun"]);
});

test("a show's later dates fold under its first, unless someone has marked them", () => {
  const date = (id: string, showKey: string | null, interestedCount = 0) =>
    ({ id, showKey, interestedCount, interest: null }) as EventSummary;
  const { shown, withMoreDates } = foldRepeats([
    date("a1", "a"), date("x", null), date("b1", "b"), date("a2", "a"), date("y", null), date("a3", "a", 2),
  ]); // prettier-ignore
  expect(shown.map(({ id }) => id)).toEqual(["a1", "x", "b1", "y", "a3"]);
  expect([...withMoreDates]).toEqual(["a1"]);
});

test("an end reads as a time on the same night, and as a date after that", () => {
  const ending = (endsAt: string | null) => until({ ...at("2030-06-07T19:00:00Z", 120), endsAt });
  expect(ending("2030-06-08T01:00:00Z")).toBe("Until 03:00");
  expect(ending("2030-06-15T22:00:00Z")).toBe("Until Sat 15 Jun");
  expect(ending(null)).toBeUndefined();
});
