import * as z from "zod";
import type { RouteTable } from "./route";
import { reportReason } from "./safety";
import { byId, cursor, id, instant, listOf } from "./values";

export const reportStatus = z.enum(["open", "dismissed", "actioned"]);
export type ReportStatus = z.infer<typeof reportStatus>;

export const evidenceMessage = z.object({
  id,
  senderId: id.nullable(),
  senderName: z.string(),
  fromTarget: z.boolean(),
  /** As it was when the report was made. */
  text: z.string(),
  /** Taken out of the chat since. */
  removed: z.boolean(),
  createdAt: instant,
});

export type EvidenceMessage = z.infer<typeof evidenceMessage>;

export const reportedMember = z.object({
  id,
  displayName: z.string(),
  age: z.int(),
  bio: z.string(),
  photos: z.array(z.object({ id, url: z.string() })),
  standing: z.enum(["active", "hidden", "suspended"]),
});

export type ReportedMember = z.infer<typeof reportedMember>;

/** A member's id and details are null once their account is deleted. */
export const queuedReport = z.object({
  id,
  reporterId: id.nullable(),
  reporter: z.object({ id, displayName: z.string() }).nullable(),
  targetId: id.nullable(),
  target: reportedMember.nullable(),
  reason: reportReason,
  note: z.string().nullable(),
  conversationId: id.nullable(),
  status: reportStatus,
  createdAt: instant,
  evidence: z.array(evidenceMessage),
  /** The latest others about the same member. */
  earlierReports: z.array(
    z.object({
      id,
      reason: reportReason,
      note: z.string().nullable(),
      status: reportStatus,
      actions: z.array(z.string()),
      createdAt: instant,
    }),
  ),
});

export type QueuedReport = z.infer<typeof queuedReport>;

const removeText = z.object({ action: z.literal("remove_text") });

export const moderatorAction = z.discriminatedUnion(
  "action",
  [
    z.object({ action: z.enum(["dismiss", "warn", "hide", "suspend"]) }),
    z.object({ action: z.literal("remove_photo"), photoId: id }),
    z.discriminatedUnion(
      "field",
      [
        removeText.extend({ field: z.enum(["bio", "name"]) }),
        removeText.extend({ field: z.literal("message"), messageId: id }),
      ],
      "Choose bio, name or message.",
    ),
  ],
  "Choose dismiss, warn, hide, suspend, remove_photo or remove_text.",
);

export type ModeratorAction = z.infer<typeof moderatorAction>;

export const restriction = z.object({
  id,
  kind: z.enum(["hide", "suspend"]),
  userId: id.nullable(),
  displayName: z.string(),
  reason: reportReason,
  createdAt: instant,
});

export type Restriction = z.infer<typeof restriction>;

export const moderationRoutes = {
  listReports: {
    method: "GET",
    path: "/moderation/reports",
    summary: "Open reports: underage first, then oldest first",
    access: "moderator",
    query: z.object({ cursor }),
    reply: listOf(queuedReport),
  },
  readReport: {
    method: "GET",
    path: "/moderation/reports/:id",
    summary: "One report, open or not",
    access: "moderator",
    params: byId,
    reply: queuedReport,
  },
  actOnReport: {
    method: "POST",
    path: "/moderation/reports/:id/actions",
    summary: "Dismiss a report, or act on it; one report can take several actions",
    access: "moderator",
    params: byId,
    body: moderatorAction,
    reply: queuedReport,
  },
  listRestrictions: {
    method: "GET",
    path: "/moderation/restrictions",
    summary: "Hides and suspensions in force, newest first",
    access: "moderator",
    query: z.object({ cursor }),
    reply: listOf(restriction),
  },
  liftRestriction: {
    method: "DELETE",
    path: "/moderation/restrictions/:id",
    summary: "Lift a hide or a suspension",
    access: "moderator",
    params: byId,
  },
} as const satisfies RouteTable;
