import { expect, test } from "vitest";
import { readWith, startsOf } from "../../../../../testing/sources";
import { readSheet } from ".";

const read = (sheet: string | Buffer, settings: object = {}) =>
  readWith(readSheet, sheet, { type: "csv", ...settings });
const oneRow = (date: string, time = "") => read(`Title;Date;Time\nJazz Night;${date};${time}`);
const local = (time: string) => Date.parse(`2030-07-27T${time}+02:00`);

test.each([
  ["commas", 'Title,Date,Time,Venue\n"Jazz, Café",2030-07-27,19:30,Blue Hall\n'],
  ["semicolons and a byte-order mark", "\ufeffsep=;\r\nTitle;Date;Time;Venue\r\nJazz, Café;27.07.2030;19.30;Blue Hall"],
  ["tabs in UTF-16", Buffer.from("\ufeffTitle\tDate\tTime\tVenue\nJazz, Café\t7/27/30\t7:30 PM\tBlue Hall", "utf16le")],
  [
    "a title, empty rows and another order",
    'Our summer, 2030\n\n,,,\n VENUE ,start_time,Event name,Date (DD/MM)\n\n,,,\nBlue Hall, 7:30pm, "Jazz, Café",27 July 2030',
  ],
  ["German headers", "Datum;Beginn;Veranstaltung;Ort\nSa, 27. Juli 2030;19:30 Uhr;Jazz, Café;Blue Hall"],
  [
    "a form's headers",
    "Name;Name of event;Event start date;Doors;Venue / room\nJo;Jazz, Café;Sat 7/27;19:30;Blue Hall",
  ],
  ["doors but no show time", "Band name;Date of event;Doors;Start;Venue\nJazz, Café;27 July 2030;19:30;;Blue Hall"],
  ["one column for date and time", "Subject|Start|Where\nJazz, Café|July 27th, 2030 at 7:30 p.m.|Blue Hall"],
])("a sheet with %s", (_, sheet) => {
  expect(read(sheet)).toMatchObject({
    events: [{ title: "Jazz, Café", startsAt: local("19:30"), venueName: "Blue Hall" }],
    skipped: [],
  });
});

test.each([
  "2030/7/27", "20300727", "27-Jul-30", "Saturday, 27th of July 2030", "Sat Jul 27", "27 juillet 2030", "Jul. 27, 2030",
  "47691", "2030-07-27 00:00:00",
])("%s is 27 July 2030", (date) => expect(oneRow(date, "20:00").events).toMatchObject([{ startsAt: local("20:00") }])); // prettier-ignore

test.each<[string, string, string?]>([
  ["7pm", "19:00"],
  ["19h30", "19:30"],
  ["1930", "19:30"],
  ["noon", "12:00"],
  ["12:15 am", "00:15"],
  ["7-9 pm", "19:00", "21:00"],
  ["11 to 2pm", "11:00", "14:00"],
  ["19:00–22:00", "19:00", "22:00"],
  ["19:00-22:00", "19:00", "22:00"],
  ["Doors 7pm, show 8pm", "20:00"],
  ["8pm (doors 7pm)", "20:00"],
  ["7pm doors / 8pm show", "20:00"],
  ["7:30 for 8pm", "20:00"],
  ["Einlass 19:00, Beginn 20:00", "20:00"],
  ["7pm to 10pm (18+)", "19:00", "22:00"],
  ["11am-2", "11:00", "14:00"],
  ["7:30 PM, ends 10", "19:30", "22:00"],
  ["0.8125", "19:30"],
  ["17:30:00Z", "19:30"],
])("the time %s is %s to %s", (time, start, end) => {
  expect(oneRow("2030-07-27", time).events).toMatchObject([
    { startsAt: local(start), endsAt: end ? local(end) : null },
  ]);
});

test("a night ends on the next day, and a day may have no time", () => {
  const { events } = read("Title,Date,Start,End\nLate Set,2030-07-26,10 pm,2 am\nStreet Fair,2030-07-27,TBA,");
  expect(events).toMatchObject([{ endsAt: local("02:00") }, { hasTime: false }]);
});

