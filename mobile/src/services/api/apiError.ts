import { errorReply, type ErrorCode, type FieldErrors } from "@meetup/contract";
import { isAxiosError } from "axios";

export type FailureCode = ErrorCode | "offline" | "timeout";

/** A failed call. Its message is written for the member. */
export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
    readonly fields?: FieldErrors,
  ) {
    super(message);
  }
}

export function toApiError(error: unknown): unknown {
  if (!isAxiosError(error) || error.code === "ERR_CANCELED") return error;
  if (error.code === "ETIMEDOUT") return new ApiError("timeout", "The server took too long to answer.");
  if (!error.response) return new ApiError("offline", "Could not reach the server.");
  const refusal = errorReply.safeParse(error.response.data).data?.error;
  if (refusal) return new ApiError(refusal.code, refusal.message, refusal.fields);
  // Not our server's own answer: a proxy's, or a Wi-Fi sign-in page.
  return error.response.status === 401
    ? new ApiError("unauthenticated", "Sign in to continue.")
    : new ApiError("unavailable", "The service is briefly unavailable.");
}

export function failedWith(error: unknown, ...codes: FailureCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isRetryable(error: unknown): boolean {
  return failedWith(error, "offline", "timeout", "internal", "unavailable");
}
