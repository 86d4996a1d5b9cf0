import { routes, type Match, type Person } from "@meetup/contract";
import { allPages } from "@/services/api/allPages";
import { api } from "@/services/api/client";
import { queryClient } from "@/services/queryCache";

export const matchKeys = {
  all: ["matches"],
  list: ["matches", "list"],
  unseen: ["matches", "unseen"],
  person: (userId: string) => ["person", userId],
} as const;

/** Every page, newest first. */
export function fetchMatches({ unseen }: { unseen?: boolean } = {}): Promise<Match[]> {
  return allPages((cursor) => api(routes.listMatches, { query: { cursor, unseen } }));
}

export function fetchPerson(userId: string): Promise<Person> {
  return api(routes.readPerson, { params: { id: userId } });
}

export function forgetMatches(hasEnded: (match: Match) => boolean): void {
  queryClient.setQueriesData<Match[]>({ queryKey: matchKeys.all }, (matches) =>
    matches?.filter((match) => !hasEnded(match)),
  );
}

export async function endMatch(matchId: string): Promise<void> {
  await api(routes.unmatch, { params: { id: matchId } });
  forgetMatches(({ id }) => id === matchId);
}
