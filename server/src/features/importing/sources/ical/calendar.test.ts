import { describe, expect, test } from "vitest";
import { readWith, startsOf } from "../../../../../testing/sources";
import { readCalendar } from ".";

const entry = (lines: string, uid = "one") => `BEGIN:VEVENT\nUID:${uid}\n${lines}\nSUMMARY:Jazz Night\nEND:VEVENT\n`;
const calendar = (...parts: string[]) => `BEGIN:VCALENDAR\nVERSION:2.0\n${parts.join("")}END:VCALENDAR\n`;
const read = (...parts: string[]) => readWith(readCalendar, calendar(...parts));
const FRIDAY = "DTSTART;TZID=Europe/Berlin:20300607T200000";

describe("the document", () => {
  const clean = calendar(entry(`${FRIDAY}\nLOCATION:Café Blau\\, Weg 5\nDESCRIPTION:One\\ntw\n o`));

  test.each<[string, string | Buffer]>([
    ["a byte-order mark", `\ufeff${clean}`],
    ["CRLF", clean.replaceAll("\n", "\r\n")],
    ["CR", clean.replaceAll("\n", "\r")],
    ["blank lines", `\n${clean.replaceAll("\n", "\n\n")}`],
    ["spaces at the ends of lines", clean.replace(/\n(?! )/g, " \n")],
    ["lower-case names", clean.replace(/^(?:BEGIN.*|END.*|[A-Z]+)/gm, (name) => name.toLowerCase())],
    [
      "a tab fold inside a character",
      Buffer.from(Buffer.from(clean).toString("latin1").replace("\xc3", "\xc3\n\t"), "latin1"),
    ],
    [
      "an alarm and a stray line",
      clean.replace("SUMMARY", "stray words\nBEGIN:VALARM\nSUMMARY:Wake\nEND:VALARM\nSUMMARY"),
    ],
  ])("%s changes nothing", (_, document) => {
    const { events } = readWith(readCalendar, document);
    expect(events).toEqual(readWith(readCalendar, clean).events);
    expect(events).toMatchObject([{ title: "Jazz Night", venueName: "Café Blau", description: "One\ntwo" }]);
  });

  test("a cut-off calendar and a web page are failures, not empty calendars", () => {
    expect(() => readWith(readCalendar, clean.replace("END:VCALENDAR", ""))).toThrow("cut off");
    expect(() => readWith(readCalendar, "<html>Please sign in</html>")).toThrow("not iCalendar");
  });

  test("a round number of entries is taken for a cap", () => {
    const extentOf = (length: number) =>
      read(...Array.from({ length }, (_, index) => entry(FRIDAY, `e${index}`))).extent;
    expect([9, 10, 30].map(extentOf)).toEqual(["whole", "capped", "capped"]);
  });
});

