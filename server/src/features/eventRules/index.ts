export { eventBriefJson } from "./eventBrief";
export { eventMeantBy, idsMeaning } from "./eventIds";
export { followerOn, type Follower } from "./following";
export { hasMoved, isRelocated, isRetimed, planOf, type Plan, type Where } from "./moves";
export { isOpen, noSuchEvent, pastCutoff, pinEvent, requireOpenEvent } from "./openEvent";
export { EVENT_PICTURE, POSTER_SCHEME, posterVersion } from "./picture";
