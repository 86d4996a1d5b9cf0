import type { TestServer } from ".";
import {
  correctEvent,
  Editor,
  mergeEvents,
  undoMerge,
  type CorrectionChanges,
  type Draft,
} from "../src/features/catalogue";

/** Changes the catalogue as staff do. */
export async function revise<Result>({ services }: TestServer, work: (draft: Draft) => Promise<Result>) {
  return (await new Editor(services.db, services.clock).revise(work)).result;
}

export async function correct(server: TestServer, id: string, changes: CorrectionChanges) {
  await revise(server, (draft) => correctEvent(draft, id, changes));
}

export const merge = (server: TestServer, id: string, intoId: string) =>
  revise(server, (draft) => mergeEvents(draft, id, intoId));

export const undo = (server: TestServer, id: string) => revise(server, (draft) => undoMerge(draft, id));
