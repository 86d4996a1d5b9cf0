import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import { palette, typeScale, type Tone } from "@/constants/tokens";

type Props = TextProps & { variant?: keyof typeof typeScale; tone?: Tone; centered?: boolean };

export function Copy({ variant = "body", tone = "text", centered, style, ...rest }: Props): ReactElement {
  return (
    <Text
      style={[typeScale[variant], { color: palette[tone] }, centered && { textAlign: "center" }, style]}
      {...rest}
    />
  );
}
