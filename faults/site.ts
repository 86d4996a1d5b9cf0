import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { bundleServer } from "../scripts/bundle-server.mjs";
import { packagePath } from "../server/src/infrastructure/paths";
import { createDatabase, startCluster } from "../server/testing/cluster";
import { startMailbox } from "../server/testing/mailbox";
import { freePort } from "../server/testing/ports";
import { peakMegabytes, startServerProcess } from "../server/testing/serverProcess";
import { expectThat, violation } from "./findings";
import { startProvider } from "./provider";

const MEMORY_CAP_MB = 500;

/** One place behind the load balancer. `life` rises at each kill, so a caller can tell that one cut it off. */
async function serverSlot(env: Record<string, string>) {
  const port = String(await freePort());
  let running: Awaited<ReturnType<typeof startServerProcess>> | undefined;
  const slot = {
    url: `http://127.0.0.1:${port}`,
    up: false,
    life: 0,
    logLines: () => running?.logLines ?? [],
    async start(changes: Record<string, string> = {}) {
      running = await startServerProcess({ ...env, ...changes, PORT: port });
      slot.up = true;
      void running.exited.then(([code]) => {
        if (slot.up) violation(`a server ended by itself, with status ${code}`);
        slot.up = false;
      });
    },
    async stop(signal: NodeJS.Signals) {
      if (!running || !slot.up) return;
      const peak = Math.round(await peakMegabytes(running.pid));
      if (peak) expectThat(peak < MEMORY_CAP_MB, `a server's memory peaked at ${peak} MB (under ${MEMORY_CAP_MB})`);
      slot.up = false;
      slot.life++;
      const status = await running.stop(signal);
      if (signal === "SIGTERM" && status !== 0) violation("a server did not stop cleanly");
    },
    async restart(changes?: Record<string, string>) {
      await slot.stop("SIGTERM");
      await slot.start(changes);
    },
  };
  return slot;
}

/** All that an operator would run, on loopback: PostgreSQL with fsync on, SMTP, two providers and two servers. */
export async function prepareSite() {
  // The servers run as a bundle, as an installed one does, so that their memory is their own and not a compiler's.
  const bundle = packagePath(`.cache/faults-${process.pid}`);
  process.env.TEST_ENTRIES = `${bundle}/entries`;
  await bundleServer(process.env.TEST_ENTRIES);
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
      await Promise.all([folder, bundle].map((path) => rm(path, { recursive: true, force: true })));
    },
  };
}

export type Site = Awaited<ReturnType<typeof prepareSite>>;
