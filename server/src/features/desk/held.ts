import type { HeldEvent, Paged } from "@meetup/contract";
import { sql } from "../../infrastructure/database";
import { pageOf } from "../../infrastructure/paging";
import type { Services } from "../../infrastructure/services";
import { keptUntilRevised } from "../catalogue";
import { briefColumns } from "./reading";
import { findable, search } from "./searching";

const HELD_A_PAGE = 50;

const allHeld = keptUntilRevised(async (db, now) => {
  const rows = await db.many<HeldEvent & { isFirst: boolean }>(sql`
    SELECT ${briefColumns(sql`e`)}, hold_reason AS reason, count(*) OVER show AS dates,
           row_number() OVER (show ORDER BY starts_at, id) = 1 AS "isFirst"
    FROM events e WHERE hold_reason IS NOT NULL AND NOT merged AND NOT taken_down AND starts_at >= ${now}
    WINDOW show AS (PARTITION BY coalesce(show_key, id::text), hold_reason)
    ORDER BY starts_at, id`);
  const events = rows.map((row) => findable(row, [row.title, row.venueName, row.source, row.reason]));
  return { events, shows: events.filter(({ item }) => item.isFirst) };
});

export async function listHeldEvents(
  { db, clock }: Services,
  { q, cursor, byShow }: { q?: string; cursor?: string; byShow?: boolean },
): Promise<Paged<HeldEvent>> {
  const { events, shows } = await allHeld(db, clock());
  return pageOf(search(byShow ? shows : events, q), HELD_A_PAGE, cursor);
}
