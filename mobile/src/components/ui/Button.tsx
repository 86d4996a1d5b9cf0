import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { outline, palette, radius, size, space } from "@/constants/tokens";
import { Copy } from "./Copy";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

const LABEL_TONES = { primary: "onDark", outline: "text", danger: "onDark", link: "primary" } as const;

type Props = TouchableProps & { label: string; kind?: keyof typeof LABEL_TONES; icon?: IconName; busy?: boolean };

export function Button({ label, kind = "primary", icon, busy = false, disabled, style, ...rest }: Props): ReactElement {
  const tone = LABEL_TONES[kind];
  return (
    <Touchable disabled={disabled || busy} aria-busy={busy} style={[styles.button, styles[kind], style]} {...rest}>
      {busy ? (
        <ActivityIndicator color={palette[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} tone={tone} size={18} />
      )}
      <Copy variant="strong" tone={tone} centered style={styles.label}>
        {label}
      </Copy>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.small,
    paddingHorizontal: space.card,
    paddingVertical: space.small,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: palette.primary },
  outline: { ...outline, backgroundColor: palette.page },
  danger: { backgroundColor: palette.danger },
  link: { minHeight: size.touch },
});
