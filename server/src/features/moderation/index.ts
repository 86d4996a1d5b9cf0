import { routes } from "@meetup/contract";
import type { Feature } from "../../infrastructure/feature";
import { endpoint } from "../../infrastructure/http/endpoint";
import { actOnReport } from "./actions";
import { listNewPhotos, removeNewPhoto } from "./newPhotos";
import { acknowledgeRemoval, acknowledgeWarning } from "./notices";
import { listReports, readReport } from "./queue";
import { liftRestriction, listRestrictions } from "./restrictions";
import { purgeReports } from "./retention";
import { mailModerators, WAITING_REPORTS_MAIL } from "./waitingMail";

export { updateReview } from "./accountStatus";
export { copyMessages, earlierClaims, fileReport, findSameReport, reportsBy, type Filing } from "./filing";
export { logAction } from "./log";
export { pendingRemovals, pendingWarnings } from "./notices";
export { anonymiseReports } from "./retention";

export const moderationFeature: Feature = {
  endpoints: [
    endpoint(routes.listReports, (services, { viewer, query }) => listReports(services, viewer.id, query)),
    endpoint(routes.readReport, (services, { viewer, params, query }) =>
      readReport(services, viewer.id, params.id, query.earlier),
    ),
    endpoint(routes.actOnReport, async (services, { viewer, params, body }) => {
      await actOnReport(services, viewer.id, params.id, body);
      return readReport(services, viewer.id, params.id);
    }),
    endpoint(routes.listNewPhotos, (services, { viewer, query }) => listNewPhotos(services, viewer.id, query.cursor)),
    endpoint(routes.removeNewPhoto, (services, { viewer, params }) => removeNewPhoto(services, viewer.id, params.id)),
    endpoint(routes.listRestrictions, (services, { viewer, query }) =>
      listRestrictions(services, viewer.id, query.cursor),
    ),
    endpoint(routes.liftRestriction, (services, { viewer, params }) => liftRestriction(services, viewer.id, params.id)),
    endpoint(routes.acknowledgeRemoval, (services, { viewer, params }) =>
      acknowledgeRemoval(services, viewer.id, params.id),
    ),
    endpoint(routes.acknowledgeWarning, (services, { viewer, params }) =>
      acknowledgeWarning(services, viewer.id, params.id),
    ),
  ],
  jobs: [
    { name: "mail-moderators", cron: "* * * * *", run: mailModerators },
    { name: "purge-reports", cron: "43 * * * *", run: purgeReports },
  ],
  mails: [WAITING_REPORTS_MAIL],
};
