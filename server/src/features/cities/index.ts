export { allCities, cityById, type BundledCity } from "./cityList";
export { citiesNamed } from "./nameIndex";
export { nearestCity } from "./nearestCity";
