import { sql, type Sql } from "../../infrastructure/database";
import { isoInstant } from "../../infrastructure/sqlJson";

/** The contract's `EventBrief` as one JSON value, or null without such an event. */
export function eventBriefJson(eventId: Sql): Sql {
  return sql`(
    SELECT json_build_object(
      'id', brief.id, 'title', brief.title, 'startsAt', ${isoInstant(sql`brief.starts_at`)},
      'utcOffsetMinutes', brief.utc_offset_minutes, 'hasTime', brief.has_time,
      'venueName', brief.venue_name, 'status', brief.status)
    FROM events brief WHERE brief.id = ${eventId})`;
}
