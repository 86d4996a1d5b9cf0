import { SourceFailure } from "./eventSource";

/** `what` begins the message: "The feed". */
export function parseJson(bytes: Uint8Array, what: string): unknown {
  const text = new TextDecoder().decode(bytes);
  try {
    return JSON.parse(text);
  } catch (error) {
    // V8's message may quote the text, which can hold a key. Only the position is passed on.
    const position = /at position (\d+)/.exec(String(error))?.[1];
    const where = position ? ` at line ${text.slice(0, Number(position)).split("\n").length}` : "";
    throw new SourceFailure(`${what} is not valid JSON${where}. It may be cut off, or of another type.`);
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
