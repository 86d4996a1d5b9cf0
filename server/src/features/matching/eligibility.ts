import { bounds } from "@meetup/contract";
import { sql, type Queries, type Sql } from "../../infrastructure/database";
import { Refusal } from "../../infrastructure/refusal";
import { DAY, shifted } from "../../infrastructure/time";
import { requireOpenEvent } from "../eventRules";
import { blockedWith, preferencesFit, showsTo } from "../people";

// These conditions are on two `event_interests` rows of one event: the viewer's `me` and a candidate's `them`.
export const ME = sql`me`;
export const THEM = sql`them`;

/** Passes made at or before this time no longer hide anyone. */
export function passesLapse(now: Date): Date {
  return shifted(now, -bounds.passDays * DAY);
}

/** Everyone whom the viewer has liked, has lately passed, or has ever matched with on this event. */
export function decidedOn(now: Date): Sql {
  return sql`
    SELECT to_user_id FROM swipes
    WHERE from_user_id = me.user_id AND (decision = 'like' OR created_at > ${passesLapse(now)})
    UNION ALL SELECT user_b FROM matches WHERE user_a = me.user_id AND event_id = me.event_id AND user_b IS NOT NULL
    UNION ALL SELECT user_a FROM matches WHERE user_b = me.user_id AND event_id = me.event_id AND user_a IS NOT NULL`;
}

/** Everyone who is out of the viewer's deck whatever their traits: the viewer, blocks and decisions. */
export function ruledOut(now: Date): Sql {
  return sql`SELECT me.user_id UNION ALL ${blockedWith(sql`me.user_id`)} UNION ALL ${decidedOn(now)}`;
}

/** The one rule for who is dealt, and so for who can be swiped on. */
export function inDeck(now: Date): Sql {
  return sql`(${preferencesFit(ME, THEM, now)} AND ${showsTo(ME, THEM, now)} AND them.user_id NOT IN (${ruledOut(now)}))`;
}

/**
 * Resolves to the event that the id means. Someone whom others cannot see does not browse them either, and so cannot
 * complete a match.
 */
export async function requireBrowsing(
  db: Queries,
  viewerId: string,
  givenId: string,
  now: Date,
  { pin = false } = {},
): Promise<string> {
  const eventId = await requireOpenEvent(db, givenId, now, { pin });
  const mark = await db.maybe<{ active: boolean; hasPhoto: boolean }>(sql`
    SELECT active, has_photo AS "hasPhoto" FROM event_interests WHERE user_id = ${viewerId} AND event_id = ${eventId}`);
  if (!mark) throw new Refusal("interest_required", "Mark this event as Interested or Going to see who else is.");
  if (!mark.active) throw new Refusal("forbidden", "People going is paused while your account is under review.");
  if (!mark.hasPhoto) throw new Refusal("forbidden", "Add a photo to your profile to see who is going.");
  return eventId;
}
