import { routes } from "@meetup/contract";
import type { Feature } from "../../infrastructure/feature";
import { endpoint } from "../../infrastructure/http/endpoint";
import { listSourceHealth } from "./health";
import { mailAboutTroubledSources, SOURCE_TROUBLE_MAIL } from "./health/troubleMail";
import { readEventImage, sweepEventImages } from "./images";
import { findPagePictures } from "./pagePictures";
import { importDueSources, retireRemovedSources } from "./running/scheduled";

export { discoverFile, discoverSite, type Discovery, type Success, type Trial } from "./discovery";
export { siteOf } from "./fetching/hosts";
export { heldReasons, isKnownSource, listSourceHealth } from "./health";
export { readEventImage } from "./images";
export { posterUrl, storePoster } from "./posters";
export type { Answer, Task } from "./running/child";
export { collectGarbageEarly, importSources } from "./running/importSources";
export { countChanges, type ChangeCounts, type Outcome, type SourceReport } from "./running/outcome";
export { readSource, type Reading } from "./running/readSource";
export { importRecords } from "./running/scheduled";
export { loadSourcesFile, SourceFailure, type Skipped, type SourceEntry } from "./sources";
export { addEntry, entriesSoFar } from "./sources/addEntry";
export { sourceEntry } from "./sources/entry";
export { HORIZON_DAYS, importWindow } from "./translate/horizon";
export { webLink } from "./translate/links";
export { plainLine, plainText } from "./translate/plainText";
export { isZone, parseTime, writeTime } from "./translate/times";
export { placeTyped, readTypedRecord, settleTyped } from "./typedRecords";

export const IMAGE_SWEEP_JOB = "sweep-event-images";

export const importingFeature: Feature = {
  endpoints: [
    endpoint(routes.readEventImage, async (services, { params, reply }) => {
      const image = await readEventImage(services, params.id);
      reply.header("cache-control", "private, max-age=86400");
      return image;
    }),
    endpoint(routes.listSources, async ({ db, clock }) => ({
      items: await listSourceHealth(db, clock()),
      nextCursor: null,
    })),
  ],
  mails: [SOURCE_TROUBLE_MAIL],
  jobs: [
    { name: "import-events", cron: "* * * * *", run: importDueSources },
    { name: IMAGE_SWEEP_JOB, cron: "*/15 * * * *", run: sweepEventImages },
    { name: "find-page-pictures", cron: "3-59/10 * * * *", run: findPagePictures },
    { name: "watch-sources", cron: "*/10 * * * *", run: mailAboutTroubledSources },
    { name: "retire-sources", cron: "23 * * * *", run: retireRemovedSources },
  ],
};
