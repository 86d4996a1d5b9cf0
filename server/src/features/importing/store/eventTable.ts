import { join, raw, sql, type Queries, type Sql } from "../../../infrastructure/database";
import { foldText } from "../../../infrastructure/text";
import { lastSyncedAt } from "../../events";
import type { CleanEvent } from "./terms";
import { factsOf, UNREVISED, type Listing, type Shown, type StoredEvent } from "./listing";
import { idsOf } from "./pairing";

const FACT_TYPES = {
  title: "text", description: "text", category: "text", startsAt: "float8", endsAt: "float8", hasTime: "boolean",
  timeZone: "text", utcOffsetMinutes: "smallint", venueName: "text", addressText: "text", lat: "float8", lng: "float8",
  approximate: "boolean", cityId: "text", imageUrl: "text", officialUrl: "text", providerId: "text", status: "text",
}; // prettier-ignore

const FIELDS = Object.entries(FACT_TYPES).map(([field, type]) => {
  const column = field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
  const isTime = field.endsWith("At");
  return {
    column,
    declared: `"${field}" ${type}`,
    written: isTime ? `to_timestamp(given."${field}" / 1000)` : `given."${field}"`,
    read: `'${field}', ${isTime ? `extract(epoch FROM e.${column}) * 1000` : `e.${column}`}`,
  };
});

function allFields(part: keyof (typeof FIELDS)[number]): Sql {
  return raw(FIELDS.map((field) => field[part]).join(", "));
}

const ROWS_A_STATEMENT = 10_000;

async function inBatches<Item>(items: Item[], write: (batch: Item[]) => Promise<unknown>): Promise<void> {
  for (let start = 0; start < items.length; start += ROWS_A_STATEMENT) {
    await write(items.slice(start, start + ROWS_A_STATEMENT));
  }
}

function searchTextOf({ title, venueName }: Pick<Shown, "title" | "venueName">): string {
  return foldText(`${title} ${venueName}`);
}

type Version = Pick<Listing, "facts" | "revisions">;
type Loaded = Omit<StoredEvent, "listings"> & {
  listings: (Omit<Listing, keyof Version> & { version: Version | null })[];
};

export async function loadEvents(tx: Queries, ids: string[]): Promise<StoredEvent[]> {
  if (ids.length === 0) return [];
  const rows = await tx.many<Loaded>(sql`
    SELECT e.id, EXISTS (SELECT FROM event_interests WHERE event_id = e.id) AS marked,
           json_build_object(${allFields("read")}, 'precision', CASE WHEN e.approximate THEN 'town' ELSE 'exact' END, 'source', e.source, 'listed', e.listed, 'heldBy', e.source_ids) AS shown,
           (SELECT coalesce(json_agg(json_build_object(
                     'sourceId', l.source_id, 'label', s.label, 'providerIds', l.provider_ids,
                     'fingerprint', l.fingerprint, 'status', l.status, 'presence', l.presence, 'misses', l.misses,
                     'firstMissedAt', l.first_missed_at, 'version', l.version) ORDER BY l.version -> 'rank'), '[]')
            FROM event_listings l JOIN import_sources s ON s.id = l.source_id WHERE l.event_id = e.id) AS listings
    FROM events e WHERE e.id = ANY (${ids})`);
  return rows.map(({ listings, ...event }) => ({
    ...event,
    listings: listings.map(({ version, ...listing }) => ({
      ...listing,
      facts: version?.facts ?? factsOf(event.shown),
      revisions: version?.revisions ?? UNREVISED,
    })),
  }));
}

export type NewEvent = { id: string; event: CleanEvent; fingerprint: string };

/** Stores events that only this source has, each with its listing. */
export async function insertEvents(
  tx: Queries,
  source: { id: string; label: string },
  events: NewEvent[],
  now: Date,
): Promise<void> {
  await inBatches(events, (batch) => {
    const rows = batch.map(({ id, event, fingerprint }) =>
      Object.assign(factsOf(event), {
        id,
        fingerprint,
        providerId: event.providerId,
        providerIds: event.otherProviderIds.length > 0 ? idsOf(event) : undefined,
        status: event.status,
        searchText: searchTextOf(event),
      }),
    );
    return tx.run(sql`
      WITH given AS (
        SELECT * FROM json_to_recordset(${JSON.stringify(rows)}::text::json)
          AS given (${allFields("declared")}, id uuid, "searchText" text, "providerIds" text[], fingerprint text)),
      listings AS (
        INSERT INTO event_listings (event_id, source_id, provider_ids, fingerprint, status)
        SELECT id, ${source.id}, coalesce("providerIds", ARRAY["providerId"]), fingerprint, status FROM given)
      INSERT INTO events (${allFields("column")}, id, search_text, source, source_ids, last_synced_at)
      SELECT ${allFields("written")}, id, "searchText", ${source.label}, ${[source.id]}, ${now} FROM given`);
  });
}

export type Rewrite = { id: string; shown: Shown; listings: Listing[]; syncedAt: Date | null };

/** Replaces events and all their listings. `syncedAt` is when a source last confirmed each. */
export async function rewriteEvents(tx: Queries, events: Rewrite[]): Promise<void> {
  await inBatches(events, async (batch) => {
    const rows = batch.map(({ id, shown, syncedAt }) => ({ ...shown, id, syncedAt, searchText: searchTextOf(shown) }));
    const assignments = FIELDS.map(({ column, written }) => raw(`${column} = ${written}`));
    await tx.run(sql`
      UPDATE events e
      SET ${join(assignments)}, search_text = given."searchText", source = given.source, listed = given.listed,
          source_ids = given."heldBy", last_synced_at = greatest(${lastSyncedAt()}, given."syncedAt")
      FROM json_to_recordset(${JSON.stringify(rows)}::text::json) AS given (${allFields("declared")},
        id uuid, "searchText" text, source text, listed boolean, "heldBy" text[], "syncedAt" timestamptz)
      WHERE e.id = given.id`);

    const listings = batch.flatMap(({ id, listings }) =>
      listings.map(({ facts, revisions, ...listing }, rank) => ({
        ...listing,
        eventId: id,
        version: listings.length > 1 ? { rank, facts, revisions } : null,
      })),
    );
    await tx.run(sql`DELETE FROM event_listings WHERE event_id = ANY (${batch.map(({ id }) => id)})`);
    await tx.run(sql`
      INSERT INTO event_listings
        (event_id, source_id, provider_ids, fingerprint, status, presence, misses, first_missed_at, version)
      SELECT * FROM json_to_recordset(${JSON.stringify(listings)}::text::json) AS given (
        "eventId" uuid, "sourceId" text, "providerIds" text[], fingerprint text, status text, presence text,
        misses int, "firstMissedAt" timestamptz, version jsonb)`);
  });
}
