import { bounds, type Decision, type Match, type SwipeInput } from "@meetup/contract";
import type { Allowance } from "../../infrastructure/allowances";
import { sql, type Queries, type Sql, type Transaction } from "../../infrastructure/database";
import { refuseField, Refusal } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { DAY, MINUTE, shifted } from "../../infrastructure/time";
import { openDirectConversation } from "../chat";
import { marksOf } from "../interests";
import { notifyMatch } from "../notifications";
import { inDeck, mayGuessAbout, noteWrongGuess, passesLapse, showsAtEvent, wasDealt } from "../people";
import { requireBrowsing } from "./eligibility";
import { lockPair, matchWith } from "./matches";

const SWIPES: Allowance = {
  name: "swipes",
  limit: bounds.swipesPerMinute,
  windowMs: MINUTE,
  message: `You can like or pass at most ${bounds.swipesPerMinute} people a minute.`,
};

type Swipe = { fromUserId: string; toUserId: string; eventId: string; decision: Decision };

function likes(fromUserId: string, toUserId: string): Sql {
  return sql`EXISTS (
    SELECT FROM swipes WHERE from_user_id = ${fromUserId} AND to_user_id = ${toUserId} AND decision = 'like')`;
}

/** Stores the swipe only if its target is in the deck, and says whether they had liked the viewer. */
function store(tx: Queries, swipe: Swipe, now: Date): Promise<{ likedBack: boolean } | undefined> {
  const { fromUserId, toUserId, eventId, decision } = swipe;
  return tx.maybe(sql`
    INSERT INTO swipes (from_user_id, to_user_id, event_id, decision, created_at)
    SELECT me.user_id, them.user_id, me.event_id, ${decision}, ${now}
    FROM ${marksOf(fromUserId)} me JOIN ${marksOf(toUserId)} them USING (event_id)
    WHERE me.event_id = ${eventId} AND ${inDeck(now)}
      AND (${wasDealt(fromUserId, toUserId, eventId)} OR ${mayGuessAbout(fromUserId, toUserId, now)})
    ON CONFLICT (from_user_id, to_user_id) DO UPDATE -- a pass that has lapsed
      SET event_id = excluded.event_id, made_on = NULL, decision = excluded.decision, created_at = excluded.created_at
    RETURNING ${likes(toUserId, fromUserId)} AS "likedBack"`);
}

// A like that has been returned is a match, which only an unmatch ends.
async function withdrawOpposite(tx: Queries, { fromUserId, toUserId, eventId, decision }: Swipe): Promise<void> {
  await tx.run(sql`
    DELETE FROM swipes
    WHERE from_user_id = ${fromUserId} AND to_user_id = ${toUserId} AND event_id = ${eventId} AND decision <> ${decision}
      AND (decision = 'pass' OR NOT ${likes(toUserId, fromUserId)})`);
}

/** Resolves to the match as the member who gave the second like sees it. */
async function createMatch(
  tx: Transaction,
  { fromUserId, toUserId, eventId }: Swipe,
  now: Date,
): Promise<Match | undefined> {
  const [first, second] = [fromUserId, toUserId].sort();
  const { id } = await tx.one<{ id: string }>(sql`
    INSERT INTO matches (user_a, user_b, event_id, unseen_by, created_at)
    VALUES (${first}, ${second}, ${eventId}, ${[first, second]}::uuid[], ${now}) RETURNING id`);
  await openDirectConversation(tx, { matchId: id, eventId, createdBy: fromUserId, otherId: toUserId }, now);
  const match = await matchWith(tx, fromUserId, toUserId, now);
  const theirMatch = await matchWith(tx, toUserId, fromUserId, now);
  if (match && theirMatch) {
    tx.announce([fromUserId], { type: "match:new", data: match });
    tx.announce([toUserId], { type: "match:new", data: theirMatch });
    await notifyMatch(tx, toUserId, theirMatch);
  }
  return match;
}

