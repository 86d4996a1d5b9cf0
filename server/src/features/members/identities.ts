import { spend, type Allowance } from "../../infrastructure/allowances";
import { sql, type Queries, type Sql } from "../../infrastructure/database";
import { Refusal } from "../../infrastructure/refusal";
import type { KeyedHash } from "../../infrastructure/secrets";

/** A member's id: a value, or a column such as sql`m.user_a`. */
export type Who = string | Sql;

type RefusalReason = "underage" | "suspended";

/** One identity for every `+tag` of an address, which cannot be turned back into the address. */
export function identityOf(keyedHash: KeyedHash, email: string): string {
  return keyedHash("identity", email.replace(/\+[^@]*@/, "@"));
}

export function identityOfMember(member: Who): Sql {
  return sql`(SELECT identified.auth_id FROM users identified WHERE identified.id = ${member})`;
}

/**
 * Counts against the member's identity, so that neither a `+tag` nor a new account brings a new allowance. Resolves to
 * that identity.
 */
export async function spendByIdentity(
  db: Queries,
  allowance: Allowance,
  userId: string,
  now: Date,
  uses = 1,
): Promise<string> {
  const { authId } = await db.one<{ authId: string | null }>(sql`SELECT ${identityOfMember(userId)} AS "authId"`);
  if (!authId) throw new Refusal("unauthenticated", "Sign in to continue.");
  await spend(db, allowance, authId, now, uses);
  return authId;
}

/** Sign-ups, blocks, reports, moderation and deletion of one person wait for each other. Take it before any other lock. */
export async function lockIdentity(tx: Queries, authId: string): Promise<void> {
  await tx.run(sql`SELECT pg_advisory_xact_lock(hashtextextended(${authId}, 0))`);
}

/** `lockIdentity` by account. Resolves to nothing if the account is gone once the lock is taken. */
export async function lockIdentityOf(
  tx: Queries,
  userId: string,
): Promise<{ authId: string; email: string } | undefined> {
  const find = sql`SELECT auth_id AS "authId", email FROM users WHERE id = ${userId}`;
  const user = await tx.maybe<{ authId: string }>(find);
  if (!user) return undefined;
  await lockIdentity(tx, user.authId);
  return tx.maybe(find);
}

export function refusalFor(reason: RefusalReason): Refusal {
  return reason === "underage"
    ? new Refusal("underage", "You must be 18 or older to use this app.")
    : new Refusal("suspended", "This account is suspended.");
}

export async function refuseIdentity(db: Queries, authId: string, reason: RefusalReason, now: Date): Promise<void> {
  await db.run(sql`
    INSERT INTO refused_identities (auth_id, reason, created_at) VALUES (${authId}, ${reason}, ${now})
    ON CONFLICT DO NOTHING`);
}

export async function requireWelcomeIdentity(db: Queries, authId: string): Promise<void> {
  const refused = await db.maybe<{ reason: RefusalReason }>(
    sql`SELECT reason FROM refused_identities WHERE auth_id = ${authId}`,
  );
  if (refused) throw refusalFor(refused.reason);
}

export async function welcomeIdentityBack(db: Queries, authId: string): Promise<void> {
  await db.run(sql`DELETE FROM refused_identities WHERE auth_id = ${authId} AND reason = 'suspended'`);
}
