import { routes, type Match, type Person } from "@meetup/contract";
import { api } from "../../../services/api/client";
import { queryClient } from "../../../services/queryCache";

export const matchKeys = {
  all: ["matches"],
  list: ["matches", "list"],
  unseen: ["matches", "unseen"],
  person: (userId: string) => ["person", userId],
} as const;

/** Every page, newest first. */
export async function fetchMatches({ unseen }: { unseen?: boolean } = {}): Promise<Match[]> {
  const matches: Match[] = [];
  let cursor: string | undefined;
  do {
    const page = await api(routes.listMatches, { query: { cursor, unseen } });
    matches.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return matches;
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
