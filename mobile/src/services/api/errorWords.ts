import type { ErrorCode } from "@meetup/contract";

export type FailureCode = ErrorCode | "offline" | "timeout";

const FROM_DETAIL = null;

/** What the member reads for each code. One that stands for many causes shows the detail that names its field, limit or rule. */
const WORDS: Record<FailureCode, string | typeof FROM_DETAIL> = {
  offline: "Could not reach the server.",
  timeout: "The server took too long to answer.",
  internal: "Something went wrong on our side. Try again.",
  unauthenticated: "Sign in to continue.",
  suspended: "This account is suspended.",
  underage: "You must be 18 or older to use this app.",
  onboarding_required: "Finish your profile first.",
  city_required: "Choose a city to see events.",
  event_cancelled: "This event has been cancelled.",
  event_past: "This event is over.",
  conversation_closed: "This chat is closed.",
  unavailable: FROM_DETAIL,
  invalid_input: FROM_DETAIL,
  wrong_code: FROM_DETAIL,
  interest_required: FROM_DETAIL,
  forbidden: FROM_DETAIL,
  not_found: FROM_DETAIL,
  conflict: FROM_DETAIL,
  too_large: FROM_DETAIL,
  unsupported_type: FROM_DETAIL,
  rate_limited: FROM_DETAIL,
};

export function wordsFor(code: FailureCode, detail = "The service is briefly unavailable."): string {
  return WORDS[code] ?? detail;
}
