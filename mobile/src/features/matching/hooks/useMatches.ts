import type { Match, Person } from "@meetup/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { keptOffline } from "@/services/queryCache";
import { fetchMatches, fetchPerson, matchKeys } from "@/features/matching/services/matches.service";

/** The active matches, newest first. */
export function useMatches(): UseQueryResult<Match[]> {
  return useQuery({ queryKey: matchKeys.list, queryFn: () => fetchMatches(), ...keptOffline });
}

export function usePerson(userId: string): UseQueryResult<Person> {
  return useQuery({ queryKey: matchKeys.person(userId), queryFn: () => fetchPerson(userId) });
}
