import type { Removal, Warning } from "@meetup/contract";
import { sql, type Queries, type Transaction } from "../../infrastructure/database";
import { Refusal } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { accountsOf, announceAccountChange, identityOfMember } from "../members";
import type { Grounds } from "./accountStatus";

/** A warning is for the identity: it waits for a deleted account's successor too. */
export async function warn(tx: Transaction, { id, authId, reason }: Grounds, now: Date): Promise<void> {
  await tx.run(sql`
    INSERT INTO warnings (auth_id, report_id, reason, created_at) VALUES (${authId}, ${id}, ${reason}, ${now})
    ON CONFLICT DO NOTHING`);
  for (const userId of await accountsOf(tx, authId)) announceAccountChange(tx, userId);
}

export function pendingWarnings(db: Queries, userId: string): Promise<Warning[]> {
  return db.many<Warning>(sql`
    SELECT id, reason, created_at AS "createdAt" FROM warnings
    WHERE auth_id = ${identityOfMember(userId)} AND acknowledged_at IS NULL ORDER BY created_at, id`);
}

export async function acknowledgeWarning({ db, clock }: Services, userId: string, id: string): Promise<void> {
  await db.transaction(async (tx) => {
    const found = await tx.run(sql`
      UPDATE warnings SET acknowledged_at = coalesce(acknowledged_at, ${clock()})
      WHERE id = ${id} AND auth_id = ${identityOfMember(userId)}`);
    if (!found) throw new Refusal("not_found", "There is no such warning.");
    announceAccountChange(tx, userId);
  });
}

export async function tellOfRemoval(
  tx: Transaction,
  userId: string,
  { kind, text }: Pick<Removal, "kind" | "text">,
  now: Date,
): Promise<void> {
  await tx.run(
    sql`INSERT INTO removal_notices (user_id, kind, text, created_at) VALUES (${userId}, ${kind}, ${text}, ${now})`,
  );
  announceAccountChange(tx, userId);
}

export function pendingRemovals(db: Queries, userId: string): Promise<Removal[]> {
  return db.many<Removal>(sql`
    SELECT id, kind, text, created_at AS "createdAt" FROM removal_notices WHERE user_id = ${userId} ORDER BY created_at, id`);
}

export async function acknowledgeRemoval({ db }: Services, userId: string, id: string): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.run(sql`DELETE FROM removal_notices WHERE id = ${id} AND user_id = ${userId}`);
    announceAccountChange(tx, userId);
  });
}
