import { fieldErrors, type ErrorCode, type FieldErrors } from "@meetup/contract";
import type * as z from "zod";
import { isPassing, SQL_STATE, sqlState } from "./database";

/** An answer of "no" that is safe to show to the caller. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields?: FieldErrors,
  ) {
    super(message);
  }
}

export function refuseField(field: string, message: string, code: ErrorCode = "invalid_input"): Refusal {
  return new Refusal(code, message, { [field]: message });
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields = fieldErrors(result.error);
  throw new Refusal("invalid_input", Object.values(fields).join(" "), fields);
}

export function unavailable(): Refusal {
  return new Refusal("unavailable", "The service is briefly unavailable. Try again in a moment.");
}

/** A failed call to the operating system: a full or broken disk, or no file handle left. */
export function isSystemError(error: unknown): boolean {
  return error instanceof Error && "syscall" in error;
}

/** What the caller is told about any failure. */
export function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (isPassing(error)) return unavailable();
  if (isSystemError(error)) {
    return new Refusal("unavailable", "We cannot store or read files just now. The fault is ours. Try again later.");
  }
  // An account was deleted between a request's checks and its write.
  if (sqlState(error) === SQL_STATE.foreignKeyViolation) return new Refusal("conflict", "That has just been deleted.");
  return new Refusal("internal", "Something went wrong on our side. Try again.");
}
