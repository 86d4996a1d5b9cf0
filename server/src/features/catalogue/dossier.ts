import type { Category, EventStatus } from "@meetup/contract";
import type { Verdict } from "../classification";
import type { Plan } from "../eventRules";
import type { Listing, Position } from "./listing";

export type ListingStatus = Listing["status"] | "postponed";

/** The catalogue's revision in which a source last changed its word on each aspect, or 0. */
export type Revisions = { time: number; place: number; status: number };
export const UNREVISED: Revisions = { time: 0, place: 0, status: 0 };

/** What we make of a listing. `ownVenue`: it comes from its venue's own feed. */
export type Inferred = Verdict & { ownVenue: boolean };

export type StoredListing = {
  /** Also the id of the event that it has, or would have, by itself. */
  id: string;
  sourceId: string;
  label: string;
  /** The catalogue's revision in which it came. */
  arrival: number;
  /** What the source's next fetch knows it by. Empty once that can no longer change it. */
  providerIds: string[];
  fingerprint: string;
  status: ListingStatus;
  /** `absent` from the source's last fetch, and `dropped` once that has lasted. */
  presence: "present" | "absent" | "dropped";
  said: Listing;
  inferred: Inferred;
  revisions: Revisions;
  spellingId: string | null;
};

export type Merge = {
  mergedId: string;
  /** The event that it joined, which may since have joined another. */
  intoId: string;
  /** `upgrade` stands for a merge from before merges were recorded, which cannot be undone. */
  cause: "import" | "staff" | "upgrade";
  revision: number;
};

/** Staff's word on one event. */
export type Corrections = Partial<{
  title: string;
  description: string;
  category: Category;
  organiser: string;
  imageUrl: string;
  officialUrl: string;
  start: Pick<Listing, "startsAt" | "hasTime">;
  /** 0 is no end. */
  endsAt: number;
  timeZone: string;
  venueName: string;
  addressText: string;
  /** Staff's own words on where it is, from which the desk makes `position`. */
  cityId: string;
  point: Pick<Position, "lat" | "lng">;
  position: Position & { timeZone?: string };
  status: Listing["status"];
  featured: boolean;
  /** False holds the event, and true lists it whatever we or a wider rule make of it. */
  listed: boolean;
  takenDown: true;
  erased: true;
}>;

export type Correction = { subject: string; field: keyof Corrections; value: unknown; revision: number };

/** An event as members see it: a row of `events`. */
export type Derived = Plan & {
  providerId: string;
  source: string;
  sourceIds: string[];
  title: string;
  description: string;
  category: Category;
  organiser: string;
  imageUrl: string | null;
  officialUrl: string;
  endsAt: number | null;
  timeZone: string;
  cityId: string;
  /** Null means the city itself. */
  town: string | null;
  venueId: string | null;
  showKey: string | null;
  status: EventStatus;
  listed: boolean;
  featured: boolean;
  takenDown: boolean;
  holdReason: string | null;
};

/** All that is stored about one event and those merged into it. */
export type Dossier = {
  id: string;
  /** What members saw until now. Null for a new event. */
  before: Derived | null;
  marked: boolean;
  listings: StoredListing[];
  merges: Merge[];
  corrections: Correction[];
  /** The ids that staff parted it from. */
  apartFrom: string[];
};

export function idsIn({ id, merges }: Dossier): string[] {
  return [id, ...merges.map(({ mergedId }) => mergedId)];
}
