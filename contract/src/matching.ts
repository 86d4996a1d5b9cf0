import * as z from "zod";
import { eventBrief, interestKind } from "./events";
import { person } from "./profile";
import type { RouteTable } from "./route";
import { byId, clientId, cursor, id, instant, listOf } from "./values";

export const card = person.extend({ kind: interestKind });
export type Card = z.infer<typeof card>;

export const decision = z.enum(["like", "pass"], "The decision is like or pass.");
export type Decision = z.infer<typeof decision>;

export const swipeInput = z.object({
  toUserId: id,
  decision,
  /** Set when an earlier swipe on this person went unanswered: if that was stored and differs, this one replaces it. */
  correction: z.boolean().optional(),
  /** Names a pass for its undo. A copy of the pass that arrives after that undo is not stored. */
  clientId: clientId.optional(),
});

export type SwipeInput = z.infer<typeof swipeInput>;

/** Nobody else shows to the viewer yet; they have decided on all who do; or their own preferences leave everyone out. */
export const emptyReason = z.enum(["nobody", "all_seen", "preferences"]);
export type EmptyReason = z.infer<typeof emptyReason>;

export const deckPage = listOf(card).extend({ emptyReason: emptyReason.nullable() });
export type DeckPage = z.infer<typeof deckPage>;

export const match = z.object({ id, conversationId: id, eventId: id, event: eventBrief, person, createdAt: instant });
export type Match = z.infer<typeof match>;

export const matchingRoutes = {
  listPeople: {
    method: "GET",
    path: "/events/:id/people",
    summary: "The deck of others who marked an event",
    params: byId,
    query: z.object({ cursor }),
    reply: deckPage,
  },
  swipe: {
    method: "POST",
    path: "/events/:id/swipes",
    summary: "Like or pass someone",
    params: byId,
    body: swipeInput,
    reply: z.object({ match: match.nullable() }),
  },
  undoPass: {
    method: "DELETE",
    path: "/passes/:id",
    summary: "Undo the last pass, which was on this member",
    params: byId,
    query: z.object({ clientId: clientId.optional() }),
  },
  readPerson: {
    method: "GET",
    path: "/people/:id",
    summary: "The profile of someone met in a chat or at an event",
    params: byId,
    reply: person,
  },
  listMatches: {
    method: "GET",
    path: "/matches",
    summary: "Active matches, newest first; with `unseen`, only those that no device has shown the member yet",
    query: z.object({ cursor, unseen: z.union([z.boolean(), z.stringbool()]).optional() }),
    reply: listOf(match),
  },
  markMatchSeen: {
    method: "PUT",
    path: "/matches/:id/seen",
    summary: "Record that the member has been shown a match; the other person is not told",
    params: byId,
  },
  unmatch: { method: "DELETE", path: "/matches/:id", summary: "End a match and close its chat", params: byId },
} as const satisfies RouteTable;
