import { distanceKm } from "../../infrastructure/geo";
import { DAY } from "../../infrastructure/time";
import type { Comparable } from "./comparable";
import { isUnplaced, SAME_EVENT_KM, weighPlaces, type PlaceEvidence } from "./placeEvidence";
import { streetKey } from "./streets";
import { areDoorsAndShow, blockingKey, weighTimes, type TimeEvidence } from "./timeEvidence";
import { isBilledIn, setsApart, weighTitles, type TitleEvidence } from "./titleEvidence";
import { isBill, titleWords, type TitleWords } from "./titleWords";

// Title, time and place each earn points, so that strong agreement in two makes up for doubt in the third.
const TITLE_POINTS: Record<TitleEvidence["fit"], number> = {
  same: 5,
  extends: 4,
  overlaps: 3,
  touches: 1,
  siblings: 0,
  different: 0,
};
const TIME_POINTS: Record<TimeEvidence, number> = {
  same: 3,
  near: 2,
  unknown: 2,
  late: 1,
  halfDay: 0,
  different: -Infinity,
};
const PLACE_POINTS: Record<PlaceEvidence, number> = {
  same: 5,
  beside: 3,
  linked: 2,
  unknown: 2,
  doubtful: 0,
  different: -Infinity,
};
const MOST_TELLING = 4;
// "Pub Quiz" at one hour proves nothing unless the place is the same.
const COMMONPLACE_POINTS = -1;
const SAME_EVENT_POINTS = 11;
const LIKELY_POINTS = 9;
const KM_PER_DEGREE = 111;

type Entry<Event = Comparable> = { event: Event; title?: TitleWords };

function titleOf(entry: Entry): TitleWords {
  return (entry.title ??= titleWords(entry.event.title));
}

/** One source gives a show by its headliner, and another by an act further down the bill. */
function shareABill(one: Entry, other: Entry): boolean {
  const street = streetKey(one.event.addressText);
  if (!street || street !== streetKey(other.event.addressText)) return false;
  const [a, b] = [titleOf(one), titleOf(other)];
  return (isBilledIn(a, other.event) || isBilledIn(b, one.event)) && !setsApart(a, b) && !setsApart(b, a);
}

function pointsAcrossSources(one: Entry, other: Entry): number {
  const time = weighTimes(one.event, other.event);
  if (time === "different") return 0;
  const { fit, telling } = weighTitles(titleOf(one), titleOf(other), one.event, other.event);
  if (TITLE_POINTS[fit] < TITLE_POINTS.overlaps && time === "same" && shareABill(one, other))
    return weighPlaces(one.event, other.event) === "same" ? SAME_EVENT_POINTS : 0;
  if (fit === "different") return 0;
  const place = weighPlaces(one.event, other.event);
  const tellingPoints = telling > 0 ? Math.min(telling, MOST_TELLING) : place === "same" ? 0 : COMMONPLACE_POINTS;
  const points = TITLE_POINTS[fit] + TIME_POINTS[time] + PLACE_POINTS[place] + tellingPoints;
  const mayBeTwoShowings = time === "late" && !isBill(titleOf(one)) && !isBill(titleOf(other));
  const needsDoor = (time === "late" || time === "halfDay" || fit === "touches") && place !== "same";
  const needsHour = fit === "touches" && time !== "same";
  const isDoubtful = fit === "siblings" || mayBeTwoShowings || needsDoor || needsHour;
  return isDoubtful ? Math.min(points, SAME_EVENT_POINTS - 1) : points;
}

/** A source that gives two times means two showings, and one that gives two titles or places mostly means two events. */
function pointsInOneSource(one: Entry, other: Entry): number {
  const [a, b] = [one.event, other.event];
  if (blockingKey(a) !== blockingKey(b)) return 0;
  const twoTimes = a.hasTime && b.hasTime && a.startsAt !== b.startsAt;
  const isMistyped = Math.abs(a.startsAt - b.startsAt) === DAY / 2 && isBill(titleOf(one)) && isBill(titleOf(other));
  if (twoTimes && !isMistyped && !areDoorsAndShow(a, b)) return 0;
  const { fit, telling } = weighTitles(titleOf(one), titleOf(other), a, b);
  if (TITLE_POINTS[fit] < TITLE_POINTS.overlaps || (twoTimes && telling === 0)) return 0;
  const place = weighPlaces(a, b);
  const nowhere = isUnplaced(a) && isUnplaced(b) && a.lat === b.lat && a.lng === b.lng;
  const isCopy =
    place === "unknown"
      ? (telling >= 3 && (fit !== "overlaps" || !nowhere)) || (fit === "same" && (nowhere || telling > 0))
      : fit !== "overlaps" && (place === "same" || (place === "beside" && telling > 0));
  return isCopy ? SAME_EVENT_POINTS + TITLE_POINTS[fit] + Number(a.hasTime === b.hasTime) : 0;
}

