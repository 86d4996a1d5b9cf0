import { useEffect, useState } from "react";
import { queryClient } from "@/services/queryCache";

const LOOK_EVERY_MS = 100;

/** Turns true for good once the first screen has its data, or has kept the rest of the app waiting long enough. */
export function useFirstLull(longestWaitMs = 3000): boolean {
  const [reached, setReached] = useState(false);
  useEffect(() => {
    if (reached) return undefined;
    // Twice in a row, since one reply often leads to the next request.
    let wasQuiet = false;
    const look = setInterval(() => {
      const quiet = queryClient.isFetching() === 0;
      if (quiet && wasQuiet) setReached(true);
      wasQuiet = quiet;
    }, LOOK_EVERY_MS);
    const giveUp = setTimeout(() => setReached(true), longestWaitMs);
    return () => {
      clearInterval(look);
      clearTimeout(giveUp);
    };
  }, [reached, longestWaitMs]);
  return reached;
}
