import { randomUUID } from "node:crypto";
import { setTimeout as pause } from "node:timers/promises";
import { closeCodes, type ServerFrame } from "@meetup/contract";
import type { WebSocket } from "ws";
import { createBatcher } from "./batches";
import type { Database, Queries } from "./database";
import type { Log } from "./log";
import { publish, subscribe, type Subscription } from "./relay";

/** A frame and the members who get it, on every device. */
export type Delivery = { userIds: readonly string[]; frame: ServerFrame };

/** Reaches members' open sockets on every server process. */
export type Hub = {
  /** Call these three after the commit that they report. */
  send: (userIds: readonly string[], frame: ServerFrame) => void;
  deliver: (deliveries: readonly Delivery[]) => void;
  /** Closes every socket of a member. Those with a valid session connect again. */
  disconnect: (userId: string) => void;
  /**
   * A transaction whose deliveries commit with it: they arrive in commit order, even if this process dies.
   * PostgreSQL commits such transactions one at a time, so use it for batches.
   */
  transaction: <Result extends { deliveries: Delivery[] }>(work: (tx: Queries) => Promise<Result>) => Promise<Result>;
  /** For a process with sockets of its own. A one-off command only sends, and then closes. */
  listen: () => Promise<void>;
  /** False while frames from other processes would be missed. Take no sockets then. */
  isListening: () => boolean;
  attach: (userId: string, socket: WebSocket) => void;
  /** Waits for what was sent to leave. Call it before closing the database. */
  close: () => Promise<void>;
};

const MAX_UNSENT_BYTES = 1024 * 1024;
const ORDERS_PER_BATCH = 1000;
const PUBLISH_PAUSES_MS = [0, 200, 1000];

/** Drops a reader that has fallen far behind. It loses nothing, as it fetches what it missed on its return. */
export function writeTo(socket: WebSocket, text: string): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(text);
}

// An order is one line: ids, a tab, and the frame, or nothing to disconnect. JSON holds no raw tab or line end.
function toOrder({ userIds, frame }: Delivery): string {
  return `${userIds.join()}\t${JSON.stringify(frame)}`;
}

export function createHub(db: Database, log: Log): Hub {
  const self = randomUUID();
  const socketsByUser = new Map<string, Set<WebSocket>>();
  let subscription: Subscription | undefined;

  function carryOut(order: string): void {
    const [userIds = "", text] = order.split("\t");
    for (const userId of userIds.split(",")) {
      for (const socket of socketsByUser.get(userId) ?? []) {
        if (text) writeTo(socket, text);
        else socket.close(closeCodes.checkSession);
      }
    }
  }

  // The first line names the process that has carried the orders out already, if one has.
  function receive(text: string): void {
    const [doneBy, ...orders] = text.split("\n");
    if (doneBy !== self) orders.forEach(carryOut);
  }

  const outgoing = createBatcher<string>(ORDERS_PER_BATCH, async (orders) => {
    for (const ms of PUBLISH_PAUSES_MS) {
      if (ms) await pause(ms);
      try {
        return await publish(db, [self, ...orders].join("\n"));
      } catch (err) {
        log.warn({ err }, "could not reach the other servers");
      }
    }
  });

  function issue(order: string): void {
    carryOut(order);
    if (!db.embedded) outgoing.add(order);
  }

  function deliver(deliveries: readonly Delivery[]): void {
    for (const delivery of deliveries) if (delivery.userIds.length > 0) issue(toOrder(delivery));
  }

  return {
    send: (userIds, frame) => deliver([{ userIds, frame }]),
    deliver,
    disconnect: (userId) => issue(`${userId}\t`),
    async transaction(work) {
      const result = await db.transaction(async (tx) => {
        const done = await work(tx);
        if (!db.embedded) await publish(tx, ["", ...done.deliveries.map(toOrder)].join("\n"));
        return done;
      });
      if (db.embedded) deliver(result.deliveries);
      return result;
    },
    async listen() {
      if (db.embedded) return;
      const onLost = (): void =>
        socketsByUser.forEach((sockets) => sockets.forEach((socket) => socket.close(closeCodes.catchUp)));
      subscription = await subscribe(db.url, log, { onText: receive, onLost });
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
    async close() {
      await Promise.all([outgoing.drained(), subscription?.close()]);
    },
  };
}
