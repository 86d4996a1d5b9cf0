import { join, sql, type Queries, type Sql } from "../../../infrastructure/database";
import { chatsFollower } from "../../chat";
import { marksFollower } from "../../interests";
import { matchesFollower, swipesFollower } from "../../matching";

export const FOLLOWERS = [marksFollower, swipesFollower, matchesFollower, chatsFollower];

export function isReferredTo(eventId: Sql): Sql {
  const references = FOLLOWERS.map(({ refersTo }) => refersTo(eventId));
  return sql`(${join(references, " OR ")})`;
}

export async function referredToAmong(tx: Queries, eventIds: string[]): Promise<string[]> {
  if (eventIds.length === 0) return [];
  const rows = await tx.many<{ id: string }>(
    sql`SELECT id FROM unnest(${eventIds}::uuid[]) given (id) WHERE ${isReferredTo(sql`given.id`)}`,
  );
  return rows.map(({ id }) => id);
}
