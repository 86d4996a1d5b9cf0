/** How closely a position is known, best first. `source` is the source's city or its usual town, for want of any other. */
export const PRECISIONS = ["exact", "postcode", "town", "source"] as const;
export type Precision = (typeof PRECISIONS)[number];

/** One date of one event as one source tells it. Times are epoch milliseconds, and all text is plain and storable. */
export type Listing = {
  providerId: string;
  /** The source's further ids for the same real event. */
  otherProviderIds: string[];
  title: string;
  description: string;
  /** The provider's words for the kind of event, most telling first. */
  genres: string[];
  /** A kind that counts only when nothing else suggests one. */
  weakGenre: string;
  /** The provider's words for whom it is meant, ages included. */
  audience: string[];
  /** Empty when the source names none, as are `venueName` and `addressText`. */
  organiser: string;
  startsAt: number;
  endsAt: number | null;
  hasTime: boolean;
  timeZone: string;
  utcOffsetMinutes: number;
  venueName: string;
  addressText: string;
  lat: number;
  lng: number;
  precision: Precision;
  cityId: string;
  /** The name of the town that it is in, which may be too small for the list of cities. */
  town: string;
  imageUrl: string | null;
  /** Empty only when a record from a file has no link and its source has no `pageUrl`. */
  officialUrl: string;
  status: "scheduled" | "cancelled";
};

export type Position = Pick<Listing, "lat" | "lng" | "precision" | "cityId" | "town">;

export function positionOf({ lat, lng, precision, cityId, town }: Position): Position {
  return { lat, lng, precision, cityId, town };
}

export function isCloser(one: Pick<Position, "precision">, other: Pick<Position, "precision">): boolean {
  return PRECISIONS.indexOf(one.precision) < PRECISIONS.indexOf(other.precision);
}
