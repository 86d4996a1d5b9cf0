import dayjs, { type Dayjs } from "dayjs";
import { region } from "@/services/region";
import { atVenue, DAY_FORMAT } from "@/features/events/services/eventTimes";

/** On the venue's clocks. With no time, it is the whole day. */
export type TypedTime = { date: string; time: string };

export const NO_TIME: TypedTime = { date: "", time: "" };

/** From "2027-06-01T19:00", a date alone, or nothing. */
export function typedTimeOf(local: string): TypedTime {
  return { date: local.slice(0, 10), time: local.includes("T") ? region.clock(atVenue(`${local}Z`, 0)) : "" };
}

/** "8pm", "8:30 PM", "20.30" and "20" as "20:30". What is none of these stays, for the server to refuse. */
function clockOf(typed: string): string {
  const [, hours, minutes = "00", half] = /^(\d\d?)(?:[:.]?(\d\d))?\s*(?:([ap])\.?m?\.?)?$/i.exec(typed.trim()) ?? [];
  if (hours === undefined) return typed.trim();
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  return `${String(hour).padStart(2, "0")}:${minutes}`;
}

export function writeStart({ date, time }: TypedTime): string {
  return `${date.trim()} ${clockOf(time)}`.trim();
}

function dayOf(date: string): Dayjs | undefined {
  const day = dayjs(date.trim());
  return day.format(DAY_FORMAT) === date.trim() ? day : undefined;
}

/** An end with no date is the next time that the clocks show it. */
export function writeEnd(end: TypedTime, start: TypedTime): string {
  if (end.date.trim() || !end.time.trim()) return writeStart(end);
  const day = dayOf(start.date)?.add(clockOf(end.time) <= clockOf(start.time) ? 1 : 0, "day");
  return writeStart({ ...end, date: day?.format(DAY_FORMAT) ?? "" });
}

/** "Fri 8 Jan 2027 · 19:00", to show how it was read. Empty when it has no date. */
export function describeTime({ date, time }: TypedTime): string {
  const day = dayOf(date);
  if (!day) return "";
  const moment = atVenue(`${date.trim()}T${clockOf(time)}Z`, 0);
  return `${region.shortDate(day)} ${day.year()}${time.trim() && moment.isValid() ? ` · ${region.clock(moment)}` : ""}`;
}
