import type { Listing } from "../../catalogue";
import { fileUnder } from "../../../infrastructure/memo";
import { sameEvent, SameEventIndex } from "../../likeness";
import { isLaterDay } from "./spans";

const ONE_SOURCE = { oneSource: true };

// A link of its own counts most: copies without one stay "on" after the real listing is cancelled.
function worth(event: Listing, sourcePage: string): number {
  const merits = [
    event.officialUrl !== sourcePage,
    event.status === "scheduled",
    event.hasTime,
    !isLaterDay(event.providerId),
    event.precision === "exact",
  ];
  return merits.reduce((sum, merit) => sum * 2 + Number(merit), 0);
}

function placeWorth({ precision, venueName }: Listing): number {
  return { exact: 6, postcode: 4, town: 2, source: 0 }[precision] + Number(venueName !== "");
}

/** The best listing speaks for the event, whatever the feed's order, and the others fill its gaps. */
function combine(first: Listing, copies: Listing[], sourcePage: string, notices: Set<string>): Listing {
  const listings = [first, ...copies].sort(
    (a, b) => worth(b, sourcePage) - worth(a, sourcePage) || (a.providerId < b.providerId ? -1 : 1),
  );
  const best = listings[0] ?? first;
  const placed = [...listings].sort((a, b) => placeWorth(b) - placeWorth(a))[0] ?? best;
  const { lat, lng, cityId, town, precision, addressText } = placed;
  const venueName = placed.venueName || (listings.find((one) => one.venueName)?.venueName ?? "");
  // Of two times, the earlier is the doors', or 08:00 typed for 20:00.
  const timed = listings.filter((one) => one.hasTime).sort((a, b) => b.startsAt - a.startsAt)[0] ?? best;
  const { startsAt, hasTime, utcOffsetMinutes } = timed;
  const endsAt = [timed, ...listings].find((one) => (one.endsAt ?? 0) > startsAt)?.endsAt ?? null;
  return {
    ...best,
    ...{ lat, lng, cityId, town, precision, venueName, addressText },
    ...{ startsAt, hasTime, utcOffsetMinutes, endsAt },
    // A notice beside a series' date calls it off, whereas a listing cancelled by status may have been replaced.
    status: listings.some(({ providerId }) => notices.has(providerId)) ? "cancelled" : best.status,
    otherProviderIds: [...new Set(listings.map(({ providerId }) => providerId))].slice(1),
    description: listings.find(({ description }) => description)?.description ?? "",
    imageUrl: listings.find(({ imageUrl }) => imageUrl)?.imageUrl ?? null,
  };
}

// Enough to stop "Summer Series" from joining "Summer Series: A" to "Summer Series: B".
const COPIES_CHECKED = 10;

/** Makes one event of a source's several listings of it. `notices` are the ids of those cancelled in the title. */
export function withoutDuplicates(events: Listing[], sourcePage: string, notices: Set<string>): Listing[] {
  const index = new SameEventIndex<Listing>(ONE_SOURCE);
  const copiesOf = new Map<Listing, Listing[]>();
  const firsts = events.filter((event) => {
    const first = index.matches(event).find((match) => {
      const copies = copiesOf.get(match)?.slice(0, COPIES_CHECKED) ?? [];
      return copies.every((copy) => sameEvent(copy, event, ONE_SOURCE));
    });
    if (first) fileUnder(copiesOf, first, event);
    else index.add(event);
    return !first;
  });
  return firsts.map((first) => {
    const copies = copiesOf.get(first);
    return copies ? combine(first, copies, sourcePage, notices) : first;
  });
}
