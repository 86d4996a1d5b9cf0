import { accountRoutes } from "./account";
import { authRoutes } from "./auth";
import { chatRoutes } from "./chat";
import { deletionRoutes } from "./deletion";
import { deskRoutes } from "./desk";
import { deskVenueRoutes } from "./deskVenues";
import { eventRoutes } from "./events";
import { importingRoutes } from "./importing";
import { locationRoutes } from "./location";
import { matchingRoutes } from "./matching";
import { moderationRoutes } from "./moderation";
import { notificationRoutes } from "./notifications";
import { profileRoutes } from "./profile";
import { safetyRoutes } from "./safety";
import { systemRoutes } from "./system";

/** The whole HTTP API. The server's validation, its OpenAPI document and the app's client all read this. */
export const routes = {
  ...systemRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...profileRoutes,
  ...locationRoutes,
  ...eventRoutes,
  ...importingRoutes,
  ...matchingRoutes,
  ...chatRoutes,
  ...notificationRoutes,
  ...safetyRoutes,
  ...moderationRoutes,
  ...deskRoutes,
  ...deskVenueRoutes,
  ...deletionRoutes,
};
