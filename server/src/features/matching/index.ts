import { routes } from "@meetup/contract";
import type { Feature } from "../../infrastructure/feature";
import { endpoint } from "../../infrastructure/http/endpoint";
import { forgetOldDeals, readPerson } from "../people";
import { readDeck } from "./deck";
import { listMatches, markMatchSeen, unmatch } from "./matches";
import { forgetLapsedPasses, swipe, undoPass } from "./swipes";

export { swipe };
export { endMatchBetween, endMatchesOf } from "./matches";
export { matchesFollower, swipesFollower } from "./merging";

export const matchingFeature: Feature = {
  endpoints: [
    endpoint(routes.listPeople, (services, { viewer, params, query }) =>
      readDeck(services, viewer.id, params.id, query.cursor),
    ),
    endpoint(routes.readPerson, (services, { viewer, params }) => readPerson(services, viewer.id, params.id)),
    endpoint(routes.swipe, (services, { viewer, params, body }) => swipe(services, viewer.id, params.id, body)),
    endpoint(routes.undoPass, (services, { viewer, params, query }) =>
      undoPass(services, viewer.id, params.id, query.clientId),
    ),
    endpoint(routes.listMatches, (services, { viewer, query }) => listMatches(services, viewer.id, query)),
    endpoint(routes.markMatchSeen, (services, { viewer, params }) => markMatchSeen(services, viewer.id, params.id)),
    endpoint(routes.unmatch, (services, { viewer, params }) => unmatch(services, viewer.id, params.id)),
  ],
  jobs: [
    { name: "forget-lapsed-passes", cron: "41 3 * * *", run: forgetLapsedPasses },
    { name: "forget-old-deals", cron: "42 3 * * *", run: forgetOldDeals },
  ],
};
