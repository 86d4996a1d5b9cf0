import { closeCodes } from "@meetup/contract";
import type { WebSocket } from "ws";
import { decodeAnnouncements } from "./announcements";
import type { Database } from "./database";
import type { Log } from "./log";
import { subscribe, type Subscription } from "./relay";

/** Brings what any process's transactions announce to the sockets of this one. */
export type Hub = {
  listen: () => Promise<void>;
  /** False while announcements would be missed. Take no sockets then. */
  isListening: () => boolean;
  attach: (userId: string, socket: WebSocket) => void;
  /** Those on this server. */
  openSocketsOf: (userId: string) => number;
  close: () => Promise<void>;
};

const MAX_UNSENT_BYTES = 1024 * 1024;

/** Drops a reader that has fallen far behind. It loses nothing, as it fetches what it missed on its return. */
export function writeTo(socket: WebSocket, text: string): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(text);
}

/** `onDatabaseLost` is called when the hub's own connection, which is probed all the time, breaks or falls silent. */
export function createHub(db: Database, log: Log, onDatabaseLost: () => void): Hub {
  const socketsByUser = new Map<string, Set<WebSocket>>();
  let subscription: Subscription | undefined;

  function onText(text: string): void {
    for (const { userIds, frameText } of decodeAnnouncements(text)) {
      for (const userId of userIds) {
        for (const socket of socketsByUser.get(userId) ?? []) {
          if (frameText) writeTo(socket, frameText);
          else socket.close(closeCodes.checkSession);
        }
      }
    }
  }

  function onLost(): void {
    socketsByUser.forEach((sockets) => sockets.forEach((socket) => socket.close(closeCodes.catchUp)));
    onDatabaseLost();
  }

  return {
    async listen() {
      if (db.embedded) db.embeddedCommits.on("announced", onText);
      else subscription = await subscribe(db.url, log, { onText, onLost });
    },
    isListening: () => db.embedded || Boolean(subscription?.isLive()),
    attach(userId, socket) {
      const sockets = socketsByUser.get(userId) ?? new Set();
      socketsByUser.set(userId, sockets.add(socket));
      socket.on("close", () => {
        sockets.delete(socket);
        if (sockets.size === 0) socketsByUser.delete(userId);
      });
    },
    openSocketsOf: (userId) =>
      [...(socketsByUser.get(userId) ?? [])].filter((socket) => socket.readyState === socket.OPEN).length,
    close: async () => subscription?.close(),
  };
}
