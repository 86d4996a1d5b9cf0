import type { Transaction } from "../../../infrastructure/database";
import { noSuchEvent } from "../../eventRules";
import { idsIn, type Dossier, type Merge, type StoredListing } from "../dossier";
import type { Memory } from "./memory";
import { loadDossiers } from "./tables";

/** An event that stopped or started being its own, and the other one concerned. */
export type Absorbed = { gone: Dossier; into: string };
export type Parted = { part: Dossier; from: string };

/** The events that one transaction is changing. Nothing is written until `saveDraft`. */
export class Draft {
  /** By each id that means it. */
  private readonly dossiers = new Map<string, Dossier>();
  readonly touched = new Set<Dossier>();
  readonly newListings = new Set<StoredListing>();
  readonly changedListings = new Set<StoredListing>();
  readonly absorbed: Absorbed[] = [];
  readonly parted: Parted[] = [];

  constructor(
    readonly tx: Transaction,
    readonly memory: Memory,
    readonly revision: number,
    readonly now: Date,
  ) {}

  async load(ids: string[]): Promise<void> {
    const wanted = ids.filter((id) => !this.dossiers.has(id));
    if (wanted.length === 0) return;
    const loaded = await loadDossiers(this.tx, wanted);
    for (const dossier of loaded) this.file(dossier);
    const spellingIds = loaded.flatMap(({ listings }) => listings.map(({ spellingId }) => spellingId));
    await this.memory.venues.loadSpellings(this.tx, spellingIds);
  }

  /** The loaded event that an id means. A listing's id means its event. */
  get(id: string): Dossier | undefined {
    return this.dossiers.get(id);
  }

  listing(id: string): StoredListing | undefined {
    return this.get(id)?.listings.find((listing) => listing.id === id);
  }

  /** Loads the event that an id from outside means, to be derived again. */
  async open(givenId: string): Promise<Dossier> {
    await this.touch([givenId]);
    const dossier = this.get(givenId);
    if (!dossier) throw noSuchEvent();
    return dossier;
  }

  /** Has these events derived again, after a change to something that they are derived from. */
  async touch(ids: string[]): Promise<void> {
    await this.load(ids);
    for (const dossier of ids.map((id) => this.get(id))) if (dossier) this.touched.add(dossier);
  }

  /** A new listing is an event of its own, until it is merged. */
  add(listing: StoredListing): void {
    const { id } = listing;
    const dossier = {
      id,
      before: null,
      marked: false,
      listings: [listing],
      merges: [],
      corrections: [],
      apartFrom: [],
    };
    this.file(dossier);
    this.touched.add(dossier);
    this.newListings.add(listing);
  }

  change(listing: StoredListing, change: Partial<StoredListing>): void {
    const dossier = this.get(listing.id);
    if (dossier) this.touched.add(dossier);
    this.changedListings.add(Object.assign(listing, change));
  }

  merge(gone: Dossier, kept: Dossier, cause: Merge["cause"]): void {
    kept.merges.push(...gone.merges, { mergedId: gone.id, intoId: kept.id, cause, revision: this.revision });
    kept.listings.push(...gone.listings);
    kept.corrections.push(...gone.corrections);
    kept.apartFrom.push(...gone.apartFrom);
    this.file(kept);
    this.touched.delete(gone);
    this.touched.add(kept);
    this.absorbed.push({ gone, into: kept.id });
  }

  /** Takes a merged event out again, with all that had joined it. */
  part(whole: Dossier, mergedId: string): Dossier {
    const ids = new Set([mergedId]);
    for (const id of ids) for (const merge of whole.merges) if (merge.intoId === id) ids.add(merge.mergedId);
    const side = (isInPart: boolean): Pick<Dossier, "listings" | "merges" | "corrections"> => ({
      listings: whole.listings.filter(({ id }) => ids.has(id) === isInPart),
      merges: whole.merges.filter((merge) => merge.mergedId !== mergedId && ids.has(merge.mergedId) === isInPart),
      corrections: whole.corrections.filter(({ subject }) => ids.has(subject) === isInPart),
    });
    const part = { ...whole, ...side(true), id: mergedId };
    Object.assign(whole, side(false));
    this.file(part);
    this.touched.add(whole).add(part);
    this.parted.push({ part, from: whole.id });
    return part;
  }

  private file(dossier: Dossier): void {
    for (const id of idsIn(dossier)) this.dossiers.set(id, dossier);
  }
}
