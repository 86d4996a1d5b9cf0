import * as z from "zod";
import type { RouteTable } from "./route";
import { byId, instant, listOf } from "./values";

/** A new `version` gets past the phone's cache. */
export function eventImageUrl(eventId: string, version?: string | null): string {
  return `/events/${eventId}/image${version ? `?v=${version}` : ""}`;
}

/** Worst first. `waiting` has never run, and `off` lacks a key. */
export const sourceStates = ["failing", "empty", "waiting", "off", "ok"] as const;

export const sourceHealth = z.object({
  id: z.string(),
  label: z.string(),
  /** False while it is failing. */
  ok: z.boolean(),
  state: z.enum(sourceStates),
  /** Why it fails or is off, or its last warning. */
  problem: z.string().nullable(),
  lastRunAt: instant.nullable(),
  lastSuccessAt: instant.nullable(),
  /** Every run since has failed or found no event. */
  troubledSince: instant.nullable(),
  /** Upcoming events. */
  listed: z.int(),
  held: z.int(),
  /** From 0 to 1: the listed events that have no exact place. */
  unplacedShare: z.number(),
  /** Staff's word on whether its events are listed. */
  rule: z.boolean().nullable(),
});

export type SourceHealth = z.infer<typeof sourceHealth>;

export const importingRoutes = {
  listSources: {
    method: "GET",
    path: "/moderation/sources",
    summary: "How each event source is doing, failing ones first",
    access: "moderator",
    reply: listOf(sourceHealth),
  },
  readEventImage: {
    method: "GET",
    path: "/events/:id/image",
    summary: "The provider's image for an event, resized",
    params: byId,
    produces: "image/jpeg",
  },
} as const satisfies RouteTable;
