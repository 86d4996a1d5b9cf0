import type { EventField, NewEvent } from "@meetup/contract";
import type { FastifyRequest } from "fastify";
import { refuseField } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { addListings, correctEvent } from "../catalogue";
import { readTypedRecord, storePoster, type Skipped } from "../importing";
import { logAction } from "../moderation";
import { encodeLargeCopy, receivePicture } from "../profile";
import { act } from "./acting";
import { readChanges } from "./correcting";
import { readTimes } from "./typedFields";

const AT_FAULT: Partial<Record<Skipped["cause"], EventField>> = {
  past: "startsAt",
  beyond_horizon: "startsAt",
  unreadable: "startsAt",
  online: "venueName",
};

/** Resolves to the event of its first day. */
export async function addEvent(services: Services, moderatorId: string, typed: NewEvent): Promise<{ id: string }> {
  const { imageUrl, point, featured, listed } = await readChanges(services, typed);
  const { events, skipped } = readTypedRecord(typed, services.clock());
  const [first] = events;
  if (!first) {
    const [{ cause, reason } = { cause: "placeholder" as const, reason: "This cannot be read as an event." }] = skipped;
    throw refuseField(AT_FAULT[cause] ?? "title", reason);
  }
  // An import passes over these faults in silence. Staff can be told.
  readTimes(typed, first, services.clock());
  if (point && first.precision !== "exact") throw refuseField("lat", "These coordinates are far from that city.");

  return act(services, moderatorId, async (draft) => {
    const ids = await addListings(draft, events, typed.category);
    // As corrections, they also hold once a source lists the same event.
    const words = { imageUrl: imageUrl || undefined, featured: featured || undefined, listed: listed ?? true };
    for (const id of ids) await correctEvent(draft, id, words);
    return { action: "add_event", subject: ids[0] ?? "" };
  });
}

export async function uploadPoster(
  services: Services,
  moderatorId: string,
  request: FastifyRequest,
): Promise<{ id: string }> {
  const id = await storePoster(services, await receivePicture(services, moderatorId, request, encodeLargeCopy));
  await logAction(services.db, { moderatorId, action: "upload_poster", targetId: null, subject: id }, services.clock());
  return { id };
}
