export { eventBriefJson } from "./eventBrief";
export { eventMeantBy } from "./eventIds";
export { closedReason, isOpen, noSuchEvent, pastCutoff, pinEvent, requireOpenEvent } from "./openEvent";
