import { routes, type EventChanges, type FlagReason, type NewEvent, type RouteInput } from "@meetup/contract";
import { checkInput, failedWith } from "@/services/api/apiError";
import { api } from "@/services/api/client";
import { upload } from "@/services/api/upload";
import { pictureToUpload } from "@/services/device/pictureToUpload";
import type { LibraryPicture } from "@/services/device/photoLibrary";
import { queryClient } from "@/services/queryCache";
import { refetchEvents } from "@/features/events/services/events.service";

const all = ["desk"] as const;

export const deskKeys = {
  tasks: [...all, "tasks"] as const,
  sources: [...all, "sources"] as const,
  figures: [...all, "figures"] as const,
  held: (q: string) => [...all, "held", q] as const,
  event: (id: string) => [...all, "event", id] as const,
  twins: (day: string, q: string) => [...all, "twins", day, q] as const,
  venues: (q: string) => [...all, "venues", q] as const,
  venue: (id: string) => [...all, "venue", id] as const,
  towns: (venueId: string, q: string) => [...all, "towns", venueId, q] as const,
};

/** One change can reach any list. After a refusal too the screens are read again, to show what another moderator did. */
async function refreshing<Result>(change: Promise<Result>): Promise<Result> {
  const refresh = (): Promise<void> => queryClient.invalidateQueries({ queryKey: all });
  try {
    const result = await change;
    void refetchEvents();
    await refresh();
    return result;
  } catch (error) {
    if (failedWith(error, "conflict", "not_found")) await refresh();
    throw error;
  }
}

type Body<Name extends "saveRule" | "placeVenue"> = RouteInput<(typeof routes)[Name]>["body"];
type Pair = { id: string; intoId: string };

export function correctEvent(id: string, body: EventChanges): Promise<unknown> {
  return refreshing(api(routes.correctEvent, { params: { id }, body }));
}

export function addEvent(body: NewEvent): Promise<{ id: string }> {
  return refreshing(api(routes.addEvent, { body }));
}

export async function uploadPoster(picture: LibraryPicture): Promise<string> {
  return (await upload(routes.uploadPoster, await pictureToUpload(picture))).id;
}

export function mergeEvents({ id, intoId }: Pair): Promise<unknown> {
  return refreshing(api(routes.mergeEvent, { params: { id }, body: { intoId } }));
}

export function undoMerge(id: string): Promise<unknown> {
  return refreshing(api(routes.undoMerge, { params: { id } }));
}

export function saveRule(body: Body<"saveRule">): Promise<unknown> {
  return refreshing(api(routes.saveRule, { body }));
}

export function closeTask(id: string): Promise<unknown> {
  return refreshing(api(routes.closeDeskTask, { params: { id } }));
}

export function placeVenue(id: string, body: Body<"placeVenue">): Promise<unknown> {
  return refreshing(api(routes.placeVenue, { params: { id }, body }));
}

export function joinVenues({ id, intoId }: Pair): Promise<unknown> {
  return refreshing(api(routes.joinVenue, { params: { id }, body: { intoId } }));
}

/** A member's word to the desk. */
export async function flagEvent(id: string, flag: { reason?: FlagReason; note: string }): Promise<void> {
  await api(routes.flagEvent, { params: { id }, body: checkInput(routes.flagEvent.body, flag) });
}
