import { sql, type Queries } from "../../infrastructure/database";
import type { KeyedHash } from "../../infrastructure/secrets";
import type { Services } from "../../infrastructure/services";
import { lockIdentity, lockIdentityOf } from "../members";
import { contacts, isCutOff, pastMatchCutoff } from "./contacts";

/** Someone to report or block: a member, or a deleted account by the id that stands in for it. */
export type Target = { authId: string } & ({ userId: string; formerId: null } | { userId: null; formerId: string });

// The old id is stored nowhere, yet a form that was opened before the deletion still finds its target.
function standInId(keyedHash: KeyedHash, userId: string): string {
  return Buffer.from(keyedHash("former member", userId), "base64url").toString("hex", 0, 16);
}

/** Takes `lockIdentity` on whom an id means. A deleted account is found only by those who met it. */
export async function lockTarget(
  tx: Queries,
  { keyedHash, clock }: Services,
  viewerId: string,
  givenId: string,
): Promise<Target | undefined> {
  const member = await lockIdentityOf(tx, givenId);
  if (member) return { authId: member.authId, userId: givenId, formerId: null };
  const former = await tx.maybe<{ formerId: string; authId: string }>(sql`
    SELECT id AS "formerId", auth_id AS "authId" FROM former_members
    WHERE id IN (${givenId}, ${standInId(keyedHash, givenId)}) AND deleted_at > ${pastMatchCutoff(clock())}
      AND EXISTS (SELECT FROM former_contacts WHERE former_id = id AND viewer_id = ${viewerId})`);
  if (!former) return undefined;
  await lockIdentity(tx, former.authId);
  return { ...former, userId: null };
}

/** For a deletion, while the account's rows are still there: keeps what those who met it need to report and block it. */
export async function keepReportable(
  tx: Queries,
  keyedHash: KeyedHash,
  { userId, authId }: { userId: string; authId: string },
  now: Date,
): Promise<void> {
  const formerId = standInId(keyedHash, userId);
  await tx.run(sql`
    WITH met AS (
      SELECT viewer_id, conversation_id, display_name, coalesce(ended_at, ${now}) AS ended_at
      FROM ${contacts()} contact WHERE other_id = ${userId} AND coalesce(ended_at, ${now}) > ${pastMatchCutoff(now)}
      UNION ALL
      SELECT viewer_id, NULL, NULL, ${now} FROM (
        SELECT viewer_id FROM dealt_cards WHERE person_id = ${userId}
        UNION SELECT from_user_id FROM swipes WHERE to_user_id = ${userId}) saw_card),
    kept AS (
      INSERT INTO former_members (id, auth_id, deleted_at) SELECT ${formerId}, ${authId}, ${now} WHERE EXISTS (SELECT FROM met)),
    written AS (
      INSERT INTO former_messages (message_id, former_id)
      SELECT id, ${formerId} FROM messages WHERE sender_id = ${userId} AND conversation_id IN (SELECT conversation_id FROM met))
    INSERT INTO former_contacts (former_id, viewer_id, conversation_id, display_name, ended_at, cut_off, turned_away)
    SELECT ${formerId}, viewer_id, conversation_id, display_name, ended_at, ${isCutOff(sql`users.auth_id`, authId)},
           conversation_id IS NOT NULL AND ${isCutOff(authId, sql`users.auth_id`)}
    FROM met JOIN users ON users.id = met.viewer_id FOR KEY SHARE OF users`);
}

export async function forgetFormerMembers({ db, clock }: Services): Promise<void> {
  await db.run(sql`DELETE FROM former_members WHERE deleted_at <= ${pastMatchCutoff(clock())}`);
}
