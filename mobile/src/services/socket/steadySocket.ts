import { closeCodes, type AppFrame, type ServerFrame } from "@meetup/contract";
import { backOffMs } from "@/services/api/backOff";
import type { Connection, OpenConnection } from "./connection";

/** The server's frames, and `connected` each time a connection opens: the moment to fetch what may have been missed. */
export type SocketEvent = ServerFrame | { type: "connected"; data: undefined };

export type SteadySocket = {
  /** With no open connection the frame is dropped, so send it again on `connected`. */
  send: (frame: AppFrame) => void;
  /** Skips the back-off, or tests an open connection. For when the app or the network comes back. */
  wake: () => void;
  stop: () => void;
};

type Parts = {
  openConnection: OpenConnection;
  currentToken: () => string | undefined;
  /** A refused handshake does not say why. This renews an expired token, or signs the member out. */
  checkSession: () => Promise<unknown>;
  onEvent: (event: SocketEvent) => void;
};

const QUIET_MS = 25_000;
export const ANSWER_MS = 10_000;

/** Keeps one connection open until stopped. */
export function keepSocketOpen({ openConnection, currentToken, checkSession, onEvent }: Parts): SteadySocket {
  let connection: Connection | undefined;
  let state: "opening" | "open" | "awaitingAnswer" | "paused" | "stopped" = "paused";
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function enter(next: typeof state, afterMs: number, then: () => void): void {
    state = next;
    clearTimeout(timer);
    timer = setTimeout(then, afterMs);
  }

  function connect(): void {
    const token = currentToken();
    if (!token) return;
    enter("opening", ANSWER_MS, drop);
    connection = openConnection(token, {
      onOpen() {
        enter("open", QUIET_MS, ping);
        onEvent({ type: "connected", data: undefined });
      },
      onFrame(frame) {
        failures = 0;
        enter("open", QUIET_MS, ping);
        onEvent(frame);
      },
      onClose: drop,
    });
  }

  function drop(code?: number): void {
    if (state === "opening" || code === closeCodes.checkSession) checkSession().catch(() => undefined);
    connection?.close();
    enter("paused", backOffMs(failures++), connect);
  }

  // On a bad signal a dead connection looks open for minutes. Every frame has an answer, so silence gives it away.
  function send(frame: AppFrame): void {
    if (state === "open") enter("awaitingAnswer", ANSWER_MS, drop);
    if (state === "awaitingAnswer") connection?.send(frame);
  }

  function ping(): void {
    send({ type: "ping", data: {} });
  }

  connect();
  return {
    send,
    wake: () => (state === "paused" ? connect() : ping()),
    stop() {
      state = "stopped";
      clearTimeout(timer);
      connection?.close();
    },
  };
}
