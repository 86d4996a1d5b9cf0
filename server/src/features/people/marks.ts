import { sql, type Sql } from "../../infrastructure/database";
import { utcDate } from "../../infrastructure/time";

/** The alias of a mark, which carries a copy of its member's status, traits and preferences. */
export type Mark = Sql;

/** Whether one member's "show me" and age range take in another. */
export function preferencesFit(seeker: Mark, sought: Mark, now: Date): Sql {
  const today = Number(utcDate(now).replaceAll("-", ""));
  return sql`(${seeker}.sought_bits & ${sought}.gender_bits <> 0
    AND (${today}::integer - ${sought}.born) / 10000 BETWEEN ${seeker}.min_age AND ${seeker}.max_age)`;
}

/** The other is active, and does not hide from the viewer. Both marks are on one event. */
export function showsTo(viewer: Mark, other: Mark, now: Date): Sql {
  return sql`(${other}.active AND ${other}.has_photo AND ${notHiding(viewer, other, now)})`;
}

/** Neither of the two ways to hide keeps the other from the viewer. A like lifts a hidden mark on every event. */
export function notHiding(viewer: Mark, other: Mark, now: Date): Sql {
  // An unset gender has every bit, so only "everyone" covers it.
  const sought = sql`${viewer}.gender_bits & ${other}.sought_bits = ${viewer}.gender_bits AND ${preferencesFit(other, viewer, now)}`;
  return sql`((NOT ${other}.selective OR ${sought})
    AND (NOT ${other}.hidden OR ${other}.user_id IN (
      SELECT from_user_id FROM swipes WHERE to_user_id = ${viewer}.user_id AND decision = 'like')))`;
}
