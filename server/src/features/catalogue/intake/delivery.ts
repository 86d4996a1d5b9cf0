import type { SourceHints } from "../../classification";
import type { ListingStatus } from "../dossier";
import type { Listing } from "../listing";

export type Source = SourceHints & { id: string };

/** One fetch of one source. */
export type Delivery = {
  /** No two share a provider id. */
  listings: Listing[];
  /** What the source says of an id for which it gave no listing. `garbled` leaves the stored one as it is. */
  fateOf: (providerId: string) => Exclude<ListingStatus, "scheduled"> | "garbled" | undefined;
  /** The fetch holds every event that starts from this time on. Null when absence proves nothing. */
  coversFrom: number | null;
};
