import { randomUUID } from "node:crypto";
import { createWriteStream } from "node:fs";
import { mkdir, readdir, rm, stat } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { bounds } from "@meetup/contract";
import type { FastifyRequest } from "fastify";
import { isSystemError, Refusal, refuseField } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { HOUR } from "../../infrastructure/time";

const UPLOADS_AT_ONCE = { ofOneMember: bounds.photos.max, inAll: 300 };
const STALLED_AFTER_MS = 20_000;

/** The uploader of each upload that this process is receiving or encoding. */
const uploaders: string[] = [];

function folderIn(dataDir: string): string {
  return join(dataDir, "uploads");
}

function tooLarge(): Refusal {
  return refuseField("photo", `A photo can be at most ${bounds.photoBytes / 2 ** 20} MB.`, "too_large");
}

function requireRoom(userId: string): void {
  if (uploaders.filter((id) => id === userId).length >= UPLOADS_AT_ONCE.ofOneMember) {
    throw new Refusal("rate_limited", `At most ${UPLOADS_AT_ONCE.ofOneMember} photo uploads at once.`);
  }
  if (uploaders.length >= UPLOADS_AT_ONCE.inAll) {
    throw new Refusal("unavailable", "Many photos are being uploaded. Try again in a moment.");
  }
}

async function receiveInto(path: string, request: FastifyRequest): Promise<void> {
  const { RequestFileTooLargeError } = request.server.multipartErrors;
  const { socket } = request.raw;
  socket.setTimeout(STALLED_AFTER_MS);
  try {
    const part = await request.file({ limits: { fileSize: bounds.photoBytes, files: 1, parts: 5, fieldSize: 1024 } });
    if (part?.fieldname === "photo") {
      // The parser would otherwise read an endless upload to its end before it complained.
      part.file.once("limit", () => part.file.destroy(new RequestFileTooLargeError()));
      return await pipeline(part.file, createWriteStream(path, { mode: 0o600 }));
    }
  } catch (error) {
    if (error instanceof RequestFileTooLargeError) throw tooLarge();
    // The disk's failure is ours. Any other is a malformed or cut-off form.
    if (isSystemError(error) && !socket.destroyed) throw error;
  } finally {
    socket.setTimeout(0);
    // Discards the rest. Left unread, it would hold the connection open.
    request.raw.unpipe().resume();
  }
  throw refuseField("photo", 'Send the picture as the multipart field "photo".');
}

/** Resolves to what `use` makes of it. The upload goes to a file and never into memory, so a stalled one costs next to nothing. */
export async function receivePicture<Result>(
  services: Services,
  userId: string,
  request: FastifyRequest,
  use: (path: string) => Promise<Result>,
): Promise<Result> {
  if (Number(request.headers["content-length"]) > bounds.photoBytes + bounds.bodyBytes) throw tooLarge();
  const folder = folderIn(services.settings.dataDir);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  requireRoom(userId);
  uploaders.push(userId);
  const path = join(folder, randomUUID());
  try {
    await receiveInto(path, request);
    return await use(path);
  } finally {
    uploaders.splice(uploaders.indexOf(userId), 1);
    await rm(path, { force: true });
  }
}

/** Removes what a server that died left of the uploads that it was receiving. */
export async function sweepUploads({ settings, clock }: Services): Promise<void> {
  const folder = folderIn(settings.dataDir);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  for (const name of await readdir(folder)) {
    const file = await stat(join(folder, name)).catch(() => undefined);
    if (file && clock().getTime() - file.mtimeMs > HOUR) await rm(join(folder, name), { force: true });
  }
}
