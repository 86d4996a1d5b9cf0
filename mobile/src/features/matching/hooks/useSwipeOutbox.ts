import { useEffect } from "react";
import { useAccount } from "@/features/account/hooks/useAccount";
import { swipeOutbox } from "@/features/matching/services/swipeOutbox";

/** Keeps likes and passes going to the server, whichever screen is showing. */
export function useSwipeOutbox(): void {
  const ownId = useAccount().id;
  useEffect(() => swipeOutbox.start(ownId), [ownId]);
}
