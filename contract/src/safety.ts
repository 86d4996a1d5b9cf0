import * as z from "zod";
import { bounds } from "./limits";
import type { RouteTable } from "./route";
import { byId, cursor, id, listOf, typedText } from "./values";

export const reportReason = z.enum(
  ["fake_profile", "harassment", "inappropriate_photos", "underage", "spam", "other"],
  "Choose a reason.",
);
export type ReportReason = z.infer<typeof reportReason>;

const byUserId = z.object({ userId: id });

export const safetyRoutes = {
  listBlocks: {
    method: "GET",
    path: "/blocks",
    summary: "The people whom the member has blocked",
    query: z.object({ cursor }),
    reply: listOf(z.object({ id, displayName: z.string() })),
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
    }),
    reply: byId,
  },
} as const satisfies RouteTable;
