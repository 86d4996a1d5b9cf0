import { hash, randomUUID } from "node:crypto";
import { mkdir, readdir, readFile, rename, rm, stat, utimes, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { bounds, id as eventId } from "@meetup/contract";
import pLimit from "p-limit";
import { sql, type Sql } from "../../infrastructure/database";
import { Refusal } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { HOUR } from "../../infrastructure/time";
import { EVENT_PICTURE, eventMeantBy, pastCutoff, POSTER_SCHEME } from "../eventRules";
import { download } from "./fetching/download";
import { readPoster, sweepPosters } from "./posters";

const LONGEST_SIDE = 1024;
// Inside the app's own 15 seconds.
const TIMEOUT_MS = 10_000;
const RETRY_AFTER = HOUR;
// JPEG, PNG, GIF, WebP and AVIF. Nothing else reaches a decoder, least of all SVG.
const RASTER = /^(?:\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP|.{4}ftypavi[fs])/s;

// One page of the list asks for 50 images at once, and they may all be on one small venue's server.
const downloads = pLimit(8);
const underWay = new Map<string, Promise<Buffer>>();

type Pictured = { id: string; url: string };

function picturedEvents(which: Sql, now: Date): Sql {
  return sql`
    SELECT id, ${EVENT_PICTURE} AS url FROM events e
    WHERE ${which} AND ${EVENT_PICTURE} IS NOT NULL AND NOT withdrawn AND starts_at > ${pastCutoff(now)}`;
}

function folderIn(dataDir: string): string {
  return join(dataDir, "event-images");
}

/** A new address gives a new name, so an old image is never served for it. */
function fileName({ id, url }: Pictured): string {
  return `${id}.${hash("sha256", url).slice(0, 16)}.jpg`;
}

async function fetchResized(url: string, allowedAddresses?: string[]): Promise<Buffer> {
  const { status, body } = await download(url, {
    allowedAddresses,
    maxBytes: bounds.photoBytes,
    timeoutMs: TIMEOUT_MS,
  });
  if (status !== 200) throw new Error(`The server answered ${status}.`);
  if (!RASTER.test(body.toString("latin1", 0, 12))) throw new Error("The reply is not an image.");
  // Commands and the importer's process load this feature too, and have no use for it.
  const { shrinkPicture } = await import("../../infrastructure/pictures");
  return shrinkPicture({ picture: body, longestSide: LONGEST_SIDE, quality: 80 });
}

/** A failure is cached as an empty file, so that a dead address is not tried for every member. */
async function cachedImage({ settings, clock, log }: Services, event: Pictured, path: string): Promise<Buffer> {
  const cached = await stat(path).catch(() => undefined);
  if (cached && (cached.size > 0 || clock().getTime() - cached.mtimeMs < RETRY_AFTER)) return readFile(path);

  const image = await downloads(() => fetchResized(event.url, settings.allowedFeedAddresses)).catch((error: Error) => {
    log.info({ eventId: event.id, cause: error.message }, "event image unavailable");
    return Buffer.alloc(0);
  });
  // Servers share the folder, and none may read half a file.
  const partial = `${path}.${randomUUID()}`;
  await mkdir(folderIn(settings.dataDir), { recursive: true, mode: 0o700 });
  await writeFile(partial, image);
  await utimes(partial, clock(), clock());
  await rename(partial, path);
  return image;
}

function providersImage(services: Services, event: Pictured): Promise<Buffer> {
  const path = join(folderIn(services.settings.dataDir), fileName(event));
  const pending = underWay.get(path) ?? cachedImage(services, event, path).finally(() => underWay.delete(path));
  underWay.set(path, pending);
  return pending;
}

export async function readEventImage(services: Services, id: string): Promise<Buffer> {
  const event = await services.db.maybe<Pictured>(picturedEvents(sql`id = ${eventMeantBy(id)}`, services.clock()));
  if (event) {
    const image = await (event.url.startsWith(POSTER_SCHEME)
      ? readPoster(services, event.url)
      : providersImage(services, event));
    if (image.length > 0) return image;
  }
  throw new Refusal("not_found", "This event has no image.");
}

/** Drops the images of events that are past, taken down, merged away or pictured anew. */
export async function sweepEventImages(services: Services): Promise<void> {
  await sweepPosters(services);
  const { db, clock, settings } = services;
  const folder = folderIn(settings.dataDir);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const files = await readdir(folder);
  const ids = files.flatMap((file) => eventId.safeParse(file.split(".")[0]).data ?? []);
  const wanted = new Set((await db.many<Pictured>(picturedEvents(sql`id = ANY (${ids})`, clock()))).map(fileName));
  for (const file of files) {
    // A file that is still being written has a suffix after its final name.
    if (!wanted.has(file.split(".", 3).join("."))) await rm(join(folder, file), { force: true });
  }
}
