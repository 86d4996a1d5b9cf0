import { useState, type ReactElement } from "react";
import { NotLoaded } from "@/components/feedback/Loaded";
import type { MenuItem } from "@/components/ui/MenuButton";
import { Page } from "@/components/ui/Page";
import { useServerEvent } from "@/hooks/useServerEvent";
import type { MemberProps } from "@/navigation/types";
import { failedWith } from "@/services/api/apiError";
import { useUnmatch } from "@/features/matching/hooks/useUnmatch";
import { tellAFriend } from "@/features/matching/services/tellAFriend";
import { useSafetyActions } from "@/features/safety/hooks/useSafetyActions";
import { ChatUnavailable } from "@/features/chat/components/ChatUnavailable";
import { useChat } from "@/features/chat/hooks/useChats";
import { useLeaveGroup } from "@/features/chat/hooks/useLeaveGroup";
import { forgetChat } from "@/features/chat/services/chats.service";
import { OpenChat } from "./OpenChat";

export function ChatScreen({ navigation, route: { params } }: MemberProps<"Chat">): ReactElement {
  const { conversationId } = params;
  const query = useChat(conversationId);
  const [closedId, setClosedId] = useState<string>();
  useServerEvent(
    "conversation:closed",
    (closed) => closed.conversationId === conversationId && setClosedId(conversationId),
  );
  function exit(): void {
    navigation.popToTop();
    forgetChat(conversationId);
  }
  // These live here because the chat can close, by the socket, before their own request is answered.
  const unmatchItem = useUnmatch(exit);
  const safetyItems = useSafetyActions({ conversationId, onBlocked: exit });
  const leave = useLeaveGroup(conversationId);

  if (failedWith(query.error, "conversation_closed", "not_found", "invalid_input")) {
    return (
      <Page title="Chat">
        <ChatUnavailable
          ended={closedId === conversationId}
          onLeave={() => navigation.popTo("Home", { screen: "MatchesTab" })}
        />
      </Page>
    );
  }
  const chat = query.data;
  if (!chat) {
    return (
      <Page title="Chat">
        <NotLoaded query={query} />
      </Page>
    );
  }
  const { matchId, person } = chat;
  const reportDeleted: MenuItem = {
    label: "Report or block",
    icon: "flag-outline",
    danger: true,
    onPress: () =>
      navigation.popTo("Home", { screen: "SettingsTab", params: { screen: "PastMatches", initial: false } }),
  };
  const endings =
    person && matchId
      ? [tellAFriend({ person, event: chat.event }), unmatchItem({ matchId, person }), ...safetyItems(person)]
      : [reportDeleted];
  return <OpenChat key={chat.id} chat={chat} leave={leave} endings={chat.type === "group" ? [leave] : endings} />;
}
