import { bounds, type Card, type DeckPage, type EmptyReason, type InterestKind, type Person } from "@meetup/contract";
import { raw, sql, type Queries } from "../../infrastructure/database";
import type { Services } from "../../infrastructure/services";
import { utcDate } from "../../infrastructure/time";
import { closedReason } from "../interests";
import { notBlocked, personJson, preferencesFit, showsTo } from "../people";
import { openProgress, sealProgress } from "./deckCursor";
import { decidedOn, inDeck, ME, requireBrowsing, THEM } from "./eligibility";
import { dealPage, FAVOURED_PER_PAGE, START, turnOf, type Progress, type Waiting } from "./shuffle";

type Row = Waiting & { pile: "inTurn" | "admirers" | "stillEarly"; kind: InterestKind; person: Person };

function readWaiting(
  db: Queries,
  viewerId: string,
  eventId: string,
  seed: Buffer,
  progress: Progress,
  now: Date,
): Promise<Row[]> {
  const toCome = sql`
    SELECT them.user_id AS id, ${turnOf(seed, now)} AS turn FROM event_interests them
    WHERE them.event_id = me.event_id AND ${inDeck(now)}`;
  return db.many<Row>(sql`
    SELECT dealt.*, mark.kind, ${personJson(sql`me.user_id`, sql`dealt.id`, now)} AS person
    FROM event_interests me
    JOIN events ON events.id = me.event_id AND ${closedReason(sql`events`, now)} IS NULL
    CROSS JOIN LATERAL (
      WITH waiting AS (SELECT * FROM (${toCome} OFFSET 0) t WHERE turn > ${progress.after})
      (SELECT 'inTurn' AS pile, * FROM waiting WHERE id <> ALL (${progress.early})
       ORDER BY turn LIMIT ${raw(String(bounds.cardsPerPage + 1))})
      UNION ALL
      (SELECT 'admirers', * FROM waiting WHERE id <> ALL (${progress.early})
         AND id IN (SELECT from_user_id FROM swipes WHERE to_user_id = me.user_id AND decision = 'like')
       ORDER BY turn LIMIT ${raw(String(FAVOURED_PER_PAGE))})
      UNION ALL
      SELECT 'stillEarly', * FROM waiting WHERE id = ANY (${progress.early})) dealt
    JOIN event_interests mark ON mark.user_id = dealt.id AND mark.event_id = me.event_id
    WHERE me.user_id = ${viewerId} AND me.event_id = ${eventId} AND me.active AND me.has_photo
    ORDER BY turn`);
}

// Someone hiding on the event counts only once the viewer has decided on them: else the reason would betray their like.
async function whyEmpty(db: Queries, viewerId: string, eventId: string, now: Date): Promise<EmptyReason> {
  const { seen, leftOut } = await db.one<{ seen: boolean; leftOut: boolean }>(sql`
    SELECT coalesce(bool_or(fits AND decided), false) AS seen, coalesce(bool_or(NOT fits AND NOT hiding), false) AS "leftOut"
    FROM event_interests me CROSS JOIN LATERAL (
      SELECT ${preferencesFit(ME, THEM, now)} AS fits, them.user_id IN (${decidedOn(now)}) AS decided, them.hidden
      FROM event_interests them
      WHERE them.event_id = me.event_id AND them.user_id <> me.user_id
        AND ${showsTo(ME, THEM, now)} AND ${notBlocked(sql`me.user_id`, sql`them.user_id`)}
      OFFSET 0) other (fits, decided, hiding)
    WHERE me.user_id = ${viewerId} AND me.event_id = ${eventId}`);
  if (seen) return "all_seen";
  return leftOut ? "preferences" : "nobody";
}

export async function readDeck(
  { db, clock, keyedHash }: Services,
  viewerId: string,
  eventId: string,
  cursor?: string,
): Promise<DeckPage> {
  const now = clock();
  const secret = (purpose: string): Buffer => Buffer.from(keyedHash(purpose, `${viewerId} ${eventId}`), "base64url");
  const [seed, cursorKey] = [secret("deck-order"), secret("deck-cursor")];
  const progress = cursor ? openProgress(cursor, cursorKey) : START;

  const rows = await readWaiting(db, viewerId, eventId, seed, progress, now);
  const pile = (name: Row["pile"]): Row[] => rows.filter((row) => row.pile === name);
  const table = { inTurn: pile("inTurn"), admirers: pile("admirers"), stillEarly: pile("stillEarly") };
  const { ids, next } = dealPage(table, progress, seed, utcDate(now));
  if (ids.length === 0) {
    await requireBrowsing(db, viewerId, eventId, now);
    return { items: [], nextCursor: null, emptyReason: cursor ? null : await whyEmpty(db, viewerId, eventId, now) };
  }
  const cards = new Map(rows.map(({ id, person, kind }): [string, Card] => [id, { ...person, kind }]));
  return {
    items: ids.flatMap((id) => cards.get(id) ?? []),
    nextCursor: next && sealProgress(next, cursorKey),
    emptyReason: null,
  };
}
