import type { FullConversation, Message } from "@meetup/contract";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { NotLoaded } from "@/components/feedback/Loaded";
import { Button } from "@/components/ui/Button";
import { Copy } from "@/components/ui/Copy";
import { MenuButton, type MenuItem } from "@/components/ui/MenuButton";
import { Page } from "@/components/ui/Page";
import { Touchable } from "@/components/ui/Touchable";
import { size } from "@/constants/tokens";
import { useOnline } from "@/hooks/useOnline";
import { useAccount } from "@/features/account/hooks/useAccount";
import { shortDate } from "@/features/events/services/eventTimes";
import { ChatInput } from "@/features/chat/components/ChatInput";
import { ChatLog } from "@/features/chat/components/ChatLog";
import { ChatNotices } from "@/features/chat/components/ChatNotices";
import { ChatPortrait } from "@/features/chat/components/ChatTile";
import { useChatLog } from "@/features/chat/hooks/useChatLog";
import { useComposer } from "@/features/chat/hooks/useComposer";
import { deleteUnsent, messageOutbox } from "@/features/chat/services/messageOutbox";

/** Apart from the screen, so that typing does not render the messages again. */
function Composer({ conversationId }: { conversationId: string }): ReactElement {
  return <ChatInput {...useComposer(conversationId)} />;
}

type Props = { chat: FullConversation; leave: MenuItem; endings: MenuItem[] };

/** The chat screen, once the chat is known to be readable. */
export function OpenChat({ chat, leave, endings }: Props): ReactElement {
  const navigation = useNavigation();
  const ownId = useAccount().id;
  const online = useOnline();
  const { query, rows, ...log } = useChatLog(chat);
  const [picking, setPicking] = useState(false);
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

  function reportOf({ id, text, senderId: targetId, senderName: name }: Message): (() => void) | undefined {
    if (!targetId) return undefined;
    return () => {
      setPicking(false);
      navigation.navigate("Report", { targetId, name, conversationId, pickedMessage: { id, text } });
    };
  }

  const flag: MenuItem = {
    label: "Flag a message",
    icon: "chatbubble-outline",
    danger: true,
    onPress: () => setPicking(true),
  };
  const canFlag = rows?.some((row) => row.type === "message" && !row.own && row.message.senderId);
  const menu = [...(who ? [who] : []), viewEvent, ...endings, ...(canFlag ? [flag] : [])];
  const pickingFooter = (
    <>
      <Copy tone="muted" centered>
        Tap Report under the message that a moderator should read.
      </Copy>
      <Button kind="outline" label="Cancel" onPress={() => setPicking(false)} />
    </>
  );

  const portrait = <ChatPortrait chat={chat} size={size.touch} />;
  const footer = chat.readOnly ? (
    <Copy tone="muted" centered>
      This person deleted their account, so you cannot reply.
    </Copy>
  ) : (
    <Composer conversationId={conversationId} />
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
      actions={<MenuButton title={chat.name} items={menu} />}
      footer={picking ? pickingFooter : footer}
    >
      <ChatNotices chat={chat} leave={leave} />
      {rows ? (
        <ChatLog
          {...log}
          rows={rows}
          ownId={ownId}
          onRetry={online && !chat.readOnly ? () => messageOutbox.retry(conversationId) : undefined}
          onDelete={deleteUnsent}
          picking={picking}
          reportOf={reportOf}
        />
      ) : (
        <NotLoaded query={query} />
      )}
    </Page>
  );
}
