import type { Paged } from "@meetup/contract";
import { sql, type Queries, type Sql } from "./database";
import { refuseField } from "./refusal";

/** A page of an ordered query, by offset: for short lists that clients fetch again after each change. */
export async function pageByOffset<Row>(db: Queries, query: Sql, size: number, cursor = "0"): Promise<Paged<Row>> {
  if (!/^\d{1,9}$/.test(cursor)) throw refuseField("cursor", "This cursor is not valid. Start from the first page.");
  const offset = Number(cursor);
  const rows = await db.many<Row>(sql`${query} LIMIT ${size + 1} OFFSET ${offset}`);
  return { items: rows.slice(0, size), nextCursor: rows.length > size ? String(offset + size) : null };
}
