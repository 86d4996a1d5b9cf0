import { STATUS_CODES, type IncomingMessage, type Server } from "node:http";
import type { Duplex } from "node:stream";
import { BEARER_PROTOCOL, errorStatus, SOCKET_PATH, type ErrorReply } from "@meetup/contract";
import type { Viewer } from "../../infrastructure/http/endpoint";
import { asRefusal, Refusal } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { authorize } from "../auth";

function bearerHeader({ headers }: IncomingMessage): string | undefined {
  const [protocol, token] = headers["sec-websocket-protocol"]?.split(/\s*,\s*/) ?? [];
  return protocol === BEARER_PROTOCOL ? `Bearer ${token}` : headers.authorization;
}

export async function admitHandshake(services: Services, request: IncomingMessage): Promise<Viewer> {
  if (request.url?.split("?")[0] !== SOCKET_PATH) throw new Refusal("not_found", `The socket is at ${SOCKET_PATH}.`);
  const viewer = await authorize(services, bearerHeader(request), "member");
  if (!services.hub.isListening()) throw new Refusal("unavailable", "Chat is briefly unavailable.");
  return viewer;
}

/**
 * Node 20 hands over every request that offers an upgrade, and Java's HTTP client offers HTTP/2 by default. This gives
 * the connection back to the HTTP server, with the request as it was but for the offer.
 */
export function declineUpgrade(server: Server, request: IncomingMessage, stream: Duplex, body: Buffer): void {
  const { upgrade, ...headers } = request.headers;
  const lines = Object.entries(headers).map(([name, value]) => `${name}: ${String(value)}\r\n`);
  const head = `${request.method} ${request.url} HTTP/${request.httpVersion}\r\n${lines.join("")}\r\n`;
  stream.unshift(Buffer.concat([Buffer.from(head, "latin1"), body]));
  server.emit("connection", stream);
}

/** The same reply as a route would give. */
export function refuseHandshake(stream: Duplex, error: unknown): void {
  const { code, message } = asRefusal(error);
  const status = errorStatus[code];
  const body = JSON.stringify({ error: { code, message } } satisfies ErrorReply);
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    "Connection: close",
    "Content-Type: application/json",
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  stream.end(`${head.join("\r\n")}\r\n\r\n${body}`, () => stream.destroy());
}
