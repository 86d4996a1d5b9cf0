import { once } from "node:events";
import { Agent, request } from "node:http";
import { json } from "node:stream/consumers";
import { BEARER_PROTOCOL, closeCodes, routes, SOCKET_PATH } from "@meetup/contract";
import { expect, onTestFinished, test, vi } from "vitest";
import { WebSocket } from "ws";
import { HEARTBEAT_MS } from ".";
import { apiClient, testServer } from "../../../testing";
import { addPair, caughtUp, say, type TestSocket } from "../../../testing/chats";
import { startTestServer } from "../../../testing/testServer";
import { openDatabase, sql } from "../../infrastructure/database";
import { DAY } from "../../infrastructure/time";
import { openSession } from "../auth";

async function closeCodeOf({ socket }: Pick<TestSocket, "socket">) {
  return (await once(socket, "close"))[0] as number;
}

async function roundTrip(socket: TestSocket) {
  socket.send("ping", {});
  await socket.next("pong");
}

function holdHeartbeat() {
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
  onTestFinished(() => void vi.useRealTimers());
  return () => vi.advanceTimersByTime(HEARTBEAT_MS);
}

test("the handshake takes a member's token as a header or a subprotocol, and nothing else", async () => {
  const server = await testServer();
  const [member, unfinished] = await Promise.all([server.addMember(), server.addAccount()]);
  const address = server.url.replace("http", "ws") + SOCKET_PATH;

  const browser = new WebSocket(address, [BEARER_PROTOCOL, member.sessionToken]);
  await once(browser, "open");
  expect(browser.protocol).toBe(BEARER_PROTOCOL);

  await expect(server.stranger.connect()).rejects.toThrow("401");
  await expect(apiClient(server.url, "wrong").connect()).rejects.toThrow("401");
  await expect(once(new WebSocket(`${address}?token=${member.sessionToken}`), "open")).rejects.toThrow("401");
  await expect(unfinished.connect()).rejects.toThrow("403");
  await expect(member.connect(`${server.url}/elsewhere`)).rejects.toThrow("404");
});

test("a malformed frame gets an error and an oversized one ends only its own socket", async () => {
  const server = await testServer();
  const { ana, chatId } = await addPair(server);
  const [socket, other] = await Promise.all([ana.connect(), ana.connect()]);
  const malformed = [
    "{",
    "null",
    "[]",
    '{"type":"constructor"}',
    '{"type":"message:send"}',
    '{"type":"message:send","data":3}',
  ];

  for (const frame of [...malformed, Buffer.from([0xff, 0])]) {
    socket.socket.send(frame);
    expect(await socket.next("error")).toMatchObject({ code: "invalid_input" });
  }
  socket.socket.send("x".repeat(64 * 1024 + 1));

  expect(await closeCodeOf(socket)).toBe(1009);
  expect(await say(other, chatId, "Still here")).toMatchObject({ position: 1 });
});

test("signing out ends the member's sockets on another server, and their other device can return", async () => {
  const server = await testServer();
  const second = await testServer({ databaseUrl: server.db.url });
  const member = await server.addMember();
  const otherDevice = apiClient(second.url, (await openSession(server.db, member.id, new Date())).sessionToken);
  const closing = closeCodeOf(await member.connect(second.url));

  await member.call(routes.signOut, { body: { refreshToken: member.refreshToken } });

  expect(await closing).toBe(closeCodes.checkSession);
  await expect(member.connect()).rejects.toThrow("401");
  await roundTrip(await otherDevice.connect());
});

test("a sign-out between the handshake's check and its upgrade still ends the socket", async () => {
  const server = await testServer();
  const member = await server.addMember();
  const { maybe } = server.requestDb;
  vi.spyOn(server.requestDb, "maybe").mockImplementationOnce(async (query) => {
    const caller = await maybe(query);
    await member.call(routes.signOut, { body: { refreshToken: member.refreshToken } });
    return caller;
  });

  const socket = new WebSocket(server.url.replace("http", "ws") + SOCKET_PATH, [BEARER_PROTOCOL, member.sessionToken]);

  expect(await closeCodeOf({ socket })).toBe(closeCodes.checkSession);
});

