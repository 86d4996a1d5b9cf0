import type { AppFrame, ServerFrame } from "@meetup/contract";

export type ConnectionHandlers = {
  onOpen: () => void;
  onFrame: (frame: ServerFrame) => void;
  /** Also when the connection never opened. Not after its own `close`. */
  onClose: (code?: number) => void;
};

/** One connection, from its handshake to its end. */
export type Connection = { send: (frame: AppFrame) => void; close: () => void };

export type OpenConnection = (token: string, handlers: ConnectionHandlers) => Connection;
