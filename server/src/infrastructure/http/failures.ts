import { bounds, errorStatus, type ErrorReply } from "@meetup/contract";
import type { FastifyReply, FastifyRequest } from "fastify";
import { asRefusal, Refusal } from "../refusal";

export const RETRY_AFTER_SECONDS = "2";

// Fastify and its plug-ins mark the caller's mistakes with a 4xx `statusCode`.
function fromFramework(error: unknown): Refusal | undefined {
  const { statusCode = 500, message } = error as { statusCode?: number; message: string };
  if (statusCode === 413) return new Refusal("too_large", `A request can be at most ${bounds.bodyBytes / 1024} KB.`);
  if (statusCode === 415) return new Refusal("unsupported_type", "Send the request as application/json.");
  return statusCode < 500 ? new Refusal("invalid_input", message) : undefined;
}

export function sendFailure(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, fields } = fromFramework(error) ?? asRefusal(error);
  const status = errorStatus[code];
  if (status >= 500 && !(error instanceof Refusal)) request.log.error({ err: error }, "request failed");
  if (code === "unavailable") reply.header("retry-after", RETRY_AFTER_SECONDS);
  void reply.code(status).send({ error: { code, message, fields } } satisfies ErrorReply);
}
