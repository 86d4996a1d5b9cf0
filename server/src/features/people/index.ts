export { lockMembers } from "./locks";
export { preferencesFit, showsTo } from "./marks";
export { personJson, readPerson } from "./person";
export { blockedWith, couldHaveSeen, maySee, maySeeAtEvent, mayViewProfile, notBlocked, type Who } from "./visibility";
