import { randomUUID } from "node:crypto";
import { mkdir, readdir, readFile, rm, stat, utimes, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { sql } from "../../infrastructure/database";
import { refuseField } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { HOUR } from "../../infrastructure/time";
import { STAFF_PICTURES } from "../catalogue";
import { POSTER_SCHEME } from "../eventRules";

const UNUSED_FOR = HOUR;

// Apart from the cache of providers' images, which is not backed up. A poster cannot be fetched again.
function folderIn({ settings }: Services): string {
  return join(settings.dataDir, "posters");
}

function pathOf(services: Services, url: string): string {
  return join(folderIn(services), `${url.slice(POSTER_SCHEME.length)}.jpg`);
}

/** Resolves to its id. */
export async function storePoster(services: Services, jpeg: Buffer): Promise<string> {
  const id = randomUUID();
  const path = pathOf(services, POSTER_SCHEME + id);
  await mkdir(folderIn(services), { recursive: true, mode: 0o700 });
  await writeFile(path, jpeg, { flush: true });
  await utimes(path, services.clock(), services.clock());
  return id;
}

/** Empty when the file is gone. */
export function readPoster(services: Services, url: string): Promise<Buffer> {
  return readFile(pathOf(services, url)).catch((error: NodeJS.ErrnoException) => {
    if (error.code === "ENOENT") return Buffer.alloc(0);
    throw error;
  });
}

/** The address under which an event has an uploaded poster as its picture. */
export async function posterUrl(services: Services, id: string): Promise<string> {
  const url = POSTER_SCHEME + id;
  if ((await readPoster(services, url)).length === 0) throw refuseField("posterId", "Upload the poster again.");
  return url;
}

/** Drops the posters that no event has: it never got one, has another, or was deleted or erased. */
export async function sweepPosters(services: Services): Promise<void> {
  const folder = folderIn(services);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const paths = (await readdir(folder)).map((name) => join(folder, name));
  const used = await services.db.many<{ url: string }>(
    sql`SELECT url FROM ${STAFF_PICTURES} pictures WHERE starts_with(url, ${POSTER_SCHEME})`,
  );
  const wanted = new Set(used.map(({ url }) => pathOf(services, url)));
  for (const path of paths.filter((one) => !wanted.has(one))) {
    const file = await stat(path).catch(() => undefined);
    if (file && services.clock().getTime() - file.mtimeMs > UNUSED_FOR) await rm(path, { force: true });
  }
}
