import * as z from "zod";
import type { RouteTable } from "./route";
import { typedLine } from "./values";

export const notificationToggles = z.object({
  match: z.boolean(),
  message: z.boolean(),
  group: z.boolean(),
  eventReminder: z.boolean(),
});

export type NotificationToggles = z.infer<typeof notificationToggles>;

/** Each kind of notification is named after the toggle that governs it. */
export const pushKind = notificationToggles.keyof();
export type PushKind = z.infer<typeof pushKind>;

export const notificationPrefs = notificationToggles.extend({ pushToken: z.string().nullable() });
export type NotificationPrefs = z.infer<typeof notificationPrefs>;

export const notificationRoutes = {
  saveNotifications: {
    method: "PUT",
    path: "/me/notifications",
    summary: "Set any of the four toggles and the push token; what is left out stays as it was",
    body: notificationToggles
      .partial()
      .extend({ pushToken: typedLine("The push token", { min: 1, max: 200 }).nullish() }),
    reply: notificationPrefs,
  },
} as const satisfies RouteTable;
