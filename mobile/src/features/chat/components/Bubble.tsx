import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Copy } from "@/components/ui/Copy";
import { palette, radius, space } from "@/constants/tokens";

type Props = {
  text: string;
  own: boolean;
  /** Above the bubble, in a group. */
  sender?: string;
  /** Under the bubble: the time, or how sending is going. */
  note: string;
  failed?: boolean;
  /** The text is the app's own, in place of the message. */
  standIn?: boolean;
  children?: ReactNode;
};

export function Bubble({ text, own, sender, note, failed, standIn, children }: Props): ReactElement {
  return (
    <View style={[styles.row, own && styles.ownRow]}>
      {sender ? (
        <Copy variant="label" tone="muted" numberOfLines={1}>
          {sender}
        </Copy>
      ) : null}
      <View style={[styles.bubble, own && styles.ownBubble]}>
        <Copy
          selectable={!standIn}
          tone={own ? "onDark" : standIn ? "onQuiet" : "text"}
          style={standIn && styles.standIn}
        >
          {text}
        </Copy>
      </View>
      <Copy
        variant="meta"
        tone={failed ? "danger" : "muted"}
        role={failed ? "alert" : undefined}
        style={own && styles.ownNote}
      >
        {note}
      </Copy>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", gap: space.hair, paddingHorizontal: space.page, paddingBottom: space.small },
  ownRow: { alignItems: "flex-end" },
  bubble: {
    maxWidth: "82%",
    paddingHorizontal: space.card,
    paddingVertical: space.small,
    borderRadius: radius.bubble,
    backgroundColor: palette.quiet,
  },
  standIn: { fontStyle: "italic" },
  ownNote: { textAlign: "right" },
  ownBubble: { backgroundColor: palette.primary },
});
