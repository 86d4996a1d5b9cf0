import { SourceFailure } from "./eventSource";

/** V8 gives a position, or quotes ten characters each side. The quotation is not passed on, as it can hold a key. */
function lineOfFault(text: string, message: string): number | undefined {
  const [, skipsStart, quoted] = /, (\.{3})?"(.*)"(?:\.{3})? is not valid JSON$/s.exec(message) ?? [];
  const position = quoted
    ? text.indexOf(quoted) + (skipsStart ? 10 : 0)
    : Number(/at position (\d+)/.exec(message)?.[1]);
  return position < text.length ? text.slice(0, position).split("\n").length : undefined;
}

/** `what` begins the message: "The feed". */
export function parseJson(bytes: Uint8Array, what: string): unknown {
  const text = new TextDecoder().decode(bytes);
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

export function textOf(value: unknown): string | undefined {
  if (typeof value === "number") return String(value);
  return (typeof value === "string" && value.trim()) || undefined;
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
