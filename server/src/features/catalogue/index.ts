export { PRECISIONS, type Listing, type Precision } from "./listing";
export { previewEvents, type HeldListing, type PreviewedEvent } from "./preview";
