import { PEOPLE_BANDS } from "@meetup/contract";
import { raw, sql, type Sql } from "../../infrastructure/database";
import { isOpen } from "../eventRules";
import { deckOf, type Who } from "../people";
import { lastVisit } from "./visits";

const BAND_OF_COUNT = raw(
  `CASE ${PEOPLE_BANDS.map((band) => `WHEN count(*) >= ${band} THEN ${band}`).join(" ")} ELSE 0 END`,
);

/** The band of who would be in the viewer's deck. The exact count never leaves the database, so nothing can rank by it. */
export function bandToMeet(viewerId: string, eventId: Sql, now: Date): Sql {
  return sql`(
    SELECT ${BAND_OF_COUNT}
    FROM (SELECT FROM ${deckOf(viewerId, eventId, now)} deck LIMIT ${raw(String(PEOPLE_BANDS[0]))}) counted)`;
}

/**
 * A relation of those in a member's deck on `events e` who came since the member's `mark` and their last visit. Whoever
 * was there before is left out, or marking events and comparing counts around a block would find one person.
 */
export function newPeople(member: Who, now: Date): Sql {
  return sql`(
    SELECT * FROM ${deckOf(member, sql`e.id`, now)} deck
    WHERE ${isOpen(sql`e`, now)} AND deck.created_at > greatest(mark.created_at, ${lastVisit(member, sql`e.id`)}))`;
}
