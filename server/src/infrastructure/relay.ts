import { setTimeout as pause } from "node:timers/promises";
import pg from "pg";
import { ANNOUNCEMENT_CHANNEL } from "./announcements";
import { SILENCE_MS } from "./deadlines";
import type { Log } from "./log";

const RETRY_MS = 500;
const PROBE_MS = 4000;

export type Subscriber = {
  onText: (text: string) => void;
  /** Whatever is published from now until `isLive` holds again is missed. */
  onLost: () => void;
};

export type Subscription = { isLive: () => boolean; close: () => Promise<void> };

/** Listens on a connection of its own, and connects again whenever that one breaks or falls silent. */
export async function subscribe(url: string, log: Log, { onText, onLost }: Subscriber): Promise<Subscription> {
  let live: pg.Client | undefined;
  let closed = false;

  async function connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: url,
      connectionTimeoutMillis: SILENCE_MS,
      query_timeout: SILENCE_MS,
    });
    let text = "";
    // One transaction's notifications arrive together and in order.
    client.on("notification", ({ payload = "" }) => {
      text += payload.slice(payload.indexOf(":") + 1);
      if (!payload.startsWith("0:")) return;
      onText(text);
      text = "";
    });
    client.on("error", (err) => replace(client, err));
    try {
      await client.connect();
      await client.query(`LISTEN ${ANNOUNCEMENT_CHANNEL}`);
      if (!closed) live = client;
    } finally {
      if (live !== client) void client.end();
    }
  }

  async function reconnect(): Promise<void> {
    while (!closed && !live) await connect().catch(() => pause(RETRY_MS));
  }

  function replace(client: pg.Client, err: unknown): void {
    if (client !== live) return;
    log.warn({ err }, "lost the connection that links the servers");
    live = undefined;
    void client.end();
    onLost();
    void reconnect();
  }

  await connect();
  const probe = setTimeout(async () => {
    const client = live;
    await client?.query("SELECT 1").catch((err: unknown) => replace(client, err));
    if (!closed) probe.refresh();
  }, PROBE_MS).unref();

  return {
    isLive: () => live !== undefined,
    async close() {
      closed = true;
      clearTimeout(probe);
      const client = live;
      live = undefined;
      await client?.end();
    },
  };
}
