import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import type { PhotoSize } from "@meetup/contract";
import { shrinkPicture } from "../../infrastructure/pictures";
import { refuseField } from "../../infrastructure/refusal";
import { resize, type Picture } from "../../infrastructure/resizing";

const LONGEST_SIDE: Record<PhotoSize, number> = { small: 240, medium: 720, large: 1280 };
const QUALITY = 82;
const SIGNATURES = [Buffer.from("ffd8ff", "hex"), Buffer.from("89504e470d0a1a0a", "hex")];

export type PhotoCopies = Record<PhotoSize, Buffer>;

/** An upright JPEG with no metadata. The bytes decide the type, before any decoder sees them. */
export async function encodeLargeCopy(picture: Picture): Promise<Buffer> {
  const start = typeof picture === "string" ? await buffer(createReadStream(picture, { end: 7 })) : picture;
  if (!SIGNATURES.some((signature) => start.subarray(0, signature.length).equals(signature))) {
    throw refuseField("photo", "A photo must be a JPEG or a PNG.", "unsupported_type");
  }
  return shrinkPicture({ picture, longestSide: LONGEST_SIDE.large, quality: QUALITY });
}

export async function encodePhoto(picture: Picture): Promise<PhotoCopies> {
  const large = await encodeLargeCopy(picture);
  const copyAt = (longestSide: number): Promise<Buffer> => resize({ picture: large, longestSide, quality: QUALITY });
  const [medium, small] = await Promise.all([copyAt(LONGEST_SIDE.medium), copyAt(LONGEST_SIDE.small)]);
  return { large, medium, small };
}
