import { useIsFocused } from "@react-navigation/native";
import { useInForeground } from "./useInForeground";

/** Whether the member can see this screen. Nothing counts as seen otherwise. */
export function useIsLooking(): boolean {
  const inForeground = useInForeground();
  return useIsFocused() && inForeground;
}
