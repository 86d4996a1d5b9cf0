import { once } from "node:events";
import { routes, type Message, type ServerFrame } from "@meetup/contract";
import type { TestSocket } from "../server/testing/chats";
import { apiClient } from "../server/testing/client";
import { count, violation } from "./findings";
import { anyServer, backOff, insist, noteRefusal } from "./requests";
import type { Site } from "./site";
import type { Town } from "./town";

/** A member's socket, kept as the app keeps it: it connects again, fetches what it missed, and resends by `clientId`. */
export function switchOnPhone(site: Site, member: Town["members"][number]) {
  const { id, sessionToken, chatId } = member;
  const unacknowledged = new Map<string, { conversationId: string; text: string; clientId: string }>();
  const acknowledged = new Map<string, Message>();
  /** The pair's chat as this phone knows it, by position. */
  const chat = new Map<number, Message>();
  const heardLive = new Set<string>();
  let line: TestSocket | undefined;
  let caughtUp = false;
  let on = true;

  function send(clientId: string) {
    const waiting = unacknowledged.get(clientId);
    if (waiting) line?.send("message:send", waiting);
  }

  function onFrame({ type, data }: ServerFrame) {
    if (type === "error") {
      noteRefusal("message:send", data.code);
      void backOff().then(() => send(data.clientId ?? ""));
    }
    if (type !== "message:new") return;
    if (data.conversationId === chatId) chat.set(data.position, data);
    if (data.senderId !== id) {
      if (heardLive.has(data.id)) violation("a message was delivered twice");
      heardLive.add(data.id);
    } else if (unacknowledged.delete(data.clientId!)) {
      acknowledged.set(data.clientId!, data);
      count("message:send: done");
    }
  }

  async function catchUp() {
    let known = 0;
    while (chat.has(known + 1)) known++;
    let cursor: string | null = null;
    do {
      const query: Record<string, unknown> = { after: chat.get(known)?.id, cursor };
      const page = await insist(site, sessionToken, routes.listMessages, { params: { id: chatId }, query });
      for (const message of page.items) chat.set(message.position, message);
      cursor = page.nextCursor;
    } while (cursor);
  }

  async function holdLine() {
    const server = anyServer(site);
    const { life } = server;
    line = await apiClient(server.url, sessionToken)
      .connect()
      .catch(({ message }: Error) => {
        if (server.life === life) noteRefusal("socket", message.endsWith("503") ? "unavailable" : message);
        return undefined;
      });
    if (!line) return;
    const closed = once(line.socket, "close").catch(() => undefined);
    count("socket: done");
    line.frames.forEach(onFrame);
    line.socket.on("message", (text: Buffer) => onFrame(JSON.parse(text.toString()) as ServerFrame));
    [...unacknowledged.keys()].forEach(send);
    await catchUp();
    caughtUp = true;
    await closed;
    caughtUp = false;
    line = undefined;
  }

  void (async () => {
    for (await backOff(); on; await backOff()) await holdLine();
  })();

  return {
    ...member,
    acknowledged,
    chat,
    heardLive,
    isSettled: () => caughtUp && unacknowledged.size === 0,
    /** Returns the message's `clientId`, which is also its text. */
    write(conversationId = chatId) {
      const clientId = crypto.randomUUID();
      unacknowledged.set(clientId, { conversationId, text: clientId, clientId });
      send(clientId);
      return clientId;
    },
    switchOff() {
      on = false;
      line?.socket.terminate();
    },
  };
}

export type Phone = ReturnType<typeof switchOnPhone>;
