import type { Conversation, Message } from "@meetup/contract";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { MeetInPublic } from "@/components/ui/Notice";
import { space } from "@/constants/tokens";
import { useAction } from "@/hooks/useAction";
import { useOnline } from "@/hooks/useOnline";
import { useAccount } from "@/features/account/hooks/useAccount";
import { abandon, submit, useOutbox, type Unsent } from "@/features/chat/services/outbox";
import { loadEarlier, type Transcript } from "@/features/chat/services/transcript";
import { sentAtLabel } from "@/features/chat/services/wording";
import { ChatLine } from "./ChatLine";

type Line = Message | Unsent;

const STICK_TO_FOOT = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.25,
  animateAutoScrollToBottom: false,
};

function UnsentLine({ message, canRetry }: { message: Unsent; canRetry: boolean }): ReactElement {
  const { text, failure } = message;
  return (
    <ChatLine own text={text} note={failure ?? "Sending…"} failed={Boolean(failure)}>
      {failure ? (
        <View style={styles.choices}>
          <Button kind="link" label="Delete" onPress={() => abandon(message)} />
          <Button kind="link" label="Retry" disabled={!canRetry} onPress={() => submit(message)} />
        </View>
      ) : null}
    </ChatLine>
  );
}

export function ChatLog({ chat, transcript }: { chat: Conversation; transcript: Transcript }): ReactElement {
  const ownId = useAccount().id;
  const online = useOnline();
  const earlier = useAction(() => loadEarlier(chat.id));
  const list = useRef<FlashListRef<Line>>(null);
  const { messages, hasEarlier } = transcript;
  const unsent = useOutbox((outbox) => outbox.unsent).filter(
    (one) => one.conversationId === chat.id && !messages.some(({ clientId }) => clientId === one.clientId),
  );

  const justWritten = unsent.at(-1)?.clientId;
  useEffect(() => {
    if (justWritten) list.current?.scrollToEnd({ animated: false });
  }, [justWritten]);

  function renderLine({ item }: { item: Line }): ReactElement {
    if (!("id" in item)) return <UnsentLine message={item} canRetry={online && !chat.readOnly} />;
    const own = item.senderId === ownId;
    const sender = chat.type === "group" && !own ? item.senderName : undefined;
    return <ChatLine own={own} text={item.text} sender={sender} note={sentAtLabel(item.createdAt)} />;
  }

  const head = hasEarlier ? (
    <Button
      kind="outline"
      label="Earlier messages"
      busy={earlier.busy}
      disabled={earlier.disabled}
      onPress={() => earlier.run()}
    />
  ) : (
    <MeetInPublic />
  );
  return (
    <FlashList<Line>
      ref={list}
      role="log"
      aria-label="Messages"
      tabIndex={0}
      data={[...messages, ...unsent]}
      renderItem={renderLine}
      keyExtractor={(line) => ("id" in line ? (line.clientId ?? line.id) : line.clientId)}
      maintainVisibleContentPosition={STICK_TO_FOOT}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={<View style={styles.head}>{head}</View>}
    />
  );
}

const styles = StyleSheet.create({ head: { padding: space.page }, choices: { flexDirection: "row" } });