test("a heartbeat drops a silent socket and one whose session is gone, but not one whose token has only aged", async () => {
  const beat = holdHeartbeat();
  const server = await testServer();
  const [{ ana, ben, chatId }, cleo] = await Promise.all([addPair(server), server.addMember()]);
  const [aged, suspended, silent] = await Promise.all([ana.connect(), cleo.connect(), ben.connect()]);
  await server.passTime(DAY, { expireSessions: true });
  const closings = [closeCodeOf(suspended), closeCodeOf(silent)];
  await server.db.run(sql`UPDATE users SET status = 'suspended' WHERE id = ${cleo.id}`);
  silent.socket.pause();

  beat();
  expect(await closings[0]).toBe(closeCodes.checkSession);
  // The first trip is behind the ping, so the second is behind the answer to it.
  await roundTrip(aged);
  await roundTrip(aged);
  beat();
  silent.socket.resume();

  expect(await closings[1]).toBe(1006);
  expect(await say(aged, chatId, "Still here")).toMatchObject({ position: 1 });
});

test("a reader that falls far behind is dropped instead of filling the server's memory", async () => {
  const server = await testServer();
  const member = await server.addMember();
  const slow = await member.connect();
  const closing = closeCodeOf(slow);
  const frame = { type: "error" as const, data: { code: "internal" as const, message: "x".repeat(1_000_000) } };

  await server.db.transaction(async (tx) => {
    for (let count = 0; count < 16; count++) tx.announce([member.id], frame);
  });

  expect(await closing).toBe(1006);
  expect(slow.frames.length).toBeLessThan(16);
});

test("a command with no sockets reaches members in order, with frames of any size", async () => {
  const server = await testServer();
  const member = await server.addMember();
  const socket = await member.connect();
  const db = openDatabase(server.db.url, server.services.log);
  const frames = ["short", "🎷".repeat(9000), "a".repeat(40_000), 'tab\tline\n"quote" \\ \u2028'].map((message) => ({
    type: "error" as const,
    data: { code: "internal" as const, message },
  }));

  await db.transaction(async (tx) => frames.forEach((frame) => tx.announce([member.id], frame)));
  await db.close();

  await caughtUp(server, member, socket);
  expect(socket.frames.slice(0, -1)).toEqual(frames);
});

test("what a transaction announced is dropped when it rolls back, and sent once when it runs again", async () => {
  const server = await testServer();
  const member = await server.addMember();
  const socket = await member.connect();
  const frame = { type: "account:changed" as const, data: {} };
  let tries = 0;

  const abandoned = server.db.transaction(async (tx) => {
    tx.announce([member.id], frame);
    tx.disconnect(member.id);
    throw new Error("Changed its mind");
  });
  await expect(abandoned).rejects.toThrow("Changed its mind");
  await server.db.transaction(async (tx) => {
    tx.announce([member.id], frame);
    if (++tries === 1) await tx.run(sql`DO 'BEGIN RAISE deadlock_detected; END'`);
  });

  await caughtUp(server, member, socket);
  expect(tries).toBe(2);
  expect(socket.frames.slice(0, -1)).toEqual([frame]);
});

test("a stopping server tells its sockets to come back", async () => {
  const server = await startTestServer();
  const closing = closeCodeOf(await (await server.addMember()).connect());

  await server.stop();

  expect(await closing).toBe(closeCodes.catchUp);
});

test("requests that offer HTTP/2, as Java's client does, are answered as plain ones on one connection", async () => {
  const server = await testServer();
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  const headers = { connection: "Upgrade, HTTP2-Settings", upgrade: "h2c", "content-type": "application/json" };

  for (let index = 0; index < 15; index++) {
    const call = request(server.url + routes.requestCode.path, { method: "POST", headers, agent });
    const [response] = await once(call.end(JSON.stringify({ email: `sample${index}@example.org` })), "response");
    expect(await json(response)).toEqual({ expiresInSeconds: 600 });
  }
});
