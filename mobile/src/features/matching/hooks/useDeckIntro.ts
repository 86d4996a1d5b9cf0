import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useState } from "react";
import { onSessionEnd } from "@/services/session";

const KEY = "deckExplained";

onSessionEnd(() => AsyncStorage.removeItem(KEY));

/** How likes and passes work is explained over the first deck with cards that this phone shows. */
export function useDeckIntro(hasCards: boolean): { shown: boolean; dismiss: () => void } {
  const [due, setDue] = useState(false);
  useEffect(() => {
    void AsyncStorage.getItem(KEY).then((explained) => setDue(!explained));
  }, []);

  const shown = due && hasCards;
  useEffect(() => {
    if (shown) void AsyncStorage.setItem(KEY, "yes");
  }, [shown]);
  return { shown, dismiss: () => setDue(false) };
}
