import { bounds, routes } from "@meetup/contract";
import { sql } from "../../infrastructure/database";
import type { Feature } from "../../infrastructure/feature";
import { endpoint } from "../../infrastructure/http/endpoint";
import type { Services } from "../../infrastructure/services";
import { forgetOldCodes } from "./codes";
import { mailCode } from "./mailCode";
import { closeSession, rotateSession } from "./sessions";

export { mailCode };
export { authorize } from "./authorize";
export { forgetCode, isStoreReviewer } from "./codes";
export { redeemCode } from "./redeemCode";
export { closeSessionsOf, openSession } from "./sessions";

async function forgetExpired({ db, clock }: Services): Promise<void> {
  await forgetOldCodes(db, clock());
  await db.run(sql`DELETE FROM sessions WHERE refresh_expires_at <= ${clock()}`);
}

export const authFeature: Feature = {
  endpoints: [
    endpoint(routes.requestCode, async (services, { body, request }) => {
      await mailCode(services, body.email, request.ip);
      return { expiresInSeconds: bounds.signInCode.minutes * 60 };
    }),
    endpoint(routes.refreshSession, (services, { body }) => rotateSession(services, body.refreshToken)),
    endpoint(routes.signOut, (services, { body }) => closeSession(services, body.refreshToken)),
  ],
  jobs: [{ name: "forget-sign-ins", cron: "17 * * * *", run: forgetExpired }],
};