test("one date settles day and month for the sheet; else the message names the setting", () => {
  const sheet = "Title,Date,Time\nJazz Night,08/07/2030,20:00\n";
  expect(startsOf(read(`${sheet}Folk Night,27/07/2030,20:00`))[0]).toBe("2030-07-08T18:00");
  expect(startsOf(read(`${sheet}Folk Night,09/27/2030,20:00`))[0]).toBe("2030-08-07T18:00");
  expect(() => read(sheet)).toThrow(/ambiguous in the whole sheet, as in "08\/07\/2030" in row 2.*"dateOrder"/);
  expect(startsOf(read(sheet, { dateOrder: "mdy" }))).toEqual(["2030-08-07T18:00"]);
  expect(read(`${sheet}Folk Night,27/07/2030,20:00\nBlues Night,09/27/2030,20:00`)).toMatchObject({
    events: [{}, {}],
    skipped: [{ reason: expect.stringContaining("mixes both orders") }],
  });
});

test.each([
  ["31 June 2030,8pm", "not a date"],
  ["27 July,8pm", "needs a year"],
  ["2030-07-27,late", "not a time"],
  ["2030-07-27,7:30", "needs am or pm"],
  ['"2030-07-27,8pm', "never closed"],
])("the row %s is skipped alone, and then absence proves nothing", (cells, reason) => {
  expect(read(`Title,Date,Time\nJazz Night,2030-07-26,8pm\nFolk Night,${cells}`)).toMatchObject({
    events: [{ title: "Jazz Night" }],
    skipped: [{ reason: expect.stringContaining(reason) }],
    covers: null,
  });
});

test("the other columns are read, and two shows on a day stay two", () => {
  const row = "Jazz Night,2030-07-27,TIME,Jazz,18+,Owl Club,example.org/jazz,Canceled";
  const rows = ["16:00", "20:00"].map((time) => row.replace("TIME", time)).join("\n");
  const event = {
    genres: ["Jazz"],
    audience: ["ages 18+"],
    organiser: "Owl Club",
    officialUrl: "https://example.org/jazz",
  };
  expect(read(`Title,Date,Time,Genre,Ages,Host,Link,Status\n${rows}`).events).toMatchObject([
    event,
    { status: "cancelled" },
  ]);
});

test("what is no sheet, or not in its character set, fails with the remedy", () => {
  expect(() => read("<html>Sign in</html>")).toThrow("no header row");
  expect(() => read("PK\x03\x04")).toThrow("workbook");
  expect(() => read(Buffer.from("Title,Date\nCafé Jazz,2030-07-27", "latin1"))).toThrow('"charset"');
});

test("a cell that a failure quotes holds nothing that a terminal or the database would act on", () => {
  expect(() => read("Title,Date\nJazz Night,08/07/2030 \0\x1b")).toThrow('as in "08/07/2030" in row 2');
});

test.each([
  "26-27 July 2030", "Fri 26th – Sat 27th July", "July 26-27, 2030", "26 July to 27 July 2030", "7/26/2030 - 7/27/2030",
  "26.-27.07.2030", "2030-07-26 - 2030-07-27",
])("%s is two days", (dates) =>
  expect(startsOf(oneRow(dates, "10:00"))).toEqual(["2030-07-26T08:00", "2030-07-27T21:59"])); // prettier-ignore

test("a range may run over New Year, and a weekday may be cut anywhere", () => {
  expect(startsOf(oneRow("31 Dec - 1 Jan 2031", "10:00"))).toEqual(["2030-12-31T09:00", "2031-01-01T22:59"]);
  expect(startsOf(oneRow("Thurs 25th July", "10:00"))).toEqual(["2030-07-25T08:00"]);
});

test("a bare hour is not taken for the morning unless the sheet counts to 24", () => {
  expect(oneRow("2030-07-27", "7:30").skipped).toMatchObject([{ reason: expect.stringContaining("am or pm") }]);
  expect(read("Title,Date,Time\nRun,2030-07-27,7:30\nJazz Night,2030-07-27,20:00").events).toHaveLength(2);
  expect(read("Title,Date,Start,End\nJazz Night,2030-07-27,7 pm,9:30").events).toMatchObject([
    { endsAt: local("21:30") },
  ]);
});

test("a status is read among other words, and a draft is not listed", () => {
  expect(read("Title,Date,Status\nJazz Night,2030-07-27,Cancelled (rain)\nFolk Night,2030-07-28,Draft")).toMatchObject({
    events: [{ status: "cancelled" }],
    skipped: [{ title: "Folk Night" }],
  });
});
