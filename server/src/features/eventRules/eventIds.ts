import { sql, type Sql } from "../../infrastructure/database";

/**
 * The event that an id means: itself, or the one that it was merged into. Every id that comes from outside goes
 * through this, since an open screen, a link or a waiting mail may hold an old one.
 */
export function eventMeantBy(id: string | Sql): Sql {
  return sql`coalesce((SELECT event_id FROM event_merges WHERE merged_id = ${id}), ${id})`;
}

/** An event's own id and all that were merged into it, as an array. Its listings have these ids. */
export function idsMeaning(eventId: string | Sql): Sql {
  return sql`(${eventId}::uuid || ARRAY(SELECT merged_id FROM event_merges WHERE event_id = ${eventId}))`;
}
