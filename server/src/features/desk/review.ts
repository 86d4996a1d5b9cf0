import { sql, type Database } from "../../infrastructure/database";
import type { Services } from "../../infrastructure/services";
import { DAY, shifted } from "../../infrastructure/time";
import { isCorrected, keptUntilRevised } from "../catalogue";
import { eventMeantBy, pastCutoff } from "../eventRules";
import { hasMarks } from "../interests";
import { suspicionsAmong, type Suspect } from "./suspicions";

const DISMISSED_FOR = 365 * DAY;
const LOCAL_DAY = sql`(starts_at AT TIME ZONE 'UTC' + utc_offset_minutes * interval '1 minute')::date`;

type Day = { day: string; digest: string };

const digestsByDay = keptUntilRevised((db, now) =>
  db.many<Day>(sql`
    SELECT ${LOCAL_DAY} AS day,
           sum(hashtextextended(concat(id, title, extract(epoch FROM starts_at), has_time, category, venue_name, address_text, lat, lng), 0))::text AS digest
    FROM events WHERE on_list AND starts_at > ${now} GROUP BY 1 ORDER BY 1`),
);

async function reviewDay(db: Database, { day, digest }: Day, now: Date): Promise<void> {
  const events = await db.many<Suspect>(sql`
    SELECT id, title, description, organiser, category, date_part('epoch', starts_at) * 1000 AS "startsAt",
           date_part('epoch', ends_at) * 1000 AS "endsAt", has_time AS "hasTime", utc_offset_minutes AS "utcOffsetMinutes",
           venue_name AS "venueName", address_text AS "addressText", lat, lng, coalesce(town, '') AS town,
           CASE WHEN approximate THEN 'town' ELSE 'exact' END AS precision, source AS "sourceLabel",
           coalesce(show_key, id::text) AS "showKey", source_ids AS "sourceIds", venue_id AS "venueId"
    FROM events
    WHERE on_list AND NOT reduced AND NOT merged AND starts_at > ${now} AND ${LOCAL_DAY} = ${day}::date
      AND starts_at BETWEEN ${shifted(new Date(day), -DAY)} AND ${shifted(new Date(day), 2 * DAY)}
    ORDER BY id`);
  const found = JSON.stringify(await suspicionsAmong(events));
  // A task that still holds keeps its id, since a moderator may have it on screen.
  await db.run(sql`
    WITH stored AS (
           INSERT INTO desk_tasks (kind, event_id, other_id, topic, starts_at, day)
           SELECT kind, e.id, "otherId", topic, e.starts_at, ${day}::date
           FROM json_to_recordset(${found}::text::json) AS found (kind text, "eventId" uuid, "otherId" uuid, topic text),
             LATERAL (SELECT id, starts_at FROM events WHERE id = found."eventId" OFFSET 0) e
           WHERE topic NOT IN (SELECT topic FROM dismissed_topics)
             AND NOT (kind = 'time' AND ${isCorrected(sql`e.id`, "start")})
           ON CONFLICT (event_id, kind, coalesce(other_id, event_id))
           DO UPDATE SET topic = excluded.topic, starts_at = excluded.starts_at, day = excluded.day
           RETURNING id),
         settled AS (DELETE FROM desk_tasks WHERE day = ${day}::date AND id NOT IN (SELECT id FROM stored))
    INSERT INTO reviewed_days VALUES (${day}::date, ${digest}) ON CONFLICT (day) DO UPDATE SET digest = excluded.digest`);
}

async function tidyQueue(db: Database, days: string[], now: Date): Promise<void> {
  await db.run(sql`
    WITH forgotten AS (DELETE FROM reviewed_days WHERE day <> ALL (${days}::date[])),
         lapsed AS (DELETE FROM dismissed_topics WHERE dismissed_at <= ${shifted(now, -DISMISSED_FOR)})
    DELETE FROM desk_tasks t
    WHERE CASE kind WHEN 'flag' THEN (SELECT starts_at FROM events WHERE id = ${eventMeantBy(sql`t.event_id`)}) <= ${pastCutoff(now)}
                    ELSE day <> ALL (${days}::date[]) END`);
  const isMarked = sql`(${hasMarks(eventMeantBy(sql`t.event_id`))} OR ${hasMarks(sql`t.other_id`)})`;
  await db.run(sql`UPDATE desk_tasks t SET marked = NOT marked WHERE marked <> ${isMarked}`);
}

/** Looks for likely doubles and suspicious times on the days whose events have changed, and puts the queue in order. */
export async function reviewEvents({ db, clock, stopping }: Services): Promise<void> {
  const now = clock();
  const days = await digestsByDay(db, now);
  const reviewed = await db.many<Day>(sql`SELECT day, digest FROM reviewed_days`);
  const known = new Map(reviewed.map(({ day, digest }) => [day, digest]));
  for (const one of days) if (!stopping.aborted && known.get(one.day) !== one.digest) await reviewDay(db, one, now);
  await tidyQueue(
    db,
    days.map(({ day }) => day),
    now,
  );
}
