import { createHash } from "node:crypto";
import { utcDate } from "../../../infrastructure/time";
import { download, type DownloadOptions } from "../fetching/download";
import { readLimitedFile } from "../fetching/files";
import { SourceFailure, type EventSource, type Fetched, type SourceEntry, type SourceState } from "./eventSource";

export type FeedContent = Pick<Fetched, "records" | "skipped" | "extent"> & { warnings?: string[] };

/** Turns one document into records. Throws a `SourceFailure` when it is cut off or of another type. */
export type FeedReader = (bytes: Buffer, context: { now: Date; entry: SourceEntry }) => FeedContent;

type Document = { bytes: Buffer; baseUrl?: string; etag?: string; modified?: string };

function digest(content: Buffer | string): string {
  return createHash("sha256").update(content).digest("base64url");
}

/** Null when the server says that nothing has changed. */
async function downloadFeed(url: string, known: SourceState, options: DownloadOptions): Promise<Document | null> {
  const headers = { "if-none-match": known.etag?.toString(), "if-modified-since": known.modified?.toString() };
  const reply = await download(url, { ...options, headers, configured: true });
  if (reply.status === 304 && known.content) return null;
  if (reply.status !== 200) throw new SourceFailure(`The server answered ${reply.status}. Check the source's url.`);
  return { bytes: reply.body, baseUrl: reply.url, etag: reply.headers.etag, modified: reply.headers["last-modified"] };
}

/** A source that is one document, in a file or at an address. */
export function feedSource(entry: SourceEntry, read: FeedReader, options: DownloadOptions): EventSource {
  return {
    entry,
    async fetch({ now, state }) {
      // The same document gives other events under other settings, or once the horizon has moved.
      const reading = digest(utcDate(now) + JSON.stringify(entry));
      const known = state?.reading === reading ? state : {};
      const document: Document | null = entry.path
        ? { bytes: await readLimitedFile(entry.path, options.maxBytes) }
        : await downloadFeed(entry.url ?? "", known, options);
      if (!document) return { unchanged: true, state: known };

      const { bytes, baseUrl, ...validators } = document;
      const next = { reading, content: digest(bytes), ...validators };
      if (next.content === known.content) return { unchanged: true, state: next };
      return { unchanged: false, warnings: [], ...read(bytes, { now, entry }), baseUrl, state: next };
    },
  };
}
