import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { outline, palette, radius, size, space, tightTextScale } from "@/constants/tokens";
import { Copy } from "./Copy";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

type FaceProps = { label: string; chosen?: boolean; icon?: IconName; trailingIcon?: IconName; wide?: boolean };

/** The outlined box that tints when chosen. Alone, it is a tag that cannot be tapped. */
export function ChoiceFace({ label, chosen, icon, trailingIcon, wide }: FaceProps): ReactElement {
  const tone = chosen ? "onTint" : "onQuiet";
  return (
    <View style={[styles.face, wide && styles.wideFace, chosen && styles.chosen]}>
      {icon && <Icon name={icon} tone={tone} size={size.smallIcon} />}
      <Copy
        variant={wide ? "strong" : "label"}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={wide ? tightTextScale : undefined}
        style={styles.label}
      >
        {label}
      </Copy>
      {trailingIcon && <Icon name={trailingIcon} tone={tone} size={size.smallIcon} />}
    </View>
  );
}

/** A chip, or with `wide` one side of a toggle. It is a checkbox unless given the role `radio` or `button`. */
export function Choice({
  label,
  chosen = false,
  icon,
  trailingIcon,
  wide,
  role = "checkbox",
  style,
  ...rest
}: FaceProps & TouchableProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : chosen}
      style={[styles.target, wide && styles.wide, style]}
      {...rest}
    >
      <ChoiceFace label={label} chosen={chosen} icon={icon} trailingIcon={trailingIcon} wide={wide} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, justifyContent: "center", maxWidth: "100%" },
  wide: { flex: 1 },
  face: {
    ...outline,
    minHeight: size.chip,
    minWidth: size.touch,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.tight,
    paddingHorizontal: space.card,
    borderRadius: radius.control,
  },
  wideFace: { minHeight: size.control },
  chosen: { backgroundColor: palette.tint, borderColor: palette.primary },
  label: { flexShrink: 1 },
});
