import { hash } from "node:crypto";
import { utcDate } from "../../../infrastructure/time";
import { readLimitedFile } from "../fetching/files";
import type { Visit, WebDocument } from "../fetching/visit";
import type { EventSource, Fetched, SourceEntry } from "./eventSource";

export type FeedContent = Pick<Fetched, "records" | "skipped" | "extent" | "baseUrl"> & { warnings?: string[] };

/** `charset` is the one that the entry or the server declares, and `url` the document's address. */
export type FeedContext = { now: Date; entry: SourceEntry; charset?: string; url?: string };

/** Turns one document into records. Throws a `SourceFailure` when it is cut off or of another type. */
export type FeedReader = (bytes: Buffer, context: FeedContext) => FeedContent;

export function digest(content: Buffer | string): string {
  return hash("sha256", content, "base64url");
}

/** The same document gives other events under other settings, or once the horizon has moved. */
export function readingOf(entry: SourceEntry, now: Date): string {
  return digest(utcDate(now) + JSON.stringify(entry));
}

/** A source that is one document, in a file or at an address. */
export function feedSource(entry: SourceEntry, read: FeedReader, visit: Visit): EventSource {
  return {
    entry,
    async fetch({ now, state }) {
      const reading = readingOf(entry, now);
      const known = state?.reading === reading ? state : {};
      const document: (Partial<WebDocument> & { bytes: Buffer }) | null = entry.path
        ? { bytes: await readLimitedFile(entry.path, visit.policy.maxBytes) }
        : await visit.feed(entry.url ?? "", { etag: known.etag?.toString(), modified: known.modified?.toString() });
      if (!document) return { unchanged: true, state: known };

      const { bytes, url, charset, ...validators } = document;
      const next = { reading, content: digest(bytes), ...validators };
      if (next.content === known.content) return { unchanged: true, state: next };
      const content = read(bytes, { now, entry, charset: entry.charset ?? charset, url });
      return { unchanged: false, warnings: [], baseUrl: url, ...content, state: next };
    },
  };
}
