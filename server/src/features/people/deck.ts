import { bounds } from "@meetup/contract";
import { sql, type Sql } from "../../infrastructure/database";
import { DAY, shifted } from "../../infrastructure/time";
import { hasMarked, marksOn, traitsOf } from "../interests";
import type { Who } from "../members";
import { preferencesFit, showsTo } from "./marks";
import { blockedWith } from "./visibility";

/** The aliases of two marks on one event: the viewer's and a candidate's. */
export const ME = sql`me`;
export const THEM = sql`them`;

const NARROW_AGE_RANGE_YEARS = 10;

/** Passes made at or before this time no longer keep anyone out. */
export function passesLapse(now: Date): Date {
  return shifted(now, -bounds.passDays * DAY);
}

function swipedBy(viewer: Who, now: Date): Sql {
  return sql`
    SELECT to_user_id FROM swipes
    WHERE from_user_id = ${viewer} AND (decision = 'like' OR created_at > ${passesLapse(now)})`;
}

function matchedOn(viewer: Who, eventId: string | Sql): Sql {
  return sql`
    SELECT user_b FROM matches WHERE user_a = ${viewer} AND event_id = ${eventId} AND user_b IS NOT NULL
    UNION ALL SELECT user_a FROM matches WHERE user_b = ${viewer} AND event_id = ${eventId} AND user_a IS NOT NULL`;
}

function ruledOutEverywhere(viewer: Who, now: Date): Sql {
  return sql`SELECT ${viewer}::uuid UNION ALL ${blockedWith(viewer)} UNION ALL ${swipedBy(viewer, now)}`;
}

function traitsAgree(now: Date): Sql {
  return sql`${preferencesFit(ME, THEM, now)} AND ${showsTo(ME, THEM, now)}`;
}

/** Everyone whom `me` has liked, has lately passed, or has ever matched with on this event. */
export function decidedOn(now: Date): Sql {
  return sql`${swipedBy(sql`me.user_id`, now)} UNION ALL ${matchedOn(sql`me.user_id`, sql`me.event_id`)}`;
}

/** Whether `them` is dealt to `me`, and so can be swiped on. */
export function inDeck(now: Date): Sql {
  const viewer = sql`me.user_id`;
  return sql`(${traitsAgree(now)} AND them.user_id NOT IN (
    ${ruledOutEverywhere(viewer, now)} UNION ALL ${matchedOn(viewer, sql`me.event_id`)}))`;
}

/**
 * A relation (`user_id`, `created_at`) of who would be in a viewer's deck on an event, to count with. On an event that
 * they have not marked it leaves out everyone who hides there, ignores a narrow age range and widens any other to whole
 * decades, so that it cannot single out one person. Whether the event is open is the caller's to check.
 */
export function deckOf(viewerId: Who, eventId: string | Sql, now: Date): Sql {
  const marked = hasMarked(viewerId, eventId);
  const ageSpan = sql`own.max_age - greatest(own.min_age, ${bounds.adultAge})`;
  return sql`(
    SELECT them.user_id, them.created_at
    FROM (
      SELECT ${viewerId}::uuid AS user_id, own.born, own.gender_bits, own.sought_bits, asked.marked,
             CASE WHEN marked THEN own.min_age WHEN asked.by_age THEN own.min_age / 10 * 10 ELSE 0 END AS min_age,
             CASE WHEN marked THEN own.max_age WHEN asked.by_age THEN own.max_age / 10 * 10 + 9 ELSE 999 END AS max_age
      FROM ${traitsOf(viewerId)} own, LATERAL (
        SELECT marked, marked OR ${ageSpan} >= ${NARROW_AGE_RANGE_YEARS} AS by_age
        FROM (SELECT ${marked} AS marked OFFSET 0) own_event) asked
      WHERE own.active AND own.has_photo OFFSET 0) me,
    ${marksOn(eventId)} them
    WHERE ${traitsAgree(now)} AND (me.marked OR NOT them.hidden)
      AND them.user_id NOT IN (${ruledOutEverywhere(viewerId, now)})
      AND them.user_id NOT IN (${matchedOn(viewerId, eventId)}))`;
}
