import { useNavigation } from "@react-navigation/native";
import type { MenuItem } from "@/components/ui/MenuButton";
import { askToBlock, useBlock, type Someone } from "./useBlock";

type Options = {
  /** The chat whose messages go with a report. */
  conversationId?: string;
  onBlocked?: (person: Someone) => void;
};

/** Gives the Block and Report rows of a person's menu, and none without a person. */
export function useSafetyActions({ conversationId, onBlocked }: Options = {}): (person?: Someone | null) => MenuItem[] {
  const navigation = useNavigation();
  const block = useBlock(onBlocked);
  return (person) => {
    if (!person) return [];
    const shared = { danger: true, disabled: block.disabled };
    return [
      {
        ...shared,
        label: "Block",
        icon: "ban-outline",
        onPress: () => void askToBlock(person).then((agreed) => agreed && block.run(person)),
      },
      {
        ...shared,
        label: "Report",
        icon: "flag-outline",
        onPress: () => navigation.navigate("Report", { targetId: person.id, name: person.displayName, conversationId }),
      },
    ];
  };
}
