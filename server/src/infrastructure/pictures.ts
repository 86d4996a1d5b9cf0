import { bounds } from "@meetup/contract";
import pLimit from "p-limit";
import sharp, { type Metadata } from "sharp";
import { forkEntry } from "./paths";
import { Refusal, refuseField } from "./refusal";
import { resize, type Resizing } from "./resizing";

const MB = 1024 * 1024;
// Enough for 50 megapixels of ordinary colour.
const MAX_DECODER_BYTES = 150 * MB;
// Takes in a phone's 12 megapixels, and all that the app sends.
const SMALL = { decoderBytes: 16 * MB, pixels: 13_000_000 };
// About as many rows as the resizer holds at once.
const ROWS_IN_MEMORY = 1200;
const LARGE_WAITS_MS = 10_000;

const smallPictures = pLimit(2);
const largePictures = pLimit(1);

/** An interlaced PNG or a progressive JPEG is in memory whole while it is decoded. The others pass through in strips. */
function decoderBytes({ format, width, height, channels, depth, isProgressive, chromaSubsampling }: Metadata): number {
  const wideSamples = format === "jpeg" ? isProgressive && chromaSubsampling !== "4:2:0" : depth === "ushort";
  return width * (isProgressive ? height : Math.min(height, ROWS_IN_MEMORY)) * channels * (wideSamples ? 2 : 1);
}

function damaged(): never {
  throw refuseField("photo", "That picture is damaged. Choose another.");
}

function busy(): Refusal {
  return new Refusal("unavailable", "We cannot open so large a picture just now. Try again, or choose a smaller one.");
}

/** The allocator never gives back what a large picture took, but a process that ends does. */
async function resizeInChild(resizing: Resizing): Promise<Buffer> {
  const child = forkEntry("resizer");
  let jpeg: Buffer | null | undefined;
  child.once("message", (answer: Buffer | null) => {
    jpeg = answer;
    child.kill("SIGKILL");
  });
  child.send(resizing);
  await new Promise((resolve, reject) => child.on("close", resolve).on("error", reject));
  if (jpeg === undefined) throw busy();
  return jpeg ?? damaged();
}

/** `resize` within a bound on memory. Large pictures go one by one, and keep no small one waiting. */
export async function shrinkPicture(resizing: Resizing): Promise<Buffer> {
  const header = await sharp(resizing.picture, { limitInputPixels: false }).metadata().catch(damaged);
  const [pixels, bytes] = [header.width * header.height, decoderBytes(header)];
  if (pixels > bounds.photoPixels) {
    throw refuseField("photo", `A photo can have at most ${bounds.photoPixels / 1e6} megapixels.`, "too_large");
  }
  if (bytes > MAX_DECODER_BYTES) {
    throw refuseField(
      "photo",
      "That picture is too large to open. Save it smaller, or without interlacing.",
      "too_large",
    );
  }
  if (bytes <= SMALL.decoderBytes && pixels <= SMALL.pixels) return smallPictures(resize, resizing).catch(damaged);
  const giveUpAt = performance.now() + LARGE_WAITS_MS;
  return largePictures(() => (performance.now() < giveUpAt ? resizeInChild(resizing) : Promise.reject(busy())));
}
