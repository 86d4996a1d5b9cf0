import * as z from "zod";
import { eventBrief } from "./events";
import { bounds } from "./limits";
import type { RouteTable } from "./route";
import { byId, cursor, id, instant, listOf, typedText } from "./values";

export const reportReason = z.enum(
  ["fake_profile", "harassment", "inappropriate_photos", "underage", "spam", "other"],
  "Choose a reason.",
);
export type ReportReason = z.infer<typeof reportReason>;

export const blockedMember = z.object({ id, displayName: z.string() });
export type BlockedMember = z.infer<typeof blockedMember>;

/** Someone who is out of sight but can still be reported. It says nothing of who they are. */
export const pastMatch = z.object({
  targetId: id,
  conversationId: id,
  inGroup: z.boolean(),
  event: eventBrief,
  /** When the two matched, or the group began. */
  createdAt: instant,
});

export type PastMatch = z.infer<typeof pastMatch>;

export const warning = z.object({ id, reason: reportReason, createdAt: instant });
export type Warning = z.infer<typeof warning>;

const byUserId = z.object({ userId: id });

export const safetyRoutes = {
  listBlocks: {
    method: "GET",
    path: "/blocks",
    summary: "The people whom the member has blocked",
    query: z.object({ cursor }),
    reply: listOf(blockedMember),
  },
  block: { method: "PUT", path: "/blocks/:userId", summary: "Block someone", params: byUserId },
  unblock: { method: "DELETE", path: "/blocks/:userId", summary: "Unblock someone", params: byUserId },
  report: {
    method: "POST",
    path: "/reports",
    summary: "Report someone to the moderators",
    body: z.object({
      targetId: id,
      reason: reportReason,
      note: typedText("The note", { max: bounds.reportNote }).nullish(),
      conversationId: id.nullish(),
      /** Messages of that chat for the moderator to read, however old. */
      messageIds: z.array(id).max(bounds.pickedMessages, `Pick at most ${bounds.pickedMessages} messages.`).optional(),
    }),
    reply: byId,
  },
  listPastMatches: {
    method: "GET",
    path: "/me/past-matches",
    summary: "Former matches and group members, by event and date only, so that they can be reported",
    query: z.object({ cursor }),
    reply: listOf(pastMatch),
  },
  acknowledgeWarning: {
    method: "PUT",
    path: "/me/warnings/:id/acknowledged",
    summary: "Acknowledge a moderator's warning",
    params: byId,
  },
} as const satisfies RouteTable;
