import { DAY, HOUR } from "../../../../infrastructure/time";
import { cityById } from "../../../cities";
import { plainLine } from "../../translate/plainText";
import { isZone, writeTime } from "../../translate/times";
import { SourceFailure, type RawRecord, type Skipped, type SourceEntry } from "../eventSource";
import type { FeedContent, FeedContext } from "../feed";
import { numberOf, statusOf, textsOf } from "../json";
import { nextAfter, readClock, type TypedClock } from "./clock";
import { isAmbiguous, provenOrders, readDate, type DateOrder, type TypedDate } from "./dates";
import { splitRange } from "./ranges";
import { readTable, type Row } from "./table";

const ORDER_SETTING = 'Set "dateOrder" (--date-order) to "dmy" for day first, or "mdy" for month first.';
const CALLED_OFF = /(?<!not )(?:cancell?ed|postponed)/i;
const UNPUBLISHED = /^(?:draft|private|hidden|unpublished)\b/i;
const YES = /^(?:y|yes|true|x|1|ja|wahr|oui|si)$/i;

/** Its message says why a row is skipped. */
class RowRefusal extends Error {}

/** What holds for the whole sheet. `order` is unknown when it mixes both. */
type Habits = { order?: DateOrder; usesHalves: boolean; counts24Hours: boolean; now: Date };

function orderOf(rows: Row[], entry: SourceEntry, now: Date): DateOrder | undefined {
  if (entry.dateOrder) return entry.dateOrder;
  const dates = rows.flatMap((row) =>
    textsOf([row.date, row.endDate, row.end]).flatMap((cell) => {
      const date = readDate(cell, now);
      return date ? { ...date, cell, row: row.number } : [];
    }),
  );
  const proven = provenOrders(dates);
  if (proven.length > 0) return proven.length === 1 ? proven[0] : undefined;
  // Outside the United States, 01.02.2027 has one meaning.
  const doubtful = dates.find(
    (date) => isAmbiguous(date) && (!date.isDotted || cityById(entry.cityId)?.countryCode === "US"),
  );
  if (doubtful)
    throw new SourceFailure(
      `Day and month are ambiguous in the whole sheet, as in "${plainLine(doubtful.cell, 40)}" in row ${doubtful.row}. ${ORDER_SETTING}`,
    );
  return "dmy";
}

function dayOf(date: TypedDate | undefined, cell: string, { order }: Habits): number {
  const refuse = (why: string): never => {
    throw new RowRefusal(`"${cell.slice(0, 40)}" ${why}`);
  };
  if (!date) return refuse("is not a date like 27 March 2027.");
  if (date.lacksYear) return refuse("needs a year, or the right weekday.");
  if (!order && isAmbiguous(date)) return refuse(`is ambiguous, as the sheet mixes both orders. ${ORDER_SETTING}`);
  return (order ? date[order] : (date.dmy ?? date.mdy)) ?? refuse(`is no date in the order "${order}".`);
}

function clockOf(cell: string): TypedClock {
  const clock = readClock(cell);
  if (!clock) throw new RowRefusal(`"${cell.trim().slice(0, 40)}" is not a time like 19:30 or 7:30 pm.`);
  return clock;
}

function written(day: number, clock: number | undefined, offset = ""): string {
  return clock === undefined ? writeTime(day, false) : writeTime(day + clock, true) + offset;
}

/** An end that cannot be read is left out: the event is still worth listing. */
function endOf(row: Row, day: number, clock: TypedClock, habits: Habits): string | undefined {
  const [inEnd, inEndDate] = [row.end, row.endDate].map((cell) => (cell ? readDate(cell, habits.now) : undefined));
  const date = inEnd ?? inEndDate;
  const lastDay = date && (habits.order ? date[habits.order] : undefined);
  const ending = readClock(inEnd?.rest ?? row.end ?? inEndDate?.rest ?? "");
  const { start, hasHalf } = clock;
  const isBare = hasHalf && ending?.hasHalf === false;
  const given =
    start !== undefined && ending?.start !== undefined && isBare ? nextAfter(start, ending.start) : ending?.start;
  const time = start === undefined ? undefined : (given ?? clock.end);
  if (lastDay === undefined && time === undefined) return undefined;
  const isOvernight = (lastDay ?? day) === day && time !== undefined && time < (clock.start ?? 0);
  return written((lastDay ?? day) + (isOvernight ? DAY : 0), time, ending?.offset ?? clock.offset);
}

/** Spreadsheets add a date to a bare time, and midnight to a bare date. */
function clockCellOf({ time, doors, date = "" }: Row, now: Date): string {
  const own = time ?? doors;
  return own ? (readDate(own, now)?.rest ?? own) : (readDate(date, now)?.rest ?? "");
}

