import { routes } from "@meetup/contract";
import type { Feature } from "../../infrastructure/feature";
import { endpoint } from "../../infrastructure/http/endpoint";
import { settleCounts } from "./counts";
import { markEvent, unmarkEvent } from "./marking";

export { forgetPlans, markersOf, marksFollower, rememberPlans } from "./following";
export { addMarks } from "./marking";
export { hasMarked, hasMarks, isGoing, keepsHiding, lastMarkedAt, marksOf, marksOn, traitsOf } from "./queries";

export const interestsFeature: Feature = {
  endpoints: [
    endpoint(routes.markEvent, (services, { viewer, params, body }) => markEvent(services, viewer.id, params.id, body)),
    endpoint(routes.unmarkEvent, (services, { viewer, params }) => unmarkEvent(services, viewer.id, params.id)),
  ],
  jobs: [{ name: "settle-counts", cron: "* * * * *", run: settleCounts }],
};
