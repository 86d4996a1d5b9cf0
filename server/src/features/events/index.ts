export { eventBriefJson, isoInstant } from "./eventBrief";
