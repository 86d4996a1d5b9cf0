import { bounds, peopleBand, type PickedEvent } from "@meetup/contract";
import { sql, type Database, type Queries } from "../../infrastructure/database";
import { distanceKm } from "../../infrastructure/geo";
import type { Viewer } from "../../infrastructure/http/endpoint";
import type { Services } from "../../infrastructure/services";
import { utcDate } from "../../infrastructure/time";
import { toWallClock } from "../../infrastructure/zones";
import type { BundledCity } from "../cities";
import { bandToMeet, describeEvent, eventColumns, joinMark, readEvent } from "../events";
import { anchorOf } from "../location";
import type { Search, SummaryRow } from "../events";
import { marksOf, traitsOf } from "../interests";
import { candidatesFor } from "./candidates";
import { choosePicks, rate, worthCounting, type Rated } from "./ranking";
import { reasonFor } from "./reasons";
import { tastesOf } from "./tastes";

type Options = { brief?: boolean };

async function countWhoFits(db: Queries, viewerId: string, rated: Rated[], now: Date): Promise<void> {
  if (rated.length === 0) return;
  const { bands } = await db.one<{ bands: number[] }>(sql`
    SELECT array_agg(${bandToMeet(viewerId, sql`counted.id`, now)} ORDER BY counted.n) AS bands
    FROM unnest(${rated.map(({ event }) => event.id)}::uuid[]) WITH ORDINALITY counted (id, n)`);
  rated.forEach((each, index) => (each.toMeet = bands[index] ?? 0));
}

async function describePicks(
  db: Queries,
  chosen: Rated[],
  { anchor, now }: Search,
  options: Options,
): Promise<PickedEvent[]> {
  const rows = await db.many<SummaryRow>(sql`
    SELECT ${eventColumns(options)} FROM events e ${joinMark(null)}
    WHERE e.id = ANY (${chosen.map(({ event }) => event.id)}::uuid[])`);
  const stillListed = rows.filter((row) => row.listed && row.status === "scheduled" && new Date(row.startsAt) >= now);
  return chosen.flatMap((each) => {
    const row = stillListed.find(({ id }) => id === each.event.id);
    return row ? { ...describeEvent(row, anchor, now), toMeet: each.toMeet, reason: reasonFor(each) } : [];
  });
}

/** What the member has marked is left out: they have its deck already. */
export async function picksFor(
  db: Database,
  viewerId: string,
  search: Search,
  options: Options,
): Promise<PickedEvent[]> {
  const [candidates, { tagMask, marked }] = await Promise.all([
    candidatesFor(db, search),
    db.one<{ tagMask: string; marked: string[] }>(sql`
      SELECT own.tag_mask::text AS "tagMask", ARRAY(SELECT event_id FROM ${marksOf(viewerId)} mark) AS marked
      FROM ${traitsOf(viewerId)} own`),
  ]);
  const tastes = tastesOf(BigInt(tagMask));
  const known = new Set(marked);
  const rated = candidates.filter(({ id }) => !known.has(id)).map((event) => rate(event, tastes));
  await countWhoFits(db, viewerId, worthCounting(rated), search.now);
  return describePicks(db, choosePicks(viewerId, rated), search, options);
}

/** Around the event and not the member, who may have come by a link from another city. */
export async function sameDayPicks(
  services: Services,
  viewer: Viewer,
  eventId: string,
  options: Options,
): Promise<PickedEvent[]> {
  const { db, clock } = services;
  const event = await readEvent(services, viewer, eventId);
  const day = utcDate(new Date(toWallClock(event.timeZone, Date.parse(event.startsAt))));
  const search = { anchor: event, now: clock(), filters: { day, withPeople: true, radiusKm: bounds.radiusKm.initial } };
  const picks = await picksFor(db, viewer.id, search, options);
  const anchor = anchorOf(viewer.location);
  return picks
    .filter(({ id }) => id !== event.id)
    .map((pick) => ({ ...pick, distanceKm: anchor && distanceKm(anchor, pick) }));
}

/** This week's picks for a visitor, who has no tastes and could meet anyone that the public count covers. */
export async function cityPicks({ db, clock }: Services, city: BundledCity): Promise<PickedEvent[]> {
  const search: Search = { anchor: city, now: clock(), filters: { range: "week", radiusKm: bounds.radiusKm.initial } };
  const rated = (await candidatesFor(db, search)).map((event): Rated => {
    const toMeet = peopleBand(event.interested);
    return { event: { ...event, interested: toMeet }, toMeet, taste: 0 };
  });
  return describePicks(db, choosePicks(city.id, rated), search, { brief: true });
}
