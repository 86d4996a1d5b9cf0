import { routes } from "@meetup/contract";
import type { Feature } from "../../infrastructure/feature";
import { endpoint } from "../../infrastructure/http/endpoint";
import { Refusal } from "../../infrastructure/refusal";
import { sendAwayMail } from "./awayMail";
import { savePrefs } from "./prefs";
import { addUnsubscribePage } from "./unsubscribe";

export { announceEventChanges, messagePush, notifyMatch } from "./announcements";
export { forgetAwayMail, queueAwayMail, recordPresence, type News } from "./outbox";
export { wantsPush } from "./prefs";

export const notificationsFeature: Feature = {
  endpoints: [
    endpoint(routes.saveNotifications, async ({ db }, { viewer, body }) => {
      const prefs = await savePrefs(db, viewer.id, body);
      if (!prefs) throw new Refusal("unauthenticated", "Sign in to continue.");
      return prefs;
    }),
  ],
  jobs: [{ name: "send-away-mail", cron: "* * * * *", run: (services) => sendAwayMail(services) }],
  extend: (app, services) => addUnsubscribePage(app, services),
};
