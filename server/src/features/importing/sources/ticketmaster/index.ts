import { setTimeout as sleep } from "node:timers/promises";
import geohash from "ngeohash";
import { cityById } from "../../../cities";
import type { FetchPolicy } from "../../fetching/policy";
import { importWindow } from "../../translate/horizon";
import { writeTime } from "../../translate/times";
import { SourceFailure, type EventSource, type RawRecord, type SourceEntry } from "../eventSource";
import { DiscoveryClient, type Pause } from "./client";
import { readSearchPage, toRecord, type SearchPage } from "./replies";

export { readSavedReply } from "./replies";

const API = "https://app.ticketmaster.com";
const RADIUS_KM = 50;
const PAGE_SIZE = 200;
const DEEPEST_RESULT = 1000;
const MOST_LOOK_UPS = 200;

type Harvest = { found: Map<string, RawRecord>; warnings: Set<string> };

/** An entry's `url` may be a bare host, or go as far as `/discovery/v2/events.json`. */
function apiBase(url = API): string {
  return `${url.replace(/(?:\/discovery\/v2(?:\/events(?:\.json)?)?)?\/?(?:\?.*)?$/, "")}/discovery/v2`;
}

function areaOf({ cityId, radiusKm = RADIUS_KM }: SourceEntry): Record<string, string> {
  const city = cityById(cityId);
  if (!city) throw new SourceFailure(`There is no city "${cityId}".`);
  return { geoPoint: geohash.encode(city.lat, city.lng, 7), radius: String(radiusKm), unit: "km" };
}

/** Reads every event that starts between two epoch seconds, halving the span while it holds more than can be paged. */
async function search(
  client: DiscoveryClient,
  area: Record<string, string>,
  [from, until]: [number, number],
  harvest: Harvest,
): Promise<void> {
  const readPage = async (page: number): Promise<SearchPage> =>
    readSearchPage(
      await client.get("events.json", {
        ...area,
        startDateTime: `${writeTime(from * 1000, true)}Z`,
        endDateTime: `${writeTime(until * 1000, true)}Z`,
        // By date there are ties, which move between pages.
        sort: "id,asc",
        size: String(PAGE_SIZE),
        page: String(page),
      }),
    );

  const { records, total } = await readPage(0);
  if (total > DEEPEST_RESULT && until - from > 3) {
    // The halves overlap, as the provider does not say whether its bounds are inclusive.
    const middle = Math.floor((from + until) / 2);
    await search(client, area, [from, middle + 1], harvest);
    await search(client, area, [middle, until], harvest);
    return;
  }
  for (let page = 1; page * PAGE_SIZE < Math.min(total, DEEPEST_RESULT); page++)
    records.push(...(await readPage(page)).records);
  for (const record of records) harvest.found.set(record.providerId, record);
  if (new Set(records.map(({ providerId }) => providerId)).size < total)
    harvest.warnings.add("Ticketmaster gave fewer events than it counted, so some may be missing.");
}

/** A postponed event loses its date and drops out of every search by date. */
async function lookUpMissing(
  client: DiscoveryClient,
  markedIds: string[],
  { found, warnings }: Harvest,
): Promise<void> {
  const missing = markedIds.filter((id) => !found.has(id));
  if (missing.length > MOST_LOOK_UPS)
    warnings.add(`Only ${MOST_LOOK_UPS} of ${missing.length} missing marked events were looked up.`);
  try {
    for (const id of missing.slice(0, MOST_LOOK_UPS)) {
      const event = await client.get(`events/${encodeURIComponent(id)}`);
      if (event) found.set(id, toRecord(event));
    }
  } catch (error) {
    if (!(error instanceof SourceFailure)) throw error;
    warnings.add(`Not every missing marked event was looked up. ${error.message}`);
  }
}

export function ticketmasterSource(
  entry: SourceEntry,
  key: string,
  policy: FetchPolicy,
  pause: Pause = sleep,
): EventSource {
  return {
    entry,
    async fetch({ now, state, markedIds = [] }) {
      const client = new DiscoveryClient({ base: apiBase(entry.url), key, policy, pause }, now, state);
      const { from, until } = importWindow(now);
      const harvest: Harvest = { found: new Map(), warnings: new Set() };
      try {
        await search(client, areaOf(entry), [Math.floor(from / 1000), Math.ceil(until / 1000)], harvest);
      } catch (error) {
        throw error instanceof SourceFailure ? new SourceFailure(error.message, client.state) : error;
      }
      // Events found by id must not make an empty search look like a whole one.
      const isEmpty = harvest.found.size === 0;
      await lookUpMissing(client, markedIds, harvest);
      const warnings = [...harvest.warnings];
      const extent = warnings.length > 0 || (isEmpty && harvest.found.size > 0) ? "partial" : "whole";
      return {
        unchanged: false,
        records: [...harvest.found.values()],
        skipped: [],
        extent,
        warnings,
        state: client.state,
      };
    },
  };
}
