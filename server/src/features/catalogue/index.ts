import type { Feature } from "../../infrastructure/feature";
import { endPastEvents, forgetUnneededEvents } from "./retention";

export { changeKinds, type Change, type ChangeKind } from "./deriving/changes";
export { countMisses, countUpcoming, dropSource, markedProviderIds } from "./intake/absence";
export type { Delivery } from "./intake/delivery";
export { takeIn } from "./intake/takeIn";
export { PRECISIONS, type Listing, type Precision } from "./listing";
export { previewEvents, type HeldListing, type PreviewedEvent } from "./preview";
export { correctEvent, setListed, subjectsOfEvent, type CorrectionChanges } from "./staff/correcting";
export { mergeEvents, undoMerge } from "./staff/merging";
export { eraseEvent, setTakenDown } from "./staff/takingDown";
export { joinVenues, placeVenue } from "./staff/venues";
export type { Draft } from "./storing/draft";
export { catalogueRevision, Editor } from "./storing/editor";

export const catalogueFeature: Feature = {
  jobs: [
    { name: "end-past-events", cron: "*/5 * * * *", run: endPastEvents },
    { name: "forget-unneeded-events", cron: "37 3 * * *", run: forgetUnneededEvents },
  ],
};
