import type { LocationSetting } from "@meetup/contract";
import type { Filters } from "./filters";

const all = ["events"] as const;
const lists = [...all, "list"] as const;
const details = [...all, "detail"] as const;
// Everything that depends on whom the member could meet.
const offers = [...all, "offers"] as const;
const pickRows = [...offers, "picks"] as const;

/** The server reads the place from the member's setting, so it is in the key but never in the request. */
function placeOf({ lat, lng, cityId }: LocationSetting): unknown {
  return lat === null ? cityId : [lat, lng];
}

export const eventKeys = {
  all,
  lists,
  details,
  offers,
  pickRows,
  own: [...all, "own"] as const,
  list: (location: LocationSetting, filters: Filters) => [...lists, placeOf(location), filters] as const,
  picks: (location: LocationSetting, filters: Filters) => [...pickRows, placeOf(location), filters] as const,
  suggestions: (location: LocationSetting, filters: Filters) =>
    [...all, "suggestions", placeOf(location), filters] as const,
  detail: (eventId: string) => [...details, eventId] as const,
  dates: (eventId: string) => [...offers, "dates", eventId] as const,
  next: (eventId: string) => [...offers, "next", eventId] as const,
  invitation: (eventId: string) => [...all, "invitation", eventId] as const,
};
