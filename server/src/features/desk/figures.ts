import type { Counts, Figures } from "@meetup/contract";
import { sql } from "../../infrastructure/database";
import type { Services } from "../../infrastructure/services";
import { DAY, shifted, utcDate } from "../../infrastructure/time";
import { pastCutoff } from "../eventRules";
import { marksOf, marksOn } from "../interests";
import { ME, notBlocked, preferencesFit, showsTo, THEM } from "../people";

const WEEKS_SHOWN = 12;

type Tally = { week: string; figure: keyof Counts | "left"; count: number };

function sumOf(tallies: Tally[], wanted: Tally["figure"]): number {
  return tallies.reduce((sum, { figure, count }) => sum + (figure === wanted ? count : 0), 0);
}

function countsIn(tallies: Tally[]): Counts {
  return {
    signUps: sumOf(tallies, "signUps"),
    profiles: sumOf(tallies, "profiles"),
    marks: sumOf(tallies, "marks"),
    marksWithPeople: sumOf(tallies, "marksWithPeople"),
    matches: sumOf(tallies, "matches"),
    firstMessages: sumOf(tallies, "firstMessages"),
  };
}

export async function readFigures({ db, clock }: Services): Promise<Figures> {
  const tallies = await db.many<Tally>(
    sql`SELECT week, figure, sum(count) AS count FROM tallies GROUP BY week, figure`,
  );
  const daysSinceMonday = (clock().getUTCDay() + 6) % 7;
  const weeks = Array.from({ length: WEEKS_SHOWN }, (_, weeksAgo) => {
    const week = utcDate(shifted(clock(), -(daysSinceMonday + 7 * weeksAgo) * DAY));
    return { week, ...countsIn(tallies.filter((tally) => tally.week === week)) };
  });
  return { ...countsIn(tallies), members: sumOf(tallies, "profiles") - sumOf(tallies, "left"), weeks: weeks.reverse() };
}

/**
 * Counts each mark whose deck has got its first person, in the week of the mark, and folds the tallies. Swipes are left
 * out of the rule: a deck that a member has been through was not empty.
 */
export async function settleFigures({ db, clock }: Services): Promise<void> {
  const now = clock();
  await db.run(sql`
    WITH judged AS MATERIALIZED (
           SELECT lone.user_id, lone.event_id, me.created_at,
                  (SELECT starts_at <= ${pastCutoff(now)} FROM events WHERE id = lone.event_id) AS is_over,
                  EXISTS (SELECT FROM ${marksOn(sql`lone.event_id`)} them
                          WHERE them.user_id <> me.user_id AND ${preferencesFit(ME, THEM, now)} AND ${showsTo(ME, THEM, now)}
                            AND ${notBlocked(sql`me.user_id`, sql`them.user_id`)} OFFSET 0) AS has_people
           FROM lone_marks lone, LATERAL ${marksOf(sql`lone.user_id`)} me WHERE me.event_id = lone.event_id),
         settled AS (
           DELETE FROM lone_marks lone USING judged
           WHERE (lone.user_id, lone.event_id) = (judged.user_id, judged.event_id) AND (has_people OR is_over)
           RETURNING created_at, has_people)
    INSERT INTO tallies SELECT week_of(created_at), 'marksWithPeople', count(*) FROM settled WHERE has_people GROUP BY 1`);
  await db.run(sql`
    WITH loose AS (
      DELETE FROM tallies WHERE (week, figure) IN (SELECT week, figure FROM tallies GROUP BY 1, 2 HAVING count(*) > 1)
      RETURNING *)
    INSERT INTO tallies SELECT week, figure, sum(count) FROM loose GROUP BY 1, 2`);
}
