import { routes, type City } from "@meetup/contract";
import { api } from "@/services/api/client";
import { remembered } from "@/services/remembered";

const RECENT_KEPT = 5;

export const useRecentCities = remembered("recentCities", { cities: [] as City[] });

export function rememberCity(city: City): void {
  const others = useRecentCities.getState().cities.filter(({ id }) => id !== city.id);
  useRecentCities.setState({ cities: [city, ...others].slice(0, RECENT_KEPT) });
}

export async function findCities(q: string, signal: AbortSignal): Promise<City[]> {
  return (await api(routes.searchCities, { query: { q }, signal })).items;
}
