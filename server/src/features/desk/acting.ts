import { Refusal } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { Editor, type Draft } from "../catalogue";
import { logAction } from "../moderation";

/** What the log says of an action. It holds ids and names of fields, never a provider's text, which may have to be erased. */
export type Deed = { action: string; subject: string; detail?: string };

/** Changes the catalogue and logs it, in one transaction. Resolves to the subject. */
export async function act(
  { db, clock }: Services,
  moderatorId: string,
  work: (draft: Draft) => Promise<Deed>,
): Promise<{ id: string }> {
  const { result } = await new Editor(db, clock).revise(async (draft) => {
    const deed = await work(draft);
    await logAction(draft.tx, { ...deed, moderatorId, targetId: null }, draft.now);
    return deed;
  });
  return { id: result.subject };
}

export function changedMeanwhile(fields: string[]): Refusal {
  const message = "Another moderator has just changed this. Check what they saved, then try again.";
  return new Refusal("conflict", message, Object.fromEntries(fields.map((field) => [field, message])));
}
