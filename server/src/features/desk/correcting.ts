import { isDeepStrictEqual } from "node:util";
import type { EventChanges, EventField } from "@meetup/contract";
import { refuseField } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { correctEvent, isCloser, knownPlaceOf, openEventFile, positionOf } from "../catalogue";
import type { CorrectionChanges, Corrections, Draft, EventFile } from "../catalogue";
import { isRelocated } from "../eventRules";
import { placeTyped, posterUrl } from "../importing";
import { sameAddress, streetKey } from "../likeness";
import { act, changedMeanwhile } from "./acting";
import { EVENT_FIELDS, readFields, readTimes, STORED_AS } from "./typedFields";

const PLACING = ["venueName", "addressText", "cityId", "point"] as const;

/** The fields as corrections, with a poster as the picture. */
export async function readChanges(services: Services, typed: EventChanges): Promise<CorrectionChanges> {
  const changes = readFields(typed);
  if (typed.posterId) return { ...changes, imageUrl: await posterUrl(services, typed.posterId) };
  return typed.posterId === null ? { ...changes, imageUrl: changes.imageUrl ?? null } : changes;
}

function wordsAfter(staff: Corrections, changes: CorrectionChanges): Corrections {
  const said = Object.entries(changes).filter(([, value]) => value !== undefined);
  return Object.fromEntries(
    Object.entries({ ...staff, ...Object.fromEntries(said) }).filter(([, word]) => word !== null),
  );
}

/** Where an import would put what staff say of the place. Null leaves it to the sources, who know the same door as well. */
async function positionBy(
  draft: Draft,
  { toldPlace: told }: EventFile,
  { venueName = told.venueName, addressText = told.addressText, cityId, point }: Corrections,
): Promise<CorrectionChanges["position"]> {
  if (point) {
    const pinned = placeTyped(point, point);
    return { ...positionOf(pinned), timeZone: pinned.timeZone };
  }
  const typed = placeTyped({ venueName, address: addressText, cityId }, told);
  const isSameDoor =
    (!cityId || cityId === told.cityId) &&
    (!isRelocated(told, { ...told, venueName, addressText }) ||
      (streetKey(addressText) !== "" && sameAddress(addressText, told.addressText)));
  const found = await knownPlaceOf(draft, typed);
  return isSameDoor && !isCloser(found, told) ? null : { ...found, timeZone: typed.timeZone };
}

/** Those of the fields that someone changed since they were seen, to something else than is now asked for. */
function overwritten(
  file: EventFile,
  changes: CorrectionChanges,
  { seen }: EventChanges,
  fields: EventField[],
): string[] {
  return fields.filter((field) => {
    const stored = STORED_AS[field];
    const isAsSeen = !seen || seen[field] === file.revisions[stored];
    return !isAsSeen && !isDeepStrictEqual(file.staff[stored] ?? null, changes[stored]);
  });
}

export async function correctFields(
  services: Services,
  moderatorId: string,
  givenId: string,
  typed: EventChanges,
): Promise<void> {
  const fields = EVENT_FIELDS.filter((field) => typed[field] !== undefined);
  if (fields.length === 0) throw refuseField("body", "Give at least one field to correct.");
  const read = await readChanges(services, typed);
  await act(services, moderatorId, async (draft) => {
    const file = await openEventFile(draft, givenId);
    const words = wordsAfter(file.staff, read);
    const isPlaced = PLACING.some((field) => read[field] !== undefined);
    const position = isPlaced ? await positionBy(draft, file, words) : undefined;
    const staffPosition = isPlaced ? position : words.position;
    const timeZone = words.timeZone ?? staffPosition?.timeZone ?? file.toldTimes.timeZone;
    const startsAt = ((typed.startsAt === null ? undefined : words.start) ?? file.toldTimes).startsAt;
    const changes = { ...read, ...readTimes(typed, { timeZone, startsAt }, draft.now), position };

    const lost = overwritten(file, changes, typed, fields);
    if (lost.length > 0) throw changedMeanwhile(lost);
    await correctEvent(draft, file.id, changes);
    const detail = fields
      .map((field) => (typeof typed[field] === "boolean" || typed[field] === null ? `${field}=${typed[field]}` : field))
      .join(" ");
    return { action: "correct_event", subject: file.id, detail };
  });
}
