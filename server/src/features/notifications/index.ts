import { routes } from "@meetup/contract";
import type { Feature } from "../../infrastructure/feature";
import { endpoint } from "../../infrastructure/http/endpoint";
import { Refusal } from "../../infrastructure/refusal";
import { EVENT_CHANGE_MAIL } from "./eventChanges";
import { dismissEventNews, listEventNews } from "./eventNews";
import { savePrefs } from "./prefs";
import { addUnsubscribePage } from "./unsubscribe";

export { awayMail, awaySinceQueued } from "./awayMail";
export { announceEventChanges } from "./eventChanges";
export { createPrefs, wantsPush } from "./prefs";
export { recordPresence, seenSince } from "./presence";
export { messagePush, notifyAddedToGroup, notifyMatch } from "./pushes";

export const notificationsFeature: Feature = {
  endpoints: [
    endpoint(routes.saveNotifications, async ({ db }, { viewer, body }) => {
      const prefs = await savePrefs(db, viewer.id, body);
      if (!prefs) throw new Refusal("unauthenticated", "Sign in to continue.");
      return prefs;
    }),
    endpoint(routes.listEventNews, async ({ db }, { viewer }) => ({
      items: await listEventNews(db, viewer.id),
      nextCursor: null,
    })),
    endpoint(routes.dismissEventNews, (services, { viewer, params }) =>
      dismissEventNews(services, viewer.id, params.id),
    ),
  ],
  mails: [EVENT_CHANGE_MAIL],
  extend: (app, services) => addUnsubscribePage(app, services),
};
