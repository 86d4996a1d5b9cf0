import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { palette, radius, space } from "@/constants/tokens";
import { Copy } from "./Copy";

const COLOURS = {
  tint: ["tint", "onTint"],
  solid: ["primary", "onDark"],
  quiet: ["quiet", "onQuiet"],
  danger: ["danger", "onDark"],
} as const;

export function Badge({ label, kind = "tint" }: { label: string; kind?: keyof typeof COLOURS }): ReactElement {
  const [fill, tone] = COLOURS[kind];
  return (
    <View style={[styles.badge, { backgroundColor: palette[fill] }]}>
      <Copy variant="label" tone={tone}>
        {label}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.small, paddingVertical: space.hair, borderRadius: radius.round },
});
