export { personJson } from "./person";
export { maySee, mayViewProfile, notBlocked, type Who } from "./visibility";
