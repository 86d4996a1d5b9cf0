import { constants } from "node:zlib";
import fastifyCompress from "@fastify/compress";
import type { FastifyInstance } from "fastify";

/** `addEndpoint` leaves out the replies that hold a token. */
export async function compressReplies(app: FastifyInstance): Promise<void> {
  await app.register(fastifyCompress, {
    globalDecompression: false,
    encodings: ["br", "gzip"],
    // The quickest levels that still shrink a list to a fifth. Higher ones cost several times as much for a tenth more.
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
    zlibOptions: { level: 3 },
    // Up to here, handing a reply to another thread costs more than compressing it.
    syncThreshold: 128 * 1024,
    threshold: 1400,
  });
}
