import { routes } from "@meetup/contract";
import type { Feature } from "../../infrastructure/feature";
import { endpoint } from "../../infrastructure/http/endpoint";
import { readEventImage, sweepEventImages } from "./images";
import { importDueSources, retireRemovedSources } from "./running/scheduled";

export { importRecords } from "./running/scheduled";

export const IMAGE_SWEEP_JOB = "sweep-event-images";

export const importingFeature: Feature = {
  endpoints: [
    endpoint(routes.readEventImage, async (services, { params, reply }) => {
      const image = await readEventImage(services, params.id);
      reply.header("cache-control", "private, max-age=86400");
      return image;
    }),
  ],
  jobs: [
    { name: "import-events", cron: "* * * * *", run: importDueSources },
    { name: IMAGE_SWEEP_JOB, cron: "*/15 * * * *", run: sweepEventImages },
    { name: "retire-sources", cron: "23 * * * *", run: retireRemovedSources },
  ],
};
