import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/ui/Badge";
import { Copy } from "@/components/ui/Copy";
import { IconButton } from "@/components/ui/IconButton";
import { space } from "@/constants/tokens";

type Props = {
  caption: string;
  text?: string | null;
  badge?: string;
  removal?: { label: string; disabled: boolean; onPress: () => void };
};

/** A piece of text under its caption, with a button if it can be removed. */
export function Exhibit({ caption, text, badge, removal }: Props): ReactElement {
  return (
    <View style={styles.exhibit}>
      <View style={styles.words}>
        <Copy variant="meta" tone="muted">
          {caption}
        </Copy>
        {text ? <Copy>{text}</Copy> : null}
        {badge && (
          <View style={styles.badge}>
            <Badge label={badge} />
          </View>
        )}
      </View>
      {removal && <IconButton icon="trash-outline" tone="danger" {...removal} />}
    </View>
  );
}

const styles = StyleSheet.create({
  exhibit: { flexDirection: "row", paddingVertical: space.small },
  words: { flex: 1 },
  badge: { alignSelf: "flex-start", marginTop: space.tight },
});
