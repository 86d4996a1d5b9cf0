import { routes } from "@meetup/contract";
import { expect, test } from "vitest";
import { testServer } from "../../../testing";
import { addPair, caughtUp, framesOf, say, wholeHistory } from "../../../testing/chats";
import { matchUp } from "../../../testing/matching";
import { sql } from "../../infrastructure/database";
import { MINUTE } from "../../infrastructure/time";

test("a message reaches both members on every device, and only the sender's copies carry its client id", async () => {
  const server = await testServer();
  const { ana, ben, chatId } = await addPair(server);
  const [phone, tablet, bens] = await Promise.all([ana.connect(), ana.connect(), ben.connect()]);

  const { clientId, ...shared } = await say(phone, chatId, "  Hi\r\n<b>there</b> ");

  expect(shared).toMatchObject({ senderId: ana.id, senderName: "Ana", text: "Hi\n<b>there</b>", position: 1 });
  expect(await tablet.next("message:new")).toEqual({ ...shared, clientId });
  expect(await bens.next("message:new")).toEqual(shared);
  expect(await wholeHistory(ana, chatId)).toEqual([{ ...shared, clientId }]);
  expect(await wholeHistory(ben, chatId)).toEqual([shared]);
});

test("a resend is stored and delivered once, whether it comes at once, later, or to another server", async () => {
  const server = await testServer();
  const second = await testServer({ databaseUrl: server.db.url });
  const { ana, ben, chatId } = await addPair(server);
  const [here, there, bens] = await Promise.all([ana.connect(), ana.connect(second.url), ben.connect()]);
  const frame = { conversationId: chatId, text: "Hi", clientId: "one" };

  for (const socket of [here, here, there]) socket.send("message:send", frame);
  const first = await here.next("message:new");
  expect(await here.next("message:new")).toEqual(first);
  expect(await there.next("message:new")).toEqual(first);
  there.send("message:send", frame);
  await say(there, chatId, "Bye");
  bens.send("message:send", frame);
  await say(bens, chatId, "Done");

  expect(framesOf(bens, "message:new")).toMatchObject([
    { text: "Hi", senderName: "Ana", position: 1 },
    { text: "Bye", position: 2 },
    { text: "Hi", senderName: "Ben", position: 3 },
    { text: "Done", position: 4 },
  ]);
});

test("empty and overlong text is refused by name, and length counts code points", async () => {
  const server = await testServer();
  const { ana, ben, chatId } = await addPair(server);
  const [socket, bens] = await Promise.all([ana.connect(), ben.connect()]);
  const refusals = [
    ["", "A message cannot be empty."],
    [" \n\t\u200b", "A message cannot be empty."],
    ["x".repeat(2001), "A message can have at most 2000 characters."],
    ["a\0b", "A message has a character that cannot be saved."],
    [7, "A message is missing."],
  ];
  for (const [text, message] of refusals) {
    socket.send("message:send", { conversationId: chatId, text, clientId: "c" });
    expect(await socket.next("error")).toEqual({ code: "invalid_input", message, clientId: "c" });
  }

  const longest = "🎷".repeat(2000);
  await say(socket, chatId, longest);
  expect(await bens.next("message:new")).toMatchObject({ text: longest, position: 1 });
});

test("a stranger can neither read nor write, and learns nothing of whether the chat exists", async () => {
  const server = await testServer();
  const [{ ana, chatId }, stranger] = await Promise.all([addPair(server), server.addMember()]);
  const { id: messageId } = await say(await ana.connect(), chatId, "Private");
  const socket = await stranger.connect();

  for (const id of [chatId, crypto.randomUUID()]) {
    socket.send("message:send", { conversationId: id, text: "Hello" });
    expect(await socket.next("error")).toEqual({ code: "not_found", message: "You are not in this chat." });
    for (const route of [routes.listMessages, routes.readConversation, routes.leaveGroup]) {
      expect(await stranger.refused(route, { params: { id } })).toMatchObject({ status: 404 });
    }
    expect(await stranger.refused(routes.markRead, { params: { id }, body: { messageId } })).toMatchObject({
      status: 404,
    });
  }
});

