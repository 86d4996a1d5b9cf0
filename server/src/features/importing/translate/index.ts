export type { CleanEvent, KnownVenue } from "./cleanEvent";
export { cleanRecords, type CleanContext, type Cleaned, type CleanInput } from "./cleanRecords";
export { importWindow, type Span } from "./horizon";
export { blockingKey, DOORS_TO_SHOW_MS, SAME_EVENT_KM, sameEvent, SameEventIndex, type Comparable } from "./sameEvent";