/** A like resolves to the pair's match even when it is a repeat, so that a client may resend after a lost reply. */
export async function swipe(
  services: Services,
  fromUserId: string,
  givenEventId: string,
  { toUserId, decision, correction, clientId }: SwipeInput,
): Promise<{ match: Match | null }> {
  const { db, clock, throttle } = services;
  const now = clock();
  throttle(SWIPES, fromUserId, now);
  if (toUserId === fromUserId) throw refuseField("toUserId", "You cannot like or pass yourself.");

  const match = await db.transaction(async (tx) => {
    await lockPair(tx, fromUserId, toUserId);
    const eventId = await requireBrowsing(tx, fromUserId, givenEventId, now, { pin: true });
    if (decision === "pass" && clientId && (await wasUndone(tx, fromUserId, clientId))) return undefined;
    const made: Swipe = { fromUserId, toUserId, eventId, decision };
    if (correction) await withdrawOpposite(tx, made);
    const stored = await store(tx, made, now);
    // Someone who hides is a miss like someone who is absent, or the misses left would tell the two apart.
    const missed = sql`NOT ${showsAtEvent(fromUserId, toUserId, eventId, now)}`;
    if (!stored) await noteWrongGuess(tx, fromUserId, toUserId, now, missed);
    if (decision === "pass") {
      if (stored) await rememberPass(tx, made);
      return undefined;
    }
    if (!stored) return matchWith(tx, fromUserId, toUserId, now);
    return stored.likedBack ? createMatch(tx, made, now) : undefined;
  });
  return { match: match ?? null };
}

async function rememberPass(tx: Queries, { fromUserId, toUserId }: Swipe): Promise<void> {
  await tx.run(sql`
    INSERT INTO last_passes (from_user_id, to_user_id) VALUES (${fromUserId}, ${toUserId})
    ON CONFLICT (from_user_id) DO UPDATE SET to_user_id = excluded.to_user_id`);
}

async function wasUndone(tx: Queries, fromUserId: string, clientId: string): Promise<boolean> {
  const undone = sql`SELECT FROM undone_passes WHERE from_user_id = ${fromUserId} AND client_id = ${clientId}`;
  return (await tx.maybe(undone)) !== undefined;
}

/** With no pass on that person there is nothing to do, so an undo can be resent too. */
export async function undoPass(
  { db, clock, throttle }: Services,
  fromUserId: string,
  toUserId: string,
  clientId?: string,
): Promise<void> {
  throttle(SWIPES, fromUserId, clock());
  await db.transaction(async (tx) => {
    await lockPair(tx, fromUserId, toUserId);
    if (clientId) {
      const isNew = await tx.maybe(sql`
        INSERT INTO undone_passes (from_user_id, client_id, created_at) VALUES (${fromUserId}, ${clientId}, ${clock()})
        ON CONFLICT DO NOTHING RETURNING client_id`);
      // A late copy of an undo must not take back a newer pass on the same person.
      if (!isNew) return;
    }
    const thePass = sql`from_user_id = ${fromUserId} AND to_user_id = ${toUserId} AND decision = 'pass'`;
    await tx.run(sql`
      DELETE FROM swipes WHERE ${thePass} AND (from_user_id, to_user_id) IN (SELECT * FROM last_passes)`);
    if (await tx.maybe(sql`SELECT FROM swipes WHERE ${thePass} AND created_at > ${passesLapse(clock())}`)) {
      throw new Refusal("conflict", "Only your last pass can be undone.");
    }
  });
}

export async function forgetLapsedPasses({ db, clock }: Services): Promise<void> {
  await db.run(sql`DELETE FROM swipes WHERE decision = 'pass' AND created_at <= ${passesLapse(clock())}`);
  await db.run(sql`DELETE FROM undone_passes WHERE created_at <= ${shifted(clock(), -DAY)}`);
}
