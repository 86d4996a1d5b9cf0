import * as z from "zod";
import { locationSetting } from "./location";
import { notificationPrefs } from "./notifications";
import { ownProfile } from "./profile";
import type { RouteTable } from "./route";
import { removal, warning } from "./safety";
import { id } from "./values";

export const role = z.enum(["member", "moderator"]);
export type Role = z.infer<typeof role>;

export const account = z.object({
  id,
  email: z.string(),
  role,
  /** Null until the age step is done, as `profile` and `location` are until theirs. */
  birthDate: z.string().nullable(),
  profile: ownProfile.nullable(),
  location: locationSetting.nullable(),
  notifications: notificationPrefs,
  underReview: z.boolean(),
  /** Those that the member has yet to acknowledge. */
  warnings: z.array(warning),
  removals: z.array(removal),
});

export type Account = z.infer<typeof account>;

const UTC_OFFSET = "The offset from UTC is -720 to 840 minutes.";

export const accountRoutes = {
  readAccount: { method: "GET", path: "/me", summary: "The signed-in account", access: "account", reply: account },
  confirmAge: {
    method: "POST",
    path: "/me/birth-date",
    summary: "Give the date of birth, once, and accept the terms",
    access: "account",
    body: z.object({
      birthDate: z.iso.date("Enter a real date of birth."),
      /** Minutes east of UTC, so that age counts on the member's own date. */
      utcOffsetMinutes: z.int(UTC_OFFSET).min(-720, UTC_OFFSET).max(840, UTC_OFFSET).default(0),
      acceptTerms: z.literal(true, "Accept the terms to continue."),
    }),
    reply: account,
  },
} as const satisfies RouteTable;
