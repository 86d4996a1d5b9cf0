import { sql, type Queries } from "../../../infrastructure/database";
import { idsMeaning } from "../../eventRules";
import { blockingKey, SAME_EVENT_KM, SameEventIndex, type Comparable } from "../../likeness";
import type { StoredListing } from "../dossier";
import { squareOf, squaresAround } from "../storing/squares";

type Told = Pick<StoredListing, "id" | "sourceId" | "label" | "said">;
type Neighbour = Comparable & Pick<StoredListing, "id" | "sourceId">;

/** Only what is weighed, since a city's worth of these stays in memory. */
export function comparable({ id, sourceId, label, said }: Told): Neighbour {
  const { title, description, organiser, startsAt, endsAt, hasTime, utcOffsetMinutes } = said;
  const { venueName, addressText, lat, lng, precision, town } = said;
  return {
    id, sourceId, sourceLabel: label, title, description, organiser, startsAt, endsAt, hasTime, utcOffsetMinutes,
    venueName, addressText, lat, lng, precision, town,
  }; // prettier-ignore
}

/**
 * The stored listings on the days and in the places that are being imported. It may hold entries that are out of
 * date, so check a match against the stored event. It never lacks one.
 */
export class Neighbours {
  private readonly index = new SameEventIndex<Neighbour>();
  private readonly ids = new Set<string>();
  private readonly squaresByDay = new Map<number, Set<number>>();

  async loadAround(tx: Queries, listings: Comparable[]): Promise<void> {
    const squares = squaresAround(listings, SAME_EVENT_KM);
    const days = [...new Set(listings.map(blockingKey))].filter((day) =>
      squares.some((square) => !this.squaresByDay.get(day)?.has(square)),
    );
    if (days.length === 0) return;
    // Whatever the zone, a local date lies between 10:00 UTC the day before and noon UTC the day after.
    const found = await tx.many<Told>(sql`
      SELECT l.id, l.source_id AS "sourceId", l.label, l.said
      FROM unnest(${days}::int[]) day,
        LATERAL (
          SELECT id FROM events e
          WHERE NOT reduced AND NOT merged AND ${squareOf(sql`e`)} = ANY (${squares})
            AND starts_at BETWEEN to_timestamp((day - 0.6) * 86400) AND to_timestamp((day + 1.6) * 86400)
            AND floor((date_part('epoch', starts_at) + utc_offset_minutes * 60) / 86400) = day OFFSET 0) e,
        LATERAL (SELECT * FROM listings WHERE id = ANY (${idsMeaning(sql`e.id`)}) AND provider_ids <> '{}' OFFSET 0) l`);
    for (const listing of found) if (!this.ids.has(listing.id)) this.add(comparable(listing));
    for (const day of days) this.squaresByDay.set(day, new Set([...(this.squaresByDay.get(day) ?? []), ...squares]));
  }

  /** The ids of other sources' listings that may be the same event, likeliest first. It is remembered for the next. */
  meet(listing: Told): string[] {
    const own = comparable(listing);
    const matches = this.index.matches(own);
    this.add(own);
    return matches.flatMap(({ id, sourceId }) => (sourceId === own.sourceId ? [] : id));
  }

  private add(neighbour: Neighbour): void {
    this.index.add(neighbour);
    this.ids.add(neighbour.id);
  }
}
