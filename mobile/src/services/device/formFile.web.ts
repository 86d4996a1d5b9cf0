import type * as Phone from "./formFile";

export const picturePart: typeof Phone.picturePart = async ({ uri }) => (await fetch(uri)).blob();
