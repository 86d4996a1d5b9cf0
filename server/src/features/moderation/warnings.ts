import type { Warning } from "@meetup/contract";
import { sql, type Queries } from "../../infrastructure/database";
import { Refusal } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { announceAccountChange } from "../members";

export function pendingWarnings(db: Queries, userId: string): Promise<Warning[]> {
  return db.many<Warning>(sql`
    SELECT id, reason, created_at AS "createdAt" FROM warnings
    WHERE user_id = ${userId} AND acknowledged_at IS NULL ORDER BY created_at, id`);
}

export async function acknowledgeWarning({ db, clock }: Services, userId: string, id: string): Promise<void> {
  await db.transaction(async (tx) => {
    const found = await tx.run(sql`
      UPDATE warnings SET acknowledged_at = coalesce(acknowledged_at, ${clock()}) WHERE id = ${id} AND user_id = ${userId}`);
    if (!found) throw new Refusal("not_found", "There is no such warning.");
    announceAccountChange(tx, userId);
  });
}
