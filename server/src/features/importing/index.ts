import { routes } from "@meetup/contract";
import type { Feature } from "../../infrastructure/feature";
import { endpoint } from "../../infrastructure/http/endpoint";
import { readEventImage, sweepEventImages } from "./images";
import { importDueSources, retireRemovedSources } from "./running/scheduled";
import { NOTICE_JOB, sendNotices } from "./store/notices";
import { endPastEvents } from "./store/pastEvents";

export { importRecords } from "./running/scheduled";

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
    { name: NOTICE_JOB, cron: "* * * * *", run: sendNotices },
    { name: "end-past-events", cron: "*/5 * * * *", run: endPastEvents },
    { name: "sweep-event-images", cron: "*/15 * * * *", run: sweepEventImages },
    { name: "retire-sources", cron: "23 * * * *", run: retireRemovedSources },
  ],
};
