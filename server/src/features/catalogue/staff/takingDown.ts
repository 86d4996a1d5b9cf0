import { sql } from "../../../infrastructure/database";
import { Refusal } from "../../../infrastructure/refusal";
import { forgetPlans } from "../../interests";
import { latestWords } from "../deriving/deriveEvent";
import { idsIn } from "../dossier";
import { loadErasures, recordErasure } from "../intake/erasures";
import { BEYOND_TITLE_AND_VENUE } from "../retention";
import type { Draft } from "../storing/draft";
import { correctEvent } from "./correcting";

const ERASED = { ...BEYOND_TITLE_AND_VENUE, title: "Removed event", venueName: "", providerId: "" };

/** Takes an event down or restores it. Resolves to its title. */
export async function setTakenDown(draft: Draft, givenId: string, takenDown: boolean): Promise<string> {
  const { before, corrections } = await correctEvent(draft, givenId, { takenDown: takenDown || null });
  if (!takenDown && latestWords(corrections).erased) throw new Refusal("conflict", "It was erased, which is for good.");
  return before?.title ?? "";
}

/** Takes an event down for good, with all that its providers wrote. Only its time stays. Resolves to its last title. */
export async function eraseEvent(draft: Draft, givenId: string): Promise<string> {
  const { tx, memory } = draft;
  const dossier = await correctEvent(draft, givenId, {
    ...{ title: null, description: null, organiser: null, imageUrl: null, officialUrl: null },
    ...{ venueName: null, addressText: null, erased: true },
  });
  await recordErasure(
    tx,
    dossier.listings.filter(({ said }) => said.title !== ERASED.title),
  );
  memory.isErased = await loadErasures(tx);
  await tx.run(sql`UPDATE listings SET spelling_id = NULL WHERE id = ANY (${idsIn(dossier)})`);
  await memory.venues.forgetUnused(
    tx,
    dossier.listings.flatMap(({ spellingId }) => spellingId ?? []),
  );
  for (const listing of dossier.listings) {
    const inferred = { ...listing.inferred, hold: null };
    draft.change(listing, { said: { ...listing.said, ...ERASED }, inferred, providerIds: [], spellingId: null });
  }
  await forgetPlans(tx, dossier.id);
  // Undoing a merge derives its event afresh, so these rows need hold nothing.
  await tx.run(sql`
    UPDATE events
    SET title = ${ERASED.title}, description = '', organiser = '', image_url = NULL, official_url = '', venue_name = '',
        address_text = '', provider_id = '', search_text = '', hold_reason = NULL
    WHERE id = ANY (${idsIn(dossier)}) AND merged`);
  return dossier.before?.title ?? "";
}
