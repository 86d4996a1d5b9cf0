import { bounds, photoUrl, type Person } from "@meetup/contract";
import { sql, type Sql } from "../../infrastructure/database";
import { Refusal } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { utcDate } from "../../infrastructure/time";
import type { Who } from "../members";
import { mayViewProfile } from "./visibility";

/** Of a `users` row. Never under 18: the member's own date, which let them in, can be ahead of the server's. */
export function ageOf(user: Sql, now: Date): Sql {
  return sql`greatest(
    date_part('year', age(${utcDate(now)}::timestamp, ${user}.birth_date::timestamp)), ${bounds.adultAge}::integer)`;
}

/** The contract's `Person` as one JSON value, or null for a deleted member. It does not check `maySee`. */
export function personJson(viewer: Who, other: Who, now: Date): Sql {
  return sql`(
    SELECT json_build_object(
      'id', shown.user_id, 'displayName', shown.display_name, 'bio', shown.bio, 'tags', shown.tags,
      'age', ${ageOf(sql`shown_user`, now)},
      'photos', ARRAY(SELECT ${photoUrl("")} || photo_id FROM unnest(shown.photo_ids) photo_id),
      'sharedTags', ARRAY(
        SELECT tag FROM unnest(shown.tags) tag
        WHERE tag = ANY ((SELECT own.tags FROM profiles own WHERE own.user_id = ${viewer})::text[])))
    FROM profiles shown JOIN users shown_user ON shown_user.id = shown.user_id
    WHERE shown.user_id = ${other})`;
}

export async function readPerson({ db, clock }: Services, viewerId: string, otherId: string): Promise<Person> {
  const now = clock();
  const row = await db.maybe<{ person: Person }>(sql`
    SELECT ${personJson(viewerId, otherId, now)} AS person WHERE ${mayViewProfile(viewerId, otherId, now)}`);
  if (!row) throw new Refusal("not_found", "This profile is not available.");
  return row.person;
}
