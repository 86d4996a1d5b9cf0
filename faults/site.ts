import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createDatabase, startCluster } from "../server/testing/cluster";
import { startMailbox } from "../server/testing/mailbox";
import { freePort } from "../server/testing/ports";
import { startServerProcess } from "../server/testing/serverProcess";
import { violation } from "./findings";
import { startProvider } from "./provider";

/** One place behind the load balancer. `life` rises at each kill, so a caller can tell that one cut it off. */
async function serverSlot(env: Record<string, string>) {
  const port = String(await freePort());
  let running: Awaited<ReturnType<typeof startServerProcess>> | undefined;
  const slot = {
    url: `http://127.0.0.1:${port}`,
    up: false,
    life: 0,
    logLines: () => running?.logLines ?? [],
    async start() {
      running = await startServerProcess({ ...env, PORT: port });
      slot.up = true;
      void running.exited.then(([code]) => {
        if (slot.up) violation(`a server ended by itself, with status ${code}`);
        slot.up = false;
      });
    },
    stop(signal: NodeJS.Signals) {
      slot.up = false;
      slot.life++;
      return running?.stop(signal);
    },
  };
  return slot;
}

/** All that an operator would run, on loopback: PostgreSQL with fsync on, SMTP, two providers and two servers. */
export async function prepareSite() {
  const cluster = await startCluster({ durable: true });
  const databaseUrl = await createDatabase(cluster.url);
  const folder = await mkdtemp(join(tmpdir(), "meetup-faults-"));
  const [steady, stalled] = [await startProvider("steady"), await startProvider("stalled", { stalling: true })];
  const sourcesFile = join(folder, "sources.json");
  await writeFile(sourcesFile, JSON.stringify([steady.entry, stalled.entry]));
  let mailbox = await startMailbox();
  const mailboxes = [mailbox];
  const env = { DATABASE_URL: databaseUrl, DATA_DIR: folder, SOURCES_FILE: sourcesFile, SMTP_URL: mailbox.url };
  const servers = [await serverSlot(env), await serverSlot(env)] as const;

  return {
    cluster,
    databaseUrl,
    servers,
    steady,
    stalled,
    /** The subjects of every mail that an address got. */
    subjectsTo: (email: string) => mailboxes.flatMap((box) => box.to(email)).map(({ subject = "" }) => subject),
    stopMail: () => mailbox.stop(),
    async startMail() {
      mailboxes.push((mailbox = await startMailbox(mailbox.port)));
    },
    async close() {
      await Promise.all(servers.map((server) => server.stop("SIGKILL")));
      steady.stop();
      stalled.stop();
      await Promise.allSettled([mailbox.stop(), cluster.stop()]);
      await rm(folder, { recursive: true, force: true });
    },
  };
}

export type Site = Awaited<ReturnType<typeof prepareSite>>;
