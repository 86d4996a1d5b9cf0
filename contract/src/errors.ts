import * as z from "zod";

/** Each error code with its HTTP status. Clients act on the code. */
export const errorStatus = {
  invalid_input: 400,
  unauthenticated: 401,
  wrong_code: 401,
  suspended: 403,
  underage: 403,
  onboarding_required: 403,
  interest_required: 403,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  city_required: 409,
  event_cancelled: 409,
  event_past: 409,
  conversation_closed: 409,
  too_large: 413,
  unsupported_type: 415,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof errorStatus;
export const errorCode = z.enum(Object.keys(errorStatus) as [ErrorCode, ...ErrorCode[]]);

export const errorReply = z.object({
  error: z.object({
    code: errorCode,
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

export type ErrorReply = z.infer<typeof errorReply>;
export type FieldErrors = Record<string, string>;

/** The first complaint about each top-level field, as forms show it and the server sends it. */
export function fieldErrors(error: z.ZodError): FieldErrors {
  const fields: FieldErrors = {};
  for (const issue of error.issues) fields[String(issue.path[0] ?? "body")] ??= issue.message;
  return fields;
}
