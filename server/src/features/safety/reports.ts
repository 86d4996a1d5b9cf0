import { bounds, type RouteRequest, type routes } from "@meetup/contract";
import { spend, type Allowance } from "../../infrastructure/allowances";
import { sql, type Queries, type Sql, type Transaction } from "../../infrastructure/database";
import { networkOf } from "../../infrastructure/networks";
import { Refusal, refuseField } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { DAY } from "../../infrastructure/time";
import { identityOfMember, lockMembers, spendByIdentity } from "../members";
import { copyMessages, earlierClaims, fileReport, findSameReport, type Filing } from "../moderation";
import { couldHaveSeen, mayGuessAbout, noteWrongGuess, wasDealt } from "../people";
import { isCutOff } from "./contacts";
import { lockTarget, type Target } from "./formerMembers";

type ReportInput = RouteRequest<typeof routes.report>["body"];
type Grounds = { met: boolean; chatIds: string[]; cutOff: boolean };

const { perDay, perNetworkDay, dismissals, dismissalDays } = bounds.underageReports;

const REPORTS: Allowance = {
  name: "reports",
  limit: bounds.reportsPerDay,
  windowMs: DAY,
  message: `You can send at most ${bounds.reportsPerDay} reports a day. You can still block this person.`,
};

const UNDERAGE_REPORTS: Allowance = {
  name: "underage-reports",
  limit: perDay,
  windowMs: DAY,
  message: `You can report at most ${perDay} people a day as underage.`,
};

const NETWORK_UNDERAGE_REPORTS: Allowance = {
  name: "network-underage-reports",
  limit: perNetworkDay,
  windowMs: DAY,
  message: `At most ${perNetworkDay} people a day can be reported as underage from one network.`,
};

/** Chats that are closed, or that either has left, count too. */
function readGrounds(
  tx: Queries,
  reporterId: string,
  { authId, userId, formerId }: Target,
  now: Date,
): Promise<Grounds> {
  const cutOff = isCutOff(identityOfMember(reporterId), authId);
  if (userId === null) {
    return tx.one(sql`
      SELECT true AS met, array_remove(array_agg(conversation_id), NULL) AS "chatIds", ${cutOff} AS "cutOff"
      FROM former_contacts WHERE former_id = ${formerId} AND viewer_id = ${reporterId}`);
  }
  const chats = sql`
    SELECT conversation_id FROM conversation_members mine JOIN conversation_members theirs USING (conversation_id)
    WHERE mine.user_id = ${reporterId} AND theirs.user_id = ${userId}`;
  return tx.one(sql`
    SELECT ARRAY(${chats}) AS "chatIds", ${cutOff} AS "cutOff",
      EXISTS (${chats}) OR ${wasDealt(reporterId, userId)}
        OR EXISTS (SELECT FROM swipes WHERE from_user_id = ${reporterId} AND to_user_id = ${userId})
        OR ${mayGuessAbout(reporterId, userId, now)} AND ${couldHaveSeen(reporterId, userId, now)} AS met`);
}

function writtenBy({ userId, formerId }: Target): Sql {
  return userId
    ? sql`m.sender_id = ${userId}`
    : sql`m.id IN (SELECT message_id FROM former_messages WHERE former_id = ${formerId})`;
}

/** Each refusal names `reason`, which tells a client that the report can still go as `other`. */
async function allowClaimOfUnderage(tx: Queries, filing: Filing, network: string, now: Date): Promise<void> {
  const { aboutTarget, dismissed } = await earlierClaims(tx, filing, now);
  if (aboutTarget) throw refuseField("reason", "You have already reported this person as underage.", "conflict");
  if (dismissed >= dismissals) {
    const message = `${dismissals} of your underage reports were dismissed in the last ${dismissalDays} days.`;
    throw refuseField("reason", message, "rate_limited");
  }
  try {
    await spendByIdentity(tx, UNDERAGE_REPORTS, filing.reporterId, now);
    await spend(tx, NETWORK_UNDERAGE_REPORTS, network, now);
  } catch (error) {
    throw error instanceof Refusal ? refuseField("reason", error.message, error.code) : error;
  }
}

async function fileOnce(tx: Transaction, filing: Filing, cutOff: boolean, network: string, now: Date): Promise<string> {
  const sameId = await findSameReport(tx, filing);
  if (sameId) {
    await copyMessages(tx, sameId, filing);
    return sameId;
  }
  await spendByIdentity(tx, REPORTS, filing.reporterId, now);
  if (filing.reason !== "underage") return fileReport(tx, filing, filing.reason, now);
  await allowClaimOfUnderage(tx, filing, network, now);
  // Else whoever was turned away could hide the one who did it. Limits and reply are the same, so no block shows.
  return fileReport(tx, filing, cutOff ? "other" : "underage", now);
}

export async function report(
  services: Services,
  reporterId: string,
  input: ReportInput,
  ip: string,
): Promise<{ id: string }> {
  const { targetId, reason, messageIds = [] } = input;
  if (targetId === reporterId) throw refuseField("targetId", "You cannot report yourself.");
  const now = services.clock();
  const network = services.keyedHash("network", networkOf(ip));
  const id = await services.db.transaction(async (tx) => {
    const target = await lockTarget(tx, services, reporterId, targetId);
    if (!target) return undefined;
    // Holds the profile still while it is copied.
    if (target.userId) await lockMembers(tx, [target.userId]);
    const { met, chatIds, cutOff } = await readGrounds(tx, reporterId, target, now);
    if (!met) return noteWrongGuess(tx, reporterId, targetId, now);
    const conversationId = input.conversationId ?? null;
    if (conversationId && !chatIds.includes(conversationId)) {
      throw refuseField("conversationId", "You have not been in that chat with this person.", "not_found");
    }
    const about = { ...target, wrote: writtenBy(target) };
    const filing = { reporterId, target: about, reason, note: input.note || null, conversationId, messageIds };
    return fileOnce(tx, filing, cutOff, network, now);
  });
  // The same answer as for an id that never existed, so that it does not tell who is at an event.
  if (!id) throw refuseField("targetId", "You can report only someone you have come across.", "not_found");
  return { id };
}
