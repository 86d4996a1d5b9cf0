import type { Conversation } from "@meetup/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Copy } from "@/components/ui/Copy";
import { Portrait } from "@/components/ui/Portrait";
import { memberCountLabel, previewOf, unreadLabel } from "@/features/chat/services/wording";

export function ChatPortrait({ chat, size }: { chat: Conversation; size?: number }): ReactElement {
  return <Portrait photo={chat.person?.photos[0]} icon={chat.type === "group" ? "people" : "person"} size={size} />;
}

type Props = { chat: Conversation; ownId: string; onPress: () => void };

export function ChatTile({ chat, ownId, onPress }: Props): ReactElement {
  const about = chat.type === "group" ? memberCountLabel(chat) : chat.event.title;
  const preview = previewOf(chat, ownId);
  const unread = chat.unreadCount > 0 ? unreadLabel(chat.unreadCount) : undefined;
  return (
    <Card
      style={styles.tile}
      aria-label={[chat.name, unread && `${unread} unread`, about, preview].filter(Boolean).join(", ")}
      onPress={onPress}
    >
      <ChatPortrait chat={chat} />
      <View style={styles.words}>
        <Copy variant="meta" tone="muted" numberOfLines={1}>
          <Copy variant="cardTitle">{chat.name}</Copy> · {about}
        </Copy>
        <Copy tone={unread ? "text" : "muted"} numberOfLines={1}>
          {preview}
        </Copy>
      </View>
      {unread && (
        <View>
          <Badge kind="solid" label={unread} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexDirection: "row", alignItems: "center" }, words: { flex: 1 } });
