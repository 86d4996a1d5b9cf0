import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useRef } from "react";
import { dismissToast, showToast, useToast } from "@/services/toasts";

/** Gives the way to show a failure with Retry. The offer ends when the screen is left, or `possible` turns false. */
export function useRetryOffer(possible: boolean): (text: string, retry: () => void) => void {
  // Undefined in a sheet, which is rendered outside the navigator and unmounts when it closes.
  const navigation = useContext(NavigationContext);
  const open = useRef(false);
  const offered = useRef<() => void>(undefined);

  useEffect(() => {
    function withdraw(): void {
      if (offered.current && useToast.getState()?.retry === offered.current) dismissToast();
    }
    open.current = possible;
    const stopListening = navigation?.addListener("blur", withdraw);
    return () => {
      open.current = false;
      stopListening?.();
      withdraw();
    };
  }, [navigation, possible]);

  return (text, retry) => {
    offered.current = open.current && navigation?.isFocused() !== false ? retry : undefined;
    showToast(text, offered.current);
  };
}
