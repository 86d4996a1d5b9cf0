import type { EventStatus } from "@meetup/contract";
import type { CleanEvent } from "./terms";

/** What a source says about an event, apart from its ids and whether it takes place. */
export type Facts = Omit<CleanEvent, "providerId" | "otherProviderIds" | "status">;

export type ListingStatus = CleanEvent["status"] | "postponed";

/** Orders the changes that an event's sources made to each aspect: the highest number is the latest, 0 is none. */
export type Revisions = { time: number; place: number; status: number };

export type Listing = {
  sourceId: string;
  label: string;
  providerIds: string[];
  fingerprint: string;
  status: ListingStatus;
  presence: "present" | "absent" | "dropped";
  misses: number;
  firstMissedAt: string | null;
  facts: Facts;
  revisions: Revisions;
};

/** An event as members see it. */
export type Shown = Facts & {
  providerId: string;
  source: string;
  status: EventStatus;
  listed: boolean;
  heldBy: string[];
};

export type StoredEvent = {
  id: string;
  /** As it was before this run. */
  shown: Shown;
  marked: boolean;
  /** Oldest first, one for each source. */
  listings: Listing[];
};

export const UNREVISED: Revisions = { time: 0, place: 0, status: 0 };

export function factsOf(event: Facts): Facts {
  return {
    title: event.title,
    description: event.description,
    category: event.category,
    startsAt: event.startsAt,
    endsAt: event.endsAt,
    hasTime: event.hasTime,
    timeZone: event.timeZone,
    utcOffsetMinutes: event.utcOffsetMinutes,
    venueName: event.venueName,
    addressText: event.addressText,
    lat: event.lat,
    lng: event.lng,
    approximate: event.approximate,
    precision: event.approximate ? "town" : "exact",
    cityId: event.cityId,
    imageUrl: event.imageUrl,
    officialUrl: event.officialUrl,
  };
}

export function listingFrom(event: StoredEvent | undefined, sourceId: string): Listing | undefined {
  return event?.listings.find((listing) => listing.sourceId === sourceId);
}
