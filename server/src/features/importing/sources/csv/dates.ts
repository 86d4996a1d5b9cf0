import { foldText } from "../../../../infrastructure/text";
import { DAY } from "../../../../infrastructure/time";

export type DateOrder = "dmy" | "mdy";

/** A cell's date as epoch midnight, for each order in which it can be read. `rest` is what follows it. */
export type TypedDate = Partial<Record<DateOrder, number>> & { rest: string; isDotted?: boolean; lacksYear?: boolean };

const LANGUAGES = ["en", "de", "fr", "es", "it", "nl", "pt"];

function namesBy(part: "month" | "weekday", count: number, dateOf: (index: number) => number): Map<string, number> {
  const names = new Map<string, number>();
  for (const language of LANGUAGES) {
    const format = new Intl.DateTimeFormat(language, { [part]: "long", timeZone: "UTC" });
    for (let index = 0; index < count; index++) {
      const name = foldText(format.format(dateOf(index)));
      for (const form of [name, name.slice(0, 3), name.slice(0, 4)]) if (!names.has(form)) names.set(form, index);
    }
  }
  return names;
}

let calendarWords: { months: Map<string, number>; weekdays: Map<string, number> } | undefined;

function wordsOfCalendar(): NonNullable<typeof calendarWords> {
  return (calendarWords ??= {
    months: namesBy("month", 12, (month) => Date.UTC(2023, month, 1)),
    weekdays: namesBy("weekday", 7, (weekday) => Date.UTC(2023, 0, 1 + weekday)),
  });
}

function dayAt(year: number, month: number, day: number): number | undefined {
  const date = new Date(Date.UTC(year < 100 ? 2000 + year : year, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day ? date.getTime() : undefined;
}

const WEEKDAY = /^(?:(\p{L}+)\.?,? +)?/u.source;
const YEAR = /(?:,? +(?:de )?|[-/])'?(\d{4}|\d\d(?![:.h]| ?[ap]m| ?[-–]))(?!\d)/u.source;
const YEAR_FIRST = new RegExp(`${WEEKDAY}(\\d{4})[-/.]?(\\d\\d?)[-/.]?(\\d\\d?)(?!\\d)`, "u");
const YEAR_LAST = new RegExp(`${WEEKDAY}(\\d\\d?)([-/.]) ?(\\d\\d?)\\3 ?(\\d{4}|\\d\\d)(?!\\d)`, "u");
const NO_YEAR = new RegExp(`${WEEKDAY}(\\d\\d?)/(\\d\\d?)(?![\\d/])`, "u");
const DAY_MONTH = new RegExp(
  `${WEEKDAY}(\\d\\d?)(?:st|nd|rd|th|er|\\.)?[-/ ]*(?:of |de )?(\\p{L}{3,})\\.?(?:${YEAR})?`,
  "iu",
);
const MONTH_DAY = new RegExp(`${WEEKDAY}(\\p{L}{3,})\\.?[-/ ]+(\\d\\d?)(?!\\d)(?:st|nd|rd|th)?(?:${YEAR})?`, "iu");
// A spreadsheet's own count of days, saved from a cell that lost its format.
const SERIAL = /^([4-6]\d{4})([.,]\d+)?$/;
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);

function either(day: number | undefined, rest: string): TypedDate | undefined {
  return day === undefined ? undefined : { dmy: day, mdy: day, rest };
}

/** The weekday tells the year. Without it, last year's sheet would come round again. */
function dayOnWeekday(word = "", inYear: (year: number) => number | undefined, now?: Date): number | undefined {
  const weekday = wordsOfCalendar().weekdays.get(foldText(word).slice(0, 3));
  const days = now ? [-1, 0, 1].map((ahead) => inYear(now.getUTCFullYear() + ahead)) : [];
  return days.find((day) => day !== undefined && new Date(day).getUTCDay() === weekday);
}

function withoutYear(text: string, now?: Date): TypedDate | undefined {
  const [whole, weekday, first, second] = NO_YEAR.exec(text) ?? [];
  if (!whole) return undefined;
  const at = (month?: string, day?: string): number | undefined =>
    dayOnWeekday(weekday, (year) => dayAt(year, Number(month), Number(day)), now);
  const [dmy, mdy] = [at(second, first), at(first, second)];
  return { dmy, mdy, rest: text.slice(whole.length), lacksYear: (dmy ?? mdy) === undefined };
}

function withMonthName(text: string, now?: Date): TypedDate | undefined {
  const { months } = wordsOfCalendar();
  for (const [pattern, dayGroup, monthGroup] of [
    [DAY_MONTH, 2, 3],
    [MONTH_DAY, 3, 2],
  ] as const) {
    const match = pattern.exec(text);
    const month = months.get(foldText(match?.[monthGroup] ?? ""));
    if (!match || month === undefined) continue;
    const [rest, inYear] = [
      text.slice(match[0].length),
      (year: number) => dayAt(year, month + 1, Number(match[dayGroup])),
    ];
    if (match[4]) return either(inYear(Number(match[4])), rest);
    return either(dayOnWeekday(match[1], inYear, now), rest) ?? { rest, lacksYear: true };
  }
  return undefined;
}

/** Undefined when the text does not begin with a date. Without `now`, a date needs its year. */
export function readDate(cell: string, now?: Date): TypedDate | undefined {
  const text = cell.slice(0, 100).replace(/\s+/g, " ");
  const [, serial, fraction = ""] = SERIAL.exec(text) ?? [];
  if (serial) return either(SERIAL_EPOCH + Number(serial) * DAY, fraction && `0${fraction}`);

  const last = YEAR_LAST.exec(text);
  if (last) {
    const [first, second, year] = [Number(last[2]), Number(last[4]), Number(last[5])];
    const [dmy, mdy] = [dayAt(year, second, first), dayAt(year, first, second)];
    return (dmy ?? mdy) === undefined
      ? undefined
      : { dmy, mdy, rest: text.slice(last[0].length), isDotted: last[3] === "." };
  }
  const iso = YEAR_FIRST.exec(text);
  return iso
    ? either(dayAt(Number(iso[2]), Number(iso[3]), Number(iso[4])), text.slice(iso[0].length))
    : (withMonthName(text, now) ?? withoutYear(text, now));
}

export function isAmbiguous({ dmy, mdy }: TypedDate): boolean {
  return dmy !== undefined && mdy !== undefined && dmy !== mdy;
}

/** The orders that some date, such as 27/03/2027, proves the file to use. */
export function provenOrders(dates: TypedDate[]): DateOrder[] {
  return [
    ...(dates.some(({ dmy, mdy }) => dmy !== undefined && mdy === undefined) ? (["dmy"] as const) : []),
    ...(dates.some(({ dmy, mdy }) => mdy !== undefined && dmy === undefined) ? (["mdy"] as const) : []),
  ];
}
