import { useEffect, type ReactElement } from "react";
import { Animated, Keyboard, StyleSheet, useAnimatedValue } from "react-native";
import type { OverlayProps } from "./Overlay";

const FADE_MS = 200;

/** A plain view, since a `Modal` that opens while another closes leaves iOS deaf to touches (react-native#48611). */
export function Overlay({ label, onEscape, fades, children }: OverlayProps): ReactElement {
  const opacity = useAnimatedValue(fades ? 0 : 1);
  useEffect(() => {
    Keyboard.dismiss();
    Animated.timing(opacity, { toValue: 1, duration: FADE_MS, useNativeDriver: true }).start();
  }, [opacity]);
  return (
    <Animated.View
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onEscape}
      style={[StyleSheet.absoluteFill, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}
