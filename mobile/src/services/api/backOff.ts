import { ApiError } from "./apiError";

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 10_000;
const LONGEST_RETRY_AFTER_MS = 60_000;

/**
 * How long to wait before trying again, after `failures` earlier tries. It is never less than the server's
 * `Retry-After`, and is spread out so that a busy or restarted server is not met by every phone at once.
 */
export function backOffMs(failures: number, error?: unknown): number {
  const pauseMs = Math.min(FIRST_PAUSE_MS * 2 ** failures, LONGEST_PAUSE_MS);
  const askedMs = error instanceof ApiError ? Math.min(error.retryAfterMs, LONGEST_RETRY_AFTER_MS) : 0;
  return Math.max(askedMs, pauseMs / 2) + (Math.random() * pauseMs) / 2;
}
