import { routes, type Message, type NotificationToggles, type ServerEventType } from "@meetup/contract";
import { matchUp } from "./matching";
import type { TestMember } from "./members";
import type { TestServer } from "./testServer";

export type TestSocket = Awaited<ReturnType<TestMember["connect"]>>;

/** Ana and Ben, matched at an event. */
export async function addPair(server: TestServer) {
  const [ana, ben, eventId] = await Promise.all([
    server.addMember({ displayName: "Ana" }),
    server.addMember({ displayName: "Ben" }),
    server.addEvent(),
  ]);
  const match = await matchUp(ana, ben, eventId);
  return { ana, ben, eventId, match, chatId: match.conversationId };
}

/** Ana's group with Ben and Cleo, who are her matches but not each other's. */
export async function addTrio(server: TestServer) {
  const [pair, cleo] = await Promise.all([addPair(server), server.addMember({ displayName: "Cleo" })]);
  const { ana, ben, eventId } = pair;
  await matchUp(ana, cleo, eventId);
  const group = await ana.call(routes.createGroup, {
    body: { eventId, name: "Front row", memberIds: [ben.id, cleo.id] },
  });
  return { ...pair, cleo, groupId: group.id };
}

/** Sends a message and resolves once the server has acknowledged it. */
export async function say(socket: TestSocket, conversationId: string, text: string) {
  const clientId = crypto.randomUUID();
  socket.send("message:send", { conversationId, text, clientId });
  for (;;) {
    const message = await socket.next("message:new");
    if (message.clientId === clientId) return message;
  }
}

export function framesOf(socket: TestSocket, type: ServerEventType) {
  return socket.frames.filter((frame) => frame.type === type).map(({ data }) => data);
}

/** Resolves once every frame that any server has committed so far is on this member's socket. */
export async function caughtUp(server: TestServer, member: { id: string }, socket: TestSocket) {
  await server.announce([member.id], { type: "pong", data: {} });
  await socket.next("pong");
}

export async function wholeHistory(member: Pick<TestMember, "call">, id: string, after?: string) {
  const pages: Message[][] = [];
  let cursor: string | undefined;
  do {
    const page = await member.call(routes.listMessages, { params: { id }, query: { after, cursor } });
    pages.push(page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return (after ? pages : pages.reverse()).flat();
}

/** Registers a push token, with every toggle on but those given. */
export function allowPush(member: TestMember, toggles: Partial<NotificationToggles> = {}) {
  const body = { match: true, message: true, group: true, eventReminder: true, pushToken: "local", ...toggles };
  return member.call(routes.saveNotifications, { body });
}
