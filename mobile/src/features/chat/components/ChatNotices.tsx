import type { FullConversation } from "@meetup/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import type { MenuItem } from "@/components/ui/MenuButton";
import { Notice } from "@/components/ui/Notice";
import { space } from "@/constants/tokens";

/** What stays above the messages: a cancellation, and a blocked member in this group. */
export function ChatNotices({ chat, leave }: { chat: FullConversation; leave: MenuItem }): ReactElement | null {
  const cancelled = chat.event.status === "cancelled";
  const blocked = chat.blockedNames.join(", ");
  if (!cancelled && !blocked) return null;
  return (
    <View style={styles.notices}>
      {cancelled && <Notice danger icon="alert-circle-outline" title="This event has been cancelled" />}
      {blocked ? (
        <Notice
          icon="ban-outline"
          title={`Someone you blocked is in this group: ${blocked}`}
          text="You do not see each other's messages. Only you see this notice."
        >
          <Button
            kind="link"
            label="Leave group"
            disabled={leave.disabled}
            style={styles.leave}
            onPress={leave.onPress}
          />
        </Notice>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: space.small, paddingHorizontal: space.page, paddingVertical: space.small },
  leave: { alignSelf: "flex-start", paddingHorizontal: 0 },
});
