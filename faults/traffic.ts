import { connect, type Socket } from "node:net";
import { setTimeout as pause } from "node:timers/promises";

// A process of its own, and a bare HTTP client: it has to offer three times what the server can do, on the same machine.

export type TrafficOrder = { port: number; path: string; tokens: string[]; seconds: number; perSecond?: number };
/** `status` is 0 when no answer came. */
export type Answer = { status: number; ms: number; hasRetryAfter: boolean };

const GIVE_UP_MS = 15_000;
const CALLERS_FOR_CAPACITY = 32;

function createCaller({ port, path, tokens }: TrafficOrder): () => Promise<Answer> {
  const idle: Socket[] = [];
  let calls = 0;
  return () =>
    new Promise((resolve) => {
      const since = performance.now();
      const socket =
        idle.pop() ??
        connect(port, "127.0.0.1")
          .setEncoding("latin1")
          .on("error", () => undefined);
      const giveUp = setTimeout(() => socket.destroy(), GIVE_UP_MS);
      let text = "";
      function finish(): void {
        clearTimeout(giveUp);
        socket.off("data", onData).off("close", finish);
        if (!socket.destroyed) idle.push(socket);
        const status = socket.destroyed ? 0 : Number(text.slice(9, 12));
        resolve({ status, ms: performance.now() - since, hasRetryAfter: /^retry-after:/im.test(text) });
      }
      function onData(chunk: string): void {
        text += chunk;
        const length = Number(/^content-length: (\d+)/im.exec(text)?.[1]);
        if (text.length >= text.indexOf("\r\n\r\n") + 4 + length) finish();
      }
      socket.on("data", onData).on("close", finish);
      socket.write(
        `GET ${path} HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer ${tokens[calls++ % tokens.length]}\r\n\r\n`,
      );
    });
}

/** With `perSecond`, requests arrive at that rate whatever becomes of them. Without, as fast as they are answered. */
async function send(order: TrafficOrder): Promise<Answer[]> {
  const call = createCaller(order);
  const startedAt = performance.now();
  const elapsedSeconds = (): number => (performance.now() - startedAt) / 1000;
  const answers: Promise<Answer>[] = [];
  if (order.perSecond) {
    while (answers.length < order.perSecond * order.seconds) {
      while (answers.length < order.perSecond * elapsedSeconds()) answers.push(call());
      await pause(2);
    }
  } else {
    const keepCalling = async (): Promise<void> => {
      while (elapsedSeconds() < order.seconds) await answers[answers.push(call()) - 1];
    };
    await Promise.all(Array.from({ length: CALLERS_FOR_CAPACITY }, keepCalling));
  }
  return Promise.all(answers);
}

process.on("disconnect", () => process.exit());
process.once("message", async (order: TrafficOrder) => process.send?.(await send(order)));
