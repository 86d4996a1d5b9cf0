import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { palette, radius, space } from "@/constants/tokens";
import { Copy } from "./Copy";
import { Icon, type IconName } from "./Icon";

type Props = { icon?: IconName; title?: string; text?: string; danger?: boolean; children?: ReactNode };

/** A grey box of advice, or with `danger` a red-edged banner. */
export function Notice({ icon = "information-circle-outline", title, text, danger, children }: Props): ReactElement {
  return (
    <View role={danger ? "alert" : undefined} style={[styles.notice, danger && styles.danger]}>
      <Icon name={icon} tone={danger ? "danger" : "text"} size={18} />
      <View style={styles.words}>
        {title ? (
          <Copy variant="label" tone={danger ? "danger" : "text"}>
            {title}
          </Copy>
        ) : null}
        {text ? <Copy variant="meta">{text}</Copy> : null}
        {children}
      </View>
    </View>
  );
}

export function MeetInPublic(): ReactElement {
  return <Notice icon="shield-checkmark-outline" text="Meet in public, and tell a friend your plan." />;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: space.small,
    padding: space.card,
    borderRadius: radius.card,
    backgroundColor: palette.quiet,
  },
  danger: { backgroundColor: palette.page, borderWidth: 1, borderColor: palette.danger },
  words: { flex: 1, gap: space.hair },
});