describe("one entry", () => {
  const wholeFriday = { hasTime: false, startsAt: Date.parse("2030-06-07T21:59Z"), endsAt: null };

  test.each([
    ["America/New_York", "2030-06-08T00:00"],
    ["US/Pacific", "2030-06-08T03:00"],
    ["GMT Standard Time", "2030-06-07T19:00"],
    ['"(UTC+00:00) Dublin, Edinburgh, Lisbon, London"', "2030-06-07T19:00"],
    ['"(GMT-05:00) Eastern Time (US & Canada)"', "2030-06-08T00:00"],
    ["/mozilla.org/20050126_1/Europe/London", "2030-06-07T19:00"],
    ["(UTC-05:00) Eastern Time (US & Canada)", "2030-06-08T00:00"],
    ["(UTC+02:00) Helsinki, Kyiv, Riga;VALUE=DATE-TIME", "2030-06-07T17:00"],
    ["UTC+3", "2030-06-07T17:00"],
    ["UTC", "2030-06-07T20:00"],
  ])("20:00 in %s is %s UTC", (zone, utc) => {
    expect(startsOf(read(entry(`DTSTART;TZID=${zone}:20300607T200000`)))).toEqual([utc]);
  });

  test("a floating time is the venue's, and so is one in an unknown zone, with a warning", () => {
    const result = read(entry("DTSTART:20300607T200000"), entry("DTSTART;TZID=BST:20300608T200000", "two"));
    expect(startsOf(result)).toEqual(["2030-06-07T18:00", "2030-06-08T18:00"]);
    expect(result.warnings).toEqual([expect.stringContaining('"BST"')]);
  });

  test.each([
    ["DTSTART;VALUE=DATE:20300607\nDTEND;VALUE=DATE:20300608", { hasTime: false, endsAt: null }],
    ["DTSTART:20300607\nDTEND:20300710", { hasTime: false, endsAt: Date.parse("2030-07-09T21:59Z") }],
    ["DTSTART:20300607T000000\nDTEND:20300608T000000", wholeFriday],
    ["DTSTART:20300607T000000\nDTEND:20300607T000000", wholeFriday],
    ["DTSTART:20300607T000100\nDTEND:20300607T235900", wholeFriday],
    ["DTSTART:20300606T220000Z\nDURATION:P1D", wholeFriday],
    ["DTSTART:20300607T000000Z\nDTEND:20300608T000000Z\nX-MICROSOFT-CDO-ALLDAYEVENT:TRUE", wholeFriday],
    ["DTSTART:20300607T000000\nDTEND:20300607T020000", { hasTime: true, startsAt: Date.parse("2030-06-06T22:00Z") }],
    [`${FRIDAY}\nDURATION:PT2H30M`, { endsAt: Date.parse("2030-06-07T20:30Z") }],
    [`${FRIDAY}\nDTEND:20300607T210000Z`, { endsAt: Date.parse("2030-06-07T21:00Z") }],
    [`${FRIDAY}\nSTATUS:CANCELLED`, { status: "cancelled" }],
    [`${FRIDAY}\nSTATUS:TENTATIVE`, { status: "scheduled" }],
    [`${FRIDAY}\nGEO:+52.5;+13.4`, { lat: 52.5, lng: 13.4 }],
    [`${FRIDAY}\nX-APPLE-STRUCTURED-LOCATION;VALUE=URI;X-TITLE=Hall:geo:52.5,13.4`, { lat: 52.5, lng: 13.4 }],
    [
      `${FRIDAY}\nDESCRIPTION:More at: https://example.com/e1\\nHosted by us`,
      { officialUrl: "https://example.com/e1" },
    ],
    [`${FRIDAY}\nURL:/all.ics\nDESCRIPTION: https://example.com/e1`, { officialUrl: "https://example.com/e1" }],
    [
      `${FRIDAY}\nATTACH:https://example.com/a.pdf\nATTACH;FMTTYPE=image/png:https://example.com/b`,
      { imageUrl: "https://example.com/b" },
    ],
    [`${FRIDAY}\nX-TKF-FEATURED-IMAGE:https://example.com/c`, { imageUrl: "https://example.com/c" }],
  ])("%j gives %o", (lines, expected) => expect(read(entry(lines)).events).toMatchObject([expected]));

  test("a zone that only the file defines is followed through its summer time", () => {
    const part = (name: string, from: string, to: string, rule: string) =>
      `BEGIN:${name}\nDTSTART:16010101T020000\nTZOFFSETFROM:${from}\nTZOFFSETTO:${to}\nRRULE:FREQ=YEARLY;${rule}\nEND:${name}\n`;
    const winter = part("STANDARD", "-0500", "-0600", "BYDAY=1SU;BYMONTH=11");
    const summer = part("DAYLIGHT", "-0600", "-0500", "BYDAY=2SU;BYMONTH=3");
    const result = read(
      entry("DTSTART;TZID=Customized Time Zone:20301101T120000\nRRULE:FREQ=WEEKLY;COUNT=2"),
      `BEGIN:VTIMEZONE\nTZID:Customized Time Zone\n${winter}${summer}END:VTIMEZONE\n`,
    );
    expect([startsOf(result), result.warnings]).toEqual([["2030-11-01T17:00", "2030-11-08T18:00"], []]);
  });

  test("WordPress's UTC label means the venue's clock, though a Z still means UTC", () => {
    const entries = [entry("DTSTART;TZID=UTC:20300607T200000"), entry("DTSTART:20300608T200000Z", "two")];
    const result = read("PRODID:-//Club - ECPv6.1//NONSGML v1.0//EN\n", ...entries);
    expect(startsOf(result)).toEqual(["2030-06-07T18:00", "2030-06-08T20:00"]);
  });

  test("another event under one UID is no revision, and the newest keeps the UID as its id", () => {
    const other = entry("DTSTART:20300608T180000Z\nSEQUENCE:1\nSUMMARY:Tango");
    expect(read(entry(FRIDAY), other).events).toMatchObject([
      { title: "Jazz Night" },
      { title: "Tango", providerId: "one" },
    ]);
    expect(read(entry(FRIDAY), entry(`${FRIDAY}\nSEQUENCE:1\nSUMMARY:Tango`)).events).toMatchObject([
      { title: "Tango" },
    ]);
  });

  test("private and undated entries are skipped beside a good one", () => {
    const { events, skipped } = read(
      entry(`${FRIDAY}\nCLASS:PRIVATE`),
      entry("DTSTART:", "two"),
      entry("DTSTART:soon", "three"),
      entry(FRIDAY, "four"),
    );
    expect([events.length, ...skipped.map(({ cause }) => cause)]).toEqual([1, "placeholder", "no_date", "unreadable"]);
  });

  test("a later revision replaces an entry, and an equal one that shares its UID does not", () => {
    const saturday = "DTSTART:20300608T180000Z";
    expect(startsOf(read(entry(`${saturday}\nSEQUENCE:1`), entry(FRIDAY)))).toEqual(["2030-06-08T18:00"]);
    expect(startsOf(read(entry(saturday), entry(FRIDAY)))).toEqual(["2030-06-07T18:00", "2030-06-08T18:00"]);
  });
});

