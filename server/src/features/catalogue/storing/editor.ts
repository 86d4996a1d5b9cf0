import pLimit from "p-limit";
import { createBatcher } from "../../../infrastructure/batches";
import { sql, type Database, type Queries } from "../../../infrastructure/database";
import type { Clock } from "../../../infrastructure/time";
import type { Change } from "../deriving/changes";
import { Draft } from "./draft";
import { freshMemory, type Memory } from "./memory";
import { saveDraft } from "./saveDraft";

export type Revised<Result> = { result: Result; changes: Change[] };

/** It grows with every change to the catalogue. */
export async function catalogueRevision(db: Queries): Promise<number> {
  return (await db.one<{ revision: number }>(sql`SELECT revision FROM catalogue_lock`)).revision;
}

/** The one way to change the catalogue. Keep one for a whole import: it remembers what it has read. */
export class Editor {
  private readonly oneAtATime = pLimit(1);
  private last?: { revision: number; memory: Memory };
  // Every search reads the words that are not yet filed in the index. If this fails, the next import or vacuum does it.
  private readonly filing = createBatcher<null>(Infinity, async () => {
    await this.db.run(sql`SELECT gin_clean_pending_list('events_by_word')`).catch(() => undefined);
  });

  constructor(
    readonly db: Database,
    readonly clock: Clock,
  ) {}

  /** Runs `work` as the catalogue's only writer, then derives, stores and announces what it touched. */
  revise<Result>(work: (draft: Draft) => Promise<Result>): Promise<Revised<Result>> {
    return this.oneAtATime(async () => {
      const { draft, ...revised } = await this.db.transaction(async (tx) => {
        const { last } = this;
        // What a transaction adds to the memory is true only if it commits.
        this.last = undefined;
        const { revision } = await tx.one<{ revision: number }>(
          sql`UPDATE catalogue_lock SET revision = revision + 1 RETURNING revision`,
        );
        const memory = last?.revision === revision - 1 ? last.memory : await freshMemory(tx);
        const draft = new Draft(tx, memory, revision, this.clock());
        return { draft, result: await work(draft), changes: await saveDraft(draft) };
      });
      this.last = { revision: draft.revision, memory: draft.memory };
      return revised;
    });
  }

  /** Starts filing the words of what was stored, beside whatever is stored next. */
  fileWords(): void {
    this.filing.add(null);
  }

  wordsFiled(): Promise<void> {
    return this.filing.drained();
  }
}
