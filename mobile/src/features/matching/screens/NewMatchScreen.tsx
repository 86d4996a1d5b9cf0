import type { ReactElement } from "react";
import { navigationRef } from "@/navigation/linking";
import { useAccount } from "@/features/account/hooks/useAccount";
import { MatchModal } from "@/features/matching/components/MatchModal";
import { useNewMatch } from "@/features/matching/hooks/useNewMatch";
import { useMatchNews, withdrawNews } from "@/features/matching/services/matchNews";
import { tellAFriend } from "@/features/matching/services/tellAFriend";

/** Covers whichever screen is open. */
export function NewMatchScreen(): ReactElement | null {
  const match = useNewMatch();
  const { profile } = useAccount();
  if (!match) return null;
  const { conversationId } = match;

  const close = (): void => withdrawNews(({ id }) => id === match.id);
  function openChat(): void {
    navigationRef.navigate("Chat", { conversationId });
    useMatchNews.setState({ writingIn: conversationId });
    close();
  }

  return (
    <MatchModal
      match={match}
      ownPhoto={profile?.photos[0]}
      tellAFriend={tellAFriend(match)}
      onWrite={openChat}
      onClose={close}
    />
  );
}
