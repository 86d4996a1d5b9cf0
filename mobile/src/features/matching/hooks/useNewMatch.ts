import type { Match } from "@meetup/contract";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { Keyboard } from "react-native";
import { useServerEvent } from "@/hooks/useServerEvent";
import { buzzForSuccess } from "@/services/device/haptics";
import { useQuestion } from "@/services/questions";
import { fetchMatches, matchKeys } from "@/features/matching/services/matches.service";
import { announceMatches, recordShown, useMatchNews, withdrawNews } from "@/features/matching/services/matchNews";

/** The match that the modal should show now: one just made, or one made while the member was away. */
export function useNewMatch(): Match | undefined {
  const {
    data: unseen,
    dataUpdatedAt,
    refetch,
  } = useQuery({
    queryKey: matchKeys.unseen,
    queryFn: () => fetchMatches({ unseen: true }),
    staleTime: 0,
  });
  useEffect(() => announceMatches(unseen ?? []), [unseen, dataUpdatedAt]);
  useServerEvent("connected", () => refetch());
  useServerEvent("match:new", (match) => announceMatches([match]));
  useServerEvent("conversation:closed", (closed) =>
    withdrawNews((match) => match.conversationId === closed.conversationId),
  );

  // An open dialog is answered first.
  const asking = useQuestion((question) => question !== null);
  const match = useMatchNews(({ waiting }) => (asking ? undefined : waiting[0]));
  const matchId = match?.id;
  useEffect(() => {
    if (!matchId) return;
    Keyboard.dismiss();
    buzzForSuccess();
    recordShown(matchId);
  }, [matchId]);
  return match;
}
