import { bounds } from "@meetup/contract";
import type { Allowance } from "../../infrastructure/allowances";
import { sql, type Database, type Queries, type Sql } from "../../infrastructure/database";
import type { Services } from "../../infrastructure/services";
import { DAY, shifted } from "../../infrastructure/time";
import { eventMeantBy } from "../eventRules";
import { identityOfMember, spendByIdentity, type Who } from "../members";

const PEOPLE_DEALT: Allowance = {
  name: "people-dealt",
  limit: bounds.peopleDealtPerDay,
  windowMs: DAY,
  message: `You can see ${bounds.peopleDealtPerDay} new people a day, which keeps profiles from being collected. There will be more tomorrow.`,
};

const WRONG_GUESSES_A_DAY = 3;

/** Whether the viewer was given this person's card: on that event, or without one on any. */
export function wasDealt(viewer: Who, person: Who, eventId?: string | Sql): Sql {
  return sql`EXISTS (
    SELECT FROM dealt_cards card WHERE card.viewer_id = ${viewer} AND card.person_id = ${person}
      AND ${eventId ? sql`${eventMeantBy(sql`card.event_id`)} = ${eventId}` : sql`true`})`;
}

/** An array of those whose cards need no `recordDeal`, so that reading a page again writes nothing. */
export function dealtToday(viewer: Who, eventId: Sql, now: Date): Sql {
  return sql`ARRAY(
    SELECT card.person_id FROM dealt_cards card
    WHERE card.viewer_id = ${viewer} AND card.event_id = ${eventId} AND card.dealt_at > ${shifted(now, -DAY)})`;
}

/** Call it before the cards go out. It refuses them all if they would take the viewer past the day's people. */
export async function recordDeal(
  db: Database,
  { viewerId, eventId, personIds }: { viewerId: string; eventId: string; personIds: string[] },
  now: Date,
): Promise<void> {
  if (personIds.length === 0) return;
  const aDayAgo = shifted(now, -DAY);
  await db.transaction(async (tx) => {
    const { newPeople } = await tx.one<{ newPeople: number }>(sql`
      WITH recorded AS (
        INSERT INTO dealt_cards AS card (viewer_id, person_id, event_id, dealt_at)
        SELECT ${viewerId}, id, ${eventId}, ${now} FROM users WHERE id = ANY (${personIds}) ORDER BY id FOR KEY SHARE
        ON CONFLICT (viewer_id, person_id, event_id) DO UPDATE SET dealt_at = excluded.dealt_at
          WHERE card.dealt_at <= ${aDayAgo}
        RETURNING person_id)
      SELECT count(*) AS "newPeople" FROM recorded WHERE NOT EXISTS (
        SELECT FROM dealt_cards WHERE viewer_id = ${viewerId} AND person_id = recorded.person_id AND dealt_at > ${aDayAgo})`);
    if (newPeople > 0) await spendByIdentity(tx, PEOPLE_DEALT, viewerId, now, newPeople);
  });
}

/**
 * A swipe or a report may name someone whose card was never dealt, and what comes of it shows whether they are at an
 * event. So after a few misses about one person, only a dealt card counts. The app sends nothing else.
 */
export function mayGuessAbout(viewerId: string, personId: string, now: Date): Sql {
  return sql`(
    SELECT count(*) < ${WRONG_GUESSES_A_DAY} FROM wrong_event_guesses
    WHERE person_id = ${personId} AND viewer_auth_id = ${identityOfMember(viewerId)} AND guessed_at > ${shifted(now, -DAY)})`;
}

export async function noteWrongGuess(
  tx: Queries,
  viewerId: string,
  personId: string,
  now: Date,
  when: Sql = sql`true`,
): Promise<void> {
  await tx.run(sql`
    INSERT INTO wrong_event_guesses (viewer_auth_id, person_id, guessed_at)
    SELECT viewer.auth_id, person.id, ${now} FROM users viewer, users person
    WHERE viewer.id = ${viewerId} AND person.id = ${personId} AND ${when} AND ${mayGuessAbout(viewerId, personId, now)}`);
}

export async function forgetOldDeals({ db, clock }: Services): Promise<void> {
  await db.run(sql`DELETE FROM dealt_cards WHERE dealt_at <= ${shifted(clock(), -bounds.pastMatchDays * DAY)}`);
  await db.run(sql`DELETE FROM wrong_event_guesses WHERE guessed_at <= ${shifted(clock(), -DAY)}`);
}
