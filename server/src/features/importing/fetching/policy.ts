/** Plain JSON, so that it can be sent to a child process. The product runs on the defaults. */
export type FetchPolicy = {
  /** Private IP addresses that feeds and redirects may lead to. For tests, whose servers are on loopback. */
  allowedAddresses?: string[];
  /** After unpacking. */
  maxBytes?: number;
  /** For the whole reply, redirects included. */
  timeoutMs?: number;
  /** For one run of a source that has many pages: how many it asks for, and for how long it goes on. */
  mostPages?: number;
  runMs?: number;
};

export const MEGABYTE = 1024 * 1024;
export const MAX_BYTES = 50 * MEGABYTE;
export const TIMEOUT_MS = 60_000;
export const MAX_REDIRECTS = 5;
export const MOST_PAGES = 200;
export const RUN_MS = 180_000;

export function tooLarge(what: string, maxBytes: number): string {
  return `${what} is larger than the limit of ${Number((maxBytes / MEGABYTE).toPrecision(3))} MB.`;
}
