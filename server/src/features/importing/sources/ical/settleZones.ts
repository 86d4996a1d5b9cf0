import { memoized } from "../../../../infrastructure/memo";
import { zoneDefinedBy } from "./definedZones";
import { textIn, TIME_PROPERTIES, type Calendar } from "./document";
import { zoneNamed } from "./zones";

const MOST_DEFINITIONS_READ = 20;

/** Replaces each `TZID` with the IANA zone that it means, or with none for the venue's. Returns the unknown names. */
export function settleZones({ header, events, zones }: Calendar, cityZone: string, now: Date): string[] {
  // WordPress starts out in UTC. On a site whose zone nobody set, its plug-ins give local hours under that name.
  const isWordPress = /ECPv\d|wp-events-plugin|Modern Events Calendar|time\.ly/i.test(textIn(header, "prodid") ?? "");
  const unknown: string[] = [];
  let definitionsRead = 0;

  const zoneOf = memoized((tzid): string | null => {
    const named = zoneNamed(tzid);
    if (named) return isWordPress && /^(?:UTC|Etc\/)/.test(named) ? null : named;
    const definition = zones.find(({ header: own }) => textIn(own, "tzid")?.replaceAll('"', "") === tzid);
    const defined =
      definition &&
      ++definitionsRead <= MOST_DEFINITIONS_READ &&
      (zoneNamed(textIn(definition.header, "x-lic-location") ?? "") ??
        zoneDefinedBy(definition.observances, cityZone, now.getTime()));
    if (!defined) unknown.push(tzid);
    return defined || null;
  });

  for (const event of events) {
    for (const name of TIME_PROPERTIES) {
      for (const property of event.get(name) ?? []) {
        const { tzid } = property.parameters;
        if (tzid) property.parameters = { ...property.parameters, tzid: zoneOf(tzid) ?? undefined };
      }
    }
  }
  return unknown;
}
