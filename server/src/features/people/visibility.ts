import { sql, type Sql } from "../../infrastructure/database";
import { isOpen } from "../eventRules";
import { marksOf } from "../interests";
import type { Who } from "../members";
import { wasDealt } from "./dealtCards";
import { notHiding, showsTo } from "./marks";

/** Everyone whom a member blocks or is blocked by, as a query of ids. */
export function blockedWith(member: Who): Sql {
  return sql`
    SELECT blocked_id FROM blocks WHERE blocker_id = ${member}
    UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${member}`;
}

export function notBlocked(one: Who, other: Who): Sql {
  return sql`NOT EXISTS (SELECT FROM (${blockedWith(one)}) barred (id) WHERE barred.id = ${other})`;
}

/** The rule behind every list, photo and socket event: no block either way, and the other is active. */
export function maySee(viewer: Who, other: Who): Sql {
  // OFFSET keeps it a look-up by key. Under an OR, the planner would otherwise hash every member.
  return sql`(
    EXISTS (
      SELECT FROM users seen JOIN profiles seen_profile ON seen_profile.user_id = seen.id
      WHERE seen.id = ${other} AND seen.status = 'active' AND NOT seen.under_review AND seen_profile.photo_ids <> '{}'
      OFFSET 0)
    AND ${notBlocked(viewer, other)})`;
}

function markedTogether(viewer: Who, other: Who, now: Date, where: Sql, rule = showsTo): Sql {
  return sql`EXISTS (
    SELECT FROM ${marksOf(viewer)} viewer_mark JOIN ${marksOf(other)} other_mark USING (event_id)
    WHERE ${where}
      AND ${rule(sql`viewer_mark`, sql`other_mark`, now)})`;
}

/**
 * Both marked an event where the other does not hide. A block or a review since then must not stop a report. Marks made
 * after the other's block do not count, or the answer to a report would tell where the blocker is going.
 */
export function couldHaveSeen(viewer: Who, other: Who, now: Date): Sql {
  const beforeAnyBlock = sql`NOT EXISTS (
    SELECT FROM blocks WHERE blocker_id = ${other} AND blocked_id = ${viewer}
      AND blocks.created_at < greatest(viewer_mark.created_at, other_mark.created_at))`;
  return markedTogether(viewer, other, now, beforeAnyBlock, notHiding);
}

/** Both marked the event, and neither hiding nor a block keeps the other from the viewer there. */
export function showsAtEvent(viewer: Who, other: Who, eventId: string, now: Date): Sql {
  const here = sql`viewer_mark.event_id = ${eventId}`;
  return sql`(${markedTogether(viewer, other, now, here)} AND ${notBlocked(viewer, other)})`;
}

/**
 * `showsAtEvent` for the group picker. Every match has liked the viewer, so only a like given on this event
 * or from hiding lifts a hidden mark here: an open like elsewhere does not give away a hidden plan.
 */
export function maySeeAtEvent(viewer: Who, other: Who, eventId: string, now: Date): Sql {
  return sql`(${showsAtEvent(viewer, other, eventId, now)} AND EXISTS (
    SELECT FROM ${marksOf(other)} here WHERE here.event_id = ${eventId} AND (NOT here.hidden OR EXISTS (
      SELECT FROM swipes liked JOIN ${marksOf(other)} liked_from USING (event_id)
      WHERE liked.from_user_id = ${other} AND liked.to_user_id = ${viewer} AND liked_from.hidden))))`;
}

/**
 * `maySee`, and the two share an open chat, or the other's card was dealt on a coming event where it still shows. No
 * other event has a say, or marking one would tell whether the other is going.
 */
export function mayViewProfile(viewer: Who, other: Who, now: Date): Sql {
  const dealtAndOpen = sql`${wasDealt(viewer, other, sql`viewer_mark.event_id`)} AND EXISTS (
    SELECT FROM events met_at WHERE met_at.id = viewer_mark.event_id AND ${isOpen(sql`met_at`, now)})`;
  return sql`(${maySee(viewer, other)} AND (
    EXISTS (
      SELECT FROM conversation_members mine
      JOIN conversation_members theirs USING (conversation_id)
      JOIN conversations shared ON shared.id = mine.conversation_id
      WHERE mine.user_id = ${viewer} AND theirs.user_id = ${other}
        AND mine.left_at IS NULL AND theirs.left_at IS NULL AND shared.closed_at IS NULL)
    OR ${markedTogether(viewer, other, now, dealtAndOpen)}))`;
}
