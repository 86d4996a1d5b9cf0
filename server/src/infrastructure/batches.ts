export type Batcher<Item> = {
  add: (item: Item) => void;
  /** Puts items that `work` could not take yet ahead of all that wait. */
  putBack: (items: Item[]) => void;
  /** Resolves once nothing is waiting or at work. */
  drained: () => Promise<void>;
};

/**
 * Hands items to `work` in order, one batch at a time. A lone item goes at once, and those that arrive meanwhile
 * share the next batch, so load makes batches larger and never adds a wait. `work` must not reject.
 */
export function createBatcher<Item>(maxSize: number, work: (batch: Item[]) => Promise<void>): Batcher<Item> {
  let waiting: Item[] = [];
  let running: Promise<void> | undefined;

  async function run(): Promise<void> {
    await new Promise(setImmediate);
    while (waiting.length > 0) await work(waiting.splice(0, maxSize));
    running = undefined;
  }

  return {
    add(item) {
      waiting.push(item);
      running ??= run();
    },
    putBack(items) {
      if (items.length === 0) return;
      waiting = items.concat(waiting);
      running ??= run();
    },
    drained: () => running ?? Promise.resolve(),
  };
}
