import { createReadStream } from "node:fs";
import type { Readable } from "node:stream";
import { SourceFailure } from "../sources/eventSource";
import { MAX_BYTES, tooLarge } from "./policy";

/** Stops reading at the limit, so that a small packed reply cannot fill the memory. */
export async function readLimited(stream: Readable, what: string, maxBytes: number): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let length = 0;
  for await (const chunk of stream as AsyncIterable<Buffer>) {
    length += chunk.length;
    if (length > maxBytes) throw new SourceFailure(tooLarge(what, maxBytes));
    chunks.push(chunk);
  }
  return Buffer.concat(chunks, length);
}

export async function readLimitedFile(path: string, maxBytes = MAX_BYTES): Promise<Buffer> {
  try {
    return await readLimited(createReadStream(path, { highWaterMark: 1 << 20 }), `The file ${path}`, maxBytes);
  } catch (error) {
    if (error instanceof SourceFailure) throw error;
    throw new SourceFailure(`Could not read ${path} (${(error as NodeJS.ErrnoException).code}). Check the path.`);
  }
}
