import { Platform } from "react-native";

/** The address that opens a search in the phone's own maps app. */
export function mapsLink(search: string): string {
  return `${Platform.OS === "ios" ? "maps:?q=" : "geo:0,0?q="}${encodeURIComponent(search)}`;
}
