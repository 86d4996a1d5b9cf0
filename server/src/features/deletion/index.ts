import { routes } from "@meetup/contract";
import type { Feature } from "../../infrastructure/feature";
import { endpoint } from "../../infrastructure/http/endpoint";
import { addFormRoutes } from "../pages";
import { deleteAccount } from "./deleteAccount";
import { exportAccount } from "./exportAccount";
import { addDeletionPage } from "./webPage";

export const deletionFeature: Feature = {
  endpoints: [
    endpoint(routes.exportAccount, (services, { viewer }) => exportAccount(services, viewer.id)),
    endpoint(routes.deleteAccount, (services, { viewer }) => deleteAccount(services, viewer.id)),
  ],
  extend: (app, services) => addFormRoutes(app, (scope) => addDeletionPage(scope, services)),
};
