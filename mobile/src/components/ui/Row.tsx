import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { size, space } from "@/constants/tokens";
import { Copy } from "./Copy";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

export type RowProps = TouchableProps & {
  label: string;
  detail?: string;
  icon?: IconName;
  danger?: boolean;
  /** Stands in for the chevron. Pass null for nothing. */
  trailing?: ReactNode;
};

export function RowWords({ label, detail, danger }: Pick<RowProps, "label" | "detail" | "danger">): ReactElement {
  return (
    <View style={styles.words}>
      <Copy tone={danger ? "danger" : "text"}>{label}</Copy>
      {detail ? (
        <Copy variant="meta" tone="muted">
          {detail}
        </Copy>
      ) : null}
    </View>
  );
}

/** One tappable row of a menu or a settings card. */
export function Row({ label, detail, icon, danger, trailing, ...rest }: RowProps): ReactElement {
  return (
    <Touchable style={styles.row} {...rest}>
      {icon && <Icon name={icon} tone={danger ? "danger" : "muted"} />}
      <RowWords label={label} detail={detail} danger={danger} />
      {trailing === undefined ? <Icon name="chevron-forward" tone="muted" size={size.smallIcon} /> : trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.control,
    flexDirection: "row",
    alignItems: "center",
    gap: space.card,
    paddingVertical: space.tight,
  },
  words: { flex: 1 },
});
