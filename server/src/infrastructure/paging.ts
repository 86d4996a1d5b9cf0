import type { Paged } from "@meetup/contract";
import { sql, type Queries, type Sql } from "./database";
import { refuseField } from "./refusal";

function offsetOf(cursor = "0"): number {
  if (!/^\d{1,9}$/.test(cursor)) throw refuseField("cursor", "This cursor is not valid. Start from the first page.");
  return Number(cursor);
}

function pageFrom<Row>(rest: Row[], offset: number, size: number): Paged<Row> {
  return { items: rest.slice(0, size), nextCursor: rest.length > size ? String(offset + size) : null };
}

/** A page of an ordered query, by offset: for short lists that clients fetch again after each change. */
export async function pageByOffset<Row>(db: Queries, query: Sql, size: number, cursor?: string): Promise<Paged<Row>> {
  const offset = offsetOf(cursor);
  return pageFrom(await db.many<Row>(sql`${query} LIMIT ${size + 1} OFFSET ${offset}`), offset, size);
}

/** The same, of a list in memory. */
export function pageOf<Item>(items: Item[], size: number, cursor?: string): Paged<Item> {
  return pageFrom(items.slice(offsetOf(cursor)), offsetOf(cursor), size);
}
