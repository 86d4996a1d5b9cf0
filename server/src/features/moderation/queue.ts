import { DELETED_USER, photoUrl, type Paged, type QueuedReport } from "@meetup/contract";
import { empty, sql, type Sql } from "../../infrastructure/database";
import { pageByOffset } from "../../infrastructure/paging";
import { Refusal } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { isoInstant } from "../../infrastructure/sqlJson";
import { REMOVED_MESSAGE } from "../chat";
import { identityOfMember, type Who } from "../members";
import { ageOf } from "../people";

const REPORTS_PER_PAGE = 50;
const EARLIER_REPORTS = 20;

/** Moderators are members too: none sees or decides a case about themselves. */
export function isSomeoneElse(identity: Sql, moderator: Who): Sql {
  return sql`${identity} IS DISTINCT FROM ${identityOfMember(moderator)}`;
}

export function isWaitingFor(moderator: Who): Sql {
  return sql`r.status = 'open' AND ${isSomeoneElse(sql`r.target_auth_id`, moderator)}`;
}

export function noSuchReport(): Refusal {
  return new Refusal("not_found", "There is no such report.");
}

// The rest are parts of a report `r`.

const PHOTO_JSON = sql`json_build_object('id', photo_id, 'url', ${photoUrl("")} || photo_id)`;

function targetJson(now: Date): Sql {
  return sql`(
    SELECT json_build_object(
      'id', u.id, 'displayName', p.display_name, 'bio', p.bio, 'age', ${ageOf(sql`u`, now)},
      'photos', ARRAY(SELECT ${PHOTO_JSON} FROM unnest(p.photo_ids) photo_id),
      'standing', CASE WHEN u.status = 'suspended' THEN 'suspended' WHEN u.under_review THEN 'hidden' ELSE 'active' END)
    FROM users u JOIN profiles p ON p.user_id = u.id WHERE u.id = r.target_id)`;
}

const COPY_JSON = sql`CASE WHEN r.target_bio IS NOT NULL THEN json_build_object(
  'displayName', coalesce(r.target_name, ${DELETED_USER}), 'bio', r.target_bio,
  'photos', ARRAY(SELECT ${PHOTO_JSON} FROM report_photos WHERE report_id = r.id ORDER BY position)) END`;

function evidenceJson(withEarlier: boolean): Sql {
  return sql`ARRAY(
    SELECT json_build_object(
      'id', e.message_id, 'senderId', sender.user_id, 'senderName', coalesce(sender.display_name, ${DELETED_USER}),
      'fromTarget', e.from_target, 'picked', e.picked, 'text', e.text, 'createdAt', ${isoInstant(sql`e.created_at`)},
      'removed', NOT EXISTS (SELECT FROM messages m WHERE m.id = e.message_id AND m.text <> ${REMOVED_MESSAGE}))
    FROM report_evidence e
    LEFT JOIN profiles sender ON sender.user_id = CASE WHEN e.from_target THEN r.target_id ELSE r.reporter_id END
    WHERE e.report_id = r.id AND (${withEarlier} OR NOT e.earlier) ORDER BY e.position)`;
}

function actionsOn(report: Sql): Sql {
  return sql`ARRAY(SELECT DISTINCT action FROM moderation_log WHERE report_id = ${report}.id)`;
}

const EARLIER_REPORTS_JSON = sql`ARRAY(
  SELECT json_build_object(
    'id', o.id, 'reason', o.reason, 'note', o.note, 'status', o.status, 'createdAt', ${isoInstant(sql`o.created_at`)},
    'actions', ${actionsOn(sql`o`)})
  FROM reports o WHERE o.id <> r.id AND o.target_auth_id = r.target_auth_id
  ORDER BY o.created_at DESC LIMIT ${EARLIER_REPORTS})`;

function reportsWhere(condition: Sql, now: Date, withEarlier = false): Sql {
  return sql`
    SELECT r.id, r.reporter_id AS "reporterId", r.target_id AS "targetId", r.reason, r.claims_underage AS "claimsUnderage",
      r.note, r.conversation_id AS "conversationId", r.group_name AS "groupName", r.status, r.created_at AS "createdAt",
      (SELECT json_build_object('id', user_id, 'displayName', display_name)
       FROM profiles WHERE user_id = r.reporter_id) AS reporter,
      (SELECT count(*) FROM reports o WHERE o.reporter_auth_id = r.reporter_auth_id AND o.id <> r.id
         AND o.status = 'dismissed') AS "dismissedFromReporter",
      ${targetJson(now)} AS target, ${COPY_JSON} AS "reportedProfile", ${evidenceJson(withEarlier)} AS evidence,
      (SELECT count(*) FROM report_evidence WHERE report_id = r.id AND earlier AND NOT ${withEarlier}) AS "earlierMessages",
      ${actionsOn(sql`r`)} AS actions, ${EARLIER_REPORTS_JSON} AS "earlierReports",
      (SELECT count(*) FROM warnings WHERE auth_id = r.target_auth_id) AS "warningCount"
    FROM reports r WHERE ${condition}`;
}

function namesOrNotes(text: string): Sql {
  return sql`AND strpos(lower(concat_ws(E'\\n', r.target_name, r.group_name, r.note, (
    SELECT string_agg(display_name, E'\\n') FROM profiles WHERE user_id IN (r.target_id, r.reporter_id)))), lower(${text})) > 0`;
}

export function listReports(
  { db, clock }: Services,
  moderatorId: string,
  { status, q, cursor }: { status: "open" | "closed"; q?: string; cursor?: string },
): Promise<Paged<QueuedReport>> {
  const [wanted, order] =
    status === "open"
      ? [isWaitingFor(moderatorId), sql`NOT r.claims_underage, r.created_at`]
      : [sql`r.status <> 'open' AND ${isSomeoneElse(sql`r.target_auth_id`, moderatorId)}`, sql`r.closed_at DESC`];
  const reports = reportsWhere(sql`${wanted} ${q ? namesOrNotes(q) : empty}`, clock());
  return pageByOffset(db, sql`${reports} ORDER BY ${order}, r.id`, REPORTS_PER_PAGE, cursor);
}

export async function readReport(
  { db, clock }: Services,
  moderatorId: string,
  id: string,
  withEarlier = false,
): Promise<QueuedReport> {
  const report = await db.maybe<QueuedReport>(
    reportsWhere(sql`r.id = ${id} AND ${isSomeoneElse(sql`r.target_auth_id`, moderatorId)}`, clock(), withEarlier),
  );
  if (!report) throw noSuchReport();
  return report;
}
