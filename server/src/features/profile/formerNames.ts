import { bounds } from "@meetup/contract";
import type { Allowance } from "../../infrastructure/allowances";
import { sql, type Queries, type Sql } from "../../infrastructure/database";
import type { Services } from "../../infrastructure/services";
import { DAY, shifted } from "../../infrastructure/time";
import { spendByIdentity, type Who } from "../members";

const RENAMES: Allowance = { name: "renames", limit: 20, windowMs: DAY, message: "At most 20 changes of name a day." };

/** A member's name at a time, or with null the present one. A later name must not reach those who no longer see them. */
export function nameAt(member: Who, time: Sql): Sql {
  return sql`coalesce(
    (SELECT old.display_name FROM former_names old WHERE old.user_id = ${member} AND old.replaced_at >= ${time}
     ORDER BY old.id LIMIT 1),
    (SELECT named.display_name FROM profiles named WHERE named.user_id = ${member}))`;
}

export async function keepFormerName(tx: Queries, userId: string, name: string, now: Date): Promise<void> {
  await spendByIdentity(tx, RENAMES, userId, now);
  await tx.run(sql`INSERT INTO former_names (user_id, display_name, replaced_at) VALUES (${userId}, ${name}, ${now})`);
}

export async function forgetFormerNames({ db, clock }: Services): Promise<void> {
  await db.run(sql`DELETE FROM former_names WHERE replaced_at <= ${shifted(clock(), -bounds.pastMatchDays * DAY)}`);
}
