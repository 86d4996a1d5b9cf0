import { randomUUID } from "node:crypto";
import { sql, type Queries } from "../../../infrastructure/database";
import { blockingKey, SAME_EVENT_KM, SameEventIndex, type Comparable } from "./terms";
import { cellsAround } from "./cells";

type Neighbour = Comparable & { eventId: string; sourceId?: string };

// A change to this few days reads just those days. A larger one reads whole cells, once for all sources of a run.
const FEW_DAYS = 30;

/** Makes the caller the only one to change imported events until it commits. Resolves to the last importer. */
export async function takeTurn(tx: Queries): Promise<string> {
  const { last_writer } = await tx.one<{ last_writer: string }>(sql`SELECT last_writer FROM import_turn FOR UPDATE`);
  return last_writer;
}

/**
 * The stored events near those being imported, kept from one source of a run to the next. It may hold entries that
 * are out of date, so check a match against the stored event. It never lacks one.
 */
export class Neighbours {
  private readonly writer = randomUUID();
  private index = new SameEventIndex<Neighbour>();
  private eventIds = new Set<string>();
  private wholeCells = new Set<number>();

  async takeTurn(tx: Queries): Promise<void> {
    if ((await takeTurn(tx)) === this.writer) return;
    this.index = new SameEventIndex();
    this.eventIds = new Set();
    this.wholeCells = new Set();
    await tx.run(sql`UPDATE import_turn SET last_writer = ${this.writer}`);
  }

  async loadAround(tx: Queries, events: Comparable[]): Promise<void> {
    const cells = cellsAround(events, SAME_EVENT_KM).filter((cell) => !this.wholeCells.has(cell));
    if (cells.length === 0) return;
    const days = [...new Set(events.map(blockingKey))];
    const isWhole = days.length > FEW_DAYS;
    // Whatever the zone, a local date lies between noon UTC the day before and the day after, and two hours more.
    const from = isWhole
      ? sql`events`
      : sql`unnest(${days}::int[]) day JOIN events
            ON starts_at BETWEEN to_timestamp((day - 0.6) * 86400) AND to_timestamp((day + 1.6) * 86400)`;
    const found = await tx.many<Neighbour>(sql`
      SELECT id AS "eventId", title, date_part('epoch', starts_at) * 1000 AS "startsAt", has_time AS "hasTime",
             utc_offset_minutes AS "utcOffsetMinutes", venue_name AS "venueName", address_text AS "addressText",
             lat, lng, CASE WHEN approximate THEN 'town' ELSE 'exact' END AS precision
      FROM ${from} WHERE status <> 'past' AND cell IN (SELECT unnest(${cells}::int[]))`);
    for (const neighbour of found) if (!this.eventIds.has(neighbour.eventId)) this.add(neighbour);
    if (isWhole) cells.forEach((cell) => this.wholeCells.add(cell));
  }

  /** The other events that a source's listing may be. The listing is remembered for the sources that follow. */
  meet(event: Comparable, eventId: string, sourceId: string): Neighbour[] {
    const { title, startsAt, hasTime, utcOffsetMinutes, venueName, addressText, lat, lng, precision } = event;
    const own = { title, startsAt, hasTime, utcOffsetMinutes, venueName, addressText, lat, lng, precision, eventId, sourceId }; // prettier-ignore
    const matches = this.index.matches(own);
    this.add(own);
    return matches.filter((other) => other.sourceId !== sourceId && other.eventId !== eventId);
  }

  private add(neighbour: Neighbour): void {
    this.index.add(neighbour);
    this.eventIds.add(neighbour.eventId);
  }
}
