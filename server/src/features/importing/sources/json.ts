import { decodeText } from "../fetching/text";
import { SourceFailure, type Fetched, type RawRecord, type Skipped } from "./eventSource";

/** V8 gives a position, or quotes ten characters each side. The quotation is not passed on, as it can hold a key. */
function lineOfFault(text: string, message: string): number | undefined {
  const [, skipsStart, quoted] = /, (\.{3})?"(.*)"(?:\.{3})? is not valid JSON$/s.exec(message) ?? [];
  const position = quoted
    ? text.indexOf(quoted) + (skipsStart ? 10 : 0)
    : Number(/at position (\d+)/.exec(message)?.[1]);
  return position < text.length ? text.slice(0, position).split("\n").length : undefined;
}

/** `what` begins the message: "The feed". */
export function parseJson(bytes: Buffer, what: string, charset?: string): unknown {
  const text = decodeText(bytes, charset);
  try {
    return JSON.parse(text);
  } catch (error) {
    const line = lineOfFault(text, String(error));
    const cause = line
      ? ` at line ${line}. It has a typing mistake there, or is of another type`
      : ". It is empty or cut off";
    throw new SourceFailure(`${what} is not valid JSON${cause}.`);
  }
}

export type JsonObject = Record<string, unknown>;

export function isObject(value: unknown): value is JsonObject {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

export function listed(value: unknown): unknown[] {
  return Array.isArray(value) ? value : value == null ? [] : [value];
}

export function textOf(value: unknown): string | undefined {
  if (typeof value === "number") return String(value);
  return (typeof value === "string" && value.trim()) || undefined;
}

export function textsOf(values: unknown[]): string[] {
  return values.flatMap((value) => textOf(value) ?? []);
}

/** An item that is no object is skipped alone. */
export function readEach(
  items: unknown[],
  toRecord: (item: JsonObject) => RawRecord,
): Pick<Fetched, "records" | "skipped"> {
  const records: RawRecord[] = [];
  const skipped: Skipped[] = [];
  items.forEach((item, index) => {
    if (isObject(item)) records.push(toRecord(item));
    else skipped.push({ title: `Record ${index + 1}`, cause: "unreadable", reason: "It is not an object." });
  });
  return { records, skipped };
}

/** Providers write coordinates as numbers or as text, some with a decimal comma. */
export function numberOf(value: unknown): number | undefined {
  const number = typeof value === "number" ? value : Number(textOf(value)?.replace(",", "."));
  return Number.isFinite(number) ? number : undefined;
}

export function statusOf(value: unknown): "scheduled" | "cancelled" | "postponed" {
  const word = textOf(value)?.toLowerCase() ?? "";
  if (/cancell?ed$/.test(word)) return "cancelled";
  return word.endsWith("postponed") ? "postponed" : "scheduled";
}
