import { bounds, type Card, type DeckPage, type EmptyReason, type InterestKind, type Person } from "@meetup/contract";
import { raw, sql, type Queries, type Sql } from "../../infrastructure/database";
import type { Services } from "../../infrastructure/services";
import { utcDate } from "../../infrastructure/time";
import { isOpen } from "../eventRules";
import { lastVisit, recordVisit } from "../events";
import { lastMarkedAt, marksOf, marksOn } from "../interests";
import {
  decidedOn,
  inDeck,
  ME,
  notBlocked,
  personJson,
  preferencesFit,
  recordDeal,
  showsTo,
  THEM,
  dealtToday,
} from "../people";
import { openProgress, sealProgress } from "./deckCursor";
import { requireBrowsing } from "./eligibility";
import { dealPage, ADMIRERS_READ, START, rankOf, type Progress, type Waiting } from "./shuffle";

const MY_EVENT = sql`me.event_id`;

type Row = Waiting & {
  pile: "inOrder" | "admirers" | "stillEarly";
  kind: InterestKind;
  person: Person;
  recorded: boolean;
  /** Of the whole deck: someone marked the event after the viewer last opened it. */
  markedSinceVisit: boolean;
};

function readWaiting(
  db: Queries,
  viewerId: string,
  eventId: string,
  seed: Buffer,
  progress: Progress,
  now: Date,
): Promise<Row[]> {
  const toCome = (among: Sql): Sql => sql`(
    SELECT them.user_id AS id, ${rankOf(seed, now)} AS rank FROM ${marksOn(MY_EVENT)} them
    WHERE ${among} AND ${inDeck(now)} OFFSET 0) waiting`;
  // Kept apart, `me` hides the ids from the planner, which then reuses one plan: planning costs more than running.
  return db.many<Row>(sql`
    WITH me AS MATERIALIZED (
      SELECT mine.*, ${progress.after}::float8 AS after, ${progress.early}::uuid[] AS early,
             ${dealtToday(sql`mine.user_id`, sql`mine.event_id`, now)} AS dealt_today,
             ${lastMarkedAt(sql`mine.event_id`)} > ${lastVisit(sql`mine.user_id`, sql`mine.event_id`)} AS "markedSinceVisit"
      FROM ${marksOf(viewerId)} mine JOIN events ON events.id = mine.event_id
      WHERE mine.event_id = ${eventId} AND mine.active AND mine.has_photo
        AND ${isOpen(sql`events`, now)})
    SELECT dealt.*, ${personJson(sql`me.user_id`, sql`dealt.id`, now)} AS person,
           dealt.id = ANY (me.dealt_today) AS recorded, me."markedSinceVisit",
           (SELECT kind FROM ${marksOn(MY_EVENT)} theirs WHERE theirs.user_id = dealt.id)
    FROM me CROSS JOIN LATERAL (
      (SELECT 'inOrder' AS pile, * FROM ${toCome(sql`them.user_id <> ALL (me.early)`)}
       WHERE rank > me.after ORDER BY rank LIMIT ${raw(String(bounds.cardsPerPage + 1))})
      UNION ALL
      (SELECT 'admirers', waiting.* FROM swipes liked, LATERAL ${toCome(sql`them.user_id = liked.from_user_id`)}
       WHERE liked.to_user_id = me.user_id AND liked.decision = 'like' AND id <> ALL (me.early)
         AND rank > me.after ORDER BY rank LIMIT ${raw(String(ADMIRERS_READ))})
      UNION ALL
      SELECT 'stillEarly', waiting.* FROM unnest(me.early) early_id, LATERAL ${toCome(sql`them.user_id = early_id`)}
      WHERE rank > me.after) dealt
    ORDER BY rank`);
}

// Someone hiding on the event counts only once the viewer has decided on them: else the reason would betray their like.
async function whyEmpty(db: Queries, viewerId: string, eventId: string, now: Date): Promise<EmptyReason> {
  const { seen, leftOut } = await db.one<{ seen: boolean; leftOut: boolean }>(sql`
    SELECT coalesce(bool_or(fits AND decided), false) AS seen, coalesce(bool_or(NOT fits AND NOT hiding), false) AS "leftOut"
    FROM ${marksOf(viewerId)} me CROSS JOIN LATERAL (
      SELECT ${preferencesFit(ME, THEM, now)} AS fits, them.user_id IN (${decidedOn(now)}) AS decided, them.hidden
      FROM ${marksOn(MY_EVENT)} them
      WHERE them.user_id <> me.user_id
        AND ${showsTo(ME, THEM, now)} AND ${notBlocked(sql`me.user_id`, sql`them.user_id`)}
      OFFSET 0) other (fits, decided, hiding)
    WHERE me.event_id = ${eventId}`);
  if (seen) return "all_seen";
  return leftOut ? "preferences" : "nobody";
}

export async function readDeck(
  services: Services,
  viewerId: string,
  eventId: string,
  cursor?: string,
): Promise<DeckPage> {
  const { db, clock, keyedHash } = services;
  const now = clock();
  const secret = (purpose: string): Buffer => Buffer.from(keyedHash(purpose, `${viewerId} ${eventId}`), "base64url");
  const [seed, cursorKey] = [secret("deck-order"), secret("deck-cursor")];
  const progress = cursor ? openProgress(cursor, cursorKey) : START;

  const rows = await readWaiting(db, viewerId, eventId, seed, progress, now);
  const pile = (name: Row["pile"]): Row[] => rows.filter((row) => row.pile === name);
  const table = { inOrder: pile("inOrder"), admirers: pile("admirers"), stillEarly: pile("stillEarly") };
  const { ids, next } = dealPage(table, progress, seed, utcDate(now));
  if (ids.length === 0) {
    const meantId = await requireBrowsing(db, viewerId, eventId, now);
    if (meantId !== eventId) return readDeck(services, viewerId, meantId);
    if (!cursor) await recordVisit(db, viewerId, eventId, now);
    return { items: [], nextCursor: null, emptyReason: cursor ? null : await whyEmpty(db, viewerId, eventId, now) };
  }
  const personIds = ids.filter((id) => !rows.some((row) => row.id === id && row.recorded));
  await recordDeal(db, { viewerId, eventId, personIds }, now);
  if (!cursor && rows[0]?.markedSinceVisit) await recordVisit(db, viewerId, eventId, now);
  const cards = new Map(rows.map(({ id, person, kind }): [string, Card] => [id, { ...person, kind }]));
  return {
    items: ids.flatMap((id) => cards.get(id) ?? []),
    nextCursor: next && sealProgress(next, cursorKey),
    emptyReason: null,
  };
}
