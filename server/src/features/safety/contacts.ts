import { bounds } from "@meetup/contract";
import { sql, type Sql } from "../../infrastructure/database";
import { DAY, shifted } from "../../infrastructure/time";
import { identityOfMember, type Who } from "../members";
import { maySee } from "../people";
import { nameAt } from "../profile";

/** Contact that ended at or before this time is no longer listed. */
export function pastMatchCutoff(now: Date): Date {
  return shifted(now, -bounds.pastMatchDays * DAY);
}

/**
 * A relation with a row for each chat that two members share or shared: `viewer_id`, `other_id` and `conversation_id`;
 * `ended_at`, null while neither has unmatched, blocked or left; `lost_at`, which also covers an account that is hidden
 * or suspended; and `display_name`, as the viewer last saw it. Narrow it to one viewer or one other.
 */
export function contacts(): Sql {
  const [viewer, other] = [sql`mine.user_id`, sql`theirs.user_id`];
  return sql`(
    SELECT ${viewer} AS viewer_id, ${other} AS other_id, c.id AS conversation_id, ended_at, lost_at,
           ${nameAt(other, sql`lost_at`)} AS display_name
    FROM conversation_members mine JOIN conversation_members theirs USING (conversation_id)
    JOIN conversations c ON c.id = mine.conversation_id,
    LATERAL (
      SELECT least(c.closed_at, mine.left_at, theirs.left_at, min(blocks.created_at)) AS ended_at FROM blocks
      WHERE (blocker_id, blocked_id) IN ((${viewer}, ${other}), (${other}, ${viewer}))) ending,
    LATERAL (
      SELECT coalesce(ended_at, CASE WHEN NOT ${maySee(viewer, other)} THEN c.last_activity_at END) AS lost_at) losing
    WHERE ${viewer} <> ${other})`;
}

/** The other blocks the viewer, or ended their latest match, with any account of either. */
export function isCutOff(viewer: Who, other: Who): Sql {
  const accountsLike = (member: Who): Sql =>
    sql`(SELECT twin.id FROM users twin WHERE twin.auth_id = ${identityOfMember(member)})`;
  return sql`(
    EXISTS (
      SELECT FROM blocked_identities barred
      WHERE barred.auth_id = ${identityOfMember(viewer)} AND barred.blocker_id IN ${accountsLike(other)})
    OR coalesce((
      SELECT latest.status <> 'active' AND (latest.ended_by IS NULL OR latest.ended_by = theirs.id)
      FROM ${accountsLike(viewer)} mine, ${accountsLike(other)} theirs, matches latest
      WHERE (latest.user_a, latest.user_b) = (least(mine.id, theirs.id), greatest(mine.id, theirs.id))
      ORDER BY latest.ended_at DESC NULLS FIRST LIMIT 1), false))`;
}
