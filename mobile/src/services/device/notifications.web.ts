import { showToast, useToast } from "@/services/toasts";
import type * as Phone from "./notifications";

// A page hears pushes only while it is open, so it shows them itself. It cannot schedule reminders.

export const askToNotify: typeof Phone.askToNotify = () => Promise.resolve();

export const notificationsBlocked: typeof Phone.notificationsBlocked = () => Promise.resolve(false);

export const showNotification: typeof Phone.showNotification = ({ title, body }) => {
  if (!useToast.getState()?.retry) showToast(`${title}: ${body}`);
  return Promise.resolve();
};

export const replaceReminders: typeof Phone.replaceReminders = () => Promise.resolve();

export const onNotificationTap: typeof Phone.onNotificationTap = () => () => undefined;
