import { sql, type Queries, type Sql } from "../../infrastructure/database";

/** What members made on events, which follows them through a merge and back. The catalogue calls it. */
export type Follower = {
  merge: (tx: Queries, fromId: string, intoId: string) => Promise<unknown>;
  /** Returns to `toId` what was made on any of `madeOnIds`. What was made on `fromId` since the merge stays. */
  part: (tx: Queries, fromId: string, toId: string, madeOnIds: string[]) => Promise<unknown>;
  /** Whether anything still needs this event. */
  refersTo: (eventId: Sql) => Sql;
};

/** For a table with `event_id`, and `made_on`, which is null until a merge moves the row. */
export function followerOn(table: Sql): Follower {
  return {
    merge: (tx, fromId, intoId) =>
      tx.run(sql`
        UPDATE ${table} SET event_id = ${intoId}, made_on = coalesce(made_on, event_id) WHERE event_id = ${fromId}`),
    part: (tx, fromId, toId, madeOnIds) =>
      tx.run(sql`UPDATE ${table} SET event_id = ${toId} WHERE event_id = ${fromId} AND made_on = ANY (${madeOnIds})`),
    refersTo: (eventId) => sql`EXISTS (SELECT FROM ${table} referrer WHERE referrer.event_id = ${eventId})`,
  };
}
