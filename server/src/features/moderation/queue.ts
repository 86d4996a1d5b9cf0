import { DELETED_USER, photoUrl, type Paged, type QueuedReport } from "@meetup/contract";
import { sql, type Sql } from "../../infrastructure/database";
import { pageByOffset } from "../../infrastructure/paging";
import { Refusal } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { utcDate } from "../../infrastructure/time";
import { isoInstant } from "../../infrastructure/sqlJson";
import type { Who } from "../people";

export const REMOVED_MESSAGE = "[Removed by a moderator]";
const REPORTS_PER_PAGE = 50;
const EARLIER_REPORTS = 20;

/** The identity that the report `r` is about, or null once it is closed and that account is deleted. */
export const TARGET_IDENTITY = sql`coalesce((SELECT auth_id FROM users WHERE id = r.target_id), r.target_auth_id)`;

/** Moderators are members too: none sees or decides a case about themselves. */
export function isSomeoneElse(identity: Sql, moderator: Who): Sql {
  return sql`${identity} IS DISTINCT FROM (SELECT auth_id FROM users WHERE id = ${moderator})`;
}

export function isWaitingFor(moderator: Who): Sql {
  return sql`r.status = 'open' AND ${isSomeoneElse(TARGET_IDENTITY, moderator)}`;
}

/** Whether a moderator may look at a member's photos: only after a report about them. */
export function isReported(member: Who): Sql {
  return sql`EXISTS (SELECT FROM reports WHERE target_id = ${member} AND status <> 'dismissed')`;
}

export function noSuchReport(): Refusal {
  return new Refusal("not_found", "There is no such report.");
}

function reportsWhere(condition: Sql, now: Date): Sql {
  return sql`
    SELECT r.id, r.reporter_id AS "reporterId", r.target_id AS "targetId", r.reason, r.note,
      r.conversation_id AS "conversationId", r.status, r.created_at AS "createdAt",
      (SELECT json_build_object('id', user_id, 'displayName', display_name)
       FROM profiles WHERE user_id = r.reporter_id) AS reporter,
      (SELECT json_build_object(
         'id', u.id, 'displayName', p.display_name, 'bio', p.bio,
         'age', date_part('year', age(${utcDate(now)}::timestamp, u.birth_date::timestamp)),
         'photos', ARRAY(
           SELECT json_build_object('id', photo_id, 'url', ${photoUrl("")} || photo_id) FROM unnest(p.photo_ids) photo_id),
         'standing', CASE WHEN u.status = 'suspended' THEN 'suspended' WHEN u.under_review THEN 'hidden' ELSE 'active' END)
       FROM users u JOIN profiles p ON p.user_id = u.id WHERE u.id = r.target_id) AS target,
      ARRAY(
        SELECT json_build_object(
          'id', e.message_id, 'senderId', sender.user_id, 'senderName', coalesce(sender.display_name, ${DELETED_USER}),
          'fromTarget', e.from_target, 'text', e.text, 'createdAt', ${isoInstant(sql`e.created_at`)},
          'removed', NOT EXISTS (SELECT FROM messages m WHERE m.id = e.message_id AND m.text <> ${REMOVED_MESSAGE}))
        FROM report_evidence e
        LEFT JOIN profiles sender ON sender.user_id = CASE WHEN e.from_target THEN r.target_id ELSE r.reporter_id END
        WHERE e.report_id = r.id ORDER BY e.position) AS evidence,
      ARRAY(
        SELECT json_build_object(
          'id', o.id, 'reason', o.reason, 'note', o.note, 'status', o.status, 'createdAt', ${isoInstant(sql`o.created_at`)},
          'actions', ARRAY(SELECT DISTINCT action FROM moderation_log WHERE report_id = o.id))
        FROM reports o
        WHERE o.id <> r.id AND (o.target_id = r.target_id OR o.target_auth_id = r.target_auth_id)
        ORDER BY o.created_at DESC LIMIT ${EARLIER_REPORTS}) AS "earlierReports"
    FROM reports r WHERE ${condition}`;
}

export function listReports(
  { db, clock }: Services,
  moderatorId: string,
  cursor?: string,
): Promise<Paged<QueuedReport>> {
  const waiting = reportsWhere(isWaitingFor(moderatorId), clock());
  return pageByOffset(
    db,
    sql`${waiting} ORDER BY r.reason <> 'underage', r.created_at, r.id`,
    REPORTS_PER_PAGE,
    cursor,
  );
}

export async function readReport({ db, clock }: Services, moderatorId: string, id: string): Promise<QueuedReport> {
  const report = await db.maybe<QueuedReport>(
    reportsWhere(sql`r.id = ${id} AND ${isSomeoneElse(TARGET_IDENTITY, moderatorId)}`, clock()),
  );
  if (!report) throw noSuchReport();
  return report;
}
