import type { Role } from "@meetup/contract";
import { sql, type Queries, type Transaction } from "../../infrastructure/database";

type Status = "active" | "suspended";

async function idsOf(rows: Promise<{ id: string }[]>): Promise<string[]> {
  return (await rows).map(({ id }) => id);
}

/** Has each of the member's phones fetch the account again. */
export function announceAccountChange(tx: Transaction, userId: string): void {
  tx.announce([userId], { type: "account:changed", data: {} });
}

/** The address's account, which is created if it is new. */
export function createAccount(
  tx: Queries,
  { authId, email }: { authId: string; email: string },
  now: Date,
): Promise<{ id: string; status: Status }> {
  return tx.one(sql`
    INSERT INTO users (auth_id, email, created_at) VALUES (${authId}, ${email}, ${now})
    ON CONFLICT (email) DO UPDATE SET email = excluded.email
    RETURNING id, status`);
}

export function accountsOf(db: Queries, authId: string): Promise<string[]> {
  return idsOf(db.many(sql`SELECT id FROM users WHERE auth_id = ${authId} ORDER BY id`));
}

export async function storeBirthDate(tx: Queries, userId: string, birthDate: string, now: Date): Promise<void> {
  await tx.run(sql`UPDATE users SET birth_date = ${birthDate}, terms_accepted_at = ${now} WHERE id = ${userId}`);
}

/** Anyone who has the reviewers' code may hold this account's tokens, so it can never be a moderator's. */
export async function reserveForStoreReview(tx: Queries, userId: string): Promise<void> {
  await tx.run(sql`UPDATE users SET for_store_review = true, role = 'member' WHERE id = ${userId}`);
}

/** Resolves to the role that the account now has, or to nothing when no account has the address. */
export async function setRole(db: Queries, email: string, role: Role): Promise<Role | undefined> {
  const account = await db.maybe<{ role: Role }>(sql`
    UPDATE users SET role = CASE WHEN for_store_review THEN 'member' ELSE ${role} END WHERE email = ${email}
    RETURNING role`);
  return account?.role;
}

/** For every account of the identity. Resolves to those that changed. */
export function setStatus(tx: Queries, authId: string, status: Status): Promise<string[]> {
  return idsOf(
    tx.many(sql`UPDATE users SET status = ${status} WHERE auth_id = ${authId} AND status <> ${status} RETURNING id`),
  );
}

/** For every account of the identity. Resolves to those that changed. */
export function setUnderReview(tx: Queries, authId: string, underReview: boolean): Promise<string[]> {
  return idsOf(
    tx.many(sql`
      UPDATE users SET under_review = ${underReview} WHERE auth_id = ${authId} AND under_review <> ${underReview}
      RETURNING id`),
  );
}

/** Foreign keys take the member's other rows with it, or clear the id from those that stay. */
export async function removeAccount(tx: Queries, userId: string): Promise<void> {
  await tx.run(sql`DELETE FROM users WHERE id = ${userId}`);
}
