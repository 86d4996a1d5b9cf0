import type { Conversation } from "@meetup/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Copy } from "@/components/ui/Copy";
import { Icon } from "@/components/ui/Icon";
import { Portrait } from "@/components/ui/Portrait";
import { size as sizes, space, tightTextScale } from "@/constants/tokens";
import { activeAtLabel, memberCountLabel, previewOf, unreadIn, unreadLabel } from "@/features/chat/services/wording";

export function ChatPortrait({ chat, size }: { chat: Conversation; size?: number }): ReactElement {
  return <Portrait photo={chat.person?.photos[0]} icon={chat.type === "group" ? "people" : "person"} size={size} />;
}

type Props = {
  chat: Conversation;
  ownId: string;
  /** The first message that is stuck. */ stuckText?: string;
  onPress: () => void;
};

export function ChatTile({ chat, ownId, stuckText, onPress }: Props): ReactElement {
  const about = chat.type === "group" ? memberCountLabel(chat) : chat.event.title;
  const preview = stuckText ? `Not sent: ${stuckText.replace(/\s+/g, " ")}` : previewOf(chat, ownId);
  const unread = unreadIn(chat) > 0 ? unreadLabel(unreadIn(chat)) : undefined;
  const time = activeAtLabel(chat);
  return (
    <Card
      style={styles.tile}
      aria-label={[chat.name, unread && `${unread} unread`, about, preview, time].filter(Boolean).join(", ")}
      onPress={onPress}
    >
      <ChatPortrait chat={chat} />
      <View style={styles.words}>
        <View style={styles.heading}>
          <Copy variant="meta" tone="muted" numberOfLines={1} style={styles.words}>
            <Copy variant="cardTitle">{chat.name}</Copy> · {about}
          </Copy>
          <Copy variant="meta" tone={unread ? "primary" : "muted"} maxFontSizeMultiplier={tightTextScale}>
            {time}
          </Copy>
        </View>
        <View style={styles.row}>
          {stuckText ? <Icon name="alert-circle" tone="danger" size={sizes.smallIcon} /> : null}
          <Copy tone={stuckText ? "danger" : unread ? "text" : "muted"} numberOfLines={1} style={styles.words}>
            {preview}
          </Copy>
          {unread && <Badge kind="solid" label={unread} />}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: "row", alignItems: "center" },
  heading: { flexDirection: "row", alignItems: "baseline", gap: space.small },
  row: { flexDirection: "row", alignItems: "center", gap: space.tight },
  words: { flex: 1 },
});