function withRangeSplit(row: Row, now: Date): Row {
  const [date, endDate] = splitRange(row.date ?? "", now) ?? [];
  return date ? { endDate, ...row, date } : row;
}

function timesOf(row: Row, habits: Habits): Pick<RawRecord, "start" | "end"> {
  if (!row.date || !/\d/.test(row.date)) return {};
  const date = readDate(row.date, habits.now);
  const day = dayOf(date, row.date, habits);
  const cell = clockCellOf(row, habits.now);
  const clock = YES.test(row.allDay ?? "") ? {} : clockOf(cell);
  if (clock.lacksHalf && habits.usesHalves)
    throw new RowRefusal(`"${cell.trim()}" needs am or pm, as other rows have.`);
  // A programme of "7:30" and "8:00" is no breakfast club.
  if (clock.lacksHalf && !habits.counts24Hours && (clock.start ?? 0) < 9 * HOUR)
    throw new RowRefusal(`"${cell.trim()}" needs am or pm, or two digits for the hour.`);
  return { start: written(day, clock.start, clock.offset), end: endOf(row, day, clock, habits) };
}

function toRecord(row: Row, habits: Habits): RawRecord {
  const { title = "", venue, location, timeZone = "", url } = row;
  const times = timesOf(row, habits);
  const address = textsOf([row.address ?? (venue && location), row.city, row.region, row.postcode]).join(", ");
  const list = (cell = ""): string[] => textsOf(cell.split(/[,;|]/));
  return {
    // Without its time, so that a row whose time is corrected stays the same event.
    providerId: row.id ?? [title, times.start?.slice(0, 10)].join("|"),
    title,
    ...times,
    timeZone: isZone(timeZone) ? timeZone : undefined,
    status: YES.test(row.cancelled ?? "") ? "cancelled" : statusOf(CALLED_OFF.exec(row.status ?? "")?.[0]),
    description: row.description,
    genres: [...list(row.category), ...list(row.tags)],
    audience: list(row.audience).map((words) => (/^\d/.test(words) ? `ages ${words}` : words)),
    organiser: row.organiser,
    ...(venue || address ? { venueName: venue ?? location, address } : { location }),
    lat: numberOf(row.lat),
    lng: numberOf(row.lng),
    cityId: row.cityId?.toLowerCase(),
    imageUrl: row.image,
    // A "Tickets" column as often holds a price. People leave out the "https://".
    officialUrl:
      url && /^[\w-]+(?:\.[\w-]+)*\.[a-z]{2,}(?:\/|$)/i.test(url)
        ? `https://${url}`
        : /^https?:/i.exec(url ?? "")?.input,
  };
}

/** Reads a spreadsheet that was saved as CSV, one row a date. */
export function readSheet(bytes: Buffer, { entry, now, charset }: FeedContext): FeedContent {
  const { rows: typed, brokenAt } = readTable(bytes, charset);
  const rows = typed.map((row) => withRangeSplit(row, now));
  const clocks = rows.flatMap((row) => readClock(clockCellOf(row, now)) ?? []);
  const habits: Habits = {
    order: orderOf(rows, entry, now),
    usesHalves: clocks.some(({ hasHalf }) => hasHalf),
    counts24Hours: clocks.some(({ start = 0 }) => start >= 13 * HOUR),
    now,
  };
  const records: RawRecord[] = [];
  const skipped: Skipped[] = [];
  for (const row of rows) {
    const title = row.title ?? `Row ${row.number}`;
    try {
      if (YES.test(row.private ?? "") || UNPUBLISHED.test(row.status ?? ""))
        skipped.push({ title, cause: "placeholder", reason: "It is marked private, or a draft." });
      else if (!row.title) skipped.push({ title, cause: "placeholder", reason: "It has no title." });
      else records.push(toRecord(row, habits));
    } catch (error) {
      if (!(error instanceof RowRefusal)) throw error;
      skipped.push({ title, cause: "unreadable", reason: `Row ${row.number}: ${error.message}` });
    }
  }
  if (brokenAt) {
    const reason = "A quotation mark is never closed, or the file is cut off, so the rest was not read.";
    skipped.push({ title: `Row ${brokenAt}`, cause: "unreadable", reason });
  }

  const uses = new Map<string, number>();
  for (const { providerId } of records) uses.set(providerId, (uses.get(providerId) ?? 0) + 1);
  for (const record of records) {
    if (uses.get(record.providerId) !== 1)
      record.providerId += `|${record.start}|${record.venueName ?? record.location ?? ""}`;
  }
  return { records, skipped, extent: skipped.some(({ cause }) => cause === "unreadable") ? "partial" : "whole" };
}
