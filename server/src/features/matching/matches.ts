import { bounds, id as idSchema, type Paged, type Match } from "@meetup/contract";
import { empty, sql, type Queries, type Sql, type Transaction } from "../../infrastructure/database";
import { refuseField, Refusal } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { closeDirectConversation, removeEmptiedChats } from "../chat";
import { eventBriefJson } from "../eventRules";
import { lockMembers } from "../members";
import { maySee, personJson } from "../people";

/** The active matches that fit `condition` (on `m`), as one of their two members sees them. */
function activeMatches(viewerId: string, condition: Sql, now: Date): Sql {
  const other = sql`pair.other_id`;
  return sql`
    SELECT m.id, c.id AS "conversationId", m.event_id AS "eventId", ${eventBriefJson(sql`m.event_id`)} AS event,
           ${personJson(viewerId, other, now)} AS person, m.created_at AS "createdAt"
    FROM matches m JOIN conversations c ON c.match_id = m.id
    CROSS JOIN LATERAL (SELECT CASE WHEN m.user_a = ${viewerId} THEN m.user_b ELSE m.user_a END AS other_id) pair
    WHERE ${involving(viewerId)} AND m.status = 'active' AND ${condition} AND ${maySee(viewerId, other)}`;
}

function involving(userId: string): Sql {
  return sql`(m.user_a = ${userId} OR m.user_b = ${userId})`;
}

function between(one: string, other: string): Sql {
  const [first, second] = [one, other].sort();
  return sql`(m.user_a = ${first} AND m.user_b = ${second})`;
}

export function matchWith(db: Queries, viewerId: string, otherId: string, now: Date): Promise<Match | undefined> {
  return db.maybe<Match>(activeMatches(viewerId, between(viewerId, otherId), now));
}

export async function listMatches(
  { db, clock }: Services,
  viewerId: string,
  { cursor, unseen }: { cursor?: string; unseen?: boolean },
): Promise<Paged<Match>> {
  if (cursor && !idSchema.safeParse(cursor).success) throw refuseField("cursor", "This cursor is not from this list.");
  const older = cursor
    ? sql`AND (m.created_at, m.id) < (SELECT m.created_at, m.id FROM matches m WHERE m.id = ${cursor} AND ${involving(viewerId)})`
    : empty;
  const rows = await db.many<Match>(sql`
    ${activeMatches(viewerId, unseen ? sql`${viewerId}::uuid = ANY (m.unseen_by)` : sql`true`, clock())} ${older}
    ORDER BY m.created_at DESC, m.id DESC LIMIT ${bounds.matchesPerPage + 1}`);
  const items = rows.slice(0, bounds.matchesPerPage);
  return { items, nextCursor: rows.length > items.length ? (items.at(-1)?.id ?? null) : null };
}

async function otherMemberOf(db: Queries, viewerId: string, matchId: string): Promise<string | null> {
  const match = await db.maybe<{ otherId: string | null }>(sql`
    SELECT CASE WHEN user_a = ${viewerId} THEN user_b ELSE user_a END AS "otherId"
    FROM matches m WHERE id = ${matchId} AND ${involving(viewerId)}`);
  if (!match) throw new Refusal("not_found", "There is no such match.");
  return match.otherId;
}

export async function markMatchSeen({ db }: Services, viewerId: string, matchId: string): Promise<void> {
  await otherMemberOf(db, viewerId, matchId);
  await db.run(sql`
    UPDATE matches SET unseen_by = array_remove(unseen_by, ${viewerId}::uuid)
    WHERE id = ${matchId} AND ${viewerId}::uuid = ANY (unseen_by)`);
}

/** Swipes, unmatches and blocks between two members wait on this lock. Take it before any other. */
export function lockPair(tx: Queries, one: string, other: string): Promise<void> {
  return lockMembers(tx, [one, other]);
}

/** Clears the likes between two members, even one-sided ones, and has `one` end their match if they have one. Hold `lockPair`. */
export async function endMatchBetween(tx: Transaction, one: string, other: string, now: Date): Promise<void> {
  await tx.run(sql`
    DELETE FROM swipes WHERE decision = 'like' AND (from_user_id, to_user_id) IN ((${one}::uuid, ${other}::uuid), (${other}, ${one}))`);
  const ended = await tx.maybe<{ id: string }>(sql`
    UPDATE matches m SET status = 'unmatched', ended_at = ${now}, ended_by = ${one}, unseen_by = NULL
    WHERE ${between(one, other)} AND status = 'active' RETURNING id`);
  if (ended) await closeDirectConversation(tx, ended.id, now);
}

export async function unmatch({ db, clock }: Services, viewerId: string, matchId: string): Promise<void> {
  await db.transaction(async (tx) => {
    const otherId = await otherMemberOf(tx, viewerId, matchId);
    // A deletion ended the match already, and left its chat open to read.
    if (!otherId) return closeDirectConversation(tx, matchId, clock());
    await lockPair(tx, viewerId, otherId);
    // A repeated unmatch must not touch the likes or the match that the two have made since.
    const stillActive = await tx.maybe(sql`SELECT FROM matches WHERE id = ${matchId} AND status = 'active'`);
    if (stillActive) await endMatchBetween(tx, viewerId, otherId, clock());
  });
}

/** For a deletion. The chats stay for the other member to read; one with nobody else in it goes, with its match. */
export async function endMatchesOf(tx: Queries, userId: string, now: Date): Promise<void> {
  await tx.run(sql`
    UPDATE matches m SET status = 'unmatched', ended_at = ${now}, unseen_by = NULL
    WHERE ${involving(userId)} AND status = 'active'`);
  await tx.run(sql`DELETE FROM matches WHERE id = ANY (${await removeEmptiedChats(tx, userId)})`);
}
