import type { EventFilters, LocationSetting } from "@meetup/contract";

const all = ["events"] as const;
const lists = [...all, "list"] as const;
const details = [...all, "detail"] as const;

/** The server reads the place from the member's setting, so it is in the key but never in the request. */
function placeOf({ lat, lng, cityId }: LocationSetting): unknown {
  return lat === null ? cityId : [lat, lng];
}

export const eventKeys = {
  all,
  lists,
  details,
  own: [...all, "own"] as const,
  list: (location: LocationSetting, filters: EventFilters) => [...lists, placeOf(location), filters] as const,
  suggestions: (location: LocationSetting, filters: EventFilters) =>
    [...all, "suggestions", placeOf(location), filters] as const,
  detail: (eventId: string) => [...details, eventId] as const,
};
