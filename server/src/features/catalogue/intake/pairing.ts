import { fileUnder } from "../../../infrastructure/memo";
import { foldText } from "../../../infrastructure/text";
import { blockingKey, SameEventIndex } from "../../likeness";
import type { StoredListing } from "../dossier";
import type { Listing } from "../listing";

/** As much of a stored listing as tells whether a fetch changes it. */
export type Known = Pick<StoredListing, "id" | "providerIds" | "fingerprint" | "presence" | "status" | "inferred">;

export type Pairing = {
  pairs: Map<Listing, Known>;
  /** Stored listings that the source now gives as one. The first is the one in `pairs`. */
  doubles: [Known, Known][];
  arrivals: Listing[];
  missing: Known[];
};

export function idsOf(event: Listing): string[] {
  return [event.providerId, ...event.otherProviderIds];
}

/** Pairs a fetch with what is stored, by provider id. When a source splits an event, its leading id keeps it. */
export function pairByIds(events: Listing[], stored: Known[]): Pairing {
  const pairing: Pairing = { pairs: new Map(), doubles: [], arrivals: events, missing: [] };
  if (stored.length === 0) return pairing;
  const byId = new Map<string, Listing>();
  for (const event of events) for (const id of idsOf(event)) byId.set(id, event);
  for (const known of stored) {
    const id = known.providerIds.find((candidate) => byId.has(candidate));
    const event = id === undefined ? undefined : byId.get(id);
    const paired = event && pairing.pairs.get(event);
    if (!event) pairing.missing.push(known);
    else if (paired) pairing.doubles.push([paired, known]);
    else pairing.pairs.set(event, known);
  }
  return { ...pairing, arrivals: events.filter((event) => !pairing.pairs.has(event)) };
}

export type Vanished = Listing & {
  known: Known;
  /** Its absence says something: the fetch covers its date, or it was waiting for a new one. */
  expected: boolean;
};

function showKey({ title, venueName, addressText, cityId }: Listing): string {
  return foldText(`${title} ${venueName || addressText || cityId}`);
}

type Option<Left, Right> = { left: Left; right: Right; gap: number };

/** Pairs each side at most once, the closest in time first. */
function closestPairs<Left, Right>(options: Option<Left, Right>[]): Map<Left, Right> {
  const pairs = new Map<Left, Right>();
  const taken = new Set<Right>();
  for (const { left, right } of options.toSorted((a, b) => a.gap - b.gap)) {
    if (pairs.has(left) || taken.has(right)) continue;
    pairs.set(left, right);
    taken.add(right);
  }
  return pairs;
}

// These keep the work linear when thousands of showings of one title change their ids at once.
const MOST_RESCHEDULED = 400;
const NEAREST_DATES = 5;

/**
 * Finds the stored listings that came back under a new id. Many feeds build the id from the start, so a new time
 * looks like one event vanishing and another arriving. `steady` holds the fetch's other events.
 */
export function pairByLikeness(arrivals: Listing[], vanished: Vanished[], steady: Listing[]): Map<Listing, Known> {
  const option = (left: Listing, old: Vanished): Option<Listing, Known> => ({
    left,
    right: old.known,
    gap: Math.abs(left.startsAt - old.startsAt),
  });
  const index = new SameEventIndex<Vanished | Listing>({ oneSource: true });
  vanished.forEach((old) => index.add(old));
  const pairs = closestPairs(
    arrivals.flatMap((event) => index.matches(event).flatMap((old) => ("known" in old ? option(event, old) : []))),
  );

  const found = new Set(pairs.values());
  const byShow = new Map<string, Vanished[]>();
  for (const old of vanished) if (old.expected && !found.has(old.known)) fileUnder(byShow, showKey(old), old);
  if (byShow.size === 0) return pairs;

  // While a series runs on, a date that goes and a date that comes are unrelated, unless they are the same day.
  const running = new Set([...steady, ...pairs.keys()].map(showKey));
  const rescheduled = arrivals.flatMap((event) => {
    if (pairs.has(event)) return [];
    const key = showKey(event);
    return (byShow.get(key) ?? [])
      .slice(0, MOST_RESCHEDULED)
      .filter((old) => !running.has(key) || blockingKey(old) === blockingKey(event))
      .map((old) => option(event, old))
      .sort((a, b) => a.gap - b.gap)
      .slice(0, NEAREST_DATES);
  });
  return new Map([...pairs, ...closestPairs(rescheduled)]);
}
