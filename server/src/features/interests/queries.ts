import { sql, type Sql } from "../../infrastructure/database";
import { eventMeantBy } from "../eventRules";
import type { Who } from "../members";

// Other features read marks through these. PostgreSQL flattens them, so they cost nothing and keep index-only scans.
// Give a column with its table's alias: sql`e.id`, never sql`id`.

type EventId = string | Sql;

/** A relation of an event's marks: `user_id`, `kind`, `hidden`, `created_at` and the member's traits. */
export function marksOn(eventId: EventId): Sql {
  return sql`(SELECT * FROM event_interests any_mark WHERE any_mark.event_id = ${eventId})`;
}

/** A relation of a member's marks, with `event_id` and the columns of `marksOn`. */
export function marksOf(member: Who): Sql {
  return sql`(SELECT * FROM event_interests any_mark WHERE any_mark.user_id = ${member})`;
}

/** One row with the traits that a mark of this member would carry. */
export function traitsOf(member: Who): Sql {
  return sql`(SELECT * FROM member_traits any_member WHERE any_member.user_id = ${member})`;
}

export function hasMarked(member: Who, eventId: EventId): Sql {
  return sql`EXISTS (SELECT FROM ${marksOf(member)} own_mark WHERE own_mark.event_id = ${eventId})`;
}

export function isGoing(member: Who, eventId: EventId): Sql {
  return sql`EXISTS (
    SELECT FROM ${marksOf(member)} own_mark WHERE own_mark.event_id = ${eventId} AND own_mark.kind = 'going')`;
}

export function hasMarks(eventId: EventId): Sql {
  return sql`EXISTS (SELECT FROM ${marksOn(eventId)} some_mark)`;
}

export function lastMarkedAt(eventId: EventId): Sql {
  return sql`(SELECT max(created_at) FROM event_interests any_mark WHERE any_mark.event_id = ${eventId})`;
}

/** The member removed a hidden mark from this event, so their next one starts hidden. */
export function keepsHiding(member: Who, eventId: EventId): Sql {
  return sql`EXISTS (
    SELECT FROM removed_hidden_marks removed
    WHERE removed.user_id = ${member} AND ${eventMeantBy(sql`removed.event_id`)} = ${eventId})`;
}
