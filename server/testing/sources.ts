import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import { previewEvents, type Listing } from "../src/features/catalogue";
import { sourceEntry } from "../src/features/importing/sources/entry";
import type { RawRecord } from "../src/features/importing/sources/eventSource";
import type { FeedReader } from "../src/features/importing/sources/feed";
import { cleanRecords, type CleanContext, type CleanInput } from "../src/features/importing/translate";

/** A Monday. Berlin leaves summer time on 27 October 2030. */
export const now = new Date("2030-06-03T10:00:00Z");

export function entryWith(given: object = {}) {
  const where = "path" in given ? {} : { url: "https://example.org/feeds/secret/events" };
  return sourceEntry.parse({ id: "club", type: "json", label: "Club", cityId: "berlin", ...where, ...given });
}

/** Records as `preview` shows them: cleaned and classified, with the held ones among the skipped. */
function previewed(input: CleanInput, context: CleanContext) {
  const cleaned = cleanRecords(input, context);
  const { events, held } = previewEvents(cleaned.events, context.entry);
  return { ...cleaned, events, skipped: [...cleaned.skipped, ...held] };
}

/** Cleans records that are, unless they say otherwise, a jazz night on the Friday after `now`. */
export function clean(records: Partial<RawRecord>[], settings: object = {}) {
  const filled = records.map((given, index) => ({
    providerId: `r${index}`,
    title: "Jazz Night",
    start: "2030-06-07T20:00",
    ...given,
  }));
  return previewed({ records: filled }, { entry: entryWith(settings), now });
}

export function readWith(reader: FeedReader, document: string | Buffer, settings: object = {}) {
  const context = { entry: entryWith(settings), now };
  const content = reader(Buffer.from(document), context);
  return { ...content, ...previewed({ ...content, baseUrl: context.entry.url }, context) };
}

/** In UTC, to the minute, earliest first. */
export function startsOf({ events }: { events: Listing[] }) {
  return events.map(({ startsAt }) => new Date(startsAt).toISOString().slice(0, 16)).sort();
}

export async function loopbackServer(listener: RequestListener) {
  const server = createServer(listener).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

export async function scratchFile(name: string, content: string | Buffer) {
  const folder = await mkdtemp(join(tmpdir(), "meetup-feed-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, name), content);
  return join(folder, name);
}
