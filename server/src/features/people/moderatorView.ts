import { bounds } from "@meetup/contract";
import { sql, type Sql } from "../../infrastructure/database";
import { DAY, shifted } from "../../infrastructure/time";

// These are conditions on a `photos` row, by its alias.

export function isEvidence(photo: Sql): Sql {
  return sql`EXISTS (SELECT FROM report_photos WHERE photo_id = ${photo}.id)`;
}

export function isNewPhoto(photo: Sql, now: Date): Sql {
  return sql`(${photo}.in_profile AND ${photo}.user_id IS NOT NULL
    AND ${photo}.created_at > ${shifted(now, -bounds.newPhotoDays * DAY)})`;
}

/** A moderator sees new photos, a report's copies, and the profile of a reported member. */
export function moderatorMaySee(photo: Sql, now: Date): Sql {
  return sql`(${isNewPhoto(photo, now)} OR ${isEvidence(photo)} OR ${photo}.in_profile
    AND EXISTS (SELECT FROM reports WHERE target_id = ${photo}.user_id AND status <> 'dismissed'))`;
}
