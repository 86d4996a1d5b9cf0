import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { StyleSheet, View, type NativeScrollEvent } from "react-native";
import { Button } from "@/components/ui/Button";
import { MeetInPublic } from "@/components/ui/Notice";
import { radius, space } from "@/constants/tokens";
import type { ChatLogState } from "@/features/chat/hooks/useChatLog";
import type { ChatRow } from "@/features/chat/services/chatRows";
import { isFolded } from "@/features/chat/services/wording";
import { ChatLogRow, type RowActions } from "./ChatLogRow";

/** Within this share of a screen from the foot, the list follows new messages. */
const NEAR_FOOT = 0.25;

const STICK_TO_FOOT = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_FOOT,
  animateAutoScrollToBottom: false,
};

function isNearFoot({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y <= layoutMeasurement.height * (1 + NEAR_FOOT);
}

function wayDownLabel(newBelow: number): string {
  if (newBelow === 0) return "Latest";
  return newBelow === 1 ? "1 new message" : `${newBelow} new messages`;
}

type Props = RowActions &
  Pick<ChatLogState, "earlier" | "newBelow" | "onFootChange"> & { rows: ChatRow[]; ownId: string };

export function ChatLog({ rows, ownId, earlier, newBelow, onFootChange, ...actions }: Props): ReactElement {
  const list = useRef<FlashListRef<ChatRow>>(null);
  const [unfolded, setUnfolded] = useState<string[]>([]);

  // The list scrolls to its end by estimated heights, and so can stop short of it (flash-list#1925).
  const atFoot = useRef(true);
  function keepToFoot(): void {
    if (atFoot.current) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  // Only the reader leaves the foot, by scrolling up. Rows that arrive or are measured merely move it.
  const before = useRef({ offset: 0, height: 0 });
  function noteScroll(scroll: NativeScrollEvent): void {
    const now = { offset: scroll.contentOffset.y, height: scroll.contentSize.height };
    const scrolledUp = before.current.offset - now.offset > Math.max(0, before.current.height - now.height);
    before.current = now;
    atFoot.current = isNearFoot(scroll) || (atFoot.current && !scrolledUp);
    onFootChange(atFoot.current);
  }

  const last = rows.at(-1);
  const justWritten = last?.type === "unsent" ? last.key : undefined;
  useEffect(() => {
    if (justWritten) list.current?.scrollToEnd({ animated: false });
  }, [justWritten]);

  function renderRow({ item: row }: { item: ChatRow }): ReactElement {
    const open = unfolded.includes(row.key);
    const onToggle = (): void => setUnfolded(open ? unfolded.filter((key) => key !== row.key) : [...unfolded, row.key]);
    const fold = row.type === "message" && isFolded(row.message, ownId) ? { open, onToggle } : undefined;
    return <ChatLogRow row={row} fold={fold} {...actions} />;
  }

  const head = earlier ? (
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
    <View style={styles.fill}>
      <FlashList<ChatRow>
        ref={list}
        role="log"
        aria-label="Messages"
        tabIndex={0}
        data={rows}
        renderItem={renderRow}
        keyExtractor={({ key }) => key}
        maintainVisibleContentPosition={STICK_TO_FOOT}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<View style={styles.head}>{head}</View>}
        onLoad={keepToFoot}
        onContentSizeChange={keepToFoot}
        onScroll={({ nativeEvent }) => noteScroll(nativeEvent)}
      />
      {newBelow !== undefined && (
        <Button
          kind={newBelow > 0 ? "primary" : "outline"}
          icon="arrow-down"
          label={wayDownLabel(newBelow)}
          style={styles.wayDown}
          onPress={() => list.current?.scrollToEnd({ animated: false })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  head: { padding: space.page },
  wayDown: {
    position: "absolute",
    bottom: space.card,
    alignSelf: "center",
    paddingHorizontal: space.page,
    borderRadius: radius.round,
  },
});
