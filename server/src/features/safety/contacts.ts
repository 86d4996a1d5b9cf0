import { bounds } from "@meetup/contract";
import { sql, type Sql } from "../../infrastructure/database";
import { DAY, shifted } from "../../infrastructure/time";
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

/**
 * Between two identities: the other blocks the viewer, or ended their latest match. It holds for any account of either,
 * also a deleted one.
 */
export function isCutOff(viewerAuthId: string | Sql, otherAuthId: string | Sql): Sql {
  const [viewers, others] = [viewerAuthId, otherAuthId].map(
    (authId) => sql`(SELECT twin.id FROM users twin WHERE twin.auth_id = ${authId})`,
  );
  const beforeADeletion = sql`EXISTS (
    SELECT FROM former_members former JOIN former_contacts was ON was.former_id = former.id
    WHERE former.auth_id IN (${viewerAuthId}, ${otherAuthId}) AND CASE former.auth_id
      WHEN ${otherAuthId} THEN was.cut_off AND was.viewer_id IN ${viewers}
      ELSE was.turned_away AND was.viewer_id IN ${others} END)`;
  return sql`(
    EXISTS (SELECT FROM blocked_identities barred WHERE barred.auth_id = ${viewerAuthId} AND barred.blocker_id IN ${others})
    OR coalesce((
      SELECT latest.status <> 'active' AND (latest.ended_by IS NULL OR latest.ended_by = theirs.id)
      FROM ${viewers} mine, ${others} theirs, matches latest
      WHERE (latest.user_a, latest.user_b) = (least(mine.id, theirs.id), greatest(mine.id, theirs.id))
      ORDER BY latest.ended_at DESC NULLS FIRST LIMIT 1), ${beforeADeletion}))`;
}
