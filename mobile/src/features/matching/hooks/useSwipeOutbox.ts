import { useEffect } from "react";
import { useAccount } from "@/features/account/hooks/useAccount";
import { onBlock } from "@/features/safety/services/safety.service";
import { forgetPassOn } from "@/features/matching/services/lastPass";
import { swipeOutbox } from "@/features/matching/services/swipeOutbox";

// Here, since a block can come before any deck has been opened.
onBlock((userId) => void forgetPassOn(userId));

/** Keeps likes and passes going to the server, whichever screen is showing. */
export function useSwipeOutbox(): void {
  const ownId = useAccount().id;
  useEffect(() => swipeOutbox.start(ownId), [ownId]);
}
