import { useEffect } from "react";
import { useAccount } from "@/features/account/hooks/useAccount";
import { watchChats } from "@/features/chat/services/liveChats";

/** Keeps chat running, whichever screen is showing. */
export function useLiveChats(): void {
  const ownId = useAccount().id;
  useEffect(() => watchChats(ownId), [ownId]);
}
