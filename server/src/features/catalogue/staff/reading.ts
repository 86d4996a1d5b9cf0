import { sql, type Queries, type Sql } from "../../../infrastructure/database";
import { idsMeaning, noSuchEvent } from "../../eventRules";
import { agreedPlace, agreedTimes, type Times } from "../deriving/consensus";
import { latestWords } from "../deriving/deriveEvent";
import { subjectsOf, type HoldScope } from "../deriving/holding";
import { voicesOf, type Place, type Voice } from "../deriving/voices";
import type { Corrections, Derived, Dossier } from "../dossier";
import type { Draft } from "../storing/draft";
import { loadDossiers } from "../storing/tables";
import { VenueBook } from "../venues/venueBook";

/** An event as it is stored, with all that it is derived from. */
export type EventFile = {
  id: string;
  event: Derived;
  staff: Corrections;
  /** The revision of each of staff's words. */
  revisions: Partial<Record<keyof Corrections, number>>;
  /** Where and when it would be without them. */
  toldPlace: Place;
  toldTimes: Times;
  listings: (Voice & { canPart: boolean })[];
};

function fileOf(dossier: Dossier | undefined, venues: VenueBook): EventFile {
  if (!dossier?.before) throw noSuchEvent();
  const { id, before, corrections, merges } = dossier;
  const voices = voicesOf(dossier, venues.venueOf);
  const oldestFirst = corrections.toSorted((a, b) => a.revision - b.revision);
  const canPart = (listingId: string): boolean =>
    merges.some(({ mergedId, cause }) => mergedId === listingId && cause !== "upgrade");
  return {
    id,
    event: before,
    staff: latestWords(corrections),
    revisions: Object.fromEntries(oldestFirst.map(({ field, revision }) => [field, revision])),
    toldPlace: agreedPlace(voices),
    toldTimes: agreedTimes(voices),
    listings: voices.map((voice) => ({ ...voice, canPart: canPart(voice.id) })),
  };
}

/** Takes no lock. */
export async function readEventFile(db: Queries, givenId: string): Promise<EventFile> {
  const [dossier] = await loadDossiers(db, [givenId]);
  const venues = new VenueBook();
  await venues.loadSpellings(db, dossier?.listings.map(({ spellingId }) => spellingId) ?? []);
  return fileOf(dossier, venues);
}

/** As it was when the draft began. */
export async function openEventFile(draft: Draft, givenId: string): Promise<EventFile> {
  return fileOf(await draft.open(givenId), draft.memory.venues);
}

export function showKeysOf({ listings }: EventFile): string[] {
  return [...new Set(subjectsOf("show", listings))];
}

/** Staff's word on whether these shows, venues or sources are listed, or null. Holding wins. */
export function ruleOn(scope: HoldScope | Sql, subjects: Sql): Sql {
  return sql`(
    SELECT bool_and(word.value::boolean) FROM corrections word
    WHERE word.scope = ${scope} AND word.subject = ANY (${subjects}::text[]))`;
}

/** The pictures that staff gave to events: a relation of `url`. */
export const STAFF_PICTURES = sql`(SELECT value #>> '{}' AS url FROM corrections WHERE scope = 'event' AND field = 'imageUrl')`;

export function isCorrected(eventId: Sql, field: keyof Corrections): Sql {
  return sql`EXISTS (
    SELECT FROM corrections WHERE scope = 'event' AND subject = ANY (${idsMeaning(eventId)}::text[]) AND field = ${field})`;
}

/** Whether staff undid a merge of these two events, or of any that have since joined them. */
export function wereParted(oneId: Sql, otherId: Sql): Sql {
  return sql`EXISTS (
    SELECT FROM parted_events parted
    WHERE parted.one_id = ANY (${idsMeaning(oneId)}) AND parted.other_id = ANY (${idsMeaning(otherId)}))`;
}
