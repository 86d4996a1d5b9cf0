import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { ServerFrame } from "@meetup/contract";
import { productFeatures } from "../src/features";
import { announceEventChanges } from "../src/features/notifications";
import { openDatabase, sql } from "../src/infrastructure/database";
import { REQUEST_DEADLINES, type Deadlines } from "../src/infrastructure/deadlines";
import type { Feature } from "../src/infrastructure/feature";
import { createLog } from "../src/infrastructure/log";
import { smtpMailer } from "../src/infrastructure/mail";
import { LOOPBACK_RANGES } from "../src/infrastructure/networks";
import type { Settings } from "../src/infrastructure/services";
import { shifted } from "../src/infrastructure/time";
import { startServer } from "../src/server";
import { apiClient } from "./client";
import { createDatabase } from "./cluster";
import { addEvent } from "./events";
import { startMailbox } from "./mailbox";
import { addAccount, addMember, type MemberOptions } from "./members";
import { freePort } from "./ports";

export const TEST_SECRET = "a secret that only tests use, 32+";

/** For a test that stages a race: a request then waits at a lock, with its own locks, until it is let go. */
export const WAITING_AT_LOCKS: TestServerOptions = { deadlines: { lock: undefined, statementMs: 60_000 } };

export type TestServerOptions = {
  /** Where the clock stands still. Without it, the clock runs. */
  now?: string;
  /** To run a second server on the first one's database. */
  databaseUrl?: string;
  features?: Feature[];
  settings?: Partial<Settings>;
  scheduled?: boolean;
  deadlines?: Partial<Deadlines>;
};

/** The real server on loopback, with a database, a data folder and an SMTP server of its own. */
export async function startTestServer({
  now,
  features = productFeatures,
  scheduled = false,
  ...options
}: TestServerOptions = {}) {
  const logLines: string[] = [];
  const log = createLog("info", {
    write(line) {
      logLines.push(line);
      if (line.startsWith('{"level":50')) console.error(line);
    },
  });
  const [mailbox, dataDir, port] = await Promise.all([
    startMailbox(),
    mkdtemp(join(tmpdir(), "meetup-data-")),
    freePort(),
  ]);
  const url = `http://127.0.0.1:${port}`;
  let skippedMs = 0;
  const server = await startServer({
    db: openDatabase(options.databaseUrl ?? (await createDatabase()), log),
    clock: () => shifted(now ? new Date(now) : new Date(), skippedMs),
    mailer: smtpMailer(mailbox.url, "hello@example.org", log),
    settings: {
      dataDir,
      publicUrl: url,
      serviceName: "Event Meetup",
      contactEmail: "help@example.org",
      trustedProxies: LOOPBACK_RANGES,
      demo: false,
      ...options.settings,
    },
    secretKey: TEST_SECRET,
    host: "127.0.0.1",
    port,
    log,
    features,
    scheduled,
    requestDeadlines: { ...REQUEST_DEADLINES, ...options.deadlines },
  });
  const { services } = server;

  return {
    url,
    services,
    db: services.db,
    /** The pool that requests use, which has deadlines. */
    requestDb: server.requestDb,
    mailbox,
    logLines,
    stranger: apiClient(url),
    addAccount: (email?: string) => addAccount(services, url, email),
    addMember: (member?: MemberOptions) => addMember(services, url, member),
    addEvent: (columns?: Record<string, unknown>) => addEvent(services, columns),
    announce: (userIds: string[], frame: ServerFrame) =>
      services.db.transaction(async (tx) => tx.announce(userIds, frame)),
    announceEventChanges: (eventId: string) =>
      services.db.transaction((tx) => announceEventChanges(tx, [eventId], services.clock())),
    /** Moves the clock. Members stay signed in, unless `expireSessions` lets their tokens age too. */
    async passTime(ms: number, { expireSessions = false } = {}) {
      skippedMs += ms;
      if (expireSessions) return;
      const later = sql`${ms} * interval '1 millisecond'`;
      await services.db.run(sql`
        UPDATE sessions SET token_expires_at = token_expires_at + ${later}, refresh_expires_at = refresh_expires_at + ${later}`);
    },
    runJob: (name: string) =>
      features
        .flatMap(({ jobs = [] }) => jobs)
        .find((job) => job.name === name)!
        .run(services),
    async stop() {
      await Promise.all([server.stop(), mailbox.stop()]);
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
