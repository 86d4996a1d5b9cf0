import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { palette, size as sizes, type Tone } from "@/constants/tokens";

/** Write a name out in full: the web build's font holds only those that it finds in the source. */
export type IconName = keyof typeof Ionicons.glyphMap;

export type IconProps = { name: IconName; tone?: Tone; size?: number };

/** Decoration only: whatever holds it carries the label. */
export function Icon({ name, tone = "text", size = sizes.icon }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={palette[tone]} aria-hidden />;
}
