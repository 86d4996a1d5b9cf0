import { sql } from "../../../infrastructure/database";
import { Refusal, refuseField } from "../../../infrastructure/refusal";
import { highest } from "../deriving/voices";
import { idsIn } from "../dossier";
import type { Draft } from "../storing/draft";

/** The second event's word comes first from then on. Repeating a merge changes nothing. Resolves to its id. */
export async function mergeEvents(draft: Draft, givenId: string, intoId: string): Promise<string> {
  if (givenId === intoId) throw refuseField("intoId", "An event cannot be merged into itself.");
  const [gone, kept] = [await draft.open(givenId), await draft.open(intoId)];
  if (gone !== kept) draft.merge(gone, kept, "staff");
  return kept.id;
}

/**
 * Undoes the merge of this id, or for an event that others joined, the last of those. No import joins the two again.
 * Resolves to the id that is an event of its own again.
 */
export async function undoMerge(draft: Draft, givenId: string): Promise<string> {
  const whole = await draft.open(givenId);
  const own = whole.merges.filter(({ mergedId, intoId }) => (givenId === whole.id ? intoId : mergedId) === givenId);
  const [merge] = highest(own, ({ revision }) => revision);
  if (!merge) throw new Refusal("conflict", "This event has no merge to undo.");
  if (merge.cause === "upgrade") throw new Refusal("conflict", "This merge is from before merges could be undone.");
  const part = draft.part(whole, merge.mergedId);
  await draft.tx.run(sql`
    INSERT INTO parted_events (one_id, other_id)
    SELECT pair.* FROM unnest(${idsIn(part)}::uuid[]) one, unnest(${idsIn(whole)}::uuid[]) other,
      LATERAL (VALUES (one, other), (other, one)) pair
    ON CONFLICT DO NOTHING`);
  return part.id;
}
