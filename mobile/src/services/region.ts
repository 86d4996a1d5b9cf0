import type { Dayjs } from "dayjs";
import { getCalendars, getLocales, type Calendar, type Locale } from "expo-localization";

export type DatePart = "day" | "month" | "year";

/** How the member's region writes distances, times and dates. The words stay English, and the API stays in kilometres. */
export type Region = {
  unit: "km" | "mi";
  kmPerUnit: number;
  /** The order of a date that is typed in numbers. */
  dateOrder: DatePart[];
  /** Sunday is 0. */
  firstWeekday: number;
  /** "16 mi", or "under 1 km" */
  distance: (km: number) => string;
  /** "19:00" or "7:00 PM" */
  clock: (time: Dayjs) => string;
  /** "8 Jan" or "Jan 8" */
  dayAndMonth: (time: Dayjs) => string;
  /** "Fri 8 Jan" or "Fri, Jan 8" */
  shortDate: (time: Dayjs) => string;
  /** "Friday 8 January" or "Friday, January 8" */
  longDate: (time: Dayjs, options?: { withYear: boolean }) => string;
  /** "8 January 1995" or "January 8, 1995" */
  fullDate: (time: Dayjs) => string;
};

const KM_PER_MILE = 1.609344;
// A browser does not tell its units.
const MILES_ON_ROAD_SIGNS = ["US", "GB", "LR", "MM"];
const SUNDAY_FIRST = ["US", "CA", "MX", "BR", "JP", "IN", "IL"];

export function regionOf(
  { languageTag, regionCode, measurementSystem }: Pick<Locale, "languageTag" | "regionCode" | "measurementSystem">,
  { uses24hourClock, firstWeekday }: Pick<Calendar, "uses24hourClock" | "firstWeekday">,
): Region {
  // `formatToParts` is unreliable on iOS, so this reads where the numbers of one known moment fall.
  const written = (options: Intl.DateTimeFormatOptions): string =>
    new Intl.DateTimeFormat(languageTag, { ...options, calendar: "gregory", numberingSystem: "latn" }).format(
      new Date(2033, 10, 22, 19),
    );
  const date = written({ year: "numeric", month: "numeric", day: "numeric" });
  const position = { day: date.indexOf("22"), month: date.indexOf("11"), year: date.indexOf("33") };
  const monthFirst = position.month < position.day;
  const clock = (uses24hourClock ?? written({ hour: "numeric" }).includes("19")) ? "HH:mm" : "h:mm A";
  const miles = measurementSystem ? measurementSystem !== "metric" : MILES_ON_ROAD_SIGNS.includes(regionCode ?? "");
  const [unit, kmPerUnit] = miles ? (["mi", KM_PER_MILE] as const) : (["km", 1] as const);
  const [long, year] = monthFirst ? ["dddd, MMMM D", ", YYYY"] : ["dddd D MMMM", " YYYY"];

  return {
    unit,
    kmPerUnit,
    dateOrder: (["day", "month", "year"] satisfies DatePart[]).sort((one, other) => position[one] - position[other]),
    firstWeekday: firstWeekday ? firstWeekday - 1 : Number(!SUNDAY_FIRST.includes(regionCode ?? "")),
    distance: (km) =>
      km < kmPerUnit ? `under 1 ${unit}` : `${Math.round(km / kmPerUnit).toLocaleString("en")} ${unit}`,
    clock: (time) => time.format(clock),
    dayAndMonth: (time) => time.format(monthFirst ? "MMM D" : "D MMM"),
    shortDate: (time) => time.format(monthFirst ? "ddd, MMM D" : "ddd D MMM"),
    longDate: (time, options) => time.format(options?.withYear ? long + year : long),
    fullDate: (time) => time.format((monthFirst ? "MMMM D" : "D MMMM") + year),
  };
}

export const region = regionOf(getLocales()[0], getCalendars()[0]);
