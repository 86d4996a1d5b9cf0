import type { ServerFrame } from "@meetup/contract";
import type { WebSocket } from "ws";

/** Reaches members' open sockets. Call it after the commit that the frame reports. */
export type Hub = {
  attach: (userId: string, socket: WebSocket) => void;
  send: (userIds: readonly string[], frame: ServerFrame) => void;
  /** Closes every socket of a member. Those with a valid session connect again. */
  disconnect: (userId: string) => void;
  close: () => Promise<void>;
};

export function createHub(): Hub {
  const socketsByUser = new Map<string, Set<WebSocket>>();
  return {
    attach(userId, socket) {
      const sockets = socketsByUser.get(userId) ?? new Set();
      socketsByUser.set(userId, sockets.add(socket));
      socket.on("close", () => {
        sockets.delete(socket);
        if (sockets.size === 0) socketsByUser.delete(userId);
      });
    },
    send(userIds, frame) {
      const text = JSON.stringify(frame);
      for (const userId of userIds) socketsByUser.get(userId)?.forEach((socket) => socket.send(text));
    },
    disconnect: (userId) => socketsByUser.get(userId)?.forEach((socket) => socket.close()),
    close: () => Promise.resolve(),
  };
}
