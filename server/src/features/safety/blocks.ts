import { DELETED_USER, type BlockedMember, type Paged } from "@meetup/contract";
import { sql, type Queries } from "../../infrastructure/database";
import { pageByOffset } from "../../infrastructure/paging";
import { refuseField } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { lockIdentity, lockIdentityOf } from "../members";
import { separateInGroups } from "../chat";
import { endMatchBetween, lockPair } from "../matching";

const BLOCKS_PER_PAGE = 100;

export function listBlocks({ db }: Services, blockerId: string, cursor?: string): Promise<Paged<BlockedMember>> {
  const query = sql`
    SELECT coalesce(blocked_id, id) AS id, coalesce(display_name, ${DELETED_USER}) AS "displayName"
    FROM blocked_identities WHERE blocker_id = ${blockerId} ORDER BY created_at DESC, id`;
  return pageByOffset(db, query, BLOCKS_PER_PAGE, cursor);
}

/** Blocks the person and not only this account: their `+tag` accounts too, and any that they make later. */
export async function block({ db, clock }: Services, blockerId: string, userId: string): Promise<void> {
  if (userId === blockerId) throw refuseField("userId", "You cannot block yourself.");
  const now = clock();
  await db.transaction(async (tx) => {
    const target = await lockIdentityOf(tx, userId);
    if (!target) throw refuseField("userId", "This account no longer exists.", "not_found");
    const accounts = await tx.many<{ id: string }>(
      sql`SELECT id FROM users WHERE auth_id = ${target.authId} AND id <> ${blockerId} ORDER BY id`,
    );
    for (const { id } of accounts) {
      await lockPair(tx, blockerId, id);
      const added = await tx.run(sql`
        INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES (${blockerId}, ${id}, ${now}) ON CONFLICT DO NOTHING`);
      if (!added) continue;
      await endMatchBetween(tx, blockerId, id, now);
      await separateInGroups(tx, blockerId, id, now);
    }
    await tx.run(sql`
      INSERT INTO blocked_identities (blocker_id, auth_id, blocked_id, display_name, created_at)
      VALUES (${blockerId}, ${target.authId}, ${userId}, (SELECT display_name FROM profiles WHERE user_id = ${userId}), ${now})
      ON CONFLICT DO NOTHING`);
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
