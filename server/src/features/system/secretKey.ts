import { sql, type Queries } from "../../infrastructure/database";
import type { KeyedHash } from "../../infrastructure/secrets";
import { identityOf } from "../members";

export class WrongSecretKey extends Error {
  constructor() {
    super(
      "SECRET_KEY is not the key that this database was made with. With another key, suspensions, age refusals and " +
        "blocks would be forgotten. Set the original one. If it is lost, see docs/operating.md.",
    );
  }
}

/** A database that has no hash of its key yet still has identities that were made with it. */
async function madeTheIdentities(db: Queries, keyedHash: KeyedHash): Promise<boolean> {
  const newest = await db.many<{ email: string; authId: string }>(
    sql`SELECT email, auth_id AS "authId" FROM users ORDER BY created_at DESC LIMIT 100`,
  );
  return newest.length === 0 || newest.some(({ email, authId }) => identityOf(keyedHash, email) === authId);
}

/** The first key that a database meets is its key for good. */
export async function requireSameSecretKey(db: Queries, keyedHash: KeyedHash): Promise<void> {
  const isRecorded = await db.maybe(sql`SELECT FROM installation`);
  if (!isRecorded && !(await madeTheIdentities(db, keyedHash))) throw new WrongSecretKey();
  const keyHash = keyedHash("installation", "");
  const stored = await db.one<{ keyHash: string }>(sql`
    INSERT INTO installation (key_hash) VALUES (${keyHash})
    ON CONFLICT (only_row) DO UPDATE SET key_hash = coalesce(installation.key_hash, excluded.key_hash)
    RETURNING key_hash AS "keyHash"`);
  if (stored.keyHash !== keyHash) throw new WrongSecretKey();
}
