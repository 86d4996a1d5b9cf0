import { routes } from "@meetup/contract";
import type { Feature } from "../../infrastructure/feature";
import { endpoint } from "../../infrastructure/http/endpoint";
import { searchCities } from "./searchCities";

export { allCities, cityById, type BundledCity } from "./cityList";
export { citiesNamed } from "./nameIndex";
export { nearestCity } from "./nearestCity";
export { postcodeArea, type PostcodeArea } from "./postcodes";
export { areasCalled } from "./regions";
export { searchCities };
export { townKey, townsNamed, type Town } from "./towns";

export const citiesFeature: Feature = {
  endpoints: [endpoint(routes.searchCities, (_, { query }) => ({ items: searchCities(query.q), nextCursor: null }))],
};
