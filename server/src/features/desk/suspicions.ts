import { setImmediate as letOthersRun } from "node:timers/promises";
import type { Category } from "@meetup/contract";
import { DAY, HOUR, MINUTE } from "../../infrastructure/time";
import { SameEventIndex, type Comparable } from "../likeness";

export type Suspect = Comparable & {
  id: string;
  category: Category;
  showKey: string;
  sourceIds: string[];
  venueId: string | null;
};

/** `topic` is the same on every date of the same shows. */
export type Suspicion = { kind: "double" | "time"; eventId: string; otherId: string | null; topic: string };

const EVENTS_BETWEEN_PAUSES = 20;
const DOUBLES_OF_ONE_EVENT = 3;

/** The hours from which, and before which, a start is more likely a slip than true. */
const ODD_HOURS: Partial<Record<Category, [number, number]>> = { nightlife: [3, 11], concert: [0, 9], comedy: [0, 11] };
const ODD_FOR_ANY = [0, 5];

function oddTime({ id, showKey, category, hasTime, startsAt, utcOffsetMinutes }: Suspect): Suspicion[] {
  const clock = (startsAt + utcOffsetMinutes * MINUTE) % DAY;
  const [from = 0, before = 0] = ODD_HOURS[category] ?? ODD_FOR_ANY;
  const isOdd = hasTime && clock >= from * HOUR && clock < before * HOUR;
  return isOdd ? [{ kind: "time", eventId: id, otherId: null, topic: `${showKey} ${clock}` }] : [];
}

/** A source that gives two times or two venues means two events. */
function areToldApart(one: Suspect, other: Suspect): boolean {
  const shareASource = one.sourceIds.some((id) => other.sourceIds.includes(id));
  return shareASource && (one.startsAt !== other.startsAt || one.venueId !== other.venueId);
}

/** Among the events of one day, in the order of their ids. It runs in the server's process, so it pauses for requests. */
export async function suspicionsAmong(events: Suspect[]): Promise<Suspicion[]> {
  const index = new SameEventIndex<Suspect>();
  const found = events.flatMap(oddTime);
  for (const [count, event] of events.entries()) {
    const doubles = index.likelyDoubles(event, (other) => !areToldApart(event, other)).slice(0, DOUBLES_OF_ONE_EVENT);
    for (const other of doubles) {
      const topic = [event.showKey, other.showKey].sort().join(" ");
      found.push({ kind: "double", eventId: other.id, otherId: event.id, topic });
    }
    index.add(event);
    if (count % EVENTS_BETWEEN_PAUSES === 0) await letOthersRun();
  }
  return found;
}
