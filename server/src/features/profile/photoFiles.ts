import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { photoSize, type PhotoSize } from "@meetup/contract";
import { Refusal } from "../../infrastructure/refusal";
import type { PhotoCopies } from "./photoEncoding";

export function noSuchPhoto(): Refusal {
  return new Refusal("not_found", "There is no such photo.");
}

function photoPath(dataDir: string, photoId: string, size: PhotoSize): string {
  return join(dataDir, "photos", photoId.slice(0, 2), `${photoId}-${size}.jpg`);
}

export async function writePhotoFiles(dataDir: string, photoId: string, copies: PhotoCopies): Promise<void> {
  await mkdir(dirname(photoPath(dataDir, photoId, "large")), { recursive: true, mode: 0o700 });
  await Promise.all(
    photoSize.options.map((size) => writeFile(photoPath(dataDir, photoId, size), copies[size], { flush: true })),
  );
}

export function readPhotoFile(dataDir: string, photoId: string, size: PhotoSize): Promise<Buffer> {
  return readFile(photoPath(dataDir, photoId, size)).catch((error: NodeJS.ErrnoException) => {
    throw error.code === "ENOENT" ? noSuchPhoto() : error;
  });
}

export async function removePhotoFiles(dataDir: string, photoId: string): Promise<void> {
  await Promise.all(photoSize.options.map((size) => rm(photoPath(dataDir, photoId, size), { force: true })));
}