function pointsOf(one: Entry, other: Entry, oneSource: boolean): number {
  if (Math.abs(one.event.lat - other.event.lat) * KM_PER_DEGREE > SAME_EVENT_KM) return 0;
  return oneSource ? pointsInOneSource(one, other) : pointsAcrossSources(one, other);
}

/** Whether two listings are one real event. */
export function sameEvent(a: Comparable, b: Comparable, { oneSource = false } = {}): boolean {
  return pointsOf({ event: a }, { event: b }, oneSource) >= SAME_EVENT_POINTS;
}

/** Whether two events are alike enough for staff to have a look. It holds for all that `sameEvent` accepts. */
export function likelyDouble(a: Comparable, b: Comparable): boolean {
  return areLikelyDoubles({ event: a }, { event: b });
}

function areLikelyDoubles(one: Entry, other: Entry): boolean {
  if (pointsOf(one, other, false) >= LIKELY_POINTS) return true;
  const [a, b] = [one.event, other.event];
  if (weighTimes(a, b) === "different" || distanceKm(a, b) > SAME_EVENT_KM) return false;
  const { fit, telling } = weighTitles(titleOf(one), titleOf(other), a, b);
  return TITLE_POINTS[fit] >= TITLE_POINTS.extends && telling > 1;
}

// Keeps the work linear when a feed gives one word to every title of a day.
const MOST_COMPARED = 500;

/** The listings of one day that share a key, newest first. */
type Chain<Event> = { entry: Entry<Event>; next: Chain<Event> | undefined };

/** Finds the listings of the same real event among many. Only those that share a day and a word or a street are weighed. */
export class SameEventIndex<Event extends Comparable> {
  private readonly days = new Map<number, Map<string, Chain<Event>>>();
  /** Kept so that an event which is looked up and then added has its title read once. */
  private latest?: Entry<Event>;

  constructor(private readonly options = { oneSource: false }) {}

  add(event: Event): void {
    // The title's words are not kept: few listings are ever compared, and they would double the memory.
    const entry = { event, title: undefined };
    const day = blockingKey(event);
    let chains = this.days.get(day);
    if (!chains) this.days.set(day, (chains = new Map<string, Chain<Event>>()));
    for (const key of this.keysOf(this.latest?.event === event ? this.latest : { event }))
      chains.set(key, { entry, next: chains.get(key) });
  }

  /** Likeliest first, then nearest in time. Two showings can both match one listing from another source: take only one. */
  matches(event: Event): Event[] {
    const weighed = this.weigh(event, (sought, entry) => pointsOf(sought, entry, this.options.oneSource));
    if (!weighed) return [];
    const gap = (other: Event): number => Math.abs(other.startsAt - event.startsAt);
    return [...weighed]
      .filter(([, points]) => points >= SAME_EVENT_POINTS)
      .reverse()
      .sort(([a, points], [b, otherPoints]) => otherPoints - points || gap(a) - gap(b))
      .map(([match]) => match);
  }

  /** Those of the wanted ones for which `likelyDouble` holds. */
  likelyDoubles(event: Event, isWanted: (other: Event) => boolean): Event[] {
    const weighed = this.weigh(event, (sought, entry) => isWanted(entry.event) && areLikelyDoubles(sought, entry));
    return [...(weighed ?? [])].flatMap(([other, isLikely]) => (isLikely ? [other] : []));
  }

  private weigh<Weight>(
    event: Event,
    weightOf: (sought: Entry, entry: Entry<Event>) => Weight,
  ): Map<Event, Weight> | undefined {
    const chains = this.days.get(blockingKey(event));
    if (!chains) return undefined;
    const sought = (this.latest = { event, title: undefined });
    let weighed: Map<Event, Weight> | undefined;
    for (const key of this.keysOf(sought)) {
      for (let link = chains.get(key), count = 0; link && count < MOST_COMPARED; link = link.next, count++) {
        const other = link.entry.event;
        if (other === event || weighed?.has(other)) continue;
        (weighed ??= new Map()).set(other, weightOf(sought, link.entry));
      }
    }
    return weighed;
  }

  private keysOf(entry: Entry): string[] {
    const street = this.options.oneSource ? "" : streetKey(entry.event.addressText);
    return street ? [...titleOf(entry).words, street] : titleOf(entry).words;
  }
}
