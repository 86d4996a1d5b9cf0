import { BEARER_PROTOCOL, bounds, closeCodes } from "@meetup/contract";
import type { FastifyInstance } from "fastify";
import { WebSocketServer, type RawData, type ServerOptions, type WebSocket } from "ws";
import { createBatcher } from "../../infrastructure/batches";
import type { Feature } from "../../infrastructure/feature";
import type { Services } from "../../infrastructure/services";
import { createMessageIntake } from "../chat";
import { handleFrame } from "./frames";
import { admitHandshake, declineUpgrade } from "./handshake";
import { checkSessions, MemberSocket } from "./memberSocket";

export const HEARTBEAT_MS = 30_000;
const SESSIONS_PER_CHECK = 1000;

const options: ServerOptions<typeof MemberSocket> & { closeTimeout: number; maxFragments: number } = {
  noServer: true,
  WebSocket: MemberSocket,
  maxPayload: bounds.bodyBytes,
  // Fragments raise no event, so they would escape the count of stray frames.
  maxFragments: 64,
  closeTimeout: 2000,
  handleProtocols: (offered) => offered.has(BEARER_PROTOCOL) && BEARER_PROTOCOL,
};

// A broken or oversized frame closes its socket, which is answer enough. Unheard, it would end the process.
function ignoreError(): void {}

// Plain `ws`: a framework's request and reply objects would stay in memory as long as each socket.
function serveSockets(app: FastifyInstance, services: Services): void {
  const server = new WebSocketServer(options);
  const intake = createMessageIntake(services);
  const sessionChecks = createBatcher<MemberSocket>(SESSIONS_PER_CHECK, (batch) => checkSessions(services, batch));

  function onMessage(this: WebSocket, bytes: RawData): void {
    handleFrame(intake, services.clock, this as MemberSocket, bytes);
  }

  function onPing(this: WebSocket): void {
    (this as MemberSocket).countStrayFrame(services.clock());
  }

  function onPong(this: WebSocket): void {
    const socket = this as MemberSocket;
    if (socket.answeredPing) socket.countStrayFrame(services.clock());
    else sessionChecks.add(socket);
    socket.answeredPing = true;
  }

  app.server.on("upgrade", (request, stream, head) => {
    if (request.headers.upgrade?.toLowerCase() !== "websocket") {
      return declineUpgrade(app.server, request, stream, head);
    }
    stream.on("error", ignoreError);
    admitHandshake(services, request, stream, ({ id, sessionId }) =>
      server.handleUpgrade(request, stream, head, (socket) => {
        socket.userId = id;
        socket.sessionId = sessionId;
        socket.on("message", onMessage).on("ping", onPing).on("pong", onPong).on("error", ignoreError);
        services.hub.attach(id, socket);
        sessionChecks.add(socket);
      }),
    );
  });

  const heartbeat = setInterval(() => {
    for (const socket of server.clients) {
      if (socket.answeredPing) socket.ping();
      else socket.terminate();
      socket.answeredPing = false;
    }
  }, HEARTBEAT_MS).unref();

  app.addHook("preClose", async () => {
    clearInterval(heartbeat);
    server.close();
    for (const socket of server.clients) socket.close(closeCodes.catchUp);
    await Promise.all([intake.drained(), sessionChecks.drained()]);
  });
}

export const socketsFeature: Feature = { extend: serveSockets };
