import { routes } from "@meetup/contract";
import type { Feature } from "../../infrastructure/feature";
import { endpoint } from "../../infrastructure/http/endpoint";
import { saveLocation } from "./locationSetting";

export { locationJson, readLocation, withCity, type StoredLocation } from "./locationSetting";
export { anchorOf, type Anchor } from "./anchor";

export const locationFeature: Feature = {
  endpoints: [endpoint(routes.saveLocation, ({ db }, { viewer, body }) => saveLocation(db, viewer.id, body))],
};
