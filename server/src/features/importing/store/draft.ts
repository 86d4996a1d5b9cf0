import { sql, type Queries } from "../../../infrastructure/database";
import { moveToEvent } from "../../matching";
import { changeBetween, isNews, type Change } from "./changes";
import { compose } from "./compose";
import { loadEvents, rewriteEvents } from "./eventTable";
import type { Listing, StoredEvent } from "./listing";
import { queueNotices } from "./notices";

/** The stored events that one transaction is changing. Nothing is written until `save`. */
export class Draft {
  private readonly events = new Map<string, StoredEvent>();
  private readonly edited = new Set<StoredEvent>();
  private readonly mergedInto = new Map<StoredEvent, StoredEvent>();

  constructor(
    private readonly tx: Queries,
    private readonly now: Date,
  ) {}

  async load(ids: string[]): Promise<void> {
    const wanted = ids.filter((id) => !this.events.has(id));
    for (const event of await loadEvents(this.tx, wanted)) this.events.set(event.id, event);
  }

  /** A loaded event, or the one that it was merged into. */
  get(id: string): StoredEvent | undefined {
    const event = this.events.get(id);
    const successor = event && this.mergedInto.get(event);
    return successor ? this.get(successor.id) : event;
  }

  edit(id: string, change: (listings: Listing[]) => Listing[]): void {
    const event = this.get(id);
    if (!event?.listings.length) return;
    event.listings = change(event.listings);
    this.edited.add(event);
  }

  /** The id that members have marked lives on. Where both have a listing from one source, the first's counts. */
  merge(one: StoredEvent, other: StoredEvent): void {
    const sources = new Set(one.listings.map(({ sourceId }) => sourceId));
    const further = other.listings.filter(({ sourceId }) => !sources.has(sourceId));
    const [kept, gone] = other.marked && !one.marked ? [other, one] : [one, other];
    kept.listings = kept === one ? [...one.listings, ...further] : [...further, ...one.listings];
    this.mergedInto.set(gone, kept);
    this.edited.delete(gone);
    this.edited.add(kept);
  }

  /** Writes the edits and queues members' notices. `confirmedBy` is the source that was just read. */
  async save(confirmedBy: string): Promise<Change[]> {
    const { tx, now } = this;
    const changes: Change[] = [];
    const news = new Set<string>();
    const rewrites = [...this.edited].map(({ id, listings, shown: before }) => {
      const shown = compose(listings, now);
      const kind = changeBetween(before, shown);
      const hasJoined =
        shown.heldBy.length > before.heldBy.length && shown.source !== before.source && kind === "updated";
      if (kind) changes.push({ kind: hasJoined ? "merged" : kind, eventId: id, title: shown.title });
      if (isNews(kind)) news.add(id);
      return { id, listings, shown, syncedAt: shown.heldBy.includes(confirmedBy) ? now : null };
    });
    await rewriteEvents(tx, rewrites);

    const reported = new Set(changes.flatMap(({ kind, eventId }) => (kind === "merged" ? eventId : [])));
    for (const gone of this.mergedInto.keys()) {
      const kept = this.get(gone.id) ?? gone;
      const shown = compose(kept.listings, now);
      await absorb(tx, gone.id, kept.id);
      if (!reported.has(kept.id)) changes.push({ kind: "merged", eventId: kept.id, title: shown.title });
      // Two sources spell one venue differently, which is no move.
      const { venueName, addressText, lat, lng } = shown;
      const known = { ...gone.shown, venueName, addressText, lat, lng };
      if (gone.marked && isNews(changeBetween(known, shown))) news.add(kept.id);
    }
    await queueNotices(tx, [...news]);
    return changes;
  }
}

async function absorb(tx: Queries, goneId: string, keptId: string): Promise<void> {
  await moveToEvent(tx, goneId, keptId);
  await tx.run(sql`UPDATE event_merges SET event_id = ${keptId} WHERE event_id = ${goneId}`);
  await tx.run(sql`UPDATE event_notices SET event_id = ${keptId} WHERE event_id = ${goneId}`);
  await tx.run(sql`
    WITH gone AS (DELETE FROM events WHERE id = ${goneId} RETURNING taken_down),
         former AS (INSERT INTO event_merges VALUES (${goneId}, ${keptId}))
    UPDATE events SET taken_down = true FROM gone WHERE id = ${keptId} AND gone.taken_down`);
}
