import { eventImageUrl, type DeskEvent, type ToldEvent } from "@meetup/contract";
import { sql, type Queries, type Sql } from "../../infrastructure/database";
import { toWallClock } from "../../infrastructure/zones";
import { readEventFile, ruleOn, showKeysOf, STAFF_SOURCE, type EventFile, type Listing } from "../catalogue";
import { cityById } from "../cities";
import { posterVersion } from "../eventRules";
import { EVENT_FIELDS, STORED_AS } from "./typedFields";

/** Of a row of `events`: the contract's `DeskBrief`. */
export function briefColumns(event: Sql): Sql {
  return sql`
    ${event}.id, ${event}.title, ${event}.starts_at AS "startsAt", ${event}.utc_offset_minutes AS "utcOffsetMinutes",
    ${event}.has_time AS "hasTime", ${event}.venue_name AS "venueName", ${event}.status, ${event}.source,
    ${event}.interested_count AS "interestedCount"`;
}

type Facts = Omit<ToldEvent, "startsAt" | "localStart" | "localEnd" | "town"> &
  Pick<Listing, "startsAt" | "endsAt"> & { town: string | null };

function tell<Given extends Facts>(facts: Given): Omit<Given, keyof ToldEvent> & ToldEvent {
  const { startsAt, endsAt, hasTime, timeZone, town, cityId } = facts;
  const local = (time: number): string =>
    new Date(toWallClock(timeZone, time)).toISOString().slice(0, hasTime ? 16 : 10);
  return {
    ...facts,
    startsAt: new Date(startsAt).toISOString(),
    localStart: local(startsAt),
    localEnd: endsAt === null ? "" : local(endsAt),
    town: town || (cityById(cityId)?.name ?? ""),
  };
}

async function rulesOver(db: Queries, file: EventFile): Promise<DeskEvent["rules"]> {
  const { id, event, listings } = file;
  const venues = new Map(listings.map(({ place }) => [place.venueId, place.venueName || place.addressText]));
  const sources = new Map(listings.map(({ sourceId, label }) => [sourceId, label]));
  sources.delete(STAFF_SOURCE.id);
  const rules = [
    { scope: "show" as const, id, name: event.title },
    ...[...venues].flatMap(([venueId, name]) => (venueId ? { scope: "venue" as const, id: venueId, name } : [])),
    ...[...sources].map(([sourceId, name]) => ({ scope: "source" as const, id: sourceId, name })),
  ];
  const wanted = rules.map((rule) => ({ ...rule, subjects: rule.scope === "show" ? showKeysOf(file) : [rule.id] }));
  return db.many(sql`
    SELECT scope, id, name, ${ruleOn(sql`rule.scope`, sql`rule.subjects`)} AS listed
    FROM json_to_recordset(${JSON.stringify(wanted)}::text::json) AS rule (scope text, id text, name text, subjects text[])`);
}

export async function readDeskEvent(db: Queries, givenId: string): Promise<DeskEvent> {
  const file = await readEventFile(db, givenId);
  const { id, event, staff, revisions } = file;
  const hasPicture = event.imageUrl !== null && event.holdReason === null && !event.takenDown;
  return {
    ...tell(event),
    id,
    imageUrl: hasPicture ? eventImageUrl(id, posterVersion(event.imageUrl)) : null,
    listed: staff.listed ?? null,
    corrected: Object.fromEntries(
      EVENT_FIELDS.flatMap((field) => {
        const revision = revisions[STORED_AS[field]];
        return revision === undefined ? [] : [[field, revision]];
      }),
    ),
    listings: file.listings.map(({ id, label, said, status, presence, inferred, canPart }) => ({
      ...tell({ ...said, status, category: inferred.category, approximate: said.precision !== "exact" }),
      ...{ id, label, canPart, dropped: presence === "dropped" },
    })),
    rules: await rulesOver(db, file),
  };
}
