export type { Who } from "../members";
export { forgetOldDeals, mayGuessAbout, noteWrongGuess, recordDeal, wasDealt, dealtToday } from "./dealtCards";
export { isEvidence, isNewPhoto, moderatorMaySee } from "./moderatorView";
export { decidedOn, deckOf, inDeck, ME, passesLapse, THEM } from "./deck";
export { preferencesFit, showsTo } from "./marks";
export { ageOf, personJson, readPerson } from "./person";
export {
  blockedWith,
  couldHaveSeen,
  maySee,
  maySeeAtEvent,
  mayViewProfile,
  notBlocked,
  showsAtEvent,
} from "./visibility";