test("unmatching closes the chat for both", async () => {
  const server = await testServer();
  const { ana, ben, chatId, match } = await addPair(server);
  const sockets = await Promise.all([ana.connect(), ben.connect()]);
  await say(sockets[0], chatId, "Hi");

  await ben.call(routes.unmatch, { params: { id: match.id } });

  for (const socket of sockets) {
    expect(await socket.next("conversation:closed")).toEqual({ conversationId: chatId });
    socket.send("message:send", { conversationId: chatId, text: "Wait" });
    expect(await socket.next("error")).toMatchObject({ code: "conversation_closed" });
  }
  for (const member of [ana, ben]) {
    expect((await member.call(routes.listConversations)).items).toEqual([]);
    expect(await member.refused(routes.listMessages, { params: { id: chatId } })).toMatchObject({
      code: "conversation_closed",
    });
  }
});

test("history pages both ways with nothing skipped or repeated", async () => {
  const server = await testServer({ now: "2030-01-01T12:00:00Z" });
  const { ana, ben, chatId } = await addPair(server);
  const socket = await ana.connect();
  const texts = Array.from({ length: 120 }, (_, index) => `Line ${index}`);
  for (const text of texts.slice(0, -1)) socket.send("message:send", { conversationId: chatId, text });
  await say(socket, chatId, texts.at(-1)!);
  const params = { id: chatId };

  const all = await wholeHistory(ben, chatId);
  expect(all.map(({ text }) => text)).toEqual(texts);
  expect((await ben.call(routes.listMessages, { params })).items).toEqual(all.slice(70));
  expect(await wholeHistory(ben, chatId, all[9]!.id)).toEqual(all.slice(10));
  expect(await ben.call(routes.listMessages, { params, query: { before: all[50]!.id } })).toEqual({
    items: all.slice(0, 50),
    nextCursor: null,
    version: expect.any(String),
  });
  expect(await ben.call(routes.listMessages, { params, query: { after: all[119]!.id } })).toEqual({
    items: [],
    nextCursor: null,
    version: expect.any(String),
  });
  for (const [field, value] of [
    ["after", crypto.randomUUID()],
    ["before", "7"],
    ["cursor", "sideways"],
  ] as const) {
    expect((await ben.refused(routes.listMessages, { params, query: { [field]: value } })).fields).toHaveProperty(
      field,
    );
  }
});

test("the list runs by latest message and counts what others wrote since the member last read", async () => {
  const server = await testServer({ now: "2030-01-01T12:00:00Z" });
  const [{ ana, ben, chatId, eventId }, cleo] = await Promise.all([
    addPair(server),
    server.addMember({ displayName: "Cleo" }),
  ]);
  await server.passTime(MINUTE);
  await matchUp(ana, cleo, eventId);
  const [anas, bens] = await Promise.all([ana.connect(), ben.connect()]);
  const inbox = async () => (await ana.call(routes.listConversations)).items;
  expect(await inbox()).toMatchObject([{ name: "Cleo", lastMessage: null, unreadCount: 0 }, { name: "Ben" }]);

  await server.passTime(MINUTE);
  const one = await say(bens, chatId, "One");
  await say(anas, chatId, "Two");
  const three = await say(bens, chatId, "Three");
  expect(await inbox()).toMatchObject([
    {
      name: "Ben",
      person: { id: ben.id },
      event: { title: "Jazz Night" },
      lastMessage: { text: "Three" },
      unreadCount: 2,
    },
    { name: "Cleo" },
  ]);

  for (const [message, unreadCount] of [
    [one, 1],
    [three, 0],
    [one, 0],
  ] as const) {
    await ana.call(routes.markRead, { params: { id: chatId }, body: { messageId: message.id } });
    expect((await inbox())[0]).toMatchObject({ unreadCount });
  }
});

