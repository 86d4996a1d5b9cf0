import { routes } from "@meetup/contract";
import type { Feature } from "../../infrastructure/feature";
import { endpoint } from "../../infrastructure/http/endpoint";
import { joinVenues, mergeEvents, undoMerge } from "../catalogue";
import { act } from "./acting";
import { addEvent, uploadPoster } from "./adding";
import { correctFields } from "./correcting";
import { readFigures, settleFigures } from "./figures";
import { listHeldEvents } from "./held";
import { closeTask, flagEvent, listTasks } from "./queue";
import { readDeskEvent } from "./reading";
import { reviewEvents } from "./review";
import { saveRule } from "./rules";
import { listNearbyTowns, listVenues, moveVenue, readVenue } from "./venues";

export { flagsBy } from "./queue";

export const deskFeature: Feature = {
  endpoints: [
    endpoint(routes.flagEvent, (services, { viewer, params, body }) => flagEvent(services, viewer.id, params.id, body)),
    endpoint(routes.addEvent, (services, { viewer, body }) => addEvent(services, viewer.id, body)),
    endpoint(routes.uploadPoster, (services, { viewer, request }) => uploadPoster(services, viewer.id, request)),
    endpoint(routes.listHeldEvents, (services, { query }) => listHeldEvents(services, query)),
    endpoint(routes.readDeskEvent, ({ db }, { params }) => readDeskEvent(db, params.id)),
    endpoint(routes.correctEvent, async (services, { viewer, params, body }) => {
      await correctFields(services, viewer.id, params.id, body);
      return readDeskEvent(services.db, params.id);
    }),
    endpoint(routes.mergeEvent, (services, { viewer, params, body }) =>
      act(services, viewer.id, async (draft) => {
        return { action: "merge_events", subject: await mergeEvents(draft, params.id, body.intoId), detail: params.id };
      }),
    ),
    endpoint(routes.undoMerge, (services, { viewer, params }) =>
      act(services, viewer.id, async (draft) => ({ action: "undo_merge", subject: await undoMerge(draft, params.id) })),
    ),
    endpoint(routes.saveRule, (services, { viewer, body }) => saveRule(services, viewer.id, body)),
    endpoint(routes.listDeskTasks, (services, { query }) => listTasks(services, query.cursor)),
    endpoint(routes.closeDeskTask, (services, { viewer, params }) => closeTask(services, viewer.id, params.id)),
    endpoint(routes.listVenues, (services, { query }) => listVenues(services, query)),
    endpoint(routes.readVenue, (services, { params }) => readVenue(services, params.id)),
    endpoint(routes.listNearbyTowns, async (services, { params, query }) => ({
      items: await listNearbyTowns(services, params.id, query.q),
      nextCursor: null,
    })),
    endpoint(routes.placeVenue, (services, { viewer, params, body }) =>
      moveVenue(services, viewer.id, params.id, body),
    ),
    endpoint(routes.joinVenue, async (services, { viewer, params, body }) => {
      await act(services, viewer.id, async (draft) => {
        await joinVenues(draft, params.id, body.intoId);
        return { action: "join_venues", subject: body.intoId, detail: params.id };
      });
    }),
    endpoint(routes.readFigures, readFigures),
  ],
  jobs: [
    { name: "review-events", cron: "* * * * *", run: reviewEvents },
    { name: "settle-figures", cron: "*/5 * * * *", run: settleFigures },
  ],
};
