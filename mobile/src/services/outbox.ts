import { onlineManager } from "@tanstack/react-query";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { endsSession, failedWith, isRetryable } from "./api/apiError";
import { backOffMs } from "./api/backOff";
import { onSessionEnd } from "./session";
import { onServerEvent } from "./socket/memberSocket";
import { keepStored } from "./unsentStorage";

/** Something that the member did and the server has not confirmed. */
export type Outgoing<Item> = {
  id: string;
  item: Item;
  /** Rises with each entry that is added. */
  order: number;
  /** When the member last asked for it to go, in epoch milliseconds. */
  askedAt: number;
  /** A try has failed, and more will follow. */
  delayed?: boolean;
  /** Why the tries have stopped. It then holds up its queue until it is retried or removed. */
  failure?: string;
};

type Rules<Item> = {
  /** The entries of one queue reach the server in order, each only once the one before is confirmed. */
  queueOf: (item: Item) => string;
  /** Must be safe to repeat, since a lost reply looks like a lost request. */
  deliver: (entry: Outgoing<Item>, signal: AbortSignal) => Promise<unknown>;
  /** After this long the member may no longer mean it, and it waits for their Retry. */
  tryForMs?: number;
  onRefused: (entry: Outgoing<Item>, error: Error) => void;
};

export type Outbox<Item> = {
  useStore: UseBoundStore<StoreApi<{ entries: Outgoing<Item>[] }>>;
  /** Resolves once the store holds what the member left in storage. */
  whenRestored: () => Promise<void>;
  /** Returns the entry's id. */
  add: (item: Item, earlier?: Pick<Outgoing<Item>, "id" | "failure">) => string;
  remove: (isGone: (entry: Outgoing<Item>) => boolean) => void;
  /** Tries a queue again now, from its first entry. */
  retry: (queue: string) => void;
  /** Sends what this member left in storage, and what is added later. Returns the function that stops it. */
  start: (ownerId: string) => () => void;
};

export const NOT_SENT = "Not sent. Check your connection.";

const stores = new Set<{ getState: () => { entries: unknown[] } }>();

export function isAnythingUnsent(): boolean {
  return [...stores].some((store) => store.getState().entries.length > 0);
}

/** Keeps what the member did in the phone's storage until the server has it, through silence and restarts. */
export function createOutbox<Item>(
  name: string,
  { queueOf, deliver, tryForMs = Infinity, onRefused }: Rules<Item>,
): Outbox<Item> {
  const useStore = create<{ entries: Outgoing<Item>[] }>(() => ({ entries: [] }));
  const entries = (): Outgoing<Item>[] => useStore.getState().entries;
  const draining = new Set<string>();
  const pauses = new Map<string, { end: () => void; forNetwork: boolean }>();
  const restored = create(() => false);
  let run: AbortController | undefined;

  function change(picks: (entry: Outgoing<Item>) => boolean, changes: Partial<Outgoing<Item>>): void {
    useStore.setState({ entries: entries().map((entry) => (picks(entry) ? { ...entry, ...changes } : entry)) });
  }

  function remove(isGone: (entry: Outgoing<Item>) => boolean): void {
    if (!entries().some(isGone)) return;
    useStore.setState({ entries: entries().filter((entry) => !isGone(entry)) });
    drainAll();
  }

  function pause(queue: string, failures: number, error: unknown): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(end, backOffMs(failures, error));
      function end(): void {
        clearTimeout(timer);
        pauses.delete(queue);
        resolve();
      }
      pauses.set(queue, { end, forNetwork: failedWith(error, "offline", "timeout") });
    });
  }

  async function drain(queue: string): Promise<void> {
    if (draining.has(queue)) return;
    draining.add(queue);
    for (let failures = 0; run && restored.getState();) {
      const { signal } = run;
      const first = entries().find(({ item }) => queueOf(item) === queue);
      if (!first || first.failure) break;
      const isFirst = ({ id }: Outgoing<Item>): boolean => id === first.id;
      if (Date.now() - first.askedAt > tryForMs) {
        change(isFirst, { failure: NOT_SENT });
        break;
      }
      try {
        await deliver(first, signal);
        remove(isFirst);
        failures = 0;
      } catch (error) {
        if (signal.aborted) continue;
        if (mayPass(error)) {
          change(isFirst, { delayed: true });
          await pause(queue, failures++, error);
        } else if (entries().some(isFirst)) {
          change(isFirst, { failure: (error as Error).message });
          onRefused(first, error as Error);
        }
      }
    }
    draining.delete(queue);
  }

  function drainAll(): void {
    for (const { item } of entries()) void drain(queueOf(item));
  }

  // A pause that the server asked for is waited out.
  function onNetworkBack(): void {
    for (const { end, forNetwork } of [...pauses.values()]) if (forNetwork) end();
  }

  function stop(): void {
    run?.abort();
    run = undefined;
    restored.setState(false);
    for (const { end } of [...pauses.values()]) end();
  }

  // Stopped first, so that the storage keeps its copy: whether that goes depends on how the session ended.
  onSessionEnd(() => {
    stop();
    useStore.setState({ entries: [] });
  });
  stores.add(useStore);

  return {
    useStore,
    remove,
    whenRestored: () =>
      new Promise((resolve) => {
        if (restored.getState()) return resolve();
        const stopWaiting = restored.subscribe(() => (stopWaiting(), resolve()));
      }),
    add(item, earlier) {
      // `crypto.randomUUID` is missing from a web page that is served over plain HTTP.
      const id = `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
      const order = Math.max(Date.now(), (entries().at(-1)?.order ?? 0) + 1);
      const entry = { id, item, order, askedAt: Date.now(), ...earlier };
      useStore.setState({ entries: [...entries(), entry] });
      void drain(queueOf(item));
      return entry.id;
    },
    retry(queue) {
      change(({ item }) => queueOf(item) === queue, { askedAt: Date.now(), delayed: false, failure: undefined });
      pauses.get(queue)?.end();
      void drain(queue);
    },
    start(ownerId) {
      const { signal } = (run = new AbortController());
      // Storage that cannot be read must not keep new entries from going.
      void keepStored(useStore, { name, ownerId, signal, onArrival: drainAll }).finally(() => {
        if (signal.aborted) return;
        restored.setState(true);
        drainAll();
      });
      const endings = [
        stop,
        onServerEvent("connected", onNetworkBack),
        onlineManager.subscribe((online) => online && onNetworkBack()),
      ];
      return () => endings.forEach((end) => end());
    },
  };
}

function mayPass(error: unknown): boolean {
  return isRetryable(error) || endsSession(error) || failedWith(error, "rate_limited");
}
