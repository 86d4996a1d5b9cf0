import { bounds } from "@meetup/contract";
import type { FastifyRequest } from "fastify";
import { refuseField, type Refusal } from "../../infrastructure/refusal";

function tooLarge(): Refusal {
  return refuseField("photo", `A photo can be at most ${bounds.photoBytes / 2 ** 20} MB.`, "too_large");
}

export async function readUploadedPhoto(request: FastifyRequest): Promise<Buffer> {
  if (Number(request.headers["content-length"]) > bounds.photoBytes + bounds.bodyBytes) throw tooLarge();
  try {
    const file = await request.file({ limits: { fileSize: bounds.photoBytes, files: 1, parts: 5, fieldSize: 1024 } });
    if (file?.fieldname === "photo") {
      // The parser would otherwise read an endless upload to its end before it complained.
      file.file.once("limit", () => file.file.destroy(new request.server.multipartErrors.RequestFileTooLargeError()));
      return await file.toBuffer();
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge();
    // Any other failure here is a malformed or cut-off form.
  } finally {
    // Discards the rest. Left unread, it would hold the connection open, and with it a graceful stop.
    request.raw.unpipe().resume();
  }
  throw refuseField("photo", 'Send the picture as the multipart field "photo".');
}
