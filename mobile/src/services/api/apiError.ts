import { errorReply, fieldErrors, type FieldErrors } from "@meetup/contract";
import { isAxiosError } from "axios";
import type * as z from "zod";
import { wordsFor, type FailureCode } from "./errorWords";

/** A failed call. Its message is written for the member. */
export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    detail?: string,
    readonly fields?: FieldErrors,
    /** How long the server asked to be left alone. */
    readonly retryAfterMs = 0,
  ) {
    super(wordsFor(code, detail));
  }
}

export function toApiError(error: unknown): unknown {
  if (!isAxiosError(error) || error.code === "ERR_CANCELED") return error;
  if (error.code === "ETIMEDOUT") return new ApiError("timeout");
  if (!error.response) return new ApiError("offline");
  const { data, status, headers } = error.response;
  const retryAfterMs = 1000 * Number(headers["retry-after"]) || 0;
  const refusal = errorReply.safeParse(data).data?.error;
  if (refusal) return new ApiError(refusal.code, refusal.message, refusal.fields, retryAfterMs);
  // Not our server's own answer: a proxy's, or a Wi-Fi sign-in page.
  return new ApiError(status === 401 ? "unauthenticated" : "unavailable", undefined, undefined, retryAfterMs);
}

/** Checks input on the phone, and fails as the server would. */
export function checkInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const checked = schema.safeParse(input);
  if (checked.success) return checked.data;
  const fields = fieldErrors(checked.error);
  throw new ApiError("invalid_input", Object.values(fields).join(" "), fields);
}

export function failedWith(error: unknown, ...codes: FailureCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isRetryable(error: unknown): boolean {
  return failedWith(error, "offline", "timeout", "internal", "unavailable");
}

/** The member is being signed out, and the next screen says why. */
export function endsSession(error: unknown): boolean {
  return failedWith(error, "suspended", "underage", "unauthenticated");
}

export function fieldsOf(error: unknown): FieldErrors {
  return (error instanceof ApiError && error.fields) || {};
}
