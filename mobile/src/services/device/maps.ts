import { Platform } from "react-native";
import { openOutside } from "./links";

/** Opens a search in the phone's own maps app, and rejects if there is none. */
export function showOnMap(search: string): Promise<unknown> {
  return openOutside(`${Platform.OS === "ios" ? "maps:?q=" : "geo:0,0?q="}${encodeURIComponent(search)}`);
}
