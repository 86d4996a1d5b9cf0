import type { EventSummary } from "@meetup/contract";
import { serverUrl } from "@/services/api/serverUrl";
import { openOutside } from "@/services/device/links";
import { showOnMap } from "@/services/device/maps";
import { showToast } from "@/services/toasts";

function noAppFor(what: string): void {
  showToast(`This phone has no app that opens ${what}.`);
}

function open(url: string, what: string): void {
  openOutside(url).catch(() => noAppFor(what));
}

/** A provider's link of any other kind could start a call or another app. */
export function isWebLink(url: string): boolean {
  return /^https?:\/\/\S+$/i.test(url);
}

export function openWebPage(url: string): void {
  if (isWebLink(url)) open(url, "web pages");
}

export function openInMaps({
  venueName,
  addressText,
  cityName,
  approximate,
  lat,
  lng,
}: Pick<EventSummary, "venueName" | "addressText" | "cityName" | "lat" | "lng" | "approximate">): void {
  // With no address, an exact position is surer than a name that many venues share.
  const words = [venueName, addressText || cityName].filter(Boolean).join(", ");
  showOnMap(addressText || approximate ? words : `${lat},${lng}`).catch(() => noAppFor("maps"));
}

export function addToCalendar(calendarUrl: string): void {
  open(serverUrl + calendarUrl, "calendar files");
}
