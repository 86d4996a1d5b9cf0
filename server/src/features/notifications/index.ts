export { announceEventChanges, notifyMatch } from "./announcements";
export { forgetAwayMail, queueAwayMail } from "./outbox";
export { wantsPush } from "./prefs";
