import type { FullConversation } from "@meetup/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Blank } from "@/components/feedback/Blank";
import { Loaded, NotLoaded } from "@/components/feedback/Loaded";
import { Button } from "@/components/ui/Button";
import { Copy } from "@/components/ui/Copy";
import { MenuButton, type MenuItem } from "@/components/ui/MenuButton";
import { Page } from "@/components/ui/Page";
import { Touchable } from "@/components/ui/Touchable";
import { size } from "@/constants/tokens";
import type { MemberProps } from "@/navigation/types";
import { failedWith } from "@/services/api/apiError";
import { shortDate } from "@/features/events/services/eventTimes";
import { useUnmatch } from "@/features/matching/hooks/useUnmatch";
import { tellAFriend } from "@/features/matching/services/tellAFriend";
import { useSafetyActions } from "@/features/safety/hooks/useSafetyActions";
import { ChatInput } from "@/features/chat/components/ChatInput";
import { ChatLog } from "@/features/chat/components/ChatLog";
import { ChatNotices } from "@/features/chat/components/ChatNotices";
import { ChatPortrait } from "@/features/chat/components/ChatTile";
import { useChat } from "@/features/chat/hooks/useChats";
import { useLeaveGroup } from "@/features/chat/hooks/useLeaveGroup";
import { useTranscript } from "@/features/chat/hooks/useTranscript";
import { forgetChat } from "@/features/chat/services/chats.service";

export function ChatScreen({ navigation, route: { params } }: MemberProps<"Chat">): ReactElement {
  const { conversationId } = params;
  const query = useChat(conversationId);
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
        <Blank icon="lock-closed-outline" title="This chat is closed" text="You can no longer read it or write in it.">
          <Button
            kind="outline"
            label="Go to your chats"
            onPress={() => navigation.popTo("Home", { screen: "MatchesTab" })}
          />
        </Blank>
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
  const endings =
    person && matchId
      ? [tellAFriend({ person, event: chat.event }), unmatchItem({ matchId, person }), ...safetyItems(person)]
      : [];
  return <OpenChat key={chat.id} chat={chat} leave={leave} endings={chat.type === "group" ? [leave] : endings} />;
}

type Props = { chat: FullConversation; leave: MenuItem; endings: MenuItem[] };

function OpenChat({ chat, leave, endings }: Props): ReactElement {
  const navigation = useNavigation();
  const transcript = useTranscript(chat.id);
  const { id: conversationId, person, event } = chat;

  const viewEvent: MenuItem = {
    label: "View event",
    icon: "calendar-outline",
    onPress: () => navigation.navigate("Event", { eventId: event.id }),
  };
  let who: MenuItem | undefined;
  if (person) {
    who = {
      label: "View profile",
      icon: "person-outline",
      onPress: () => navigation.navigate("Person", { userId: person.id }),
    };
  } else if (chat.type === "group") {
    who = {
      label: "Members",
      icon: "people-outline",
      onPress: () => navigation.navigate("GroupMembers", { conversationId }),
    };
  }

  const portrait = <ChatPortrait chat={chat} size={size.touch} />;
  const footer = chat.readOnly ? (
    <Copy tone="muted" centered>
      This person deleted their account, so you cannot reply.
    </Copy>
  ) : (
    <ChatInput conversationId={conversationId} />
  );
  return (
    <Page
      scroll={false}
      title={chat.name}
      subtitle={`${event.title} · ${shortDate(event)}`}
      leading={
        who ? (
          <Touchable aria-label={person ? `${chat.name}'s profile` : "Group members"} onPress={who.onPress}>
            {portrait}
          </Touchable>
        ) : (
          portrait
        )
      }
      actions={<MenuButton title={chat.name} items={[...(who ? [who] : []), viewEvent, ...endings]} />}
      footer={footer}
    >
      <ChatNotices chat={chat} leave={leave} />
      <Loaded query={transcript}>{(loaded) => <ChatLog chat={chat} transcript={loaded} />}</Loaded>
    </Page>
  );
}
