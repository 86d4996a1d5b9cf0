/** As on a phone. A desktop browser with no maps app does nothing with it. */
export function mapsLink(search: string): string {
  return `${/iPhone|iPad|Macintosh/.test(navigator.userAgent) ? "maps:?q=" : "geo:0,0?q="}${encodeURIComponent(search)}`;
}
