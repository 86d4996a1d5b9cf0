import { constants, getPriority, setPriority } from "node:os";
import {
  collectGarbageEarly,
  importSources,
  readSource,
  SourceFailure,
  type Answer,
  type Reading,
  type Task,
} from "../features/importing";
import { openDatabase } from "../infrastructure/database";
import { createLog } from "../infrastructure/log";
import { shifted } from "../infrastructure/time";

function answer(message: Answer): void {
  process.send?.(message);
}

async function perform(task: Task): Promise<Reading | undefined> {
  if (task.kind === "read") return readSource(task.request);
  const { databaseUrl, clockAheadMs, entries, settings } = task;
  await importSources(
    {
      db: openDatabase(databaseUrl, createLog("warn")),
      clock: () => shifted(new Date(), clockAheadMs),
      settings,
      onlyDue: true,
      onReport: ({ sourceId, outcome }) => answer({ kind: "outcome", sourceId, outcome }),
    },
    entries,
  );
  return undefined;
}

collectGarbageEarly();
// Requests come first, but not by much: this process holds row locks that they may wait for.
setPriority(Math.min(constants.priority.PRIORITY_LOW, getPriority() + 5));
// The server ends this process. If the server dies first, PostgreSQL rolls back what was half done.
process.on("disconnect", () => process.exit());
process.once("message", (task: Task) => {
  perform(task).then(
    (reading) => answer({ kind: "done", reading }),
    (error: unknown) =>
      answer(
        error instanceof SourceFailure
          ? { kind: "failure", cause: error.message, state: error.state }
          : { kind: "failure", cause: `Unexpected failure: ${String(error)}` },
      ),
  );
});
