import * as z from "zod";
import { bounds } from "./limits";
import type { RouteTable } from "./route";
import { reportReason } from "./safety";
import { byId, cursor, id, instant, listOf, typedLine } from "./values";

export const reportStatus = z.enum(["open", "dismissed", "actioned"]);
export type ReportStatus = z.infer<typeof reportStatus>;

const evidenceMessage = z.object({
  id,
  senderId: id.nullable(),
  senderName: z.string(),
  fromTarget: z.boolean(),
  /** The reporter pointed at this one. */
  picked: z.boolean(),
  /** As it was when the report was made. */
  text: z.string(),
  /** Taken out of the chat since. */
  removed: z.boolean(),
  createdAt: instant,
});

const photo = z.object({ id, url: z.string() });

const reportedProfile = z.object({ displayName: z.string(), bio: z.string(), photos: z.array(photo) });
export type ReportedProfile = z.infer<typeof reportedProfile>;

const reportedMember = reportedProfile.extend({
  id,
  age: z.int(),
  standing: z.enum(["active", "hidden", "suspended"]),
});

/** A member's id and details are null once their account is deleted. */
export const queuedReport = z.object({
  id,
  reporterId: id.nullable(),
  reporter: z.object({ id, displayName: z.string() }).nullable(),
  targetId: id.nullable(),
  /** How many of the reporter's other reports were dismissed. */
  dismissedFromReporter: z.int(),
  /** As they are now. */
  target: reportedMember.nullable(),
  /** As they were when the report was made. Null once the copy is no longer needed. */
  reportedProfile: reportedProfile.nullable(),
  groupName: z.string().nullable(),
  reason: reportReason,
  /** Also with the reason `other`, when the target had unmatched or blocked the reporter. */
  claimsUnderage: z.boolean(),
  note: z.string().nullable(),
  conversationId: id.nullable(),
  status: reportStatus,
  createdAt: instant,
  evidence: z.array(evidenceMessage),
  /** How many more of the target's messages `?earlier=true` would add. */
  earlierMessages: z.int(),
  actions: z.array(z.string()),
  /** Given to this person, on any account. */
  warningCount: z.int(),
  /** The latest others about the same person, on any account. */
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
        removeText.extend({ field: z.enum(["bio", "name", "group_name"]) }),
        removeText.extend({ field: z.literal("message"), messageId: id }),
      ],
      "Choose bio, name, group_name or message.",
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
  /** Null once that report is purged. */
  reportId: id.nullable(),
  reason: reportReason,
  createdAt: instant,
});

export type Restriction = z.infer<typeof restriction>;

const newPhoto = photo.extend({ displayName: z.string(), createdAt: instant });
export type NewPhoto = z.infer<typeof newPhoto>;

export const moderationRoutes = {
  listReports: {
    method: "GET",
    path: "/moderation/reports",
    summary: "Open reports: underage first, then oldest first; or closed ones, latest first",
    access: "moderator",
    query: z.object({
      cursor,
      status: z.enum(["open", "closed"], "The status is open or closed.").default("open"),
      /** Part of either member's name, the group's name or the note. */
      q: typedLine("The search", { max: bounds.searchText }).optional(),
    }),
    reply: listOf(queuedReport),
  },
  readReport: {
    method: "GET",
    path: "/moderation/reports/:id",
    summary: "One report, open or not",
    access: "moderator",
    params: byId,
    query: z.object({ earlier: z.union([z.boolean(), z.stringbool()]).optional() }),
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
  listNewPhotos: {
    method: "GET",
    path: "/moderation/photos",
    summary: "The profile photos of the last days, newest first",
    access: "moderator",
    query: z.object({ cursor }),
    reply: listOf(newPhoto),
  },
  removeNewPhoto: {
    method: "DELETE",
    path: "/moderation/photos/:id",
    summary: "Remove a new photo, with no report",
    access: "moderator",
    params: byId,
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
