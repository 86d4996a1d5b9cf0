import type { Feature } from "../infrastructure/feature";
import { accountFeature } from "./account";
import { authFeature } from "./auth";
import { catalogueFeature } from "./catalogue";
import { citiesFeature } from "./cities";
import { deletionFeature } from "./deletion";
import { deskFeature } from "./desk";
import { eventPagesFeature } from "./eventPages";
import { eventsFeature } from "./events";
import { importingFeature } from "./importing";
import { interestsFeature } from "./interests";
import { chatFeature } from "./chat";
import { locationFeature } from "./location";
import { matchingFeature } from "./matching";
import { moderationFeature } from "./moderation";
import { notificationsFeature } from "./notifications";
import { pagesFeature } from "./pages";
import { picksFeature } from "./picks";
import { profileFeature } from "./profile";
import { safetyFeature } from "./safety";
import { screeningFeature } from "./screening";
import { socketsFeature } from "./sockets";
import { systemFeature } from "./system";

/** What `serve` runs. `demo` adds its samples to these. */
export const productFeatures: Feature[] = [
  socketsFeature,
  systemFeature,
  authFeature,
  accountFeature,
  profileFeature,
  citiesFeature,
  locationFeature,
  interestsFeature,
  matchingFeature,
  eventsFeature,
  picksFeature,
  eventPagesFeature,
  catalogueFeature,
  importingFeature,
  pagesFeature,
  safetyFeature,
  screeningFeature,
  moderationFeature,
  deskFeature,
  deletionFeature,
  chatFeature,
  notificationsFeature,
];
