import { routes } from "@meetup/contract";
import type { Feature } from "../../infrastructure/feature";
import { endpoint } from "../../infrastructure/http/endpoint";
import { confirmAge } from "./ageGate";
import { readAccount } from "./readAccount";

export { confirmAge, readAccount };

export const accountFeature: Feature = {
  endpoints: [
    endpoint(routes.readAccount, ({ db }, { viewer }) => readAccount(db, viewer.id)),
    endpoint(routes.confirmAge, async (services, { viewer, body }) => {
      await confirmAge(services, viewer.id, body.birthDate);
      return readAccount(services.db, viewer.id);
    }),
  ],
};
