import { routes } from "@meetup/contract";
import type { Feature } from "../../infrastructure/feature";
import type { Services } from "../../infrastructure/services";
import { gatherCrowds, likeNewcomer } from "./crowds";
import { importSampleEvents } from "./events";
import { addSampleMembers } from "./members";

export { DEMO_MODERATOR } from "./members";

async function refreshSampleEvents(services: Services): Promise<void> {
  await importSampleEvents(services);
  await gatherCrowds(services);
}

export async function addSamples(services: Services): Promise<void> {
  await addSampleMembers(services);
  await refreshSampleEvents(services);
}

/** Only `demo` has this feature. */
export const samplesFeature: Feature = {
  jobs: [{ name: "refresh-samples", cron: "5 0 * * *", run: refreshSampleEvents }],
  extend(app, services) {
    const { method, path } = routes.markEvent;
    app.addHook<unknown, { Params: { id: string } }>("preSerialization", async (request, reply, payload) => {
      const marked = request.method === method && request.routeOptions.url === path && reply.statusCode === 200;
      if (marked && request.viewer) {
        await likeNewcomer(services, request.viewer.id, request.params.id).catch((err: unknown) =>
          services.log.warn({ err }, "the samples could not like a newcomer"),
        );
      }
      return payload;
    });
  },
};
