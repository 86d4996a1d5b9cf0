import { routes } from "@meetup/contract";
import { version } from "../../../../package.json";
import { forgetSpentAllowances } from "../../infrastructure/allowances";
import type { Feature } from "../../infrastructure/feature";
import { endpoint } from "../../infrastructure/http/endpoint";
import { describeApi } from "../../infrastructure/http/openapi";
import { sendQueuedMail } from "../../infrastructure/mailQueue";
import { readHealth } from "./health";

export { keepWatch } from "./health";

export const systemFeature: Feature = {
  endpoints: [endpoint(routes.health, readHealth)],
  jobs: [
    { name: "send-mail", cron: "* * * * *", run: sendQueuedMail },
    { name: "forget-allowances", cron: "7 * * * *", run: ({ db, clock }) => forgetSpentAllowances(db, clock()) },
  ],
  extend: (app) => describeApi(app, version),
};
