import type { AppFrame, ServerFrame } from "@meetup/contract";

export type LineHandlers = {
  onOpen: () => void;
  onFrame: (frame: ServerFrame) => void;
  /** Also when the line never opened. Not after its own `close`. */
  onClose: (code?: number) => void;
};

/** One connection, from its handshake to its end. */
export type Line = { send: (frame: AppFrame) => void; close: () => void };

export type OpenLine = (token: string, handlers: LineHandlers) => Line;
