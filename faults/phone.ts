import { setTimeout as pause } from "node:timers/promises";
import type { Message } from "@meetup/contract";
import { createAppPhone } from "../server/testing/appPhone";
import { count, violation } from "./findings";
import { anyServer, backOff, noteRefusal } from "./requests";
import type { Site } from "./site";
import type { Town } from "./town";

const withoutIds = (path: string) => path.replace(/[0-9a-f-]{36}/g, ":id");

/** A member with the app open at their match's chat. The socket, outboxes and caches are the app's own. */
export async function switchOnPhone(site: Site, member: Town["members"][number]) {
  const { id, chatId } = member;
  const device = createAppPhone(member, {
    serverUrl: () => anyServer(site).url,
    onRefusal: (path, code) => noteRefusal(`the app's ${withoutIds(path)}`, code),
  });
  await backOff();
  const app = await device.launch();
  app.openChat(chatId);

  /** The chat of each message that this member wrote, by `clientId`, in the order of writing. */
  const written = new Map<string, string>();
  const acknowledged = new Map<string, Message>();
  const heardLive = new Set<string>();

  function acknowledge(message: Message) {
    if (!message.clientId || acknowledged.has(message.clientId)) return;
    acknowledged.set(message.clientId, message);
    count("message:send: done");
  }

  app.onFrame(({ type, data }) => {
    if (type === "error") return noteRefusal("message:send", data.code);
    if (data.senderId === id) return acknowledge(data);
    if (heardLive.has(data.id)) violation("a message was delivered twice");
    heardLive.add(data.id);
  });

  function isSettled() {
    if (!device.isConnected() || !app.isIdle() || app.unsentMessages().length > 0) return false;
    // A message whose frame was lost is confirmed by a fetch.
    for (const conversationId of new Set(written.values())) app.messagesIn(conversationId).forEach(acknowledge);
    if (acknowledged.size < written.size) return false;
    const positions = [...written].flatMap(([key, chat]) => (chat === chatId ? acknowledged.get(key)!.position : []));
    if (positions.some((position, n) => position < (positions[n - 1] ?? 0))) violation("messages changed their order");
    return true;
  }

  return {
    ...member,
    acknowledged,
    heardLive,
    isSettled,
    /** The pair's chat as this phone shows it. */
    chat: () => app.messagesIn(chatId),
    /** Returns the message's `clientId`. */
    write(conversationId = chatId) {
      const clientId = app.write(conversationId, crypto.randomUUID());
      written.set(clientId, conversationId);
      return clientId;
    },
    /** Resolves, once the server has the like, to every match that this phone's likes have brought. */
    async like(eventId: string, userId: string) {
      app.like(eventId, userId);
      while (app.unsentSwipes() > 0) await pause(100);
      count("like: done");
      return app.newMatches();
    },
    switchOff: device.kill,
  };
}

export type Phone = Awaited<ReturnType<typeof switchOnPhone>>;
