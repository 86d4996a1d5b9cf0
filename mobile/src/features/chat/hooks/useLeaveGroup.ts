import { useNavigation } from "@react-navigation/native";
import type { MenuItem } from "@/components/ui/MenuButton";
import { useAction } from "@/hooks/useAction";
import type { MemberProps } from "@/navigation/types";
import { ask } from "@/services/questions";
import { leaveGroup } from "@/features/chat/services/chats.service";

/** The "Leave" row of a menu. It asks first. */
export function useLeaveGroup(conversationId: string): MenuItem {
  const navigation = useNavigation<MemberProps<"Chat">["navigation"]>();
  const leave = useAction(() => leaveGroup(conversationId), { onSuccess: () => navigation.popToTop() });
  const question = {
    title: "Leave this group?",
    text: "You will no longer see its messages, and you cannot join it again.",
    yes: "Leave",
    danger: true,
  };
  return {
    label: "Leave",
    icon: "exit-outline",
    danger: true,
    disabled: leave.disabled,
    onPress: () => void ask(question).then((agreed) => agreed && leave.run()),
  };
}
