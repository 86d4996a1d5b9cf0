import { bounds, type RouteRequest, type routes } from "@meetup/contract";
import { spend, type Allowance } from "../../infrastructure/allowances";
import { sql, type Queries, type Sql } from "../../infrastructure/database";
import { refuseField } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { DAY } from "../../infrastructure/time";
import { lockIdentityOf } from "../members";
import { updateReview } from "../moderation";
import { couldHaveSeen } from "../people";

type ReportInput = RouteRequest<typeof routes.report>["body"];

const REPORTS: Allowance = {
  name: "reports",
  limit: bounds.reportsPerDay,
  windowMs: DAY,
  message: `You can send at most ${bounds.reportsPerDay} reports a day. You can still block this person.`,
};

// From each of the two, so that the reporter's own replies cannot push the other's words out.
const EVIDENCE_PER_SENDER = 50;

/** Chats that are closed, or that either has left, count too. */
function sharedChats(one: string, other: string): Sql {
  return sql`
    SELECT conversation_id FROM conversation_members mine JOIN conversation_members theirs USING (conversation_id)
    WHERE mine.user_id = ${one} AND theirs.user_id = ${other}`;
}

async function requireGrounds(tx: Queries, reporterId: string, input: ReportInput, now: Date): Promise<void> {
  const { targetId, reason, conversationId } = input;
  const chats = sharedChats(reporterId, targetId);
  const facts = await tx.one<{ met: boolean; inChat: boolean; repeated: boolean }>(sql`
    SELECT
      EXISTS (${chats}) OR ${couldHaveSeen(reporterId, targetId, now)}
        OR EXISTS (SELECT FROM swipes WHERE from_user_id = ${reporterId} AND to_user_id = ${targetId}) AS met,
      ${conversationId}::uuid IN (${chats}) AS "inChat",
      EXISTS (
        SELECT FROM reports r JOIN users reporter ON reporter.id = r.reporter_id
        WHERE r.target_id = ${targetId} AND r.reason = 'underage' AND r.status <> 'actioned'
          AND reporter.auth_id = (SELECT auth_id FROM users WHERE id = ${reporterId})) AS repeated`);
  // The same answer as for an id that never existed, so that it does not tell who is at an event.
  if (!facts.met) throw refuseField("targetId", "You can report only someone you have come across.", "not_found");
  if (conversationId && !facts.inChat) {
    throw refuseField("conversationId", "You have not been in that chat with this person.", "not_found");
  }
  if (reason === "underage" && facts.repeated) {
    throw refuseField("reason", "You have already reported this person as underage.", "conflict");
  }
}

/** Only what the two wrote, and only what the reporter was there to read. */
async function copyEvidence(tx: Queries, reportId: string): Promise<void> {
  await tx.run(sql`
    INSERT INTO report_evidence (report_id, message_id, position, from_target, text, created_at)
    SELECT r.id, m.id, m.position, sender = r.target_id, m.text, m.created_at
    FROM reports r
    JOIN conversation_members seat ON seat.conversation_id = r.conversation_id AND seat.user_id = r.reporter_id
    CROSS JOIN unnest(ARRAY[r.reporter_id, r.target_id]) sender
    CROSS JOIN LATERAL (
      SELECT * FROM messages
      WHERE conversation_id = r.conversation_id AND sender_id = sender AND created_at <= coalesce(seat.left_at, 'infinity')
      ORDER BY position DESC LIMIT ${EVIDENCE_PER_SENDER}) m
    WHERE r.id = ${reportId}`);
}

export async function report({ db, clock }: Services, reporterId: string, input: ReportInput): Promise<{ id: string }> {
  const { targetId, reason, note, conversationId } = input;
  if (targetId === reporterId) throw refuseField("targetId", "You cannot report yourself.");
  const now = clock();
  return db.transaction(async (tx) => {
    await lockIdentityOf(tx, targetId);
    await requireGrounds(tx, reporterId, input, now);
    const made = await tx.one<{ id: string; reporterIdentity: string }>(sql`
      INSERT INTO reports (reporter_id, target_id, reason, note, conversation_id, created_at)
      VALUES (${reporterId}, ${targetId}, ${reason}, ${note || null}, ${conversationId}, ${now})
      RETURNING id, (SELECT auth_id FROM users WHERE id = reporter_id) AS "reporterIdentity"`);
    // By identity, so that a new account brings no new allowance.
    await spend(tx, REPORTS, made.reporterIdentity, now);
    await copyEvidence(tx, made.id);
    await updateReview(tx, targetId);
    return { id: made.id };
  });
}
