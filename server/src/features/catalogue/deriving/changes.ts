import { foldText } from "../../../infrastructure/text";
import { isRelocated, isRetimed, pastCutoff, type Where } from "../../eventRules";
import type { Derived, Dossier } from "../dossier";
import { hasHour } from "./consensus";
import { latestWords, type Surroundings } from "./deriveEvent";
import { currentOn, voicesOf, type Voice } from "./voices";

export const changeKinds = [
  "added", "held", "merged", "moved", "cancelled", "restored", "unlisted", "updated",
] as const; // prettier-ignore
export type ChangeKind = (typeof changeKinds)[number];

/** `reason` says why an event is held. */
export type Change = { kind: ChangeKind; eventId: string; title: string; reason?: string };

export function changeOf(kind: ChangeKind, eventId: string, { title, holdReason }: Derived): Change {
  return kind === "held" ? { kind, eventId, title, reason: holdReason ?? "" } : { kind, eventId, title };
}

/** Sources call one venue by different names. As long as one still gives the old name, choosing another is no move. */
function isStillGiven(before: Derived, dossier: Dossier, { venueOf }: Surroundings): boolean {
  const { venueName, addressText, position } = latestWords(dossier.corrections);
  if (dossier.listings.length < 2 || (venueName ?? addressText ?? position) !== undefined) return false;
  const wordsOf = (place: Where): string => foldText(`${place.venueName} ${place.addressText}`);
  return currentOn("place", voicesOf(dossier, venueOf)).some(
    ({ place }) =>
      wordsOf(place) === wordsOf(before) || (place.venueName === before.venueName && !isRelocated(before, place)),
  );
}

/** A midnight that a source still gives stood for an unknown hour, so another source's hour is an added one. */
function hadHour(before: Derived, dossier: Dossier, { venueOf }: Surroundings): boolean {
  if (dossier.listings.length < 2 || latestWords(dossier.corrections).start) return before.hasTime;
  const isStandIn = (voice: Voice): boolean => voice.said.startsAt === before.startsAt && !hasHour(voice);
  return before.hasTime && !currentOn("time", voicesOf(dossier, venueOf)).some(isStandIn);
}

function isWithdrawn({ takenDown, holdReason }: Derived): boolean {
  return takenDown || holdReason !== null;
}

function newsBetween(before: Derived, after: Derived, moved: boolean): ChangeKind | undefined {
  if (isWithdrawn(after)) return isWithdrawn(before) ? undefined : after.takenDown ? "unlisted" : "held";
  const [wasCancelled, isCancelled] = [before.status === "cancelled", after.status === "cancelled"];
  if (isCancelled) return wasCancelled ? undefined : "cancelled";
  if (!after.listed && before.listed) return "unlisted";
  if (wasCancelled || isWithdrawn(before)) return "restored";
  if (moved) return "moved";
  return after.listed && !before.listed ? "restored" : undefined;
}

/** `news` is what those who marked the event are told. A new description or label is not worth a notification. */
export type Difference = { moved: boolean; news: ChangeKind | undefined };

export function differenceBetween(
  before: Derived,
  after: Derived,
  dossier: Dossier,
  surroundings: Surroundings,
): Difference {
  const moved =
    (isRetimed(before, after) && isRetimed({ ...before, hasTime: hadHour(before, dossier, surroundings) }, after)) ||
    (isRelocated(before, after) && !isStillGiven(before, dossier, surroundings));
  const isOver = Math.max(before.startsAt, after.startsAt) <= pastCutoff(surroundings.now).getTime();
  return { moved, news: isOver ? undefined : newsBetween(before, after, moved) };
}
