// Stands in for the phone's notification centre, behind the calls of expo-notifications that the app makes.
const tapListeners = new Set();

const centre = {
  permission: "undetermined",
  /** Raised at once, and not yet dismissed. */
  shown: [],
  /** Waiting for their date. */
  scheduled: [],
  /** The tap that no one has handled yet. */
  lastTap: null,
  tap(request) {
    centre.lastTap = { notification: { request } };
    tapListeners.forEach((listener) => listener(centre.lastTap));
  },
};

exports.notificationCentre = centre;

exports.expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({
    granted: centre.permission === "granted",
    canAskAgain: centre.permission !== "denied",
  }),
  requestPermissionsAsync: async () => void (centre.permission = "granted"),
  scheduleNotificationAsync: async (request) =>
    void centre[request.trigger?.date ? "scheduled" : "shown"].push(request),
  cancelAllScheduledNotificationsAsync: async () => void (centre.scheduled = []),
  dismissAllNotificationsAsync: async () => void (centre.shown = []),
  getLastNotificationResponse: () => centre.lastTap,
  clearLastNotificationResponse: () => void (centre.lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};
