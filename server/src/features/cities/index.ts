import { routes } from "@meetup/contract";
import type { Feature } from "../../infrastructure/feature";
import { endpoint } from "../../infrastructure/http/endpoint";
import { searchCities } from "./searchCities";

export { allCities, cityById, type BundledCity } from "./cityList";
export { citiesNamed } from "./nameIndex";
export { nearestCity } from "./nearestCity";

export const citiesFeature: Feature = {
  endpoints: [endpoint(routes.searchCities, (_, { query }) => ({ items: searchCities(query.q), nextCursor: null }))],
};
