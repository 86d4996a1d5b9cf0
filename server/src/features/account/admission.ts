import type { Transaction } from "../../infrastructure/database";
import type { KeyedHash } from "../../infrastructure/secrets";
import { createAccount, identityOf, lockIdentity, refusalFor, requireWelcomeIdentity } from "../members";
import { updateReview } from "../moderation";
import { createPrefs } from "../notifications";
import { inheritBlocks } from "../safety";

/** The id of the address's account, which starts with what hangs on its identity if it is new. Refuses an underage or suspended identity. */
export async function admit(tx: Transaction, keyedHash: KeyedHash, email: string, now: Date): Promise<string> {
  const authId = identityOf(keyedHash, email);
  await lockIdentity(tx, authId);
  await requireWelcomeIdentity(tx, authId);
  const user = await createAccount(tx, { authId, email }, now);
  if (user.status === "suspended") throw refusalFor("suspended");
  await createPrefs(tx, user.id);
  await inheritBlocks(tx, authId, user.id);
  await updateReview(tx, authId);
  return user.id;
}
