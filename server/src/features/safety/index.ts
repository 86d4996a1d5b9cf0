import { routes } from "@meetup/contract";
import type { Feature } from "../../infrastructure/feature";
import { endpoint } from "../../infrastructure/http/endpoint";
import { block, listBlocks, unblock } from "./blocks";
import { listPastMatches } from "./pastMatches";
import { report } from "./reports";

export { report };
export { inheritBlocks } from "./blocks";

export const safetyFeature: Feature = {
  endpoints: [
    endpoint(routes.listBlocks, (services, { viewer, query }) => listBlocks(services, viewer.id, query.cursor)),
    endpoint(routes.block, (services, { viewer, params }) => block(services, viewer.id, params.userId)),
    endpoint(routes.unblock, (services, { viewer, params }) => unblock(services, viewer.id, params.userId)),
    endpoint(routes.report, (services, { viewer, body }) => report(services, viewer.id, body)),
    endpoint(routes.listPastMatches, (services, { viewer, query }) =>
      listPastMatches(services, viewer.id, query.cursor),
    ),
  ],
};
