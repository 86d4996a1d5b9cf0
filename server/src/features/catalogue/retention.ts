import { sql, type Queries, type Sql } from "../../infrastructure/database";
import type { Services } from "../../infrastructure/services";
import { DAY, shifted } from "../../infrastructure/time";
import { idsMeaning, pastCutoff } from "../eventRules";
import { lastSyncedAt } from "../events";
import { SAID_START } from "./intake/absence";
import type { Listing } from "./listing";
import { Editor } from "./storing/editor";
import { isReferredTo } from "./storing/followers";

// Those who went can still look up the details on the day after.
const KEPT_WHOLE = DAY;
const WAIT_FOR_A_NEW_DATE = 365 * DAY;
const EVENTS_A_TRANSACTION = 1000;

/** All that a listing loses once its event is over. */
export const BEYOND_TITLE_AND_VENUE = {
  otherProviderIds: [],
  description: "",
  genres: [],
  weakGenre: "",
  audience: [],
  organiser: "",
  addressText: "",
  imageUrl: null,
  officialUrl: "",
} satisfies Partial<Listing>;

function begunBy(time: Date): Sql {
  return sql`NOT e.reduced AND NOT e.merged AND e.starts_at <= ${time}`;
}

function listingsOf(event: Sql): Sql {
  return sql`listings l WHERE l.id = ANY (${idsMeaning(sql`${event}.id`)})`;
}

/**
 * A past listing loses its ids, so a provider that uses one again gets a new event with nobody's old marks. A
 * postponed event that members marked keeps them for a year, and comes back under its own id when it gets a date.
 */
async function endEvents(tx: Queries, now: Date): Promise<void> {
  const cutoff = pastCutoff(now);
  await tx.run(sql`
    UPDATE listings SET provider_ids = '{}'
    WHERE provider_ids <> '{}' AND ${SAID_START} <= ${cutoff} AND id = ANY (ARRAY(
      SELECT unnest(${idsMeaning(sql`e.id`)}) FROM events e
      WHERE ${begunBy(cutoff)} AND NOT (
        e.starts_at > ${shifted(now, -WAIT_FOR_A_NEW_DATE)} AND ${isReferredTo(sql`e.id`)}
        AND EXISTS (SELECT FROM ${listingsOf(sql`e`)} AND l.status = 'postponed'))))`);
  await tx.run(sql`
    UPDATE events e
    SET status = CASE status WHEN 'cancelled' THEN status ELSE 'past' END, last_synced_at = ${lastSyncedAt()},
        source_ids = '{}'
    WHERE ${begunBy(cutoff)} AND (status = 'scheduled' OR source_ids <> '{}')`);
}

async function deleteEvents(tx: Queries, ids: string[]): Promise<void> {
  await tx.run(sql`
    WITH listed AS (DELETE FROM listings WHERE id = ANY (${ids})),
         corrected AS (DELETE FROM corrections WHERE scope = 'event' AND subject = ANY (${ids}::uuid[]::text[])),
         parted AS (DELETE FROM parted_events WHERE one_id = ANY (${ids}))
    DELETE FROM events WHERE id = ANY (${ids})`);
}

async function reduceEvents(tx: Queries, ids: string[]): Promise<void> {
  await tx.run(sql`
    WITH listed AS (
           UPDATE listings SET said = (said::jsonb || ${JSON.stringify(BEYOND_TITLE_AND_VENUE)}::text::jsonb)::json,
                               spelling_id = NULL
           WHERE id = ANY (${ids})),
         corrected AS (
           DELETE FROM corrections
           WHERE scope = 'event' AND subject = ANY (${ids}::uuid[]::text[])
             AND field = ANY (${Object.keys(BEYOND_TITLE_AND_VENUE)}))
    UPDATE events
    SET description = '', organiser = '', address_text = '', image_url = NULL, official_url = '', search_text = '',
        reduced = true
    WHERE id = ANY (${ids})`);
}

/** Resolves to whether more are waiting. */
async function retireSome(tx: Queries, now: Date): Promise<boolean> {
  const events = await tx.many<{ ids: string[]; isNeeded: boolean }>(sql`
    SELECT ${idsMeaning(sql`e.id`)} AS ids, ${isReferredTo(sql`e.id`)} AS "isNeeded" FROM events e
    WHERE ${begunBy(shifted(pastCutoff(now), -KEPT_WHOLE))}
      AND NOT EXISTS (SELECT FROM ${listingsOf(sql`e`)} AND l.provider_ids <> '{}')
    LIMIT ${EVENTS_A_TRANSACTION}`);
  await reduceEvents(
    tx,
    events.flatMap(({ ids, isNeeded }) => (isNeeded ? ids : [])),
  );
  await deleteEvents(
    tx,
    events.flatMap(({ ids, isNeeded }) => (isNeeded ? [] : ids)),
  );
  return events.length === EVENTS_A_TRANSACTION;
}

/** Providers let us keep their content only while we need it. What members refer to keeps title, date and venue. */
export async function endPastEvents({ db, clock }: Services): Promise<void> {
  const editor = new Editor(db, clock);
  await editor.revise(({ tx, now }) => endEvents(tx, now));
  while ((await editor.revise(({ tx, now }) => retireSome(tx, now))).result);
}

/** Deletes the reduced events whose last mark, match or chat has gone, and the traces of long past erasures. */
export async function forgetUnneededEvents({ db, clock }: Services): Promise<void> {
  await new Editor(db, clock).revise(async ({ tx, now }) => {
    const unneeded = await tx.many<{ id: string }>(sql`
      SELECT unnest(${idsMeaning(sql`e.id`)}) AS id FROM events e
      WHERE reduced AND NOT merged AND NOT ${isReferredTo(sql`e.id`)}`);
    await deleteEvents(
      tx,
      unneeded.map(({ id }) => id),
    );
    await tx.run(sql`DELETE FROM erasures WHERE starts_at <= ${shifted(now, -WAIT_FOR_A_NEW_DATE)}`);
  });
}
