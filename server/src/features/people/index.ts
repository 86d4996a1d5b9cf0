export { lockMembers } from "./locks";
export { preferencesFit, showsTo } from "./marks";
export { personJson, readPerson } from "./person";
export { blockedWith, maySee, maySeeAtEvent, mayViewProfile, notBlocked, showsAtEvent, type Who } from "./visibility";
