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
  /** Runs before each redirect is followed, and may refuse it by throwing a `SourceFailure`. */
  beforeRedirect?: (url: URL) => Promise<void>;
};

/** `url` is the address after redirects. */
export type Download = { status: number; headers: IncomingHttpHeaders; body: Buffer; url: string };

/** No whole reply arrived, and another try may get one. */
export class ConnectionFailure extends SourceFailure {}

// got's own messages hold the address, and so may hold a key. None of them is passed on.
function asFailure(error: unknown, timeoutMs: number): SourceFailure {
  const { code = "", message, cause } = error as NodeJS.ErrnoException;
  if (error instanceof SourceFailure) return error;
  if (cause instanceof SourceFailure) return cause;
  if (message.includes("is not allowed. Because"))
    return new SourceFailure("The address leads to a private network, which feeds and redirects may not.");
  if (code === "ERR_TOO_MANY_REDIRECTS") return new SourceFailure(`More than ${MAX_REDIRECTS} redirects.`);
  if (code === "ERR_INVALID_URL" || code === "ERR_UNSUPPORTED_PROTOCOL")
    return new SourceFailure("The address is not an http or https one.");
  if (code === "ERR_ABORTED" || code === "ETIMEDOUT")
    return new ConnectionFailure(`No whole reply within ${timeoutMs / 1000} seconds.`);
  if (/ECONNRESET|STREAM|CONTENT_LENGTH|^Z_/.test(code)) return new ConnectionFailure("The reply was cut off.");
  return new ConnectionFailure(`Could not connect (${code}).`);
}

/** A GET within the limits. Resolves for any status; rejects with a `SourceFailure` that holds no address. */
export async function download(url: string, options: DownloadOptions = {}): Promise<Download> {
  const { maxBytes = MAX_BYTES, timeoutMs = TIMEOUT_MS, allowedAddresses = [] } = options;
  const guard = { allowIPAddressList: allowedAddresses };
  const guarded = { http: new RequestFilteringHttpAgent(guard), https: new RequestFilteringHttpsAgent(guard) };
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), timeoutMs);
  try {
    const stream = got.stream(url, {
      headers: { "user-agent": USER_AGENT, ...options.headers },
      agent: options.configured ? {} : guarded,
      signal: deadline.signal,
      maxRedirects: MAX_REDIRECTS,
      throwHttpErrors: false,
      hooks: {
        beforeRedirect: [
          async (next) => {
            next.agent = guarded;
            await options.beforeRedirect?.(new URL(String(next.url)));
          },
        ],
      },
    });
    const [response] = (await once(stream, "response")) as [Response];
    const body = await readLimited(stream, "The reply", maxBytes);
    return { status: response.statusCode, headers: response.headers, body, url: response.url };
  } catch (error) {
    throw asFailure(error, timeoutMs);
  } finally {
    clearTimeout(timer);
  }
}
