import { routes, type Match } from "@meetup/contract";
import { create } from "zustand";
import { api } from "@/services/api/client";
import { queryClient } from "@/services/queryCache";
import { onSessionEnd } from "@/services/session";
import { matchKeys } from "./matches.service";

/** The matches that wait for the modal, and those it has shown: one match can arrive by reply, socket and fetch. */
export const useMatchNews = create<{ waiting: Match[]; shownIds: string[] }>(() => ({ waiting: [], shownIds: [] }));

onSessionEnd(() => useMatchNews.setState(useMatchNews.getInitialState()));

export function announceMatches(matches: Match[]): void {
  const { waiting, shownIds } = useMatchNews.getState();
  const news = matches.filter(({ id }) => !shownIds.includes(id) && !waiting.some((match) => match.id === id));
  if (news.length === 0) return;
  useMatchNews.setState({ waiting: [...waiting, ...news] });
  void queryClient.invalidateQueries({ queryKey: matchKeys.list });
}

/** If the server does not hear of it, the only harm is that the next opening shows the match again. */
export function recordShown(matchId: string): void {
  useMatchNews.setState(({ shownIds }) => ({ shownIds: [...shownIds, matchId] }));
  api(routes.markMatchSeen, { params: { id: matchId } }).catch(() => undefined);
}

export function withdrawNews(isOver: (match: Match) => boolean): void {
  useMatchNews.setState(({ waiting }) => ({ waiting: waiting.filter((match) => !isOver(match)) }));
}
