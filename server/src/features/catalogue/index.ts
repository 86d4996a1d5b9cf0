import type { Feature } from "../../infrastructure/feature";
import { endPastEvents, forgetUnneededEvents } from "./retention";

export { changeKinds, type Change, type ChangeKind } from "./deriving/changes";
export type { Corrections } from "./dossier";
export { countMisses, countUpcoming, dropSource, markedProviderIds } from "./intake/absence";
export type { Delivery } from "./intake/delivery";
export { takeIn } from "./intake/takeIn";
export { isCloser, positionOf, type Listing, type Position } from "./listing";
export { previewEvents, type HeldListing, type PreviewedEvent } from "./preview";
export { addListings, STAFF_SOURCE } from "./staff/adding";
export { correctEvent, setListed, subjectsOfEvent, type CorrectionChanges } from "./staff/correcting";
export { mergeEvents, undoMerge } from "./staff/merging";
export {
  isCorrected,
  openEventFile,
  readEventFile,
  ruleOn,
  showKeysOf,
  STAFF_PICTURES,
  wereParted,
  type EventFile,
} from "./staff/reading";
export { eraseEvent, setTakenDown } from "./staff/takingDown";
export { joinVenues, knownPlaceOf, noSuchVenue, openVenue, placeVenue } from "./staff/venues";
export type { Draft } from "./storing/draft";
export { Editor } from "./storing/editor";
export { keptUntilRevised } from "./storing/keptAnswers";

export const catalogueFeature: Feature = {
  jobs: [
    { name: "end-past-events", cron: "*/5 * * * *", run: endPastEvents },
    { name: "forget-unneeded-events", cron: "37 3 * * *", run: forgetUnneededEvents },
  ],
};
