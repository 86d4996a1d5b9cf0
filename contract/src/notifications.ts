import * as z from "zod";
import { eventBrief } from "./events";
import type { RouteTable } from "./route";
import { byId, id, instant, listOf, typedLine } from "./values";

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

export const eventNews = z.object({
  id,
  event: eventBrief,
  change: z.enum(["cancelled", "unlisted", "changed"]),
  createdAt: instant,
});

export type EventNews = z.infer<typeof eventNews>;

export const notificationRoutes = {
  listEventNews: {
    method: "GET",
    path: "/me/event-news",
    summary: "Changes to marked events that the member has not been shown, soonest event first",
    reply: listOf(eventNews),
  },
  dismissEventNews: {
    method: "DELETE",
    path: "/me/event-news/:id",
    summary: "Record that the member has been shown a piece of news, which also stops its e-mail",
    params: byId,
  },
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
