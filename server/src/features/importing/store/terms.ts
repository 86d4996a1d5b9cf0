import type { PreviewedEvent } from "../../catalogue";
import type { Cleaned as Read } from "../translate";

export type CleanEvent = Omit<PreviewedEvent, "genres" | "weakGenre" | "audience" | "organiser" | "town">;
export type Cleaned = Omit<Read, "events"> & { events: CleanEvent[] };
export * from "../../likeness";
export { importWindow } from "../translate";
