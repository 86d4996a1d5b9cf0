import { routes, type Decision, type InterestKind } from "@meetup/contract";
import type { apiClient } from "./client";

type Member = { id: string } & ReturnType<typeof apiClient>;

export function mark(member: Member, eventId: string, body: { kind?: InterestKind; hidden?: boolean } = {}) {
  return member.call(routes.markEvent, { params: { id: eventId }, body: { kind: "going", ...body } });
}

/** Resolves to the match, or null. */
export async function decide(member: Member, decision: Decision, other: { id: string }, eventId: string) {
  return (await member.call(routes.swipe, { params: { id: eventId }, body: { toUserId: other.id, decision } })).match;
}

/** Both go to the event and like each other. The match counts as seen, so no app opens its modal. */
export async function matchUp(first: Member, second: Member, eventId: string) {
  await Promise.all([mark(first, eventId), mark(second, eventId)]);
  await decide(first, "like", second, eventId);
  const match = (await decide(second, "like", first, eventId))!;
  await Promise.all([first, second].map((member) => member.call(routes.markMatchSeen, { params: { id: match.id } })));
  return match;
}

/** The ids in a member's deck, through every page. */
export async function wholeDeck(member: Member, eventId: string) {
  const ids: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await member.call(routes.listPeople, { params: { id: eventId }, query: { cursor } });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return ids;
}
