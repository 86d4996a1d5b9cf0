import { distanceKm } from "../../infrastructure/geo";
import { DAY, HOUR, MINUTE } from "../../infrastructure/time";
import { houseNumbersDiffer, streetKey, venueKey } from "./knownVenues";
import { fileUnder } from "../../infrastructure/memo";
import { extendsTitle, isCommonplace, isWithin, titleWords, type TitleWords } from "./titleWords";

/** What the rule looks at. */
export type Comparable = {
  title: string;
  startsAt: number;
  hasTime: boolean;
  utcOffsetMinutes: number;
  venueName: string;
  addressText: string;
  lat: number;
  lng: number;
  precision: "exact" | "postcode" | "town" | "source";
};

/** One source gives the time of the doors, and another that of the show. */
export const DOORS_TO_SHOW_MS = HOUR;
/** No two listings of one event lie further apart, even when one is placed only by its city. */
export const SAME_EVENT_KM = 60;
const SAME_BUILDING_KM = 0.1;
// Providers place one venue this far apart, some by its postcode.
const SAME_VENUE_KM = 3;
const KM_PER_DEGREE = 111;

/** The venue's date, in days since 1970. Listings of one event always share it. */
export function blockingKey({ startsAt, utcOffsetMinutes }: Pick<Comparable, "startsAt" | "utcOffsetMinutes">): number {
  return Math.floor((startsAt + utcOffsetMinutes * MINUTE) / DAY);
}

function gapMs(a: Comparable, b: Comparable): number {
  return a.hasTime && b.hasTime ? Math.abs(a.startsAt - b.startsAt) : 0;
}

function venueWords(name: string): Set<string> {
  return new Set(
    venueKey(name)
      .replace(/\btheatre\b/, "theater")
      .replace(/\bcentre\b/, "center")
      .split(" "),
  );
}

function namesAgree(a: Comparable, b: Comparable): boolean {
  if (houseNumbersDiffer(a.addressText, b.addressText)) return false;
  const street = streetKey(a.addressText);
  if (street && street === streetKey(b.addressText)) return true;
  if (!a.venueName || !b.venueName) return false;
  const [one, other] = [venueWords(a.venueName), venueWords(b.venueName)];
  return isWithin(one, other) || isWithin(other, one);
}

function isUnplaced({ precision, venueName, addressText }: Comparable): boolean {
  return precision !== "exact" && !venueName && !streetKey(addressText);
}

type Listing<Event> = { event: Event; title?: TitleWords };

function titleOf(listing: Listing<Comparable>): TitleWords {
  return (listing.title ??= titleWords(listing.event.title));
}

function agree(one: Listing<Comparable>, other: Listing<Comparable>, oneSource: boolean): boolean {
  const a = one.event;
  const b = other.event;
  // A source that gives two times means two showings.
  if (gapMs(a, b) > (oneSource ? 0 : DOORS_TO_SHOW_MS)) return false;
  if (
    Math.abs(a.lat - b.lat) * KM_PER_DEGREE >
    (a.precision !== "exact" || b.precision !== "exact" ? SAME_EVENT_KM : SAME_VENUE_KM)
  )
    return false;
  const sharedBits = titleOf(one).bits & titleOf(other).bits;
  if (sharedBits !== titleOf(one).bits && sharedBits !== titleOf(other).bits) return false;

  const [shorter, longer] = titleOf(one).words.size <= titleOf(other).words.size ? [one, other] : [other, one];
  const [short, long] = [titleOf(shorter), titleOf(longer)];
  if (!extendsTitle(short, long, longer.event.title)) return false;

  const km = distanceKm(a, b);
  if (a.precision === "exact" && b.precision === "exact")
    return km <= SAME_BUILDING_KM || (km <= SAME_VENUE_KM && namesAgree(a, b));
  if (km > SAME_EVENT_KM) return false;
  if (!isUnplaced(a) && !isUnplaced(b)) return namesAgree(a, b);

  // With no venue to go by, the title and the time must carry the proof.
  const sameWords = short.words.size === long.words.size;
  if (oneSource && sameWords && isUnplaced(a) && isUnplaced(b)) return km === 0;
  return gapMs(a, b) === 0 && !isCommonplace(short) && (sameWords || short.words.size >= 3);
}

/** Whether two listings are one real event. In doubt they are not, since a merge cannot be undone. */
export function sameEvent(a: Comparable, b: Comparable, { oneSource = false } = {}): boolean {
  return blockingKey(a) === blockingKey(b) && agree({ event: a }, { event: b }, oneSource);
}

// Keeps the work linear when a feed puts everything in one hour.
const MOST_COMPARED = 2000;
const NO_TIME = -Infinity;

function hourOf({ hasTime, startsAt }: Comparable): number {
  return hasTime ? Math.floor(startsAt / DOORS_TO_SHOW_MS) : NO_TIME;
}

/** Finds the listings of the same real event among many, without comparing every pair. */
export class SameEventIndex<Event extends Comparable> {
  /** By day, then by hour. */
  private readonly days = new Map<number, Map<number, Listing<Event>[]>>();
  /** Kept so that an event which is looked up and then added has its title read once. */
  private latest?: Listing<Event>;

  constructor(private readonly options = { oneSource: false }) {}

  add(event: Event): void {
    const hours = this.days.get(blockingKey(event)) ?? new Map<number, Listing<Event>[]>();
    this.days.set(blockingKey(event), hours);
    fileUnder(hours, hourOf(event), this.latest?.event === event ? this.latest : { event });
  }

  /** Nearest in time first. Two showings can both match one listing from another source: take only one. */
  matches(event: Event): Event[] {
    const listing = (this.latest = { event });
    const { oneSource } = this.options;
    const ownHour = hourOf(event);
    const found: Event[] = [];
    for (const [hour, drawer] of this.days.get(blockingKey(event)) ?? []) {
      if (event.hasTime && hour !== NO_TIME && Math.abs(hour - ownHour) > (oneSource ? 0 : 1)) continue;
      for (let index = Math.max(0, drawer.length - MOST_COMPARED); index < drawer.length; index++) {
        const other = drawer[index];
        if (other && other.event !== event && agree(listing, other, oneSource)) found.push(other.event);
      }
    }
    return found.sort((a, b) => Math.abs(a.startsAt - event.startsAt) - Math.abs(b.startsAt - event.startsAt));
  }
}
