import { routes, type Match } from "@meetup/contract";
import { create } from "zustand";
import { api } from "@/services/api/client";
import { queryClient } from "@/services/queryCache";
import { onSessionEnd } from "@/services/session";
import { matchKeys } from "./matches.service";

type MatchNews = {
  waiting: Match[];
  /** One match can arrive by reply, socket and fetch. */
  shownIds: string[];
  /** The member went from a match to this chat, and the next match waits until they leave it. */
  writingIn?: string;
};

export const useMatchNews = create<MatchNews>(() => ({ waiting: [], shownIds: [] }));

onSessionEnd(() => useMatchNews.setState(useMatchNews.getInitialState(), true));

export function announceMatches(matches: Match[]): void {
  const { waiting, shownIds } = useMatchNews.getState();
  const news = matches.filter(({ id }) => !shownIds.includes(id) && !waiting.some((match) => match.id === id));
  if (news.length === 0) return;
  useMatchNews.setState({ waiting: [...waiting, ...news] });
  void queryClient.invalidateQueries({ queryKey: matchKeys.list });
}

// If the server does not hear of it, the match is still listed as unseen at the next fetch, which tells it again.
function tellServerShown(matchId: string): void {
  api(routes.markMatchSeen, { params: { id: matchId } }).catch(() => undefined);
}

/** Takes the server's list of matches that no device has shown. */
export function receiveUnseen(unseen: Match[]): void {
  announceMatches(unseen);
  for (const { id } of unseen) if (useMatchNews.getState().shownIds.includes(id)) tellServerShown(id);
}

export function recordShown(matchId: string): void {
  useMatchNews.setState(({ shownIds }) => ({ shownIds: [...shownIds, matchId] }));
  tellServerShown(matchId);
}

export function withdrawNews(isOver: (match: Match) => boolean): void {
  useMatchNews.setState(({ waiting }) => ({ waiting: waiting.filter((match) => !isOver(match)) }));
}
