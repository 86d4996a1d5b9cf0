import { routes } from "@meetup/contract";
import type { Feature } from "../../infrastructure/feature";
import { endpoint } from "../../infrastructure/http/endpoint";
import { actOnReport } from "./actions";
import { listReports, readReport } from "./queue";
import { liftRestriction, listRestrictions } from "./restrictions";
import { mailModerators, WAITING_REPORTS_MAIL } from "./waitingMail";
import { acknowledgeWarning } from "./warnings";

export { isReported } from "./queue";
export { updateReview } from "./standing";
export { pendingWarnings } from "./warnings";

export const moderationFeature: Feature = {
  endpoints: [
    endpoint(routes.listReports, (services, { viewer, query }) => listReports(services, viewer.id, query.cursor)),
    endpoint(routes.readReport, (services, { viewer, params }) => readReport(services, viewer.id, params.id)),
    endpoint(routes.actOnReport, async (services, { viewer, params, body }) => {
      await actOnReport(services, viewer.id, params.id, body);
      return readReport(services, viewer.id, params.id);
    }),
    endpoint(routes.listRestrictions, (services, { viewer, query }) =>
      listRestrictions(services, viewer.id, query.cursor),
    ),
    endpoint(routes.liftRestriction, (services, { viewer, params }) => liftRestriction(services, viewer.id, params.id)),
    endpoint(routes.acknowledgeWarning, (services, { viewer, params }) =>
      acknowledgeWarning(services, viewer.id, params.id),
    ),
  ],
  jobs: [{ name: "mail-moderators", cron: "* * * * *", run: mailModerators }],
  mails: [WAITING_REPORTS_MAIL],
};
