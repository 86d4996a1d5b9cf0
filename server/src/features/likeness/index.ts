export type { Comparable } from "./comparable";
export { venueFinder, type KnownVenue } from "./knownVenues";
export { SAME_EVENT_KM } from "./placeEvidence";
export { likelyDouble, sameEvent, SameEventIndex } from "./sameEvent";
export { sameAddress, sameVenueName } from "./spellings";
export { houseNumbersDiffer, streetKey } from "./streets";
export { blockingKey, DOORS_TO_SHOW_MS } from "./timeEvidence";
export { showTitleKey } from "./titleWords";
export { venueKey } from "./venueNames";
