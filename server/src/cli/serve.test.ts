import { once } from "node:events";
import { writeFile } from "node:fs/promises";
import { Agent, request, type IncomingMessage } from "node:http";
import { join } from "node:path";
import { closeCodes, routes } from "@meetup/contract";
import { describe, expect, onTestFinished, test } from "vitest";
import { testServer } from "../../testing";
import { addPair, say } from "../../testing/chats";
import { createDatabase, quietLog, startCluster } from "../../testing/cluster";
import { feedHost, record } from "../../testing/importing";
import { runCommand, scratchFolder, servedProcess, workingMailbox } from "../../testing/operator";
import { freePort } from "../../testing/ports";
import { TEST_SECRET } from "../../testing/testServer";
import { productFeatures } from "../features";
import { openDatabase, raw, sql } from "../infrastructure/database";
import { requestJob } from "../infrastructure/schedule";
import { DAY } from "../infrastructure/time";

const PATIENTLY = { timeout: 40_000, interval: 100 };

function inspect(url: string) {
  const db = openDatabase(url, quietLog);
  onTestFinished(db.close);
  return db;
}

test("two servers start at once on an empty database, run every job, and add no samples", async () => {
  const DATABASE_URL = await createDatabase(undefined, "template0");
  const env = { DATABASE_URL, SMTP_URL: (await workingMailbox()).url };
  const servers = await Promise.all([servedProcess(env), servedProcess(env)]);
  const db = inspect(DATABASE_URL);
  const jobNames = productFeatures.flatMap(({ jobs = [] }) => jobs.map(({ name }) => name));
  const finished = sql`SELECT DISTINCT name FROM pgboss.job WHERE state = 'completed' AND name = ANY (${jobNames})`;
  await expect.poll(() => db.many(finished), PATIENTLY).toHaveLength(jobNames.length);

  expect(await db.many(sql`SELECT name FROM migrations GROUP BY name HAVING count(*) > 1`)).toEqual([]);
  expect(await db.many(sql`SELECT id FROM users UNION ALL SELECT id FROM events`)).toEqual([]);
  for (const server of servers) {
    expect(await server.stranger.call(routes.health)).toEqual({
      status: "ok",
      demo: false,
      serviceName: "Event Meetup",
    });
    expect(await server.stop()).toBe(0);
    expect(server.logLines.filter((line) => JSON.parse(line).level > 30)).toEqual([]);
  }
});

test("health is 503 while the database is down, and a job that the outage cut short blocks nothing", async () => {
  const [cluster, feeds] = await Promise.all([startCluster(), feedHost()]);
  onTestFinished(cluster.stop);
  const asked = new Promise<{ end: (body: string) => void }>((resolve) => feeds.serve("slow", resolve));
  await feeds.list(feeds.entryOf("slow"));
  const env = {
    DATABASE_URL: await createDatabase(cluster.url),
    SOURCES_FILE: feeds.sourcesFile,
    SMTP_URL: (await workingMailbox()).url,
  };
  const server = await servedProcess(env);
  const pendingReply = await asked;

  await cluster.crash();
  pendingReply.end("[]");
  await expect.poll(() => server.logLines.join(), PATIENTLY).toContain('"job":"import-events"');
  expect(await server.stranger.refused(routes.health)).toMatchObject({ status: 503, code: "unavailable" });

  await cluster.start();
  expect(await server.stranger.call(routes.health)).toMatchObject({ status: "ok" });
  feeds.serve("other", [record({ startsAt: new Date(Date.now() + DAY) })]);
  await feeds.list(feeds.entryOf("other"));
  const db = inspect(env.DATABASE_URL);
  await requestJob(db, "import-events");
  await expect.poll(() => db.many(sql`SELECT title FROM events`), PATIENTLY).toEqual([{ title: "Jazz Night" }]);
  expect(await server.stop()).toBe(0);
});

test("SIGTERM finishes the request under way, sends sockets elsewhere, and exits with 0", async () => {
  const beside = await testServer();
  const { ana, chatId } = await addPair(beside);
  const server = await servedProcess({ DATABASE_URL: beside.db.url, SMTP_URL: beside.mailbox.url });
  const phone = await ana.connect(server.url);
  await say(phone, chatId, "See you there");
  const underWay = request(`${server.url}${routes.requestCode.path}`, {
    method: "POST",
    agent: new Agent({ keepAlive: true }),
    headers: { "content-type": "application/json", expect: "100-continue" },
  });
  await once(underWay, "continue");

  const stopped = server.stop("SIGTERM");
  expect((await once(phone.socket, "close"))[0]).toBe(closeCodes.catchUp);
  await expect.poll(() => fetch(`${server.url}/health`).catch(() => "refused"), PATIENTLY).toBe("refused");
  const [reply] = (await once(underWay.end('{"email": "late@example.org"}'), "response")) as [IncomingMessage];

  expect(reply.resume().statusCode).toBe(200);
  expect(beside.mailbox.to("late@example.org")).toHaveLength(1);
  expect(await stopped).toBe(0);
});

test("SIGTERM in the moment of starting is graceful too", async () => {
  const server = await servedProcess({ DATABASE_URL: await createDatabase() });
  expect(await server.stop("SIGTERM")).toBe(0);
});

