export type { Who } from "../members";
export { decidedOn, deckOf, inDeck, ME, passesLapse, THEM } from "./deck";
export { preferencesFit, showsTo } from "./marks";
export { ageOf, personJson, readPerson } from "./person";
export { blockedWith, couldHaveSeen, maySee, maySeeAtEvent, mayViewProfile, notBlocked } from "./visibility";
