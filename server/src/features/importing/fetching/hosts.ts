import { setTimeout as sleep } from "node:timers/promises";
import pLimit, { type LimitFunction } from "p-limit";

/** A site is the same with and without `www.`, over http and https. */
export function siteOf(url: string | URL): string {
  return new URL(url).host.replace(/^www\./, "");
}

type Queue = { oneAtATime: LimitFunction; restsUntil: number };

const queues = new Map<string, Queue>();

function dropIdleQueues(): void {
  for (const [site, { oneAtATime, restsUntil }] of queues) {
    if (oneAtATime.activeCount + oneAtATime.pendingCount === 0 && restsUntil <= performance.now()) queues.delete(site);
  }
}

/** How long the host is still to be left alone. */
export function restOf(url: string | URL): number {
  return Math.max(0, (queues.get(siteOf(url))?.restsUntil ?? 0) - performance.now());
}

/** Sends this process's requests to a host one at a time, and leaves it alone for `restMs(reply)` after each. */
export function inHostQueue<Reply>(
  url: URL,
  send: () => Promise<Reply>,
  restMs: (reply?: Reply) => number,
): Promise<Reply> {
  if (queues.size > 1000) dropIdleQueues();
  const queue = queues.get(siteOf(url)) ?? { oneAtATime: pLimit(1), restsUntil: 0 };
  queues.set(siteOf(url), queue);
  return queue.oneAtATime(async () => {
    while (restOf(url) > 0) await sleep(restOf(url));
    let reply: Reply | undefined;
    try {
      return (reply = await send());
    } finally {
      queue.restsUntil = performance.now() + restMs(reply);
    }
  });
}
