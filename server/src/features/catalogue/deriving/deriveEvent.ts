import { utcOffsetMinutes } from "../../../infrastructure/zones";
import { agreeOn } from "../../classification";
import { pastCutoff } from "../../eventRules";
import { blockingKey } from "../../likeness";
import type { Correction, Corrections, Derived, Dossier } from "../dossier";
import type { Listing } from "../listing";
import { agreedPlace, agreedStatus, agreedTimes, type Times } from "./consensus";
import { holdReasonOf, showKeyOf, type HoldRules } from "./holding";
import { first, isLive, preferring, voicesOf, type VenueLookup } from "./voices";

export type Surroundings = { venueOf: VenueLookup; rules: HoldRules; now: Date };

/** Where merged events were corrected in the same field, the later word holds. */
export function latestWords(corrections: Correction[]): Corrections {
  const oldestFirst = corrections.toSorted((a, b) => a.revision - b.revision);
  return Object.fromEntries(oldestFirst.map(({ field, value }) => [field, value]));
}

function correctedTimes(told: Times, { start, endsAt, position, timeZone = position?.timeZone }: Corrections): Times {
  if (!start && endsAt === undefined && !timeZone) return told;
  const times = { ...told, ...start, timeZone: timeZone ?? told.timeZone };
  times.utcOffsetMinutes = utcOffsetMinutes(times.timeZone, times.startsAt);
  // The source's end goes with the source's day.
  const end = endsAt ?? (blockingKey(times) === blockingKey(told) ? told.endsAt : null);
  return { ...times, endsAt: end !== null && end > times.startsAt ? end : null };
}

/** The one event that members see, from its listings, its venue and staff's corrections. It reads nothing else. */
export function deriveEvent(dossier: Dossier, { venueOf, rules, now }: Surroundings): Derived {
  const all = voicesOf(dossier, venueOf);
  const voices = preferring(all, isLive);
  const staff = latestWords(dossier.corrections);
  const unyielding = preferring(voices, ({ yieldedAt }) => yieldedAt === 0);
  const leader = first(preferring(unyielding, ({ inferred }) => inferred.ownVenue));
  const told = <Field extends keyof Listing>(field: Field): Listing[Field] =>
    (leader.said[field] ? leader : (voices.find(({ said }) => said[field]) ?? leader)).said[field];

  const times = correctedTimes(agreedTimes(all), staff);
  const place = agreedPlace(all);
  const position = staff.position ?? place;
  const verdict = agreeOn(voices.map(({ inferred }) => inferred));
  const status = staff.status ?? agreedStatus(all);
  const isPast = times.startsAt <= pastCutoff(now).getTime();
  return {
    providerId: leader.said.providerId,
    source: [...new Set(voices.map(({ label }) => label))].join(", "),
    sourceIds: all.flatMap((one) => (one.presence === "present" && one.providerIds.length > 0 ? one.sourceId : [])),
    title: staff.title ?? leader.said.title,
    description: staff.description ?? told("description"),
    category: staff.category ?? verdict.category,
    organiser: staff.organiser ?? told("organiser"),
    imageUrl: (staff.imageUrl ?? told("imageUrl")) || null,
    officialUrl: staff.officialUrl ?? told("officialUrl"),
    startsAt: times.startsAt,
    endsAt: times.endsAt,
    hasTime: times.hasTime,
    timeZone: times.timeZone,
    utcOffsetMinutes: times.utcOffsetMinutes,
    venueName: staff.venueName ?? place.venueName,
    addressText: staff.addressText ?? place.addressText,
    lat: position.lat,
    lng: position.lng,
    approximate: position.precision !== "exact",
    cityId: position.cityId,
    town: position.town || null,
    venueId: place.venueId,
    showKey: showKeyOf(leader, place.venueId),
    // A cancelled event never took place, so it does not become past.
    status: status === "cancelled" ? status : isPast ? "past" : "scheduled",
    listed: isLive(leader) && status !== "postponed",
    featured: staff.featured ?? false,
    takenDown: staff.takenDown ?? staff.erased ?? false,
    holdReason: holdReasonOf(staff.listed, rules, voices, verdict.hold),
  };
}
