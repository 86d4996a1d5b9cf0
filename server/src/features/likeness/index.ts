export type { Comparable } from "./comparable";
export { venueFinder } from "./knownVenues";
export { SAME_EVENT_KM } from "./placeEvidence";
export { likelyDouble, sameEvent, SameEventIndex } from "./sameEvent";
export { sameAddress, sameVenueName } from "./spellings";
export { streetKey } from "./streets";
export { blockingKey } from "./timeEvidence";
export { showTitleKey } from "./titleWords";
export { venueKey } from "./venueNames";
