import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

/** Does nothing on a device that cannot vibrate. */
export function buzzForSuccess(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
