import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { opacity } from "@/constants/tokens";
import { acceptTap } from "./doubleTap";

export type TouchableProps = Omit<PressableProps, "style"> & {
  style?: StyleProp<ViewStyle>;
  /** Every tap counts, as on a stepper. Otherwise a double tap is one press. */
  repeats?: boolean;
};

/** The base of everything that can be tapped: a button by default, dimmed while pressed or disabled. */
export function Touchable({
  style,
  disabled,
  role = "button",
  repeats,
  onPress,
  ...rest
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacity.pressed },
        disabled && { opacity: opacity.disabled },
      ]}
      onPress={onPress && ((event) => (repeats || acceptTap(event)) && onPress(event))}
      {...rest}
    />
  );
}
