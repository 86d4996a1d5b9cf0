import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { sql, type Queries } from "../../../infrastructure/database";
import { distanceKm, type Point } from "../../../infrastructure/geo";
import { fileUnder } from "../../../infrastructure/memo";
import type { VenueFacts } from "../deriving/voices";
import { isCloser, positionOf, type Listing, type Position } from "../listing";
import { squaresAround } from "../storing/squares";
import { closestPosition, keysOf, NAMESAKE_KM, SAME_SPOT_KM, spellingIdOf, venueAmong } from "./venue";
import type { Spelling, Told, Venue } from "./venue";
import { deleteUnusedSpellings, loadVenues, saveSpellings } from "./venueTable";

// A name in more places than this is a chain's or a room's, and says nothing of where it is.
const MOST_NAMESAKES = 50;

/** The venues that have been read or learnt, kept from one transaction of an import to the next. */
export class VenueBook {
  private readonly venues = new Map<string, Venue>();
  private readonly spellings = new Map<string, Spelling>();
  private readonly byKey = new Map<string, Spelling[]>();
  private readonly squares = new Set<number>();
  private readonly learnt = new Set<Spelling>();
  private readonly changed = new Set<Spelling>();

  readonly venueOf = (spellingId: string): VenueFacts | undefined => {
    const spelling = this.spellings.get(spellingId);
    if (!spelling) return undefined;
    return { venueId: spelling.venue.id, position: spelling.position, placedByStaff: spelling.venue.placedByStaff };
  };

  async loadSpellings(tx: Queries, ids: (string | null)[]): Promise<void> {
    const missing = [...new Set(ids)].filter((id) => id !== null && !this.spellings.has(id));
    if (missing.length > 0) this.file(await loadVenues(tx, sql`id = ANY (${missing})`));
  }

  async loadAround(tx: Queries, points: Point[]): Promise<void> {
    const missing = squaresAround(points, NAMESAKE_KM).filter((square) => !this.squares.has(square));
    if (missing.length > 0) this.file(await loadVenues(tx, sql`square = ANY (${missing})`));
    for (const square of missing) this.squares.add(square);
  }

  /** A venue with all that may take their position from it. */
  async open(tx: Queries, id: string): Promise<Venue | undefined> {
    this.file(await loadVenues(tx, sql`venue_id = ${id}`));
    const venue = this.venues.get(id);
    await this.loadAround(tx, venue?.spellings.map(({ given }) => given) ?? []);
    return venue;
  }

  /** Notes how these listings write and place their venues. Resolves to the id of each one's spelling. */
  async learn(tx: Queries, listings: Listing[]): Promise<(string | null)[]> {
    const ids = listings.map(spellingIdOf);
    await this.loadAround(tx, listings);
    await this.loadSpellings(tx, ids);
    for (const [index, listing] of listings.entries()) {
      const id = ids[index];
      if (!id) continue;
      const known = this.spellings.get(id);
      if (!known) this.add(id, listing);
      else if (!isCloser(known.given, listing)) {
        if (!isCloser(listing, known.given) && distanceKm(known.given, listing) <= SAME_SPOT_KM) continue;
        known.given = positionOf(listing);
        this.changed.add(known);
      }
    }
    return ids;
  }

  /** The position that a spelling would get. */
  async lookUp(tx: Queries, told: Told): Promise<Position> {
    await this.loadAround(tx, [told.given]);
    const spelling = this.spell("", told);
    return closestPosition(spelling, this.relatedTo(spelling));
  }

  /** Null leaves its position to the sources again. */
  place(venue: Venue, position: Position | null): void {
    Object.assign(venue, { placedByStaff: position !== null, position: position ?? venue.position });
    for (const spelling of venue.spellings) this.changed.add(spelling);
  }

  join(venue: Venue, into: Venue): void {
    for (const spelling of venue.spellings) into.spellings.push(Object.assign(spelling, { venue: into }));
    this.venues.delete(venue.id);
    this.place(into, [into, venue].find(({ placedByStaff }) => placedByStaff)?.position ?? null);
  }

  /** For an erasure: a place that only that event named may be somebody's home. */
  async forgetUnused(tx: Queries, ids: string[]): Promise<void> {
    for (const id of await deleteUnusedSpellings(tx, ids)) {
      const spelling = this.spellings.get(id);
      if (!spelling) continue;
      const without = (spellings: Spelling[] = []): Spelling[] => spellings.filter((one) => one !== spelling);
      this.spellings.delete(id);
      spelling.venue.spellings = without(spelling.venue.spellings);
      for (const key of keysOf(spelling)) this.byKey.set(key, without(this.byKey.get(key)));
    }
  }

  /** Stores what changed. Resolves to the stored spellings whose events must be derived again. */
  async save(tx: Queries): Promise<string[]> {
    const told = [...this.changed];
    for (const spelling of new Set(told.flatMap((one) => [...one.venue.spellings, ...this.relatedTo(one)]))) {
      const position = closestPosition(spelling, this.relatedTo(spelling));
      if (isDeepStrictEqual(position, spelling.position)) continue;
      spelling.position = position;
      this.changed.add(spelling);
    }
    const changed = [...this.changed];
    for (const venue of new Set(changed.map((spelling) => spelling.venue))) {
      const positions = venue.spellings.map(({ position }) => position);
      venue.position = positions.reduce((best, position) => (isCloser(position, best) ? position : best));
    }
    await saveSpellings(tx, changed);
    const affected = changed.filter((spelling) => !this.learnt.has(spelling)).map(({ id }) => id);
    this.changed.clear();
    this.learnt.clear();
    return affected;
  }

  private relatedTo(spelling: Spelling): Spelling[] {
    return keysOf(spelling).flatMap((key) => this.byKey.get(key) ?? []);
  }

  private spell(id: string, told: Told): Spelling {
    const { venueName, addressText, given } = told;
    const venue = venueAmong(this.byKey.get(keysOf(told)[0] ?? "") ?? [], told) ?? {
      id: randomUUID(),
      name: venueName || addressText,
      position: given,
      placedByStaff: false,
      spellings: [],
    };
    return { ...told, id, venue, position: given };
  }

  private add(id: string, listing: Listing): void {
    const { venueName, addressText } = listing;
    const spelling = this.spell(id, { venueName, addressText, given: positionOf(listing) });
    const { venue } = spelling;
    venue.spellings.push(spelling);
    this.venues.set(venue.id, venue);
    this.index(spelling);
    this.learnt.add(spelling);
    this.changed.add(spelling);
  }

  private file(venues: Venue[]): void {
    for (const venue of venues.filter(({ id }) => !this.venues.has(id))) {
      this.venues.set(venue.id, venue);
      for (const spelling of venue.spellings) this.index(spelling);
    }
  }

  private index(spelling: Spelling): void {
    this.spellings.set(spelling.id, spelling);
    for (const key of keysOf(spelling)) {
      if ((this.byKey.get(key)?.length ?? 0) < MOST_NAMESAKES) fileUnder(this.byKey, key, spelling);
    }
  }
}
