import { sql, type Sql } from "../../infrastructure/database";

/** A member's id: a value, or a column such as sql`m.user_a`. */
export type Who = string | Sql;

export function notBlocked(one: Who, other: Who): Sql {
  return sql`(
    NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ${one} AND blocked_id = ${other})
    AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ${other} AND blocked_id = ${one}))`;
}

/** The rule behind every list, photo and socket event: no block either way, and the other is in good standing. */
export function maySee(viewer: Who, other: Who): Sql {
  return sql`(
    EXISTS (
      SELECT FROM users seen JOIN profiles seen_profile ON seen_profile.user_id = seen.id
      WHERE seen.id = ${other} AND seen.status = 'active' AND NOT seen.under_review AND seen_profile.photo_ids <> '{}')
    AND ${notBlocked(viewer, other)})`;
}

/** `maySee`, and the two have somewhere to meet: an open chat, or an event where the other is not hiding. */
export function mayViewProfile(viewer: Who, other: Who): Sql {
  return sql`(${maySee(viewer, other)} AND (
    EXISTS (
      SELECT FROM conversation_members mine
      JOIN conversation_members theirs USING (conversation_id)
      JOIN conversations shared ON shared.id = mine.conversation_id
      WHERE mine.user_id = ${viewer} AND theirs.user_id = ${other}
        AND mine.left_at IS NULL AND theirs.left_at IS NULL AND shared.closed_at IS NULL)
    OR EXISTS (
      SELECT FROM event_interests mine JOIN event_interests theirs USING (event_id)
      WHERE mine.user_id = ${viewer} AND theirs.user_id = ${other} AND NOT theirs.hidden)))`;
}
