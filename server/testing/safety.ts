import { routes, type ErrorReply, type ModeratorAction, type ReportReason } from "@meetup/contract";
import { setRole } from "../src/features/members";
import { sql } from "../src/infrastructure/database";
import { say } from "./chats";
import { matchUp } from "./matching";
import type { MemberOptions, TestMember } from "./members";
import type { TestServer } from "./testServer";

export async function addModerator(server: TestServer, options?: MemberOptions) {
  const moderator = await server.addMember({ displayName: "Sample Moderator", ...options });
  await setRole(server.db, moderator.email, "moderator");
  return moderator;
}

export function block(blocker: TestMember, blocked: { id: string }) {
  return blocker.call(routes.block, { params: { userId: blocked.id } });
}

export function unblock(blocker: TestMember, blocked: { id: string }) {
  return blocker.call(routes.unblock, { params: { userId: blocked.id } });
}

type Details = { reason?: ReportReason; note?: string; conversationId?: string };

/** Resolves to the report's id. */
export async function report(reporter: TestMember, target: { id: string }, details: Details = {}) {
  return (await reporter.call(routes.report, { body: { targetId: target.id, reason: "harassment", ...details } })).id;
}

export function act(moderator: TestMember, reportId: string, body: ModeratorAction) {
  return moderator.call(routes.actOnReport, { params: { id: reportId }, body });
}

/** Suspends through the API, from a report that needs no reporter. */
export async function suspend(server: TestServer, moderator: TestMember, target: { id: string }) {
  const { id } = await server.db.one<{ id: string }>(sql`
    INSERT INTO reports (target_id, target_auth_id, reason, created_at)
    SELECT id, auth_id, 'spam', ${server.services.clock()} FROM users WHERE id = ${target.id} RETURNING id`);
  await act(moderator, id, { action: "suspend" });
}

/** Lifts every hide and suspension. */
export async function liftAll(moderator: TestMember) {
  for (const { id } of (await moderator.call(routes.listRestrictions)).items) {
    await moderator.call(routes.liftRestriction, { params: { id } });
  }
}

/** Ada and Ben have matched at an event, and there is a moderator. */
export async function matchedPair(server: TestServer) {
  const [ada, ben, moderator, eventId] = await Promise.all([
    server.addMember({ displayName: "Ada", email: "ada@example.org" }),
    server.addMember({ displayName: "Ben", email: "ben@example.org", bio: "Plays the tuba." }),
    addModerator(server, { email: "moderator@example.org" }),
    server.addEvent(),
  ]);
  const inBerlin = { body: { mode: "city", cityId: "berlin" } } as const;
  await Promise.all([ada, ben, moderator].map((member) => member.call(routes.saveLocation, inBerlin)));
  const { id: matchId, conversationId } = await matchUp(ada, ben, eventId);
  return { ada, ben, moderator, eventId, matchId, conversationId };
}

/** Sends messages over a socket of its own, each after the last is stored. Resolves to their ids. */
export async function write(sender: TestMember, conversationId: string, ...texts: string[]) {
  const device = await sender.connect();
  const ids: string[] = [];
  for (const text of texts) ids.push((await say(device, conversationId, text)).id);
  device.socket.close();
  return ids;
}

/** The answer to a whole sign-in by e-mailed code. */
export async function trySignIn({ stranger, mailbox }: TestServer, email: string) {
  await stranger.call(routes.requestCode, { body: { email } });
  const response = await stranger.send(routes.verifyCode, { body: { email, code: mailbox.codeFor(email) } });
  return response.ok ? "signed in" : ((await response.json()) as ErrorReply).error.code;
}
