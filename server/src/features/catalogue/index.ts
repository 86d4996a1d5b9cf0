export { eventBriefJson } from "./eventBrief";
export { eventMeantBy } from "./eventIds";
export { PRECISIONS, type Listing, type Precision } from "./listing";
export { closedReason, isOpen, noSuchEvent, pastCutoff, pinEvent, requireOpenEvent } from "./openEvent";
export { previewEvents, type HeldListing, type PreviewedEvent } from "./preview";
