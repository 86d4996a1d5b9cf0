import { forkEntry } from "../../../infrastructure/paths";
import { SourceFailure, type SourceEntry, type SourceSettings, type SourceState } from "../sources";
import type { Outcome } from "./outcome";
import type { Reading, ReadRequest } from "./readSource";

/** What `entries/importer.ts` is asked to do. Its clock is `clockAheadMs` from the machine's, as the server's is. */
export type Task =
  | { kind: "import"; databaseUrl: string; clockAheadMs: number; entries: SourceEntry[]; settings: SourceSettings }
  | { kind: "read"; request: ReadRequest };

export type Answer =
  | { kind: "outcome"; sourceId: string; outcome: Outcome }
  | { kind: "failure"; cause: string; state?: SourceState }
  | { kind: "done"; reading?: Reading };

/** Runs a task in a process of its own, where no feed can slow or exhaust the server. */
export function inChild(
  task: Task,
  signal: AbortSignal | undefined,
  onOutcome?: (sourceId: string, outcome: Outcome) => void,
): Promise<Reading | undefined> {
  signal?.throwIfAborted();
  const child = forkEntry("importer");
  const stop = (): void => void child.kill();
  signal?.addEventListener("abort", stop);
  child.send(task);
  return new Promise<Reading | undefined>((resolve, reject) => {
    child.on("message", (answer: Answer) => {
      if (answer.kind === "outcome") onOutcome?.(answer.sourceId, answer.outcome);
      else if (answer.kind === "done") resolve(answer.reading);
      else reject(new SourceFailure(answer.cause, answer.state));
    });
    child.on("error", reject);
    child.on("close", (code, killedBy) => reject(new Error(`The importer ended early (${killedBy ?? code}).`)));
  }).finally(() => {
    signal?.removeEventListener("abort", stop);
    stop();
  });
}
