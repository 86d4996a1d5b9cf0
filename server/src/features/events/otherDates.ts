import { bounds, type EventToMeetAt, type Paged } from "@meetup/contract";
import { sql } from "../../infrastructure/database";
import { pageByOffset } from "../../infrastructure/paging";
import type { Services } from "../../infrastructure/services";
import { describeEvent, eventColumns, joinMark, type SummaryRow } from "./eventRows";
import { bandToMeet } from "./peopleToMeet";
import { anchorOfMember, readEvent } from "./readEvents";

export async function listOtherDates(
  services: Services,
  viewerId: string,
  eventId: string,
  { cursor, brief }: { cursor?: string; brief?: boolean },
): Promise<Paged<EventToMeetAt>> {
  const { db, clock } = services;
  const now = clock();
  const [{ id, showKey }, anchor] = await Promise.all([
    readEvent(services, viewerId, eventId),
    anchorOfMember(db, viewerId),
  ]);
  const dates = sql`
    SELECT ${eventColumns({ brief })}, ${bandToMeet(viewerId, sql`e.id`, now)} AS "toMeet"
    FROM events e ${joinMark(viewerId)}
    WHERE e.show_key = ${showKey} AND e.on_list AND e.starts_at >= ${now} AND e.id <> ${id}
    ORDER BY e.starts_at, e.id`;
  const page = await pageByOffset<SummaryRow & { toMeet: number }>(db, dates, bounds.eventsPerPage, cursor);
  return { ...page, items: page.items.map((row) => describeEvent(row, anchor, now)) };
}
