import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { bounds, photoSize, type PhotoSize } from "@meetup/contract";
import sharp from "sharp";
import { refuseField } from "../../infrastructure/refusal";

const LONGEST_SIDE: Record<PhotoSize, number> = { small: 240, medium: 720, large: 1280 };
const SIGNATURES = [Buffer.from("ffd8ff", "hex"), Buffer.from("89504e470d0a1a0a", "hex")];

export type PhotoCopies = Record<PhotoSize, Buffer>;

function unreadable(): never {
  throw refuseField("photo", "That picture is damaged. Choose another.");
}

/** Upright JPEGs with no metadata. The bytes decide the type, before any decoder sees them. */
export async function encodePhoto(upload: Buffer): Promise<PhotoCopies> {
  if (!SIGNATURES.some((signature) => upload.subarray(0, signature.length).equals(signature))) {
    throw refuseField("photo", "A photo must be a JPEG or a PNG.", "unsupported_type");
  }
  const original = sharp(upload, { limitInputPixels: false, autoOrient: true, failOn: "error" });
  const { width, height } = await original.metadata().catch(unreadable);
  if (width * height > bounds.photoPixels) {
    throw refuseField("photo", `A photo can have at most ${bounds.photoPixels / 1e6} megapixels.`, "too_large");
  }
  const shrink = (image: ReturnType<typeof sharp>, size: PhotoSize): Promise<Buffer> =>
    image
      .resize(LONGEST_SIDE[size], LONGEST_SIDE[size], { fit: "inside", withoutEnlargement: true })
      .jpeg({ quality: 82 })
      .toBuffer();
  const large = await shrink(original.flatten({ background: "white" }), "large").catch(unreadable);
  const [medium, small] = await Promise.all([shrink(sharp(large), "medium"), shrink(sharp(large), "small")]);
  return { large, medium, small };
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
  return readFile(photoPath(dataDir, photoId, size));
}

export async function removePhotoFiles(dataDir: string, photoId: string): Promise<void> {
  await Promise.all(photoSize.options.map((size) => rm(photoPath(dataDir, photoId, size), { force: true })));
}
