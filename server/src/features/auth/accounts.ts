import { sql, type Queries } from "../../infrastructure/database";
import type { KeyedHash } from "../../infrastructure/secrets";
import { inheritBlocks } from "../safety";
import { identityOf, lockIdentity, refusalFor, requireWelcomeIdentity } from "./identities";

/** The id of the address's account, which is created if it is new. Refuses an underage or suspended identity. */
export async function admit(tx: Queries, keyedHash: KeyedHash, email: string, now: Date): Promise<string> {
  const authId = identityOf(keyedHash, email);
  await lockIdentity(tx, authId);
  await requireWelcomeIdentity(tx, authId);
  const user = await tx.one<{ id: string; status: string }>(sql`
    INSERT INTO users (auth_id, email, created_at) VALUES (${authId}, ${email}, ${now})
    ON CONFLICT (email) DO UPDATE SET email = excluded.email
    RETURNING id, status`);
  if (user.status === "suspended") throw refusalFor("suspended");
  await tx.run(sql`INSERT INTO notification_prefs (user_id) VALUES (${user.id}) ON CONFLICT DO NOTHING`);
  await inheritBlocks(tx, authId, user.id);
  return user.id;
}
