import type { Category } from "@meetup/contract";

/** One real event as one source tells it. Times are epoch milliseconds, and all text is plain and storable. */
export type CleanEvent = {
  providerId: string;
  /** The source's further ids for the same real event. */
  otherProviderIds: string[];
  title: string;
  description: string;
  category: Category;
  startsAt: number;
  endsAt: number | null;
  hasTime: boolean;
  timeZone: string;
  utcOffsetMinutes: number;
  /** Empty when the source names none, as is `addressText`. */
  venueName: string;
  addressText: string;
  lat: number;
  lng: number;
  approximate: boolean;
  cityId: string;
  imageUrl: string | null;
  /** Empty only when a record from a file has no link and its source has no `pageUrl`. */
  officialUrl: string;
  status: "scheduled" | "cancelled";
};

export type KnownVenue = Pick<CleanEvent, "venueName" | "addressText" | "lat" | "lng">;
