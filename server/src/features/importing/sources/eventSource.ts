import type { SourceEntry } from "./entry";

export type { SourceEntry } from "./entry";

/** One date of one event in the provider's own words. Any text may hold HTML, and any value may be wrong. */
export type RawRecord = {
  /** Unique in its source, and as steady as the provider allows. Each date of a series has its own. */
  providerId: string;
  title: string;
  /** A date, or a date and time with or without an offset, in about the shape of ISO 8601. */
  start?: string;
  end?: string;
  /** The IANA zone of a time that has no offset. Without one, it is the venue's. */
  timeZone?: string;
  /** The venue's zone, when the provider states it. */
  venueZone?: string;
  /** Set where offsets are often written once for the whole year, summer time or not. */
  doubtfulOffset?: boolean;
  status?: "scheduled" | "cancelled" | "postponed";
  description?: string;
  /** The provider's words for the kind of event, most telling first. */
  genres?: string[];
  /** A kind that counts only when the title suggests none. */
  weakGenre?: string;
  /** The provider's words for whom it is meant, ages included. */
  audience?: string[];
  /** The group or venue that runs it. */
  organiser?: string;
  venueName?: string;
  address?: string;
  /** Name and address on one line, from a format that does not part them. */
  location?: string;
  lat?: number;
  lng?: number;
  /** A bundled city, when the provider uses our ids. */
  cityId?: string;
  online?: boolean;
  /** The provider classes it as an extra to an event, such as parking. */
  addOn?: boolean;
  imageUrl?: string;
  officialUrl?: string;
};

export type SkipCause =
  /** The provider still lists it but gives no new date. A stored event of this id leaves the list. */
  | "postponed"
  /** A stored event of this id is cancelled. */
  | "cancelled_without_date"
  /** It is no outing. It is stored all the same, so that staff can list it. */
  | "held"
  | "past"
  | "beyond_horizon"
  | "no_date"
  | "add_on"
  | "online"
  | "placeholder"
  | "unreadable";

export type Skipped = { providerId?: string; title: string; cause: SkipCause; reason: string };

/** What a source remembers between fetches, as plain JSON. Only that source reads it. */
export type SourceState = Record<string, string | number | undefined>;

export type FetchRequest = {
  now: Date;
  /** From the last fetch whose records were stored. Without it, the answer is never "unchanged". */
  state?: SourceState;
  /** Provider ids of upcoming events that members marked. A source that can, looks up those that it did not find. */
  markedIds?: string[];
};

export type Fetched = {
  unchanged: false;
  records: RawRecord[];
  /** Entries that could not be turned into records. */
  skipped: Skipped[];
  /**
   * What a missing event proves. `whole`: the source holds all it has, up to the horizon. `capped`: it holds only
   * its next few, so it says nothing of dates from its last one on. `partial`: nothing.
   */
  extent: "whole" | "capped" | "partial";
  /** For the operator: why a fetch is partial, or what else needs a look. */
  warnings: string[];
  /** Where the records came from, for their relative links. */
  baseUrl?: string;
  state: SourceState;
};

/** "Unchanged" means the same records as last time. It is never the answer on a new day or to a changed entry. */
export type FetchResult = Fetched | { unchanged: true; state: SourceState };

export type EventSource = {
  entry: SourceEntry;
  /** Rejects with a `SourceFailure` when the source is unreachable, cut off or not of its type. */
  fetch(request: FetchRequest): Promise<FetchResult>;
};

/** The message gives the cause and holds no address or key, so it can be logged and shown. */
export class SourceFailure extends Error {
  constructor(
    message: string,
    /** To be saved though the fetch failed, such as a spent quota. */
    readonly state?: SourceState,
  ) {
    super(message);
  }
}
