import * as z from "zod";
import { eventBrief, interestKind } from "./events";
import { person } from "./profile";
import type { RouteTable } from "./route";
import { byId, cursor, id, instant, listOf } from "./values";

export const card = person.extend({ kind: interestKind });
export type Card = z.infer<typeof card>;

export const decision = z.enum(["like", "pass"]);
export type Decision = z.infer<typeof decision>;

export const match = z.object({ id, conversationId: id, eventId: id, event: eventBrief, person, createdAt: instant });
export type Match = z.infer<typeof match>;

export const matchingRoutes = {
  listPeople: {
    method: "GET",
    path: "/events/:id/people",
    summary: "The deck of others who marked an event",
    params: byId,
    query: z.object({ cursor }),
    reply: listOf(card),
  },
  swipe: {
    method: "POST",
    path: "/events/:id/swipes",
    summary: "Like or pass someone",
    params: byId,
    body: z.object({ toUserId: id, decision }),
    reply: z.object({ match: match.nullable() }),
  },
  listMatches: {
    method: "GET",
    path: "/matches",
    summary: "Active matches, newest first",
    query: z.object({ cursor }),
    reply: listOf(match),
  },
  unmatch: { method: "DELETE", path: "/matches/:id", summary: "End a match and close its chat", params: byId },
} as const satisfies RouteTable;
