import { sql } from "../../../infrastructure/database";
import { idsMeaning } from "../../eventRules";
import { subjectsOf, type HoldScope } from "../deriving/holding";
import { voicesOf } from "../deriving/voices";
import { idsIn, type Correction, type Corrections, type Dossier } from "../dossier";
import type { Draft } from "../storing/draft";
import { loadRules } from "../storing/memory";

/** Null drops that correction. */
export type CorrectionChanges = { [Field in keyof Corrections]?: Corrections[Field] | null };

// Undoing a merge must not bring back half of what was taken down.
const FOR_EVERY_PART: (keyof Corrections)[] = ["takenDown", "erased"];

async function storeWords(
  draft: Draft,
  scope: "event" | HoldScope,
  words: Omit<Correction, "revision">[],
): Promise<void> {
  await draft.tx.run(sql`
    INSERT INTO corrections (scope, subject, field, value, revision, made_at)
    SELECT ${scope}, subject, field, value, ${draft.revision}, ${draft.now}
    FROM jsonb_to_recordset(${JSON.stringify(words)}::text::jsonb) AS given (subject text, field text, value jsonb)`);
}

export async function correctEvent(draft: Draft, givenId: string, changes: CorrectionChanges): Promise<Dossier> {
  const dossier = await draft.open(givenId);
  const fields = (Object.keys(changes) as (keyof Corrections)[]).filter((field) => changes[field] !== undefined);
  const words = fields.flatMap((field) => {
    const subjects = changes[field] === null ? [] : FOR_EVERY_PART.includes(field) ? idsIn(dossier) : [dossier.id];
    return subjects.map((subject) => ({ subject, field, value: changes[field], revision: draft.revision }));
  });
  await draft.tx.run(sql`
    DELETE FROM corrections WHERE scope = 'event' AND subject = ANY (${idsIn(dossier)}) AND field = ANY (${fields})`);
  await storeWords(draft, "event", words);
  dossier.corrections = [...dossier.corrections.filter(({ field }) => !fields.includes(field)), ...words];
  return dossier;
}

/** The keys or ids of the shows, venues or sources that an event belongs to. */
export async function subjectsOfEvent(draft: Draft, scope: HoldScope, givenId: string): Promise<string[]> {
  return [...new Set(subjectsOf(scope, voicesOf(await draft.open(givenId), draft.memory.venues.venueOf)))];
}

async function listingsUnder({ tx }: Draft, scope: HoldScope, subjects: string[]): Promise<{ id: string }[]> {
  const atVenues = (ids: string[]): Promise<{ id: string }[]> =>
    tx.many(sql`
      SELECT l.id FROM venue_spellings s JOIN listings l ON l.spelling_id = s.id
      WHERE s.venue_id::text = ANY (${ids}) AND l.provider_ids <> '{}'`);
  if (scope === "venue") return atVenues(subjects);
  if (scope === "source")
    return tx.many(sql`SELECT id FROM listings WHERE source_id = ANY (${subjects}) AND provider_ids <> '{}'`);
  // A date that another source names differently has another key, but the same venue.
  const elsewhere = await tx.many<{ id: string }>(
    sql`SELECT unnest(${idsMeaning(sql`e.id`)}) AS id FROM events e WHERE show_key = ANY (${subjects})`,
  );
  return [...elsewhere, ...(await atVenues(subjects.map((key) => key.slice(key.indexOf("@") + 1))))];
}

/** Holds or lists whole shows, venues or sources, their future dates included. Null drops the rule. */
export async function setListed(
  draft: Draft,
  scope: HoldScope,
  subjects: string[],
  listed: boolean | null,
): Promise<void> {
  await draft.tx.run(sql`DELETE FROM corrections WHERE scope = ${scope} AND subject = ANY (${subjects})`);
  const words =
    listed === null ? [] : subjects.map((subject) => ({ subject, field: "listed" as const, value: listed }));
  await storeWords(draft, scope, words);
  draft.memory.rules = await loadRules(draft.tx);
  await draft.touch((await listingsUnder(draft, scope, subjects)).map(({ id }) => id));
}
