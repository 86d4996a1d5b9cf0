import { bounds, type EventToMeetAt, type Paged } from "@meetup/contract";
import { sql } from "../../infrastructure/database";
import type { Viewer } from "../../infrastructure/http/endpoint";
import { pageByOffset } from "../../infrastructure/paging";
import type { Services } from "../../infrastructure/services";
import { anchorOf } from "../location";
import { describeEvent, eventColumns, joinMark, type SummaryRow } from "./eventRows";
import { bandToMeet } from "./peopleToMeet";
import { readEvent } from "./readEvents";

export async function listOtherDates(
  services: Services,
  viewer: Viewer,
  eventId: string,
  { cursor, brief }: { cursor?: string; brief?: boolean },
): Promise<Paged<EventToMeetAt>> {
  const { db, clock } = services;
  const now = clock();
  const { id, showKey } = await readEvent(services, viewer, eventId);
  const anchor = anchorOf(viewer.location);
  const dates = sql`
    SELECT ${eventColumns({ brief })}, ${bandToMeet(viewer.id, sql`e.id`, now)} AS "toMeet"
    FROM events e ${joinMark(viewer.id)}
    WHERE e.show_key = ${showKey} AND e.on_list AND e.starts_at >= ${now} AND e.id <> ${id}
    ORDER BY e.starts_at, e.id`;
  const page = await pageByOffset<SummaryRow & { toMeet: number }>(db, dates, bounds.eventsPerPage, cursor);
  return { ...page, items: page.items.map((row) => describeEvent(row, anchor, now)) };
}
