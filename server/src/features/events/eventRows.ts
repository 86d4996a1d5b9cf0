import { eventImageUrl, type EventSummary, type ListedEvent } from "@meetup/contract";
import { sql, type Sql } from "../../infrastructure/database";
import { distanceKm, type Point } from "../../infrastructure/geo";
import { utcOffsetMinutes } from "../../infrastructure/zones";
import { EVENT_PICTURE, pastCutoff, posterVersion } from "../eventRules";
import { cityById } from "../cities";
import { marksOf } from "../interests";

/** Of `events e`. A fetch that finds nothing new is noted on the source alone, and counts for each event it holds. */
export function lastSyncedAt(): Sql {
  return sql`greatest(e.last_synced_at, (SELECT max(synced_at) FROM import_sources WHERE id = ANY (e.source_ids)))`;
}

/**
 * Of `events e` and `mark`, the viewer's mark on it. What `describeEvent` fills in has a column too, as adding fields to
 * rows costs a tenth of a page's time.
 */
const SUMMARY_COLUMNS = sql`
  e.id, e.source, e.organiser, e.show_key AS "showKey", e.title, e.category, e.starts_at AS "startsAt",
  e.ends_at AS "endsAt", e.has_time AS "hasTime", e.time_zone AS "timeZone",
  e.utc_offset_minutes AS "utcOffsetMinutes", e.venue_name AS "venueName", e.address_text AS "addressText",
  e.lat, e.lng, e.approximate, CASE WHEN e.approximate THEN e.town END AS "cityName", e.city_id AS "cityId",
  CASE WHEN NOT e.withdrawn THEN ${EVENT_PICTURE} END AS "imageUrl",
  NULL AS "distanceKm", NULL AS "currentOffsetMinutes",
  e.official_url AS "officialUrl", e.status, e.listed AND NOT e.withdrawn AS listed,
  e.interested_count AS "interestedCount",
  CASE WHEN mark.kind IS NOT NULL THEN json_build_object('kind', mark.kind, 'hidden', mark.hidden) END AS interest`;

export const EVENT_COLUMNS = sql`
  ${SUMMARY_COLUMNS}, e.provider_id AS "providerId", e.description, ${lastSyncedAt()} AS "lastSyncedAt"`;

export function eventColumns({ brief }: { brief?: boolean }): Sql {
  return brief ? SUMMARY_COLUMNS : EVENT_COLUMNS;
}

/** Joins `mark` to `events e`. A visitor has none. */
export function joinMark(viewerId: string | null): Sql {
  return sql`LEFT JOIN ${marksOf(sql`${viewerId}::uuid`)} mark ON mark.event_id = e.id`;
}

export type SummaryRow = Omit<EventSummary, "cityName"> & { cityName: string | null; timeZone: string; cityId: string };
export type EventRow = SummaryRow & Omit<ListedEvent, "cityName">;

export function describeEvent<Row extends SummaryRow>(row: Row, from: Point | null, now: Date): Row & EventSummary {
  // The job that stores `past` runs only now and then.
  const isOver = row.status === "scheduled" && Date.parse(row.startsAt) <= pastCutoff(now).getTime();
  return Object.assign(row, {
    status: isOver ? "past" : row.status,
    cityName: row.cityName ?? cityById(row.cityId)?.name ?? row.cityId,
    imageUrl: row.imageUrl === null ? null : eventImageUrl(row.id, posterVersion(row.imageUrl)),
    distanceKm: from && distanceKm(from, row),
    currentOffsetMinutes: utcOffsetMinutes(row.timeZone, now.getTime()),
  });
}
