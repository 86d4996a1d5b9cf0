import type { LocationSetting } from "@meetup/contract";
import zoneAt from "@photostructure/tz-lookup";
import type { Point } from "../../infrastructure/geo";

/** Where a member's events are measured from, and whose midnight ends their "today". */
export type Anchor = Point & { timeZone: string };

/** The position while there is one, otherwise the chosen city's centre. */
export function anchorOf(setting: LocationSetting | null): Anchor | null {
  if (setting?.lat == null || setting.lng == null) return setting?.city ?? null;
  return { lat: setting.lat, lng: setting.lng, timeZone: zoneAt(setting.lat, setting.lng) };
}
