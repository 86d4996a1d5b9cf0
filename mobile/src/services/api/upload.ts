import { bounds, type Route, type RouteReply } from "@meetup/contract";
import { ApiError } from "./apiError";
import { sendSignedIn } from "./client";

export type UploadWatch = {
  /** From 0 to 1. */
  onProgress: (share: number) => void;
  signal: AbortSignal;
};

// The last bytes count as sent while they still wait in the phone's buffers.
const REPLY_MS = 3 * bounds.requestTimeoutMs;

/** Sends a file for as long as it keeps moving, however slowly. */
export async function upload<R extends Route & { upload: string }>(
  route: R,
  file: Blob,
  { onProgress, signal }: Partial<UploadWatch> = {},
): Promise<RouteReply<R>> {
  const data = new FormData();
  data.append(route.upload, file);
  const request = new AbortController();
  const stop = (): void => request.abort();
  let timer = setTimeout(stop, bounds.requestTimeoutMs);
  signal?.addEventListener("abort", stop);
  if (signal?.aborted) stop();
  try {
    return await sendSignedIn<RouteReply<R>>({
      method: route.method,
      url: route.path,
      data,
      // Without the header, axios on Android labels the form as URL-encoded.
      headers: { "Content-Type": "multipart/form-data" },
      timeout: 0,
      signal: request.signal,
      onUploadProgress({ progress = 0 }) {
        clearTimeout(timer);
        timer = setTimeout(stop, progress < 1 ? bounds.requestTimeoutMs : REPLY_MS);
        onProgress?.(progress);
      },
    });
  } catch (error) {
    throw request.signal.aborted && !signal?.aborted ? new ApiError("timeout") : error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", stop);
  }
}
