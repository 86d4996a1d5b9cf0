import { STATUS_CODES, type IncomingMessage, type Server } from "node:http";
import type { Duplex } from "node:stream";
import { BEARER_PROTOCOL, errorStatus, SOCKET_PATH, type ErrorReply } from "@meetup/contract";
import type { Allowance } from "../../infrastructure/allowances";
import type { Viewer } from "../../infrastructure/http/endpoint";
import { RETRY_AFTER_SECONDS } from "../../infrastructure/http/failures";
import { asRefusal, Refusal, unavailable } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { MINUTE } from "../../infrastructure/time";
import { authorize } from "../auth";

const SOCKETS_A_MEMBER = 10;

// Or a socket that was closed for flooding would simply come back.
const OPENINGS: Allowance = {
  name: "sockets",
  limit: 60,
  windowMs: MINUTE,
  message: "You can connect at most 60 times a minute. Wait a moment.",
};

function bearerHeader({ headers }: IncomingMessage): string | undefined {
  const [protocol, token] = headers["sec-websocket-protocol"]?.split(/\s*,\s*/) ?? [];
  return protocol === BEARER_PROTOCOL ? `Bearer ${token}` : headers.authorization;
}

/** Calls `accept` in the same tick as the count of the member's sockets, so that handshakes at once cannot pass it. */
export function admitHandshake(
  services: Services,
  request: IncomingMessage,
  stream: Duplex,
  accept: (viewer: Viewer) => void,
): void {
  const { admission, clock, hub, throttle } = services;
  async function check(): Promise<void> {
    if (request.url?.split("?")[0] !== SOCKET_PATH) throw new Refusal("not_found", `The socket is at ${SOCKET_PATH}.`);
    const viewer = await authorize(services, bearerHeader(request), "member");
    if (!hub.isListening()) throw new Refusal("unavailable", "Chat is briefly unavailable.");
    if (hub.openSocketsOf(viewer.id) >= SOCKETS_A_MEMBER) {
      throw new Refusal("rate_limited", `You can be connected at most ${SOCKETS_A_MEMBER} times at once.`);
    }
    throttle(OPENINGS, viewer.id, clock());
    accept(viewer);
  }
  admission.enter({
    start: () => void check().catch((error: unknown) => refuseHandshake(stream, error)),
    refuse: () => refuseHandshake(stream, unavailable()),
    isGone: () => stream.destroyed,
  });
}

/**
 * Node 20 hands over every request that offers an upgrade, and Java's HTTP client offers HTTP/2 by default. This gives
 * the connection back to the HTTP server, with the request as it was but for the offer.
 */
export function declineUpgrade(server: Server, request: IncomingMessage, stream: Duplex, body: Buffer): void {
  const { upgrade, ...headers } = request.headers;
  const fields = Object.entries(headers).map(([name, value]) => `${name}: ${String(value)}\r\n`);
  const head = `${request.method} ${request.url} HTTP/${request.httpVersion}\r\n${fields.join("")}\r\n`;
  stream.unshift(Buffer.concat([Buffer.from(head, "latin1"), body]));
  server.emit("connection", stream);
}

/** The same reply as a route would give. */
function refuseHandshake(stream: Duplex, error: unknown): void {
  const { code, message } = asRefusal(error);
  const status = errorStatus[code];
  const body = JSON.stringify({ error: { code, message } } satisfies ErrorReply);
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    "Connection: close",
    ...(code === "unavailable" ? [`Retry-After: ${RETRY_AFTER_SECONDS}`] : []),
    "Content-Type: application/json",
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  stream.end(`${head.join("\r\n")}\r\n\r\n${body}`, () => stream.destroy());
}
