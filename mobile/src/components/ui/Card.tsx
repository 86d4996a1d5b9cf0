import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { outline, palette, radius, space } from "@/constants/tokens";
import { Touchable } from "./Touchable";

type Props = ViewProps & { onPress?: () => void };

export function Card({ onPress, style, ...rest }: Props): ReactElement {
  if (onPress) return <Touchable onPress={onPress} style={[styles.card, style]} {...rest} />;
  return <View style={[styles.card, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: { ...outline, gap: space.gap, padding: space.card, borderRadius: radius.card, backgroundColor: palette.page },
});
