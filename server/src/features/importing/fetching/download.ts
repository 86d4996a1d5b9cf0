import { once } from "node:events";
import type { IncomingHttpHeaders } from "node:http";
import { got, type Response } from "got";
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from "request-filtering-agent";
import { name, version } from "../../../../../package.json";
import { SourceFailure } from "../sources/eventSource";
import { readLimited } from "./files";
import { MAX_BYTES, MAX_REDIRECTS, TIMEOUT_MS, type FetchPolicy } from "./policy";

export const USER_AGENT = `${name}/${version}`;

export type DownloadOptions = FetchPolicy & {
  /** The operator wrote this address, so it may be private. Where it redirects to may not. */
  configured?: boolean;
  headers?: Record<string, string | undefined>;
  /** Wraps the first request and each redirect. It may wait, or refuse by throwing a `SourceFailure`. */
  around?: (url: URL, send: () => Promise<Download>) => Promise<Download>;
};

/** `url` is the address after redirects. */
export type Download = { status: number; headers: IncomingHttpHeaders; body: Buffer; url: string; ip?: string };

/** No whole reply arrived, and another try may get one. */
export class ConnectionFailure extends SourceFailure {}

/** Asking again soon would change nothing: the page is gone, forbidden or out of bounds. */
export class LastingFailure extends SourceFailure {}

const REDIRECTS = new Set([301, 302, 303, 307, 308]);

// got's own messages hold the address, and so may hold a key. None of them is passed on.
function asFailure(error: unknown, timeoutMs: number): SourceFailure {
  const { code = "", message, cause } = error as NodeJS.ErrnoException;
  if (error instanceof SourceFailure) return error;
  if (cause instanceof SourceFailure) return cause;
  if (message.includes("is not allowed. Because"))
    return new LastingFailure("The address leads to a private network, which feeds and redirects may not.");
  if (code === "ERR_ABORTED" || code === "ETIMEDOUT")
    return new ConnectionFailure(`No whole reply within ${timeoutMs / 1000} seconds.`);
  if (/ECONNRESET|STREAM|CONTENT_LENGTH|^Z_/.test(code)) return new ConnectionFailure("The reply was cut off.");
  return new ConnectionFailure(`Could not connect (${code}).`);
}

async function request(url: URL, options: DownloadOptions, remainingMs: number): Promise<Download> {
  const { maxBytes = MAX_BYTES, timeoutMs = TIMEOUT_MS, allowedAddresses = [] } = options;
  const guard = { allowIPAddressList: allowedAddresses };
  const guarded = { http: new RequestFilteringHttpAgent(guard), https: new RequestFilteringHttpsAgent(guard) };
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), remainingMs);
  try {
    const stream = got.stream(url.href, {
      headers: { "user-agent": USER_AGENT, ...options.headers },
      agent: options.configured ? {} : guarded,
      signal: deadline.signal,
      followRedirect: false,
      throwHttpErrors: false,
    });
    const [{ statusCode: status, headers, ip }] = (await once(stream, "response")) as [Response];
    return { status, headers, body: await readLimited(stream, "The reply", maxBytes), url: url.href, ip };
  } catch (error) {
    throw asFailure(error, timeoutMs);
  } finally {
    clearTimeout(timer);
  }
}

/** A GET within the limits. Resolves for any status; rejects with a `SourceFailure` that holds no address. */
export async function download(address: string, options: DownloadOptions = {}): Promise<Download> {
  const { around = (_, send) => send() } = options;
  // Time spent waiting for a host's other requests does not count.
  let remainingMs = options.timeoutMs ?? TIMEOUT_MS;
  let next = URL.parse(address);
  for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
    const url = next;
    if (!url || !/^https?:$/.test(url.protocol)) throw new LastingFailure("The address is not an http or https one.");
    const reply = await around(url, () => {
      const began = performance.now();
      const configured = options.configured && redirects === 0;
      return request(url, { ...options, configured }, remainingMs).finally(() => {
        remainingMs -= performance.now() - began;
      });
    });
    const { location } = reply.headers;
    if (!REDIRECTS.has(reply.status) || !location) return reply;
    // Node reads headers as Latin-1.
    next = URL.parse(Buffer.from(location, "latin1").toString(), url.href);
  }
  throw new LastingFailure(`More than ${MAX_REDIRECTS} redirects.`);
}
