import { DAY, HOUR, MINUTE } from "../../../infrastructure/time";
import { isRelocated } from "../../eventRules";
import { blockingKey } from "../../likeness";
import type { ListingStatus } from "../dossier";
import { isCloser, type Listing } from "../listing";
import { believed, currentOn, first, preferring, type Place, type Voice } from "./voices";

export type Times = Pick<Listing, "startsAt" | "endsAt" | "hasTime" | "timeZone" | "utcOffsetMinutes">;

function startTogether(one: Voice, other: Voice): boolean {
  return one.said.startsAt === other.said.startsAt;
}

/** Feeds write midnight for an hour that they do not know. */
export function hasHour({ said }: Voice): boolean {
  return said.hasTime && (said.startsAt + said.utcOffsetMinutes * MINUTE) % DAY !== 0;
}

function mostLikelyStart(voices: Voice[]): Voice {
  const timed = preferring(
    preferring(voices, ({ said }) => said.hasTime),
    hasHour,
  );
  // Of 10:00 and 22:00, or of 8:00 and doors at 19:00, the first is the slip, however many feeds have copied it.
  const isSlip = (one: Voice): boolean =>
    timed.some(({ said }) => Math.abs(said.startsAt - one.said.startsAt - DAY / 2) <= 2 * HOUR);
  const likely = preferring(timed, (one) => one.inferred.ownVenue || !isSlip(one));
  return believed([...likely.filter((one) => !isSlip(one)), ...likely.filter(isSlip)], startTogether);
}

export function agreedTimes(voices: Voice[]): Times {
  if (voices.length === 1) return first(voices).said;
  const current = currentOn("time", voices);
  const leader = mostLikelyStart(current);
  const thatDay = voices.filter(({ said }) => blockingKey(said) === blockingKey(leader.said));
  const timed = leader.said.hasTime ? leader : mostLikelyStart(thatDay);
  const { startsAt, hasTime, timeZone, utcOffsetMinutes } = timed.said;
  // After a move, an end that goes with the old start says nothing.
  const ending = [timed, ...thatDay].find(
    (voice) => (voice.said.endsAt ?? 0) > startsAt && (current.includes(voice) || startTogether(voice, timed)),
  );
  return { startsAt, endsAt: (ending ?? timed).said.endsAt, hasTime, timeZone, utcOffsetMinutes };
}

export function agreedPlace(voices: Voice[]): Place {
  if (voices.length === 1) return first(voices).place;
  const current = currentOn("place", voices);
  const named = preferring(current, ({ place }) => place.venueName);
  const leader = believed(named, (one, other) => !isRelocated(one.place, other.place)).place;
  // After a move, those that still name the old venue have nothing to add.
  const agreeing = voices.filter((voice) => current.includes(voice) || !isRelocated(leader, voice.place));
  const places = [leader, ...agreeing.map(({ place }) => place)];
  const closest = preferring(places, ({ placedByStaff }) => placedByStaff).reduce((best, place) =>
    isCloser(place, best) ? place : best,
  );
  return {
    ...closest,
    venueName: places.find(({ venueName }) => venueName)?.venueName ?? "",
    addressText: places.find(({ addressText }) => addressText)?.addressText ?? "",
    venueId: places.find(({ venueId }) => venueId)?.venueId ?? null,
  };
}

/** Among sources that never changed their word, one that calls the event off is believed. */
export function agreedStatus(voices: Voice[]): ListingStatus {
  return first(preferring(currentOn("status", voices), ({ status }) => status !== "scheduled")).status;
}