test("every log line is JSON, and a request's line holds its route but not its address or query", async () => {
  const beside = await testServer();
  const [member, eventId] = await Promise.all([beside.addMember(), beside.addEvent()]);
  const server = await servedProcess({ DATABASE_URL: beside.db.url });
  const headers = { authorization: `Bearer ${member.sessionToken}` };
  await fetch(`${server.url}/events/${eventId}?q=theremin`, { headers });
  expect(await server.stranger.refused(routes.requestCode, { body: { email: member.email } })).toMatchObject({
    status: 503,
  });
  await Promise.all([server.stop(), once(server.lines, "close")]);

  const entries = server.logLines.map((line) => JSON.parse(line));
  for (const entry of entries) {
    expect(entry).toMatchObject({ level: expect.any(Number), time: expect.stringMatching(/^\d{4}-.+Z$/) });
  }
  const line = { msg: "request", method: "GET", route: "/events/:id", status: 200, ms: expect.any(Number) };
  expect(entries).toContainEqual(expect.objectContaining(line));
  expect(entries).toContainEqual(expect.objectContaining({ level: 50, msg: "the mail server did not take a mail" }));
  expect(entries.map(({ msg }) => msg)).toContain("stopped");
  for (const secret of [eventId, "theremin", member.email, member.sessionToken]) {
    expect(server.logLines.join()).not.toContain(secret);
  }
});

test.each([
  { TRUSTED_PROXIES: "", networks: 2 },
  { TRUSTED_PROXIES: "none", networks: 1 },
  { TRUSTED_PROXIES: "10.0.0.0/8", networks: 1 },
  { TRUSTED_PROXIES: "10.0.0.0/8, 127.0.0.1", networks: 2 },
])("with TRUSTED_PROXIES=$TRUSTED_PROXIES, callers count as $networks", async ({ TRUSTED_PROXIES, networks }) => {
  const { db, mailbox } = await testServer();
  const server = await servedProcess({ DATABASE_URL: db.url, SMTP_URL: mailbox.url, TRUSTED_PROXIES });
  // The proxy appends the address that it saw. Whatever stands before that is the caller's own claim.
  for (const forwarded of ["192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.2"]) {
    const response = await fetch(`${server.url}${routes.requestCode.path}`, {
      method: "POST",
      headers: { "content-type": "application/json", "x-forwarded-for": forwarded },
      body: JSON.stringify({ email: "ada@example.org" }),
    });
    expect(response.status).toBe(200);
  }
  expect(await db.many(sql`SELECT FROM allowances WHERE key LIKE 'network-codes:%'`)).toHaveLength(networks);
});

describe("refuses to start, with the cause and the remedy", () => {
  async function refusal(changes: Record<string, string>) {
    const { status, stderr } = await runCommand(["serve"], {
      DATABASE_URL: await createDatabase(),
      DATA_DIR: await scratchFolder(),
      PORT: "0",
      SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
      MAIL_FROM: "hello@example.org",
      CONTACT_EMAIL: "help@example.org",
      PUBLIC_URL: "https://meet.example.org",
      SECRET_KEY: TEST_SECRET,
      ...changes,
    });
    expect(status).toBe(1);
    expect(stderr).not.toMatch(/^\s+at /m);
    return stderr;
  }

  test("with no settings", async () => {
    const { status, stderr } = await runCommand(["serve"], {});
    expect(status).toBe(1);
    for (const name of ["DATABASE_URL", "SMTP_URL", "MAIL_FROM", "SECRET_KEY", "PUBLIC_URL", "CONTACT_EMAIL"]) {
      expect(stderr).toContain(`  ${name}: set it to `);
    }
  });

  test("with wrong ones, whose values it does not print", async () => {
    const wrong = {
      SECRET_KEY: "too-short",
      PORT: "eighty",
      TRUSTED_PROXIES: "10.0.0.0/80",
      PUBLIC_URL: "meet.org",
      REVIEW_CODE: "sesame",
    };
    const stderr = await refusal(wrong);
    for (const name of Object.keys(wrong)) expect(stderr).toContain(`  ${name}: set it to `);
    expect(stderr).not.toContain("too-short");
  });

  test("with no database at the address", async () => {
    const stderr = await refusal({ DATABASE_URL: `postgres://meetup:sesame@127.0.0.1:${await freePort()}/meetup` });
    expect(stderr).toMatch(/Could not connect to PostgreSQL \(.*ECONNREFUSED.*Check DATABASE_URL/);
    expect(stderr).not.toContain("sesame");
  });

  test("with a database that its user may not change", async () => {
    const url = new URL(await createDatabase(undefined, "template0"));
    const role = url.pathname.slice(1);
    await inspect(url.href).run(raw(`CREATE ROLE ${role} LOGIN; REVOKE CREATE ON SCHEMA public FROM PUBLIC`));
    url.username = role;
    expect(await refusal({ DATABASE_URL: url.href })).toMatch(/may not create tables.*OWNER TO/);
  });

  test("with its port taken", async () => {
    const PORT = new URL((await testServer()).url).port;
    expect(await refusal({ PORT })).toMatch(/EADDRINUSE.*set PORT/);
  });

  test("with a data folder that cannot be made", async () => {
    const file = join(await scratchFolder(), "file");
    await writeFile(file, "");
    expect(await refusal({ DATA_DIR: join(file, "data") })).toMatch(/ENOTDIR.*Set DATA_DIR/);
  });
});