describe("series", () => {
  const weekly = `${FRIDAY}\nRRULE:FREQ=WEEKLY;COUNT=3`;

  test.each([
    ["in a zone", "", "DTSTART;TZID=Europe/Berlin:20301025T200000"],
    ["floating", "", "DTSTART:20301025T200000"],
    ["in UTC, in a calendar with a zone", "X-WR-TIMEZONE:Europe/Berlin\n", "DTSTART:20301025T180000Z"],
  ])("a series %s keeps its hour when the clocks change", (_, header, start) => {
    const result = read(header, entry(`${start}\nRRULE:FREQ=WEEKLY;UNTIL=20301101T190000Z`));
    expect(startsOf(result)).toEqual(["2030-10-25T18:00", "2030-11-01T19:00"]);
  });

  test.each([
    [`${weekly}\nEXDATE:20300614T180000Z`, ["06-07", "06-21"]],
    [`${weekly}\nEXDATE;VALUE=DATE:20300607,20300621`, ["06-14"]],
    [`${FRIDAY}\nRDATE;VALUE=PERIOD:20300609T180000Z/PT1H`, ["06-07", "06-09"]],
    [`${FRIDAY}\nRRULE:FREQ=WEEKLY;BYDAY=SA;COUNT=2`, ["06-07", "06-08"]],
    [`${FRIDAY}\nRRULE:FREQ=WEEKLY;UNTIL=20300614;COUNT=-1;`, ["06-07", "06-14"]],
    [`${FRIDAY}\nRRULE:FREQ=MONTHLY;BYDAY=2FR;COUNT=2`, ["06-07", "07-05"]],
    [`${FRIDAY}\nRRULE:FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30;COUNT=5`, ["06-07"]],
    ["DTSTART;VALUE=DATE:20300531\nRRULE:FREQ=WEEKLY;COUNT=3\nEXDATE;VALUE=DATE:20300607", ["06-14"]],
  ])("%j falls on %j", (lines, days) =>
    expect(startsOf(read(entry(lines))).map((start) => start.slice(5, 10))).toEqual(days),
  );

  test("an override moves or cancels one date, which keeps its id", () => {
    const moved = entry("RECURRENCE-ID:20300614T180000Z\nDTSTART:20300615T170000Z\nLOCATION:Red Barn");
    const cancelled =
      "BEGIN:VEVENT\nUID:one\nRECURRENCE-ID;TZID=Europe/Berlin:20300621T200000\nSTATUS:CANCELLED\nEND:VEVENT\n";
    const { events } = read(moved, entry(weekly), cancelled);
    expect(events.map(({ providerId }) => providerId)).toEqual(
      read(entry(weekly)).events.map(({ providerId }) => providerId),
    );
    expect(events).toMatchObject([
      { status: "scheduled", venueName: "" },
      { startsAt: Date.parse("2030-06-15T17:00Z"), venueName: "Red Barn" },
      { startsAt: Date.parse("2030-06-21T18:00Z"), status: "cancelled", title: "Jazz Night" },
    ]);
    expect(startsOf(read(moved))).toEqual(["2030-06-15T17:00"]);
  });

  test("a removed date is reported under its id, also when an older override of it was left behind", () => {
    const second = read(entry(weekly)).events[1]?.providerId;
    const override = entry("RECURRENCE-ID:20300614T180000Z\nDTSTART:20300614T190000Z");
    const excluding = `${weekly}\nEXDATE:20300614T180000Z`;
    const shortened = `${FRIDAY}\nRRULE:FREQ=WEEKLY;COUNT=1\nSEQUENCE:1`;
    for (const parts of [
      [entry(excluding)],
      [entry(`${excluding}\nSEQUENCE:1`), override],
      [entry(shortened), override],
    ]) {
      const { events, skipped } = read(...parts);
      expect(events.map(({ providerId }) => providerId)).not.toContain(second);
      expect(skipped).toMatchObject([{ providerId: second, cause: "cancelled_without_date" }]);
    }
    const moved = read(entry(excluding), override);
    expect([startsOf(moved)[1], moved.skipped]).toEqual(["2030-06-14T19:00", []]);
  });

  test.each([
    ["chicago", "20300609T000000Z"],
    ["chicago", "20300610T045959Z"],
    ["berlin", "20300609T235959Z"],
  ])("in %s, a series of whole days until %s has its last day and no more", (cityId, until) => {
    const document = calendar(entry(`DTSTART;VALUE=DATE:20300607\nRRULE:FREQ=DAILY;UNTIL=${until}`));
    expect(readWith(readCalendar, document, { cityId }).events).toHaveLength(3);
  });

  test("an override can move all later dates", () => {
    const later = entry("RECURRENCE-ID;RANGE=THISANDFUTURE:20300614T180000Z\nDTSTART:20300614T190000Z");
    expect(startsOf(read(entry(weekly), later))).toEqual(["2030-06-07T18:00", "2030-06-14T19:00", "2030-06-21T19:00"]);
  });

  test("an endless series from long ago runs to the horizon", () => {
    expect(read(entry("DTSTART:19000101T200000\nRRULE:FREQ=DAILY;COUNT=999999999")).events).toHaveLength(366);
  });

  const manyDates = Array.from({ length: 401 }, (_, index) => new Date(Date.UTC(2030, 6, 1, index)).toISOString());
  test.each([
    ["RRULE:FREQ=SECONDLY", "more often than daily"],
    ["RRULE:FREQ=DAILY;BYHOUR=1,2,3", "more often than daily"],
    ["RRULE:FREQ=DAILY;INTERVAL=0", "cannot be read"],
    ["RRULE:FREQ=WEEKLY;BYDAY=XX", "cannot be read"],
    ["RRULE:every friday", "cannot be read"],
    [`RDATE:${manyDates.join(",")}`, "more than 400 dates"],
  ])("hostile rule %# is refused, and spoils no other entry", (rule, reason) => {
    const { events, skipped } = read(entry(`${FRIDAY}\n${rule}`), entry(FRIDAY, "two"));
    expect([events, skipped]).toMatchObject([[{ providerId: "two" }], [{ reason: expect.stringContaining(reason) }]]);
  });

  test("a calendar that multiplies without end is refused whole", () => {
    const entries = Array.from({ length: 2000 }, (_, index) => entry(`${FRIDAY}\nRRULE:FREQ=DAILY`, `e${index}`));
    expect(() => read(...entries)).toThrow("repeat rules");
  });
});
