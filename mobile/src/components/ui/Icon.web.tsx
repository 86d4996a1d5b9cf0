import Ionicons from "@expo/vector-icons/Ionicons";
import { memo, type ReactElement } from "react";
import { Text } from "react-native";
import { palette, size as sizes } from "@/constants/tokens";
import type { IconProps } from "./Icon";

// A browser draws the glyphs when the font arrives. The library's own component would render each icon again then.
Ionicons.loadFont().catch(() => undefined);

export const Icon = memo(function Icon({ name, tone = "text", size = sizes.icon }: IconProps): ReactElement {
  return (
    <Text
      aria-hidden
      selectable={false}
      style={{ fontFamily: Ionicons.getFontFamily(), fontSize: size, color: palette[tone] }}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});
