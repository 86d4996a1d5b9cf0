export { houseNumbersDiffer, streetKey, venueFinder, venueKey, type KnownVenue } from "./knownVenues";
export { blockingKey, DOORS_TO_SHOW_MS, SAME_EVENT_KM, sameEvent, SameEventIndex, type Comparable } from "./sameEvent";
export { sameAddress, sameVenueName } from "./spellings";
export { showTitleKey } from "./titleWords";
