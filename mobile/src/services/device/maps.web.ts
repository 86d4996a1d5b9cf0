import { copyText } from "./clipboard.web";
import { openOutside } from "./links";

/** Only Apple's devices and Android are sure to have a maps app. Elsewhere the place is copied, for any map. */
export function showOnMap(search: string): Promise<unknown> {
  const query = encodeURIComponent(search);
  if (/iPhone|iPad|Macintosh/.test(navigator.userAgent)) return openOutside(`maps:?q=${query}`);
  if (/Android/.test(navigator.userAgent)) return openOutside(`geo:0,0?q=${query}`);
  return copyText(search, { done: "Address copied. Paste it into any map.", byHand: "Search any map for" });
}
