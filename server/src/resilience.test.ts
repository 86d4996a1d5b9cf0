import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, openSync } from "node:fs";
import { connect } from "node:net";
import { closeCodes, routes } from "@meetup/contract";
import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import type { WebSocket } from "ws";
import { apiClient, testServer, type TestServer } from "../testing";
import { addPair, say } from "../testing/chats";
import { createDatabase } from "../testing/cluster";
import { addCrowd } from "../testing/crowd";
import { scratchFolder, servedProcess } from "../testing/operator";
import { freePort } from "../testing/ports";
import { cliArguments, serveSettings } from "../testing/serverProcess";
import { startSilentLink } from "../testing/silentLink";
import { raw, sql, type Sql } from "./infrastructure/database";
import { MINUTE } from "./infrastructure/time";

const PATIENTLY = { timeout: 45_000, interval: 100 };
const NO_HURRY = { deadlines: { lock: { tryMs: 100, totalMs: 50_000 } } };

/** Takes a lock from outside, as a long import or an operator's session would. Resolves to its release. */
async function takeLock({ db }: TestServer, lock: Sql) {
  const client = new pg.Client(db.url);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query("BEGIN");
  await client.query(lock);
  return () => client.query("COMMIT");
}

function untilBlocked({ db }: TestServer) {
  const blocked = sql`SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  return expect.poll(() => db.run(blocked), { ...PATIENTLY, interval: 20 }).toBeGreaterThan(0);
}

const going = (id: string) => ({ params: { id }, body: { kind: "going" as const } });

async function countOf({ db }: TestServer, eventId: string) {
  return (await db.one<{ count: number }>(sql`SELECT interested_count AS count FROM events WHERE id = ${eventId}`))
    .count;
}

test("marks do not wait for an import that is changing their event, and its count catches up", async () => {
  const server = await testServer();
  const [eventId, ana, ben] = await Promise.all([server.addEvent(), server.addMember(), server.addMember()]);
  let release = await takeLock(server, sql`UPDATE events SET title = 'Changed'`);
  await Promise.all([ana, ben].map((member) => member.call(routes.markEvent, going(eventId))));
  await server.runJob("settle-counts");
  await release();
  await server.runJob("settle-counts");
  expect(await countOf(server, eventId)).toBe(2);

  release = await takeLock(server, sql`UPDATE events SET title = 'Changed again'`);
  await ana.call(routes.unmarkEvent, { params: { id: eventId } });
  await release();
  await ben.call(routes.unmarkEvent, { params: { id: eventId } });
  expect(await countOf(server, eventId)).toBe(0);
});

test("while 40 marks wait for a locked event row, health, reads and other marks are answered", async () => {
  const server = await testServer(NO_HURRY);
  const [lockedId, otherId, bystander] = await Promise.all([server.addEvent(), server.addEvent(), server.addMember()]);
  const crowd = await addCrowd(server, otherId, 40);
  const release = await takeLock(server, sql`SELECT FROM events WHERE id = ${lockedId} FOR UPDATE`);
  let answered = 0;
  const marks = crowd.map((member) => member.call(routes.markEvent, going(lockedId)).finally(() => answered++));
  await untilBlocked(server);

  await Promise.all(crowd.map((member) => member.call(routes.readAccount)));
  await bystander.call(routes.markEvent, going(otherId));
  await server.stranger.call(routes.health);
  expect(answered).toBe(0);

  await release();
  await Promise.all(marks);
  expect(await countOf(server, lockedId)).toBe(40);
});

test("a request that needs a locked row is told to come back once its deadline has passed", async () => {
  const server = await testServer({ deadlines: { lock: { tryMs: 100, totalMs: 300 } } });
  const [eventId, member] = await Promise.all([server.addEvent(), server.addMember()]);
  await takeLock(server, sql`SELECT FROM events FOR UPDATE`);

  const response = await member.send(routes.markEvent, going(eventId));

  expect([response.status, response.headers.get("retry-after")]).toEqual([503, "2"]);
  expect(await server.db.run(sql`SELECT FROM event_interests`)).toBe(0);
});

test.each(["row", "commit"])(
  "with one chat's %s stuck, other chats go on, and its own keep their order",
  async (stuckAt) => {
    const server = await testServer(NO_HURRY);
    const [stuck, free] = await Promise.all([addPair(server), addPair(server)]);
    const [stuckSocket, freeSocket] = await Promise.all([stuck.ana.connect(), free.ana.connect()]);
    await server.db.run(
      raw(`
      CREATE FUNCTION stall() RETURNS trigger LANGUAGE plpgsql SET lock_timeout = 0
      AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NULL; END';
      CREATE CONSTRAINT TRIGGER stall AFTER INSERT ON messages INITIALLY DEFERRED
      FOR EACH ROW WHEN (NEW.conversation_id = '${stuck.chatId}') EXECUTE FUNCTION stall()`),
    );
    const row = sql`SELECT FROM conversations WHERE id = ${stuck.chatId} FOR UPDATE`;
    const release = await takeLock(server, stuckAt === "row" ? row : sql`SELECT pg_advisory_xact_lock(1)`);
    const texts = ["One", "Two", "Three"];

    for (const text of texts) {
      stuckSocket.send("message:send", { conversationId: stuck.chatId, text });
      await untilBlocked(server);
      await say(freeSocket, free.chatId, text);
    }
    expect(stuckSocket.frames).toEqual([]);

    await release();
    for (const text of texts) expect(await stuckSocket.next("message:new")).toMatchObject({ text });
  },
);

test("connections that go silent are replaced, and meanwhile requests and health get a 503", async () => {
  const direct = await testServer();
  const { ana, ben, chatId } = await addPair(direct);
  const link = await startSilentLink(direct.db.url);
  onTestFinished(link.stop);
  const server = await servedProcess({ DATABASE_URL: link.url, SMTP_URL: direct.mailbox.url });
  const client = apiClient(server.url, ana.sessionToken);
  const closed = once((await client.connect()).socket, "close");
  await Promise.all(Array.from({ length: 20 }, () => client.call(routes.readAccount)));

  link.silence();
  const answers = await Promise.all([client.send(routes.health), client.send(routes.readAccount)]);

  expect(answers.map(({ status }) => status)).toEqual([503, 503]);
  expect((await closed)[0]).toBe(closeCodes.catchUp);
  await Promise.all(Array.from({ length: 20 }, () => client.call(routes.readAccount)));
  await expect.poll(() => client.connect().then(Boolean), PATIENTLY).toBe(true);
  await say(await ben.connect(server.url), chatId, "Back");
  expect(await server.stop()).toBe(0);
});

test("a database that is full just after the start gives 503s, and the schedule starts once it has room", async () => {
  const { db } = await testServer();
  const url = new URL(await createDatabase(undefined, "template0"));
  const name = url.pathname.slice(1);
  // One connection migrates and one listens.
  await db.run(raw(`CREATE ROLE ${name} LOGIN CONNECTION LIMIT 2; ALTER DATABASE ${name} OWNER TO ${name}`));
  url.username = name;
  const server = await servedProcess({ DATABASE_URL: url.href });

  await expect.poll(() => server.logLines.join(), PATIENTLY).toContain("the schedule could not reach the database");
  expect(await server.stranger.refused(routes.health)).toMatchObject({ status: 503 });
  await db.run(raw(`ALTER ROLE ${name} CONNECTION LIMIT -1`));

  await server.stranger.call(routes.health);
  const polling = sql`SELECT FROM pg_stat_activity WHERE datname = ${name} AND query LIKE '%pgboss.job%SKIP LOCKED%'`;
  await expect.poll(() => db.run(polling), PATIENTLY).toBeGreaterThan(0);
  expect(await server.stop()).toBe(0);
});

test("a flood of one-byte frames, pings, pongs or fragments closes its socket", async () => {
  const server = await testServer({ now: "2030-01-01T12:00:00Z" });
  const member = await server.addMember();
  async function flood(sendOne: (socket: WebSocket) => void) {
    const { socket, frames } = await member.connect();
    const closed = new Promise((resolve) => socket.on("error", () => undefined).on("close", resolve));
    for (let sent = 0; sent < 3000; sent++) sendOne(socket);
    expect(await closed).toBe(closeCodes.flooding);
    expect(frames.length).toBeLessThanOrEqual(1001);
  }

  await Promise.all([
    flood((socket) => socket.send("x")),
    flood((socket) => socket.send('{"type":"ping"}')),
    flood((socket) => socket.pong()),
    flood((socket) => socket.send("x", { fin: false })),
  ]);
});

test("a member has ten sockets at most, and opens sixty a minute", async () => {
  const server = await testServer({ now: "2030-01-01T12:00:00Z" });
  const [member, other] = await Promise.all([server.addMember(), server.addMember()]);

  const outcomes = await Promise.allSettled(Array.from({ length: 50 }, () => member.connect()));
  const open = outcomes.flatMap((outcome) => (outcome.status === "fulfilled" ? outcome.value.socket : []));
  expect(open).toHaveLength(10);
  await expect(member.connect()).rejects.toThrow("429");
  await other.connect();

  for (let opened = 10; opened <= 60; opened++) {
    const socket = open.pop()!;
    socket.close();
    await once(socket, "close");
    if (opened < 60) open.push((await member.connect()).socket);
  }
  await expect(member.connect()).rejects.toThrow("429");
  await server.passTime(MINUTE);
  await member.connect();
});

test("connections that are silent, or stop half-way through their headers, do not hold up SIGTERM", async () => {
  const server = await servedProcess({ DATABASE_URL: await createDatabase() });
  for (const opening of ["", "GET /health HTTP/1.1\r\nHost:"]) {
    const socket = connect(Number(server.port), "127.0.0.1").on("error", () => undefined);
    await once(socket, "connect");
    socket.write(opening);
  }
  await server.stranger.call(routes.health);

  expect(await server.stop()).toBe(0);
});

test.runIf(existsSync("/dev/full"))(
  "with its log's disk full, the server keeps serving and stops on SIGTERM",
  async () => {
    const port = String(await freePort());
    const env = {
      ...(await serveSettings(port)),
      DATABASE_URL: await createDatabase(),
      DATA_DIR: await scratchFolder(),
    };
    const child = spawn(process.execPath, [...cliArguments(), "serve"], {
      env,
      stdio: ["ignore", openSync("/dev/full", "w"), "inherit"],
    });
    onTestFinished(() => void child.kill("SIGKILL"));
    const client = apiClient(`http://127.0.0.1:${port}`);

    await expect.poll(() => client.call(routes.health), PATIENTLY).toBeTruthy();
    for (let calls = 0; calls < 50; calls++) await client.call(routes.health);

    child.kill("SIGTERM");
    expect(await once(child, "exit")).toEqual([0, null]);
  },
);