test("a long list of chats pages without a repeat", async () => {
  const server = await testServer();
  const { ana, eventId } = await addPair(server);
  await server.db.run(sql`
    WITH added AS (
      INSERT INTO conversations (type, event_id, name, last_activity_at, created_at)
      SELECT 'group', ${eventId}, 'Sample', '2020-01-01', '2020-01-01' FROM generate_series(1, 120) RETURNING id)
    INSERT INTO conversation_members (conversation_id, user_id) SELECT id, ${ana.id} FROM added`);

  const first = await ana.call(routes.listConversations);
  const second = await ana.call(routes.listConversations, { query: { cursor: first.nextCursor! } });

  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(121);
  expect(second).toMatchObject({ items: { length: 21 }, nextCursor: null });
  expect((await ana.refused(routes.listConversations, { query: { cursor: "x" } })).fields).toHaveProperty("cursor");
});

test("the 301st message of a minute is refused, and the next minute takes it", async () => {
  const server = await testServer({ now: "2030-01-01T12:00:00Z" });
  const { ana, chatId } = await addPair(server);
  const socket = await ana.connect();

  for (let count = 1; count <= 301; count++) {
    socket.send("message:send", { conversationId: chatId, text: "Hi", clientId: `c${count}` });
  }
  expect(await socket.next("error")).toMatchObject({ code: "rate_limited", clientId: "c301" });

  await server.passTime(MINUTE);
  expect(await say(socket, chatId, "Again")).toMatchObject({ position: 301 });
});

test("a suspended member's chats are hidden, and come back when the suspension is lifted", async () => {
  const server = await testServer();
  const { ana, ben, chatId } = await addPair(server);
  await say(await ben.connect(), chatId, "Hi");
  const socket = await ana.connect();

  await server.db.run(sql`UPDATE users SET status = 'suspended' WHERE id = ${ben.id}`);
  expect((await ana.call(routes.listConversations)).items).toEqual([]);
  expect(await ana.refused(routes.listMessages, { params: { id: chatId } })).toMatchObject({ status: 409 });
  socket.send("message:send", { conversationId: chatId, text: "Hello?" });
  expect(await socket.next("error")).toMatchObject({ code: "conversation_closed" });

  await server.db.run(sql`UPDATE users SET status = 'active' WHERE id = ${ben.id}`);
  expect((await ana.call(routes.listConversations)).items).toMatchObject([{ lastMessage: { text: "Hi" } }]);
});

test("a member under review cannot write", async () => {
  const server = await testServer();
  const { ana, ben, chatId } = await addPair(server);
  const [anas, bens] = await Promise.all([ana.connect(), ben.connect()]);
  await server.db.run(sql`UPDATE users SET under_review = true WHERE id = ${ben.id}`);

  bens.send("message:send", { conversationId: chatId, text: "Hi" });

  expect(await bens.next("error")).toMatchObject({ code: "forbidden" });
  await caughtUp(server, ana, anas);
  expect(framesOf(anas, "message:new")).toEqual([]);
});

test("after a deletion the other member keeps the chat, read-only, under Deleted user", async () => {
  const server = await testServer();
  const { ana, ben, chatId } = await addPair(server);
  await say(await ben.connect(), chatId, "Goodbye");

  await ben.call(routes.deleteAccount);

  const deleted = { name: "Deleted user", person: null, readOnly: true, memberCount: 1 };
  expect((await ana.call(routes.listConversations)).items).toMatchObject([deleted]);
  expect(await wholeHistory(ana, chatId)).toMatchObject([
    { senderId: null, senderName: "Deleted user", text: "Goodbye" },
  ]);
  const socket = await ana.connect();
  socket.send("message:send", { conversationId: chatId, text: "Hello?" });
  expect(await socket.next("error")).toMatchObject({ code: "conversation_closed" });
});

test("unmatching puts away the chat that a deleted member left behind", async () => {
  const server = await testServer();
  const { ana, ben, match } = await addPair(server);
  await ben.call(routes.deleteAccount);

  await ana.call(routes.unmatch, { params: { id: match.id } });

  expect((await ana.call(routes.listConversations)).items).toEqual([]);
});
