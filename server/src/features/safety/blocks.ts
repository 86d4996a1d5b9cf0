import { DELETED_USER, type BlockedMember, type Paged } from "@meetup/contract";
import { sql, type Queries, type Sql, type Transaction } from "../../infrastructure/database";
import { pageByOffset } from "../../infrastructure/paging";
import { refuseField } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { closeDirectConversation, separateInGroups, withholdFromBlocker } from "../chat";
import { endMatchBetween } from "../matching";
import { accountsOf, lockIdentity, lockMembers } from "../members";
import { mayViewProfile } from "../people";
import { nameAt } from "../profile";
import { contacts } from "./contacts";
import { lockTarget } from "./formerMembers";

const BLOCKS_PER_PAGE = 100;

export function listBlocks({ db }: Services, blockerId: string, cursor?: string): Promise<Paged<BlockedMember>> {
  const query = sql`
    SELECT coalesce(blocked_id, id) AS id, coalesce(display_name, ${DELETED_USER}) AS "displayName"
    FROM blocked_identities WHERE blocker_id = ${blockerId} ORDER BY created_at DESC, id`;
  return pageByOffset(db, query, BLOCKS_PER_PAGE, cursor);
}

/** The name that the blocker last saw: one chosen since would be a message that got past the block. */
function nameLastSeen(blockerId: string, userId: string, now: Date): Sql {
  const blockedAt = sql`(SELECT created_at FROM blocks WHERE blocker_id = ${userId} AND blocked_id = ${blockerId})`;
  return sql`coalesce(
    (SELECT display_name FROM ${contacts()} contact
     WHERE viewer_id = ${blockerId} AND other_id = ${userId} AND NOT ${mayViewProfile(blockerId, userId, now)}
     ORDER BY lost_at DESC LIMIT 1),
    ${nameAt(userId, blockedAt)})`;
}

/** A deleted account's chat and group messages stay to be read, until a block takes them away like anyone's. */
async function separateFromFormer(tx: Transaction, blockerId: string, authId: string, now: Date): Promise<void> {
  const chats = await tx.many<{ matchId: string }>(sql`
    SELECT c.match_id AS "matchId"
    FROM former_members former JOIN former_contacts ON former_id = former.id JOIN conversations c ON c.id = conversation_id
    WHERE viewer_id = ${blockerId} AND former.auth_id = ${authId} AND c.type = 'direct'`);
  for (const { matchId } of chats) await closeDirectConversation(tx, matchId, now);
  const written = sql`
    SELECT message_id FROM former_messages JOIN former_contacts USING (former_id) JOIN former_members ON id = former_id
    WHERE viewer_id = ${blockerId} AND auth_id = ${authId}`;
  await withholdFromBlocker(tx, blockerId, written);
}

/** Blocks the person and not only this account: their `+tag` accounts too, and any that they make later. */
export async function block(services: Services, blockerId: string, givenId: string): Promise<void> {
  if (givenId === blockerId) throw refuseField("userId", "You cannot block yourself.");
  const now = services.clock();
  await services.db.transaction(async (tx) => {
    const target = await lockTarget(tx, services, blockerId, givenId);
    if (!target) throw refuseField("userId", "This account no longer exists.", "not_found");
    const { authId, userId } = target;
    const accountIds = (await accountsOf(tx, authId)).filter((id) => id !== blockerId);
    await lockMembers(tx, [blockerId, ...accountIds]);
    await tx.run(sql`
      INSERT INTO blocked_identities (blocker_id, auth_id, blocked_id, display_name, created_at)
      VALUES (${blockerId}, ${authId}, ${userId}, ${userId && nameLastSeen(blockerId, userId, now)}, ${now})
      ON CONFLICT DO NOTHING`);
    for (const id of accountIds) {
      const added = await tx.run(sql`
        INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES (${blockerId}, ${id}, ${now}) ON CONFLICT DO NOTHING`);
      if (!added) continue;
      await endMatchBetween(tx, blockerId, id, now);
      await separateInGroups(tx, blockerId, id, now);
    }
    await separateFromFormer(tx, blockerId, authId, now);
  });
}

/** `listedId` is from the Blocked list, or any account of the person. Restores no like, match or group. */
export async function unblock({ db }: Services, blockerId: string, listedId: string): Promise<void> {
  await db.transaction(async (tx) => {
    const listed = await tx.maybe<{ authId: string }>(sql`
      SELECT auth_id AS "authId" FROM blocked_identities
      WHERE blocker_id = ${blockerId} AND (id = ${listedId} OR auth_id = (SELECT auth_id FROM users WHERE id = ${listedId}))`);
    if (!listed) return;
    await lockIdentity(tx, listed.authId);
    await tx.run(sql`DELETE FROM blocked_identities WHERE blocker_id = ${blockerId} AND auth_id = ${listed.authId}`);
    await tx.run(sql`
      DELETE FROM blocks USING users WHERE blocker_id = ${blockerId} AND blocked_id = users.id AND auth_id = ${listed.authId}`);
  });
}

/** Applies others' blocks of an identity to a new account of it. The caller holds `lockIdentity`. */
export async function inheritBlocks(tx: Queries, authId: string, userId: string): Promise<void> {
  await tx.run(sql`
    INSERT INTO blocks (blocker_id, blocked_id, created_at)
    SELECT blocker.id, ${userId}, b.created_at FROM blocked_identities b JOIN users blocker ON blocker.id = b.blocker_id
    WHERE b.auth_id = ${authId} AND blocker.id <> ${userId} FOR KEY SHARE OF blocker
    ON CONFLICT DO NOTHING`);
}

/** For a deletion: others' Blocked lists keep the entry and lose the name. */
export async function anonymiseBlocks(tx: Queries, userId: string): Promise<void> {
  await tx.run(sql`UPDATE blocked_identities SET display_name = NULL WHERE blocked_id = ${userId}`);
}
