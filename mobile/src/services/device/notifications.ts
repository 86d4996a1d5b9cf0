import * as Notifications from "expo-notifications";
import { onSessionEnd } from "@/services/session";
import type { LocalNotification, NotificationTarget, Reminder } from "./notificationTypes";

const channelId = "default";

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

export async function askToNotify(): Promise<void> {
  // Android shows its prompt only once a channel exists.
  if (process.env.EXPO_OS === "android") {
    const channel = { name: "Matches, messages and events", importance: Notifications.AndroidImportance.HIGH };
    await Notifications.setNotificationChannelAsync(channelId, channel);
  }
  // Not by `status`, which on Android is "denied" before anyone was asked.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
}

export async function notificationsBlocked(): Promise<boolean> {
  return !(await Notifications.getPermissionsAsync()).granted;
}

function contentOf({ title, body, target }: LocalNotification): Notifications.NotificationContentInput {
  return { title, body, data: target, sound: true };
}

/** A chat's or an event's newer notification takes the place of its older one. */
export async function showNotification(notification: LocalNotification): Promise<void> {
  const { conversationId, eventId } = notification.target;
  await Notifications.scheduleNotificationAsync({
    identifier: conversationId ?? eventId,
    content: contentOf(notification),
    trigger: process.env.EXPO_OS === "android" ? { channelId } : null,
  });
}

let scheduling: Promise<unknown> = Promise.resolve();

/** Makes these the phone's only reminders. Calls run in order, so the last one wins. */
export function replaceReminders(reminders: Reminder[]): Promise<unknown> {
  async function replace(): Promise<void> {
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const reminder of reminders) {
      await Notifications.scheduleNotificationAsync({
        content: contentOf(reminder),
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: reminder.at, channelId },
      });
    }
  }
  return (scheduling = scheduling.then(replace, replace));
}

/** Also reports the tap that launched the app. Returns the function that stops listening. */
export function onNotificationTap(open: (target: NotificationTarget) => void): () => void {
  function handle(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    open(response.notification.request.content.data ?? {});
  }
  handle(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}

onSessionEnd(() => Promise.all([replaceReminders([]), Notifications.dismissAllNotificationsAsync()]));
