import { routes } from "@meetup/contract";
import type { Feature } from "../../infrastructure/feature";
import { endpoint } from "../../infrastructure/http/endpoint";
import { block, listBlocks, unblock } from "./blocks";
import { forgetFormerMembers } from "./formerMembers";
import { listPastMatches } from "./pastMatches";
import { report } from "./reports";

export { anonymiseBlocks, inheritBlocks } from "./blocks";
export { keepReportable } from "./formerMembers";

export const safetyFeature: Feature = {
  endpoints: [
    endpoint(routes.listBlocks, (services, { viewer, query }) => listBlocks(services, viewer.id, query.cursor)),
    endpoint(routes.block, (services, { viewer, params }) => block(services, viewer.id, params.userId)),
    endpoint(routes.unblock, (services, { viewer, params }) => unblock(services, viewer.id, params.userId)),
    endpoint(routes.report, (services, { viewer, body, request }) => report(services, viewer.id, body, request.ip)),
    endpoint(routes.listPastMatches, (services, { viewer, query }) =>
      listPastMatches(services, viewer.id, query.cursor),
    ),
  ],
  jobs: [{ name: "forget-former-members", cron: "44 * * * *", run: forgetFormerMembers }],
};
