import type { RequestListener, Server } from "node:http";
import { errorStatus, routes, type ErrorReply } from "@meetup/contract";
import type { Services } from "../services";
import { RETRY_AFTER_SECONDS } from "./failures";

// Written once: under overload, most requests get this and it must cost next to nothing.
const BUSY = JSON.stringify({
  error: { code: "unavailable", message: "The service is very busy. Try again in a moment." },
} satisfies ErrorReply);
const BUSY_HEADERS = {
  "content-type": "application/json; charset=utf-8",
  "content-length": Buffer.byteLength(BUSY),
  "cache-control": "no-store",
  "retry-after": RETRY_AFTER_SECONDS,
};
const REPORT_EVERY_MS = 1000;

/**
 * Has every request wait for admission, but for health and the app's own files. It stands in front of the server's
 * present listeners, so that a refusal pays for no routing or headers. Refusals are logged as one count a second.
 */
export function shedLoad(server: Server, { admission, log }: Services): void {
  let refused = 0;

  function report(): void {
    log.warn({ refused }, "overloaded");
    refused = 0;
  }

  const listeners = server.listeners("request") as RequestListener[];
  server.removeAllListeners("request");
  server.on("connection", admission.onConnection);
  server.on("request", (request, response) => {
    const { url = "" } = request;
    const start = (): void => listeners.forEach((listener) => listener(request, response));
    if (url.startsWith(routes.health.path) || url.startsWith("/app/")) return start();
    admission.enter({
      start,
      isGone: () => response.destroyed,
      refuse() {
        if (refused++ === 0) setTimeout(report, REPORT_EVERY_MS).unref();
        response.writeHead(errorStatus.unavailable, BUSY_HEADERS).end(BUSY);
      },
    });
  });
}
