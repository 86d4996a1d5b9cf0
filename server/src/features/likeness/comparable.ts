/** What is weighed of a listing. The optional fields are further evidence. */
export type Comparable = {
  title: string;
  startsAt: number;
  hasTime: boolean;
  utcOffsetMinutes: number;
  venueName: string;
  addressText: string;
  lat: number;
  lng: number;
  precision: "exact" | "postcode" | "town" | "source";
  endsAt?: number | null;
  description?: string;
  organiser?: string;
  town?: string;
  /** A venue's own feed often names no place, but is named after it. */
  sourceLabel?: string;
};
