import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { ask } from "@/services/questions";

/** Asks before the member leaves a screen on which they have typed something unsaved. */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) => {
    void ask({
      title: "Discard your changes?",
      text: "They are not saved yet.",
      yes: "Discard",
      no: "Keep editing",
      danger: true,
    }).then((discard) => {
      if (!discard) return;
      onDiscard?.();
      navigation.dispatch(data.action);
    });
  });
}
