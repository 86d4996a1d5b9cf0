import { errorStatus, routes, type ErrorReply } from "@meetup/contract";
import type { FastifyInstance } from "fastify";
import type { Services } from "../services";
import { RETRY_AFTER_SECONDS } from "./failures";

declare module "fastify" {
  interface FastifyRequest {
    /** Turned away under overload. These are logged as one count a second. */
    shed: boolean;
  }
}

// Written once: under overload, most requests get this and it must cost next to nothing.
const BUSY = JSON.stringify({
  error: { code: "unavailable", message: "The service is very busy. Try again in a moment." },
} satisfies ErrorReply);
const BUSY_HEADERS = {
  "content-type": "application/json; charset=utf-8",
  "content-length": Buffer.byteLength(BUSY),
  "retry-after": RETRY_AFTER_SECONDS,
};
const REPORT_EVERY_MS = 1000;

/** Has every request wait for admission, but for health and the app's own files. */
export function shedLoad(app: FastifyInstance, { admission, log }: Services): void {
  let refused = 0;

  function report(): void {
    log.warn({ refused }, "overloaded");
    refused = 0;
  }

  app.server.on("connection", admission.onConnection);
  app.decorateRequest("shed", false);
  app.addHook("onRequest", (request, reply, done) => {
    if (request.url.startsWith(routes.health.path) || request.url.startsWith("/app/")) return done();
    admission.enter({
      start: done,
      isGone: () => reply.raw.destroyed,
      refuse() {
        if (refused++ === 0) setTimeout(report, REPORT_EVERY_MS).unref();
        request.shed = true;
        reply.hijack().raw.writeHead(errorStatus.unavailable, BUSY_HEADERS).end(BUSY);
      },
    });
  });
}
