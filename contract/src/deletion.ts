import * as z from "zod";
import { account } from "./account";
import { flagReason } from "./desk";
import { interest } from "./events";
import { decision } from "./matching";
import type { RouteTable } from "./route";
import { reportReason, warning } from "./safety";
import { id, instant } from "./values";

/** Shown in place of a name once its account is gone. */
export const DELETED_USER = "Deleted user";

export const DELETION_WORD = "DELETE";

/** What a member types to confirm, in the app and on the web page. */
export const deletionWord = z
  .string(`Type ${DELETION_WORD} to confirm.`)
  .refine((typed) => typed.trim().toUpperCase() === DELETION_WORD, `Type ${DELETION_WORD} to confirm.`);

const dated = z.object({ createdAt: instant });
const atEvent = dated.extend({ eventId: id, eventTitle: z.string() });

/** The account and what its member did. Never what others did: their likes, messages, blocks or reports. */
export const accountExport = account.extend({
  createdAt: instant,
  termsAcceptedAt: instant.nullable(),
  /** The profile's photos in order, as JPEG files in base64. */
  photoFiles: z.array(z.object({ name: z.string(), base64: z.string() })),
  interests: z.array(atEvent.extend(interest.shape)),
  swipes: z.array(atEvent.extend({ toUserId: id, decision })),
  matches: z.array(atEvent.extend({ id, endedAt: instant.nullable() })),
  groups: z.array(atEvent.extend({ id, name: z.string(), leftAt: instant.nullable() })),
  messages: z.array(dated.extend({ conversationId: id, text: z.string() })),
  blocks: z.array(dated.extend({ displayName: z.string().nullable() })),
  reports: z.array(dated.extend({ reason: reportReason, note: z.string().nullable() })),
  flags: z.array(atEvent.extend({ reason: flagReason, note: z.string() })),
  warnings: z.array(warning.extend({ acknowledgedAt: instant.nullable() })),
});

export type AccountExport = z.infer<typeof accountExport>;

export const deletionRoutes = {
  exportAccount: {
    method: "GET",
    path: "/me/export",
    summary: "A copy of the member's own data",
    access: "account",
    reply: accountExport,
  },
  deleteAccount: { method: "DELETE", path: "/me", summary: "Delete the account, for good", access: "account" },
} as const satisfies RouteTable;
