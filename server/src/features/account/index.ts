import { routes } from "@meetup/contract";
import type { Feature } from "../../infrastructure/feature";
import { endpoint } from "../../infrastructure/http/endpoint";
import { openSession, redeemCode } from "../auth";
import { admit } from "./admission";
import { confirmAge } from "./ageGate";
import { readAccount } from "./readAccount";

export { admit, confirmAge, readAccount };

export const accountFeature: Feature = {
  endpoints: [
    endpoint(routes.verifyCode, async (services, { body }) => {
      await redeemCode(services, body.email, body.code);
      const now = services.clock();
      return services.db.transaction(async (tx) =>
        openSession(tx, await admit(tx, services.keyedHash, body.email, now), now),
      );
    }),
    endpoint(routes.readAccount, ({ db }, { viewer }) => readAccount(db, viewer.id)),
    endpoint(routes.confirmAge, async (services, { viewer, body }) => {
      await confirmAge(services, viewer.id, body.birthDate, body.utcOffsetMinutes);
      return readAccount(services.db, viewer.id);
    }),
  ],
};
