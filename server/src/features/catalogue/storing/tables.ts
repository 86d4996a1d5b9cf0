import { empty, sql, type Queries } from "../../../infrastructure/database";
import { searchText } from "../../../infrastructure/searchText";
import { idsMeaning } from "../../eventRules";
import { lastSyncedAt } from "../../events";
import { hasMarks } from "../../interests";
import { idsIn, type Derived, type Dossier, type Merge, type StoredListing } from "../dossier";
import { columnsOf, writeInChunks } from "./columns";

const EVENT = columnsOf(
  {
    providerId: "text", source: "text", sourceIds: "text[]", title: "text", description: "text", category: "text",
    organiser: "text", imageUrl: "text", officialUrl: "text", startsAt: "epoch", endsAt: "epoch", hasTime: "boolean",
    timeZone: "text", utcOffsetMinutes: "smallint", venueName: "text", addressText: "text", lat: "float8",
    lng: "float8", approximate: "boolean", cityId: "text", town: "text", venueId: "uuid", showKey: "text", status: "text",
    listed: "boolean", featured: "boolean", takenDown: "boolean", holdReason: "text",
  } satisfies Record<keyof Derived, string>,
  { id: "uuid", searchText: "text", revised: "boolean" },
); // prettier-ignore

const LISTING = columnsOf({
  id: "uuid", sourceId: "text", label: "text", arrival: "bigint", providerIds: "text[]", fingerprint: "text",
  status: "text", presence: "text", said: "json", inferred: "json", revisions: "json", spellingId: "text",
} satisfies Record<keyof StoredListing, string>); // prettier-ignore

const MERGE = columnsOf(
  { mergedId: "uuid", intoId: "uuid", cause: "text", revision: "bigint" } satisfies Record<keyof Merge, string>,
  { eventId: "uuid" },
);

/** The dossiers of the events that these ids mean. */
export function loadDossiers(tx: Queries, ids: string[]): Promise<Dossier[]> {
  return tx.many(sql`
    SELECT e.id, ${EVENT.json("e")} AS before, ${hasMarks(sql`e.id`)} AS marked,
      (SELECT coalesce(json_agg(${LISTING.json("l")}), '[]') FROM listings l WHERE l.id = ANY (tree.ids)) AS listings,
      (SELECT coalesce(json_agg(${MERGE.json("m")}), '[]') FROM event_merges m WHERE m.event_id = e.id) AS merges,
      (SELECT coalesce(json_agg(c), '[]') FROM (
        SELECT subject, field, value, revision FROM corrections
        WHERE scope = 'event' AND subject = ANY (tree.ids::text[])) c) AS corrections,
      (SELECT coalesce(json_agg(other_id), '[]') FROM parted_events WHERE one_id = ANY (tree.ids)) AS "apartFrom"
    FROM (SELECT DISTINCT coalesce(event_id, id) AS id
          FROM unnest(${ids}::uuid[]) id LEFT JOIN event_merges ON merged_id = id) meant,
      LATERAL (SELECT * FROM events WHERE id = meant.id OFFSET 0) e,
      LATERAL (SELECT ${idsMeaning(sql`e.id`)} AS ids OFFSET 0) tree`);
}

/** `revised` raises the sequence number of its calendar file, above any that a calendar has under a merged id. */
export type EventWrite = { id: string; event: Derived; revised?: boolean };

function rowOf({ id, event, revised }: EventWrite): object {
  return Object.assign({ id, searchText: searchText(event), revised }, event);
}

export function insertEvents(tx: Queries, events: EventWrite[], now: Date, onConflict = empty): Promise<void> {
  return writeInChunks(
    tx,
    events,
    (chunk) => sql`
      INSERT INTO events (${EVENT.names}, id, search_text, last_synced_at)
      SELECT ${EVENT.values}, id, "searchText", ${now} FROM ${EVENT.given(chunk.map(rowOf))} ${onConflict}`,
  );
}

export function updateEvents(tx: Queries, events: EventWrite[]): Promise<void> {
  return writeInChunks(
    tx,
    events,
    (chunk) => sql`
      UPDATE events e
      SET (${EVENT.names}) = (${EVENT.values}), search_text = given."searchText", last_synced_at = ${lastSyncedAt()},
          sequence = CASE WHEN given.revised
            THEN 1 + (SELECT max(sequence) FROM events known WHERE known.id = ANY (${idsMeaning(sql`e.id`)}))
            ELSE sequence END,
          merged = false, reduced = false
      FROM ${EVENT.given(chunk.map(rowOf))} WHERE e.id = given.id AND e.id = ANY (${chunk.map(({ id }) => id)})`,
  );
}

export function insertListings(tx: Queries, listings: StoredListing[]): Promise<void> {
  return writeInChunks(
    tx,
    listings,
    (chunk) => sql`INSERT INTO listings (${LISTING.names}) SELECT ${LISTING.values} FROM ${LISTING.given(chunk)}`,
  );
}

export function updateListings(tx: Queries, listings: StoredListing[]): Promise<void> {
  return writeInChunks(
    tx,
    listings,
    (chunk) => sql`
      UPDATE listings l
      SET (${LISTING.names}) = (${LISTING.values}),
          misses = CASE WHEN given.presence = 'present' THEN 0 ELSE misses END,
          first_missed_at = CASE WHEN given.presence <> 'present' THEN first_missed_at END
      FROM ${LISTING.given(chunk)} WHERE l.id = given.id AND l.id = ANY (${chunk.map(({ id }) => id)})`,
  );
}

/** Stores which ids now mean each of these events. */
export async function writeMerges(tx: Queries, dossiers: Dossier[]): Promise<void> {
  if (dossiers.length === 0) return;
  const rows = dossiers.flatMap(({ id, merges }) => merges.map((merge) => ({ ...merge, eventId: id })));
  await tx.run(sql`DELETE FROM event_merges WHERE merged_id = ANY (${dossiers.flatMap(idsIn)})`);
  await tx.run(sql`
    WITH written AS (
      INSERT INTO event_merges (${MERGE.names}, event_id)
      SELECT ${MERGE.values}, "eventId" FROM ${MERGE.given(rows)})
    UPDATE events SET merged = true WHERE id = ANY (${rows.map(({ mergedId }) => mergedId)}) AND NOT merged`);
}
