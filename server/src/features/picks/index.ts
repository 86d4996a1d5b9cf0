import { routes } from "@meetup/contract";
import type { Feature } from "../../infrastructure/feature";
import { endpoint } from "../../infrastructure/http/endpoint";
import { searchFor } from "../events";
import { picksFor, sameDayPicks } from "./picks";

export { cityPicks } from "./picks";

export const picksFeature: Feature = {
  endpoints: [
    endpoint(routes.listPicks, async ({ db, clock }, { viewer, query: { brief, ...filters } }) => {
      const search = await searchFor(db, viewer, filters, clock());
      return { items: await picksFor(db, viewer.id, search, { brief }), nextCursor: null };
    }),
    endpoint(routes.listSameDayEvents, async (services, { viewer, params, query }) => ({
      items: await sameDayPicks(services, viewer, params.id, query),
      nextCursor: null,
    })),
  ],
};
