import { sql, type Queries } from "../../infrastructure/database";

/**
 * Whatever changes how a member stands to others locks their `users` row: marks, swipes, unmatches and
 * blocks by this call; suspension and deletion by writing the row. Only `lockIdentity` comes before it.
 */
export async function lockMembers(tx: Queries, userIds: readonly string[]): Promise<void> {
  await tx.run(sql`SELECT FROM users WHERE id = ANY (${userIds}) ORDER BY id FOR NO KEY UPDATE`);
}
