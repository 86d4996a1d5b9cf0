import type { Match } from "@meetup/contract";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { Keyboard } from "react-native";
import { useInForeground } from "@/hooks/useInForeground";
import { useServerEvent } from "@/hooks/useServerEvent";
import { navigationRef } from "@/navigation/linking";
import { buzzForSuccess } from "@/services/device/haptics";
import { useQuestion } from "@/services/questions";
import { fetchMatches, matchKeys } from "@/features/matching/services/matches.service";
import {
  announceMatches,
  receiveUnseen,
  recordShown,
  useMatchNews,
  withdrawNews,
} from "@/features/matching/services/matchNews";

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
  useEffect(() => receiveUnseen(unseen ?? []), [unseen, dataUpdatedAt]);
  useServerEvent("connected", () => refetch());
  useServerEvent("match:new", (match) => announceMatches([match]));
  useServerEvent("conversation:closed", (closed) =>
    withdrawNews((match) => match.conversationId === closed.conversationId),
  );

  useEffect(
    () =>
      navigationRef.addListener("state", () => {
        const { writingIn } = useMatchNews.getState();
        const route = navigationRef.getCurrentRoute();
        const stillThere = route?.name === "Chat" && route.params?.conversationId === writingIn;
        if (writingIn && !stillThere) useMatchNews.setState({ writingIn: undefined });
      }),
    [],
  );

  // An open dialog is answered first.
  const asking = useQuestion((question) => question !== null);
  const match = useMatchNews(({ waiting, writingIn }) => (asking || writingIn ? undefined : waiting[0]));
  const inForeground = useInForeground();
  const matchId = match?.id;
  useEffect(() => {
    if (!matchId || !inForeground || useMatchNews.getState().shownIds.includes(matchId)) return;
    Keyboard.dismiss();
    buzzForSuccess();
    recordShown(matchId);
  }, [matchId, inForeground]);
  return match;
}
