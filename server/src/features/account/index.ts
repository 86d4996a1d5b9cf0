import { routes } from "@meetup/contract";
import type { Feature } from "../../infrastructure/feature";
import { endpoint } from "../../infrastructure/http/endpoint";
import { isStoreReviewer, openSession, redeemCode } from "../auth";
import { reserveForStoreReview } from "../members";
import { admit } from "./admission";
import { confirmAge } from "./ageGate";
import { readAccount } from "./readAccount";

export { admit, confirmAge, readAccount };

export const accountFeature: Feature = {
  endpoints: [
    endpoint(routes.verifyCode, async (services, { body, request }) => {
      await redeemCode(services, body.email, body.code, request.ip);
      const now = services.clock();
      return services.db.transaction(async (tx) => {
        const userId = await admit(tx, services.keyedHash, body.email, now);
        if (isStoreReviewer(services, body.email)) await reserveForStoreReview(tx, userId);
        return openSession(tx, userId, now);
      });
    }),
    endpoint(routes.readAccount, ({ db }, { viewer }) => readAccount(db, viewer.id)),
    endpoint(routes.confirmAge, async (services, { viewer, body }) => {
      await confirmAge(services, viewer.id, body.birthDate, body.utcOffsetMinutes);
      return readAccount(services.db, viewer.id);
    }),
  ],
};
