export type { StatedAges } from "./ages";
export { isForeign, isInEnglish } from "./language";
export { readListings, type Reading } from "./listings";
export { mentions, readPassage, type Passage } from "./passage";
export { hashedWords } from "./words";
