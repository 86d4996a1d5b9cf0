import { distanceKm } from "../../../infrastructure/geo";
import { foldText } from "../../../infrastructure/text";
import { DAY } from "../../../infrastructure/time";
import { blockingKey, importWindow, SAME_EVENT_KM } from "./terms";
import { UNREVISED, type Facts, type Listing, type Revisions, type Shown } from "./listing";

const NEXT_DOOR_KM = 0.3;

export function isRetimed(before: Facts, after: Facts): boolean {
  return before.startsAt !== after.startsAt || before.hasTime !== after.hasTime;
}

// "Blue Hall" and "The Blue Hall, Berlin" are one name, and an empty text contradicts nothing.
function contradicts(one: string, other: string): boolean {
  if (one === other || !one || !other) return false;
  const [first, second] = [` ${foldText(one)} `, ` ${foldText(other)} `];
  return !first.includes(second) && !second.includes(first);
}

export function isRelocated(before: Facts, after: Facts): boolean {
  if (contradicts(before.venueName, after.venueName) || contradicts(before.addressText, after.addressText)) return true;
  return distanceKm(before, after) > (before.approximate || after.approximate ? SAME_EVENT_KM : NEXT_DOOR_KM);
}

/** Puts a source's new word among an event's listings, and notes which aspects it changed. */
export function withListing(listings: Listing[], next: Listing): Listing[] {
  const previous = listings.find(({ sourceId }) => sourceId === next.sourceId);
  const latest = 1 + Math.max(0, ...listings.flatMap(({ revisions }) => Object.values(revisions)));
  if (!previous) {
    return [...listings, { ...next, revisions: { ...UNREVISED, status: next.status === "scheduled" ? 0 : latest } }];
  }
  // A new date is news that the event is on, even from a source that never reported it off.
  const hasNewDate = Math.abs(previous.facts.startsAt - next.facts.startsAt) >= DAY / 2;
  const revisions = {
    time: isRetimed(previous.facts, next.facts) ? latest : previous.revisions.time,
    place: isRelocated(previous.facts, next.facts) ? latest : previous.revisions.place,
    status: hasNewDate || previous.status !== next.status ? latest : previous.revisions.status,
  };
  return listings.map((listing) => (listing === previous ? { ...next, revisions } : listing));
}

function first(listings: Listing[]): Listing {
  const [listing] = listings;
  if (!listing) throw new Error("An imported event has at least one listing.");
  return listing;
}

/** The source that last changed an aspect speaks for it, since the others may not have heard yet. */
function latestOn(aspect: keyof Revisions, listings: Listing[]): Listing {
  return first(listings.toSorted((a, b) => b.revisions[aspect] - a.revisions[aspect]));
}

function timeOf(listings: Listing[]): Facts {
  const { facts } = latestOn("time", listings);
  const timed = listings.find((other) => other.facts.hasTime && blockingKey(other.facts) === blockingKey(facts));
  return facts.hasTime || !timed ? facts : timed.facts;
}

function placeOf(
  listings: Listing[],
): Pick<Facts, "venueName" | "addressText" | "lat" | "lng" | "approximate" | "precision" | "cityId"> {
  const { facts, revisions } = latestOn("place", listings);
  // After a move, those that still name the old venue have nothing to add.
  const agreeing = listings.map((one) => one.facts).filter((other) => !revisions.place || !isRelocated(facts, other));
  const { lat, lng, approximate, precision, cityId } = [facts, ...agreeing].find((one) => !one.approximate) ?? facts;
  const text = (field: "venueName" | "addressText"): string =>
    facts[field] || (agreeing.find((one) => one[field])?.[field] ?? "");
  return { venueName: text("venueName"), addressText: text("addressText"), lat, lng, approximate, precision, cityId };
}

/** The one event that members see, from all that its sources say. */
export function compose(listings: Listing[], now: Date): Shown {
  const live = listings.filter(({ presence }) => presence !== "dropped");
  const voices = live.length > 0 ? live : listings;
  const { facts, providerIds } = first(voices);
  const given = <Field extends keyof Facts>(field: Field): Facts[Field] =>
    voices.find((one) => one.facts[field])?.facts[field] ?? facts[field];
  const { startsAt, endsAt, hasTime, timeZone, utcOffsetMinutes } = timeOf(listings);
  // Among sources that never changed their word, one that calls the event off is believed.
  const offFirst = listings.toSorted((a, b) => Number(a.status === "scheduled") - Number(b.status === "scheduled"));
  const { status } = latestOn("status", offFirst);
  return {
    providerId: providerIds[0] ?? "",
    source: [...new Set(voices.map(({ label }) => label))].join(", "),
    title: facts.title,
    description: given("description"),
    category: voices.find((one) => one.facts.category !== "other")?.facts.category ?? "other",
    imageUrl: given("imageUrl"),
    officialUrl: given("officialUrl"),
    ...{ startsAt, endsAt, hasTime, timeZone, utcOffsetMinutes },
    ...placeOf(listings),
    status: startsAt <= importWindow(now).from ? "past" : status === "cancelled" ? status : "scheduled",
    listed: live.length > 0 && status !== "postponed",
    heldBy: listings.filter(({ presence }) => presence === "present").map(({ sourceId }) => sourceId),
  };
}
