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

/** Someone who is out of sight but can still be reported and blocked. It does not say why they are. */
export const pastMatch = z.object({
  targetId: id,
  /** As the member last saw it. */
  displayName: z.string(),
  /** By the member who asks. */
  blocked: z.boolean(),
  conversationId: id,
  inGroup: z.boolean(),
  event: eventBrief,
  /** When the two matched, or the group began. */
  createdAt: instant,
  endedAt: instant,
});

export type PastMatch = z.infer<typeof pastMatch>;

export const warning = z.object({ id, reason: reportReason, createdAt: instant });
export type Warning = z.infer<typeof warning>;

/** Something of the member's that a moderator removed. A photo has no `text`. */
export const removal = z.object({
  id,
  kind: z.enum(["photo", "bio", "name", "group_name", "message"]),
  text: z.string().nullable(),
  createdAt: instant,
});

export type Removal = z.infer<typeof removal>;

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
    summary: "Report someone to the moderators; sent again while it is open, it is the same report",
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
    summary: "Former matches and group members of the last 90 days, so that they can be reported and blocked",
    query: z.object({ cursor }),
    reply: listOf(pastMatch),
  },
  acknowledgeWarning: {
    method: "PUT",
    path: "/me/warnings/:id/acknowledged",
    summary: "Acknowledge a moderator's warning",
    params: byId,
  },
  acknowledgeRemoval: {
    method: "DELETE",
    path: "/me/removals/:id",
    summary: "Put away the notice of what a moderator removed",
    params: byId,
  },
} as const satisfies RouteTable;
