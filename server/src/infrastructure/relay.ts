import { setTimeout as pause } from "node:timers/promises";
import pg from "pg";
import { sql, type Queries } from "./database";
import type { Log } from "./log";

const CHANNEL = "hub";
// PostgreSQL refuses a payload of 8,000 bytes, and each piece gets a short prefix.
const pieceBuffer = new Uint8Array(7900);
const encoder = new TextEncoder();
const RETRY_MS = 500;
const PROBE_MS = 10_000;

/** Sends text of any length to every listening process, when `db` commits. */
export async function publish(db: Queries, text: string): Promise<void> {
  const pieces: string[] = [];
  for (let rest = text; rest;) {
    const { read } = encoder.encodeInto(rest, pieceBuffer);
    pieces.push(rest.slice(0, read));
    rest = rest.slice(read);
  }
  // Counting down marks the last piece, and keeps PostgreSQL from dropping a piece that equals an earlier one.
  const payloads = pieces.map((piece, index) => `${pieces.length - index - 1}:${piece}`);
  await db.run(sql`SELECT pg_notify(${CHANNEL}, payload) FROM unnest(${payloads}::text[]) payload`);
}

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
    const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: PROBE_MS, query_timeout: PROBE_MS });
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
      await client.query(`LISTEN ${CHANNEL}`);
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
