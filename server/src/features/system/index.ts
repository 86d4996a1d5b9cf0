import { routes } from "@meetup/contract";
import { version } from "../../../../package.json";
import { forgetSpentAllowances } from "../../infrastructure/allowances";
import type { Feature } from "../../infrastructure/feature";
import { endpoint } from "../../infrastructure/http/endpoint";
import { describeApi } from "../../infrastructure/http/openapi";
import { sendQueuedMail } from "../../infrastructure/mailQueue";
import { addCallerCheck } from "./callerCheck";
import { readHealth } from "./health";

export { CALLER_CHECK_PATH, callerCheckAuthorization, type Caller } from "./callerCheck";
export { keepWatch } from "./health";
export { requireSameSecretKey, WrongSecretKey } from "./secretKey";

export const systemFeature: Feature = {
  endpoints: [endpoint(routes.health, readHealth)],
  jobs: [
    { name: "send-mail", cron: "* * * * *", run: sendQueuedMail },
    { name: "forget-allowances", cron: "7 * * * *", run: ({ db, clock }) => forgetSpentAllowances(db, clock()) },
  ],
  async extend(app, { keyedHash }) {
    await describeApi(app, version);
    addCallerCheck(app, keyedHash);
  },
};
